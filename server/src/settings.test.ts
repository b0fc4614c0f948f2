import assert from 'node:assert/strict';
import { tmpdir } from 'node:os';
import { test } from 'node:test';
import { readSettings } from './settings.ts';

const VALID = {
  DATABASE_URL: 'postgres://stories@db.example.com/stories',
  SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://stories:password@mail.example.com',
  MAIL_FROM: 'Stories <hello@example.com>',
  MEDIA_FOLDER: tmpdir(),
};

test('only the host and the port have defaults', () => {
  assert.deepEqual(readSettings(VALID), { ...VALID, HOST: '0.0.0.0', PORT: 3000 });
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
