import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'yaml';
import { createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { REPOSITORY_LIBRARY } from '../paths.ts';
import { requireVoices } from './voices.ts';

const THORSTEN = { engine: 'piper', name: 'de_DE-thorsten-medium' };

async function readWithGerman(voice) {
  const library = await createLibrary();
  library.write('voices.yaml', stringify({ ...requireVoices(REPOSITORY_LIBRARY), de: voice }));
  return requireVoices(library.folder);
}

test("a library without voices of its own has the repository's", () => {
  assert.deepEqual(requireVoices(scratchFolder()), requireVoices(REPOSITORY_LIBRARY));
});

test('a voice speaks at its own pace unless a speed is given', async () => {
  assert.deepEqual((await readWithGerman(THORSTEN)).de, { ...THORSTEN, speed: 1 });
});

test('every language needs a voice', async () => {
  await assert.rejects(readWithGerman(undefined), /voices\.yaml:1: "de" is missing/);
});

test('a misspelt setting is refused', async () => {
  await assert.rejects(readWithGerman({ ...THORSTEN, sped: 0.9 }), /"sped" does not belong here/);
});

test('a path is not the name of a voice', async () => {
  await assert.rejects(
    readWithGerman({ engine: 'kokoro', name: '../voice' }),
    /"name" is not valid/,
  );
});

for (const file of ['voices.yaml', 'stories/crow/narration/en.json']) {
  test(`a damaged ${file} hides no other problem`, async () => {
    const library = await createLibrary();
    library.write(file, '[{');
    library.remove('stories/crow/story.yaml');
    const files = (await library.problems()).map((problem) => problem.split(':')[0]);
    assert.deepEqual(files, [file, 'stories/crow/story.yaml'].sort());
  });
}
