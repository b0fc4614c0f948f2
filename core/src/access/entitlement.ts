import { MS_PER_DAY } from '../days.ts';
import type { Entitlement } from '../schemas/access.ts';

const OFFLINE_GRACE_MS = 3 * MS_PER_DAY;
const DOWNLOADS_KEPT_MS = 7 * MS_PER_DAY;

/** The same in both stores. The trial is an introductory offer on either plan. */
export const PRODUCT_IDS = { monthly: 'premium_monthly', yearly: 'premium_yearly' } as const;

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  plan: 'none',
  expiresAt: null,
  willRenew: false,
  store: null,
};

/** Whether the entitlement that a phone last heard still holds. */
export function hasPremium({ premium, expiresAt, willRenew }: Entitlement, now: Date): boolean {
  if (!premium || expiresAt === null) return false;
  // A phone that is offline cannot hear of the renewal, which has most likely happened.
  return now.getTime() < Date.parse(expiresAt) + (willRenew ? OFFLINE_GRACE_MS : 0);
}

/** Only an expiry that the server confirmed counts, so a long time offline deletes nothing. */
export function shouldDeleteDownloads({ premium, expiresAt }: Entitlement, now: Date): boolean {
  if (premium || expiresAt === null) return false;
  return now.getTime() >= Date.parse(expiresAt) + DOWNLOADS_KEPT_MS;
}
