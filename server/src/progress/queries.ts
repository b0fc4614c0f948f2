import { recordKey, type ProgressRecord } from '@story/core';
import { sql, type Expression } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';

export function lastChangeNumberSql(accountId: string): Expression<number> {
  return sql`(select last_change_number from accounts where id = ${accountId})`;
}

/** A key begins with its child's id, and the caller has checked whose child that is. */
export async function findRecords(
  db: Database,
  keys: string[],
): Promise<Map<string, ProgressRecord>> {
  const rows = await db
    .selectFrom('progressRecords')
    .select(['key', 'record'])
    .where('key', '=', sql<string>`any(${keys})`)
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
    childId: record.childId,
    changeNumber: lastChangeNumber + index + 1,
    record,
  }));
  // The rows go as one value, so the statement is the same for any number of them.
  await sql`
    with saved as (
      insert into progress_records (key, account_id, child_id, change_number, record)
      select key, ${accountId}, "childId", "changeNumber", record
      from jsonb_to_recordset(${JSON.stringify(rows)})
        as (key text, "childId" uuid, "changeNumber" integer, record jsonb)
      on conflict (key) do update
        set change_number = excluded.change_number, record = excluded.record
    )
    update accounts set last_change_number = ${lastChangeNumber + records.length}
    where id = ${accountId}
  `.execute(transaction);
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
