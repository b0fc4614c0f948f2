import { minBy } from 'es-toolkit';
import type { Speech } from './engines/engine.ts';
import { measure, sampleAt } from './levels.ts';
import type { Word } from './words.ts';

const SENTENCE_MARKS = new Set(['.', '!', '?', '…']);
const ADDED_PAUSE_MS = 300;

/**
 * Voices hurry from one sentence into the next, and slowing them further would make each word drag.
 * So a child gets the extra time between sentences.
 */
export function lengthenPauses(speech: Speech, words: Word[]): Speech {
  return words.filter(({ mark }) => SENTENCE_MARKS.has(mark)).reduce(pauseAfter, speech);
}

function pauseAfter(speech: Speech, word: Word): Speech {
  const before = speech.words.find(({ from }) => from === word.from);
  const after = speech.words.find(({ from }) => from > word.from);
  if (!before || !after) return speech;
  const silences = measure(speech).silences.filter(
    ({ startMs }) => startMs >= before.endMs && startMs <= after.startMs,
  );
  const quietest = minBy(silences, ({ power }) => power);
  // Where the voice runs on without a break, a cut would be heard.
  if (!quietest) return speech;

  const words = speech.words.map((timing) => {
    const delayMs = timing.from > word.from ? ADDED_PAUSE_MS : 0;
    return { ...timing, startMs: timing.startMs + delayMs, endMs: timing.endMs + delayMs };
  });
  return { ...speech, samples: withSilenceAt(speech, quietest.startMs), words };
}

function withSilenceAt(speech: Speech, atMs: number): Float32Array {
  const cut = sampleAt(speech, atMs);
  const added = sampleAt(speech, ADDED_PAUSE_MS);
  const samples = new Float32Array(speech.samples.length + added);
  samples.set(speech.samples.subarray(0, cut));
  samples.set(speech.samples.subarray(cut), cut + added);
  return samples;
}
