import type { AgeBand } from '../ageBands.ts';
import type { DailyStory, Entitlement } from '../schemas/access.ts';
import type { StorySummary } from '../schemas/stories.ts';
import { hasPremium } from './entitlement.ts';

export type StoryAccess = 'open' | 'locked';

/** What the server has granted a family. A sync reply holds both. */
export interface Grants {
  entitlement: Entitlement;
  dailyStories: DailyStory[];
}

/** The one rule for who may have a story's pages and media. The app and the server both ask it. */
export function storyAccess(
  story: Pick<StorySummary, 'id' | 'isFree'>,
  { entitlement, dailyStories }: Grants,
  ageBand: AgeBand,
  now: Date,
): StoryAccess {
  if (story.isFree || hasPremium(entitlement, now)) return 'open';
  // The id comes first, since a phone asks this of every story and dates are slow to format.
  const picks = dailyStories.filter(({ storyId }) => storyId === story.id);
  return picks.length > 0 && currentDailyStory(picks, ageBand, now) ? 'open' : 'locked';
}

/** Null once its window has closed. The next sync brings the next one. */
export function currentDailyStory(
  dailyStories: DailyStory[],
  ageBand: AgeBand,
  now: Date,
): DailyStory | null {
  const instant = now.toISOString();
  const isOpen = ({ opensAt, closesAt }: DailyStory): boolean =>
    opensAt <= instant && instant < closesAt;
  return dailyStories.find((daily) => daily.ageBand === ageBand && isOpen(daily)) ?? null;
}
