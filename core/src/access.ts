import type { StorySummary } from './schemas/stories.ts';

export type StoryAccess = 'open' | 'locked';

/** The one rule for who may have a story's pages and media. The app and the server both ask it. */
export function storyAccess(story: Pick<StorySummary, 'isFree'>): StoryAccess {
  return story.isFree ? 'open' : 'locked';
}
