export * from './auth.ts';
export * from './common.ts';
export * from './family.ts';
export * from './progress.ts';
export * from './stories.ts';
