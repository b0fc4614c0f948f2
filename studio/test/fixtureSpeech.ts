import type { WordTiming } from '@story/core';
import type { Speech } from '../src/narration/engines/engine.ts';

type Stretch = [lengthMs: number, level: number];

/** A steady sound for each stretch, at one sample a millisecond, so that an index is a time. */
export function speechOf(stretches: Stretch[], words: WordTiming[] = []): Speech {
  const levels = stretches.flatMap(([lengthMs, level]) => Array<number>(lengthMs).fill(level));
  return { samples: Float32Array.from(levels), sampleRate: 1000, phonemes: '', words };
}
