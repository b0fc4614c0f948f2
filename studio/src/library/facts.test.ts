import assert from 'node:assert/strict';
import { test } from 'node:test';
import { problemsAfter } from '../../test/fixtureLibrary.ts';

const FILE = 'stories/crow/story.yaml';

test('an unknown value is reported with the choices', async () => {
  assert.deepEqual(await problemsAfter(FILE, '6-8', '6-9'), [
    `${FILE}:2: Unknown ages "6-9". Choose from: 3-5, 6-8, 9-12.`,
  ]);
});

test('a misspelt key is reported on its line', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'credits', 'credit'), [
    `${FILE}:1: "credits" is missing.`,
    `${FILE}:6: "credit" does not belong here.`,
  ]);
});

test('a date must be a day of the calendar', async () => {
  assert.deepEqual(await problemsAfter(FILE, '01-07', '02-30'), [
    `${FILE}:5: "published" is not valid. Write a date as 2027-01-31.`,
  ]);
});

test('a bundled story must be free', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'free', 'premium'), [
    `${FILE}:4: A bundled story must be free, because everyone who has the app has it.`,
  ]);
});

test('a colon in an unquoted text is explained', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'A fable of', 'Text:'), [
    `${FILE}:6: This is not valid YAML. Check the indentation, and put quotes around a text that has a colon.`,
  ]);
});

test('a no-break space after a key, as pasted from the web, is named', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'ages: ', 'ages:\u00a0'), [
    `${FILE}:2: This is not valid YAML. Retype the space after the colon: it is a no-break space.`,
  ]);
});

test('a no-break space after a colon in a block of text is no mistake', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'credits: ', 'credits: |\n  Text:\u00a0'), []);
});
