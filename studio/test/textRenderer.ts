import type { Renderer } from '../src/narration/renderMissing.ts';
import { writeWithFolders } from './writeWithFolders.ts';

export const CLIP_MS = 1000;

/** Stands in for a speech engine: a clip's bytes are its text. */
export const textRenderer: Renderer = {
  prepare: () => Promise.resolve(),
  render({ file, utterance: { text } }) {
    writeWithFolders(file, text);
    const words = [{ from: 0, to: text.length, startMs: 0, endMs: CLIP_MS }];
    return Promise.resolve({ phonemes: '', durationMs: CLIP_MS, words });
  },
};
