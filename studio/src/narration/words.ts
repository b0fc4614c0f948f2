import type { Language } from '@story/core';
import { escapeRegExp } from 'es-toolkit';
import { DANDA } from '../spelling/danda.ts';
import { ABBREVIATIONS } from './abbreviations.ts';

export interface Word {
  /** Equal to `line.slice(from, to)`. */
  text: string;
  from: number;
  to: number;
  /** What is read aloud for it: "zum Beispiel" for "z. B.". */
  spoken: string;
  /** The punctuation that is heard after the word, as a pause or a tune. Empty if there is none. */
  mark: string;
}

// Indic scripts put vowel signs and zero-width joiners inside words.
const WORD_CHARACTER = String.raw`[\p{L}\p{N}\p{M}\p{Join_Control}]`;
const LETTERS = String.raw`[\p{L}\p{N}]${WORD_CHARACTER}*`;
const DIGIT_SEPARATOR = String.raw`(?<=\p{Nd})(?:[.,:](?=\p{Nd})|\s(?=\d{3}(?!\d)))`;
const LINKED_LETTERS = `${LETTERS}(?:(?:['’‑-]|${DIGIT_SEPARATOR})${LETTERS})*`;
const INITIALS = String.raw`\p{Script=Latin}\.(?:\s?\p{Script=Latin}\.)+`;
const PRICE = String.raw`\p{Currency_Symbol}(?=\p{Nd})${LINKED_LETTERS}`;
const SPOKEN_SIGN = String.raw`[%&+=°\p{Currency_Symbol}]`;

/** "l’oiseau", "well-known", "1 000", "z. B." and "$5" are one word each. */
export function splitWords(line: string, language: Language): Word[] {
  const matches = [...line.matchAll(wordPattern(language))];
  return matches.map(({ 0: text, index: from }, position) => {
    const to = from + text.length;
    const next = matches[position + 1];
    // Titles and answers have no full stop, and without one a voice breaks off in mid-air.
    const mark = markIn(line.slice(to, next?.index)) ?? (next ? '' : '.');
    return { text, from, to, spoken: spokenForm(text, language), mark };
  });
}

function wordPattern(language: Language): RegExp {
  const abbreviations = Object.keys(ABBREVIATIONS[language]).map(
    (abbreviation) => `${escapeRegExp(abbreviation).replaceAll(' ', '\\s?')}(?!${WORD_CHARACTER})`,
  );
  const kinds = [...abbreviations, INITIALS, PRICE, LINKED_LETTERS, SPOKEN_SIGN];
  return new RegExp(kinds.join('|'), 'gu');
}

function spokenForm(text: string, language: Language): string {
  const [, currency, amount] = text.match(/^(\p{Currency_Symbol})(.+)/u) ?? [];
  if (currency && amount) return `${withoutSpaces(amount)} ${spokenForm(currency, language)}`;
  const abbreviation = Object.entries(ABBREVIATIONS[language]).find(
    ([short]) => withoutSpaces(short) === withoutSpaces(text),
  );
  return abbreviation?.[1] ?? withoutSpaces(text);
}

function withoutSpaces(text: string): string {
  return text.replaceAll(/\s/g, '');
}

function markIn(gap: string): string | undefined {
  const plain = gap.replace('...', '…').replace(new RegExp(DANDA), '.');
  const hasDash = /[—–()-]/.test(gap);
  return plain.match(/[,.;:!?…]/)?.[0] ?? (hasDash ? '—' : undefined);
}
