import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speechOf } from '../../test/fixtureSpeech.ts';
import { lengthenPauses } from './pauses.ts';
import { splitWords } from './words.ts';

const WORD = [200, 0.5];
const BREAK = [100, 0];
const FIRST = { from: 0, to: 2, startMs: 0, endMs: 200 };
const SECOND = { from: 4, to: 6, startMs: 300, endMs: 500 };
const THIRD = { from: 8, to: 10, startMs: 600, endMs: 800 };

test('the silence between two sentences grows', () => {
  const speech = speechOf([WORD, BREAK, WORD], [FIRST, SECOND]);
  const { samples } = lengthenPauses(speech, splitWords('Oh! Go.', 'en'));
  assert.deepEqual(samples, speechOf([WORD, [400, 0], WORD]).samples);
});

test('a word is highlighted later by every pause before it', () => {
  const speech = speechOf([WORD, BREAK, WORD, BREAK, WORD], [FIRST, SECOND, THIRD]);
  assert.deepEqual(lengthenPauses(speech, splitWords('Oh! Me? Go.', 'en')).words, [
    FIRST,
    { ...SECOND, startMs: 600, endMs: 800 },
    { ...THIRD, startMs: 1200, endMs: 1400 },
  ]);
});

test('the pause at a comma stays as it is', () => {
  const speech = speechOf([WORD, BREAK, WORD], [FIRST, SECOND]);
  assert.deepEqual(lengthenPauses(speech, splitWords('Oh, go.', 'en')), speech);
});

test('sentences that the voice runs together are not cut apart', () => {
  const speech = speechOf([WORD, [100, 0.2], WORD], [FIRST, SECOND]);
  assert.deepEqual(lengthenPauses(speech, splitWords('Oh! Go.', 'en')), speech);
});
