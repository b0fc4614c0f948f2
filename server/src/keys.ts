import { createHmac, hkdfSync, timingSafeEqual } from 'node:crypto';

const KEY_BYTES = 32;

/** A key for each purpose, so that a signature made for one is worth nothing for another. */
export interface Keys {
  signInCodes: Uint8Array;
  accessTokens: Uint8Array;
  refreshTokens: Uint8Array;
  mediaPasses: Uint8Array;
  linkTickets: Uint8Array;
  clientAddresses: Uint8Array;
}

export function deriveKeys(secret: string): Keys {
  const keyFor = (purpose: string): Uint8Array =>
    new Uint8Array(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
  return {
    signInCodes: keyFor('sign-in codes'),
    accessTokens: keyFor('access tokens'),
    refreshTokens: keyFor('refresh tokens'),
    mediaPasses: keyFor('media passes'),
    linkTickets: keyFor('link tickets'),
    clientAddresses: keyFor('client addresses'),
  };
}

export function signatureOf(text: string, key: Uint8Array): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Takes as long wherever the two differ, so that timing gives nothing away. */
export function signaturesMatch(one: string, other: string): boolean {
  const [first, second] = [Buffer.from(one), Buffer.from(other)];
  return first.length === second.length && timingSafeEqual(first, second);
}
