import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused, type Phone, type Reply } from '../test/api.ts';
import { aChild, ANA, aReading, aStory, BEN } from '../test/examples.ts';
import { dumpDatabase, serveThisFile } from '../test/harness.ts';
import { saveStories } from './catalog/queries.ts';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/codes',
  'POST /auth/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-out',
  'GET /media/:expires/:signature/:folder/:fileName',
];

// Taken from the server itself, so that a new route is tested without anybody listing it.
const privateRoutes: { name: string; method: string; url: string }[] = [];
const { api, db } = await serveThisFile({
  prepare(server) {
    server.addHook('onRoute', ({ method: methods, url }) => {
      for (const method of [methods].flat()) {
        const name = `${method} ${url}`;
        if (method === 'HEAD' || PUBLIC_ROUTES.includes(name)) continue;
        privateRoutes.push({ name, method, url });
      }
    });
  },
});

const meera = aChild();
const reading = aReading(meera);

async function twoFamilies() {
  await saveStories(db, [aStory('crow')]);
  const ana = await api.signedInPhone(ANA);
  await ana.addChild(meera);
  assert.deepEqual((await ana.sync([reading])).body.records, [reading]);
  return { ana, ben: await api.signedInPhone(BEN) };
}

// For each private route, the nearest that another account can come to Ana's data.
const TRIES_BY_BEN: Record<string, [status: number, (ben: Phone) => Promise<Reply>]> = {
  'POST /children': [404, (ben) => ben.addChild({ ...meera, name: 'Taken' })],
  'PUT /children/:childId': [404, (ben) => ben.editChild({ ...meera, name: 'Taken' })],
  'DELETE /children/:childId': [200, (ben) => ben.deleteChild(meera.id)],
  'PATCH /account/settings': [200, (ben) => ben.changeSettings({ announcements: true })],
  'PUT /account/consent': [200, (ben) => ben.consent('1')],
  'DELETE /account': [204, (ben) => ben.deleteAccount()],
  'GET /catalog': [200, (ben) => ben.catalog()],
  'GET /stories/:storyId': [200, (ben) => ben.story('crow')],
  'GET /media-passes/:folder': [200, (ben) => ben.mediaPass('crow')],
  'POST /sync': [200, (ben) => ben.sync([{ ...reading, seconds: 999 }, aReading(meera)])],
};

async function rowsOf({ account }: Phone) {
  const rows = Object.values(await dumpDatabase(db)).flat();
  return rows.filter((row) => JSON.stringify(row).includes(account.id));
}

async function tryRoute(name: string, ben: Phone) {
  const [status, attempt] = TRIES_BY_BEN[name] ?? assert.fail(`Add ${name} to TRIES_BY_BEN.`);
  const reply = await attempt(ben);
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

  test(`${name} shows nothing of another account`, async () => {
    const { ana, ben } = await twoFamilies();
    const anasData = new RegExp([ANA, ana.account.id, meera.id, meera.name, reading.id].join('|'));
    assert.doesNotMatch(JSON.stringify((await tryRoute(name, ben)).body), anasData);
  });

  test(`${name} changes nothing of another account`, async () => {
    const { ana, ben } = await twoFamilies();
    const before = await rowsOf(ana);
    await tryRoute(name, ben);
    assert.deepEqual(await rowsOf(ana), before);
  });
}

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
