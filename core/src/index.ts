export * from './access.ts';
export * from './ageBands.ts';
export * from './avatars.ts';
export * from './days.ts';
export * from './languages.ts';
export * from './library/picks.ts';
export * from './library/search.ts';
export * from './limits.ts';
export * from './media.ts';
export * from './player/lineQueue.ts';
export * from './player/steps.ts';
export * from './player/words.ts';
export * from './profiles.ts';
export * from './progress/childProgress.ts';
export * from './progress/merge.ts';
export * from './progress/milestones.ts';
export * from './progress/totals.ts';
export * from './quiz.ts';
export * from './signIn.ts';
export * from './themes.ts';

// Types only: the schemas themselves are in "@story/core/schemas", which keeps zod off the phone.
export type * from './schemas/index.ts';
