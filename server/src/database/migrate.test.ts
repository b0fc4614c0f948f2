import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import { createTestDatabase } from '../../../test/support/database.ts';
import { migrate } from './migrate.ts';

const { db, drop } = await createTestDatabase();
after(drop);
beforeEach(() => sql`drop schema public cascade; create schema public`.execute(db));

test('several migrations of an empty database at once all succeed', async () => {
  await Promise.all([migrate(db), migrate(db), migrate(db)]);
  assert.deepEqual(await db.selectFrom('accounts').select('id').execute(), []);
});

test('a migration that fails rejects with its reason', async () => {
  await sql`create table stories ()`.execute(db);
  await assert.rejects(migrate(db), /"stories" already exists/);
});
