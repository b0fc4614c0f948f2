import assert from 'node:assert/strict';
import { test } from 'node:test';
import { kokoroSymbols } from './kokoroPhonemes.ts';

const CASES = [
  ['a diphthong is one symbol', 'de', 'h_ˈaʊ_s', 'hˈWs'],
  ['two vowels that only meet stay two', 'hi', 'ɡ_a_ɪ', 'ɡaɪ'],
  ['an affricate is one symbol', 'es', 'm_ˈu_tʃ_o', 'mˈuʧo'],
  ['English "water" is spelt as in the dictionary', 'en', 'w_ˈɔː_ɾ_ɚ', 'wˈɔTəɹ'],
  ['English "lion" keeps its diphthong', 'en', 'l_ˈaɪə_n', 'lˈIən'],
  ['English "button" keeps its "t"', 'en', 'b_ˈʌ_ʔ_n\u0329', 'bˈʌtn'],
  ["eSpeak's hyphen after a French article is dropped", 'fr', 'l_ə-', 'lə'],
  ['the short German "ü", which Kokoro lacks, is still a "ü"', 'de', 'h_ˈʏ_t_ə', 'hˈytə'],
  ['a Tamil "r" is tapped', 'ta', 'm_ˈiː_ɹ_aː', 'mˈiːɾaː'],
  ['the glide before a Tamil "e" is a consonant', 'ta', 'ʲ_ˈe_n', 'jˈen'],
  ['a doubled stop is one long stop', 'ta', 'ˈa_p_p_ʉ', 'ˈʌpːʊ'],
  ['a long vowel stays long', 'kn', 'h_ˈuː_v_u', 'hˈuːʋʊ'],
  ['the last "a" of a Kannada word stays open', 'kn', 'm_ˈɐ_ɹ_ɐ', 'mˈʌɾa'],
  ['the curled "l", which Kokoro lacks, is a plain one', 'kn', 'm_ˈɐ_ɭ_e', 'mˈʌle'],
];

for (const [rule, language, espeak, kokoro] of CASES) {
  test(rule, () => {
    assert.equal(kokoroSymbols(espeak, language).join(''), kokoro);
  });
}
