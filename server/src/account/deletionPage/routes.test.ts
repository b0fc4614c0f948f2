import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { assertRefused, type Phone } from '../../../test/api.ts';
import { ANA, BEN, codeOtherThan } from '../../../test/examples.ts';
import { serveThisFile } from '../../../test/harness.ts';

const { api, mailbox } = await serveThisFile();
let phone: Phone;

beforeEach(async () => {
  phone = await api.signedInPhone(ANA);
  await submit({ email: ANA });
});

function submit(fields: Record<string, string>) {
  return api.call<string>('POST', '/delete-account', { raw: new URLSearchParams(fields) });
}

test('the mailed code deletes the account', async () => {
  const { body } = await submit({ email: ANA, code: mailbox.lastCodeFor(ANA) });
  assert.match(body, /no account with this address/);
  assertRefused(await phone.sync(), 401, 'not-signed-in');
});

test('a wrong code deletes nothing and asks again', async () => {
  const { body } = await submit({ email: ANA, code: codeOtherThan(mailbox.lastCodeFor(ANA)) });
  assert.match(body, /role="alert".*name="code"/s);
  assert.equal((await phone.sync()).status, 200);
});

test('the page does not tell whether an address has an account', async () => {
  const [known, unknown] = [await submit({ email: ANA }), await submit({ email: BEN })];
  assert.equal(unknown.body.replaceAll(BEN, ANA), known.body);
});

test('a typed address stays text', async () => {
  assert.match((await submit({ email: "o'neil&co@example.com" })).body, /o&#39;neil&amp;co@/);
});

for (const [accepted, language] of Object.entries({ 'it,ta-IN;q=0.8': 'ta', ja: 'en' })) {
  test(`a browser that accepts ${accepted} gets the page in ${language}`, async () => {
    const headers = { 'accept-language': accepted };
    const { body } = await api.call<string>('GET', '/delete-account', { headers });
    assert.match(body, new RegExp(`<html lang="${language}">`));
  });
}
