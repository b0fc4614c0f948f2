import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFilmedLibrary, problemsAfter } from '../../test/fixtureLibrary.ts';

const FILE = 'stories/crow/scenes.yaml';

async function reportAfter(old, replacement) {
  const library = await createFilmedLibrary();
  library.replace(FILE, old, replacement);
  return (await library.problems()).join('\n').replaceAll(`${FILE}:`, '');
}

test('an unknown actor is reported with the known ones', async () => {
  assert.equal(
    await reportAfter('kala: nod', 'kali: nod'),
    '17: Unknown actor "kali". Choose from: kala, backdrop, camera.',
  );
});

test('an unknown action is reported with the known ones', async () => {
  assert.match(
    await reportAfter('nod', 'dance'),
    /^17: Unknown action "dance". Choose from: move, walk,/,
  );
});

test('a turn of an unknown part is reported', async () => {
  assert.equal(
    await reportAfter('head', 'tail'),
    '12: Unknown kala part "tail". Choose from: head.',
  );
});

test('a wave of an unknown part is reported', async () => {
  assert.equal(
    await reportAfter('nod', '{ wave: tail }'),
    '17: Unknown kala part "tail". Choose from: head.',
  );
});

test('a change to an unknown value is reported', async () => {
  assert.equal(
    await reportAfter('calm', 'cross'),
    '12: Unknown kala face "cross". Choose from: calm, happy.',
  );
});

test('a gesture takes no value', async () => {
  assert.equal(
    await reportAfter('nod', '{ nod: false }'),
    '17: Write "nod" alone, without a value.',
  );
});

test('an action that needs a value is refused without one', async () => {
  assert.equal(await reportAfter('nod', 'wave'), '17: "wave" is missing.');
});

test('no one goes in two ways at once', async () => {
  assert.equal(await reportAfter('walk', 'walk, fly'), '10: Choose one of "walk" and "fly".');
});

test('a line on which only the camera moves is reported', async () => {
  assert.equal(
    await reportAfter('kala: nod', 'camera: { zoom: 2 }'),
    '16: Nothing happens on line 1. Let someone do what the line says.',
  );
});

test('a film cannot have more lines than its page', async () => {
  assert.equal(
    await reportAfter('nod', 'nod\n      line 2: [kala: nod]'),
    "15: This page's film has 2 lines, but en.md has 1.",
  );
});

test('a line cannot be skipped', async () => {
  assert.equal(await reportAfter('line 2', 'line 3'), '11: Expected "line 2" here, not "line 3".');
});

test('once one page has a film, every page needs one', async () => {
  assert.equal(
    await reportAfter(/film:\s+line 1:\s+- kala: nod/, ''),
    "13: This page's film has 0 lines, but en.md has 1.",
  );
});

test('a member cannot carry itself', async () => {
  assert.match(
    await reportAfter('puppet: crow', 'puppet: crow, on: kala'),
    /^5: Unknown carrier "kala"/m,
  );
});

for (const mark of ['motion', 'layer', 'eyes', 'mouth']) {
  test(`a misspelt data-${mark} is reported`, async () => {
    const [problem] = await problemsAfter('art/puppets/crow.svg', '<g', `<g data-${mark}="wiggle"`);
    assert.ok(problem.includes(`crow.svg:2: Unknown ${mark} "wiggle". Choose from:`), problem);
  });
}
