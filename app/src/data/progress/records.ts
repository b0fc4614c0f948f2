import { mergeRecords, recordKey, type Child, type ProgressRecord } from '@story/core';
import { isEqual, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../../device/databases.ts';
import { takingTurns } from '../takingTurns.ts';
import {
  deleteRecords,
  selectRecords,
  selectUnsent,
  upsertRecords,
  type RecordOrigin,
} from './recordQueries.ts';

type RecordsByKey = ReadonlyMap<string, ProgressRecord>;

/** The family's progress records. A change reaches SQLite before any screen shows it. */
export interface Records {
  store: StoreApi<RecordsByKey>;
  merge: (records: ProgressRecord[], origin: RecordOrigin) => Promise<void>;
  /** Drops the records of deleted profiles. */
  keepOnly: (children: Child[]) => Promise<void>;
  hasUnsent: () => Promise<boolean>;
}

export async function openRecords(database: Database): Promise<Records> {
  const saved = await selectRecords(database);
  const store = createStore<RecordsByKey>(() => new Map(saved.map(withKey)));
  const inTurn = takingTurns();

  async function merge(arrived: ProgressRecord[], origin: RecordOrigin): Promise<void> {
    const changed = changesTo(store.getState(), arrived);
    if (changed.length === 0) return;
    await upsertRecords(database, changed, origin);
    store.setState((kept) => new Map([...kept, ...changed.map(withKey)]), true);
  }

  async function keepOnly(children: Child[]): Promise<void> {
    const childIds = new Set(children.map((child) => child.id));
    const records = [...store.getState().values()];
    const [kept, dropped] = partition(records, (record) => childIds.has(record.childId));
    if (dropped.length === 0) return;
    await deleteRecords(database, dropped.map(recordKey));
    store.setState(new Map(kept.map(withKey)), true);
  }

  return {
    store,
    merge: (records, origin) => inTurn(() => merge(records, origin)),
    keepOnly: (children) => inTurn(() => keepOnly(children)),
    hasUnsent: async () => (await selectUnsent(database, 1)).length > 0,
  };
}

function changesTo(records: RecordsByKey, arrived: ProgressRecord[]): ProgressRecord[] {
  return arrived.flatMap((record) => {
    const kept = records.get(recordKey(record));
    const merged = kept ? mergeRecords(kept, record) : record;
    return isEqual(merged, kept) ? [] : [merged];
  });
}

function withKey(record: ProgressRecord): [string, ProgressRecord] {
  return [recordKey(record), record];
}
