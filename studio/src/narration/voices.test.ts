import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { stringify } from 'yaml';
import { scratchFolder } from '../../test/fixtureLibrary.ts';
import { REPOSITORY_LIBRARY } from '../paths.ts';
import { describeVoice, readVoices } from './voices.ts';

const THORSTEN = { engine: 'piper', name: 'de_DE-thorsten-medium' };

async function readWithGerman(voice) {
  const folder = scratchFolder();
  const voices = { ...(await readVoices(REPOSITORY_LIBRARY)), de: voice };
  writeFileSync(path.join(folder, 'voices.yaml'), stringify(voices));
  return readVoices(folder);
}

test("a library without voices of its own has the repository's", async () => {
  assert.deepEqual(await readVoices(scratchFolder()), await readVoices(REPOSITORY_LIBRARY));
});

test('a voice speaks at its own pace unless a speed is given', async () => {
  assert.deepEqual((await readWithGerman(THORSTEN)).de, { ...THORSTEN, speed: 1 });
});

test('every language needs a voice', async () => {
  await assert.rejects(readWithGerman(undefined), /at de/);
});

test('a misspelt setting is refused', async () => {
  await assert.rejects(readWithGerman({ ...THORSTEN, sped: 0.9 }), /"sped"/);
});

test('a path is not the name of a voice', async () => {
  await assert.rejects(readWithGerman({ engine: 'kokoro', name: '../voice' }), /at de\.name/);
});

test('two speakers of one model are different voices', () => {
  const [first, second] = [0, 1].map((speaker) => describeVoice({ ...THORSTEN, speaker }));
  assert.notEqual(first, second);
});
