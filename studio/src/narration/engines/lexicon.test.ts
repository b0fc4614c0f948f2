import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lookUp } from './lexicon.ts';

test('a name is found for any accent of its language', () => {
  assert.equal(lookUp('Ganesha', 'en-us'), 'ɡənˈeɪʃə');
});

test("one language's word is not found in another", () => {
  assert.equal(lookUp('dos', 'es'), undefined);
});

test('the ending of a possessive suits the sound before it', () => {
  const endings = ['Appu’s', "Annick's", 'Kailash’s'].map(
    (name) => lookUp(name, 'en').split('_')[1],
  );
  assert.deepEqual(endings, ['z', 's', 'ɪz']);
});

test('Spanish "constructor" is an ordinary word', () => {
  assert.equal(lookUp('constructor', 'es'), undefined);
});
