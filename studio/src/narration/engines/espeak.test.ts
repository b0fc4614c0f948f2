import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitWords } from '../words.ts';
import { espeak } from './espeak.ts';

function speak(line, language, speed = 1) {
  const voice = { engine: 'espeak', name: language, speed };
  return espeak.speak(splitWords(line, language), voice, language);
}

const LINES = [
  ['en', '“Dr. Rao—wait!” 25 sat in the sun.', 'Dr.|Rao|wait|25|sat|in|the|sun'],
  ['de', '„Nimm z. B. 3,5 oder 1.000“ – gut?', 'Nimm|z. B.|3,5|oder|1.000|gut'],
  ['fr', '« Où est l’eau\u202f? » dit M. Roux : ici !', 'Où|est|l’eau|dit|M.|Roux|ici'],
  ['es', '—¿Tiene 25? —dijo el Sr. Ruiz.', 'Tiene|25|dijo|el|Sr.|Ruiz'],
  ['hi', 'मीरा school में ₹20 लाई।', 'मीरा|school|में|₹20|लाई'],
  ['ta', '“25 விளக்குகள்!” என்றாள்.', '25|விளக்குகள்|என்றாள்'],
  ['kn', 'ಡಾ. ರಾವ್ ೨೫ ಹಣತೆ ತಂದರು.', 'ಡಾ.|ರಾವ್|೨೫|ಹಣತೆ|ತಂದರು'],
];

for (const [language, line, expected] of LINES) {
  test(`each word is highlighted in turn: ${line}`, async () => {
    const { words } = await speak(line, language);
    const heard = words.filter(({ startMs, endMs }) => endMs > startMs);
    assert.equal(heard.map(({ from, to }) => line.slice(from, to)).join('|'), expected);
  });
}

test('a lower speed makes a longer clip', async () => {
  const usual = await speak('It was hot.', 'en');
  const slow = await speak('It was hot.', 'en', 0.7);
  assert.ok(slow.samples.length > usual.samples.length);
});
