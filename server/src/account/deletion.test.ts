import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { FamilyExport, NonceReply } from '@story/core';
import { difference } from 'es-toolkit';
import { sandboxIdentityToken } from '../../../dev/sandboxIdentity.ts';
import { assertRefused } from '../../test/api.ts';
import { clipFile, clipOfSize } from '../../test/clips.ts';
import { aChild, ANA, aReading, aRecording, aStory } from '../../test/examples.ts';
import { dumpDatabase, filesIn, serveThisFile, tableNames } from '../../test/harness.ts';
import { saveStories } from '../catalog/publishing.ts';

const { api, clock, db, media, mediaFolder } = await serveThisFile();
const TABLES_OF_NO_FAMILY = [
  'stories',
  'catalog_digests',
  'daily_picks',
  'client_limits',
  'deletions',
  'nonces',
  'revocations',
];
const meera = aChild();

async function familyWithEverything() {
  await saveStories(db, [aStory('crow')]);
  const { nonce } = (await api.call<NonceReply>('POST', '/auth/nonces')).body;
  const identityToken = sandboxIdentityToken({ subject: '001', email: ANA, nonce });
  await api.call('POST', '/auth/provider-sign-in', { body: { provider: 'google', identityToken } });
  const phone = await api.premiumPhone(ANA);
  await phone.addChild(meera);
  await phone.sync([aReading(meera)]);
  await phone.consent('1');
  await phone.registerPush({ platform: 'ios', token: 'a1', language: 'en' });
  await phone.saveRecording(aRecording([(await phone.upload(clipFile('phone.m4a'))).body]));
  await phone.upload(clipOfSize(4000));
  return phone;
}

const filledTables = async () =>
  difference(Object.keys(await dumpDatabase(db)), TABLES_OF_NO_FAMILY);

test('the family of these tests has a row in every table that can hold one', async () => {
  await familyWithEverything();
  assert.deepEqual(await filledTables(), difference(await tableNames(db), TABLES_OF_NO_FAMILY));
});

test('deleting the account leaves no row', async () => {
  await (await familyWithEverything()).deleteAccount();
  assert.deepEqual(await filledTables(), []);
});

test("no table keeps a deleted account's id or address", async () => {
  const phone = await familyWithEverything();
  await phone.deleteAccount();
  assert.doesNotMatch(
    JSON.stringify(await dumpDatabase(db)),
    new RegExp(`${phone.account.id}|${ANA}`),
  );
});

test('deleting the account leaves no file', async () => {
  const before = await filesIn(mediaFolder);
  await (await familyWithEverything()).deleteAccount();
  assert.deepEqual(await filesIn(mediaFolder), before);
});

test('if its files cannot be removed, the account stays for another try', async (t) => {
  const phone = await familyWithEverything();
  t.mock.method(media, 'removeFolder', () => Promise.reject(new Error('Down')), { times: 1 });
  assertRefused(await phone.deleteAccount(), 500, 'server-error');
  assert.equal((await phone.deleteAccount()).status, 204);
});

test("the family's other phones are signed out at once", async () => {
  const tablet = await api.signedInPhone(ANA);
  await (await api.signedInPhone(ANA)).deleteAccount();
  assertRefused(await tablet.catalog(), 401, 'not-signed-in');
  assertRefused(await api.refresh(tablet.tokens.refreshToken), 401, 'not-signed-in');
});

test('before deleting, a parent can export all that the family has', async () => {
  const phone = await familyWithEverything();
  const { settings, entitlement, children, records, recordings } = (await phone.sync()).body;
  const now = clock.now().toISOString();
  assert.deepEqual((await phone.call<FamilyExport>('GET', '/account/export')).body, {
    exportedAt: now,
    account: { ...phone.account, createdAt: now, providers: ['google'] },
    consents: [{ policyVersion: '1', givenAt: now }],
    settings,
    entitlement,
    children,
    records,
    recordings,
  });
});
