import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { test } from 'node:test';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { requireVoices } from './voices.ts';
import { narrowToLanguages, readScripts } from './readScripts.ts';

function foldersToNarrate(library) {
  return readScripts(library.folder, ['crow']).scripts.map(({ folder }) => basename(folder));
}

test("only a story's lines are spoken as lines", async () => {
  const library = await createLibrary();
  const [{ utterances }] = readScripts(library.folder, ['crow']).scripts;
  const lines = utterances.filter(({ kind, language }) => kind === 'line' && language === 'en');
  assert.deepEqual(
    lines.map(({ text }) => text),
    ['It was hot.', 'Kala was thirsty.', 'She drank.'],
  );
});

test('a story can be narrated before it is drawn', async () => {
  const library = await createLibrary();
  library.remove('stories/crow/scenes.yaml');
  assert.deepEqual(foldersToNarrate(library), ['crow', 'pictures', 'phrases']);
});

test('a story with a broken quiz is left out, so that it keeps its clips', async () => {
  const library = await createLibrary();
  library.write('stories/crow/quiz.yaml', '3-5: [');
  assert.deepEqual(foldersToNarrate(library), ['pictures', 'phrases']);
});

test("narrating one language neither renders nor deletes another's clips", async () => {
  const library = await createLibrary();
  library.replace('stories/crow/en.md', 'hot', 'very hot');
  library.replace('stories/crow/hi.md', 'गर्मी', 'बहुत गर्मी');
  const [script] = readScripts(library.folder, ['crow']).scripts;

  await library.narrate([await narrowToLanguages(script, ['en'], requireVoices(library.folder))]);

  assert.deepEqual(await library.problems(), [
    'stories/crow/hi.md:3: Run narrate: the Hindi narration is missing or stale on line 3.',
  ]);
});
