import type { Line } from '../schemas/stories.ts';

/** How many of a line's words have begun. The last of them stays lit until the next begins. */
export function wordsBegun(line: Line, positionMs: number): number {
  return line.words.filter((word) => word.startMs <= positionMs).length;
}
