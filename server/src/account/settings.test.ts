import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import type { Phone } from '../../test/api.ts';
import { ANA } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';

const { api, clock } = await serveThisFile();
const DEFAULTS = { timeZone: 'UTC', announcements: false, consent: null };
let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
});

test('a new account has no announcements and no consent', async () => {
  assert.deepEqual((await phone.sync()).body.settings, DEFAULTS);
});

test("a change reaches the family's other phone", async () => {
  await phone.changeSettings({ announcements: true });
  const { settings } = (await (await api.signedInPhone(ANA)).sync()).body;
  assert.deepEqual(settings, { ...DEFAULTS, announcements: true });
});

test('an empty change changes nothing', async () => {
  assert.deepEqual((await phone.changeSettings({})).body, DEFAULTS);
});

test("a new phone starts in the family's time zone", async () => {
  await phone.moveTo('Asia/Kolkata');
  const { settings } = (await (await api.signedInPhone(ANA)).sync()).body;
  assert.equal(settings.timeZone, 'Asia/Kolkata');
});

test('a phone in an unknown time zone still syncs, in its last one', async () => {
  await phone.moveTo('Asia/Kolkata');
  assert.equal((await phone.moveTo('Mars/Olympus')).body.settings.timeZone, 'Asia/Kolkata');
});

test('consent keeps the time when it was first given', async () => {
  const givenAt = clock.now().toISOString();
  await phone.consent('2027-01');
  clock.advance({ minutes: 1 });
  assert.deepEqual((await phone.consent('2027-01')).body.consent, {
    policyVersion: '2027-01',
    givenAt,
  });
});

test('the settings show the newest consent', async () => {
  await phone.consent('9');
  clock.advance({ minutes: 1 });
  assert.equal((await phone.consent('10')).body.consent?.policyVersion, '10');
});
