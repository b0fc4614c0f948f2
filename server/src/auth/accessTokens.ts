import { errors, jwtVerify, SignJWT } from 'jose';
import { later, MINUTE_MS } from '../clock.ts';
import type { Keys } from '../keys.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export function createAccessToken(keys: Keys, accountId: string, now: Date): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId)
    .setIssuedAt(now)
    .setExpirationTime(later(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(keys.accessTokens);
}

/** Null unless the token is ours and still valid. */
export async function accountIdOf(keys: Keys, token: string, now: Date): Promise<string | null> {
  try {
    const options = { algorithms: [ALGORITHM], currentDate: now };
    const { payload } = await jwtVerify(token, keys.accessTokens, options);
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
