import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordingsFolderOf } from '@story/core';
import { sandboxToken } from '../../dev/sandboxPurchase.ts';
import { assertRefused, type Reply } from '../test/api.ts';
import { clipFile } from '../test/clips.ts';
import { aChild, ANA, aReading, aRecording, aStory, BEN, NEXT_YEAR } from '../test/examples.ts';
import { publishWithFiles, rowsOf, serveThisFile } from '../test/harness.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /delete-account',
  'POST /delete-account',
  'POST /store-notifications/:store',
  'POST /auth/nonces',
  'POST /auth/provider-sign-in',
  'POST /auth/codes',
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /media/:expires/:signature/:folder/:fileName',
];

const { api, db, media, routes } = await serveThisFile();
const privateRoutes = routes.filter(({ name }) => !PUBLIC_ROUTES.includes(name));

const meera = aChild();
const reading = aReading(meera);
const clip = clipFile('phone.m4a');
const token = sandboxToken({ id: 'anas', plan: 'yearly', expiresAt: NEXT_YEAR, willRenew: true });

async function twoFamilies() {
  await publishWithFiles({ db, media }, aStory('crow', { hasMagic: true }));
  const ana = await api.signedInPhone(ANA);
  await ana.handOver({ store: 'play', token });
  await ana.addChild(meera);
  const recording = aRecording([(await ana.upload(clip)).body]);
  assert.equal((await ana.saveRecording(recording)).status, 200);
  assert.deepEqual((await ana.sync([reading])).body.rejected, []);
  return { ana, recording, ben: await api.premiumPhone(BEN) };
}

type Families = Awaited<ReturnType<typeof twoFamilies>>;

// For each private route, the nearest that another account can come to Ana's data.
const TRIES_BY_BEN: Record<string, [status: number, (families: Families) => Promise<Reply>]> = {
  'POST /children': [404, ({ ben }) => ben.addChild({ ...meera, name: 'Taken' })],
  'PUT /children/:childId': [404, ({ ben }) => ben.editChild({ ...meera, name: 'Taken' })],
  'DELETE /children/:childId': [200, ({ ben }) => ben.deleteChild(meera.id)],
  'PATCH /account/settings': [200, ({ ben }) => ben.changeSettings({ announcements: true })],
  'PUT /account/consent': [200, ({ ben }) => ben.consent('1')],
  'DELETE /account': [204, ({ ben }) => ben.deleteAccount()],
  'GET /catalog': [200, ({ ben }) => ben.catalog()],
  'GET /stories/:storyId': [200, ({ ben }) => ben.story('crow')],
  'GET /media-passes/:folder': [
    404,
    ({ ana, ben }) => ben.mediaPass(recordingsFolderOf(ana.account.id)),
  ],
  'GET /stories/:storyId/words': [200, ({ ben }) => ben.call('GET', '/stories/crow/words')],
  'GET /stories/:storyId/film': [200, ({ ben }) => ben.call('GET', '/stories/crow/film')],
  'GET /stories/:storyId/files': [200, ({ ben }) => ben.call('GET', '/stories/crow/files')],
  'GET /account/export': [200, ({ ben }) => ben.call('GET', '/account/export')],
  'POST /purchases': [409, ({ ben }) => ben.handOver({ store: 'play', token })],
  'POST /recording-clips': [200, ({ ben }) => ben.upload(clip)],
  'PUT /recordings/:recordingId': [409, ({ ben, recording }) => ben.saveRecording(recording)],
  'DELETE /recordings/:recordingId': [
    200,
    ({ ben, recording }) => ben.deleteRecording(recording.id),
  ],
  'PUT /push-token': [
    204,
    ({ ben }) => ben.registerPush({ platform: 'ios', token: 'b2', language: 'en' }),
  ],
  'POST /sync': [200, ({ ben }) => ben.sync([{ ...reading, seconds: 999 }, aReading(meera)])],
};

async function tryRoute(name: string, families: Families) {
  const [status, attempt] = TRIES_BY_BEN[name] ?? assert.fail(`Add ${name} to TRIES_BY_BEN.`);
  const reply = await attempt(families);
  assert.equal(reply.status, status);
  return reply;
}

test('the private routes are exactly those that another account tries', () => {
  assert.deepEqual(
    new Set(privateRoutes.map(({ name }) => name)),
    new Set(Object.keys(TRIES_BY_BEN)),
  );
});

for (const { name, method, url } of privateRoutes) {
  test(`${name} refuses a request without a token`, async () => {
    assertRefused(await api.call(method, url), 401, 'not-signed-in');
  });

  test(`${name} neither shows nor changes anything of another account`, async () => {
    const families = await twoFamilies();
    const { ana } = families;
    const before = await rowsOf(db, ana);
    const anasData = new RegExp([ANA, ana.account.id, meera.id, meera.name, reading.id].join('|'));
    assert.doesNotMatch(JSON.stringify((await tryRoute(name, families)).body), anasData);
    assert.deepEqual(await rowsOf(db, ana), before);
  });
}

test('the OpenAPI document asks for a token on exactly the private routes', async () => {
  type Paths = Record<string, Record<string, { security?: unknown }>>;
  const { paths } = (await api.call<{ paths: Paths }>('GET', '/openapi.json')).body;
  const secured = routes.filter(
    ({ method, url }) => paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()]?.security,
  );
  assert.deepEqual(secured, privateRoutes);
});

test("sync answers for another account's child as for one that never was", async () => {
  const { ben } = await twoFamilies();
  assert.deepEqual((await ben.sync([reading])).body, (await ben.sync([aReading(aChild())])).body);
});

test("reusing the id of another account's record leaves that record alone", async () => {
  const { ana, ben } = await twoFamilies();
  const leo = aChild({ name: 'Leo' });
  await ben.addChild(leo);
  await ben.sync([aReading(leo, { id: reading.id, seconds: 999 })]);
  assert.deepEqual((await ana.sync()).body.records, [reading]);
});

test('the OpenAPI document holds the schemas that it refers to', async () => {
  const { body } = await api.call<{ components: { schemas: object } }>('GET', '/openapi.json');
  const names = JSON.stringify(body).match(/(?<=#\/components\/schemas\/)\w+/g);
  assert.deepEqual(
    names?.filter((name) => !(name in body.components.schemas)),
    [],
  );
});
