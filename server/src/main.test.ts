import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { test, type TestContext } from 'node:test';
import { sql } from 'kysely';
import type { SMTPServerOptions } from 'smtp-server';
import { createTestDatabase } from '../../test/support/database.ts';
import { createApi } from '../test/api.ts';
import { ANA } from '../test/examples.ts';
import { startSmtpServer } from '../test/smtp.ts';

const NODE_ARGUMENTS = ['--import', 'tsx', join(import.meta.dirname, 'main.ts')];

// Shorter than the 72 seconds after which a connection that was kept alive would end by itself.
const HANG_MS = 60_000;

async function startOnEmptyDatabase(t: TestContext, smtpOptions?: SMTPServerOptions) {
  const database = await createTestDatabase();
  t.after(database.drop);
  await sql`drop schema public cascade; create schema public`.execute(database.db);
  const smtp = await startSmtpServer(t, smtpOptions);
  const env = {
    DATABASE_URL: database.url,
    HOST: '127.0.0.1',
    PORT: '0',
    SECRET: 's'.repeat(32),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'hello@example.com',
    MEDIA_FOLDER: import.meta.dirname,
  };
  const server = spawn(process.execPath, NODE_ARGUMENTS, {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => server.kill('SIGKILL'));

  const lastCodeFor = () => String(smtp.received.at(-1)?.text?.match(/\d{6}/));
  for await (const line of createInterface(server.stdout)) {
    const url = /listening at (http:[^"]+)/.exec(line)?.[1];
    if (url) return { server, api: createApi(url, { lastCodeFor }) };
  }
  throw new Error('The server ended before it listened.');
}

test('from an empty database, a parent signs in with a code sent over SMTP', async (t) => {
  const { api } = await startOnEmptyDatabase(t);
  assert.equal((await api.signedInPhone(ANA)).account.email, ANA);
});

test('SIGTERM lets the request in hand finish before the process ends', async (t) => {
  const smtp = new EventEmitter();
  const { server, api } = await startOnEmptyDatabase(t, {
    onRcptTo(_address, _session, done) {
      smtp.once('released', done).emit('holding');
    },
  });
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
