import type { Voice } from '../voices.ts';
import type { Engine } from './engine.ts';
import { espeak } from './espeak.ts';
import { kokoro } from './kokoro.ts';
import { piper } from './piper.ts';

export const ENGINES: Record<Voice['engine'], Engine> = { kokoro, piper, espeak };
