import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { splitMediaPath } from '@story/core';
import { storyContentSchema, storySummarySchema } from '@story/core/schemas';
import { uniq } from 'es-toolkit';
import sharp from 'sharp';
import { buildCrow } from '../../test/buildCrow.ts';
import { STORY_FILES } from '../../test/fixtureFiles.ts';
import { createLibrary } from '../../test/fixtureLibrary.ts';
import { CLIP_MS } from '../../test/textRenderer.ts';

const { summary, content, files } = await buildCrow(await createLibrary());
const [pictureAnswer] = content.quizzes['3-5'].questions[0].answers;
const [textQuestion] = content.quizzes['6-8'].questions;

function foldersOf(paths) {
  return uniq(paths.map((path) => splitMediaPath(path).folder));
}

async function formatOf(path) {
  const { format, width, height } = await sharp(files.get(path)).metadata();
  return `${format} ${width}x${height}`;
}

test("a built story fits the API's schemas", () => {
  assert.deepEqual(storySummarySchema.parse(summary), summary);
  assert.deepEqual(storyContentSchema.parse(content), content);
});

test("a story's duration is that of its lines", () => {
  assert.deepEqual(summary.durationMs, { en: 3 * CLIP_MS, hi: 3 * CLIP_MS });
});

test('a clip is named after the SHA-256 of its bytes', () => {
  const hash = createHash('sha256').update('It was hot.').digest('hex').slice(0, 32);
  assert.equal(content.pages[0].lines.en[0].audio, `crow/${hash}.m4a`);
});

test('covers, titles and answer pictures are in the open folder', () => {
  const { picture, label } = pictureAnswer;
  assert.deepEqual(foldersOf([summary.cover, summary.title.en.audio, picture, label.en.audio]), [
    'catalog',
  ]);
});

test("pages, questions and text answers are in the story's own folder", () => {
  const { prompt, answers } = textQuestion;
  assert.deepEqual(
    foldersOf([content.pages[0].picture, prompt.hi.audio, answers[0].label.hi.audio]),
    ['crow'],
  );
});

test('pages, covers and answer pictures each have their size', async () => {
  assert.equal(await formatOf(content.pages[0].picture), 'webp 1200x900');
  assert.equal(await formatOf(summary.cover), 'webp 800x600');
  assert.equal(await formatOf(pictureAnswer.picture), 'webp 384x384');
});

test('an answer picture stays transparent', async () => {
  assert.equal((await sharp(files.get(pictureAnswer.picture)).stats()).isOpaque, false);
});

test("the right answer's id leads to what the editor marked right", () => {
  const right = textQuestion.answers.find(({ id }) => id === textQuestion.rightAnswerId);
  assert.equal(right.label.en.text, 'Hot');
});

test('the ids and the order of the answers are the same whichever is right', async () => {
  const library = await createLibrary();
  library.replace('stories/crow/quiz.yaml', 'crow, wrong: [moon,', 'moon, wrong: [crow,');
  const [question] = (await buildCrow(library)).content.quizzes['3-5'].questions;
  assert.deepEqual(question.answers, content.quizzes['3-5'].questions[0].answers);
});

test("a picture answer has its picture's id", () => {
  const [{ answers, rightAnswerId }] = content.quizzes['3-5'].questions;
  assert.deepEqual(
    [answers.map(({ id }) => id), rightAnswerId],
    [['crow', 'moon', 'water'], 'crow'],
  );
});

test('a Hindi title and line carry their Latin spelling', () => {
  assert.equal(summary.title.hi.latin, 'Pyaasa kaua');
  assert.equal(content.pages[1].lines.hi[0].latin, 'Usne paani piya.');
});

test("an editor's spelling of a word is used", async () => {
  const library = await createLibrary();
  library.write('spellings.yaml', 'hi: { पानी: pani }');
  assert.equal((await buildCrow(library)).content.pages[1].lines.hi[0].latin, 'Usne pani piya.');
});

test('a line with no translation keeps its place', async () => {
  const library = await createLibrary();
  library.replace('stories/crow/hi.md', 'गर्मी थी।', '-');
  const [first, second] = (await buildCrow(library)).content.pages[0].lines.hi;
  assert.deepEqual([first, second.text], [null, 'काला प्यासी थी।']);
});

test('a redrawn puppet changes only the pages that it is on', async () => {
  const library = await createLibrary();
  library.replace('art/puppets/crow.svg', 'red', 'blue');
  const { pages } = (await buildCrow(library)).content;
  assert.equal(pages[0].picture, content.pages[0].picture);
  assert.notEqual(pages[1].picture, content.pages[1].picture);
});

test('a moved puppet gives the story a new revision', async () => {
  const library = await createLibrary();
  library.replace('stories/crow/scenes.yaml', '600', '300');
  assert.notEqual((await buildCrow(library)).summary.revision, summary.revision);
});

const RESAVES = {
  'a byte-order mark': (text) => `\ufeff${text}`,
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'blank lines and trailing spaces': (text) => `\n${text.replaceAll('\n', ' \n\n')}`,
  'decomposed letters': (text) => text.normalize('NFD'),
};

for (const [name, resave] of Object.entries(RESAVES)) {
  test(`files saved with ${name} give the same story`, async () => {
    const library = await createLibrary();
    const paths = Object.keys(STORY_FILES).map((file) => `stories/crow/${file}`);
    for (const path of [...paths, 'pictures/pictures.yaml', 'art/puppets/crow.svg']) {
      library.write(path, resave(library.read(path)));
    }
    assert.equal((await buildCrow(library)).summary.revision, summary.revision);
  });
}
