import type { SyncReply } from '@story/core';
import type { Database } from '../database/connection.ts';
import { listChangesAfter } from './queries.ts';

const RECORDS_PER_PAGE = 500;

/**
 * Stops at the change number that was read with the reply's children. A later change could be of a
 * child whom the reply does not list, and the phone would drop it.
 */
export async function pageAfter(
  db: Database,
  accountId: string,
  cursor: number,
  lastChangeNumber: number,
): Promise<Pick<SyncReply, 'records' | 'cursor' | 'hasMore'>> {
  if (cursor === lastChangeNumber) return { records: [], cursor, hasMore: false };

  const changes = await listChangesAfter(db, accountId, cursor, RECORDS_PER_PAGE + 1);
  const page = changes
    .slice(0, RECORDS_PER_PAGE)
    .filter(({ changeNumber }) => changeNumber <= lastChangeNumber);
  const hasMore = changes.length > page.length;
  return {
    records: page.map(({ record }) => record),
    cursor: hasMore ? (page.at(-1)?.changeNumber ?? cursor) : lastChangeNumber,
    hasMore,
  };
}
