import type { StoreName } from '@story/core';
import { sql, type Expression, type Selectable } from 'kysely';
import type { Database } from '../database/connection.ts';
import { instantIn, type TextSql } from '../database/selectJson.ts';
import type { Tables } from '../database/tables.ts';

type SubscriptionRow = Selectable<Tables['subscriptions']>;

export interface BestSubscription extends Pick<SubscriptionRow, 'plan' | 'willRenew' | 'store'> {
  expiresAt: string;
}

export async function nextLookupNumber(db: Database): Promise<string> {
  const query = db.selectNoFrom(sql<string>`nextval('store_lookups')`.as('next'));
  return (await query.executeTakeFirstOrThrow()).next;
}

/** Of two lookups that overlap, the one that began later counts, whichever answer comes last. */
export async function saveSubscription(db: Database, row: SubscriptionRow): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(['store', 'id'])
        .doUpdateSet(row)
        .where('subscriptions.lookupNumber', '<', row.lookupNumber),
    )
    .execute();
}

export async function findSubscriberId(
  db: Database,
  store: StoreName,
  id: string,
): Promise<string | undefined> {
  const query = db
    .selectFrom('subscriptions')
    .select('accountId')
    .where('store', '=', store)
    .where('id', '=', id);
  return (await query.executeTakeFirst())?.accountId;
}

/** The one that lasts longest, of those that no change of plan has replaced. */
export function bestSubscriptionSql(accountId: TextSql): Expression<BestSubscription | null> {
  return sql`(
    select json_build_object(
      'plan', plan, 'willRenew', will_renew, 'store', store, 'expiresAt', ${instantIn('expires_at')})
    from subscriptions as own
    where account_id = ${accountId}
      and not exists (select from subscriptions where replaces = own.id)
    order by expires_at desc limit 1)`;
}

export function listRenewalsDue(db: Database, from: Date, until: Date): Promise<SubscriptionRow[]> {
  return db
    .selectFrom('subscriptions')
    .selectAll()
    .where('willRenew', '=', true)
    .where((subscription) => subscription.between('expiresAt', from, until))
    .execute();
}
