import { randomUUID } from 'node:crypto';
import { createRemoteJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { HOUR_MS, later, SECOND_MS, type Clock } from '../../src/clock.ts';
import { serveDouble } from './loopback.ts';

const createKey = async () => ({ kid: randomUUID(), ...(await generateKeyPair('RS256')) });

/** Signs OpenID tokens and publishes its key on loopback, as Apple and Google do. */
export async function startKeyServer(clock: Clock) {
  let key = await createKey();
  const outage = { isDown: false };
  const url = await serveDouble((server) => {
    server.get('/keys', async (_request, reply) => {
      if (outage.isDown) return reply.code(503).send();
      return {
        keys: [{ ...(await exportJWK(key.publicKey)), kid: key.kid, alg: 'RS256', use: 'sig' }],
      };
    });
  });

  return {
    outage,
    keys: createRemoteJWKSet(new URL('/keys', url), { cooldownDuration: 0 }),
    sign: (claims: JWTPayload) =>
      new SignJWT({ exp: later(clock.now(), HOUR_MS).getTime() / SECOND_MS, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: key.kid })
        .sign(key.privateKey),
    rotate: async () => {
      key = await createKey();
    },
  };
}
