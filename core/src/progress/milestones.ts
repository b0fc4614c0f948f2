import type { LocalDay } from '../days.ts';
import type { QuizAttempt } from '../schemas/progress.ts';
import type { ChildProgress } from './childProgress.ts';
import { totalsOf, type Totals } from './totals.ts';

/** In about the order that a child earns them. */
export const MILESTONES = [
  { id: 'first-story', metric: 'storiesCompleted', threshold: 1 },
  { id: 'two-voices', metric: 'languagesUsed', threshold: 2 },
  { id: 'curious-cub', metric: 'quizzesFinished', threshold: 2 },
  { id: 'little-lamp', metric: 'streakDays', threshold: 2 },
  { id: 'story-sprout', metric: 'storiesCompleted', threshold: 3 },
  { id: 'campfire', metric: 'streakDays', threshold: 3 },
  { id: 'bookworm', metric: 'storiesCompleted', threshold: 5 },
  { id: 'bright-spark', metric: 'quizzesFinished', threshold: 6 },
  { id: 'rainbow-week', metric: 'streakDays', threshold: 7 },
  { id: 'story-explorer', metric: 'storiesCompleted', threshold: 10 },
  { id: 'chatty-parrot', metric: 'languagesUsed', threshold: 3 },
  { id: 'clever-crow', metric: 'quizzesFinished', threshold: 15 },
  { id: 'growing-tree', metric: 'streakDays', threshold: 14 },
  { id: 'page-turner', metric: 'storiesCompleted', threshold: 20 },
  { id: 'puzzle-solver', metric: 'quizzesFinished', threshold: 25 },
  { id: 'story-sailor', metric: 'storiesCompleted', threshold: 35 },
  { id: 'full-moon', metric: 'streakDays', threshold: 30 },
  { id: 'bridge-builder', metric: 'languagesUsed', threshold: 5 },
  { id: 'treasure-hunter', metric: 'storiesCompleted', threshold: 50 },
  { id: 'wise-owl', metric: 'quizzesFinished', threshold: 60 },
  { id: 'star-reader', metric: 'storiesCompleted', threshold: 75 },
  { id: 'mountain-climber', metric: 'streakDays', threshold: 60 },
  { id: 'story-wizard', metric: 'storiesCompleted', threshold: 100 },
  { id: 'quiz-rocket', metric: 'quizzesFinished', threshold: 125 },
  { id: 'world-friend', metric: 'languagesUsed', threshold: 7 },
  { id: 'shining-sun', metric: 'streakDays', threshold: 100 },
  { id: 'dragon-rider', metric: 'storiesCompleted', threshold: 200 },
  { id: 'quiz-genius', metric: 'quizzesFinished', threshold: 250 },
  { id: 'story-champion', metric: 'storiesCompleted', threshold: 350 },
  { id: 'grandmaster', metric: 'storiesCompleted', threshold: 500 },
] as const satisfies readonly { id: string; metric: keyof Totals; threshold: number }[];

export type Milestone = (typeof MILESTONES)[number];

/** Milestones that the child has reached and does not hold yet. */
export function milestonesDue(progress: ChildProgress, today: LocalDay): Milestone[] {
  const totals = totalsOf(progress, today);
  const held = new Set(progress.milestones.map((earned) => earned.milestoneId));
  return MILESTONES.filter(
    ({ id, metric, threshold }) => totals[metric] >= threshold && !held.has(id),
  );
}

/** Everything earned since the quiz before this one, so that a skipped quiz costs no applause. */
export function milestonesToCelebrate(progress: ChildProgress, attempt: QuizAttempt): Milestone[] {
  const earlier = progress.attempts.filter(({ finishedAt }) => finishedAt < attempt.finishedAt);
  const uncelebrated = progress.milestones
    .filter(({ earnedAt }) => earlier.every(({ finishedAt }) => finishedAt < earnedAt))
    .map((earned) => earned.milestoneId);
  return MILESTONES.filter(({ id }) => uncelebrated.includes(id));
}
