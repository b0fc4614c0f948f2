import { maxBy } from 'es-toolkit';
import { z } from 'zod';
import { planOfProduct, type Subscription } from './store.ts';

const PREMIUM_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];
const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const lineItemSchema = z.object({
  productId: z.string(),
  // A plan that starts only when the present one ends has none yet.
  expiryTime: z.coerce.date().default(new Date(0)),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

/** What we use of Play's SubscriptionPurchaseV2. */
export const playPurchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: buyerSchema,
  /** There when a family subscribes again in Play itself, without the app. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: buyerSchema }).optional(),
  lineItems: z.array(lineItemSchema),
});

export function subscriptionOf(
  token: string,
  purchase: z.infer<typeof playPurchaseSchema>,
  now: Date,
): (Subscription & { productId: string }) | null {
  const item = maxBy(purchase.lineItems, ({ expiryTime }) => expiryTime.getTime());
  if (!item || UNPAID_STATES.includes(purchase.subscriptionState)) return null;

  const { productId, expiryTime, offerPhase } = item;
  const paidPlan = planOfProduct(productId);
  const wasCutShort = !PREMIUM_STATES.includes(purchase.subscriptionState) && expiryTime > now;
  const buyer =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    id: token,
    productId,
    plan: offerPhase?.freeTrial ? 'trial' : paidPlan,
    expiresAt: wasCutShort ? now : expiryTime,
    willRenew: purchase.lineItems.some(
      ({ autoRenewingPlan }) => autoRenewingPlan?.autoRenewEnabled,
    ),
    buyerId: buyer?.obfuscatedExternalAccountId ?? null,
    replaces: purchase.linkedPurchaseToken ?? null,
  };
}
