import { MAX_CLIP_MS } from '@story/core';
import { clipOf, listen, nowPlaying } from '@story/test/app/listening.ts';
import { beginRecording, recordPage } from '@story/test/app/premium.ts';
import { APPU, findStory, lineOf, startReading } from '@story/test/app/reading.ts';
import {
  choose,
  expectToSee,
  inParentArea,
  relaunch,
  setConnected,
  tap,
  typePin,
} from '@story/test/app/user.ts';

async function inRecorder(child = {}) {
  const phone = await inParentArea({ isPremium: true, child });
  await beginRecording(APPU, 'Opa');
  return phone;
}

test('a free family that wants to record sees the plans', async () => {
  await inParentArea();

  await tap('Recorder');
  await tap('Record a story');

  await expectToSee('$5.99 a month');
});

test('a denied microphone is explained, with a way to the settings', async () => {
  const phone = await inRecorder();
  phone.microphone.isDenied = true;

  await tap('Record this page');
  await expectToSee(/the app needs the microphone/);
  await tap('Open settings');

  expect(phone.system.hasOpenedSettings).toBe(true);
});

test('the time left counts down from three minutes', async () => {
  const phone = await inRecorder();
  await tap('Record this page');

  phone.microphone.reading.durationMs = 55_000;

  await expectToSee('2:05 left');
});

test.each([
  ['three minutes', { durationMs: MAX_CLIP_MS }],
  ['a call', { isRecording: false }],
])('after %s the take stops by itself and is kept', async (_cause, reading) => {
  const phone = await inRecorder();
  await tap('Record this page');

  Object.assign(phone.microphone.reading, reading);

  await expectToSee('Listen');
});

test('recording a page again replaces its take', async () => {
  const phone = await inRecorder();
  await recordPage();

  await recordPage('Record again');
  await tap('Listen');

  expect(await nowPlaying(phone)).toBe(phone.microphone.takes[1]);
  expect(phone.files.folders.takes.list()).toHaveLength(1);
});

test('a recorded page outlasts a crash before saving', async () => {
  const phone = await inRecorder();
  await recordPage();

  relaunch(phone);
  await tap('Parents');
  await typePin();
  await tap('Recorder');
  await tap('Go on recording');

  await expectToSee('Listen');
});

test.each([
  ['not-audio', 400, "Couldn't save, try again"],
  ['recordings-full', 409, 'An account holds 500 recordings or 2 GB. Delete one, then try again.'],
])('an upload refused with %s (%i) says "%s"', async (code, status, message) => {
  const phone = await inRecorder();
  await recordPage();
  phone.network.meddle = async () => new Response(JSON.stringify({ code }), { status });

  await tap('Save');

  await expectToSee(message);
});

test('a recording that is not uploaded yet plays in Magic Mode, taking turns by page', async () => {
  const phone = await inRecorder({ languages: { primary: 'en', second: 'de' } });
  await recordPage();
  phone.network.meddle = (path, send) =>
    path === '/recording-clips' ? Promise.reject(new Error('Cut')) : send();
  await tap('Save');

  relaunch(phone);
  await tap('Mia');
  await findStory(APPU);
  await choose('Opa · English');
  await startReading('Magic');

  const german = [lineOf(APPU, 'de', 1, 1), lineOf(APPU, 'de', 1, 2)].map(clipOf);
  expect(await listen(phone, 3)).toEqual([...phone.microphone.takes, ...german]);
});

test('a recording can be deleted before it is uploaded', async () => {
  const phone = await inRecorder();
  await recordPage();
  await setConnected(phone, false);
  await tap('Save');

  await tap('Delete: Opa');
  await tap('Delete');

  await expectToSee(/^Read a story aloud once/);
  expect(phone.files.folders.takes.list()).toEqual([]);
});

test('a slip of the finger does not replace a good take', async () => {
  const phone = await inRecorder();
  await recordPage();

  phone.microphone.takeMs = 100;
  await recordPage('Record again');
  await tap('Listen');

  expect(await nowPlaying(phone)).toBe(phone.microphone.takes[0]);
});
