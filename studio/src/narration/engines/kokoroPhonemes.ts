import type { Language } from '@story/core';

type Rule = [espeak: string | RegExp, kokoro: string];

/** Kokoro writes each diphthong and affricate as one symbol. */
const SHARED_RULES: Rule[] = [
  ['aɪ', 'I'],
  ['aʊ', 'W'],
  ['eɪ', 'A'],
  ['oʊ', 'O'],
  ['əʊ', 'Q'],
  ['ɔɪ', 'Y'],
  ['dz', 'ʣ'],
  ['dʒ', 'ʤ'],
  ['ts', 'ʦ'],
  ['tʃ', 'ʧ'],
  ['ɭ', 'l'],
  ['\u0329', ''],
  [/[_-]/g, ''],
];

/** Tamil and Kannada borrow a Hindi voice, which is clearest on the sounds that it learnt. */
const AS_IN_HINDI: Rule[] = [
  ['ʲ', 'j'],
  [/[ɹr]/g, 'ɾ'],
  ['v', 'ʋ'],
  ['tʃ', 'c'],
  ['dʒ', 'ɟ'],
  ['ɕ', 'ʃ'],
  [/([kɡcɟtdpb])_\1/g, '$1ː'],
  [/u(?!ː)|ʉ/g, 'ʊ'],
  [/i(?=_)/g, 'ɪ'],
];

const LANGUAGE_RULES: Record<Language, Rule[]> = {
  // Kokoro learnt English from a dictionary, whose spelling differs from eSpeak's.
  en: [
    [/ʔ_ˌ?n\u0329/g, 'tn'],
    [/(.)\u0329/gu, 'ᵊ$1'],
    ['əl', 'ᵊl'],
    [/ɚ(_ɹ)?/g, 'əɹ'],
    [/ɜː(_?ɹ)?/g, 'ɜɹ'],
    [/ɹ_ɹ|r/g, 'ɹ'],
    [/(?<![aeɔ])ɪə/g, 'iə'],
    [/o(?!ʊ)/g, 'ɔ'],
    ['ɐ', 'ə'],
    ['ɾ', 'T'],
    ['ʔ', 't'],
    ['ɬ', 'l'],
    [/[xç]/g, 'k'],
    [/[ːʲ]/g, ''],
  ],
  hi: [],
  ta: [...AS_IN_HINDI, [/a(?![ːɪʊ])/g, 'ʌ']],
  kn: [...AS_IN_HINDI, [/ɐ$/g, 'a'], ['ɐ', 'ʌ']],
  fr: [],
  es: [],
  // German borrows an Italian voice.
  de: [
    ['ʏ', 'y'],
    ['ɑ', 'a'],
    ['ɔø', 'ɔɪ'],
  ],
};

/** Respells a word from eSpeak's IPA, with "_" between phonemes, in Kokoro's symbols. */
export function kokoroSymbols(ipa: string, language: Language): string[] {
  const rules = [...LANGUAGE_RULES[language], ...SHARED_RULES];
  return Array.from(rules.reduce((text, [espeak, kokoro]) => text.replaceAll(espeak, kokoro), ipa));
}
