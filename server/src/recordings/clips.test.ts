import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, test } from 'node:test';
import { MAX_CLIP_BYTES, MAX_RECORDED_BYTES } from '@story/core';
import { assertRefused, bearer, type Phone } from '../../test/api.ts';
import { clipFile, clipOfSize } from '../../test/clips.ts';
import { ANA, BEN } from '../../test/examples.ts';
import { filesIn, serveThisFile } from '../../test/harness.ts';
import { removeAbandonedClips } from './clips.ts';

const { api, clock, db, mediaFolder, services, url } = await serveThisFile();
const clip = clipFile('phone.m4a');
let phone: Phone;

beforeEach(async () => {
  phone = await api.premiumPhone(ANA);
});

const ownFiles = async () =>
  (await filesIn(mediaFolder)).filter((path) => path.startsWith(phone.account.id));

test('an upload is named by its hash', async () => {
  const handle = `${hash('sha256', clip).slice(0, 32)}.m4a`;
  const url = `${phone.account.id}_recordings/${handle}`;
  assert.deepEqual((await phone.upload(clip)).body, { handle, url, size: clip.length });
});

for (const name of ['chromium.webm', 'chromium.mp4', 'three-minutes.m4a']) {
  test(`${name} is accepted`, async () => {
    assert.equal((await phone.upload(clipFile(name))).status, 200);
  });
}

const NOT_AUDIO = {
  'an empty file': Buffer.alloc(0),
  'a web page': Buffer.from('<html><script></script></html>'),
  'a video': clipFile('video.mp4'),
  'a clip that was cut short': clip.subarray(0, 1000),
};

for (const [name, bytes] of Object.entries(NOT_AUDIO)) {
  test(`${name} is refused and not kept`, async () => {
    assertRefused(await phone.upload(bytes), 415, 'not-audio');
    assert.deepEqual(await ownFiles(), []);
  });
}

test('a clip of over three minutes is refused', async () => {
  assertRefused(await phone.upload(clipFile('too-long.m4a')), 413, 'too-large');
});

test('a clip of 5 MB is accepted', async () => {
  assert.equal((await phone.upload(clipOfSize(MAX_CLIP_BYTES))).body.size, MAX_CLIP_BYTES);
});

test('a larger clip is refused', async () => {
  assertRefused(await phone.upload(clipOfSize(MAX_CLIP_BYTES + 1)), 413, 'too-large');
});

test('a larger clip that does not state its length is refused', async () => {
  const stream = new Blob([clipOfSize(3 * MAX_CLIP_BYTES)]).stream();
  assertRefused(await phone.upload(stream), 413, 'too-large');
});

test('an upload that is sent again, even at once, makes one file', async () => {
  const replies = await Promise.all([phone.upload(clip), phone.upload(clip)]);
  for (const { body } of replies) assert.deepEqual(await ownFiles(), [body.url]);
});

test('an upload that is cut off keeps nothing, though what arrived is playable', async () => {
  const headers = { ...bearer(phone.tokens.accessToken), 'content-length': 2 * clip.length };
  const upload = request(`${url}/recording-clips`, { method: 'POST', headers });
  upload.write(clip, () => upload.destroy());
  await once(upload, 'error');
  const next = (await phone.upload(clipOfSize(4000))).body;
  assert.deepEqual(await ownFiles(), [next.url]);
});

test('an account with 2 GB of clips can add none', async () => {
  await phone.upload(clip);
  await db
    .updateTable('clips')
    .set({ size: MAX_RECORDED_BYTES - 1 })
    .execute();
  assertRefused(await phone.upload(clipOfSize(4000)), 409, 'recordings-full');
});

test('a free family cannot upload', async () => {
  assertRefused(await (await api.signedInPhone(BEN)).upload(clip), 403, 'premium-required');
});

test('a clip that no recording uses is removed after seven days', async () => {
  await phone.upload(clip);
  clock.advance({ minutes: 2 });
  const newer = (await phone.upload(clipOfSize(4000))).body;
  clock.advance({ days: 7, minutes: -1 });
  await removeAbandonedClips(services);
  assert.deepEqual(await ownFiles(), [newer.url]);
});
