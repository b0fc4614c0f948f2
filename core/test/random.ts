import fc from 'fast-check';
import type { Random } from '../src/index.ts';

/** Stands in for `Math.random` in a property. */
export const anyRandom: fc.Arbitrary<Random> = fc
  .infiniteStream(fc.noBias(fc.nat(999_999)))
  .map((numbers) => () => numbers.next().value / 1_000_000);
