import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { HOUR_MS, later, type Clock } from '../../src/clock.ts';
import { pemOf } from './certificates.ts';
import { serveDouble } from './loopback.ts';

const EMAIL = 'server@stories.example.com';

/** Google's token endpoint on loopback, and a service account that it knows. */
export async function startGoogleAccount(scope: string, clock: Clock) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const expiries = new Map<string | undefined, Date>();

  const url: string = await serveDouble((server) => {
    server.post<{ Body: { grant_type: string; assertion: string } }>('/token', async ({ body }) => {
      const checks = { issuer: EMAIL, audience: `${url}/token`, currentDate: clock.now() };
      assert.equal(body.grant_type, 'urn:ietf:params:oauth:grant-type:jwt-bearer');
      assert.equal((await jwtVerify(body.assertion, publicKey, checks)).payload.scope, scope);
      const token = randomUUID();
      expiries.set(`Bearer ${token}`, later(clock.now(), HOUR_MS));
      return { access_token: token, expires_in: 3599, token_type: 'Bearer' };
    });
  });

  function requireToken(server: FastifyInstance) {
    server.addHook('onRequest', (request, reply, done) => {
      const expiry = expiries.get(request.headers.authorization);
      if (expiry && expiry > clock.now()) done();
      else reply.code(401).send({ error: { status: 'UNAUTHENTICATED' } });
    });
  }

  const account = {
    project_id: 'stories',
    client_email: EMAIL,
    private_key: pemOf(privateKey),
    token_uri: `${url}/token`,
  };
  return { account, requireToken };
}
