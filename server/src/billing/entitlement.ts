import { NO_ENTITLEMENT, type Entitlement } from '@story/core';
import type { Database } from '../database/connection.ts';
import { selectJson } from '../database/selectJson.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { bestSubscriptionSql, type BestSubscription } from './queries.ts';

export async function entitlementOf(
  db: Database,
  accountId: string,
  now: Date,
): Promise<Entitlement> {
  return entitlementFrom(await selectJson(db, bestSubscriptionSql(accountId)), now);
}

export function entitlementFrom(subscription: BestSubscription | null, now: Date): Entitlement {
  if (!subscription) return NO_ENTITLEMENT;
  const { plan, expiresAt, willRenew, store } = subscription;
  if (new Date(expiresAt) <= now) return { ...NO_ENTITLEMENT, expiresAt, store };
  return { premium: true, plan, expiresAt, willRenew, store };
}

export async function requirePremium({ db, clock }: Services, accountId: string): Promise<void> {
  const { premium } = await entitlementOf(db, accountId, clock.now());
  if (!premium) throw new Refusal('premium-required', 'This needs a subscription.');
}
