import assert from 'node:assert/strict';
import { test } from 'node:test';
import { speechOf } from '../../test/fixtureSpeech.ts';
import { master } from './mastering.ts';

const SILENCE = [400, 0];
const SOUND = [500, 0.5];

function peakDecibels({ samples }) {
  return Math.round(20 * Math.log10(Math.max(...samples)));
}

test('the silence before speech is cut to a short margin', () => {
  const { samples } = master(speechOf([SILENCE, SOUND]), 'line');
  assert.equal(samples.findIndex(Boolean), 50);
});

test('a line ends with a long pause', () => {
  assert.equal(master(speechOf([SOUND, SILENCE]), 'line').durationMs, 500 + 700);
});

test('a phrase ends with a short pause', () => {
  assert.equal(master(speechOf([SOUND, SILENCE]), 'phrase').durationMs, 500 + 120);
});

test('the duration is the length of the audio', () => {
  const { samples, durationMs } = master(speechOf([SILENCE, SOUND, SILENCE]), 'line');
  assert.equal(samples.length, durationMs);
});

test('a quiet voice and a loud one come out equally loud', () => {
  const clips = [0.01, 0.9].map((level) => master(speechOf([[500, level]]), 'line'));
  assert.deepEqual(clips.map(peakDecibels), [-18, -18]);
});

test('pauses inside a clip do not make its words louder', () => {
  assert.equal(peakDecibels(master(speechOf([SOUND, SILENCE, SILENCE, SOUND]), 'line')), -18);
});

test('a soft consonant at the start is kept', () => {
  const { durationMs } = master(speechOf([[200, 0.01], SOUND]), 'phrase');
  assert.equal(durationMs, 200 + 500 + 120);
});

test('word timings move with the cut', () => {
  const speech = speechOf([SILENCE, SOUND], [{ from: 0, to: 2, startMs: 500, endMs: 800 }]);
  assert.deepEqual(master(speech, 'line').words, [{ from: 0, to: 2, startMs: 150, endMs: 450 }]);
});

test('no word is timed before the first sound or after the last', () => {
  const speech = speechOf([SILENCE, SOUND], [{ from: 0, to: 2, startMs: -75, endMs: 2000 }]);
  assert.deepEqual(master(speech, 'line').words, [{ from: 0, to: 2, startMs: 50, endMs: 550 }]);
});

test('a silent clip is refused', () => {
  assert.throws(() => master(speechOf([SILENCE]), 'line'), /made no sound/);
});
