import type { JWTVerifyGetKey } from 'jose';
import type { Clock } from '../clock.ts';
import { GOOGLE_ISSUERS, verifyIdentityToken } from '../outside/identityTokens.ts';
import { invalidIdentity, type IdentityProvider } from './provider.ts';

export function googleProvider(
  clientIds: string[],
  keys: JWTVerifyGetKey,
  clock: Clock,
): IdentityProvider {
  return {
    async verify(identityToken) {
      const expected = { keys, issuer: GOOGLE_ISSUERS, audience: clientIds };
      const claims = await verifyIdentityToken(identityToken, expected, clock.now());
      if (!claims) throw invalidIdentity();
      const { sub: subject, email, nonce } = claims;
      // Google checks an address elsewhere only once, and it may have changed hands since.
      const isMailboxAtGoogle = claims.hd !== undefined || Boolean(email?.endsWith('@gmail.com'));
      return { subject, email, nonce, ownsEmail: claims.email_verified && isMailboxAtGoogle };
    },
  };
}
