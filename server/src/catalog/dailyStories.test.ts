import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { AGE_BANDS, type AgeBand } from '@story/core';
import { range, uniq } from 'es-toolkit';
import { assertRefused } from '../../test/api.ts';
import { aChild, ANA, aStory } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { dailyStoriesAt } from './dailyStories.ts';
import { saveStories, withdrawStory } from './publishing.ts';

const { api, clock, db, media } = await serveThisFile();
const KOLKATA = 'Asia/Kolkata';
const FIRST_ZONE = 'Pacific/Kiritimati';
const LAST_ZONE = 'Pacific/Pago_Pago';
const meera = aChild({ birthYear: 2020 });

const premiumStory = (id: string, ageBand: AgeBand) => aStory(id, { ageBand, isFree: false });
const library = AGE_BANDS.flatMap((band) =>
  range(5).map((n) => premiumStory(`${band}-${n}`, band)),
);

beforeEach(async () => {
  clock.set('2027-03-15T19:05+05:30');
  await saveStories(db, [aStory('free'), ...library]);
});

async function phoneIn(timeZone: string) {
  const phone = await api.signedInPhone(ANA);
  await phone.addChild(meera);
  await phone.moveTo(timeZone);
  return phone;
}

async function pick(band: AgeBand = '6-8', timeZone = KOLKATA) {
  const picks = await dailyStoriesAt(db, clock.now(), timeZone);
  return picks.find(({ ageBand }) => ageBand === band)?.storyId ?? assert.fail('There is no pick.');
}

async function picksOfDays(count: number) {
  const picks = [];
  while (picks.length < count) {
    picks.push(await pick());
    clock.advance({ days: 1 });
  }
  return picks;
}

test("sync gives each band one of its own stories, from 19:00 to 19:00 in the phone's zone", async () => {
  const { dailyStories } = (await (await phoneIn(KOLKATA)).sync()).body;
  const window = { opensAt: '2027-03-15T13:30:00.000Z', closesAt: '2027-03-16T13:30:00.000Z' };
  assert.deepEqual(
    dailyStories.map(({ storyId, ...daily }) => ({ ...daily, of: storyId.replace(/-\d$/, '') })),
    AGE_BANDS.map((ageBand) => ({ ageBand, ...window, of: ageBand })),
  );
});

test("the daily story's pages and media open for a free family", async () => {
  const phone = await phoneIn(KOLKATA);
  assert.equal((await phone.story(await pick())).status, 200);
  assert.equal((await phone.mediaPass(await pick())).status, 200);
});

test('the daily story locks again when its window closes', async () => {
  const storyId = await pick();
  clock.set('2027-03-16T19:00+05:30');
  const phone = await phoneIn(KOLKATA);
  assertRefused(await phone.story(storyId), 403, 'story-locked');
  assertRefused(await phone.mediaPass(storyId), 403, 'story-locked');
});

test('a story opened in the last minute keeps its media for an hour', async () => {
  clock.set('2027-03-16T18:59+05:30');
  const storyId = await pick();
  await media.put(`${storyId}/a1.m4a`, Buffer.from('caw'));
  const { folderAddress } = (await (await phoneIn(KOLKATA)).mediaPass(storyId)).body;
  clock.advance({ hours: 1 });
  assert.equal((await api.call('GET', `${folderAddress}/a1.m4a`)).body, 'caw');
});

test('the daily story of a band without a child of the family is locked', async () => {
  assertRefused(await (await phoneIn(KOLKATA)).story(await pick('9-12')), 403, 'story-locked');
});

test("changing zones and birth years opens only today's picks around the world", async () => {
  const phone = await phoneIn(KOLKATA);
  const opened = new Set<string>();
  for (const timeZone of [FIRST_ZONE, KOLKATA, LAST_ZONE]) {
    await phone.moveTo(timeZone);
    for (const birthYear of [2023, 2020, 2017]) {
      await phone.editChild({ ...meera, birthYear });
      const replies = await Promise.all(library.map(({ summary }) => phone.story(summary.id)));
      for (const { status, body } of replies) if (status === 200) opened.add(body.id);
    }
  }
  assert.equal(opened.size, 2 * AGE_BANDS.length);
});

test('a parent abroad does not move the window of the tablet at home', async () => {
  const tablet = await phoneIn(KOLKATA);
  await phoneIn('Europe/Berlin');
  assert.equal((await tablet.story(await pick())).status, 200);
});

test('a band sees all its premium stories before any repeats', async () => {
  const picks = await picksOfDays(10);
  assert.equal(uniq(picks.slice(0, 5)).length, 5);
  assert.deepEqual(picks.slice(5), picks.slice(0, 5));
});

test('two stories alternate, in whatever order the zones ask', async () => {
  await db.deleteFrom('stories').where('id', 'not in', ['6-8-0', '6-8-1']).execute();
  clock.set('2027-03-15T05:30Z');
  const third = await pick('6-8', FIRST_ZONE);
  const first = await pick('6-8', LAST_ZONE);
  assert.ok(![first, third].includes(await pick()));
});

test('a pick stays when stories are published later', async () => {
  const before = await pick();
  await saveStories(
    db,
    range(9).map((n) => premiumStory(`new-${n}`, '6-8')),
  );
  assert.equal(await pick(), before);
});

test('families who ask at once get the same pick', async () => {
  assert.equal(uniq(await Promise.all(range(8).map(() => pick()))).length, 1);
});

test('a withdrawn daily story is replaced', async () => {
  const before = await pick();
  await withdrawStory(db, before);
  assert.notEqual(await pick(), before);
});

test('a daily story whose date is moved into the future is replaced', async () => {
  const before = await pick();
  await saveStories(db, [aStory(before, { revision: 'later', publishedOn: '2027-04-01' })]);
  assert.notEqual(await pick(), before);
});

test('neither a free story nor one before its date is picked', async () => {
  await db.deleteFrom('stories').where('id', '!=', 'free').execute();
  await saveStories(db, [aStory('later', { isFree: false, publishedOn: '2027-04-01' })]);
  assert.deepEqual(await dailyStoriesAt(db, clock.now(), KOLKATA), []);
});
