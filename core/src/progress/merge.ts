import type { ProgressRecord, ReadingPosition } from '../schemas/progress.ts';

/** Two records with the same key are copies of one fact. */
export function recordKey(record: ProgressRecord): string {
  return `${record.childId}/${record.kind}/${subjectOf(record)}`;
}

function subjectOf(record: ProgressRecord): string {
  switch (record.kind) {
    case 'reading':
    case 'quiz':
      return record.id;
    case 'milestone':
      return record.milestoneId;
    case 'position':
      return record.storyId;
  }
}

/**
 * What to keep when two copies of a record meet. The phone and the server both use it, so a record
 * that arrives twice, late or out of order changes no total.
 */
export function mergeRecords(kept: ProgressRecord, arrived: ProgressRecord): ProgressRecord {
  if (kept.kind === 'reading' && arrived.kind === 'reading') {
    return {
      ...kept,
      seconds: Math.max(kept.seconds, arrived.seconds),
      completed: kept.completed || arrived.completed,
    };
  }
  if (kept.kind === 'milestone' && arrived.kind === 'milestone') {
    return arrived.earnedAt < kept.earnedAt ? arrived : kept;
  }
  if (kept.kind === 'position' && arrived.kind === 'position') {
    return isNewer(arrived, kept) ? arrived : kept;
  }
  return kept;
}

function isNewer(one: ReadingPosition, other: ReadingPosition): boolean {
  if (one.updatedAt !== other.updatedAt) return one.updatedAt > other.updatedAt;
  // In a tie the further page wins, so that every phone picks the same copy.
  return (one.pageIndex ?? Infinity) > (other.pageIndex ?? Infinity);
}
