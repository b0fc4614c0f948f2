import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

function sourcesMatching(pattern) {
  return readdirSync('app/src', { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .filter((file) => pattern.test(readFileSync(join('app/src', file), 'utf8')))
    .sort();
}

test('the app has no way to open a link or a web page', () => {
  assert.deepEqual(sourcesMatching(/openURL|WebBrowser|WebView|dataDetectorType/), []);
});

test("the app's source names no web address", () => {
  assert.deepEqual(sourcesMatching(/https?:\/\/|www\./), []);
});

test('only two adapters reach the network', () => {
  const call = /(?<!\.)\bfetch\(|XMLHttpRequest|WebSocket|downloadFileAsync/;

  assert.deepEqual(sourcesMatching(call), [
    join('device', 'files.ts'),
    join('device', 'network.ts'),
  ]);
});
