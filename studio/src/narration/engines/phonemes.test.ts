import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitWords } from '../words.ts';
import { pronounce } from './phonemes.ts';

/** Each written word with its sounds, without stress marks. */
async function soundsOf(line, language) {
  const pronunciations = await pronounce(splitWords(line, language), language);
  return Object.fromEntries(
    pronunciations.map(({ word, ipa }) => [word.text, ipa.replaceAll(/[_ˈˌ-]/g, '')]),
  );
}

test('English "in the" stays two words', async () => {
  assert.deepEqual(await soundsOf('in the pot', 'en'), { in: 'ɪn', the: 'ðə', pot: 'pɒt' });
});

test('English "a" is the article and not the letter', async () => {
  assert.equal((await soundsOf('She saw a pot.', 'en')).a, 'ɐ');
});

test('French keeps its liaisons', async () => {
  assert.equal((await soundsOf('les ombres', 'fr')).les, 'lez');
});

test('a liaison does not cross a comma', async () => {
  assert.equal((await soundsOf('Prends les, Anne.', 'fr')).les, 'le');
});

test('a numeral of two spoken words does not shift the words after it', async () => {
  assert.deepEqual(await soundsOf('25 pots', 'en'), { 25: 'twɛnti faɪv', pots: 'pɒts' });
});

test('a decimal comma is read out', async () => {
  assert.equal((await soundsOf('3,5 kilos', 'es'))['3,5'], 'tɾes koma θinko');
});

test('a full stop between thousands is not read out', async () => {
  assert.equal((await soundsOf('1.000 Sterne', 'de'))['1.000'], 'aɪn taʊzənt');
});

test('an abbreviation has the sounds of its full form', async () => {
  assert.equal((await soundsOf('z. B. Sterne', 'de'))['z. B.'], 'tsʊm baɪʃpiːl');
});

test('a Latin word in a Hindi line is read as English', async () => {
  const sounds = await soundsOf('मीरा school गई।', 'hi');
  assert.deepEqual(Object.values(sounds), ['miːɾaː', 'skuːl', 'ɡʌi']);
});

test('a Hindi word keeps a first letter that has a dot below it', async () => {
  assert.deepEqual(Object.values(await soundsOf('बस ज़रा', 'hi')), ['bʌs', 'zʌɾaː']);
});

test('the lexicon overrules eSpeak, which takes French "dos" for English', async () => {
  assert.equal((await soundsOf('sur le dos', 'fr')).dos, 'do');
});

test('an unknown eSpeak voice is refused', async () => {
  await assert.rejects(pronounce([], 'nobody'), /eSpeak has no voice "nobody"/);
});
