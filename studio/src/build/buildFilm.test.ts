import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitMediaPath } from '@story/core';
import { mediaOfFilm, mediaOfFilmPage } from '@story/core/magic';
import { filmSchema } from '@story/core/schemas';
import sharp from 'sharp';
import { buildCrow } from '../../test/buildCrow.ts';
import { createFilmedLibrary, createLibrary } from '../../test/fixtureLibrary.ts';

const { film, files } = await buildCrow(await createFilmedLibrary());

test("a built film fits the API's schema", () => {
  assert.deepEqual(filmSchema.parse(film), film);
});

test('a story whose scenes have no film has no Magic Mode', async () => {
  const story = await buildCrow(await createLibrary());
  assert.deepEqual([story.summary.hasMagic, story.film], [false, null]);
});

test("a film's images are in the folder for premium families", () => {
  const folders = mediaOfFilm(film).map((path) => splitMediaPath(path).folder);
  assert.deepEqual(new Set(folders), new Set(['crow_film']));
});

test('pages share the images that they have in common', () => {
  const [field, , happyFace] = mediaOfFilmPage(film.pages[0]);
  assert.deepEqual(mediaOfFilmPage(film.pages[1]), [field, happyFace]);
});

test("a puppet's piece is trimmed, and clear around its edge", async () => {
  const [, face] = mediaOfFilmPage(film.pages[1]);
  const { width, hasAlpha } = await sharp(files.get(face)).metadata();
  assert.ok(width >= 180 * 1.6 && width < 220 * 1.6, `The face is ${width} pixels wide.`);
  assert.ok(hasAlpha);
});

test('a changed action makes a new revision', async () => {
  const library = await createFilmedLibrary();
  library.replace('stories/crow/scenes.yaml', 'nod', 'shake');
  assert.notEqual((await buildCrow(library)).summary.revision, film.revision);
});
