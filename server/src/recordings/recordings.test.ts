import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MAX_RECORDINGS, recordingsFolderOf, type UploadedClip } from '@story/core';
import { range } from 'es-toolkit';
import { assertRefused, type Phone } from '../../test/api.ts';
import { clipFile, clipOfSize } from '../../test/clips.ts';
import { ANA, aRecording, aStory, BEN, NEXT_YEAR } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';
import { saveStories } from '../catalog/publishing.ts';
import { removeAbandonedClips } from './clips.ts';

const { api, clock, db, media, services, url } = await serveThisFile();
const bytes = clipFile('phone.m4a');
let phone: Phone;
let clip: UploadedClip;
let recording: ReturnType<typeof aRecording>;

beforeEach(async () => {
  await saveStories(db, [aStory('crow', { pageCount: 3 })]);
  phone = await api.premiumPhone(ANA);
  clip = (await phone.upload(bytes)).body;
  recording = aRecording([clip]);
  await phone.saveRecording(recording);
});

async function playOn(listener: Phone) {
  const { folderAddress } = (await listener.mediaPass(recordingsFolderOf(phone.account.id))).body;
  return fetch(`${url}${folderAddress}/${clip.handle}`);
}

test("a recording reaches the family's other phone", async () => {
  const { recordings } = (await (await api.signedInPhone(ANA)).sync()).body;
  const pageClip = {
    index: 0,
    handle: clip.handle,
    audio: clip.url,
    durationMs: 1000,
    size: bytes.length,
  };
  assert.deepEqual(recordings, [
    { ...recording, createdAt: clock.now().toISOString(), pageClips: [pageClip] },
  ]);
});

test('a recording still plays long after premium has ended', async () => {
  clock.set(NEXT_YEAR);
  await removeAbandonedClips(services);
  const played = await playOn(await api.signedInPhone(ANA));
  assert.deepEqual(Buffer.from(await played.arrayBuffer()), bytes);
});

test('saving needs premium', async () => {
  clock.set(NEXT_YEAR);
  assertRefused(
    await (await api.signedInPhone(ANA)).saveRecording(aRecording([clip])),
    403,
    'premium-required',
  );
});

test("no shared cache may keep a parent's voice", async () => {
  assert.match(String((await playOn(phone)).headers.get('cache-control')), /^private,/);
});

test('another account gets no pass to the clips', async () => {
  const ben = await api.premiumPhone(BEN);
  assertRefused(await ben.mediaPass(recordingsFolderOf(phone.account.id)), 404, 'not-found');
});

test('saving again makes no twin', async () => {
  assert.equal((await phone.saveRecording(recording)).body.recordings.length, 1);
});

test('saving again replaces the pages', async () => {
  const { handle } = (await phone.upload(clipOfSize(4000))).body;
  const { body } = await phone.saveRecording({ ...recording, pageClips: [{ index: 2, handle }] });
  assert.deepEqual(
    body.recordings[0]?.pageClips.map(({ index, size }) => [index, size]),
    [[2, 4000]],
  );
});

test('a page that the story lacks is refused', async () => {
  const pageClips = [{ index: 3, handle: clip.handle }];
  assertRefused(await phone.saveRecording({ ...recording, pageClips }), 400, 'invalid-request');
});

test('a clip whose file was never stored is asked for again', async () => {
  await media.remove(clip.url);
  assertRefused(await phone.saveRecording(recording), 409, 'clip-missing');
});

test('an account has at most 500 recordings', async () => {
  const row = await db.selectFrom('recordings').selectAll().executeTakeFirstOrThrow();
  const others = range(MAX_RECORDINGS - 1).map(() => ({ ...row, id: randomUUID() }));
  await db.insertInto('recordings').values(others).execute();
  assertRefused(await phone.saveRecording(aRecording([clip])), 409, 'recordings-full');
});

test('deleting a recording removes its files at once', async () => {
  assert.deepEqual((await phone.deleteRecording(recording.id)).body, { recordings: [] });
  assert.equal(await media.has(clip.url), false);
});

test('deleting a recording keeps a clip that another one uses', async () => {
  await phone.saveRecording(aRecording([clip]));
  await phone.deleteRecording(recording.id);
  assert.equal(await media.has(clip.url), true);
});

test('deleting a recording keeps the clips of one that is still uploading', async () => {
  const waiting = (await phone.upload(clipOfSize(4000))).body;
  await phone.deleteRecording(recording.id);
  assert.equal((await phone.saveRecording(aRecording([waiting]))).status, 200);
});
