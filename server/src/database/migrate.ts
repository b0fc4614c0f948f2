import { Migrator, type Migration } from 'kysely';
import type { Database } from './connection.ts';
import * as families from './migrations/001-families.ts';
import * as stories from './migrations/002-stories.ts';
import * as premium from './migrations/003-premium.ts';
import * as providersAndPush from './migrations/004-providers-and-push.ts';

const MIGRATIONS: Record<string, Migration> = {
  '001-families': families,
  '002-stories': stories,
  '003-premium': premium,
  '004-providers-and-push': providersAndPush,
};

/** Safe when two processes start together: Kysely migrates in one transaction, under a lock. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await migratorOf(db).migrateToLatest();
  if (error) throw error as Error;
}

export async function hasOlderSchema(db: Database): Promise<boolean> {
  const applied = (await migratorOf(db).getMigrations()).filter(({ executedAt }) => executedAt);
  return applied.length > 0 && applied.length < Object.keys(MIGRATIONS).length;
}

function migratorOf(db: Database): Migrator {
  return new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
}
