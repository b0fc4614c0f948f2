import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { Refusal } from '../http/refusal.ts';
import { lockAccount, type LockedAccount } from './queries.ts';

/**
 * One transaction that holds the account's row. A family's phones therefore take turns with their
 * changes, whichever server process each of them reached.
 */
export function withAccountLock<Result>(
  db: Database,
  accountId: string,
  work: (transaction: DatabaseTransaction, account: LockedAccount) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    if (!account) throw accountGone();
    return work(transaction, account);
  });
}

/** For an account that was deleted after the request's token was checked. */
export function accountGone(): Refusal {
  return new Refusal('not-signed-in', 'The account no longer exists.');
}
