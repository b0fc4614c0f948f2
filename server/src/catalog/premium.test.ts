import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { filmFolderOf, type StoryFiles } from '@story/core';
import { assertRefused, type Phone } from '../../test/api.ts';
import { ANA, aStory, BEN, NEXT_MONTH } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { saveStories, withdrawStory } from './publishing.ts';

const { api, clock, db, media } = await serveThisFile();
const title = {
  en: { text: 'Crow', audio: 'catalog/a1.m4a' },
  de: { text: 'Krähe', audio: 'catalog/f6.m4a' },
};
const crow = aStory('crow', { isFree: false, hasMagic: true, title });
const ENGLISH_SIZES = {
  'catalog/a1.m4a': 1,
  'catalog/b2.webp': 2,
  'crow/c3.m4a': 3,
  'crow/d4.webp': 4,
  'crow_film/e5.webp': 5,
};
const SIZES = { ...ENGLISH_SIZES, 'catalog/f6.m4a': 6 };
for (const [path, size] of Object.entries(SIZES)) await media.put(path, Buffer.alloc(size));

let phone: Phone;

beforeEach(async () => {
  await saveStories(db, [crow, aStory('free', { hasMagic: true }), aStory('plain')]);
  phone = await api.premiumPhone(ANA);
});

async function listedSizes(query: string) {
  const { body } = await phone.call<StoryFiles>('GET', `/stories/crow/files${query}`);
  return Object.fromEntries(body.files.map(({ path, size }) => [path, size]));
}

test("a premium family gets a premium story's pages", async () => {
  assert.deepEqual((await phone.story('crow')).body, crow.content);
});

test('the story locks again when the subscription expires', async () => {
  clock.set(NEXT_MONTH);
  assertRefused(await (await api.signedInPhone(ANA)).story('crow'), 403, 'story-locked');
});

test('a premium family gets the film', async () => {
  assert.deepEqual((await phone.call('GET', '/stories/crow/film')).body, crow.film);
});

test("a premium family gets the film's pictures", async () => {
  const { folderAddress } = (await phone.mediaPass(filmFolderOf('crow'))).body;
  assert.equal((await api.call('GET', `${folderAddress}/e5.webp`)).status, 200);
});

test('a story without Magic Mode has no film', async () => {
  assertRefused(await phone.call('GET', '/stories/plain/film'), 404, 'not-found');
});

test('a download lists every file with its size', async () => {
  assert.deepEqual(await listedSizes(''), SIZES);
});

test("a download can keep to the family's languages", async () => {
  assert.deepEqual(await listedSizes('?languages=en,hi'), ENGLISH_SIZES);
});

for (const path of ['/stories/free/film', '/stories/free/files', '/media-passes/free_film']) {
  test(`${path} is premium, though its story is free`, async () => {
    assertRefused(await (await api.signedInPhone(BEN)).call('GET', path), 403, 'premium-required');
  });

  test(`${path} is gone once its story is withdrawn`, async () => {
    await withdrawStory(db, 'free');
    assertRefused(await phone.call('GET', path), 404, 'not-found');
  });
}
