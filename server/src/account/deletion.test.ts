import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../test/api.ts';
import { aChild, ANA, aReading } from '../../test/examples.ts';
import { dumpDatabase, serveThisFile } from '../../test/harness.ts';

const { api, db } = await serveThisFile();

test('deleting the account leaves no row', async () => {
  const phone = await api.signedInPhone(ANA);
  const meera = aChild();
  await phone.addChild(meera);
  await phone.sync([aReading(meera)]);
  await phone.consent('1');
  await phone.deleteAccount();
  assert.deepEqual(await dumpDatabase(db), {});
});

test("the family's other phones are signed out at once", async () => {
  const tablet = await api.signedInPhone(ANA);
  await (await api.signedInPhone(ANA)).deleteAccount();
  assertRefused(await tablet.catalog(), 401, 'not-signed-in');
  assertRefused(await api.refresh(tablet.tokens.refreshToken), 401, 'not-signed-in');
});

test('signing in again starts an empty account', async () => {
  const phone = await api.signedInPhone(ANA);
  await phone.addChild(aChild());
  await phone.deleteAccount();
  assert.deepEqual((await api.signedInPhone(ANA)).children, []);
});
