import { MS_PER_DAY, type Plan } from '@story/core';

export const SANDBOX_TOKEN_PREFIX = 'sandbox:';

const DAYS_OF_PLAN: Record<Plan, number> = { trial: 7, monthly: 30, yearly: 365 };

/** The sandbox store believes all of it. The same id with other values is a renewal or a refund. */
export interface SandboxPurchase {
  id: string;
  plan: Plan;
  expiresAt: string;
  willRenew: boolean;
}

/** An id belongs to the first account that hands it over. */
export function sandboxPurchase(id: string, plan: Plan, now: Date): SandboxPurchase {
  const expiresAt = new Date(now.getTime() + DAYS_OF_PLAN[plan] * MS_PER_DAY).toISOString();
  return { id, plan, expiresAt, willRenew: true };
}

/** The `token` for `POST /purchases`, under either store's name. */
export function sandboxToken(purchase: SandboxPurchase): string {
  return SANDBOX_TOKEN_PREFIX + JSON.stringify(purchase);
}
