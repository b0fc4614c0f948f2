import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeVoice } from './voices.ts';

test('two speakers of one model are different voices', () => {
  const voice = { engine: 'piper', name: 'ta_IN-google-medium', speed: 1 };
  assert.notEqual(describeVoice({ ...voice, speaker: 0 }), describeVoice({ ...voice, speaker: 1 }));
});
