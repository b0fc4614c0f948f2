import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinSymbols, tokensOf } from '../tokens.ts';
import { splitWords } from '../words.ts';
import { padForPiper, piperSymbols } from './piperTokens.ts';

function padded(line) {
  const words = splitWords(line, 'en');
  return padForPiper(tokensOf(words.map((word) => ({ word, symbols: [...word.text] }))));
}

test('each code point is a symbol', () => {
  assert.deepEqual(piperSymbols('h_ˈaɪ', []), ['h', 'ˈ', 'a', 'ɪ']);
});

test('a letter and its diacritic are two symbols', () => {
  assert.deepEqual(piperSymbols('ɪ_\u00e7', []), ['ɪ', 'c', '\u0327']);
});

test('a cluster of vowels that the voice lists is one symbol', () => {
  assert.deepEqual(piperSymbols('h_aɪ', [['a', 'ɪ']]), ['h', 'aɪ']);
});

test('the longest cluster wins', () => {
  const clusters = [Array.from('aɪ'), Array.from('aɪə')];
  assert.deepEqual(piperSymbols('f_aɪə', clusters), ['f', 'aɪə']);
});

test('a text has a start, an end and a pad between each two symbols', () => {
  assert.equal(joinSymbols(padded('go on')), '^_g_o_ _o_n_._$');
});

test('the pad after a sound is timed with its word', () => {
  assert.equal(joinSymbols(padded('go on').filter(({ word }) => word?.text === 'go')), 'g_o_');
});

test('a dash and an ellipsis become marks that Piper knows', () => {
  assert.equal(joinSymbols(padded('a—b…')), '^_a_,_ _b_._$');
});
