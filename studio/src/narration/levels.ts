import { mean, range } from 'es-toolkit';
import type { Speech } from './engines/engine.ts';

const WINDOW_MS = 10;
/** Relative to a clip's loudest window: what counts towards its level, and what is heard at all. */
const SPEECH_GATE_DB = -25;
const SILENCE_GATE_DB = -40;

interface Window {
  startMs: number;
  endMs: number;
  power: number;
}

interface Levels {
  /** When the first sound starts and the last one ends. */
  startMs: number;
  endMs: number;
  /** The mean power of the speech, without its pauses. Full scale is 1. */
  power: number;
  silences: Window[];
}

export function measure(speech: Speech): Levels {
  const windows = windowsOf(speech);
  const loudest = Math.max(...windows.map(({ power }) => power));
  const isHeard = ({ power }: Window): boolean => power > loudest * powerRatio(SILENCE_GATE_DB);
  const first = windows.find(isHeard);
  const last = windows.findLast(isHeard);
  if (!first || !last) throw new Error('The voice made no sound.');
  const spoken = windows.filter(({ power }) => power > loudest * powerRatio(SPEECH_GATE_DB));
  return {
    startMs: first.startMs,
    endMs: last.endMs,
    power: mean(spoken.map(({ power }) => power)),
    silences: windows.filter((window) => !isHeard(window)),
  };
}

export function sampleAt({ sampleRate }: Speech, ms: number): number {
  return Math.round((ms * sampleRate) / 1000);
}

export function powerRatio(decibels: number): number {
  return 10 ** (decibels / 10);
}

function windowsOf(speech: Speech): Window[] {
  const lengthMs = (1000 * speech.samples.length) / speech.sampleRate;
  return range(0, lengthMs, WINDOW_MS).map((startMs) => {
    const endMs = startMs + WINDOW_MS;
    const samples = speech.samples.subarray(sampleAt(speech, startMs), sampleAt(speech, endMs));
    const energy = samples.reduce((total, sample) => total + sample ** 2, 0);
    return { startMs, endMs, power: energy / sampleAt(speech, WINDOW_MS) };
  });
}
