import type { Language } from '@story/core';
import { LIMITS } from '../library/limits.ts';

const BREAK_AFTER_A_WORD = /(?<=[\p{Letter}\p{Mark}\p{Number}\p{Join_Control}])\n/gu;

/**
 * Storybooks were taken from laid-out books, so a row may stop in mid-sentence or hold a whole
 * paragraph. A line of ours is one clip, which should do neither.
 */
export function reflow(rows: string[], language: Language): string[] {
  const sentences = new Intl.Segmenter(language, { granularity: 'sentence' });
  const lines = rows.join('\n').replace(BREAK_AFTER_A_WORD, ' ').split('\n');
  return lines.flatMap((line) =>
    line.length > LIMITS.characters
      ? Array.from(sentences.segment(line), ({ segment }) => segment.trim())
      : line,
  );
}
