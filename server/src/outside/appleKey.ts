import { createPrivateKey } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { later, MINUTE_MS } from '../clock.ts';

const TOKEN_LIFETIME_MS = 5 * MINUTE_MS;

/** A .p8 key from Apple. */
export interface AppleKey {
  id: string;
  pem: string;
}

export function signForApple(key: AppleKey, claims: JWTPayload, now: Date): Promise<string> {
  return new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: key.id, typ: 'JWT' })
    .setIssuedAt(now)
    .setExpirationTime(later(now, TOKEN_LIFETIME_MS))
    .sign(createPrivateKey(key.pem));
}
