import { createHash, randomBytes } from 'node:crypto';
import type { RefreshRequest, SignInReply, Tokens } from '@story/core';
import { wasDeleted } from '../account/deletion.ts';
import { DAY_MS, later } from '../clock.ts';
import type { Database } from '../database/connection.ts';
import { withAccountLock } from '../family/accountLock.ts';
import { listChildren } from '../family/queries.ts';
import { Refusal } from '../http/refusal.ts';
import { signatureOf } from '../keys.ts';
import type { Services } from '../services.ts';
import { createAccessToken } from './accessTokens.ts';
import { deleteDevice, insertDevice, rotateDeviceToken } from './queries.ts';

const REFRESH_TOKEN_BYTES = 32;
const IDLE_DEVICE_LIFETIME_MS = 2 * 365 * DAY_MS;

export function signInDevice(
  { db, clock, keys }: Services,
  accountId: string,
): Promise<SignInReply> {
  const now = clock.now();
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  return withAccountLock(db, accountId, async (transaction, { email, timeZone }) => {
    const device = await insertDevice(transaction, {
      accountId,
      timeZone,
      tokenHash: hashToken(refreshToken),
      expiresAt: later(now, IDLE_DEVICE_LIFETIME_MS),
    });
    return {
      account: { id: accountId, email },
      tokens: { accessToken: await createAccessToken(keys, device, now), refreshToken },
      children: await listChildren(transaction, accountId),
    };
  });
}

/**
 * A refresh token works until its successor is used, which proves that the reply arrived. The
 * successor is derived from it, so a retry gets the same one, in whatever order the replies come.
 */
export async function refreshDevice(
  { db, clock, keys }: Services,
  { refreshToken: token, accountId }: RefreshRequest,
): Promise<Tokens> {
  const now = clock.now();
  const refreshToken = signatureOf(token, keys.refreshTokens);
  const rotation = {
    tokenHash: hashToken(token),
    nextTokenHash: hashToken(refreshToken),
    expiresAt: later(now, IDLE_DEVICE_LIFETIME_MS),
  };
  const device = await rotateDeviceToken(db, rotation, now);
  if (!device) throw await refusalOfRefresh(db, accountId);
  return { accessToken: await createAccessToken(keys, device, now), refreshToken };
}

/** A phone that hears of the deletion erases what it holds of the family. */
async function refusalOfRefresh(db: Database, accountId: string | undefined): Promise<Refusal> {
  if (accountId && (await wasDeleted(db, accountId))) {
    return new Refusal('account-deleted', 'The account no longer exists.');
  }
  return new Refusal('not-signed-in', 'The refresh token is unknown or has expired.');
}

export function signOutDevice({ db }: Services, token: string): Promise<void> {
  return deleteDevice(db, hashToken(token));
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
