import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { HOUR_MS, later, MINUTE_MS, type Clock } from '../clock.ts';
import { callService } from './callService.ts';

// Google's access tokens last an hour.
const RENEW_TOKEN_AFTER_MS = 50 * MINUTE_MS;

/** What we use of a service account's JSON key. */
export const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
export type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const tokenReplySchema = z.object({ access_token: z.string() });

interface GoogleApi {
  get(url: string): Promise<unknown>;
  post(url: string, body: object): Promise<unknown>;
}

export function googleApi(account: ServiceAccount, scope: string, clock: Clock): GoogleApi {
  let current: { token: Promise<string>; renewAt: Date } | null = null;

  async function authorization(): Promise<string> {
    const now = clock.now();
    if (!current || current.renewAt <= now) {
      current = {
        token: requestToken(account, scope, now),
        renewAt: later(now, RENEW_TOKEN_AFTER_MS),
      };
    }
    try {
      return `Bearer ${await current.token}`;
    } catch (cause) {
      current = null;
      // Not passed on as it is, or a caller would take its status for the API's own answer.
      throw new Error('Google did not sign the service account in.', { cause });
    }
  }

  return {
    get: async (url) => callService(url, { headers: { authorization: await authorization() } }),
    post: async (url, body) =>
      callService(url, {
        method: 'POST',
        headers: { authorization: await authorization(), 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
  };
}

async function requestToken(account: ServiceAccount, scope: string, now: Date): Promise<string> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(later(now, HOUR_MS))
    .sign(createPrivateKey(account.private_key));
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const reply = await callService(account.token_uri, { method: 'POST', body });
  return tokenReplySchema.parse(reply).access_token;
}
