import { hash } from 'node:crypto';
import { recordingsFolderOf } from '@story/core';
import { DAY_MS, later } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { queueRevocations } from '../providers/queries.ts';
import type { Services } from '../services.ts';
import { deleteAccountRows } from './queries.ts';

const DELETION_REMEMBERED_MS = 2 * 365 * DAY_MS;

/** If the files cannot be removed the rows stay, so that the parent can try again. */
export function deleteAccount({ db, media, clock }: Services, accountId: string): Promise<void> {
  return withAccountLock(db, accountId, async (transaction) => {
    await queueRevocations(transaction, accountId);
    await deleteAccountRows(transaction, accountId);
    await noteDeletion(transaction, accountId, clock.now());
    await media.removeFolder(recordingsFolderOf(accountId));
  });
}

/** An account that is merely absent does not count: the database may be a wrong or restored one. */
export async function wasDeleted(db: Database, accountId: string): Promise<boolean> {
  const query = db.selectFrom('deletions').selectAll().where('accountHash', '=', hashOf(accountId));
  return (await query.executeTakeFirst()) !== undefined;
}

async function noteDeletion(db: Database, accountId: string, now: Date): Promise<void> {
  const expiresAt = later(now, DELETION_REMEMBERED_MS);
  await db
    .insertInto('deletions')
    .values({ accountHash: hashOf(accountId), expiresAt })
    .execute();
}

/** The id is random, so its hash means something only to a phone that holds the id. */
function hashOf(accountId: string): string {
  return hash('sha256', accountId);
}
