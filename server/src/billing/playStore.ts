import { attempt } from 'es-toolkit';
import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { bearerTokenIn } from '../auth/requireSignIn.ts';
import type { Clock } from '../clock.ts';
import { ServiceRefusal } from '../outside/callService.ts';
import { googleApi, type ServiceAccount } from '../outside/googleApi.ts';
import { GOOGLE_ISSUERS, verifyIdentityToken } from '../outside/identityTokens.ts';
import { playPurchaseSchema, subscriptionOf } from './playPurchase.ts';
import { invalidPurchase, type Store } from './store.ts';

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const UNKNOWN_TOKEN_STATUSES = [400, 404];
const LONG_EXPIRED_STATUS = 410;

// The token becomes part of an address, where a slash or leading dots would lead elsewhere.
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const aboutPurchaseSchema = z.object({ purchaseToken: z.string() }).optional();
const messageSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutPurchaseSchema,
  voidedPurchaseNotification: aboutPurchaseSchema,
});

interface PlayOptions {
  packageName: string;
  account: ServiceAccount;
  apiUrl: string;
  /** What the token of a Pub/Sub push must say, and Google's keys to check it with. */
  push: { audience: string; email: string; keys: JWTVerifyGetKey };
}

/** A reference is the purchase token itself. */
export function playStore(
  { packageName, account, apiUrl, push }: PlayOptions,
  clock: Clock,
): Store {
  const api = googleApi(account, SCOPE, clock);
  const purchases = `${apiUrl}/androidpublisher/v3/applications/${packageName}/purchases`;

  return {
    referenceInToken: (token) =>
      TOKEN_PATTERN.test(token) ? Promise.resolve(token) : Promise.reject(invalidPurchase()),

    async referenceInNotification({ authorization, body }) {
      const expected = { ...push, issuer: GOOGLE_ISSUERS };
      const token = bearerTokenIn(authorization) ?? '';
      const sender = await verifyIdentityToken(token, expected, clock.now());
      if (!sender?.email_verified || sender.email !== push.email) throw invalidPurchase();

      const message = messageIn(body);
      if (message?.packageName !== packageName) return null;
      const about = message.subscriptionNotification ?? message.voidedPurchaseNotification;
      return about?.purchaseToken ?? null;
    },

    async lookUp(token) {
      const reply = await api
        .get(`${purchases}/subscriptionsv2/tokens/${token}`)
        .catch(explainRefusal);
      if (reply === null) return null;
      const purchase = playPurchaseSchema.parse(reply);
      const subscription = subscriptionOf(token, purchase, clock.now());
      const isWaiting = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      if (!subscription || !isWaiting || subscription.expiresAt <= clock.now()) return subscription;

      // Play refunds a purchase that is not acknowledged within three days.
      const address = `${purchases}/subscriptions/${subscription.productId}/tokens/${token}`;
      return { ...subscription, acknowledge: () => api.post(`${address}:acknowledge`, {}) };
    },
  };
}

function messageIn(body: unknown): z.infer<typeof messageSchema> | null {
  const [, message] = attempt(() => {
    const text = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString();
    return messageSchema.parse(JSON.parse(text));
  });
  return message;
}

function explainRefusal(error: unknown): null {
  if (!(error instanceof ServiceRefusal)) throw error;
  if (error.responseCode === LONG_EXPIRED_STATUS) return null;
  throw UNKNOWN_TOKEN_STATUSES.includes(error.responseCode) ? invalidPurchase() : error;
}
