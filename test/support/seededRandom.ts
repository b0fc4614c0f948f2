import { createHash } from 'node:crypto';
import type { Random } from '@story/core';

/** Like `Math.random`, but the same numbers for the same seed. */
export function seededRandom(seed: number): Random {
  let draws = 0;
  return () => createHash('sha256').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
}
