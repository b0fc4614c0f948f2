import { connectDatabase, reasonOf, type Database } from '@story/server/database/connection.ts';
import { hasOlderSchema, migrate } from '@story/server/database/migrate.ts';

/** Does the work on the database that the server's own settings name. */
export async function withDatabase<Result>(
  { DATABASE_URL }: NodeJS.ProcessEnv,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the value that the server has.');
  const db = connectDatabase(DATABASE_URL);
  try {
    await prepare(db).catch(explainFailure);
    return await work(db);
  } finally {
    await db.destroy();
  }
}

/** Sets up an empty database, but never changes the schema under a running server. */
async function prepare(db: Database): Promise<void> {
  if (await hasOlderSchema(db)) throw new Error('its server is older, so deploy that first');
  await migrate(db);
}

function explainFailure(cause: NodeJS.ErrnoException): never {
  throw new Error(`The database at DATABASE_URL cannot be used: ${reasonOf(cause)}.`, { cause });
}
