import type { Account, Child } from '@story/core';
import type { Database, DatabaseTransaction } from '../database/connection.ts';

export interface LockedAccount {
  email: string;
  timeZone: string;
  lastChangeNumber: number;
}

export function findOrCreateAccount(db: Database, email: string, now: Date): Promise<Account> {
  return (
    db
      .insertInto('accounts')
      .values({ email, createdAt: now })
      // Unlike "do nothing", an update that changes nothing still returns the row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow()
  );
}

export function lockAccount(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<LockedAccount | undefined> {
  return transaction
    .selectFrom('accounts')
    .select(['email', 'timeZone', 'lastChangeNumber'])
    .where('id', '=', accountId)
    .forUpdate()
    .executeTakeFirst();
}

/** Oldest profile first. */
export async function listChildren(db: Database, accountId: string): Promise<Child[]> {
  const rows = await db
    .selectFrom('children')
    .select(['id', 'name', 'birthYear', 'avatar', 'primaryLanguage', 'secondLanguage'])
    .select(['dailyLimitMinutes', 'bedtime', 'growsSecondLanguage', 'showsLatinSpelling'])
    .where('accountId', '=', accountId)
    .orderBy('creationOrder')
    .execute();
  return rows.map(({ primaryLanguage, secondLanguage, ...child }) => ({
    ...child,
    languages: { primary: primaryLanguage, second: secondLanguage },
  }));
}

/** Saves nothing if the id is that of another account's child. */
export async function saveChild(
  db: Database,
  accountId: string,
  child: Child,
): Promise<{ saved: boolean }> {
  const { id, languages, ...rest } = child;
  const details = { ...rest, primaryLanguage: languages.primary, secondLanguage: languages.second };
  const row = await db
    .insertInto('children')
    .values({ id, accountId, ...details })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('children.accountId', '=', accountId),
    )
    .returning('id')
    .executeTakeFirst();
  return { saved: row !== undefined };
}

export async function deleteChild(db: Database, accountId: string, childId: string): Promise<void> {
  await db
    .deleteFrom('children')
    .where('accountId', '=', accountId)
    .where('id', '=', childId)
    .execute();
}
