import type { Language, WordTiming } from '@story/core';
import type { Voice } from '../voices.ts';
import type { Word } from '../words.ts';

export interface Speech {
  /** Mono, with full scale at 1. */
  samples: Float32Array;
  sampleRate: number;
  /** What the voice was asked to say, kept so that an editor can trace a mispronunciation. */
  phonemes: string;
  words: WordTiming[];
}

export interface Engine {
  /** Puts the voice's files in the cache, so that workers don't each download them. */
  prepare(voice: Voice): Promise<void>;
  speak(words: Word[], voice: Voice, language: Language): Promise<Speech>;
}
