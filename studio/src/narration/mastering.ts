import { clamp } from 'es-toolkit';
import type { Utterance } from './clipStore.ts';
import type { Speech } from './engines/engine.ts';
import { measure, powerRatio, sampleAt } from './levels.ts';

/** Kept around the speech, so that a soft consonant is not cut. */
const MARGIN_MS = 50;
const PAUSE_MS: Record<Utterance['kind'], number> = { line: 700, phrase: 120 };

/** The mean power of speech in every clip, relative to full scale. */
const TARGET_DB = -18;

/** Trims the silence around speech, brings it to the common loudness and adds the pause. */
export function master(speech: Speech, kind: Utterance['kind']): Speech & { durationMs: number } {
  const { startMs, endMs, power } = measure(speech);
  const cutMs = Math.max(0, startMs - MARGIN_MS);
  const durationMs = endMs - cutMs + PAUSE_MS[kind];

  const gain = Math.sqrt(powerRatio(TARGET_DB) / power);
  const kept = speech.samples.slice(sampleAt(speech, cutMs), sampleAt(speech, endMs + MARGIN_MS));
  const samples = new Float32Array(sampleAt(speech, durationMs));
  samples.set(kept.map((sample) => sample * gain));

  const inClip = (ms: number): number => Math.round(clamp(ms, startMs, endMs) - cutMs);
  const words = speech.words.map((word) => ({
    ...word,
    startMs: inClip(word.startMs),
    endMs: inClip(word.endMs),
  }));
  return { ...speech, samples, words, durationMs };
}
