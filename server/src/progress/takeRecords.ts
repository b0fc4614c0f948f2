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
import type { Overview } from '../family/overview.ts';
import { checkRecords } from './checkRecords.ts';
import { findRecords, saveChanges } from './queries.ts';

export interface Taken extends Pick<SyncReply, 'rejected'> {
  /** The phone has every change up to this one. */
  cursor: number;
  lastChangeNumber: number;
}

/** Merges a phone's records into the family's. Null if the family has changed since the overview. */
export async function takeRecords(
  db: Database,
  { accountId, children, lastChangeNumber: before }: Overview,
  { records, cursor }: SyncRequest,
  serverTime: string,
): Promise<Taken | null> {
  const { accepted, rejected } = checkRecords(records, children);
  const arrivals = accepted.map((record) => boundRecord(record, serverTime));
  const changed = changedRecords(await findRecords(db, arrivals.map(recordKey)), arrivals);
  if ((await saveChanges(db, accountId, changed, before)) === 'overtaken') return null;

  const lastChangeNumber = before + changed.length;
  const hasAllAlready = cursor === before && isEqual(changed, accepted);
  if (hasAllAlready) return { rejected, lastChangeNumber, cursor: lastChangeNumber };
  // After a restore from a backup, a phone's cursor can be ahead of ours. It then starts again.
  return { rejected, lastChangeNumber, cursor: cursor > before ? 0 : cursor };
}

/** The merged copy of each record that the arrivals add or alter. */
function changedRecords(stored: ProgressRecord[], arrivals: ProgressRecord[]): ProgressRecord[] {
  const storedByKey = new Map(stored.map((record) => [recordKey(record), record]));
  const changed = new Map<string, ProgressRecord>();
  for (const arrived of arrivals) {
    const key = recordKey(arrived);
    const kept = changed.get(key) ?? storedByKey.get(key);
    const merged = kept ? mergeRecords(kept, arrived) : arrived;
    if (!isEqual(merged, kept)) changed.set(key, merged);
  }
  return [...changed.values()];
}
