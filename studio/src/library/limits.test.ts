import assert from 'node:assert/strict';
import { test } from 'node:test';
import { svg } from '../../test/fixtureFiles.ts';
import { createLibrary } from '../../test/fixtureLibrary.ts';

const STORY = 'stories/crow';

/** A draft, so that no missing narration is reported. */
async function createDraft() {
  const library = await createLibrary();
  library.replace(`${STORY}/story.yaml`, 'bundled', 'draft');
  return library;
}

const QUESTION = '  - { ask: { en: Who?, hi: कौन? }, right: crow, wrong: [moon, water] }\n';

const EXCESSES = {
  '61 pages': ['en.md', /$/, '##\nMore.\n'.repeat(59), '123: A story may have at most 60 pages.'],
  '501 lines': ['en.md', /$/, 'More.\n'.repeat(498), '504: A story may have at most 500 lines.'],
  'a line of 251 characters': [
    'en.md',
    'She drank.',
    'a'.repeat(251),
    '6: Shorten or split this text: it has 251 characters, and the limit is 250.',
  ],
  'a file over 512 KB': [
    'en.md',
    /$/,
    '\n'.repeat(512 * 1024),
    '1: A file may take at most 512 KB.',
  ],
  '31 questions in a band': [
    'quiz.yaml',
    QUESTION,
    QUESTION.repeat(29),
    '1: "3-5" is not valid. A band may have at most 30 questions.',
  ],
  'credits of 1001 characters': [
    'story.yaml',
    'A fable of Aesop.',
    'a'.repeat(1001),
    '6: "credits" is not valid. Use at most 1000 characters.',
  ],
  'an anchor that is repeated 101 times': [
    'scenes.yaml',
    /$/,
    `spare: [&one 1${', *one'.repeat(101)}]`,
    '1: An anchor may be repeated at most 100 times.',
  ],
};

for (const [excess, [file, old, replacement, problem]] of Object.entries(EXCESSES)) {
  test(`a story with ${excess} is refused`, async () => {
    const library = await createDraft();
    library.replace(`${STORY}/${file}`, old, replacement);
    assert.deepEqual(await library.problems(), [`${STORY}/${file}:${problem}`]);
  });
}

test('a text at the limits is accepted, in a script of three bytes a letter', async () => {
  const library = await createDraft();
  library.replace(`${STORY}/hi.md`, /$/, `${'क'.repeat(250)}\n`.repeat(497));
  assert.deepEqual(await library.problems(), []);
});

test('a picture over 20 MB is refused', async () => {
  const library = await createDraft();
  library.write(`${STORY}/pictures/a.png`, Buffer.alloc(20 * 2 ** 20 + 1));
  assert.deepEqual(await library.problems(), [
    `${STORY}/pictures/a.png:1: A picture may take at most 20 MB.`,
  ]);
});

test('a picture over 50 megapixels is refused', async () => {
  const library = await createDraft();
  library.write(`${STORY}/pictures/a.png`, svg('', 'width="10000" height="5001"'));
  assert.deepEqual(await library.problems(), [
    `${STORY}/pictures/a.png:1: A picture may have at most 50 megapixels.`,
  ]);
});
