import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { LANGUAGES } from '@story/core';

const introspected = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: 'app',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  encoding: 'utf8',
  stdio: 'pipe',
});
// A plugin may print a line of its own first.
const config = JSON.parse(introspected.trim().split('\n').at(-1));
const { manifest } = config._internal.modResults.android.manifest;
const { infoPlist } = config._internal.modResults.ios;

const permissionsWhere = (node) =>
  manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === node)
    .map(({ $ }) => $['android:name'])
    .sort();

test('Android asks only for the permissions that the app uses', () => {
  assert.deepEqual(permissionsWhere(undefined), [
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('no Android library can bring in the advertising id', () => {
  assert.ok(permissionsWhere('remove').includes('com.google.android.gms.permission.AD_ID'));
});

test('Firebase neither starts by itself nor collects analytics', () => {
  const switches = Object.fromEntries(
    manifest.application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]),
  );

  assert.equal(switches.firebase_messaging_auto_init_enabled, 'false');
  assert.equal(switches.firebase_analytics_collection_deactivated, 'true');
});

test('iOS asks only for the microphone', () => {
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSMicrophoneUsageDescription'],
  );
});

test('iOS runs in the background only for sound', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
});

test('the reason for the microphone is worded in each of the seven languages', () => {
  const reasons = LANGUAGES.map(
    (language) => config.locales[language].ios.NSMicrophoneUsageDescription,
  );

  assert.equal(new Set(reasons).size, 7);
});

test('no advertising or analytics package is installed', () => {
  const installed = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages);
  const tracker =
    /analytics|admob|mobile-ads|appsflyer|amplitude|mixpanel|sentry|fbsdk|tracking|posthog/;

  assert.deepEqual(
    installed.filter((name) => tracker.test(name)),
    [],
  );
});
