import { noop } from 'es-toolkit';
import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables.ts';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = Kysely<Tables>;

/** What a query asks for when it takes a lock, which means nothing outside a transaction. */
export type DatabaseTransaction = Transaction<Tables>;

/** Connects at the first query. Close it with `destroy()`. */
export function connectDatabase(url: string): Database {
  const types = new pg.TypeOverrides();
  // By default a date would become midnight in this machine's time zone.
  types.setTypeParser(pg.types.builtins.DATE, String);

  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
    onConnect: turnJitOff,
  });
  // A cut connection emits an error that ends the process unless something listens. There is
  // nothing more to do: the pool replaces the connection, and a query that was using it rejects.
  pool.on('error', noop);
  pool.on('connect', (client) => client.on('error', noop));

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Our queries are short. One that the planner overrates would take 100 times as long to compile. */
function turnJitOff(client: pg.ClientBase): unknown {
  return client.query('set jit = off');
}

/** When every address of a host refuses, the error has a code and no message. */
export function reasonOf({ message, code }: NodeJS.ErrnoException): string | undefined {
  return message || code;
}
