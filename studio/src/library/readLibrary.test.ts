import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLibrary, problemsAfter } from '../../test/fixtureLibrary.ts';

test('one run finds the problems of every file, several in each', async () => {
  const library = await createLibrary();
  library.replace('stories/crow/story.yaml', /moral|free/g, 'other');
  library.replace('stories/crow/scenes.yaml', /happy|head/g, 'other');
  library.replace('stories/crow/quiz.yaml', /right: crow,|deeper: true,/g, '');
  library.remove('pictures/moon.svg');

  const places = (await library.problems()).map((problem) => problem.split(': ')[0]);

  assert.deepEqual(places, [
    'pictures/moon.svg:1',
    'stories/crow/quiz.yaml:2',
    'stories/crow/quiz.yaml:17',
    'stories/crow/scenes.yaml:9',
    'stories/crow/scenes.yaml:10',
    'stories/crow/story.yaml:1',
    'stories/crow/story.yaml:3',
  ]);
});

test('edited lines make their narration stale', async () => {
  assert.deepEqual(await problemsAfter('stories/crow/en.md', /was/g, 'is'), [
    'stories/crow/en.md:3: Run narrate: the English narration is missing or stale on lines 3, 4.',
  ]);
});

test('deleted clips count as missing narration', async () => {
  const library = await createLibrary();
  library.remove('phrases/narration/ta');
  assert.deepEqual(await library.problems(), [
    'phrases/phrases.yaml:1: Run narrate: the Tamil narration is missing or stale on line 1.',
  ]);
});

test('a draft is checked, but needs no narration', async () => {
  const library = await createLibrary();
  library.addStory('raven');
  library.replace('stories/raven/story.yaml', 'theme: moral', 'draft: true');
  assert.deepEqual(await library.problems(), ['stories/raven/story.yaml:1: "theme" is missing.']);
});

test('a phrase needs all seven languages', async () => {
  assert.deepEqual(await problemsAfter('phrases/phrases.yaml', 'fr: Bravo,', ''), [
    'phrases/phrases.yaml:1: The French wording (fr) is missing.',
  ]);
});

test('no story may take the name of the open media folder', async () => {
  const library = await createLibrary();
  library.addStory('catalog');
  await library.narrate();
  assert.deepEqual(await library.problems(), [
    'stories/catalog/story.yaml:1: Rename the folder "catalog". It is reserved for the media that everyone may fetch.',
  ]);
});

test("a story's id has no capitals or spaces", async () => {
  const library = await createLibrary();
  library.addStory('My Story');
  await library.narrate();
  assert.deepEqual(await library.problems(), [
    'stories/My Story/story.yaml:1: Rename the folder "My Story". Use lower-case letters, digits and hyphens.',
  ]);
});

test('checking one story overlooks the others', async () => {
  const library = await createLibrary();
  library.write('stories/raven/en.md', 'Unfinished');
  assert.deepEqual(await library.problems(['crow']), []);
});
