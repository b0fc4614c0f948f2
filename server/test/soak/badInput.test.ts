import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MAX_BODY_BYTES } from '@story/core';
import { errorReplySchema } from '@story/core/schemas';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { createTestClock } from '../../../test/support/clock.ts';
import { seededRandom } from '../../../test/support/seededRandom.ts';
import type { Phone, Reply } from '../api.ts';
import { clipFile } from '../clips.ts';
import { startAppleSignIn } from '../doubles/appleSignIn.ts';
import { startAppStore } from '../doubles/appStore.ts';
import { startPlay } from '../doubles/play.ts';
import { ANA, aStory, BEN } from '../examples.ts';
import { publishWithFiles, rowsOf, serveThisFile, type Route } from '../harness.ts';
import { sized } from './size.ts';
import { furnish, type ValidCalls } from './validCalls.ts';

const CALLS_PER_ROUTE = sized(30, 1000);
const DAMAGED_CLIPS = sized(10, 500);

const clock = createTestClock();
const play = await startPlay(clock);
const stores = { 'app-store': (await startAppStore(clock)).client, play: play.client };
const provider = (await startAppleSignIn(clock)).client;
const services = { stores, providers: { apple: provider, google: provider } };
const { api, db, media, routes } = await serveThisFile({ clock, services });

const oddValue = fc.oneof(
  fc.constantFrom('', '\0', 'a\0b@example.com', '\ud800', 'a'.repeat(40_000), '__proto__'),
  fc.constantFrom('0000-01-01', '0000-01-01T00:00:00.000Z', '9999-12-31', '+23:59', 'app-store'),
  fc.constantFrom<unknown>(0, -1, 1.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300, undefined, null),
  fc.jsonValue({ stringUnit: 'binary' }),
);
const oddPathPart = fc.constantFrom(
  '%00',
  '%ED%A0%80',
  '%',
  '%2F',
  '_film',
  '1e999',
  'play',
  'a'.repeat(500),
);

/** The value with an odd one in place of the whole or of one part, at any depth. */
function damaged(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return oddValue;
  const parts = Object.entries(valid).map(([field, value]) =>
    damaged(value).map((odd) => Object.assign(structuredClone(valid), { [field]: odd })),
  );
  return fc.oneof(oddValue, ...parts);
}

function pathOf({ url }: Route, parameters: ValidCalls['parameters']) {
  return url.replace(/:(\w+)/g, (_match, name: string) => parameters[name] ?? assert.fail(name));
}

function badCalls(route: Route, { parameters, bodies }: ValidCalls) {
  const oddPaths = Array.from(route.url.matchAll(/(?<=:)\w+/g), ([name]) =>
    oddPathPart.map((odd) => pathOf(route, { ...parameters, [name]: odd })),
  );
  return fc.record({
    path: fc.oneof(fc.constant(pathOf(route, parameters)), ...oddPaths),
    body: route.method === 'GET' ? fc.constant(undefined) : damaged(bodies[route.name]),
  });
}

function assertHandled({ status, headers, body }: Reply) {
  const isPage = headers.get('content-type')?.startsWith('text/html');
  const isRefusal = status < 500 && (errorReplySchema.safeParse(body).success || isPage);
  assert.ok(status < 300 || isRefusal, `${status} ${JSON.stringify(body)}`);
}

async function subscriber(email: string) {
  const phone = await api.signedInPhone(email);
  await phone.handOver({ store: 'play', token: play.buy().token });
  return { ...phone, ...(await furnish(phone)) };
}

let ana: Phone & ValidCalls;
let ben: Phone & ValidCalls;

beforeEach(async () => {
  await publishWithFiles({ db, media }, aStory('crow'));
  [ana, ben] = [await subscriber(ANA), await subscriber(BEN)];
});

for (const route of routes) {
  test(`bad input to ${route.name} fails nothing and reaches no other account`, async () => {
    const before = await rowsOf(db, ana);
    const anasData = new RegExp([ANA, ana.account.id, ana.parameters.childId].join('|'));
    const calls = fc.oneof(badCalls(route, ben), badCalls(route, ana));
    const property = fc.asyncProperty(calls, async ({ path, body }) => {
      const reply = await ben.call(route.method, path, { body });
      assertHandled(reply);
      // A refusal may repeat the address that was asked for.
      const shown = JSON.stringify(reply.body).replace(path, '');
      assert.doesNotMatch(shown, anasData);
    });
    await fc.assert(property, { seed: 6, numRuns: CALLS_PER_ROUTE, endOnFailure: true });
    assert.deepEqual(await rowsOf(db, ana), before);
  });
}

test('every route refuses a body past the limit', async () => {
  const body = { padding: 'a'.repeat(MAX_BODY_BYTES) };
  for (const route of routes.filter(({ method }) => method !== 'GET')) {
    const { status } = await ben.call(route.method, pathOf(route, ben.parameters), { body });
    assert.equal(status, route.url === '/recording-clips' ? 415 : 413, route.name);
  }
});

for (const name of ['phone.m4a', 'chromium.mp4', 'chromium.webm']) {
  test(`no damaged copy of ${name} makes an upload fail`, async () => {
    for (const random of range(DAMAGED_CLIPS).map(seededRandom)) {
      assertHandled(
        await ben.upload(clipFile(name).map((byte) => (random() < 0.002 ? random() * 256 : byte))),
      );
    }
  });
}
