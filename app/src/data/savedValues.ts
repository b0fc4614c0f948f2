import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../device/databases.ts';

/** A value that screens read from memory and that outlives a restart. */
export interface SavedValue<Value> {
  store: StoreApi<Value>;
  save: (value: Value) => Promise<void>;
}

export async function readValue<Value>(database: Database, key: string): Promise<Value | null> {
  const sql = 'SELECT json FROM saved_values WHERE key = ?';
  const [row] = await database.select<{ json: string }>(sql, key);
  return row ? (JSON.parse(row.json) as Value) : null;
}

export async function writeValue(database: Database, key: string, value: unknown): Promise<void> {
  const sql = 'INSERT OR REPLACE INTO saved_values (key, json) VALUES (?, ?)';
  await database.run(sql, key, JSON.stringify(value));
}

export async function openSavedValue<Value>(
  database: Database,
  key: string,
  initial: Value,
): Promise<SavedValue<Value>> {
  const saved = await readValue<Value>(database, key);
  const store = createStore<Value>(() => saved ?? initial);
  return {
    store,
    async save(value) {
      await writeValue(database, key, value);
      store.setState(value, true);
    },
  };
}
