export * from './access.ts';
export * from './ageBands.ts';
export * from './avatars.ts';
export * from './languages.ts';
export * from './limits.ts';
export * from './media.ts';
export * from './profiles.ts';
export * from './progress/merge.ts';
export * from './signIn.ts';
export * from './themes.ts';

// Types only: the schemas themselves are in "@story/core/schemas", which keeps zod off the phone.
export type * from './schemas/index.ts';
