import { NO_ENTITLEMENT, storyAccess } from '@story/core';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { findSummary } from './queries.ts';

/** The one gate before a story's pages and its media. */
export async function requireOpenStory({ db, clock }: Services, storyId: string): Promise<void> {
  const story = await findSummary(db, storyId, clock.now());
  if (!story) throw new Refusal('not-found', 'There is no such story.');
  if (
    storyAccess(
      story,
      { entitlement: NO_ENTITLEMENT, dailyStories: [] },
      story.ageBand,
      clock.now(),
    ) === 'locked'
  )
    throw new Refusal('story-locked', 'This story is premium.');
}
