import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { aChild, ANA, aReading } from '../../test/examples.ts';
import { serveThisFile } from '../../test/harness.ts';

let log = '';
const stream = {
  write(line: string) {
    log += line;
  },
};
// Without the time and the process id, whose digits could spell a code by chance.
const logger = { level: 'trace', timestamp: false, base: null, stream };
const { api, db, mailbox, media } = await serveThisFile({ logger });
const meera = aChild();

beforeEach(() => {
  log = '';
});

function assertNotLogged(...values: string[]) {
  assert.deepEqual(
    values.filter((value) => log.includes(value)),
    [],
  );
}

test("a request is logged by its route's pattern", async () => {
  await (await api.signedInPhone(ANA)).deleteChild(meera.id);
  assert.match(log, /"method":"DELETE","route":"\/children\/:childId","status":200/);
});

test("a family's whole visit logs no address, name, id, code or token", async () => {
  const reading = aReading(meera);
  await media.put('catalog/a1.webp', Buffer.from('cover'));
  const phone = await api.signedInPhone(ANA);
  await phone.addChild(meera);
  await phone.editChild({ ...meera, birthYear: 1900 });
  await phone.sync([reading]);
  const { folderAddress } = (await phone.mediaPass('catalog')).body;
  await api.call('GET', `${folderAddress}/a1.webp`);
  const refreshed = (await api.refresh(phone.tokens.refreshToken)).body;
  await api.signOut(refreshed.refreshToken);

  assert.match(log, /sign-out/);
  assertNotLogged(
    ANA,
    mailbox.lastCodeFor(ANA),
    phone.account.id,
    meera.name,
    meera.id,
    reading.id,
  );
  assertNotLogged(...Object.values(phone.tokens), ...Object.values(refreshed), folderAddress);
});

test('an unknown or malformed address is not logged', async () => {
  await api.call('GET', '/nowhere/Meera?name=Meera');
  await api.call('GET', '/stories/Meera%');
  await api.call('GET', `/stories/${'Meera'.repeat(100)}`);
  assert.match(log, /"status":404/);
  assertNotLogged('Meera');
});

test('a failed mail is logged without its recipient', async () => {
  mailbox.isDown = true;
  await api.requestCode(ANA);
  assert.match(log, /could not be mailed/);
  assertNotLogged(ANA);
});

test('a database error is logged by its code and place, without the refused row', async (t) => {
  await sql`alter table children add constraint nobody check (false)`.execute(db);
  t.after(() => sql`alter table children drop constraint nobody`.execute(db));
  await (await api.signedInPhone(ANA)).addChild(meera);
  assert.match(log, /"code":"23514".*"constraint":"nobody".*saveChild/);
  assertNotLogged(meera.name, meera.id);
});
