import assert from 'node:assert/strict';
import { test } from 'node:test';
import { idsOf, joinSymbols, timeWords, tokensOf } from './tokens.ts';
import { splitWords } from './words.ts';

function lettersAsTokens(line) {
  return tokensOf(splitWords(line, 'en').map((word) => ({ word, symbols: [...word.spoken] })));
}

function evenDurations(tokens) {
  return tokens.map(() => 100);
}

test('words are laid out with their marks and a space between each two', () => {
  assert.equal(joinSymbols(lettersAsTokens('“Oh,  go on!”')), 'Oh, go on!');
});

test('a symbol can stand for one id or several', () => {
  assert.deepEqual(idsOf(lettersAsTokens('go'), { g: 0, o: [5, 6], '.': 9 }), [0, 5, 6, 9]);
});

test('a symbol that the voice lacks is refused, naming its word', () => {
  assert.throws(() => idsOf(lettersAsTokens('go'), { g: 1 }), /cannot say "o" in "go"/);
});

test('the time of marks and spaces belongs to no word', () => {
  const tokens = lettersAsTokens('Oh, go');
  assert.deepEqual(timeWords(tokens, evenDurations(tokens), 0), [
    { from: 0, to: 2, startMs: 0, endMs: 200 },
    { from: 4, to: 6, startMs: 400, endMs: 600 },
  ]);
});

test('timings count from the given start', () => {
  const tokens = lettersAsTokens('go');
  assert.deepEqual(timeWords(tokens, evenDurations(tokens), -75), [
    { from: 0, to: 2, startMs: -75, endMs: 125 },
  ]);
});

test('a written word that is spoken as two has one timing', () => {
  const tokens = lettersAsTokens('i.e.');
  assert.deepEqual(timeWords(tokens, evenDurations(tokens), 0), [
    { from: 0, to: 4, startMs: 0, endMs: 'that is'.length * 100 },
  ]);
});

test('durations that do not match the tokens are refused', () => {
  assert.throws(() => timeWords(lettersAsTokens('go'), [100, 100], 0), /2 durations for 3 sounds/);
});
