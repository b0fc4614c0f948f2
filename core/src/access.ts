export * from './access/dailyWindow.ts';
export * from './access/entitlement.ts';
export * from './access/storyAccess.ts';
