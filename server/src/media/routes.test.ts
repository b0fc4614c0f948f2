import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { OPEN_MEDIA_FOLDER } from '@story/core';
import { assertRefused, type Phone } from '../../test/api.ts';
import { ANA, aStory, BEN } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { saveStories } from '../catalog/publishing.ts';

const { api, clock, db, media } = await serveThisFile();
await media.put('free/a1.m4a', Buffer.from('0123456789'));
await media.put('premium/b2.m4a', Buffer.from('premium'));
await media.put(`${OPEN_MEDIA_FOLDER}/c3.webp`, Buffer.from('cover'));

let phone: Phone;
let freeFolder: string;

beforeEach(async () => {
  await saveStories(db, [aStory('free'), aStory('premium', { isFree: false })]);
  phone = await api.signedInPhone(ANA);
  freeFolder = (await phone.mediaPass('free')).body.folderAddress;
});

const get = (path: string, headers = {}) => api.call('GET', path, { headers });

test("a pass opens a free story's files without a token", async () => {
  assert.equal((await get(`${freeFolder}/a1.m4a`)).body, '0123456789');
});

test('covers are open to every signed-in family', async () => {
  const { body } = await phone.mediaPass(OPEN_MEDIA_FOLDER);
  assert.equal((await get(`${body.folderAddress}/c3.webp`)).body, 'cover');
});

test('a premium story gives no pass', async () => {
  assertRefused(await phone.mediaPass('premium'), 403, 'story-locked');
});

test('a story gives no pass before its date', async () => {
  await saveStories(db, [aStory('tomorrows', { publishedOn: '2027-03-16' })]);
  assertRefused(await phone.mediaPass('tomorrows'), 404, 'not-found');
});

test('families who ask in the same hour share an address', async () => {
  clock.set('2027-03-15T10:59:59Z');
  const { body } = await (await api.signedInPhone(BEN)).mediaPass('free');
  assert.equal(body.folderAddress, freeFolder);
});

test('a pass lasts through the whole of the next hour', async () => {
  clock.set('2027-03-15T11:59:59Z');
  assert.equal((await get(`${freeFolder}/a1.m4a`)).status, 200);
});

test('a pass expires at the end of the next hour', async () => {
  clock.set('2027-03-15T12:00:00Z');
  assertRefused(await get(`${freeFolder}/a1.m4a`), 403, 'media-pass-invalid');
});

test("a pass's expiry cannot be changed", async () => {
  const extended = freeFolder.replace(/\d+/, '9999999999');
  assertRefused(await get(`${extended}/a1.m4a`), 403, 'media-pass-invalid');
});

test("a pass's folder cannot be changed", async () => {
  const moved = freeFolder.replace(/free$/, 'premium');
  assertRefused(await get(`${moved}/b2.m4a`), 403, 'media-pass-invalid');
});

for (const slash of ['%2F', '%252F', '%5C']) {
  test(`a file name with ..${slash} does not reach another folder`, async () => {
    assertRefused(await get(`${freeFolder}/..${slash}premium${slash}b2.m4a`), 404, 'not-found');
  });
}

test('any cache may keep a file for as long as its pass lasts', async () => {
  clock.set('2027-03-15T11:00:00Z');
  const { headers } = await get(`${freeFolder}/a1.m4a`);
  assert.equal(headers.get('cache-control'), 'public, max-age=3600, immutable');
});

test('no cache may keep a refusal', async () => {
  assert.equal((await get(`${freeFolder}/missing.m4a`)).headers.get('cache-control'), 'no-store');
});
