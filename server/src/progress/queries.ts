import { recordKey, type ProgressRecord } from '@story/core';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection.ts';
import { selectJson, type TextSql } from '../database/selectJson.ts';

export function lastChangeNumberSql(accountId: TextSql): Expression<number> {
  return sql`(select last_change_number from accounts where id = ${accountId})`;
}

/** A key begins with its child's id, and the caller has checked whose child that is. */
export async function findRecords(db: Database, keys: string[]): Promise<ProgressRecord[]> {
  if (keys.length === 0) return [];
  return selectJson(db, sql`array(select record from progress_records where key = any(${keys}))`);
}

/**
 * Numbers the records on from `lastChangeNumber`, and saves them only if that is still the account's
 * last. Changes thus commit in the order of their numbers, and a phone that has seen one number can
 * never have missed a smaller one.
 */
export async function saveChanges(
  db: Database,
  accountId: string,
  records: ProgressRecord[],
  lastChangeNumber: number,
): Promise<'saved' | 'overtaken'> {
  if (records.length === 0) return 'saved';
  const rows = records.map((record, index) => ({
    key: recordKey(record),
    number: lastChangeNumber + index + 1,
    record,
  }));
  // The rows go as one value, so the statement is the same for any number of them.
  const { numAffectedRows } = await sql`
    with account as (
      update accounts set last_change_number = last_change_number + ${records.length}
      where id = ${accountId} and last_change_number = ${lastChangeNumber}
      returning id
    )
    insert into progress_records (key, account_id, child_id, change_number, record)
    select key, account.id, (record ->> 'childId')::uuid, number, record
    from account,
      jsonb_to_recordset(${JSON.stringify(rows)}) as (key text, number integer, record jsonb)
    on conflict (key) do update set change_number = excluded.change_number, record = excluded.record
  `.execute(db);
  return numAffectedRows ? 'saved' : 'overtaken';
}

/** Makes the account's syncs that are under way start again, in place of saving. */
export async function overtakeSyncs(db: Database, accountId: string): Promise<void> {
  await db
    .updateTable('accounts')
    .set((account) => ({ lastChangeNumber: account('lastChangeNumber', '+', 1) }))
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
