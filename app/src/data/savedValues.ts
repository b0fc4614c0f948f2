import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../device/databases.ts';
import { takingTurns } from './takingTurns.ts';

/** A value that screens read from memory and that outlives a restart. */
export interface SavedValue<Value> {
  store: StoreApi<Value>;
  save: (value: Value) => Promise<void>;
  /** Changes take turns, so each starts from the result of the last. */
  update: (change: (kept: Value) => Value) => Promise<void>;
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

export async function deleteValue(database: Database, key: string): Promise<void> {
  await database.run('DELETE FROM saved_values WHERE key = ?', key);
}

export async function openSavedValue<Value>(
  database: Database,
  key: string,
  initial: Value,
): Promise<SavedValue<Value>> {
  const saved = await readValue<Value>(database, key);
  const store = createStore<Value>(() => saved ?? initial);
  const inTurn = takingTurns();

  function update(change: (kept: Value) => Value): Promise<void> {
    return inTurn(async () => {
      const value = change(store.getState());
      if (isEqual(value, store.getState())) return;
      await writeValue(database, key, value);
      store.setState(value, true);
    });
  }

  return { store, update, save: (value) => update(() => value) };
}
