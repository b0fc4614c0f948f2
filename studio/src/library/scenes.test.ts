import assert from 'node:assert/strict';
import { test } from 'node:test';
import { problemsAfter } from '../../test/fixtureLibrary.ts';

const FILE = 'stories/crow/scenes.yaml';

test('an unknown backdrop is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'field', 'sea'), [
    `${FILE}:1: Unknown backdrop "sea". Choose from: field.`,
  ]);
});

test('an unknown puppet is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'crow', 'raven'), [
    `${FILE}:7: Unknown puppet "raven". Choose from: crow.`,
  ]);
});

test('an unknown variant is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'face', 'mood'), [
    `${FILE}:9: Unknown crow variant "mood". Choose from: face.`,
  ]);
});

test('an unknown value is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'happy', 'cross'), [
    `${FILE}:9: Unknown crow face "cross". Choose from: calm, happy.`,
  ]);
});

test('an unknown part is reported with the known ones', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'head', 'tail'), [
    `${FILE}:10: Unknown crow part "tail". Choose from: head.`,
  ]);
});

test('a cast member must be a puppet or a prop', async () => {
  assert.deepEqual(await problemsAfter(FILE, 'puppet: crow', ''), [
    `${FILE}:6: "kala" is not valid. Name one puppet or one prop.`,
  ]);
});

test('a story needs a cover', async () => {
  assert.deepEqual(await problemsAfter(FILE, /cover.*/, ''), [`${FILE}:1: "cover" is missing.`]);
});

test('there must be a scene for each page', async () => {
  assert.deepEqual(await problemsAfter(FILE, '  - backdrop: field\n', ''), [
    `${FILE}:2: This has 1 page, but en.md has 2.`,
  ]);
});

test('a broken drawing is reported on its own line', async () => {
  const [problem] = await problemsAfter('art/puppets/crow.svg', '"red"', 'red');
  assert.match(problem, /^art\/puppets\/crow.svg:4: This is not well-formed SVG/);
});
