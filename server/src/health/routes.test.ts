import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../test/support/server.ts';
import { assertRefused, readReply } from '../../test/api.ts';

test('the server is healthy while the database answers', async (t) => {
  const { url, stop } = await startTestServer();
  t.after(stop);
  assert.equal((await fetch(`${url}/health`)).status, 200);
});

test('the server is unavailable without its database', async (t) => {
  const { url, db, stop } = await startTestServer();
  t.after(stop);
  await db.destroy();
  assertRefused(await readReply(await fetch(`${url}/health`)), 503, 'server-error');
});
