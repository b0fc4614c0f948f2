import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import type { SyncReply } from '@story/core';
import { range } from 'es-toolkit';
import { bearer } from '../test/api.ts';
import { ANA, aStory } from '../test/examples.ts';
import { NODE_ARGUMENTS, prepareDeployment } from '../test/processes.ts';
import { saveStories } from './catalog/publishing.ts';

// Shorter than the 72 seconds after which a connection that was kept alive would end by itself.
const HANG_MS = 60_000;

test('two processes that start together on an empty database serve a family as one', async (t) => {
  const { db, startProcess } = await prepareDeployment(t);
  const [one, other] = await Promise.all([startProcess(), startProcess()]);
  await saveStories(
    db,
    range(9).map((n) => aStory(`story-${n}`, { isFree: false, publishedOn: '2020-01-01' })),
  );

  const { tokens } = (await other.api.signIn(ANA, await one.api.mailedCode(ANA))).body;
  const request = { headers: bearer(tokens.accessToken), body: { cursor: 0, records: [] } };
  const [first, second] = await Promise.all(
    [one, other].map(({ api }) => api.call<SyncReply>('POST', '/sync', request)),
  );

  assert.equal(first?.body.dailyStories.length, 1);
  assert.deepEqual(second?.body.dailyStories, first.body.dailyStories);
});

test('SIGTERM lets the request in hand finish before the process ends', async (t) => {
  const smtp = new EventEmitter();
  const { startProcess } = await prepareDeployment(t, {
    onRcptTo(_address, _session, done) {
      smtp.once('released', done).emit('holding');
    },
  });
  const { server, api } = await startProcess();
  const isListening = () => api.call('GET', '/health').then(Boolean, () => false);
  const exit = once(server, 'exit', { signal: AbortSignal.timeout(HANG_MS) });
  const reply = api.requestCode(ANA);
  await once(smtp, 'holding');

  server.kill('SIGTERM');
  while (await isListening());
  smtp.emit('released');

  assert.equal((await reply).status, 204);
  assert.deepEqual(await exit, [0, null]);
});

test('without its settings the server fails and says what is missing', () => {
  const { status, stderr } = spawnSync(process.execPath, NODE_ARGUMENTS, {
    env: {},
    encoding: 'utf8',
  });
  assert.equal(status, 1);
  assert.match(stderr, /SECRET must be/);
});
