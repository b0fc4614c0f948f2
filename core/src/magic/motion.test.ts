import { range } from 'es-toolkit';
import { atRest, placingAt } from './motion.ts';

const STEP = { channel: 'x', by: 100, from: 1, to: 2, curve: 'steady' };
const SWAY = { channel: 'turn', by: 10, wave: 'sine', period: 4 };

test('a piece is at its start until its move begins, and stays where the move ends', () => {
  const motion = { start: { x: 20 }, moves: [STEP] };
  expect([0, 1, 1.5, 2, 3].map((lines) => placingAt(motion, atRest(lines)).x)).toEqual([
    20, 20, 70, 120, 120,
  ]);
});

test('moves that overlap add up', () => {
  expect(placingAt({ moves: [STEP, { ...STEP, by: -40 }] }, atRest(1.5)).x).toBe(30);
});

test('an arc comes back to where it began', () => {
  const motion = { moves: [{ ...STEP, curve: 'arc' }] };
  expect([1, 1.5, 2].map((lines) => placingAt(motion, atRest(lines)).x)).toEqual([0, 100, 0]);
});

test('a fall gathers speed', () => {
  expect(placingAt({ moves: [{ ...STEP, curve: 'falling' }] }, atRest(1.5)).x).toBe(25);
});

test('a swing follows the clock while the story stands still', () => {
  const turnAt = (seconds) => placingAt({ swings: [SWAY] }, { ...atRest(1), seconds }).turn;
  expect([turnAt(1), turnAt(3)]).toEqual([10, -10]);
});

test('nothing is in mid-swing at rest', () => {
  expect(placingAt({ swings: [{ ...SWAY, phase: 0.25 }] }, atRest(1)).turn).toBe(0);
});

test('when a line is told again, a gesture is made again and a stride is not', () => {
  const retold = { acted: 1, told: 0.5, seconds: 1 };
  const turnOf = (isGesture) =>
    placingAt({ swings: [{ ...SWAY, during: { from: 0, to: 1, isGesture } }] }, retold).turn;
  expect([turnOf(true), turnOf(false)]).toEqual([10, 0]);
});

test.each(['blink', 'chatter'])('a %s shows a piece wholly or not at all', (wave) => {
  const motion = {
    start: { opacity: 0 },
    swings: [{ channel: 'opacity', by: 1, wave, period: 1 }],
  };
  const opacities = range(300).map(
    (tick) => placingAt(motion, { ...atRest(0), seconds: tick / 100 }).opacity,
  );
  expect(new Set(opacities)).toEqual(new Set([0, 1]));
});
