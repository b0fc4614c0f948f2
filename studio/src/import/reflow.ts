import type { Language } from '@story/core';
import { LIMITS } from '../library/limits.ts';
import { splitWords } from '../narration/words.ts';
import { DANDA } from '../spelling/danda.ts';

const BREAK_AFTER_A_WORD = /(?<=[\p{Letter}\p{Mark}\p{Number}\p{Join_Control}])\n/gu;
/** With any closing quotation marks, of which the French one stands apart. */
const SENTENCE_END = new RegExp(String.raw`(?:[.!?…]|${DANDA})+\p{Quotation_Mark}*(?:\s»)?\s`, 'u');
/** "J. Bose" and "am 3. Mai" go on after their full stop. */
const INITIAL_OR_ORDINAL = /^(?:\p{Uppercase}|\d{1,2})$/u;

/**
 * Storybooks were taken from laid-out books, so a row may stop in mid-sentence or hold a whole
 * paragraph. A line of ours is one clip, which should do neither.
 */
export function reflow(rows: string[], language: Language): string[] {
  const lines = rows.join('\n').replace(BREAK_AFTER_A_WORD, ' ').split('\n');
  return lines.flatMap((line) =>
    line.length > LIMITS.characters ? sentencesOf(line, language) : line,
  );
}

/** Cuts only between the narrator's words, each of which holds its abbreviation's full stops. */
function sentencesOf(paragraph: string, language: Language): string[] {
  const words = splitWords(paragraph, language);
  const cuts = words.flatMap((word, index) => {
    const next = words[index + 1];
    if (!next || /^\p{Lowercase}/u.test(next.text) || INITIAL_OR_ORDINAL.test(word.text)) return [];
    const end = SENTENCE_END.exec(paragraph.slice(word.to, next.from));
    return end ? word.to + end.index + end[0].length : [];
  });
  return [0, ...cuts].map((start, index) => paragraph.slice(start, cuts[index]).trim());
}
