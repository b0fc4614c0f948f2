import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { AGE_BANDS, recordKey } from '@story/core';
import { chunk, range } from 'es-toolkit';
import pg from 'pg';
import type { Phone } from '../../test/api.ts';
import { aChild, ANA, aReading, aStory } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { saveStories } from '../catalog/publishing.ts';
import { getOverview } from '../family/overview.ts';
import { pageAfter } from './pages.ts';
import { findRecords } from './queries.ts';
import { takeRecords } from './takeRecords.ts';

const { api, clock, db } = await serveThisFile();
const meera = aChild();
const reading = aReading(meera);

let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
  await phone.addChild(meera);
});

test('copies sent at once lose nothing to each other', async () => {
  const readings = range(10).map(() => aReading(meera, { seconds: 90, completed: true }));
  for (const whole of readings) {
    const halves = [
      { ...whole, seconds: 1 },
      { ...whole, completed: false },
    ];
    await Promise.all(halves.map((half) => phone.sync([half])));
  }
  assert.deepEqual((await phone.sync()).body.records, readings);
});

test('a phone that follows its cursor while others write misses nothing', async () => {
  const written = range(40).map(() => aReading(meera));
  const seen: string[] = [];
  let cursor = 0;
  async function catchUp() {
    const { body } = await phone.sync([], cursor);
    seen.push(...body.records.map(recordKey));
    cursor = body.cursor;
  }

  for (const records of chunk(written, 5)) {
    await Promise.all([...records.map((record) => phone.sync([record])), catchUp()]);
  }
  await catchUp();

  assert.deepEqual(seen.toSorted(), written.map(recordKey).toSorted());
});

test('200 records take as many queries as one', async (t) => {
  const queries = t.mock.method(pg.Client.prototype, 'query').mock;
  const { cursor } = (await phone.sync([reading])).body;
  const forOne = queries.callCount();
  queries.resetCalls();
  await phone.sync(
    range(200).map(() => aReading(meera)),
    cursor,
  );
  assert.ok(forOne > 0);
  assert.equal(queries.callCount(), forOne);
});

test('a change that is newer than the rest of a reply waits for the next one', async () => {
  const { cursor } = (await phone.sync([reading])).body;
  await phone.sync([aReading(meera)]);
  const page = await pageAfter(db, phone.account.id, 0, cursor);
  assert.deepEqual(page, { records: [reading], cursor, hasMore: true });
});

test('a sync with nothing new takes one query for the phone and one for its family', async (t) => {
  await saveStories(
    db,
    AGE_BANDS.map((ageBand) => aStory(`for-${ageBand}`, { ageBand, isFree: false })),
  );
  await phone.sync();
  const queries = t.mock.method(pg.Client.prototype, 'query').mock;
  await phone.sync();
  assert.equal(queries.callCount(), 2);
});

const OVERTAKERS = {
  'another sync': () => phone.sync([aReading(meera)]),
  "its child's deletion": () => phone.deleteChild(meera.id),
  "the account's deletion": () => phone.deleteAccount(),
};

for (const [overtaker, overtake] of Object.entries(OVERTAKERS)) {
  test(`a sync that is overtaken by ${overtaker} has to start again`, async () => {
    const overview = await getOverview(db, phone.account.id, clock.now(), 'UTC');
    await overtake();
    const request = { cursor: 0, records: [reading] };
    assert.equal(await takeRecords(db, overview, request, clock.now().toISOString()), null);
    assert.deepEqual(await findRecords(db, [recordKey(reading)]), []);
  });
}
