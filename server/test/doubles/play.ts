import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@story/core';
import type { JWTPayload } from 'jose';
import { playStore } from '../../src/billing/playStore.ts';
import type { Clock } from '../../src/clock.ts';
import { bearer } from '../api.ts';
import { APP_ID, NEXT_MONTH } from '../examples.ts';
import { startGoogleAccount } from './googleAccount.ts';
import { startKeyServer } from './keyServer.ts';
import { serveDouble } from './loopback.ts';

const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;
const PUSH = {
  audience: 'https://api.example.com/store-notifications/play',
  email: 'push@example.com',
};

/** A test changes these fields as Play would. */
export interface PlayPurchase {
  token: string;
  state: string;
  productId: string;
  expiryTime?: string;
  isAcknowledged?: boolean;
  isTrial?: boolean;
  buyerId?: string;
  linkedToken?: string;
  /** Play answers every call about the purchase with this status. */
  failsWith?: number;
}

function resourceOf(purchase: PlayPurchase) {
  const item = {
    productId: purchase.productId,
    expiryTime: purchase.expiryTime,
    autoRenewingPlan: purchase.state === 'CANCELED' ? {} : { autoRenewEnabled: true },
    offerPhase: purchase.isTrial ? { freeTrial: {} } : { basePrice: {} },
  };
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: `SUBSCRIPTION_STATE_${purchase.state}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    linkedPurchaseToken: purchase.linkedToken,
    externalAccountIdentifiers: purchase.buyerId && {
      obfuscatedExternalAccountId: purchase.buyerId,
    },
    lineItems: [item],
  };
}

/** The Play Developer API on loopback, and the real client pointed at it. */
export async function startPlay(clock: Clock) {
  const { account, requireToken } = await startGoogleAccount(
    'https://www.googleapis.com/auth/androidpublisher',
    clock,
  );
  const { keys, sign } = await startKeyServer(clock);
  const purchases = new Map<string, PlayPurchase>();

  const apiUrl = await serveDouble((server) => {
    requireToken(server);
    server.get<{ Params: { token: string } }>(
      `${PURCHASES}/subscriptionsv2/tokens/:token`,
      ({ params }, reply) => {
        const purchase = purchases.get(params.token);
        if (!purchase || purchase.failsWith)
          return reply.code(purchase?.failsWith ?? 400).send({ error: {} });
        return resourceOf(purchase);
      },
    );
    server.post<{ Params: { productId: string; call: string } }>(
      `${PURCHASES}/subscriptions/:productId/tokens/:call`,
      ({ params }, reply) => {
        const purchase = [...purchases.values()].find(
          ({ token }) => params.call === `${token}:acknowledge`,
        );
        if (purchase?.productId !== params.productId) return reply.code(400).send({ error: {} });
        purchase.isAcknowledged = true;
        return reply.code(204).send();
      },
    );
  });

  function buy(changes: Partial<PlayPurchase> = {}): PlayPurchase {
    const token = `abc.AO-${randomUUID()}`;
    const bought = {
      token,
      state: 'ACTIVE',
      productId: PRODUCT_IDS.yearly,
      expiryTime: NEXT_MONTH,
      ...changes,
    };
    purchases.set(token, bought);
    return bought;
  }

  async function notificationOf({ token }: PlayPurchase, claims: JWTPayload = {}) {
    const message = { packageName: APP_ID, subscriptionNotification: { purchaseToken: token } };
    const sender = {
      iss: 'https://accounts.google.com',
      sub: '1',
      aud: PUSH.audience,
      email: PUSH.email,
    };
    return {
      headers: bearer(await sign({ ...sender, email_verified: true, ...claims })),
      body: { message: { data: btoa(JSON.stringify(message)), messageId: randomUUID() } },
    };
  }

  const client = playStore(
    { packageName: APP_ID, account, apiUrl, push: { ...PUSH, keys } },
    clock,
  );
  return { client, buy, notificationOf };
}
