import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { readInBatches, STORIES_PER_BATCH } from './readLibrary.ts';

const IDS = range(STORIES_PER_BATCH + 1).map((index) => `story-${index}`);

async function libraryOfDrafts() {
  const library = await createLibrary();
  for (const id of IDS) {
    library.addStory(id);
    library.replace(`stories/${id}/story.yaml`, 'bundled', 'draft');
  }
  return library;
}

async function idsRead({ folder }) {
  const ids = [];
  for await (const { stories } of readInBatches(folder, IDS)) {
    ids.push(...stories.map(({ id }) => id));
  }
  return ids;
}

test('more stories than one batch holds are each read once', async () => {
  assert.deepEqual(await idsRead(await libraryOfDrafts()), IDS);
});

test('the problems of all batches are listed together', async () => {
  const library = await libraryOfDrafts();
  for (const id of [IDS[0], IDS.at(-1)]) library.replace(`stories/${id}/story.yaml`, '6-8', '6-9');

  await assert.rejects(idsRead(library), /Found 2 problems/);
});
