import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '@story/core';
import fc from 'fast-check';
import { splitWords } from './words.ts';

function textsOf(line, language = 'en') {
  return splitWords(line, language).map(({ text }) => text);
}

function readAloud(line, language = 'en') {
  return splitWords(line, language)
    .map(({ spoken, mark }) => spoken + mark)
    .join(' ');
}

test('each word of any text is the part of it that its range gives', () => {
  const lines = fc.string({ unit: 'grapheme' });
  const rangesHold = fc.property(lines, fc.constantFrom(...LANGUAGES), (line, language) =>
    splitWords(line, language).every(({ text, from, to }) => line.slice(from, to) === text),
  );
  fc.assert(rangesHold, { seed: 1 });
});

test('an apostrophe or a hyphen does not split a word', () => {
  assert.deepEqual(textsOf('L’eau était-elle là ?', 'fr'), ['L’eau', 'était-elle', 'là']);
});

test('vowel signs and joiners stay inside their word', () => {
  assert.deepEqual(textsOf('ಬಟನ್\u200cಗಳು ಎಲ್ಲಿ?', 'kn'), ['ಬಟನ್\u200cಗಳು', 'ಎಲ್ಲಿ']);
});

test('a Latin word in a Hindi line is a word like any other', () => {
  assert.deepEqual(textsOf('मीरा school गई।', 'hi'), ['मीरा', 'school', 'गई']);
});

test('quotation marks are neither highlighted nor heard', () => {
  assert.equal(readAloud('“A” ‘b’ „c“ »d« "e" \'f\' ¿g'), 'A b c d e f g.');
});

test('French punctuation is heard across any kind of space', () => {
  const line = '« Où\u202f? Ici\u00a0! » Elle dit : « Viens »';
  assert.equal(readAloud(line, 'fr'), 'Où? Ici! Elle dit: Viens.');
});

test('every kind of dash is the same pause', () => {
  assert.equal(readAloud('up—on – in - at -- by (so) far'), 'up— on— in— at— by— so— far.');
});

test('a dash does not hide the end of a sentence', () => {
  assert.equal(readAloud('—Ven —dijo Kala—. Mira.', 'es'), 'Ven— dijo Kala. Mira.');
});

test('three dots are one mark', () => {
  assert.equal(readAloud('Well... no'), 'Well… no.');
});

test('a Hindi sentence ends with a danda or a bar', () => {
  assert.equal(readAloud('आओ। बैठो | खाओ', 'hi'), 'आओ. बैठो. खाओ.');
});

test('a title ends as if it had a full stop', () => {
  assert.equal(readAloud('The Thirsty Crow'), 'The Thirsty Crow.');
});

test('a numeral is one word, whatever separates its digits', () => {
  const numerals = ['25', '3,5', '1.000', '1 000', '10\u202f000', '7:30', '१,०००'];
  assert.deepEqual(textsOf(numerals.join('; '), 'de'), numerals);
});

test('thousands are read without their spaces', () => {
  assert.equal(readAloud('10 000 étoiles', 'fr'), '10000 étoiles.');
});

test('numerals that are counted out stay apart', () => {
  assert.deepEqual(textsOf('1, 2, 3. 4 5'), ['1', '2', '3', '4', '5']);
});

test('a currency is read after its amount', () => {
  assert.equal(readAloud('₹20 दो', 'hi'), '20 रुपये दो.');
});

test('a sign that stands for a word is read', () => {
  assert.deepEqual(textsOf('Tom & Jo got 50%'), ['Tom', '&', 'Jo', 'got', '50', '%']);
});

test('an emoji is not read', () => {
  assert.deepEqual(textsOf('Good 🌙 night'), ['Good', 'night']);
});

test('an abbreviation is read in full, with no pause after it', () => {
  assert.equal(readAloud('Dr. Rao met Mrs. Lee.'), 'Doctor Rao met Missus Lee.');
});

test('an abbreviation in two parts is highlighted as one word', () => {
  assert.deepEqual(textsOf('Obst, z. B. Äpfel', 'de'), ['Obst', 'z. B.', 'Äpfel']);
});

test('an abbreviation is known with any space or none', () => {
  assert.equal(readAloud('z.B. z.\u00a0B.', 'de'), 'zum Beispiel zum Beispiel.');
});

test('a word that only begins like an abbreviation is left alone', () => {
  assert.equal(readAloud('They etch glass.'), 'They etch glass.');
});

test('initials do not end a sentence', () => {
  assert.equal(readAloud('R. K. Narayan wrote.'), 'R.K. Narayan wrote.');
});

test('a word of one letter can end a sentence', () => {
  assert.equal(readAloud('So do I. A crow came.'), 'So do I. A crow came.');
});
