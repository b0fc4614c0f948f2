import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { sized } from '../../server/test/soak/size.ts';
import { aReading } from '../app/examples.ts';
import { miasProgressOnServer } from '../app/session.ts';
import { phoneOnNewServer } from './phones.ts';

const RECORDS = sized(450, 5000);

test(`of ${RECORDS} records queued offline, all but the invalid one arrive`, async (t) => {
  const { phone, family } = await phoneOnNewServer(t);
  const readings = range(RECORDS).map((index) => aReading({ seconds: index === 100 ? -1 : 60 }));
  await family.records.save(readings);

  await family.sync();

  assert.equal((await miasProgressOnServer(phone)).sessions.length, RECORDS - 1);
  assert.equal(await family.records.hasUnsent(), false);
});
