import type { PRODUCT_IDS, Purchase } from '@story/core';

export type PaidPlan = keyof typeof PRODUCT_IDS;

export interface Offering {
  plan: PaidPlan;
  /** As the store words it for this buyer. */
  price: string;
  /** Null for a buyer who has had the trial. */
  trialDays: number | null;
}

export interface StorePurchase {
  proof: Purchase;
  /** Until this is called, the store reports the purchase again at every start. */
  finish: () => Promise<void>;
}

/** "waiting" is Ask to Buy, or a slow way to pay. */
export type PurchaseOutcome = StorePurchase | 'cancelled' | 'waiting';

export interface Billing {
  getOfferings: () => Promise<Offering[]>;
  /** Rejects if the store declines. */
  purchasePackage: (plan: PaidPlan, accountId: string) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<StorePurchase[]>;
  /** Hears of renewals, approvals and unfinished purchases. Returns a function that stops it. */
  onEntitlement: (listener: (purchase: StorePurchase) => void) => () => void;
  showManageSheet: () => Promise<void>;
}
