import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { scratchFolder } from '../../test/fixtureLibrary.ts';
import { readNarration } from './manifest.ts';
import { renderMissing } from './renderMissing.ts';

const VOICES = { en: { engine: 'espeak', name: 'en', speed: 1 } };
const SLOWER_VOICES = { en: { ...VOICES.en, speed: 0.8 } };
const WORDS = [{ from: 0, to: 3, startMs: 50, endMs: 400 }];

function line(text) {
  return { language: 'en', text, kind: 'line' };
}

/** Narrates with a stand-in for the engines, and returns the texts that it was asked for. */
async function narrate(folder, texts, options = {}) {
  const { voices = VOICES, failOn, prepare = noop, onProgress = noop } = options;
  const rendered = [];
  async function render({ file, utterance: { text } }) {
    if (text === failOn) throw new Error('It is too long.');
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
    rendered.push(text);
    return { phonemes: '', durationMs: 900, words: WORDS };
  }
  const script = { folder, utterances: texts.map(line) };
  await renderMissing([script], voices, { prepare, render }, onProgress);
  return rendered;
}

async function narratedFolder(texts) {
  const folder = scratchFolder();
  await narrate(folder, texts);
  return folder;
}

async function clipOf(folder, text) {
  return (await readNarration(folder, VOICES)).clipOf(line(text));
}

function clipFiles(folder) {
  const clips = path.join(folder, 'narration/en');
  return readdirSync(clips).map((name) => path.join(clips, name));
}

test('a rendered clip is read back with its timings', async () => {
  const folder = await narratedFolder(['One']);
  const [file] = clipFiles(folder);
  assert.deepEqual(await clipOf(folder, 'One'), { file, durationMs: 900, words: WORDS });
});

test('a refrain is rendered once', async () => {
  assert.deepEqual(await narrate(scratchFolder(), ['One', 'Two', 'One']), ['One', 'Two']);
});

test('only a changed text is rendered again', async () => {
  const folder = await narratedFolder(['One', 'Two']);
  assert.deepEqual(await narrate(folder, ['One', 'Ten']), ['Ten']);
});

test('a change of voice renders every text again', async () => {
  const folder = await narratedFolder(['One', 'Two']);
  const rendered = await narrate(folder, ['One', 'Two'], { voices: SLOWER_VOICES });
  assert.deepEqual(rendered, ['One', 'Two']);
});

test('a clip whose file is gone is rendered again', async () => {
  const folder = await narratedFolder(['One', 'Two']);
  rmSync((await clipOf(folder, 'Two')).file);
  assert.deepEqual(await narrate(folder, ['One', 'Two']), ['Two']);
});

test('a failure names the text and the reason', async () => {
  const run = narrate(scratchFolder(), ['One', 'Two'], { failOn: 'Two' });
  await assert.rejects(run, /\(en\) "Two": It is too long\./);
});

test('after a failure, the next run renders only what is missing', async () => {
  const folder = scratchFolder();
  await narrate(folder, ['One', 'Two', 'Six'], { failOn: 'Two' }).catch(noop);
  assert.deepEqual(await narrate(folder, ['One', 'Two', 'Six']), ['Two']);
});

test('a stale clip is removed', async () => {
  const folder = await narratedFolder(['One']);
  await narrate(folder, ['Ten']);
  assert.deepEqual(clipFiles(folder), [(await clipOf(folder, 'Ten')).file]);
});

test('a stale clip stays until its replacement exists', async () => {
  const folder = await narratedFolder(['One']);
  await narrate(folder, ['Ten'], { failOn: 'Ten' }).catch(noop);
  assert.deepEqual(clipFiles(folder), [(await clipOf(folder, 'One')).file]);
});

test('a half-written file from an interrupted run is removed', async () => {
  const folder = await narratedFolder(['One']);
  const [file] = clipFiles(folder);
  writeFileSync(`${file}.part`, '');
  await narrate(folder, ['One']);
  assert.deepEqual(clipFiles(folder), [file]);
});

test('a language that is dropped leaves nothing behind', async () => {
  const folder = await narratedFolder(['One']);
  await narrate(folder, []);
  assert.deepEqual(readdirSync(path.join(folder, 'narration')), []);
});

test('a voice that cannot be had stops the run before any clip', async () => {
  const folder = scratchFolder();
  const prepare = () => Promise.reject(new Error('No such voice.'));
  await assert.rejects(narrate(folder, ['One'], { prepare }), /No such voice/);
  assert.deepEqual(readdirSync(folder), []);
});

test('progress counts only the missing clips', async () => {
  const folder = await narratedFolder(['One']);
  const reports = [];
  const onProgress = (done, total) => reports.push(`${done}/${total}`);
  await narrate(folder, ['One', 'Two', 'Six'], { onProgress });
  assert.deepEqual(reports, ['0/2', '1/2', '2/2']);
});

test('a damaged manifest is refused', async () => {
  const folder = await narratedFolder(['One']);
  writeFileSync(path.join(folder, 'narration/en.json'), '[{');
  await assert.rejects(narrate(folder, ['One']), /en\.json is damaged/);
});
