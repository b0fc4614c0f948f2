import { recordKey, type ProgressRecord } from '@story/core';
import type { Database, DatabaseTransaction } from '../database/connection.ts';

export async function findRecords(
  db: Database,
  accountId: string,
  keys: string[],
): Promise<Map<string, ProgressRecord>> {
  if (keys.length === 0) return new Map();
  const rows = await db
    .selectFrom('progressRecords')
    .select(['key', 'record'])
    .where('accountId', '=', accountId)
    .where('key', 'in', keys)
    .execute();
  return new Map(rows.map(({ key, record }) => [key, record]));
}

/** Gives each record the account's next change number. The caller holds the account's lock. */
export async function saveChanges(
  transaction: DatabaseTransaction,
  accountId: string,
  records: ProgressRecord[],
  lastChangeNumber: number,
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map((record, index) => ({
    key: recordKey(record),
    accountId,
    childId: record.childId,
    changeNumber: lastChangeNumber + index + 1,
    record: JSON.stringify(record),
  }));
  await transaction
    .insertInto('progressRecords')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((row) => ({
        changeNumber: row.ref('excluded.changeNumber'),
        record: row.ref('excluded.record'),
      })),
    )
    .execute();
  await transaction
    .updateTable('accounts')
    .set({ lastChangeNumber: lastChangeNumber + records.length })
    .where('id', '=', accountId)
    .execute();
}

export function listChangesAfter(
  db: Database,
  accountId: string,
  changeNumber: number,
  limit: number,
): Promise<{ changeNumber: number; record: ProgressRecord }[]> {
  return db
    .selectFrom('progressRecords')
    .select(['changeNumber', 'record'])
    .where('accountId', '=', accountId)
    .where('changeNumber', '>', changeNumber)
    .orderBy('changeNumber')
    .limit(limit)
    .execute();
}

export async function listRecords(db: Database, accountId: string): Promise<ProgressRecord[]> {
  const changes = await listChangesAfter(db, accountId, 0, Number.MAX_SAFE_INTEGER);
  return changes.map(({ record }) => record);
}
