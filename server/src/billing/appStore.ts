import {
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload as Renewal,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import { signForApple, type AppleKey } from '../outside/appleKey.ts';
import { callService } from '../outside/callService.ts';
import { invalidPurchase, planOfProduct, type Store } from './store.ts';

// App Review buys in Apple's sandbox against the production server. The library's other two
// environments must never be added: in those it checks no signature.
const environmentSchema = z.literal([Environment.PRODUCTION, Environment.SANDBOX]);
type SignedEnvironment = z.infer<typeof environmentSchema>;
type Verifiers = Record<SignedEnvironment, SignedDataVerifier>;

const referenceSchema = z.tuple([environmentSchema, z.string()]);
const notificationSchema = z.object({ signedPayload: z.string() });
const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const statusReplySchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

interface AppStoreOptions {
  bundleId: string;
  appleId: number;
  issuerId: string;
  key: AppleKey;
  rootCertificate: Buffer;
  /** Whether to ask Apple if a certificate was revoked. */
  checksRevocation: boolean;
  apiUrls: Record<SignedEnvironment, string>;
}

/** A reference is the environment and the original transaction's id: "Production/1234". */
export function appStore(options: AppStoreOptions, clock: Clock): Store {
  const verifiers = createVerifiers(options);

  async function referenceInToken(token: string): Promise<string> {
    const bought = await verify(verifiers, (verifier) =>
      verifier.verifyAndDecodeTransaction(token),
    );
    return [bought.environment, bought.originalTransactionId].join('/');
  }

  return {
    referenceInToken,

    async referenceInNotification({ body }) {
      const signed = notificationSchema.safeParse(body).data?.signedPayload;
      if (!signed) throw invalidPurchase();
      const { data } = await verify(verifiers, (verifier) =>
        verifier.verifyAndDecodeNotification(signed),
      );
      return data?.signedTransactionInfo ? referenceInToken(data.signedTransactionInfo) : null;
    },

    async lookUp(reference) {
      const [environment, id] = referenceSchema.parse(reference.split('/'));
      const latest = await fetchStatus(options, environment, id, clock.now());
      if (!latest) return null;
      const verifier = verifiers[environment];
      const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      const paidPlan = planOfProduct(transaction.productId);
      return {
        id,
        plan: transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL ? 'trial' : paidPlan,
        expiresAt: endOfPremium(latest.status, transaction, renewal, clock.now()),
        willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
        buyerId: transaction.appAccountToken ?? null,
        replaces: null,
      };
    },
  };
}

function createVerifiers(options: AppStoreOptions): Verifiers {
  const { rootCertificate, checksRevocation, bundleId, appleId } = options;
  const verifierFor = (environment: SignedEnvironment): SignedDataVerifier =>
    new SignedDataVerifier([rootCertificate], checksRevocation, environment, bundleId, appleId);
  return {
    [Environment.PRODUCTION]: verifierFor(Environment.PRODUCTION),
    [Environment.SANDBOX]: verifierFor(Environment.SANDBOX),
  };
}

/** Gives what the first verifier that accepts the data decodes. */
async function verify<Decoded>(
  verifiers: Verifiers,
  decode: (verifier: SignedDataVerifier) => Promise<Decoded>,
): Promise<Decoded> {
  for (const verifier of Object.values(verifiers)) {
    try {
      return await decode(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw error;
    }
  }
  throw invalidPurchase();
}

async function fetchStatus(
  { key, issuerId, bundleId, apiUrls }: AppStoreOptions,
  environment: SignedEnvironment,
  id: string,
  now: Date,
): Promise<z.infer<typeof statusSchema> | undefined> {
  const token = await signForApple(
    key,
    { iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId },
    now,
  );
  const reply = await callService(`${apiUrls[environment]}/inApps/v1/subscriptions/${id}`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const statuses = statusReplySchema.parse(reply).data.flatMap((group) => group.lastTransactions);
  return statuses.find(({ originalTransactionId }) => originalTransactionId === id);
}

function endOfPremium(status: Status, transaction: Transaction, renewal: Renewal, now: Date): Date {
  const paidUntil = transaction.revocationDate ?? transaction.expiresDate ?? now.getTime();
  if (status === Status.ACTIVE) return new Date(paidUntil);
  if (status === Status.BILLING_GRACE_PERIOD) {
    return new Date(renewal.gracePeriodExpiresDate ?? paidUntil);
  }
  return new Date(Math.min(paidUntil, now.getTime()));
}
