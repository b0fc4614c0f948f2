import { memoize } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';
import { later, MINUTE_MS } from '../clock.ts';
import type { Keys } from '../keys.ts';
import type { Device } from './queries.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

// Given bytes, jose would import them again for every request.
const importKey = memoize((bytes: Uint8Array) =>
  crypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['verify']),
);

export function createAccessToken(keys: Keys, device: Device, now: Date): Promise<string> {
  return new SignJWT({ sid: device.id })
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(device.accountId)
    .setIssuedAt(now)
    .setExpirationTime(later(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessTokens);
}

/** Null unless the token is ours and still valid. */
export async function deviceIdOf(keys: Keys, token: string, now: Date): Promise<string | null> {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: now };
    const key = await importKey(keys.accessTokens);
    const { payload } = await jwtVerify<{ sid: string }>(token, key, options);
    return payload.sid;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
