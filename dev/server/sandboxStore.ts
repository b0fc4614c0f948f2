import { invalidPurchase, type Store, type Stores } from '@story/server/billing/store.ts';
import { SANDBOX_TOKEN_PREFIX, type SandboxPurchase } from '../sandboxPurchase.ts';

/** Keeps no state: a token of the app's billing stand-in says all about its subscription. */
const sandboxStore: Store = {
  referenceInToken: (token) =>
    token.startsWith(SANDBOX_TOKEN_PREFIX)
      ? Promise.resolve(token.slice(SANDBOX_TOKEN_PREFIX.length))
      : Promise.reject(invalidPurchase()),

  referenceInNotification: () => Promise.reject(invalidPurchase()),

  lookUp(reference) {
    const purchase = JSON.parse(reference) as SandboxPurchase;
    const expiresAt = new Date(purchase.expiresAt);
    return Promise.resolve({ ...purchase, expiresAt, buyerId: null, replaces: null });
  },
};

export const sandboxStores: Stores = { 'app-store': sandboxStore, play: sandboxStore };
