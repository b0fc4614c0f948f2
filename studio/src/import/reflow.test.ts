import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reflow } from './reflow.ts';

test('a sentence that the layout broke becomes one line', () => {
  assert.deepEqual(reflow(['“Where is', 'my hat?”', 'Nobody knew.'], 'en'), [
    '“Where is my hat?”',
    'Nobody knew.',
  ]);
});

test('a paragraph too long for one clip becomes a line for each sentence', () => {
  const sentences = Array(12).fill('हवा मीरा की टोपी उड़ा ले गई।');
  assert.deepEqual(reflow([sentences.join(' ')], 'hi'), sentences);
});
