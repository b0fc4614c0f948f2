import type { Account } from '@story/core';
import { noop } from 'es-toolkit';
import type { Billing, PaidPlan, StorePurchase } from '../device/billing.ts';
import { failureCodeOf } from './api/failure.ts';
import type { Mirror } from './mirror.ts';

/** "undelivered" is paid for, and reaches the server once the server can be reached. */
export type Sale = 'delivered' | 'undelivered' | 'waiting' | 'cancelled';

/** Carries purchases from the store to the server, which alone grants premium. */
export interface Purchases {
  buy: (plan: PaidPlan) => Promise<Sale>;
  restore: () => Promise<Sale[]>;
  deliverWaiting: () => Promise<unknown>;
  close: () => void;
}

export function openPurchases(billing: Billing, account: Account, mirror: Mirror): Purchases {
  // Memory is enough: after a restart, the store reports whatever is unfinished again.
  const undelivered = new Map<string, StorePurchase>();

  async function deliver(purchase: StorePurchase): Promise<Sale> {
    undelivered.delete(purchase.proof.token);
    try {
      await mirror.change(async (api) => ({
        entitlement: await api.handOverPurchase(purchase.proof),
      }));
    } catch (error) {
      if (isFinalRefusal(error)) throw error;
      undelivered.set(purchase.proof.token, purchase);
      return 'undelivered';
    }
    await purchase.finish().catch(noop);
    return 'delivered';
  }

  return {
    async buy(plan) {
      const outcome = await billing.purchasePackage(plan, account.id);
      return typeof outcome === 'string' ? outcome : deliver(outcome);
    },
    restore: async () => Promise.all((await billing.restorePurchases()).map(deliver)),
    deliverWaiting: () => Promise.allSettled([...undelivered.values()].map(deliver)),
    close: billing.onEntitlement((purchase) => void deliver(purchase).catch(noop)),
  };
}

function isFinalRefusal(error: unknown): boolean {
  const code = failureCodeOf(error);
  return code === 'purchase-invalid' || code === 'purchase-taken';
}
