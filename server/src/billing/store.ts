import { PRODUCT_IDS, type Plan, type StoreName } from '@story/core';
import { findKey } from 'es-toolkit';
import { Refusal } from '../http/refusal.ts';

/** A subscription as its store sees it now. */
export interface Subscription {
  id: string;
  plan: Plan;
  /** When premium ends or ended: later than the paid time in a grace period, earlier on a refund. */
  expiresAt: Date;
  willRenew: boolean;
  /** The account that the phone named when it bought. */
  buyerId: string | null;
  /** The id of the subscription that a change of plan ended. */
  replaces: string | null;
  /** There if the store is waiting to hear that the family got what it paid for. */
  acknowledge?: () => Promise<unknown>;
}

export interface StoreNotification {
  authorization: string | undefined;
  body: unknown;
}

/**
 * A token or a notification only gives a reference to a subscription, whose state is then looked
 * up. So an old, repeated or late one changes nothing. What is not genuine gets a Refusal, and any
 * other error means that the store is out of reach.
 */
export interface Store {
  referenceInToken(token: string): Promise<string>;
  /** Null for a notification about something else. */
  referenceInNotification(notification: StoreNotification): Promise<string | null>;
  /** Null for a purchase that is not paid yet, or that the store has forgotten. */
  lookUp(reference: string): Promise<Subscription | null>;
}

export type Stores = Record<StoreName, Store>;

export function invalidPurchase(): Refusal {
  return new Refusal('purchase-invalid', 'The store does not know this as a plan of this app.');
}

export function planOfProduct(productId: string | undefined): Plan {
  const plan = findKey(PRODUCT_IDS, (id) => id === productId);
  if (!plan) throw invalidPurchase();
  return plan;
}
