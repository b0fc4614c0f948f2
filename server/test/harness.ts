import { readdir } from 'node:fs/promises';
import { after, beforeEach } from 'node:test';
import { sql } from 'kysely';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../test/support/server.ts';
import type { Database } from '../src/database/connection.ts';
import { createApi, type Api } from './api.ts';

const START_TIME = '2027-03-15T10:20:00.000Z';

/** One server for a test file. Each test finds it empty, on 15 March 2027 at 10:20 UTC. */
export async function serveThisFile(
  options?: TestServerOptions,
): Promise<TestServer & { api: Api }> {
  const server = await startTestServer(options);
  after(server.stop);
  beforeEach(async () => {
    server.clock.set(START_TIME);
    server.mailbox.mails = [];
    server.mailbox.isDown = false;
    for (const table of await tableNames(server.db)) {
      await sql`delete from ${sql.table(table)}`.execute(server.db);
    }
  });
  return { ...server, api: createApi(server.url, server.mailbox) };
}

/** The rows of each table that has any. Tables come from the schema, so none can be missed. */
export async function dumpDatabase(db: Database): Promise<Record<string, unknown[]>> {
  const dump: Record<string, unknown[]> = {};
  for (const table of await tableNames(db)) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(db);
    if (rows.length > 0) dump[table] = rows;
  }
  return dump;
}

/** The path of every file in a media folder, drafts included. */
export async function filesIn(mediaFolder: string): Promise<string[]> {
  return (await readdir(mediaFolder, { recursive: true })).filter((path) => path.includes('/'));
}

export async function tableNames(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables.filter(({ schema }) => schema === 'public').map(({ name }) => name);
}
