import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { colourAt, RED, WHITE } from '../../test/colourAt.ts';
import { createFilmedLibrary, createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { previewStory } from './previewStory.ts';

/** The story has nothing yet but its scenes, and a red crow in the middle of page 2. */
async function previewSketch(page) {
  const library = await createLibrary();
  library.write('stories/sketch/scenes.yaml', library.read('stories/crow/scenes.yaml'));
  const outputFolder = scratchFolder();
  return sharp(await previewStory({ library: library.folder, id: 'sketch', page, outputFolder }));
}

test('a sheet has the cover and the pages in order, three across', async () => {
  const sheet = await previewSketch();
  const middles = await Promise.all([300, 900, 1500].map((x) => colourAt(sheet, x, 247)));
  assert.deepEqual(middles, [WHITE, WHITE, RED]);
});

test('one page is drawn at full size', async () => {
  const page = await previewSketch('2');
  assert.equal((await page.metadata()).width, 1200);
  assert.equal(await colourAt(page, 600, 450), RED);
});

test('an unknown page is refused with the known ones', async () => {
  await assert.rejects(previewSketch('3'), {
    message: 'Unknown page "3". Choose from: cover, 1, 2.',
  });
});

test("a film's sheet begins with the first frame, and goes on through the line", async () => {
  const { folder } = await createFilmedLibrary();
  const request = { library: folder, id: 'crow', film: true, outputFolder: scratchFolder() };
  const sheet = sharp(await previewStory(request));
  const middles = await Promise.all([132, 888].map((x) => colourAt(sheet, x, 114)));
  assert.deepEqual(middles, [WHITE, RED]);
});
