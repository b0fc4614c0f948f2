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
  const own = Array.from(records).filter((record) => record.childId === childId);
  return {
    sessions: own.filter((record) => record.kind === 'reading'),
    attempts: own.filter((record) => record.kind === 'quiz'),
    milestones: own.filter((record) => record.kind === 'milestone'),
    positions: own.filter((record) => record.kind === 'position'),
    extraTimes: own.filter((record) => record.kind === 'extra-time'),
    wordAnswers: own.filter((record) => record.kind === 'word'),
  };
}

/** The page where the child left a story, or null if it is unopened or finished. */
export function bookmarkIn(storyId: string, { positions }: ChildProgress): number | null {
  return positions.find((position) => position.storyId === storyId)?.pageIndex ?? null;
}
