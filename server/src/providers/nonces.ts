import { hash, randomBytes } from 'node:crypto';
import { later, MINUTE_MS } from '../clock.ts';
import type { Services } from '../services.ts';
import { invalidIdentity } from './provider.ts';

const NONCE_BYTES = 32;
const NONCE_LIFETIME_MS = 10 * MINUTE_MS;

export async function createNonce({ db, clock }: Services): Promise<string> {
  const nonce = randomBytes(NONCE_BYTES).toString('hex');
  const expiresAt = later(clock.now(), NONCE_LIFETIME_MS);
  await db
    .insertInto('nonces')
    .values({ hash: hash('sha256', nonce), expiresAt })
    .execute();
  return nonce;
}

export async function redeemNonce({ db, clock }: Services, nonce = ''): Promise<void> {
  await db
    .deleteFrom('nonces')
    .where('hash', '=', hash('sha256', nonce))
    .where('expiresAt', '>', clock.now())
    .returning('hash')
    .executeTakeFirstOrThrow(() => invalidIdentity());
}
