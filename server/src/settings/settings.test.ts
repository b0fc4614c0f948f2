import assert from 'node:assert/strict';
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { pemOf } from '../../test/doubles/certificates.ts';
import { readMediaSettings, readSettings } from './settings.ts';

const VALID = {
  DATABASE_URL: 'postgres://stories@db.example.com/stories',
  SECRET: '0123456789abcdef'.repeat(2),
  SMTP_URL: 'smtps://stories:password@mail.example.com',
  MAIL_FROM: 'Stories <hello@example.com>',
  MEDIA_FOLDER: tmpdir(),
};

const BUCKET = {
  S3_ENDPOINT: 'https://s3.example.com',
  S3_REGION: 'auto',
  S3_BUCKET: 'stories',
  S3_ACCESS_KEY: 'key',
  S3_SECRET_KEY: 'secret',
};

test('an outside service without settings is off', () => {
  const { appStore, apple, play, fcm, google } = readSettings(VALID);
  assert.deepEqual([appStore, apple, play, fcm, google], [null, null, null, null, null]);
});

test('a service that is half set is told all that it lacks', () => {
  assert.throws(
    () => readSettings({ ...VALID, APPLE_TEAM_ID: 'TEAM' }),
    /APPLE_KEY_ID.*APPLE_KEY_FILE/s,
  );
});

test('a key is read from its file at the start', async (t) => {
  const pem = pemOf(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey);
  const APPLE_KEY_FILE = join(tmpdir(), `${randomUUID()}.p8`);
  await writeFile(APPLE_KEY_FILE, pem);
  t.after(() => rm(APPLE_KEY_FILE));
  const { apple } = readSettings({
    ...VALID,
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE,
  });
  assert.equal(apple?.APPLE_KEY_FILE, pem);
});

test('a bucket takes the place of the media folder', () => {
  assert.deepEqual(readMediaSettings(BUCKET), BUCKET);
});

test('a bucket and a folder together are refused', () => {
  assert.throws(() => readSettings({ ...VALID, ...BUCKET }), /MEDIA_FOLDER must be left out/);
});

test('a long secret of a few repeated letters is refused', () => {
  assert.throws(() => readSettings({ ...VALID, SECRET: 'secret'.repeat(8) }), /SECRET must be/);
});

test('an empty setting counts as unset', () => {
  assert.equal(readSettings({ ...VALID, PORT: '' }).PORT, 3000);
});

test('all missing settings are named together', () => {
  assert.throws(() => readSettings({}), /DATABASE_URL.*SECRET.*SMTP_URL.*MAIL_FROM.*MEDIA_FOLDER/s);
});

const WRONG = {
  DATABASE_URL: 'mysql://stories:hunter2@db.example.com/stories',
  PORT: '70000',
  SECRET: 'hunter2',
  SMTP_URL: 'https://stories:hunter2@mail.example.com',
  MAIL_FROM: 'Stories',
  MEDIA_FOLDER: import.meta.filename,
  TRUSTED_PROXIES: 'all',
  SIGN_IN_CALLS_PER_HOUR: '0',
  APP_STORE_ROOT_FILE: import.meta.filename,
  APPLE_KEY_FILE: import.meta.filename,
  FCM_ACCOUNT_FILE: import.meta.filename,
};

for (const [name, value] of Object.entries(WRONG)) {
  test(`a wrong ${name} is told what it must be`, () => {
    assert.throws(() => readSettings({ ...VALID, [name]: value }), new RegExp(`- ${name} must be`));
  });
}

test('the complaint repeats no password', () => {
  assert.throws(
    () => readSettings(WRONG),
    (error) => !String(error).includes('hunter2'),
  );
});
