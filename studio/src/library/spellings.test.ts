import assert from 'node:assert/strict';
import { test } from 'node:test';
import { problemsAfter } from '../../test/fixtureLibrary.ts';

test('a spelling is in plain letters', async () => {
  assert.deepEqual(await problemsAfter('spellings.yaml', 'Kala', 'Kālā'), [
    'spellings.yaml:2: "काला" is not valid. Use the letters a to z.',
  ]);
});

test('a correction is of one word', async () => {
  assert.deepEqual(await problemsAfter('spellings.yaml', 'काला', 'काला कौआ'), [
    'spellings.yaml:2: "काला कौआ" is not one Hindi word.',
  ]);
});

test('a word stands under its own language', async () => {
  assert.deepEqual(await problemsAfter('spellings.yaml', 'hi:', 'ta:'), [
    'spellings.yaml:2: "काला" is not one Tamil word.',
  ]);
});

test('a language in the Latin script has no spellings', async () => {
  assert.deepEqual(await problemsAfter('spellings.yaml', 'hi:', 'de:'), [
    'spellings.yaml:1: Unknown language "de". Choose from: hi, ta, kn.',
  ]);
});
