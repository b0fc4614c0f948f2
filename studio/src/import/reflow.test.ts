import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reflow } from './reflow.ts';

test('a sentence that the layout broke becomes one line', () => {
  assert.deepEqual(reflow(['“Where is', 'my hat?”', 'Nobody knew.'], 'en'), [
    '“Where is my hat?”',
    'Nobody knew.',
  ]);
});

const SENTENCES = [
  ['hi', 'हवा मीरा की टोपी उड़ा ले गई।'],
  ['hi', 'डॉ. राव घर आए।'],
  ['hi', 'मीरा टोपी के पीछे भागी |'],
  ['hi', 'सब मिलकर घर लौटे॥'],
  ['en', 'Mr. Rao met Dr. J. Sen at noon.'],
  ['en', '“Stop!” said Tom.'],
  ['en', '“We are late.”'],
  ['de', 'Am 3. Mai aß sie z. B. Äpfel.'],
  ['de', '„Komm her!“'],
  ['fr', '« Viens ici ! » dit-elle.'],
  ['fr', '« Il pleut. »'],
  ['es', '¿Dónde está el Sr. Ruiz?'],
];

for (const [language, sentence] of SENTENCES) {
  test(`a paragraph too long for one clip is cut into sentences such as: ${sentence}`, () => {
    const sentences = Array(30).fill(sentence);
    assert.deepEqual(reflow([sentences.join(' ')], language), sentences);
  });
}
