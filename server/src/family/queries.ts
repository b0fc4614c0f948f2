import type { Account, Child } from '@story/core';
import { sql, type Expression } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/connection.ts';
import { selectJson, type TextSql } from '../database/selectJson.ts';

export interface LockedAccount {
  email: string;
  timeZone: string;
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
    .select(['email', 'timeZone'])
    .where('id', '=', accountId)
    .forUpdate()
    .executeTakeFirst();
}

/** Oldest profile first. */
export function childrenSql(accountId: TextSql): Expression<Child[]> {
  return sql`array(
    select json_build_object(
      'id', id, 'name', name, 'birthYear', birth_year, 'avatar', avatar,
      'languages', json_build_object('primary', primary_language, 'second', second_language),
      'dailyLimitMinutes', daily_limit_minutes, 'bedtime', bedtime,
      'growsSecondLanguage', grows_second_language, 'showsLatinSpelling', shows_latin_spelling)
    from children where account_id = ${accountId} order by creation_order)`;
}

export function listChildren(db: Database, accountId: string): Promise<Child[]> {
  return selectJson(db, childrenSql(accountId));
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
