import { splitMediaPath, type MediaPath } from '@story/core';
import type { QueryClient } from '@tanstack/react-query';
import { bundledMedia } from '../../assets/bundle/media.ts';
import type { MediaSource } from '../device/mediaCache.ts';
import type { Services } from '../device/services.ts';
import type { FamilyApi } from './api/familyApi.ts';
import { transfer } from './api/transfer.ts';

/** Pictures and clips, found by their hash: in the app, in the cache, or else on the server. */
export interface Media {
  onPhone: (path: MediaPath) => MediaSource | null;
  load: (path: MediaPath) => Promise<MediaSource>;
  /** A failure here is silent: it shows when the file is really needed. */
  loadAhead: (paths: MediaPath[]) => void;
}

// Half of the hour for which the server promises that a pass works.
const PASS_REUSE_MS = 30 * 60 * 1000;

export function openMedia(services: Services, api: FamilyApi, queries: QueryClient): Media {
  const { mediaCache, apiAddress } = services;

  function onPhone(path: MediaPath): MediaSource | null {
    const { fileName } = splitMediaPath(path);
    return bundledMedia[fileName]?.() ?? mediaCache.find(fileName);
  }

  async function download(path: MediaPath): Promise<MediaSource> {
    const { folder, fileName } = splitMediaPath(path);
    const { folderAddress } = await queries.fetchQuery({
      queryKey: ['media-pass', folder],
      queryFn: () => api.mediaPass(folder),
      staleTime: PASS_REUSE_MS,
    });
    const address = `${apiAddress}${folderAddress}/${fileName}`;
    return transfer((signal) => mediaCache.download(address, fileName, signal));
  }

  async function load(path: MediaPath): Promise<MediaSource> {
    // As a query, a download is shared by everyone who asks while it is under way.
    const queryKey = ['download', splitMediaPath(path).fileName];
    return onPhone(path) ?? queries.fetchQuery({ queryKey, queryFn: () => download(path) });
  }

  return { onPhone, load, loadAhead: (paths) => void Promise.allSettled(paths.map(load)) };
}
