import type { Provider } from '@story/core';
import type { Database } from '../database/connection.ts';
import type { Tables } from '../database/tables.ts';

export type Link = Omit<Tables['identities'], 'accountId'>;

export async function findLinkedAccountId(
  db: Database,
  provider: Provider,
  subject: string,
): Promise<string | undefined> {
  const query = db
    .selectFrom('identities')
    .select('accountId')
    .where((identity) => identity.and({ provider, subject }));
  return (await query.executeTakeFirst())?.accountId;
}

export async function saveLink(db: Database, accountId: string, link: Link): Promise<void> {
  await db
    .insertInto('identities')
    .values({ ...link, accountId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listProviders(db: Database, accountId: string): Promise<Provider[]> {
  const query = db.selectFrom('identities').select('provider').where('accountId', '=', accountId);
  return (await query.execute()).map(({ provider }) => provider);
}

/** Keeps the account's grants, with nothing else about it, until their providers have been told. */
export async function queueRevocations(db: Database, accountId: string): Promise<void> {
  const grants = db
    .selectFrom('identities')
    .select(['provider', 'grantToken'])
    .where('accountId', '=', accountId)
    .where('grantToken', 'is not', null);
  await db
    .insertInto('revocations')
    .columns(['provider', 'grantToken'])
    .expression(grants)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listRevocations(db: Database): Promise<Tables['revocations'][]> {
  return db.selectFrom('revocations').selectAll().execute();
}

export async function deleteRevocation(db: Database, grantToken: string): Promise<void> {
  await db.deleteFrom('revocations').where('grantToken', '=', grantToken).execute();
}
