import { STAGE, type Moment } from '@story/core/magic';
import { invariant } from 'es-toolkit';
import { rasterize } from '../src/art/picture.ts';
import { openArt } from '../src/library/art.ts';
import { storyFolder } from '../src/library/folders.ts';
import { Problems } from '../src/library/problems.ts';
import { readScenes } from '../src/library/scenes.ts';
import { pictureOfView, sketchFilmPage } from '../src/preview/filmFrames.ts';
import { svg } from './fixtureFiles.ts';
import { createLibrary } from './fixtureLibrary.ts';

/** Its wing points right for 200 units, and its tail, which is drawn mirrored, points left. */
const BIRD = svg(
  `<linearGradient id="feathers"><stop stop-color="blue"/></linearGradient>
  <g data-part="near-wing" data-pivot="0 0" fill="url(#feathers)">
    <rect data-when="wings: folded spread" y="-10" width="200" height="20"/>
  </g>
  <g transform="scale(-2 2)">
    <rect data-part="tail" data-pivot="0 0" y="-5" width="100" height="10" fill="red"/>
  </g>
  <g data-part="head" data-pivot="0 0" transform="translate(0 -100)">
    <circle data-eyes="open" r="12" fill="blue"/>
    <circle data-eyes="blink" r="12" fill="red" display="none"/>
    <circle data-mouth="rest" cy="40" r="12" fill="blue"/>
    <circle data-mouth="talk" cy="40" r="12" fill="red"/>
  </g>`,
  'viewBox="-200 -200 400 400"',
);

const BALL = svg(
  `<linearGradient id="feathers"><stop stop-color="red"/></linearGradient>
  <circle data-when="colour: red" r="30" fill="url(#feathers)"/>
  <circle data-when="colour: blue" r="30" fill="blue"/>`,
  'viewBox="-30 -30 60 60"',
);

/** One page on a white field, from the YAML of its cast and film. It may cast a bird and a ball. */
export async function filmedPage(cast: string, film: string) {
  const library = await createLibrary();
  library.write('art/puppets/bird.svg', BIRD);
  library.write('art/props/ball.svg', BALL);
  const scene = `{ backdrop: field, cast: { ${cast} }, film: { ${film} } }`;
  library.write('stories/crow/scenes.yaml', `{ cover: { backdrop: field }, pages: [${scene}] }`);

  const problems = new Problems();
  const art = openArt(library.folder, problems);
  const [read] = problems.refuseOr(
    readScenes(storyFolder(library.folder, 'crow'), art, problems),
  ).pages;
  invariant(read?.script, 'The page has no film.');
  const page = await sketchFilmPage(read.script);
  return {
    page,
    still: rasterize(read.picture),
    /** The whole stage, without the camera. */
    frameAt: (moment: Moment) =>
      rasterize(pictureOfView(page, moment, { left: 0, top: 0, ...STAGE })),
  };
}
