import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_BODY_BYTES } from '@story/core';
import { errorReplySchema } from '@story/core/schemas';
import { assertRefused, readReply, type Reply } from '../../test/api.ts';
import { aChild, ANA, aReading } from '../../test/examples.ts';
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

const ODD_VALUES = [
  ...['', '\0', 'a\0b@example.com', '\ud800', 'a'.repeat(10_000)],
  ...['0000-01-01', '0000-01-01T00:00:00.000Z', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
  ...[0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300],
  ...[undefined, null, true, [], {}],
];
const ODD_PATH_PARTS = [
  '%00',
  '%ED%A0%80',
  '%',
  '%F0%9F%A6%8A',
  '1e999',
  '9'.repeat(30),
  'a'.repeat(500),
];

/** Copies of a valid body, each with one odd value in one field. */
function oddCopiesOf(valid: () => object) {
  return Object.keys(valid()).flatMap((field) =>
    ODD_VALUES.map((odd) => ({ ...valid(), [field]: odd })),
  );
}

function assertHandled({ status, body }: Reply, input: unknown) {
  const isRefusal = status < 500 && errorReplySchema.safeParse(body).success;
  assert.ok(status < 300 || isRefusal, `${status} for ${JSON.stringify(input)}`);
}

const meera = aChild();
const ODD_BODIES: [method: string, route: string, bodies: object[]][] = [
  ['POST', '/auth/codes', oddCopiesOf(() => ({ email: ANA, language: 'en' }))],
  ['POST', '/auth/sign-in', oddCopiesOf(() => ({ email: ANA, code: '123456' }))],
  ['POST', '/auth/refresh', oddCopiesOf(() => ({ refreshToken: '' }))],
  ['POST', '/auth/sign-out', oddCopiesOf(() => ({ refreshToken: '' }))],
  ['POST', '/children', oddCopiesOf(() => meera)],
  ['PUT', '/children/:childId', oddCopiesOf(() => meera)],
  ['POST', '/sync', oddCopiesOf(() => ({ cursor: 0, records: [] }))],
];

for (const [method, route, bodies] of ODD_BODIES) {
  test(`no odd value in the body of ${method} ${route} makes the server fail`, async () => {
    const phone = await api.signedInPhone(ANA);
    await phone.addChild(meera);
    const path = route.replace(':childId', meera.id);
    for (const body of bodies) assertHandled(await phone.call(method, path, { body }), body);
  });
}

test('no odd value in a record makes a sync fail', async () => {
  const phone = await api.signedInPhone(ANA);
  await phone.addChild(meera);
  assert.equal((await phone.sync(oddCopiesOf(() => aReading(meera)))).status, 200);
});

for (const [method, route] of [
  ['DELETE', '/children/*'],
  ['GET', '/stories/*'],
  ['GET', '/media-passes/*'],
  ['GET', '/media/*/*/*/*'],
  ['GET', '/media/1/*/*/*'],
] as const) {
  test(`no odd address of the form ${route} makes the server fail`, async () => {
    const phone = await api.signedInPhone(ANA);
    for (const part of ODD_PATH_PARTS) {
      assertHandled(await phone.call(method, route.replaceAll('*', part)), part);
    }
  });
}
