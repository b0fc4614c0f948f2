import {
  milestonesDue,
  progressOf,
  recordKey,
  type EarnedMilestone,
  type QuizAttempt,
  type ReadingSession,
} from '@story/core';
import type { Records } from './records.ts';

/** Saves a finished story or quiz together with the milestones that it earns. */
export async function saveAchievement(
  records: Records,
  finished: ReadingSession | QuizAttempt,
  earnedAt: string,
): Promise<void> {
  const { childId, localDay } = finished;
  const withFinished = new Map(records.store.getState()).set(recordKey(finished), finished);
  const earned = milestonesDue(progressOf(childId, withFinished.values()), localDay).map(
    ({ id }): EarnedMilestone => ({ kind: 'milestone', childId, milestoneId: id, earnedAt }),
  );
  await records.merge([finished, ...earned], 'this-phone');
}
