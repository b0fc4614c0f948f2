import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import type { Clock } from '../../src/clock.ts';
import { appleProvider } from '../../src/providers/apple.ts';
import { APP_ID } from '../examples.ts';
import { pemOf } from './certificates.ts';
import { startKeyServer } from './keyServer.ts';
import { serveDouble } from './loopback.ts';

interface Form {
  Body: Record<'client_id' | 'client_secret' | 'code' | 'grant_type' | 'token', string>;
}

/** Apple's sign-in server on loopback, and the real client pointed at it. */
export async function startAppleSignIn(clock: Clock) {
  const keyServer = await startKeyServer(clock);
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const codes = new Set<string>();
  const liveGrants = new Set<string>();

  const url: string = await serveDouble((server) => {
    server.addHook<Form>('preHandler', async ({ body }) => {
      assert.equal(body.client_id, APP_ID);
      const checks = { issuer: 'TEAM', subject: APP_ID, audience: url, currentDate: clock.now() };
      await jwtVerify(body.client_secret, publicKey, checks);
    });
    server.post<Form>('/auth/token', ({ body }, reply) => {
      assert.equal(body.grant_type, 'authorization_code');
      if (!codes.delete(body.code)) return reply.code(400).send({ error: 'invalid_grant' });
      const grant = randomUUID();
      liveGrants.add(grant);
      return { refresh_token: grant };
    });
    server.post<Form>('/auth/revoke', ({ body }, reply) => {
      if (keyServer.outage.isDown) return reply.code(503).send();
      liveGrants.delete(body.token);
      return reply.send();
    });
  });

  function issueCode() {
    const code = randomUUID();
    codes.add(code);
    return code;
  }

  const key = { id: 'KEY', pem: pemOf(privateKey) };
  const options = { url, keys: keyServer.keys, bundleId: APP_ID, teamId: 'TEAM', key };
  return {
    ...keyServer,
    client: appleProvider(options, clock),
    issuer: url,
    issueCode,
    liveGrants,
  };
}
