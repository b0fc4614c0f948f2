import {
  boundRecord,
  mergeRecords,
  progressOf,
  recordKey,
  type Child,
  type ChildProgress,
  type ProgressRecord,
} from '@story/core';
import { isEqual, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import type { Database } from '../../device/databases.ts';
import { takingTurns } from '../takingTurns.ts';
import { deleteRecords, selectRecords, selectUnsent, upsertRecords } from './recordQueries.ts';

type RecordsByKey = ReadonlyMap<string, ProgressRecord>;

/** The family's progress records. */
export interface Records {
  store: StoreApi<RecordsByKey>;
  progressOf: (childId: string) => ChildProgress;
  /** If the disk is full this rejects, but the records count and are written with the next ones. */
  save: (records: ProgressRecord[]) => Promise<void>;
  takeIn: (fromServer: ProgressRecord[], serverTime: string) => Promise<void>;
  /** Drops the records of deleted profiles. */
  keepOnly: (children: Child[]) => Promise<void>;
  hasUnsent: () => Promise<boolean>;
}

export async function openRecords(database: Database): Promise<Records> {
  const saved = await selectRecords(database);
  const store = createStore<RecordsByKey>(() => new Map(saved.map(withKey)));
  const unwritten = new Map<string, ProgressRecord>();
  const inTurn = takingTurns();

  async function save(arrived: ProgressRecord[]): Promise<void> {
    const changed = changesTo(store.getState(), arrived, (kept) => kept);
    for (const record of changed) unwritten.set(recordKey(record), record);
    try {
      if (unwritten.size > 0) await upsertRecords(database, [...unwritten.values()], 'this-phone');
      unwritten.clear();
    } finally {
      show(changed);
    }
  }

  async function takeIn(arrived: ProgressRecord[], serverTime: string): Promise<void> {
    const changed = changesTo(store.getState(), arrived, (kept) => boundRecord(kept, serverTime));
    if (changed.length > 0) await upsertRecords(database, changed, 'server');
    show(changed);
  }

  function show(changed: ProgressRecord[]): void {
    if (changed.length === 0) return;
    const records = new Map(store.getState());
    for (const record of changed) records.set(recordKey(record), record);
    store.setState(records, true);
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
    progressOf: (childId) => progressOf(childId, store.getState().values()),
    save: (records) => inTurn(() => save(records)),
    takeIn: (records, serverTime) => inTurn(() => takeIn(records, serverTime)),
    keepOnly: (children) => inTurn(() => keepOnly(children)),
    hasUnsent: async () => (await selectUnsent(database, 1)).length > 0,
  };
}

function changesTo(
  records: RecordsByKey,
  arrived: ProgressRecord[],
  correct: (kept: ProgressRecord) => ProgressRecord,
): ProgressRecord[] {
  return arrived.flatMap((record) => {
    const kept = records.get(recordKey(record));
    const merged = kept ? mergeRecords(correct(kept), record) : record;
    return isEqual(merged, kept) ? [] : [merged];
  });
}

function withKey(record: ProgressRecord): [string, ProgressRecord] {
  return [recordKey(record), record];
}
