import assert from 'node:assert/strict';
import { test } from 'node:test';
import { atRest, mediaOfFilmPage, viewAt } from '@story/core/magic';
import { range } from 'es-toolkit';
import { BLUE, colourAt, RED, WHITE } from '../../test/colourAt.ts';
import { filmedPage } from '../../test/filmedPage.ts';

const BIRD = 'bird: { puppet: bird, at: [600, 450] }';
const BALL = 'ball: { prop: ball, at: [200, 700] }';
const [EYE, MOUTH, WING_TIP] = [
  [600, 350],
  [600, 390],
  [790, 450],
];

/** The colours that one spot takes while the story stands still and the clock runs on. */
async function coloursAt({ frameAt }, spot, position, forSeconds = 1) {
  const times = range(forSeconds * 8).map((eighth) => 1 + eighth / 8);
  const frames = times.map((seconds) => frameAt({ ...position, seconds }));
  return new Set(await Promise.all(frames.map((frame) => colourAt(frame, ...spot))));
}

test('a member that has settled is drawn as in the still picture', async () => {
  const { still, frameAt } = await filmedPage(
    'bird: { puppet: bird, at: [500, 400], size: 1.5, flip: true, tilt: 20, turn: { tail: 50, near-wing: -30 } }',
    'start: { bird: { at: [0, 0], flip: false, turn: { tail: 0 } } }, line 1: [bird: settle]',
  );
  const pictured = await still.raw().toBuffer();
  const filmed = await frameAt(atRest(1)).raw().toBuffer();
  // Edges are smoothed a little differently.
  assert.ok(pictured.every((value, index) => Math.abs(value - filmed[index]) < 32));
});

test('the first frame is as the start says', async () => {
  const { frameAt } = await filmedPage(
    BALL,
    'start: { ball: { at: [900, 100] } }, line 1: [ball: settle]',
  );
  assert.equal(await colourAt(frameAt(atRest(0)), 900, 100), RED);
});

test('beats share their line by their lengths', async () => {
  const beats = '{ ball: { move: [900, 700] }, length: 3 }, ball: { move: [900, 100] }';
  const { frameAt } = await filmedPage(BALL, `line 1: [${beats}]`);
  assert.equal(await colourAt(frameAt(atRest(0.75)), 900, 700), RED);
});

test('what is thrown goes in an arc', async () => {
  const { frameAt } = await filmedPage(BALL, 'line 1: [ball: { jump: [600, 700] }]');
  assert.equal(await colourAt(frameAt(atRest(0.5)), 400, 530), RED);
});

test('a variant changes on its own line and no sooner', async () => {
  const { frameAt } = await filmedPage(
    BALL,
    'line 1: [ball: pulse], line 2: [ball: { show: { colour: blue } }]',
  );
  assert.equal(await colourAt(frameAt(atRest(1)), 200, 700), RED);
  assert.equal(await colourAt(frameAt(atRest(2)), 200, 700), BLUE);
});

test('a hidden member is seen once it appears', async () => {
  const { frameAt } = await filmedPage(
    'ball: { prop: ball, at: [200, 700], hidden: true }',
    'line 1: [ball: appear, ball: settle]',
  );
  assert.equal(await colourAt(frameAt(atRest(0)), 200, 700), WHITE);
  assert.equal(await colourAt(frameAt(atRest(1)), 200, 700), RED);
});

test('a member may appear and vanish within one beat', async () => {
  const { frameAt } = await filmedPage(
    'ball: { prop: ball, at: [200, 700], hidden: true }',
    'line 1: [ball: { appear, vanish }]',
  );
  assert.equal(await colourAt(frameAt(atRest(0.5)), 200, 700), RED);
  assert.equal(await colourAt(frameAt(atRest(1)), 200, 700), WHITE);
});

test('a load goes wherever the part that carries it goes', async () => {
  const { frameAt } = await filmedPage(
    `bird: { puppet: bird, at: [600, 450], flip: true, turn: { near-wing: 90 } },
     ball: { prop: ball, at: [600, 650], on: bird.near-wing }`,
    'line 1: [bird: { move: [500, 300], turn: { near-wing: 0 } }]',
  );
  assert.equal(await colourAt(frameAt(atRest(1)), 300, 320), RED);
});

test('parts that do not move on a page stay in one image', async () => {
  const resting = await filmedPage(BIRD, 'line 1: [bird: nod]');
  const waving = await filmedPage(BIRD, 'line 1: [bird: { wave: tail }]');
  assert.equal(mediaOfFilmPage(resting.page).length, mediaOfFilmPage(waving.page).length - 1);
});

test('a puppet blinks without being told to', async () => {
  const film = await filmedPage(BIRD, 'line 1: [bird: nod]');
  assert.deepEqual(await coloursAt(film, EYE, atRest(1), 5), new Set([BLUE, RED]));
});

test('a speaker talks again when the line is told again', async () => {
  const film = await filmedPage(BIRD, 'line 1: [bird: talk]');
  assert.deepEqual(await coloursAt(film, MOUTH, { acted: 1, told: 0.5 }), new Set([BLUE, RED]));
});

test('a speaker is silent in the pause between two lines', async () => {
  const film = await filmedPage(BIRD, 'line 1: [bird: talk], line 2: [bird: talk]');
  assert.deepEqual(await coloursAt(film, MOUTH, atRest(1)), new Set([BLUE]));
});

test('a bird with spread wings hovers after its flight', async () => {
  const film = await filmedPage(BIRD, 'line 1: [bird: { fly, show: { wings: spread } }]');
  assert.ok((await coloursAt(film, WING_TIP, atRest(1))).has(WHITE));
});

test('a bird that has folded its wings keeps them still', async () => {
  const beats = 'bird: { fly, show: { wings: spread } }, bird: { show: { wings: folded } }';
  const film = await filmedPage(BIRD, `line 1: [${beats}]`);
  assert.deepEqual(await coloursAt(film, WING_TIP, atRest(1)), new Set([BLUE]));
});

test('an upright phone looks at whoever is named first in a beat', async () => {
  const { page } = await filmedPage(
    `${BIRD}, ${BALL}`,
    'line 1: [{ ball: pulse, bird: nod }], line 2: [{ bird: nod, ball: pulse }]',
  );
  const seenAfter = (lines) => {
    const { left, width } = viewAt(page, atRest(lines), { width: 390, height: 844 });
    return [200, 600].filter((x) => x > left && x < left + width);
  };
  assert.deepEqual([seenAfter(1), seenAfter(2)], [[200], [600]]);
});
