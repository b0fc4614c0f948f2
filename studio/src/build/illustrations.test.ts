import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { buildCrow } from '../../test/buildCrow.ts';
import { colourAt, RED, WHITE } from '../../test/colourAt.ts';
import { FILMED_SCENES } from '../../test/fixtureFiles.ts';
import { createLibrary, scratchFolder } from '../../test/fixtureLibrary.ts';
import { plainPicture } from '../../test/plainPicture.ts';
import { previewStory } from '../preview/previewStory.ts';

const SCENES = 'stories/crow/scenes.yaml';
const PICTURE = 'stories/crow/pictures/a.png';
const QUARTER_TURN = 6;

/** The one picture is the cover and both pages. */
async function illustratedLibrary(picture = plainPicture(200, 100)) {
  const library = await createLibrary();
  library.write(PICTURE, await picture.toBuffer());
  library.write(SCENES, 'cover: &a { picture: a.png }\npages: [*a, *a]');
  return library;
}

async function build(picture) {
  const { summary, content, film, files } = await buildCrow(await illustratedLibrary(picture));
  const open = (path) => sharp(files.get(path));
  return { summary, film, cover: open(summary.cover), page: open(content.pages[0].picture) };
}

async function sizeOf(image) {
  const { width, height } = await image.metadata();
  return [width, height];
}

test('an illustrated story has no Magic Mode', async () => {
  const { summary, film } = await build();
  assert.deepEqual([summary.hasMagic, film], [false, null]);
});

test('a page keeps its shape, wide or tall', async () => {
  assert.deepEqual(await sizeOf((await build(plainPicture(200, 100))).page), [1200, 600]);
  assert.deepEqual(await sizeOf((await build(plainPicture(100, 200))).page), [450, 900]);
});

test('a cover is cropped to the shape of all covers', async () => {
  assert.deepEqual(await sizeOf((await build()).cover), [800, 600]);
});

test('a photo taken sideways is turned upright', async () => {
  const { page } = await build(plainPicture(200, 100).withMetadata({ orientation: QUARTER_TURN }));
  assert.deepEqual(await sizeOf(page), [450, 900]);
});

test('a transparent picture is put on white', async () => {
  const { page } = await build(plainPicture(200, 100, 'transparent'));
  assert.equal(await colourAt(page, 600, 300), WHITE);
});

test('the preview shows the pictures', async () => {
  const { folder } = await illustratedLibrary();
  const sheet = await previewStory({ library: folder, id: 'crow', outputFolder: scratchFolder() });
  assert.equal(await colourAt(sharp(sheet), 900, 200), RED);
});

test('an unknown picture file is reported with the known ones', async () => {
  const library = await illustratedLibrary();
  library.replace(SCENES, '*a]', '{ picture: b.png }]');
  assert.deepEqual(await library.problems(), [
    `${SCENES}:2: Unknown picture "b.png". Choose from: a.png.`,
  ]);
});

test('a picture that was cut short is reported', async () => {
  const library = await illustratedLibrary();
  library.write(PICTURE, (await plainPicture(900, 900).toBuffer()).subarray(0, 1000));
  assert.deepEqual(await library.problems(), [
    `${PICTURE}:1: This picture is damaged. Save it again as JPEG, PNG or WebP.`,
  ]);
});

test('a filmed story cannot have a picture file as a page', async () => {
  const library = await illustratedLibrary();
  library.write(
    SCENES,
    FILMED_SCENES.replace(/backdrop: field\s+cast: \*cast.*/s, 'picture: a.png'),
  );
  assert.deepEqual(await library.problems(), [
    `${SCENES}:13: A picture file cannot be filmed. Use a scene here, or remove every film.`,
  ]);
});
