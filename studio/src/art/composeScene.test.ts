import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { BLUE, colourAt, RED, WHITE } from '../../test/colourAt.ts';
import { svg } from '../../test/fixtureFiles.ts';
import { composeScene } from './composeScene.ts';
import { parseDrawing } from './drawing.ts';

/** Points right from its origin, for 100 units. */
const ARM = '<rect y="-10" width="100" height="20" fill="red"/>';
const FACES = `<circle data-when="face: calm" r="90" fill="red"/>
  <circle data-when="face: happy laughing" r="50" fill="blue" display="none"/>`;

function figure(body, placing = {}) {
  const drawing = parseDrawing(svg(body));
  return { drawing, show: {}, turn: {}, at: [600, 450], size: 1, flip: false, tilt: 0, ...placing };
}

function draw(scene) {
  const empty = { backdrop: figure(''), camera: { at: [600, 450], zoom: 1 }, cast: [] };
  return sharp(Buffer.from(composeScene({ ...empty, ...scene })));
}

test('a drawing is scaled about its origin', async () => {
  const image = draw({ cast: [figure(ARM, { at: [100, 100], size: 2 })] });
  assert.equal(await colourAt(image, 290, 100), RED);
  assert.equal(await colourAt(image, 90, 100), WHITE);
});

test('a flipped drawing is tilted before it is mirrored', async () => {
  const image = draw({ cast: [figure(ARM, { flip: true, tilt: 45 })] });
  assert.equal(await colourAt(image, 550, 500), RED);
});

test('a part turns about its pivot and keeps its own transform', async () => {
  const part = `<g data-part="arm" data-pivot="100 0" transform="translate(200 0)">${ARM}</g>`;
  const image = draw({ cast: [figure(part, { turn: { arm: 90 } })] });
  assert.equal(await colourAt(image, 900, 370), RED);
});

test('a variant shows its first value where the scene says nothing', async () => {
  assert.equal(await colourAt(draw({ cast: [figure(FACES)] }), 600, 450), RED);
});

test('the chosen value is drawn, even if the artist left it hidden', async () => {
  const image = draw({ cast: [figure(FACES, { show: { face: 'laughing' } })] });
  assert.equal(await colourAt(image, 600, 450), BLUE);
});

test('a value that is not chosen is left out', async () => {
  const image = draw({ cast: [figure(FACES, { show: { face: 'laughing' } })] });
  assert.equal(await colourAt(image, 670, 450), WHITE);
});

test('a still picture leaves the eyelids out', async () => {
  const eyes = '<circle data-eyes="open" r="9" fill="blue"/><circle data-eyes="blink" r="9"/>';
  assert.equal(await colourAt(draw({ cast: [figure(eyes)] }), 600, 450), BLUE);
});

for (const [layer, colour] of [
  ['sky', RED],
  ['distance', RED],
  ['setting', RED],
  ['glow', BLUE],
  ['foreground', BLUE],
]) {
  test(`the ${layer} layer lies ${colour === RED ? 'behind' : 'in front of'} the cast`, async () => {
    const backdrop = figure(`<g data-layer="${layer}"><circle r="2000" fill="blue"/></g>`);
    assert.equal(await colourAt(draw({ backdrop, cast: [figure(ARM)] }), 650, 450), colour);
  });
}

test('two drawings that use the same ids keep their own colours', async () => {
  const ball = (
    colour,
  ) => `<linearGradient id="base"><stop stop-color="${colour}"/></linearGradient>
    <linearGradient id="fur" href="#base"/><circle r="50" fill="url(#fur)"/>`;
  const image = draw({ cast: [figure(ball('red')), figure(ball('blue'), { at: [100, 100] })] });
  assert.equal(await colourAt(image, 600, 450), RED);
  assert.equal(await colourAt(image, 100, 100), BLUE);
});

test('shapes keep what they inherit from their svg element', async () => {
  const drawing = parseDrawing(svg('<circle r="50"/>', 'viewBox="-50 -50 100 100" fill="blue"'));
  assert.equal(await colourAt(draw({ cast: [figure('', { drawing })] }), 600, 450), BLUE);
});

test('a camera aimed at a corner stays inside the stage', async () => {
  const backdrop = figure('<rect width="600" height="450" fill="blue"/>');
  const image = draw({ backdrop, camera: { at: [0, 0], zoom: 2 } });
  assert.equal(await colourAt(image, 0, 0), BLUE);
  assert.equal(await colourAt(image, 1199, 899), BLUE);
});

test('a still picture shows the resting mouth', async () => {
  const mouths = '<circle data-mouth="rest" r="9" fill="blue"/><circle data-mouth="talk" r="9"/>';
  assert.equal(await colourAt(draw({ cast: [figure(mouths)] }), 600, 450), BLUE);
});

test('a still picture leaves a hidden member out', async () => {
  assert.equal(await colourAt(draw({ cast: [figure(ARM, { hidden: true })] }), 650, 450), WHITE);
});
