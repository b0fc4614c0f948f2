import assert from 'node:assert/strict';
import { test } from 'node:test';
import { textProblem, tidyText } from './wordings.ts';

test('joiners are kept', () => {
  const text = 'ರ\u200d್ಯಾಲಿ ಬಸ್\u200cನಲ್ಲಿ';
  assert.equal(tidyText(text), text);
});

test('no-break spaces between words, as pasted from the web, let the line wrap', () => {
  assert.equal(tidyText('Ja,\u00a0die\u00a0Katze'), 'Ja, die Katze');
});

test('the no-break spaces of French punctuation are kept', () => {
  const text = '«\u00a0De l’eau\u202f!\u00a0»';
  assert.equal(tidyText(text), text);
});

test('a Hindi line may hold a Latin word, digits, joiners and a danda', () => {
  assert.equal(textProblem('उसने 2 घंटे TV पर पक्\u200dषी देखे।', 'hi'), null);
});

test('one Kannada vowel sign in a Tamil word is found', () => {
  assert.equal(
    textProblem('ஒரு க\u0cbeகம்', 'ta'),
    'Tamil is written in the Tamil script, but "க\u0cbeகம்" is not.',
  );
});

test('a Cyrillic look-alike in a German word is found', () => {
  assert.match(textProblem('Der M\u043end', 'de'), /Latin script/);
});

test('a dash that a word processor lengthened is not taken for a line', () => {
  assert.equal(textProblem('–', 'en'), 'This text has no words to say.');
});
