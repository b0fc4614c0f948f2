import type { ProgressRecord, ReadingPosition } from '../schemas/progress.ts';

/** Two records with the same key are copies of one fact. */
export function recordKey(record: ProgressRecord): string {
  return `${record.childId}/${record.kind}/${subjectOf(record)}`;
}

function subjectOf(record: ProgressRecord): string {
  switch (record.kind) {
    case 'reading':
    case 'quiz':
    case 'extra-time':
    case 'word':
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

/**
 * Moves a time that lies ahead of the server's back to it. A position from a phone whose clock is
 * years ahead would otherwise stay the newest for years. The server bounds what arrives, and a phone
 * bounds its own copy before it merges the server's. A local day stays as the phone stamped it.
 */
export function boundRecord(record: ProgressRecord, serverTime: string): ProgressRecord {
  const bound = (instant: string): string => (instant > serverTime ? serverTime : instant);
  switch (record.kind) {
    case 'reading':
      return { ...record, startedAt: bound(record.startedAt) };
    case 'quiz':
      return { ...record, finishedAt: bound(record.finishedAt) };
    case 'milestone':
      return { ...record, earnedAt: bound(record.earnedAt) };
    case 'position':
      return { ...record, updatedAt: bound(record.updatedAt) };
    case 'word':
      return { ...record, answeredAt: bound(record.answeredAt) };
    case 'extra-time':
      return record;
  }
}
