import assert from 'node:assert/strict';
import { test } from 'node:test';
import { recordKey } from '@story/core';
import { difference, range } from 'es-toolkit';
import { sql } from 'kysely';
import { seededRandom } from '../../../test/support/seededRandom.ts';
import type { Phone } from '../api.ts';
import { aChild, aReading } from '../examples.ts';
import { queueJob, until } from '../jobs.ts';
import { prepareDeployment } from '../processes.ts';
import { sized } from './size.ts';

const CLIENTS = sized(5, 50);
const CUTS = sized(2, 10);

const CUT_ALL = sql`
  select pg_terminate_backend(pid) from pg_stat_activity
  where datname = current_database() and pid <> pg_backend_pid()`;

test('with its connections cut, the server recovers and keeps every acknowledged write', async (t) => {
  const random = seededRandom(1);
  const { db, startProcess } = await prepareDeployment(t);
  const { api } = await startProcess();
  const acknowledged: string[] = [];
  const refusals: number[] = [];
  let isOver = false;

  async function signUp(index: number) {
    const phone = await api.signedInPhone(`parent${index}@example.com`);
    return { ...phone, ...(await phone.addChild(aChild())).body };
  }

  async function keepReading({ children, ...phone }: Phone) {
    while (!isOver) {
      const readings = children.map((child) => aReading(child));
      const { status } = await phone.sync(readings);
      if (status === 200) acknowledged.push(...readings.map(recordKey));
      else refusals.push(status);
    }
  }

  function untilMoreAreSaved() {
    const goal = acknowledged.length + CLIENTS * (2 + 2 * random());
    return until(() => acknowledged.length >= goal);
  }

  const clients = (await Promise.all(range(CLIENTS).map(signUp))).map(keepReading);
  for (let cuts = 0; cuts < CUTS; cuts += 1) {
    await untilMoreAreSaved();
    await CUT_ALL.execute(db);
  }
  await untilMoreAreSaved();
  isOver = true;
  await Promise.all(clients);

  const stored = await db.selectFrom('progressRecords').select('key').execute();
  assert.deepEqual(
    difference(
      acknowledged,
      stored.map(({ key }) => key),
    ),
    [],
  );
  assert.deepEqual(difference(refusals, [500]), [], 'An outage must never sign a phone out.');

  await db
    .insertInto('nonces')
    .values({ hash: 'expired', expiresAt: new Date(0) })
    .execute();
  await queueJob(db, 'forget-expired');
  await until(async () => (await db.selectFrom('nonces').selectAll().execute()).length === 0);
  t.diagnostic(`${acknowledged.length} writes acknowledged, ${refusals.length} refused`);
});
