import { PRODUCT_IDS } from '@story/core';
import { noop } from 'es-toolkit';
import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import { expo } from '../../app.json';
import type { Billing, Offering, PaidPlan, PurchaseOutcome, StorePurchase } from './billing.ts';
import { bestOffer, termsOf } from './storeOffers.ts';

const PLANS: PaidPlan[] = ['yearly', 'monthly'];

/** The App Store or Google Play. Each call connects first, since Play drops idle connections. */
export const storeBilling: Billing = {
  async getOfferings() {
    await Store.initConnection();
    return Promise.all(PLANS.map(offeringOf));
  },

  async purchasePackage(plan, accountId) {
    await Store.initConnection();
    const sku = PRODUCT_IDS[plan];
    const offerToken = bestOffer(await productOf(plan))?.offerTokenAndroid;
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    return outcomeOf(sku, {
      apple: { sku, appAccountToken: accountId },
      google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: accountId },
    });
  },

  async restorePurchases() {
    await Store.initConnection();
    await Store.restorePurchases();
    return (await Store.getAvailablePurchases()).filter(isPaid).map(storePurchaseOf);
  },

  onEntitlement(listener) {
    function tell(purchase: Store.Purchase): void {
      if (isPaid(purchase)) listener(storePurchaseOf(purchase));
    }
    const subscription = Store.purchaseUpdatedListener(tell);
    // A phone without a store has nothing to report.
    unfinishedPurchases().then((purchases) => purchases.forEach(tell), noop);
    return () => subscription.remove();
  },

  async showManageSheet() {
    await Store.initConnection();
    if (Platform.OS === 'ios') await Store.showManageSubscriptionsIOS();
    else await openPlaySubscription();
  },
};

async function productOf(plan: PaidPlan): Promise<Store.ProductSubscription> {
  const [product] = (await Store.fetchProducts({ skus: [PRODUCT_IDS[plan]], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`The store does not sell the ${plan} plan.`);
  return product;
}

async function offeringOf(plan: PaidPlan): Promise<Offering> {
  const product = await productOf(plan);
  const { price, trialDays } = termsOf(product);
  const group = product.platform === 'ios' ? product.subscriptionGroupIdIOS : null;
  const isEligible = !group || (await Store.isEligibleForIntroOfferIOS(group));
  return { plan, price, trialDays: isEligible ? trialDays : null };
}

/** expo-iap tells how a purchase went through its listeners, but of a repeated one only in its reply. */
function outcomeOf(
  sku: string,
  request: Store.RequestSubscriptionPropsByPlatforms,
): Promise<PurchaseOutcome> {
  const listeners: { remove: () => void }[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function settle(purchase: Store.Purchase): void {
      if (purchase.productId !== sku) return;
      resolve(isPaid(purchase) ? storePurchaseOf(purchase) : 'waiting');
    }
    function fail(error: Store.ExpoPurchaseError): void {
      if (error.code === Store.ErrorCode.UserCancelled) resolve('cancelled');
      else if (error.code === Store.ErrorCode.DeferredPayment) resolve('waiting');
      else reject(error);
    }
    listeners.push(Store.purchaseUpdatedListener(settle), Store.purchaseErrorListener(fail));
    Store.requestPurchase({ type: 'subs', request }).then(
      (reply) => [reply ?? []].flat().forEach(settle),
      fail,
    );
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function unfinishedPurchases(): Promise<Store.Purchase[]> {
  await Store.initConnection();
  if (Platform.OS === 'ios') return Store.getPendingTransactionsIOS();
  const owned = await Store.getAvailablePurchases();
  return owned.filter((one) => 'isAcknowledgedAndroid' in one && !one.isAcknowledgedAndroid);
}

async function openPlaySubscription(): Promise<void> {
  const [owned] = await Store.getAvailablePurchases();
  const skuAndroid = owned?.productId ?? PRODUCT_IDS.monthly;
  await Store.deepLinkToSubscriptions({ skuAndroid, packageNameAndroid: expo.android.package });
}

function isPaid(purchase: Store.Purchase): boolean {
  return purchase.purchaseState === 'purchased';
}

function storePurchaseOf(purchase: Store.Purchase): StorePurchase {
  const store = Platform.OS === 'ios' ? 'app-store' : 'play';
  return {
    proof: { store, token: purchase.purchaseToken ?? '' },
    finish: () => Store.finishTransaction({ purchase, isConsumable: false }),
  };
}
