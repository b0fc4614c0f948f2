import type { FilmPage, Motion, Piece } from '@story/core';
import { atRest, placingAt } from '@story/core/magic';
import { cloneDeepWith, omitBy, round } from 'es-toolkit';
import { isEmpty } from 'es-toolkit/compat';

const DECIMALS = 3;
const UNMOVED = placingAt({}, atRest(0));

/** Every piece is a view on the phone, so a joint that does nothing of its own is left out. */
export function condensePieces(pieces: Piece[]): Piece[] {
  return pieces.flatMap((piece): Piece[] => {
    const motion = condenseMotion(piece.motion);
    if ('image' in piece) return [{ ...piece, motion }];
    const inner = condensePieces(piece.pieces);
    const [first, second] = inner;
    if (!first || isEmpty(motion)) return inner;
    return !second && isEmpty(first.motion) ? [{ ...first, motion }] : [{ motion, pieces: inner }];
  });
}

/** Leaves out all that goes without saying. */
export function condenseMotion({ pivot, start = {}, moves, swings }: Motion): Motion {
  const unusual = omitBy(start, (value, channel) => value === UNMOVED[channel]);
  const motion: Motion = omitBy({ start: unusual, moves, swings }, (value) => isEmpty(value));
  if (pivot && !isEmpty(motion)) motion.pivot = pivot;
  return cloneDeepWith(motion, (value) =>
    typeof value === 'number' ? round(value, DECIMALS) : undefined,
  );
}

/** Neighbours at one depth move together, so they become one layer. */
export function condenseLayers(layers: FilmPage['layers']): FilmPage['layers'] {
  const condensed: FilmPage['layers'] = [];
  for (const layer of layers) {
    const pieces = condensePieces(layer.pieces);
    const last = condensed.at(-1);
    if (last?.depth === layer.depth) last.pieces.push(...pieces);
    else if (pieces.length > 0) condensed.push({ ...layer, pieces });
  }
  return condensed;
}
