import {
  boundRecord,
  mergeRecords,
  recordKey,
  type ProgressRecord,
  type SyncReply,
  type SyncRequest,
} from '@story/core';
import { isEqual } from 'es-toolkit';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { listChildren } from '../family/queries.ts';
import { checkRecords } from './checkRecords.ts';
import { usableCursor } from './pages.ts';
import { findRecords, saveChanges } from './queries.ts';

/**
 * Merges a phone's records into the family's, and gives those that it rejects. Changes are numbered
 * under the account's lock, so they commit in the order of their numbers, and a phone that has seen
 * one number can never have missed a smaller one.
 */
export function takeRecords(
  db: Database,
  accountId: string,
  { records, cursor }: SyncRequest,
  serverTime: string,
): Promise<Pick<SyncReply, 'rejected' | 'cursor'>> {
  return withAccountLock(db, accountId, async (transaction, { lastChangeNumber }) => {
    const { accepted, rejected } = checkRecords(
      records,
      await listChildren(transaction, accountId),
    );
    const arrivals = accepted.map((record) => boundRecord(record, serverTime));
    const stored = await findRecords(transaction, arrivals.map(recordKey));
    const changed = changedRecords(stored, arrivals);
    await saveChanges(transaction, accountId, changed, lastChangeNumber);

    const hasAllAlready = cursor === lastChangeNumber && isEqual(changed, accepted);
    if (hasAllAlready) return { rejected, cursor: cursor + changed.length };
    // Judged by the number from before these records, which could carry ours past the phone's.
    return { rejected, cursor: usableCursor(cursor, lastChangeNumber) };
  });
}

/** The merged copy of each record that the arrivals add or alter. */
function changedRecords(
  stored: Map<string, ProgressRecord>,
  arrivals: ProgressRecord[],
): ProgressRecord[] {
  const changed = new Map<string, ProgressRecord>();
  for (const arrived of arrivals) {
    const key = recordKey(arrived);
    const kept = changed.get(key) ?? stored.get(key);
    const merged = kept ? mergeRecords(kept, arrived) : arrived;
    if (!isEqual(merged, kept)) changed.set(key, merged);
  }
  return [...changed.values()];
}
