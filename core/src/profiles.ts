import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { LanguagePair } from './languages.ts';
import { MAX_NAME_LENGTH } from './limits.ts';

export const OLDEST_AGE = 17;

/** A new profile has no limit, no bedtime and no extra help. */
export const NO_RULES = {
  dailyLimitMinutes: null,
  bedtime: null,
  growsSecondLanguage: false,
  showsLatinSpelling: false,
};

// One letter can carry any number of combining marks, so letters alone do not bound the size.
const MAX_CODE_UNITS_PER_LETTER = 12;

export function tidyName(typed: string): string {
  return typed
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

export function nameProblem(tidied: string): 'name-missing' | 'name-too-long' | null {
  if (tidied === '') return 'name-missing';
  if (tidied.length > MAX_NAME_LENGTH * MAX_CODE_UNITS_PER_LETTER) return 'name-too-long';
  return countGraphemes(tidied) > MAX_NAME_LENGTH ? 'name-too-long' : null;
}

export function isChildsBirthYear(birthYear: number, currentYear: number): boolean {
  return birthYear <= currentYear && birthYear >= currentYear - OLDEST_AGE;
}

export function repeatsLanguage({ primary, second }: LanguagePair): boolean {
  return primary === second;
}
