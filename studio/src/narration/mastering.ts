import { clamp, mean, range } from 'es-toolkit';
import type { Utterance } from './clipStore.ts';
import type { Speech } from './engines/engine.ts';

const WINDOW_MS = 10;
/** Kept around the speech, so that a soft consonant is not cut. */
const MARGIN_MS = 30;
const PAUSE_MS: Record<Utterance['kind'], number> = { line: 450, phrase: 120 };

/** The mean power of speech in every clip, relative to full scale. */
const TARGET_DB = -18;
/** Relative to a clip's loudest window: what counts towards its level, and what is heard at all. */
const SPEECH_GATE_DB = -25;
const SILENCE_GATE_DB = -40;

/** Trims the silence around speech, brings it to the common loudness and adds the pause. */
export function master(speech: Speech, kind: Utterance['kind']): Speech & { durationMs: number } {
  const sampleAt = (ms: number): number => Math.round((ms * speech.sampleRate) / 1000);
  const { startMs, endMs, power } = measure(speech);
  const cutMs = Math.max(0, startMs - MARGIN_MS);
  const durationMs = endMs - cutMs + PAUSE_MS[kind];

  const gain = Math.sqrt(powerRatio(TARGET_DB) / power);
  const heard = speech.samples.subarray(sampleAt(cutMs), sampleAt(endMs + MARGIN_MS));
  const samples = new Float32Array(sampleAt(durationMs));
  samples.set(heard.map((sample) => sample * gain));

  const inClip = (ms: number): number => Math.round(clamp(ms, startMs, endMs) - cutMs);
  const words = speech.words.map((word) => ({
    ...word,
    startMs: inClip(word.startMs),
    endMs: inClip(word.endMs),
  }));
  return { ...speech, samples, words, durationMs };
}

function measure(speech: Speech): { startMs: number; endMs: number; power: number } {
  const powers = windowPowers(speech);
  const loudest = Math.max(0, ...powers);
  if (!(loudest > 0)) throw new Error('The voice made no sound.');
  const isHeard = (power: number): boolean => power > loudest * powerRatio(SILENCE_GATE_DB);
  return {
    startMs: powers.findIndex(isHeard) * WINDOW_MS,
    endMs: (powers.findLastIndex(isHeard) + 1) * WINDOW_MS,
    power: mean(powers.filter((power) => power > loudest * powerRatio(SPEECH_GATE_DB))),
  };
}

function windowPowers({ samples, sampleRate }: Speech): number[] {
  const size = (sampleRate * WINDOW_MS) / 1000;
  return range(Math.ceil(samples.length / size)).map((index) => {
    const window = samples.subarray(Math.round(index * size), Math.round((index + 1) * size));
    return window.reduce((energy, sample) => energy + sample ** 2, 0) / size;
  });
}

function powerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}
