import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { range } from 'es-toolkit';
import { assertRefused, type Phone } from '../../test/api.ts';
import { ANA, aStory } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { renewCatalogDigests } from './digests.ts';
import { reinstateStory, saveStories, withdrawStory } from './publishing.ts';

const { api, clock, db } = await serveThisFile();
const free = aStory('free', { publishedOn: '2027-01-01' });
const premium = aStory('premium', { publishedOn: '2027-03-15', isFree: false });
const tomorrows = aStory('tomorrows', { publishedOn: '2027-03-16' });
let phone: Phone;

beforeEach(async () => {
  await saveStories(db, [free, premium, tomorrows]);
  phone = await api.signedInPhone(ANA);
});

const currentTag = async () => String((await phone.catalog()).headers.get('etag'));

test('the catalog lists the stories whose date has come, newest first', async () => {
  assert.deepEqual((await phone.catalog()).body, {
    stories: [premium.summary, free.summary],
    isWhole: true,
  });
});

test('an empty library is an empty catalog', async () => {
  await db.deleteFrom('stories').execute();
  assert.deepEqual((await phone.catalog()).body, { stories: [], isWhole: true });
});

test('an unchanged catalog is not sent again', async () => {
  assert.equal((await phone.catalog({ 'if-none-match': await currentTag() })).status, 304);
});

test('the catalog is not sent again for a story whose date is still to come', async () => {
  const tag = await currentTag();
  await saveStories(db, [aStory('later', { publishedOn: '2027-04-01' })]);
  assert.equal((await phone.catalog({ 'if-none-match': tag })).status, 304);
});

test('the catalog is sent again after a story is reinstated', async () => {
  await withdrawStory(db, 'free');
  const tag = await currentTag();
  await reinstateStory(db, 'free');
  assert.equal((await phone.catalog({ 'if-none-match': tag })).status, 200);
});

test('stories that are published at once all count in the tag', async () => {
  await Promise.all(['one', 'two', 'three'].map((id) => saveStories(db, [aStory(id)])));
  const tag = await currentTag();
  await db.transaction().execute(renewCatalogDigests);
  assert.equal(await currentTag(), tag);
});

test('a tag that a proxy weakened still matches', async () => {
  const tags = `"other", W/${await currentTag()}`;
  assert.equal((await phone.catalog({ 'if-none-match': tags })).status, 304);
});

test('the catalog is sent again after a correction', async () => {
  const tag = await currentTag();
  await saveStories(db, [aStory('free', { revision: 'second' })]);
  assert.equal((await phone.catalog({ 'if-none-match': tag })).status, 200);
});

test("the catalog is sent again when a story's date comes", async () => {
  const tag = await currentTag();
  clock.set('2027-03-16T00:00:00Z');
  const { body } = await (await api.signedInPhone(ANA)).catalog({ 'if-none-match': tag });
  assert.deepEqual(body.stories[0], tomorrows.summary);
});

test('a phone that lacks only the newest stories gets only those', async () => {
  const tag = await currentTag();
  clock.set('2027-03-16T00:00:00Z');
  const { body } = await (await api.signedInPhone(ANA)).catalogAfter(tag);
  assert.deepEqual(body, { stories: [tomorrows.summary], isWhole: false });
});

const CHANGES_TO_THE_PAST = {
  'a correction': () => saveStories(db, [aStory('free', { revision: 'second' })]),
  'a withdrawal': () => withdrawStory(db, 'free'),
  'another story of the same day': () =>
    saveStories(db, [aStory('twin', { publishedOn: '2027-03-15' })]),
};

for (const [change, makeChange] of Object.entries(CHANGES_TO_THE_PAST)) {
  test(`a phone gets the whole catalog after ${change}`, async () => {
    const tag = await currentTag();
    await makeChange();
    assert.deepEqual((await phone.catalogAfter(tag)).body, (await phone.catalog()).body);
  });
}

test("a free story's pages are handed out", async () => {
  assert.deepEqual((await phone.story('free')).body, free.content);
});

test("a premium story's pages are locked", async () => {
  assertRefused(await phone.story('premium'), 403, 'story-locked');
});

test("a locked story's words are handed out", async () => {
  const label = { en: { text: 'crow', audio: 'catalog/f6.m4a' } };
  const crow = { id: 'crow', label, picture: 'catalog/a7.webp' };
  const story = aStory('locked', { isFree: false });
  story.content.quizzes['3-5'].questions = [
    { id: 'who', kind: 'picture', prompt: {}, answers: [crow], rightAnswerId: crow.id },
  ];
  await saveStories(db, [story]);
  assert.deepEqual((await phone.call('GET', '/stories/locked/words')).body, { words: [crow] });
});

test("a story's words are not found before its date", async () => {
  assertRefused(await phone.call('GET', '/stories/tomorrows/words'), 404, 'not-found');
});

test('a story is not found before its date', async () => {
  assertRefused(await phone.story('tomorrows'), 404, 'not-found');
});

test('an unknown story is not found', async () => {
  assertRefused(await phone.story('unknown'), 404, 'not-found');
});

test('a withdrawn story leaves the catalog', async () => {
  const tag = await currentTag();
  await withdrawStory(db, 'free');
  assert.deepEqual((await phone.catalog({ 'if-none-match': tag })).body.stories, [premium.summary]);
});

test('a withdrawn story stays hidden when it is published again', async () => {
  await withdrawStory(db, 'free');
  await saveStories(db, [aStory('free', { revision: 'second' })]);
  assertRefused(await phone.story('free'), 404, 'not-found');
});

test('a reinstated story opens again', async () => {
  await withdrawStory(db, 'free');
  await reinstateStory(db, 'free');
  assert.equal((await phone.story('free')).status, 200);
});

test('a large catalog is compressed', async () => {
  await saveStories(
    db,
    range(40).map((index) => aStory(`story-${index}`)),
  );
  const { headers, body } = await phone.catalog({ 'accept-encoding': 'gzip' });
  assert.deepEqual([headers.get('content-encoding'), body.stories.length], ['gzip', 42]);
});
