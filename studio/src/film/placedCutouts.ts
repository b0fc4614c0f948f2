import type { Cutout, Motion, Piece } from '@story/core';
import { placingAt, type Moment } from '@story/core/magic';
import {
  applyToPoints,
  compose,
  identity,
  rotateDEG,
  scale,
  translate,
  type Matrix,
} from 'transformation-matrix';
import type { Point } from '../art/scene.ts';

export interface PlacedCutout extends Cutout {
  matrix: Matrix;
  opacity: number;
}

/** Where the phone's nested views put each image that can be seen at this moment. */
export function placedCutouts(
  pieces: Piece[],
  moment: Moment,
  outer = { matrix: identity(), opacity: 1 },
): PlacedCutout[] {
  return pieces.flatMap((piece) => {
    const matrix = compose(outer.matrix, matrixAt(piece.motion, moment));
    const opacity = outer.opacity * placingAt(piece.motion, moment).opacity;
    if (opacity === 0) return [];
    if ('image' in piece) return { ...piece, matrix, opacity };
    return placedCutouts(piece.pieces, moment, { matrix, opacity });
  });
}

export function matrixAt(motion: Motion, moment: Moment): Matrix {
  const { x, y, size, across, stretch, turn } = placingAt(motion, moment);
  const [pivotX, pivotY] = motion.pivot ?? [0, 0];
  return compose(
    translate(x + pivotX, y + pivotY),
    scale(size * across, size * stretch),
    rotateDEG(turn),
    translate(-pivotX, -pivotY),
  );
}

export function cornersOf({ box, matrix }: PlacedCutout): Point[] {
  const { left, top, width, height } = box;
  const corners = [left, left + width].flatMap((x) =>
    [top, top + height].map((y): Point => [x, y]),
  );
  return applyToPoints(matrix, corners);
}
