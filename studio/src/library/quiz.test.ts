import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLibrary, problemsAfter } from '../../test/fixtureLibrary.ts';

const FILE = 'stories/crow/quiz.yaml';

test("a question needs a wording in each of the story's languages", async () => {
  assert.deepEqual(await problemsAfter(FILE, 'hi: दिन कैसा था?', ''), [
    `${FILE}:6: The Hindi wording (hi) is missing.`,
  ]);
});

test('a band needs three questions', async () => {
  assert.deepEqual(await problemsAfter(FILE, /.*How many pots.*/, ''), [
    `${FILE}:5: "6-8" is not valid. A band needs at least 3 questions.`,
  ]);
});

test('the oldest band needs a deeper question', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'deeper: true,', ''), [
    `${FILE}:17: 9-12 needs a question marked "deeper: true".`,
  ]);
});

test('a question needs a right answer', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'right: water,', ''), [
    `${FILE}:3: This question has no right answer.`,
  ]);
});

test('a question needs two wrong answers', async () => {
  assert.deepEqual(await problemsAfter(FILE, '[moon, water]', '[moon]'), [
    `${FILE}:2: "wrong" is not valid. Give a list of two or three wrong answers.`,
  ]);
});

test('a picture cannot answer one question twice', async () => {
  assert.deepEqual(await problemsAfter(FILE, '[moon, water]', '[moon, crow]'), [
    `${FILE}:2: "crow" is already an answer to this question.`,
  ]);
});

test('two answers cannot share a translation', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'गीला', 'गरम'), [
    `${FILE}:12: "गरम" is already an answer to this question.`,
  ]);
});

test('an unknown picture is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'right: moon', 'right: sun'), [
    `${FILE}:4: Unknown picture "sun". Choose from: crow, moon, water.`,
  ]);
});

test('an answer that YAML would read as a number must be quoted', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'Cold', '1.50'), [
    `${FILE}:11: "en" is not valid. Put quotes around this text.`,
  ]);
});

test('a text that starts with a star is reported on its line', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'Cold', '*Cold*'), [
    `${FILE}:11: This is not valid YAML. No anchor is named Cold*.`,
  ]);
});

test("a quiz's language that the story lacks is reported once", async () => {
  const library = await createLibrary();
  library.remove('stories/crow/hi.md');
  assert.deepEqual(await library.problems(), [
    `${FILE}:2: The quiz is in Hindi too, but the story has no hi.md.`,
  ]);
});
