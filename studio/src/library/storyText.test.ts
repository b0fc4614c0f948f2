import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLibrary, problemsAfter } from '../../test/fixtureLibrary.ts';

const ENGLISH = 'stories/crow/en.md';
const HINDI = 'stories/crow/hi.md';

test('a text must begin with its title', async () => {
  assert.deepEqual(await problemsAfter(ENGLISH, '# The Crow', 'The Crow'), [
    `${ENGLISH}:1: Begin with the title, as "# Title".`,
  ]);
});

test('a line before the first page is reported, not dropped', async () => {
  assert.deepEqual(await problemsAfter(ENGLISH, '##', 'Long ago.\n##'), [
    `${ENGLISH}:2: Begin each page with "##" alone on its line.`,
  ]);
});

test('a page needs a line', async () => {
  assert.deepEqual(await problemsAfter(ENGLISH, 'She drank.', ''), [
    `${ENGLISH}:5: This page has no lines.`,
  ]);
});

test('every language has the same number of pages', async () => {
  assert.deepEqual(await problemsAfter(HINDI, '##\nउसने', 'उसने'), [
    `${HINDI}:1: This has 1 page, but en.md has 2.`,
  ]);
});

test('an untranslated line is reported', async () => {
  const [problem] = await problemsAfter(HINDI, 'गर्मी थी।', 'It was hot.');
  assert.equal(
    problem,
    `${HINDI}:3: Hindi is written in the Devanagari script, but "It was hot." is not.`,
  );
});

test('a file in a legacy encoding is refused', async () => {
  const library = await createLibrary();
  library.write(ENGLISH, Buffer.from('# The Café', 'latin1'));
  assert.deepEqual(await library.problems(), [`${ENGLISH}:1: Save this file as UTF-8.`]);
});

test('a file named after no language is reported', async () => {
  const library = await createLibrary();
  library.write('stories/crow/ka.md', '# ಕಾಗೆ');
  assert.deepEqual(await library.problems(), [
    'stories/crow/ka.md:1: Unknown language "ka". Choose from: en, hi, ta, kn, fr, es, de.',
  ]);
});

test('a language in which every line is missing is refused', async () => {
  const library = await createLibrary();
  library.write(HINDI, '# कौआ\n##\n-\n##\n-\n');
  assert.ok((await library.problems()).includes(`${HINDI}:1: The story has no text.`));
});
