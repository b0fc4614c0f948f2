import type { Billing, StorePurchase } from '@story/app/src/device/billing.ts';
import type { Clock } from '@story/app/src/device/clock.ts';
import { sandboxPurchase, sandboxToken, type SandboxPurchase } from '../sandboxPurchase.ts';

export interface SandboxBilling extends Billing {
  /** What the store says to a purchase. */
  answer: 'approve' | 'decline' | 'cancel' | 'ask-to-buy';
  /** The grown-up who was asked says yes. */
  approveWaiting: () => void;
}

const TRIAL_DAYS = 7;

/** A store that charges nothing. A first purchase is the trial, and "manage" cancels the renewal. */
export function sandboxBilling(clock: Pick<Clock, 'now'>): SandboxBilling {
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let owned: SandboxPurchase | null = null;
  let waiting: SandboxPurchase | null = null;
  let unfinished: StorePurchase | null = null;

  function sell(purchase: SandboxPurchase): StorePurchase {
    owned = purchase;
    unfinished = {
      proof: { store: 'app-store', token: sandboxToken(purchase) },
      finish: async () => void (unfinished = null),
    };
    return unfinished;
  }

  function report(purchase: SandboxPurchase): void {
    const sold = sell(purchase);
    for (const listener of listeners) listener(sold);
  }

  const billing: SandboxBilling = {
    answer: 'approve',
    async getOfferings() {
      const trialDays = owned ? null : TRIAL_DAYS;
      return [
        { plan: 'yearly', price: '$39.99', trialDays },
        { plan: 'monthly', price: '$5.99', trialDays },
      ];
    },
    async purchasePackage(plan, accountId) {
      const purchase = sandboxPurchase(accountId, owned ? plan : 'trial', clock.now());
      if (billing.answer === 'decline') throw new Error('The card was declined.');
      if (billing.answer === 'cancel') return 'cancelled';
      if (billing.answer === 'approve') return sell(purchase);
      waiting = purchase;
      return 'waiting';
    },
    restorePurchases: async () => (owned ? [sell(owned)] : []),
    onEntitlement(listener) {
      listeners.add(listener);
      if (unfinished) listener(unfinished);
      return () => listeners.delete(listener);
    },
    async showManageSheet() {
      if (owned) report({ ...owned, willRenew: false });
    },
    approveWaiting() {
      if (waiting) report(waiting);
    },
  };
  return billing;
}
