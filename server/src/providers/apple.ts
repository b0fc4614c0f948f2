import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock.ts';
import { signForApple, type AppleKey } from '../outside/appleKey.ts';
import { callService, ServiceRefusal } from '../outside/callService.ts';
import { verifyIdentityToken } from '../outside/identityTokens.ts';
import { invalidIdentity, type IdentityProvider } from './provider.ts';

const grantSchema = z.object({ refresh_token: z.string() });

interface AppleOptions {
  /** Apple's sign-in server, which is also the issuer of its tokens. */
  url: string;
  keys: JWTVerifyGetKey;
  bundleId: string;
  teamId: string;
  key: AppleKey;
}

export function appleProvider(options: AppleOptions, clock: Clock): IdentityProvider {
  const { url, keys, bundleId, teamId, key } = options;

  async function post(path: string, fields: Record<string, string>): Promise<unknown> {
    const secret = await signForApple(key, { iss: teamId, aud: url, sub: bundleId }, clock.now());
    const body = new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields });
    return callService(url + path, { method: 'POST', body });
  }

  return {
    async verify(identityToken) {
      const expected = { keys, issuer: url, audience: bundleId };
      const claims = await verifyIdentityToken(identityToken, expected, clock.now());
      if (!claims) throw invalidIdentity();
      const { sub: subject, email, nonce } = claims;
      return { subject, email, nonce, ownsEmail: claims.email_verified };
    },

    grants: {
      async redeem(code) {
        try {
          const reply = await post('/auth/token', { code, grant_type: 'authorization_code' });
          return grantSchema.parse(reply).refresh_token;
        } catch (error) {
          const isWrongCode =
            error instanceof ServiceRefusal && error.body.includes('invalid_grant');
          throw isWrongCode ? invalidIdentity() : error;
        }
      },

      async revoke(token) {
        await post('/auth/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
