import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BODY_BYTES } from '@story/core';
import { assertRefused, readReply } from '../../test/api.ts';
import { ANA } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';

const { api, db, url } = await serveThisFile();

async function postText(body: string, type = 'application/json') {
  const request = { method: 'POST', headers: { 'content-type': type }, body };
  return readReply(await fetch(`${url}/auth/codes`, request));
}

const CODE_REQUEST = JSON.stringify({ email: ANA, language: 'en' });

for (const body of ['{"email":', '', 'null', '[]', '{"__proto__":{}}']) {
  test(`the body '${body}' is an invalid request`, async () => {
    assertRefused(await postText(body), 400, 'invalid-request');
  });
}

test('a body that is not JSON is refused', async () => {
  assertRefused(await postText('<email/>', 'application/xml'), 415, 'invalid-request');
});

test('a body of 256 KB is read', async () => {
  assert.equal((await postText(CODE_REQUEST.padEnd(MAX_BODY_BYTES))).status, 204);
});

test('a larger body gets a refusal that names the limit', async () => {
  const reply = await postText(CODE_REQUEST.padEnd(MAX_BODY_BYTES + 1));
  assertRefused(reply, 413, 'too-large');
  assert.match(JSON.stringify(reply.body), /256 KB/);
});

test('a refusal names the field that is wrong', async () => {
  const { body } = await api.requestCode('ana@example.com, ben@example.com');
  assert.match(JSON.stringify(body), /email Give one e-mail address/);
});

test('an unknown route is not found', async () => {
  assertRefused(await api.call('GET', '/nowhere'), 404, 'not-found');
});

test('a database failure is a server error, which signs nobody out', async (t) => {
  const { tokens } = await api.signedInPhone(ANA);
  await db.schema.alterTable('devices').renameTo('gone').execute();
  t.after(() => db.schema.alterTable('gone').renameTo('devices').execute());
  assertRefused(await api.refresh(tokens.refreshToken), 500, 'server-error');
});
