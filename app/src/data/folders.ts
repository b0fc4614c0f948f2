import { orderBy } from 'es-toolkit';
import type { Folder } from '../device/files.ts';

export function keepOnlyFiles(folder: Folder, names: string[]): void {
  const needed = new Set(names);
  for (const { name } of folder.list()) if (!needed.has(name)) folder.remove(name);
}

export function keepNewest(folder: Folder, mostBytes: number): void {
  if (folder.bytes() <= mostBytes) return;
  // Down to half, so that the slow listing is seldom needed.
  let roomLeft = mostBytes / 2;
  for (const { name, size } of orderBy(folder.list(), ['savedAtMs'], ['desc'])) {
    roomLeft -= size;
    if (roomLeft < 0) folder.remove(name);
  }
}
