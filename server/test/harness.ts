import { readdir } from 'node:fs/promises';
import { after, beforeEach } from 'node:test';
import type { Story } from '@story/core';
import { sql } from 'kysely';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../test/support/server.ts';
import { saveStories } from '../src/catalog/publishing.ts';
import type { Database } from '../src/database/connection.ts';
import { createApi, type Api, type Phone } from './api.ts';

const START_TIME = '2027-03-15T10:20:00.000Z';

export interface Route {
  name: string;
  method: string;
  url: string;
}

/** One server for a test file. Each test finds it empty, on 15 March 2027 at 10:20 UTC. */
export async function serveThisFile(
  options?: Omit<TestServerOptions, 'prepare'>,
): Promise<TestServer & { api: Api; routes: Route[] }> {
  // Taken from the server itself, so that a new route is tested without anybody listing it.
  const routes: Route[] = [];
  const server = await startTestServer({
    ...options,
    prepare(fastify) {
      fastify.addHook('onRoute', ({ method: methods, url }) => {
        for (const method of [methods].flat()) {
          if (method !== 'HEAD') routes.push({ name: `${method} ${url}`, method, url });
        }
      });
    },
  });
  after(server.stop);

  const deletions = (await tableNames(server.db)).map(
    (name) => sql`delete from ${sql.table(name)}`,
  );
  const emptyTables = sql.join(deletions, sql`;`);
  beforeEach(async () => {
    server.clock.set(START_TIME);
    server.mailbox.mails = [];
    server.mailbox.isDown = false;
    await emptyTables.execute(server.db);
  });
  return { ...server, routes, api: createApi(server.url, server.mailbox) };
}

/** Publishes one of `aStory`'s stories, with a file for each path that it names. */
export async function publishWithFiles(
  { db, media }: Pick<TestServer, 'db' | 'media'>,
  story: Story,
): Promise<void> {
  for (const path of JSON.stringify(story).match(/[\w-]+\/\w+\.\w+/g) ?? []) {
    await media.put(path, Buffer.from(path));
  }
  await saveStories(db, [story]);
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

export async function rowsOf(db: Database, { account }: Phone): Promise<unknown[]> {
  const rows = Object.values(await dumpDatabase(db)).flat();
  return rows.filter((row) => JSON.stringify(row).includes(account.id));
}

/** The path of every file in a media folder, drafts included. */
export async function filesIn(mediaFolder: string): Promise<string[]> {
  return (await readdir(mediaFolder, { recursive: true })).filter((path) => path.includes('/'));
}

export async function tableNames(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables();
  return tables.filter(({ schema }) => schema === 'public').map(({ name }) => name);
}
