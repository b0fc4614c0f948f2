import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, splitMediaPath } from '@story/core';
import { createFilmedLibrary, createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { mediaPathsIn } from '../../test/mediaPathsIn.ts';
import { mediaMissingFrom, readBundle } from '../../test/readBundle.ts';
import { bundleStories } from './bundleStories.ts';

async function bundle(library) {
  const assets = scratchFolder();
  await bundleStories(library.folder, assets);
  return assets;
}

test('only finished stories that are marked as bundled ship in the app', async () => {
  const library = await createLibrary();
  library.addStory('online');
  library.replace('stories/online/story.yaml', 'bundled: true', '');
  library.write('stories/unfinished/story.yaml', 'draft: true\nbundled: true');
  await library.narrate();

  const { stories } = readBundle(await bundle(library));

  assert.deepEqual(
    stories.map(({ summary }) => summary.id),
    ['crow'],
  );
});

test('a phrase is bundled in all seven languages', async () => {
  const { phrases } = readBundle(await bundle(await createLibrary()));
  assert.deepEqual(Object.keys(phrases['well-done']), LANGUAGES);
});

test('the app can load every file that the bundle names', async () => {
  const library = await createLibrary();
  assert.deepEqual(mediaMissingFrom(await bundle(library), library.folder), []);
});

test('clips are required from the library, not copied', async () => {
  const { stories, required } = readBundle(await bundle(await createLibrary()));
  const { fileName } = splitMediaPath(stories[0].summary.title.hi.audio);
  assert.match(required.get(fileName), /^@story\/content\/stories\/crow\/narration\/hi\/\w+\.m4a$/);
});

test('a bundled story says that it has Magic Mode, but comes without its film', async () => {
  const { stories } = readBundle(await bundle(await createFilmedLibrary()));
  assert.deepEqual([stories[0].summary.hasMagic, stories[0].film], [true, null]);
});

test('the bundle holds no file but those of its stories and phrases', async () => {
  const { stories, phrases, required } = readBundle(await bundle(await createFilmedLibrary()));
  const named = mediaPathsIn([stories, phrases]).map((path) => splitMediaPath(path).fileName);
  assert.deepEqual(new Set(required.keys()), new Set(named));
});
