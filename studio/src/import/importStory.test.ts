import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join, sep } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { parse } from 'yaml';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { plainPicture } from '../../test/plainPicture.ts';
import { importStory } from './importStory.ts';

const GERMAN = `\
# Miras grüner Hut

##
Der Wind weht.

Der Hut fliegt davon!

##
Mira fängt ihn.

##
* License: [CC-BY]
* Text: A. Writer
* Translation: B. Müller
* Language: de
`;

const ENGLISH = `\
# Mira's Green Hat!

##
The wind takes the hat.

##
Mira catches it.

##
* License: [CC-BY]
* Text: A. Writer
* Language: en
`;

const DRAFT = 'stories/miras-green-hat';

/** A library with a download beside its stories. A picture's width is its number. */
async function setUp() {
  const library = await createLibrary();
  library.write('download/hut.md', GERMAN);
  library.write('download/hat.md', ENGLISH);
  for (const number of [8, 9, 10]) {
    library.write(`download/${number}.png`, await plainPicture(number, 8).toBuffer());
  }
  return library;
}

function importInto({ folder }, names = ['hut.md', 'hat.md']) {
  const picturesFolder = join(folder, 'download');
  const files = names.map((name) => join(picturesFolder, name));
  return importStory({ library: folder, files, picturesFolder });
}

async function assertRefused(library, problems) {
  await assert.rejects(importInto(library), ({ message }) => {
    assert.deepEqual(
      message
        .replaceAll(library.folder + sep, '')
        .split('\n')
        .slice(0, -1),
      problems,
    );
    return true;
  });
  assert.deepEqual(readdirSync(join(library.folder, 'stories')), ['crow']);
}

const imported = await setUp();
await importInto(imported);

test('each language keeps its own pages and lines', () => {
  assert.equal(
    imported.read(`${DRAFT}/de.md`),
    '# Miras grüner Hut\n\n##\nDer Wind weht.\nDer Hut fliegt davon!\n\n##\nMira fängt ihn.\n',
  );
});

function importedCredits(pattern) {
  const { credits } = parse(imported.read(`${DRAFT}/story.yaml`));
  return credits.split('\n').filter((credit) => pattern.test(credit));
}

test('a credit that the languages share is given once', () => {
  assert.deepEqual(importedCredits(/^\w+:/), ['License: CC-BY', 'Text: A. Writer']);
});

test('a translator is credited with the language', () => {
  assert.deepEqual(importedCredits(/^Translation/), ['Translation (German): B. Müller']);
});

test('the credits name the source and what was changed', () => {
  assert.deepEqual(importedCredits(/^From/), [
    'From Global Storybooks, with narration and quizzes added.',
  ]);
});

test('a credit keeps the brackets that are part of it', async () => {
  const library = await setUp();
  library.replace('download/hat.md', 'A. Writer', 'A. Writer [retold]');
  await importInto(library, ['hat.md']);
  assert.match(library.read(`${DRAFT}/story.yaml`), /Text: A\. Writer \[retold\]\n/);
});

test('the pictures become the cover and the pages, in the order of their numbers', async () => {
  const { cover, pages } = parse(imported.read(`${DRAFT}/scenes.yaml`));
  const widthOf = async ({ picture }) =>
    (await sharp(join(imported.folder, DRAFT, 'pictures', picture)).metadata()).width;
  assert.deepEqual(await Promise.all([cover, ...pages].map(widthOf)), [8, 9, 10]);
});

test('check lists what the draft still needs', async () => {
  assert.deepEqual(await imported.problems(), [
    `${DRAFT}/quiz.yaml:1: This file is missing.`,
    `${DRAFT}/story.yaml:2: "theme" is missing.`,
    `${DRAFT}/story.yaml:3: "ages" is missing.`,
    `${DRAFT}/story.yaml:4: "access" is missing.`,
    `${DRAFT}/story.yaml:5: "published" is missing.`,
  ]);
});

test('a title in another script gives an id in Latin letters', async () => {
  const library = await setUp();
  library.replace('download/hat.md', "Mira's Green Hat!", 'பச்சைத் தொப்பி');
  library.replace('download/hat.md', 'Language: en', 'Language: ta');
  assert.equal(await importInto(library, ['hat.md']), 'pachai-thoppi');
});

test('a page without words keeps its place', async () => {
  const library = await setUp();
  library.replace('download/hat.md', 'The wind takes the hat.', '');
  await importInto(library);
  assert.match(library.read(`${DRAFT}/en.md`), /##\n-\n\n##\nMira catches it/);
});

test('a file saved on Windows, with decomposed letters, gives the same draft', async () => {
  const library = await setUp();
  library.write('download/hut.md', `\ufeff${GERMAN.normalize('NFD').replaceAll('\n', ' \r\n')}`);
  await importInto(library);
  for (const path of [`${DRAFT}/de.md`, `${DRAFT}/story.yaml`]) {
    assert.equal(library.read(path), imported.read(path));
  }
});

test("importing again leaves the editor's work alone", async () => {
  const library = await setUp();
  library.write(`${DRAFT}/en.md`, 'Edited');
  await assert.rejects(importInto(library), /miras-green-hat exists already/);
  assert.equal(library.read(`${DRAFT}/en.md`), 'Edited');
});

const REFUSALS = {
  'a non-commercial licence': [
    'CC-BY',
    'CC-BY-NC-SA',
    '12: The licence "CC-BY-NC-SA" is non-commercial, and the app sells subscriptions.',
  ],
  'a licence that forbids changes': [
    'CC-BY',
    'CC-BY-ND',
    '12: The licence "CC-BY-ND" is not CC-BY, CC-BY-SA, CC0 or Public Domain.',
  ],
  'no licence': [
    '* License: [CC-BY]',
    '',
    '15: The last page must name the licence, as "* License: [CC-BY]".',
  ],
  'no text': [/^(Der|Mira) .*/gm, '', '1: This story has no text.'],
  'another number of pages': [
    '##\nMira',
    'Mira',
    '1: The German text has 1 page, but the English has 2.',
  ],
  'a language that the app lacks': [
    'Language: de',
    'Language: sw',
    '15: Unknown language "sw". Choose from: en, hi, ta, kn, fr, es, de.',
  ],
};

for (const [fault, [old, replacement, problem]] of Object.entries(REFUSALS)) {
  test(`a file with ${fault} is refused by name`, async () => {
    const library = await setUp();
    library.replace('download/hut.md', old, replacement);
    await assertRefused(library, [`download/hut.md:${problem}`]);
  });
}

test('two files in one language are refused', async () => {
  const library = await setUp();
  library.write('download/hut.md', ENGLISH);
  await assertRefused(library, ['download/hat.md:1: Another of the files is in English already.']);
});

test('too few pictures are refused', async () => {
  const library = await setUp();
  library.remove('download/9.png');
  await assertRefused(library, [
    'download/hat.md:1: This needs a cover and 2 more pictures, but download has 2 in all.',
  ]);
});
