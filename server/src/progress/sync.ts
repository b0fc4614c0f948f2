import {
  boundRecord,
  isTimeZone,
  mergeRecords,
  recordKey,
  type ProgressRecord,
  type SyncReply,
  type SyncRequest,
} from '@story/core';
import { isEqual } from 'es-toolkit';
import { getSettings, updateAccount } from '../account/queries.ts';
import { saveDeviceTimeZone, type Device } from '../auth/queries.ts';
import { entitlementOf } from '../billing/entitlement.ts';
import { dailyStoriesAt } from '../catalog/dailyStories.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { listChildren } from '../family/queries.ts';
import { listRecordings } from '../recordings/queries.ts';
import type { Services } from '../services.ts';
import { checkRecords } from './checkRecords.ts';
import { findRecords, listChangesAfter, saveChanges } from './queries.ts';

const RECORDS_PER_PAGE = 500;

/**
 * Changes are numbered under the account's lock, so they commit in the order of their numbers, and
 * a phone that has seen one number can never have missed a smaller one.
 */
export async function sync(
  { db, clock }: Services,
  device: Device,
  request: SyncRequest,
): Promise<SyncReply> {
  const { accountId } = device;
  const now = clock.now();
  const serverTime = now.toISOString();
  const timeZone =
    request.timeZone && isTimeZone(request.timeZone) ? request.timeZone : device.timeZone;
  const dailyStories = await dailyStoriesAt(db, now, timeZone);

  return withAccountLock(db, accountId, async (transaction, account) => {
    if (timeZone !== device.timeZone) await saveDeviceTimeZone(transaction, device.id, timeZone);
    if (timeZone !== account.timeZone) await updateAccount(transaction, accountId, { timeZone });

    const children = await listChildren(transaction, accountId);
    const { accepted, rejected } = checkRecords(request.records, children);
    const arrivals = accepted.map((record) => boundRecord(record, serverTime));
    const stored = await findRecords(transaction, accountId, arrivals.map(recordKey));
    const changed = changedRecords(stored, arrivals);
    await saveChanges(transaction, accountId, changed, account.lastChangeNumber);

    // After a restore from a backup, a phone's cursor can be ahead of ours. It then starts again.
    const cursor = request.cursor > account.lastChangeNumber ? 0 : request.cursor;
    return {
      ...(await pageAfter(transaction, accountId, cursor)),
      rejected,
      children,
      settings: await getSettings(transaction, accountId),
      entitlement: await entitlementOf(transaction, accountId, now),
      dailyStories,
      recordings: await listRecordings(transaction, accountId),
      serverTime,
    };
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

async function pageAfter(
  db: Database,
  accountId: string,
  cursor: number,
): Promise<Pick<SyncReply, 'records' | 'cursor' | 'hasMore'>> {
  const changes = await listChangesAfter(db, accountId, cursor, RECORDS_PER_PAGE + 1);
  const page = changes.slice(0, RECORDS_PER_PAGE);
  return {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.changeNumber ?? cursor,
    hasMore: changes.length > page.length,
  };
}
