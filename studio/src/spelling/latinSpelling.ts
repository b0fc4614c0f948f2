import type { Language, Localized } from '@story/core';
import { upperFirst } from 'es-toolkit';
import { DANDA } from './danda.ts';
import { spellHindi } from './hindi.ts';
import { spellKannada } from './kannada.ts';
import { spellTamil } from './tamil.ts';

/** An editor's spellings, by word, for where the rules go wrong. */
export type Corrections = ReadonlyMap<string, string>;

interface Speller {
  words: RegExp;
  spell: (word: string, textAfter: string) => string;
}

const SPELLERS: Localized<Speller> = {
  hi: { words: /\p{Script=Devanagari}+/gu, spell: spellHindi },
  ta: { words: /\p{Script=Tamil}+/gu, spell: spellTamil },
  kn: { words: /\p{Script=Kannada}+/gu, spell: spellKannada },
};

export const SPELT_LANGUAGES = Object.keys(SPELLERS);

const FULL_STOP = new RegExp(` ?${DANDA}`, 'g');
const DIACRITIC = /\p{Mark}/gu;

// After a quoted question or cry the sentence usually goes on: “Paani!” usne kaha.
const SENTENCE_START = /(?:^|[!?] |[!?][”’"'] [“‘"']|\.[”’"']? )[\p{Punctuation} ]*$/u;

/** The text as people would type it in a chat. Undefined for a language in the Latin script. */
export function latinSpelling(
  text: string,
  language: Language,
  corrections: Corrections,
): string | undefined {
  const speller = SPELLERS[language];
  if (!speller) return undefined;
  const plain = withoutJoiners(text).replace(FULL_STOP, '.');
  return plain.replace(speller.words, (word: string, offset: number) => {
    const textAfter = plain.slice(offset + word.length);
    const spelt = corrections.get(word) ?? withoutDiacritics(speller.spell(word, textAfter));
    return SENTENCE_START.test(plain.slice(0, offset)) ? upperFirst(spelt) : spelt;
  });
}

/** The words that are spelt one by one, and so can be corrected. */
export function wordsToSpell(text: string, language: Language): string[] {
  const speller = SPELLERS[language];
  return (speller && withoutJoiners(text).match(speller.words)) ?? [];
}

function withoutJoiners(text: string): string {
  return text.replace(/\p{Join_Control}/gu, '');
}

function withoutDiacritics(text: string): string {
  return text.normalize('NFD').replace(DIACRITIC, '');
}
