import { hasPremium, shouldDeleteDownloads, splitMediaPath, type StorySummary } from '@story/core';
import { noop, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import { failureCodeOf } from '../api/failure.ts';
import { keepOnlyFiles } from '../folders.ts';
import type { Parts } from '../parts.ts';
import { openSavedValue } from '../savedValues.ts';
import { takingTurns } from '../takingTurns.ts';
import { deleteCopy, writeCopy } from './copies.ts';
import { bytesOf, DiskFull, fetchFiles } from './fetchFiles.ts';
import { editionOf, fetchPackingList } from './packingList.ts';

export interface Download {
  story: StorySummary;
  /** The edition that is whole on the disk. It keeps playing while a newer one is fetched. */
  readyEdition: string | null;
  bytes: number;
  /** Those of the ready edition and of the one on its way. */
  fileNames: string[];
}

/** Kept in memory only, so it can be shown on a full disk, and a restart begins afresh. */
export type Transfer =
  | { status: 'queued' }
  | { status: 'downloading'; share: number }
  | { status: 'failed'; reason: 'offline' | 'disk-full' | 'unexpected' };

export interface Downloads {
  list: StoreApi<Download[]>;
  transfers: StoreApi<Record<string, Transfer | undefined>>;
  /** Queues a story, or tries it again. */
  add: (story: StorySummary) => Promise<void>;
  /** Cancels or deletes. */
  remove: (storyId: string) => Promise<void>;
  /** Resumes what was cut short, fetches what has changed, and deletes what has expired. */
  tend: (catalog: StorySummary[]) => Promise<void>;
}

// With less, SQLite may be unable to note a deletion until the files have made room.
const ROOM_FOR_DATABASE_BYTES = 2_000_000;

export async function openDownloads(parts: Parts): Promise<Downloads> {
  const { services, database, mirror } = parts;
  const list = await openSavedValue<Download[]>(database, 'downloads', []);
  const transfers: Downloads['transfers'] = createStore(() => ({}));
  const runs = new Map<string, AbortController>();
  const inTurn = takingTurns();

  function change(storyId: string, edit: (download: Download) => Partial<Download>): Promise<void> {
    return list.update((all) =>
      all.map((one) => (one.story.id === storyId ? { ...one, ...edit(one) } : one)),
    );
  }

  function report(storyId: string, transfer: Transfer | undefined): void {
    transfers.setState({ [storyId]: transfer });
  }

  async function fetchStory(story: StorySummary, signal: AbortSignal): Promise<void> {
    function onShare(share: number): void {
      if (signal.aborted) throw new Error('The download was cancelled.');
      report(story.id, { status: 'downloading', share });
    }

    onShare(0);
    const readyEdition = editionOf(story, mirror);
    const packingList = await fetchPackingList(story, parts);
    const fileNames = packingList.files.map(({ path }) => splitMediaPath(path).fileName);
    await change(story.id, (download) => ({ fileNames: union(download.fileNames, fileNames) }));
    await fetchFiles(packingList, parts, onShare);
    await writeCopy(database, packingList.copy);
    await change(story.id, () => ({
      story,
      readyEdition,
      fileNames,
      bytes: bytesOf(packingList.files),
    }));
  }

  /** Stories share some files, so a file goes only when no download names it. */
  function keepFilesOf(downloads: Download[]): void {
    keepOnlyFiles(
      services.files.folders.downloads,
      downloads.flatMap(({ fileNames }) => fileNames),
    );
  }

  async function add(story: StorySummary): Promise<void> {
    const status = transfers.getState()[story.id]?.status;
    if (status === 'queued' || status === 'downloading') return;
    report(story.id, { status: 'queued' });
    const run = new AbortController();
    runs.set(story.id, run);
    try {
      await list.update((all) => withEntryFor(story, all));
      await inTurn(() =>
        fetchStory(story, run.signal).finally(() => keepFilesOf(list.store.getState())),
      );
      if (!run.signal.aborted) report(story.id, undefined);
    } catch (error) {
      if (!run.signal.aborted) report(story.id, { status: 'failed', reason: reasonFor(error) });
    }
  }

  async function remove(storyId: string): Promise<void> {
    const isOther = ({ story }: Download): boolean => story.id !== storyId;
    runs.get(storyId)?.abort();
    report(storyId, undefined);
    if (services.files.freeBytes() < ROOM_FOR_DATABASE_BYTES)
      keepFilesOf(list.store.getState().filter(isOther));
    await change(storyId, () => ({ readyEdition: null }));
    await deleteCopy(database, storyId);
    await list.update((all) => all.filter(isOther));
    keepFilesOf(list.store.getState());
  }

  async function tend(catalog: StorySummary[]): Promise<void> {
    const { entitlement } = mirror.grants.getState();
    const now = services.clock.now();
    for (const { story, readyEdition } of list.store.getState()) {
      const latest = catalog.find(({ id }) => id === story.id) ?? story;
      const isStale = readyEdition !== editionOf(latest, mirror);
      if (shouldDeleteDownloads(entitlement, now)) await remove(story.id);
      else if (isStale && hasPremium(entitlement, now)) add(latest).catch(noop);
    }
  }

  return { list: list.store, transfers, add, remove, tend };
}

function withEntryFor(story: StorySummary, downloads: Download[]): Download[] {
  if (downloads.some((download) => download.story.id === story.id)) return downloads;
  return [...downloads, { story, readyEdition: null, bytes: 0, fileNames: [] }];
}

function reasonFor(error: unknown): 'offline' | 'disk-full' | 'unexpected' {
  if (error instanceof DiskFull) return 'disk-full';
  return failureCodeOf(error) === 'offline' ? 'offline' : 'unexpected';
}
