import {
  milestonesDue,
  type EarnedMilestone,
  type LocalDay,
  type QuizAttempt,
  type ReadingSession,
} from '@story/core';
import type { Records } from './records.ts';

/** Saves a finished story or quiz, and then the milestones that it earns. */
export async function saveAchievement(
  records: Records,
  finished: ReadingSession | QuizAttempt,
  earnedAt: string,
): Promise<void> {
  await records.save([finished]);
  await awardMilestones(records, finished.childId, finished.localDay, earnedAt);
}

export async function awardMilestones(
  records: Records,
  childId: string,
  today: LocalDay,
  earnedAt: string,
): Promise<void> {
  const due = milestonesDue(records.progressOf(childId), today);
  await records.save(
    due.map(({ id }): EarnedMilestone => ({
      kind: 'milestone',
      childId,
      milestoneId: id,
      earnedAt,
    })),
  );
}
