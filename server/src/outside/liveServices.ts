import { createRemoteJWKSet } from 'jose';
import { appStore } from '../billing/appStore.ts';
import { playStore } from '../billing/playStore.ts';
import type { Store } from '../billing/store.ts';
import type { Clock } from '../clock.ts';
import { Refusal } from '../http/refusal.ts';
import { appleProvider } from '../providers/apple.ts';
import { googleProvider } from '../providers/google.ts';
import type { IdentityProvider } from '../providers/provider.ts';
import { apnsSender } from '../push/apns.ts';
import { fcmSender } from '../push/fcm.ts';
import type { PushSender } from '../push/sender.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings/settings.ts';

const APP_STORE_URLS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const APPLE_SIGN_IN_URL = 'https://appleid.apple.com';
const PLAY_URL = 'https://androidpublisher.googleapis.com';
const FCM_URL = 'https://fcm.googleapis.com';
const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const refuseStore = (): Promise<never> =>
  Promise.reject(new Refusal('store-unavailable', 'The server has no settings for this store.'));
const STORE_OFF: Store = {
  referenceInToken: refuseStore,
  referenceInNotification: refuseStore,
  lookUp: refuseStore,
};
const PROVIDER_OFF: IdentityProvider = {
  verify: () => Promise.reject(new Refusal('provider-unavailable', 'This provider is off.')),
};
// Drops the message as done, since no retry could deliver it.
const PUSH_OFF: PushSender = { send: () => Promise.resolve('sent') };

/** The real clients of Apple and Google. A service without its settings is off. */
export function liveServices(
  settings: Settings,
  clock: Clock,
): Pick<Services, 'stores' | 'providers' | 'push'> {
  const { google, fcm } = settings;
  const apple = liveApple(settings, clock);
  const googleKeys = createRemoteJWKSet(GOOGLE_KEYS_URL);
  return {
    stores: { 'app-store': liveAppStore(settings, clock), play: livePlay(settings, clock) },
    providers: {
      apple: apple.provider,
      google: google ? googleProvider(google.GOOGLE_CLIENT_IDS, googleKeys, clock) : PROVIDER_OFF,
    },
    push: {
      ios: apple.push,
      android: fcm ? fcmSender(fcm.FCM_ACCOUNT_FILE, FCM_URL, clock) : PUSH_OFF,
    },
  };
}

function liveAppStore({ APP_ID, appStore: given }: Settings, clock: Clock): Store {
  if (!given) return STORE_OFF;
  const options = {
    bundleId: APP_ID,
    appleId: given.APP_STORE_APPLE_ID,
    issuerId: given.APP_STORE_ISSUER_ID,
    key: { id: given.APP_STORE_KEY_ID, pem: given.APP_STORE_KEY_FILE },
    rootCertificate: given.APP_STORE_ROOT_FILE,
    checksRevocation: true,
    apiUrls: APP_STORE_URLS,
  };
  return appStore(options, clock);
}

function livePlay({ APP_ID, play }: Settings, clock: Clock): Store {
  if (!play) return STORE_OFF;
  const keys = createRemoteJWKSet(GOOGLE_KEYS_URL);
  const push = { audience: play.PLAY_PUSH_AUDIENCE, email: play.PLAY_PUSH_EMAIL, keys };
  const options = { packageName: APP_ID, account: play.PLAY_ACCOUNT_FILE, apiUrl: PLAY_URL, push };
  return playStore(options, clock);
}

function liveApple(
  { APP_ID, apple }: Settings,
  clock: Clock,
): { provider: IdentityProvider; push: PushSender } {
  if (!apple) return { provider: PROVIDER_OFF, push: PUSH_OFF };
  const key = { id: apple.APPLE_KEY_ID, pem: apple.APPLE_KEY_FILE };
  const team = { bundleId: APP_ID, teamId: apple.APPLE_TEAM_ID, key };
  const keys = createRemoteJWKSet(new URL('/auth/keys', APPLE_SIGN_IN_URL));
  return {
    provider: appleProvider({ ...team, url: APPLE_SIGN_IN_URL, keys }, clock),
    push: apnsSender({ ...team, server: { address: apple.APPLE_PUSH_HOST } }, clock),
  };
}
