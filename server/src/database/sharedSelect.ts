import DataLoader from 'dataloader';
import { mapValues } from 'es-toolkit';
import { sql, type Expression } from 'kysely';
import type { Database } from './connection.ts';
import { selectJson } from './selectJson.ts';

/**
 * `selectJson` for what nearly every request asks. Under load a round trip costs more than its
 * rows, so the calls of one turn of the event loop share a statement. No answer is kept.
 */
export function sharedSelect<Name extends string, Value>(
  argumentTypes: Record<Name, 'uuid' | 'date'>,
  valueFor: (call: Record<Name, Expression<string>>) => Expression<Value>,
): (db: Database, call: Record<Name, string>) => Promise<Value> {
  const value = valueFor(mapValues(argumentTypes, argumentSql));
  const loaders = new WeakMap<Database, DataLoader<object, Value>>();
  return (db, call) => {
    const loader = loaders.get(db) ?? createLoader(db, value);
    loaders.set(db, loader);
    return loader.load(call);
  };
}

function argumentSql(type: string, name: string): Expression<string> {
  return sql`(call ->> ${sql.lit(name)})::${sql.raw(type)}`;
}

function createLoader<Value>(db: Database, value: Expression<Value>): DataLoader<object, Value> {
  function selectEach(calls: readonly object[]): Promise<Value[]> {
    const values = sql<Value[]>`array(
      select ${value}
      from jsonb_array_elements(${JSON.stringify(calls)}) with ordinality as calls (call, place)
      order by place)`;
    return selectJson(db, values);
  }
  return new DataLoader(selectEach, { cache: false, batchScheduleFn: setImmediate });
}
