import type { Entitlement, Purchase, StoreName } from '@story/core';
import { idSchema } from '@story/core/schemas';
import { pick } from 'es-toolkit';
import { findAccountId } from '../account/queries.ts';
import { DAY_MS, earlier, HOUR_MS, later } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { Refusal, unlessRefusal } from '../http/refusal.ts';
import { tryEach } from '../jobs/tryEach.ts';
import type { Services } from '../services.ts';
import { entitlementOf } from './entitlement.ts';
import {
  findSubscriberId,
  listRenewalsDue,
  nextLookupNumber,
  saveSubscription,
} from './queries.ts';
import type { StoreNotification, Subscription } from './store.ts';

const RECHECK_BEFORE_EXPIRY_MS = HOUR_MS;
const RECHECK_AFTER_EXPIRY_MS = 3 * DAY_MS;

const storeFailed = unlessRefusal('store-unavailable', 'The store cannot be reached. Try again.');

export async function handOverPurchase(
  services: Services,
  accountId: string,
  { store, token }: Purchase,
): Promise<Entitlement> {
  const reference = await services.stores[store].referenceInToken(token).catch(storeFailed);
  await refreshSubscription(services, store, reference, accountId);
  return entitlementOf(services.db, accountId, services.clock.now());
}

export async function takeNotification(
  services: Services,
  store: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const reference = await services.stores[store]
    .referenceInNotification(notification)
    .catch(storeFailed);
  if (reference) await refreshSubscription(services, store, reference);
}

/** Keeps a family premium when the notification of its renewal is lost. */
export async function recheckRenewals(services: Services): Promise<void> {
  const now = services.clock.now();
  const from = earlier(now, RECHECK_AFTER_EXPIRY_MS);
  const due = await listRenewalsDue(services.db, from, later(now, RECHECK_BEFORE_EXPIRY_MS));
  await tryEach(due, ({ store, reference }) => refreshSubscription(services, store, reference));
}

/** Saves what the store says now. A subscription that is nobody's yet goes to the claimant. */
async function refreshSubscription(
  { db, stores }: Services,
  store: StoreName,
  reference: string,
  claimantId?: string,
): Promise<void> {
  const lookupNumber = await nextLookupNumber(db);
  const subscription = await stores[store].lookUp(reference).catch(storeFailed);
  if (!subscription) return;
  const accountId = (await findOwnerId(db, store, subscription)) ?? claimantId;
  if (!accountId) return;
  if (claimantId && claimantId !== accountId) {
    throw new Refusal('purchase-taken', 'This subscription belongs to another account.');
  }

  const state = pick(subscription, ['id', 'plan', 'expiresAt', 'willRenew', 'replaces']);
  await withAccountLock(db, accountId, (transaction) =>
    saveSubscription(transaction, { ...state, store, accountId, reference, lookupNumber }),
  );
  await subscription.acknowledge?.().catch(storeFailed);
}

/** The buyer comes first: Apple keeps the id when a parent subscribes again from a new account. */
async function findOwnerId(
  db: Database,
  store: StoreName,
  { id, buyerId, replaces }: Subscription,
): Promise<string | undefined> {
  const buyer = idSchema.safeParse(buyerId).data;
  if (buyer && (await findAccountId(db, { id: buyer }))) return buyer;
  const subscriberId = await findSubscriberId(db, store, id);
  return subscriberId ?? (replaces ? findSubscriberId(db, store, replaces) : undefined);
}
