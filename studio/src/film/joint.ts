import type { Motion } from '@story/core';
import type { Part } from '../art/rig.ts';

/** Pieces that move as one, back to front. They are SVG markup first, and then images. */
export interface Joint<Leaf> {
  motion: Motion;
  part?: Part;
  pieces: (Joint<Leaf> | Leaf)[];
}
