import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/support/database.ts';
import { connectDatabase, type Database } from './connection.ts';

const { db, url, drop } = await createTestDatabase();
after(drop);

async function cutConnectionOf(user: Database) {
  const { rows } = await sql<{ id: number }>`select pg_backend_pid() as id`.execute(user);
  const operator = connectDatabase(url);
  await sql`select pg_terminate_backend(${rows[0]?.id}, 10000)`.execute(operator);
  await operator.destroy();
}

test('an idle connection that is cut is replaced', async () => {
  await cutConnectionOf(db);
  assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
});

test('a connection that is cut in a transaction fails only that transaction', async () => {
  await assert.rejects(db.transaction().execute(cutConnectionOf));
  assert.deepEqual((await sql`select 1 as one`.execute(db)).rows, [{ one: 1 }]);
});

test('a date is read as text, free of any time zone', async () => {
  const { rows } = await sql`select date '2027-03-15' as day`.execute(db);
  assert.deepEqual(rows, [{ day: '2027-03-15' }]);
});
