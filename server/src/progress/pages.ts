import type { SyncReply } from '@story/core';
import type { Database } from '../database/connection.ts';
import { listChangesAfter } from './queries.ts';

const RECORDS_PER_PAGE = 500;

/** After a restore from a backup, a phone's cursor can be ahead of ours. It then starts again. */
export function usableCursor(cursor: number, lastChangeNumber: number): number {
  return cursor > lastChangeNumber ? 0 : cursor;
}

/**
 * Stops at the change number that was read with the reply's children. A later change could be of a
 * child whom the reply does not list, and the phone would drop it.
 */
export async function pageAfter(
  db: Database,
  accountId: string,
  phonesCursor: number,
  lastChangeNumber: number,
): Promise<Pick<SyncReply, 'records' | 'cursor' | 'hasMore'>> {
  const cursor = usableCursor(phonesCursor, lastChangeNumber);
  if (cursor === lastChangeNumber) return { records: [], cursor, hasMore: false };

  const changes = await listChangesAfter(db, accountId, cursor, RECORDS_PER_PAGE + 1);
  const page = changes
    .slice(0, RECORDS_PER_PAGE)
    .filter(({ changeNumber }) => changeNumber <= lastChangeNumber);
  return {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.changeNumber ?? cursor,
    hasMore: changes.length > page.length,
  };
}
