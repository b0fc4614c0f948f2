import fc from 'fast-check';
import { parallaxOf, STAGE, viewAt } from './camera.ts';
import { atRest } from './motion.ts';

const UPRIGHT = { width: 390, height: 844 };
const SIDEWAYS = { width: 844, height: 390 };
const WHOLE_STAGE = { x: 600, y: 450, size: 1 };
const ROUNDING = 1e-6;

function viewOf({ shot = WHOLE_STAGE, subject = { x: 600, y: 450 }, moment = atRest(0), frame }) {
  return viewAt({ shot: { start: shot }, subject: { start: subject } }, moment, frame);
}

const between = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const anywhere = { x: between(-500, 1700), y: between(-500, 1400) };
const anyCamera = fc.record({
  shot: fc.record({ ...anywhere, size: between(1, 4) }),
  subject: fc.record({ ...anywhere, size: between(0, 1500) }),
  moment: fc.record({ acted: between(0, 3), told: between(0, 3), seconds: between(0, 600) }),
  frame: fc.record({ width: between(200, 1400), height: between(200, 1400) }),
});

function forAnyCamera(check) {
  fc.assert(
    fc.property(anyCamera, (camera) => check(viewOf(camera), camera.frame)),
    { seed: 3 },
  );
}

test('the view has the shape of the frame', () => {
  forAnyCamera((view, frame) => {
    expect(view.width / view.height).toBeCloseTo(frame.width / frame.height);
  });
});

test('the view never leaves the stage', () => {
  forAnyCamera(({ left, top, width, height }) => {
    const margins = [left, top, STAGE.width - left - width, STAGE.height - top - height];
    expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING);
  });
});

test.each([0.1, -0.04])('the edge of a layer at depth %f never comes into view', (depth) => {
  forAnyCamera((view) => {
    const { x, across } = parallaxOf(depth, view);
    const left = x + (STAGE.width * (1 - across)) / 2;
    const margins = [view.left - left, left + STAGE.width * across - view.left - view.width];
    expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING);
  });
});

test("a frame that fits the editor's shot keeps to it, whoever acts", () => {
  const view = viewOf({
    shot: { x: 400, y: 300, size: 2 },
    subject: { x: 1100, y: 800 },
    frame: STAGE,
  });
  expect([view.left + view.width / 2, view.top + view.height / 2]).toEqual([400, 300]);
});

test('an upright frame moves across to whoever acts', () => {
  const view = viewOf({ subject: { x: 1000, y: 450, size: 250 }, frame: UPRIGHT });
  expect(view.left).toBeLessThan(900);
  expect(view.left + view.width).toBeGreaterThan(1100);
});

test('a sideways frame moves up to whoever acts', () => {
  expect(viewOf({ subject: { x: 600, y: 150, size: 250 }, frame: SIDEWAYS }).top).toBeLessThan(50);
});

test('the camera leans in and back while a line is told again', () => {
  const widthAt = (told) => viewOf({ moment: { acted: 1, told, seconds: 0 }, frame: STAGE }).width;
  expect(widthAt(0.5)).toBeLessThan(widthAt(0));
  expect(widthAt(0.999)).toBeCloseTo(widthAt(0));
});
