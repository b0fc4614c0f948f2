import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../test/support/server.ts';
import { createApi } from '../../test/api.ts';
import { ANA } from '../../test/examples.ts';
import { dumpDatabase, serveThisFile } from '../../test/harness.ts';
import { forgetExpired } from './forgetExpired.ts';

const signInCallsPerHour = 2;
const { api, clock, db, services } = await serveThisFile({
  signInCallsPerHour,
  trustedProxies: ['127.0.0.0/8'],
});

async function statusesOf(forwardedFor: string[], through = api) {
  const statuses = [];
  for (const addresses of forwardedFor) {
    const headers = { 'x-forwarded-for': addresses };
    statuses.push((await through.call('POST', '/auth/nonces', { headers })).status);
  }
  return statuses;
}

test('behind a proxy, each client has its own limit', async () => {
  const clients = ['203.0.113.1', '203.0.113.1', '203.0.113.1', '203.0.113.2'];
  assert.deepEqual(await statusesOf(clients), [200, 200, 429, 200]);
});

test('addresses that a client puts before its own do not count', async () => {
  const chains = ['192.0.2.1', '192.0.2.2', '192.0.2.3'].map((made) => `${made}, 203.0.113.1`);
  assert.deepEqual(await statusesOf(chains), [200, 200, 429]);
});

test('only a trusted proxy is believed', async (t) => {
  const { url, mailbox, stop } = await startTestServer({ signInCallsPerHour });
  t.after(stop);
  const clients = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  assert.deepEqual(await statusesOf(clients, createApi(url, mailbox)), [200, 200, 429]);
});

test('the IPv6 addresses of one network share a limit', async () => {
  const clients = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:0:1::1'];
  assert.deepEqual(await statusesOf(clients), [200, 200, 429, 200]);
});

test('the count starts again each hour', async () => {
  await statusesOf(['203.0.113.1', '203.0.113.1']);
  clock.advance({ hours: 1 });
  assert.deepEqual(await statusesOf(['203.0.113.1']), [200]);
});

test('the limit never keeps a signed-in phone from refreshing', async () => {
  const { tokens } = await api.signedInPhone(ANA);
  assert.equal((await api.requestCode(ANA)).status, 429);
  assert.equal((await api.refresh(tokens.refreshToken)).status, 200);
});

test('a visitor who never signed in is forgotten after two days', async () => {
  await api.requestCode(ANA);
  await statusesOf(['203.0.113.1']);
  clock.advance({ days: 2 });
  await forgetExpired(services);
  assert.deepEqual(await dumpDatabase(db), {});
});
