import { generateKeyPairSync, randomInt, randomUUID } from 'node:crypto';
import {
  AutoRenewStatus,
  Status,
  type JWSRenewalInfoDecodedPayload as Renewal,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { PRODUCT_IDS } from '@story/core';
import { jwtVerify, SignJWT } from 'jose';
import { bearerTokenIn } from '../../src/auth/requireSignIn.ts';
import { appStore } from '../../src/billing/appStore.ts';
import type { Clock } from '../../src/clock.ts';
import { APP_ID, NEXT_MONTH } from '../examples.ts';
import { createAppStoreChain, pemOf, type Chain } from './certificates.ts';
import { serveDouble } from './loopback.ts';

const APPLE_ID = 1234;
const ISSUER_ID = randomUUID();

/** A test changes these fields as Apple would. */
export interface AppleSubscription {
  status: Status;
  transaction: Transaction;
  renewal: Renewal;
}

/** The App Store Server API on loopback, and the real client pointed at it. */
export async function startAppStore(clock: Clock) {
  const chain = await createAppStoreChain();
  const apiKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subscriptions = new Map<string, AppleSubscription>();
  const outage = { isDown: false };

  const sign = (payload: object, { x5c, leafKey }: Chain = chain) =>
    new SignJWT({ ...payload, signedDate: clock.now().getTime() })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leafKey);

  const statusOf = async ({ status, transaction, renewal }: AppleSubscription) => ({
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: await sign(transaction),
    signedRenewalInfo: await sign({ ...renewal, environment: transaction.environment }),
  });

  const url = await serveDouble((server) => {
    server.get<{ Params: { environment: string; id: string } }>(
      '/:environment/inApps/v1/subscriptions/:id',
      async ({ headers, params }, reply) => {
        if (outage.isDown) return reply.code(500).send({ errorCode: 5000001 });
        const checks = {
          issuer: ISSUER_ID,
          audience: 'appstoreconnect-v1',
          currentDate: clock.now(),
        };
        const { payload } = await jwtVerify(
          bearerTokenIn(headers.authorization) ?? '',
          apiKey.publicKey,
          checks,
        );
        const found =
          payload.bid === APP_ID && subscriptions.get(`${params.environment}/${params.id}`);
        if (!found) return reply.code(404).send({ errorCode: 4040010 });
        return { data: [{ lastTransactions: [await statusOf(found)] }] };
      },
    );
  });

  function buy(changes: Transaction = {}): AppleSubscription {
    const transaction = {
      originalTransactionId: String(randomInt(2 ** 40)),
      bundleId: APP_ID,
      environment: 'Production',
      productId: PRODUCT_IDS.monthly,
      expiresDate: Date.parse(NEXT_MONTH),
      ...changes,
    };
    const bought = {
      status: Status.ACTIVE,
      transaction,
      renewal: { autoRenewStatus: AutoRenewStatus.ON },
    };
    subscriptions.set(`${transaction.environment}/${transaction.originalTransactionId}`, bought);
    return bought;
  }

  async function notificationOf(signedTransactionInfo?: string, signer = chain) {
    const data = {
      bundleId: APP_ID,
      appAppleId: APPLE_ID,
      environment: 'Production',
      signedTransactionInfo,
    };
    return { signedPayload: await sign({ notificationUUID: randomUUID(), data }, signer) };
  }

  const options = {
    bundleId: APP_ID,
    appleId: APPLE_ID,
    issuerId: ISSUER_ID,
    key: { id: 'KEY', pem: pemOf(apiKey.privateKey) },
    rootCertificate: chain.root,
    checksRevocation: false,
    apiUrls: { Production: `${url}/Production`, Sandbox: `${url}/Sandbox` },
  };
  return { client: appStore(options, clock), outage, buy, sign, notificationOf };
}
