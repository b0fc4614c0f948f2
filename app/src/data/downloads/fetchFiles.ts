import { splitMediaPath } from '@story/core';
import { chunk, sumBy } from 'es-toolkit';
import type { Parts } from '../parts.ts';
import type { PackingList } from './packingList.ts';

const FILES_AT_ONCE = 8;

export class DiskFull extends Error {}

/** Fetches what is not on the disk yet. `onShare` may throw to stop it. */
export async function fetchFiles(
  { files }: PackingList,
  { services, media }: Parts,
  onShare: (share: number) => void,
): Promise<void> {
  const folder = services.files.folders.downloads;
  const missing = files.filter(({ path }) => !folder.find(splitMediaPath(path).fileName));
  let bytesToGo = bytesOf(missing);

  for (const batch of chunk(missing, FILES_AT_ONCE)) {
    onShare(1 - bytesToGo / bytesOf(files));
    if (services.files.freeBytes() < bytesToGo) throw new DiskFull();
    // Every file of the batch is waited for, so that none lands after a cancelled download is swept.
    const results = await Promise.allSettled(batch.map(({ path }) => media.keepIn(folder, path)));
    const failure = results.find((result) => result.status === 'rejected');
    if (failure)
      throw services.files.freeBytes() < bytesOf(batch) ? new DiskFull() : failure.reason;
    bytesToGo -= bytesOf(batch);
  }
  onShare(1);
}

export function bytesOf(files: PackingList['files']): number {
  return sumBy(files, (file) => file.size);
}
