import { lettersOf, PLAIN_LETTERS, rewrite, type Rule } from './rules.ts';

const SOUNDS: Rule[] = [
  // Sanscript leaves a nukta in place, after an "a" that a vowel sign should have replaced.
  [/a\u0cbc(?=[āiīuūeēoō]|a[iu])/g, '\u0cbc'],
  [/j(a?)\u0cbc/g, 'z$1'], // zoyaa
  [/ph(a?)\u0cbc/g, 'f$1'], // kaafi
  [/r\u0325/g, 'ru'], // mruga
  [/jñ/g, 'gn'], // gnaana
  [/ṁ(?=[kgcjṭḍtd])/g, 'n'], // ondu, but simha
];

export function spellKannada(word: string): string {
  return rewrite(lettersOf(word, 'kannada'), [...SOUNDS, ...PLAIN_LETTERS]);
}
