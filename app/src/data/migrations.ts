import type { Database, Databases } from '../device/databases.ts';

const SAVED_VALUES = 'CREATE TABLE saved_values (key TEXT PRIMARY KEY, json TEXT NOT NULL);';

// Each list only grows: a released step is never edited, because phones have already run it.

export const PHONE_MIGRATIONS = [SAVED_VALUES];

export const FAMILY_MIGRATIONS = [
  `${SAVED_VALUES}
   CREATE TABLE records (
     key TEXT PRIMARY KEY,
     json TEXT NOT NULL,
     unsent INTEGER NOT NULL
   );
   CREATE INDEX outbox ON records (unsent) WHERE unsent = 1;`,
];

export async function openMigrated(
  databases: Databases,
  name: string,
  migrations: string[],
): Promise<Database> {
  const database = await databases.open(name);
  const [row] = await database.select<{ user_version: number }>('PRAGMA user_version');
  const pending = migrations.slice(row?.user_version);
  if (pending.length === 0) return database;
  try {
    await database.runScript(
      `BEGIN; ${pending.join('\n')} PRAGMA user_version = ${migrations.length}; COMMIT;`,
    );
    return database;
  } catch (error) {
    // Closing rolls the transaction back, so that the next try starts clean.
    await database.close();
    throw error;
  }
}
