import type { ProductSubscription, SubscriptionOffer } from 'expo-iap';
import type { Offering } from './billing.ts';

const DAYS_PER_UNIT = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

/** The free trial if there is one, or else the base plan. Play lists only what the buyer may have. */
export function bestOffer(product: ProductSubscription): SubscriptionOffer | undefined {
  return trialOf(product) ?? product.subscriptionOffers?.find(isBasePlan);
}

export function termsOf(product: ProductSubscription): Omit<Offering, 'plan'> {
  const period = trialOf(product)?.period;
  // An offer's last phase is the one that renews.
  const renewing = bestOffer(product)?.pricingPhasesAndroid?.pricingPhaseList.at(-1);
  return {
    price: renewing?.formattedPrice ?? product.displayPrice,
    trialDays: period ? period.value * DAYS_PER_UNIT[period.unit] : null,
  };
}

function trialOf({
  platform,
  subscriptionOffers,
}: ProductSubscription): SubscriptionOffer | undefined {
  // On iOS, any other kind of offer has to be signed by a server.
  return subscriptionOffers?.find(
    ({ paymentMode, type }) =>
      paymentMode === 'free-trial' && (platform === 'android' || type === 'introductory'),
  );
}

function isBasePlan(offer: SubscriptionOffer): boolean {
  return offer.pricingPhasesAndroid?.pricingPhaseList.length === 1;
}
