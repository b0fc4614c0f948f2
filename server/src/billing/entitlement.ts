import { NO_ENTITLEMENT, type Entitlement } from '@story/core';
import type { Database } from '../database/connection.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { findBestSubscription } from './queries.ts';

export async function entitlementOf(
  db: Database,
  accountId: string,
  now: Date,
): Promise<Entitlement> {
  const subscription = await findBestSubscription(db, accountId);
  if (!subscription) return NO_ENTITLEMENT;
  const { plan, willRenew, store } = subscription;
  const expiresAt = subscription.expiresAt.toISOString();
  if (subscription.expiresAt <= now) return { ...NO_ENTITLEMENT, expiresAt, store };
  return { premium: true, plan, expiresAt, willRenew, store };
}

export async function requirePremium({ db, clock }: Services, accountId: string): Promise<void> {
  const { premium } = await entitlementOf(db, accountId, clock.now());
  if (!premium) throw new Refusal('premium-required', 'This needs a subscription.');
}
