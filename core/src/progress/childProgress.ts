import type {
  EarnedMilestone,
  ExtraTime,
  ProgressRecord,
  QuizAttempt,
  ReadingPosition,
  ReadingSession,
  WordAnswer,
} from '../schemas/progress.ts';

/** One child's records, by kind. Every total is worked out from these and never stored. */
export interface ChildProgress {
  sessions: ReadingSession[];
  attempts: QuizAttempt[];
  milestones: EarnedMilestone[];
  positions: ReadingPosition[];
  extraTimes: ExtraTime[];
  wordAnswers: WordAnswer[];
}

export function progressOf(childId: string, records: Iterable<ProgressRecord>): ChildProgress {
  const progress: ChildProgress = {
    sessions: [],
    attempts: [],
    milestones: [],
    positions: [],
    extraTimes: [],
    wordAnswers: [],
  };
  for (const record of records) {
    if (record.childId !== childId) continue;
    if (record.kind === 'reading') progress.sessions.push(record);
    else if (record.kind === 'quiz') progress.attempts.push(record);
    else if (record.kind === 'milestone') progress.milestones.push(record);
    else if (record.kind === 'position') progress.positions.push(record);
    else if (record.kind === 'extra-time') progress.extraTimes.push(record);
    else progress.wordAnswers.push(record);
  }
  return progress;
}

/** The page where the child left a story, or null if it is unopened or finished. */
export function bookmarkIn(storyId: string, { positions }: ChildProgress): number | null {
  return positions.find((position) => position.storyId === storyId)?.pageIndex ?? null;
}
