import { sql, type Expression } from 'kysely';
import type { Database } from './connection.ts';

/** A text, or the SQL that gives it. */
export type TextSql = string | Expression<string>;

/** The value of one expression. Several that `jsonBuildObject` joins take one round trip. */
export async function selectJson<Value>(db: Database, value: Expression<Value>): Promise<Value> {
  // These are written in plain SQL, so the plugin for camel case would only cost time.
  const query = db.withoutPlugins().selectNoFrom(sql<Value>`to_json(${value})`.as('json'));
  return (await query.$castTo<{ json: Value }>().executeTakeFirstOrThrow()).json;
}

/** A time as `instantSchema` wants it. PostgreSQL's own JSON would use the session's zone. */
export function instantIn(column: string): Expression<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
