import { splitMediaPath, type MediaPath } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { bundledMedia } from '../../assets/bundle/media.ts';
import type { Folder, MediaSource } from '../device/files.ts';
import type { Services } from '../device/services.ts';
import { ApiFailure } from './api/failure.ts';
import type { FamilyApi } from './api/familyApi.ts';
import { transfer } from './api/transfer.ts';
import { keepNewest } from './folders.ts';

/** Pictures and clips, found by their hash: in the app, on the disk, or else on the server. */
export interface Media {
  onPhone: (path: MediaPath) => MediaSource | null;
  load: (path: MediaPath) => Promise<MediaSource>;
  /** A failure in these two is silent: it shows when the file is really needed. */
  loadAhead: (paths: MediaPath[]) => void;
  loadOneByOne: (paths: MediaPath[], signal: AbortSignal) => Promise<void>;
  /** Puts a file where the system will not remove it. */
  keepIn: (folder: Folder, path: MediaPath) => Promise<void>;
  trimCache: () => void;
  /** After this, nothing more reaches the disk. */
  close: () => void;
}

// Half of the hour for which the server promises that a pass works.
const PASS_REUSE_MS = 30 * 60 * 1000;

export const MAX_CACHE_BYTES = 60_000_000;

export function openMedia(
  { files, apiAddress, newId }: Services,
  api: FamilyApi,
  queries: QueryClient,
): Media {
  const { arriving, cache, dictionary, downloads, takes } = files.folders;
  let isClosed = false;
  arriving.clear();

  function onPhone(path: MediaPath): MediaSource | null {
    const { fileName: name } = splitMediaPath(path);
    return (
      bundledMedia[name]?.() ??
      downloads.find(name) ??
      cache.find(name) ??
      dictionary.find(name) ??
      takes.find(name)
    );
  }

  async function addressOf(path: MediaPath): Promise<string> {
    const { folder, fileName } = splitMediaPath(path);
    const { folderAddress } = await queries.fetchQuery({
      queryKey: ['media-pass', folder],
      queryFn: () => api.mediaPass(folder),
      staleTime: PASS_REUSE_MS,
    });
    return `${apiAddress}${folderAddress}/${fileName}`;
  }

  /** A file gets its name only once its bytes match the hash in that name. */
  async function fetchInto(folder: Folder, path: MediaPath): Promise<string> {
    const { fileName } = splitMediaPath(path);
    const [hash = ''] = fileName.split('.');
    const address = await addressOf(path);
    const partName = newId();
    try {
      const uri = await transfer((signal, onProgress) =>
        files.download(address, partName, { signal, onProgress }),
      );
      if (!(await files.sha256Of(uri)).startsWith(hash) || isClosed)
        throw new ApiFailure('offline');
      return await folder.take(uri, fileName);
    } finally {
      arriving.remove(partName);
    }
  }

  async function load(path: MediaPath): Promise<MediaSource> {
    // As a query, a download is shared by everyone who asks while it is under way.
    const queryKey = ['download', splitMediaPath(path).fileName];
    return onPhone(path) ?? queries.fetchQuery({ queryKey, queryFn: () => fetchInto(cache, path) });
  }

  return {
    onPhone,
    load,
    loadAhead: (paths) => void Promise.allSettled(paths.map(load)),
    async loadOneByOne(paths, signal) {
      for (const path of paths) if (!signal.aborted) await load(path).catch(noop);
    },
    async keepIn(folder, path) {
      const { fileName } = splitMediaPath(path);
      if (!(fileName in bundledMedia) && !folder.find(fileName)) await fetchInto(folder, path);
    },
    trimCache: () => keepNewest(cache, MAX_CACHE_BYTES),
    close: () => void (isClosed = true),
  };
}
