import type { AccountSettings, Consent } from '@story/core';
import { sql, type Expression, type Insertable, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../database/connection.ts';
import { instantIn, selectJson, type TextSql } from '../database/selectJson.ts';
import type { Tables } from '../database/tables.ts';
import { accountGone } from '../family/accountLock.ts';

export function getAccount(
  db: Database,
  accountId: string,
): Promise<Selectable<Tables['accounts']>> {
  return db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .executeTakeFirstOrThrow();
}

export async function findAccountId(
  db: Database,
  known: { id: string } | { email: string },
): Promise<string | undefined> {
  const query = db
    .selectFrom('accounts')
    .select('id')
    .where((account) => account.and(known));
  return (await query.executeTakeFirst())?.id;
}

export function settingsSql(accountId: TextSql): Expression<AccountSettings | null> {
  return sql`(
    select json_build_object('timeZone', time_zone, 'announcements', announcements, 'consent', (
      select json_build_object('policyVersion', policy_version, 'givenAt', ${instantIn('given_at')})
      from consents where account_id = accounts.id
      order by given_at desc, policy_version desc limit 1))
    from accounts where id = ${accountId})`;
}

export async function getSettings(db: Database, accountId: string): Promise<AccountSettings> {
  const settings = await selectJson(db, settingsSql(accountId));
  if (!settings) throw accountGone();
  return settings;
}

export async function updateAccount(
  db: Database,
  accountId: string,
  changes: Updateable<Tables['accounts']>,
): Promise<void> {
  if (Object.keys(changes).length === 0) return;
  await db.updateTable('accounts').set(changes).where('id', '=', accountId).execute();
}

/** Oldest first. */
export async function listConsents(db: Database, accountId: string): Promise<Consent[]> {
  const rows = await db
    .selectFrom('consents')
    .select(['policyVersion', 'givenAt'])
    .where('accountId', '=', accountId)
    .orderBy('givenAt')
    .orderBy('policyVersion')
    .execute();
  return rows.map((row) => ({ ...row, givenAt: row.givenAt.toISOString() }));
}

/** Agreeing to a version again keeps the first time. */
export async function saveConsent(
  db: Database,
  consent: Insertable<Tables['consents']>,
): Promise<void> {
  await db
    .insertInto('consents')
    .values(consent)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** The family's other rows go with the account's, by cascade. */
export async function deleteAccountRows(db: Database, accountId: string): Promise<void> {
  const { email } = await getAccount(db, accountId);
  await db.deleteFrom('accounts').where('id', '=', accountId).execute();
  await db.deleteFrom('signInCodes').where('email', '=', email).execute();
}
