import { uniq } from 'es-toolkit';
import type { MediaPath } from '../media.ts';
import type { Film, FilmPage, Piece } from '../schemas/magic.ts';

export function mediaOfFilm(film: Film): MediaPath[] {
  return uniq(film.pages.flatMap(mediaOfFilmPage));
}

export function mediaOfFilmPage(page: FilmPage): MediaPath[] {
  return uniq(page.layers.flatMap(({ pieces }) => pieces.flatMap(imagesIn)));
}

function imagesIn(piece: Piece): MediaPath[] {
  return 'image' in piece ? [piece.image] : piece.pieces.flatMap(imagesIn);
}
