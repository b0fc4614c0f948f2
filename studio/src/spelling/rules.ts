import Sanscript from '@indic-transliteration/sanscript';

/** A pattern, and what takes its place. */
export type Rule = [RegExp, string];

export const VOWEL = '[aāiīuūeēêoōô]';

/** Letter for letter in ISO 15919, where कमल is "kamala". A language's rules start from there. */
export function lettersOf(word: string, script: 'devanagari' | 'tamil' | 'kannada'): string {
  return Sanscript.t(word, script, 'iso');
}

export function rewrite(text: string, rules: Rule[]): string {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** What people type for the letters that a keyboard lacks. */
export const PLAIN_LETTERS: Rule[] = [
  [/ā/g, 'aa'],
  [/ī/g, 'ee'],
  [/ū/g, 'oo'],
  [/[śṣ]/g, 'sh'],
  [/c(?!c)/g, 'ch'],
  [/cchh/g, 'cch'],
];
