import { LANGUAGES, type Language } from '@story/core';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { Utterance } from '../narration/manifest.ts';
import { LIMITS } from './limits.ts';
import { unknown, type Place } from './problems.ts';
import type { Entry } from './yamlFile.ts';

/** A text in one language, and where the editor wrote it. */
export interface Wording extends Utterance {
  place: Place;
}

const LATIN = { name: 'Latin', letter: /\p{Script=Latin}/u };

const ALPHABETS: Record<Language, { name: string; letter: RegExp }> = {
  en: LATIN,
  hi: { name: 'Devanagari', letter: /\p{Script=Devanagari}/u },
  ta: { name: 'Tamil', letter: /\p{Script=Tamil}/u },
  kn: { name: 'Kannada', letter: /\p{Script=Kannada}/u },
  fr: LATIN,
  es: LATIN,
  de: LATIN,
};

// Digits, punctuation and joiners belong to no script, and any line may quote a Latin word.
const BEYOND_LATIN = /[^\p{Script=Latin}\p{Script=Common}\p{Script=Inherited}]/gu;

const NO_BREAK_SPACE_BETWEEN_WORDS = /(?<![«\d])\u00a0(?=\p{Letter})/gu;
const CONTROL_CHARACTER = /\p{Control}/u;
const LETTER_OR_DIGIT = /[\p{Letter}\p{Number}]/u;

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

const textSchema = z.string('Put quotes around this text.').overwrite(tidyText);

export function nameOf(language: Language): string {
  return languageNames.of(language) ?? language;
}

export function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Joiners stay, and so do the no-break spaces of French punctuation and of numbers. */
export function tidyText(text: string): string {
  return text
    .normalize('NFC')
    .replaceAll(NO_BREAK_SPACE_BETWEEN_WORDS, ' ')
    .replaceAll(/[ \t\r\n]+/g, ' ')
    .trim();
}

export function textProblem(text: string, language: Language): string | null {
  if (text.length > LIMITS.characters) {
    return `Shorten or split this text: it has ${text.length} characters, and the limit is ${LIMITS.characters}.`;
  }
  if (!LETTER_OR_DIGIT.test(text)) return 'This text has no words to say.';
  if (CONTROL_CHARACTER.test(text)) return 'Retype this text: it hides a control character.';
  const { name, letter } = ALPHABETS[language];
  const stray = text.match(BEYOND_LATIN)?.find((character) => !letter.test(character));
  const isOnlyLatin = LATIN.letter.test(text) && !letter.test(text);
  if (!stray && !isOnlyLatin) return null;
  const culprit = stray ? text.split(' ').find((word) => word.includes(stray)) : text;
  return `${nameOf(language)} is written in the ${name} script, but "${culprit}" is not.`;
}

/** Reads a phrase's wordings, which stand side by side under their language codes. */
export function readWordings(entry: Entry, languages: readonly Language[]): Wording[] {
  for (const child of entry.children()) {
    if (!isLanguage(child.key)) child.report(unknown('language', child.key, LANGUAGES));
  }
  return compact(languages.map((language) => readWording(entry.child(language), language)));
}

function readWording(entry: Entry, language: Language): Wording | null {
  if (entry.value === undefined || entry.value === null) {
    entry.report(`The ${nameOf(language)} wording (${language}) is missing.`);
    return null;
  }
  const text = entry.parse(textSchema);
  if (text === null) return null;
  const problem = textProblem(text, language);
  if (problem) entry.report(problem);
  return { language, text, kind: 'phrase', place: entry.place };
}
