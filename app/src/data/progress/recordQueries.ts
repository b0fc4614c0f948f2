import { recordKey, type ProgressRecord } from '@story/core';
import type { Database } from '../../device/databases.ts';

// Each write is one statement over a JSON array, so it is saved whole or not at all.

export type RecordOrigin = 'this-phone' | 'server';

export function selectRecords(database: Database): Promise<ProgressRecord[]> {
  return select(database, 'SELECT json FROM records');
}

/** The outbox: records that changed on this phone since the server last took them. */
export function selectUnsent(database: Database, limit: number): Promise<ProgressRecord[]> {
  return select(database, 'SELECT json FROM records WHERE unsent = 1 LIMIT ?', limit);
}

export async function upsertRecords(
  database: Database,
  records: ProgressRecord[],
  origin: RecordOrigin,
): Promise<void> {
  await database.run(
    `INSERT INTO records (key, json, unsent)
     SELECT value ->> 'key', value ->> 'json', ? FROM json_each(?) WHERE true
     ON CONFLICT (key) DO UPDATE SET json = excluded.json, unsent = max(unsent, excluded.unsent)`,
    origin === 'this-phone' ? 1 : 0,
    asRows(records),
  );
}

/** A record that changed while it was on its way no longer matches, and stays in the outbox. */
export async function markSent(database: Database, records: ProgressRecord[]): Promise<void> {
  await database.run(
    `UPDATE records SET unsent = 0
     WHERE (key, json) IN (SELECT value ->> 'key', value ->> 'json' FROM json_each(?))`,
    asRows(records),
  );
}

export async function deleteRecords(database: Database, keys: string[]): Promise<void> {
  const sql = 'DELETE FROM records WHERE key IN (SELECT value FROM json_each(?))';
  await database.run(sql, JSON.stringify(keys));
}

async function select(
  database: Database,
  sql: string,
  ...parameters: number[]
): Promise<ProgressRecord[]> {
  const rows = await database.select<{ json: string }>(sql, ...parameters);
  return rows.map((row) => JSON.parse(row.json) as ProgressRecord);
}

function asRows(records: ProgressRecord[]): string {
  return JSON.stringify(
    records.map((record) => ({ key: recordKey(record), json: JSON.stringify(record) })),
  );
}
