import assert from 'node:assert/strict';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { REPOSITORY_LIBRARY } from '../paths.ts';
import { openArt } from './art.ts';
import { Problems } from './problems.ts';
import { readLibrary } from './readLibrary.ts';
import { readScripts } from './readScripts.ts';

test("a library without puppets uses the repository's, and keeps its own backdrops", async () => {
  const library = await createLibrary();
  library.remove('art/puppets');
  const art = openArt(library.folder, new Problems());
  assert.ok(art.read('puppet', 'crow').parts.includes('near-wing'));
  assert.deepEqual(art.namesOf('backdrop'), ['field']);
});

test("a library without answer pictures uses the repository's, with their clips", async () => {
  const library = await createLibrary();
  library.remove('pictures');
  const { pictures, clips } = await readLibrary(library.folder, ['crow']);
  const { file } = clips.get(pictures.get('moon').label[0]);
  assert.ok(file.startsWith(join(REPOSITORY_LIBRARY, 'pictures')), file);
});

test('narrating leaves what a library borrows alone', async () => {
  const library = await createLibrary();
  library.remove('pictures');
  library.remove('phrases');
  const { scripts } = readScripts(library.folder, ['crow']);
  const spoken = scripts.filter(({ utterances }) => utterances.length > 0);
  assert.deepEqual(
    spoken.map(({ folder }) => basename(folder)),
    ['crow'],
  );
});
