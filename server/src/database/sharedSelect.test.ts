import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import pg from 'pg';
import { createTestDatabase } from '../../../test/support/database.ts';
import { sharedSelect } from './sharedSelect.ts';

const { db, drop } = await createTestDatabase();
after(drop);

const DAYS = ['2027-03-31', '2027-01-01', '2027-12-31', '2027-01-01'];
const dayAfter = sharedSelect({ day: 'date' }, ({ day }) => sql`nullif(${day}, '2027-12-31') + 1`);

test('calls that come together each get their own answer', async () => {
  const answers = await Promise.all(DAYS.map((day) => dayAfter(db, { day })));
  assert.deepEqual(answers, ['2027-04-01', '2027-01-02', null, '2027-01-02']);
});

test('calls that come together take one query', async (t) => {
  const queries = t.mock.method(pg.Client.prototype, 'query').mock;
  await Promise.all(DAYS.map((day) => dayAfter(db, { day })));
  assert.equal(queries.callCount(), 1);
});

test('the same call is answered afresh the next time', async () => {
  const newId = sharedSelect({}, () => sql`gen_random_uuid()`);
  const call = {};
  assert.notEqual(await newId(db, call), await newId(db, call));
});

test('a failed query does not spoil the next', async () => {
  await assert.rejects(dayAfter(db, { day: 'no day' }));
  assert.equal(await dayAfter(db, { day: '2027-01-01' }), '2027-01-02');
});

test('PostgreSQL does not stop to compile a shared query', async () => {
  const jit = sharedSelect({}, () => sql`current_setting('jit')`);
  assert.equal(await jit(db, {}), 'off');
});
