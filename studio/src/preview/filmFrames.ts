import type { Box, FilmPage } from '@story/core';
import { parallaxOf, STAGE, type Moment } from '@story/core/magic';
import { compose, scale, toSVG, translate } from 'transformation-matrix';
import type { Picture } from '../art/picture.ts';
import { cachedBox } from '../build/pictureCache.ts';
import type { Scissors } from '../film/cutOut.ts';
import { cutFilmPage } from '../film/filmPage.ts';
import { placedCutouts } from '../film/placedCutouts.ts';
import { pictureOfScrap } from '../film/scrap.ts';
import type { FilmScript } from '../film/script.ts';
import { hashOf } from '../hash.ts';
import { BUILD_CACHE } from '../paths.ts';

const ID_OR_REFERENCE = /\sid="|url\(\s*(?:'|&quot;)?#|href="#/g;

/** Encoding images is slow, so a sketch keeps each piece's markup in the place of its file. */
const keepMarkup: Scissors = async (scrap) => {
  const box = await cachedBox(BUILD_CACHE, scrap);
  // Two drawings may both call a gradient "fur".
  return (
    box && {
      box,
      image: scrap.markup.replaceAll(ID_OR_REFERENCE, `$&scrap${hashOf(scrap.markup)}-`),
    }
  );
};

export function sketchFilmPage(script: FilmScript): Promise<FilmPage> {
  return cutFilmPage(script, keepMarkup);
}

/** What a phone shows of a sketched page. */
export function pictureOfView(sketch: FilmPage, moment: Moment, view: Box): Picture {
  const cutouts = sketch.layers.flatMap(({ depth, pieces }) => {
    const { x, across } = parallaxOf(depth, view);
    const matrix = compose(translate(x, 0), scale(across, 1, STAGE.width / 2, 0));
    return placedCutouts(pieces, moment, { matrix, opacity: 1 });
  });
  const groups = cutouts.map(
    ({ image, matrix, opacity }) =>
      `<g transform="${toSVG(matrix)}" opacity="${opacity}">${image}</g>`,
  );
  return pictureOfScrap(groups.join(''), view, 1);
}
