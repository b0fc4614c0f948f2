import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { assertRefused, bearer } from '../../test/api.ts';
import { ANA } from '../../test/examples.ts';
import { dumpDatabase, serveThisFile } from '../../test/harness.ts';
import { deriveKeys } from '../keys.ts';
import { createAccessToken } from './accessTokens.ts';

const { api, clock, db } = await serveThisFile();

const callWith = (token: string) => api.call('GET', '/catalog', { headers: bearer(token) });
const signIn = async () => (await api.signedInPhone(ANA)).tokens.refreshToken;

async function rotate(refreshToken: string) {
  const reply = await api.refresh(refreshToken);
  assert.equal(reply.status, 200);
  return reply.body.refreshToken;
}

test('an access token works until just before fifteen minutes', async () => {
  const phone = await api.signedInPhone(ANA);
  clock.advance({ minutes: 14, seconds: 59 });
  assert.equal((await phone.catalog()).status, 200);
});

test('an access token expires after fifteen minutes', async () => {
  const phone = await api.signedInPhone(ANA);
  clock.advance({ minutes: 15 });
  assertRefused(await phone.catalog(), 401, 'not-signed-in');
});

test('an access token made with another secret is refused', async () => {
  await api.signedInPhone(ANA);
  const device = await db.selectFrom('devices').selectAll().executeTakeFirstOrThrow();
  const forged = await createAccessToken(deriveKeys('another secret'), device, clock.now());
  assertRefused(await callWith(forged), 401, 'not-signed-in');
});

test('signing out ends the access token at once', async () => {
  const phone = await api.signedInPhone(ANA);
  await api.signOut(phone.tokens.refreshToken);
  assertRefused(await phone.catalog(), 401, 'not-signed-in');
});

test('an unsigned access token is refused', async () => {
  const { tokens } = await api.signedInPhone(ANA);
  const token = new UnsecuredJWT(decodeJwt(tokens.accessToken)).encode();
  assertRefused(await callWith(token), 401, 'not-signed-in');
});

test('a refresh token is not an access token', async () => {
  assertRefused(await callWith(await signIn()), 401, 'not-signed-in');
});

test('refreshing gives a working access token', async () => {
  const first = await signIn();
  clock.advance({ days: 30 });
  const { body } = await api.refresh(first);
  assert.equal((await callWith(body.accessToken)).status, 200);
});

test('a refresh token ends once its successor is used', async () => {
  const first = await signIn();
  await rotate(await rotate(first));
  assertRefused(await api.refresh(first), 401, 'not-signed-in');
});

test('a late copy of an ended token does not sign the phone out', async () => {
  const first = await signIn();
  const third = await rotate(await rotate(first));
  await api.refresh(first);
  assert.equal((await api.refresh(third)).status, 200);
});

test('a refresh whose reply was lost can be repeated a year later', async () => {
  const first = await signIn();
  const lost = await rotate(first);
  clock.advance({ days: 365 });
  assert.equal(await rotate(first), lost);
});

test('refreshes at once all get the same successor', async () => {
  const first = await signIn();
  const successors = await Promise.all(range(10).map(() => rotate(first)));
  assert.equal(new Set(successors).size, 1);
});

test('a phone unused for two years is signed out', async () => {
  const first = await signIn();
  clock.advance({ days: 730 });
  assertRefused(await api.refresh(first), 401, 'not-signed-in');
});

test('a phone in use stays signed in past two years', async () => {
  const first = await signIn();
  clock.advance({ days: 700 });
  const second = await rotate(first);
  clock.advance({ days: 700 });
  assert.equal((await api.refresh(second)).status, 200);
});

test('the database holds no refresh token', async () => {
  const first = await signIn();
  const second = await rotate(first);
  assert.doesNotMatch(JSON.stringify(await dumpDatabase(db)), new RegExp(`${first}|${second}`));
});

test('signing out ends the refresh token', async () => {
  const first = await signIn();
  await api.signOut(first);
  assertRefused(await api.refresh(first), 401, 'not-signed-in');
});

test('signing out also ends a successor whose reply was lost', async () => {
  const first = await signIn();
  const lost = await rotate(first);
  await api.signOut(first);
  assertRefused(await api.refresh(lost), 401, 'not-signed-in');
});

test("signing out leaves the family's other phone signed in", async () => {
  const [one, other] = [await signIn(), await signIn()];
  await api.signOut(one);
  assert.equal((await api.refresh(other)).status, 200);
});

test('signing out twice is harmless', async () => {
  const first = await signIn();
  await api.signOut(first);
  assert.equal((await api.signOut(first)).status, 204);
});

test("the family's other phone hears that the account was deleted", async () => {
  const { tokens, account } = await api.signedInPhone(ANA);
  await (await api.signedInPhone(ANA)).deleteAccount();
  assertRefused(await api.refresh(tokens.refreshToken, account.id), 401, 'account-deleted');
});

test('a database that lacks the account, as after a restore, tells of no deletion', async () => {
  const { tokens, account } = await api.signedInPhone(ANA);
  await db.deleteFrom('accounts').execute();
  assertRefused(await api.refresh(tokens.refreshToken, account.id), 401, 'not-signed-in');
});

test('a phone that was only signed out hears of no deletion', async () => {
  const { tokens, account } = await api.signedInPhone(ANA);
  await api.signOut(tokens.refreshToken);
  assertRefused(await api.refresh(tokens.refreshToken, account.id), 401, 'not-signed-in');
});
