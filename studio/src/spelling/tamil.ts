import { lettersOf, PLAIN_LETTERS, rewrite, VOWEL, type Rule } from './rules.ts';

// One Tamil letter stands for k, kh, g and gh, and Sanscript names it by the last of these.
const STOPS: Rule[] = [
  [/gh/g, 'k'],
  [/jh/g, 'c'],
  [/ḍh/g, 'ṭ'],
  [/dh/g, 't'],
  [/bh/g, 'p'],
];

const SOUNDS: Rule[] = [
  [/ḥp/g, 'f'], // fon
  [/ḥj/g, 'z'], // zoyaa
  [voiced('k'), 'g'], // kaagam
  [voiced('ṭ'), 'ḍ'], // kaadu
  [voiced('t'), 'dh'], // adhu
  [voiced('p'), 'b'], // thambi
  [/t+/g, 'th'], // thaathaa
  [/^ñ/, 'gn'], // gnaanam
  [/ñ[cj]?/g, 'nj'], // panju
  [/(?<![cṭṟ])c(?!c)/g, 's'], // pasi
  [/cc/g, 'c'], // pachai
  [/ṉṟ/g, 'ndr'], // nandri
  [/ṟṟ/g, 'tr'], // kaatru
  [/ḻ/g, 'zh'], // vazhi
  [/ṅ$/, 'ng'], // ding
  [/(?<=[āeēoō])y$/, 'i'], // naai
];

const FINAL_STOP = /([கசதப])்$/;

export function spellTamil(word: string, textAfter: string): string {
  const letters = lettersOf(withoutSandhi(word, textAfter), 'tamil');
  return rewrite(letters, [...STOPS, ...SOUNDS, ...PLAIN_LETTERS]);
}

/** Written Tamil repeats a word's first stop at the end of the word before. Nobody types that. */
function withoutSandhi(word: string, textAfter: string): string {
  return word.replace(FINAL_STOP, (ending, stop: string) =>
    textAfter.startsWith(` ${stop}`) ? '' : ending,
  );
}

/** A single stop is voiced after a vowel, a nasal or a liquid. */
function voiced(stop: string): RegExp {
  return new RegExp(`(?<=${VOWEL}|[ṅṇnmṉyrlḷḻ])${stop}(?=${VOWEL})`, 'g');
}
