import { existsSync, readdirSync, type Dirent } from 'node:fs';
import { basename, join } from 'node:path';
import { REPOSITORY_LIBRARY } from '../paths.ts';
import { unknown } from './problems.ts';

export function storyFolder(library: string, id: string): string {
  return join(library, 'stories', id);
}

/** A library borrows the repository's file or folder at this path unless it has its own. */
export function ownerOf(library: string, path: string): string {
  return existsSync(join(library, path)) ? library : REPOSITORY_LIBRARY;
}

export function ownOrShared(library: string, path: string): string {
  return join(ownerOf(library, path), path);
}

export function requireLibrary(library: string): void {
  if (!existsSync(join(library, 'stories'))) {
    throw new Error(`${library} is not a library: it has no stories folder.`);
  }
}

export function storyIdsIn(library: string): string[] {
  requireLibrary(library);
  return foldersIn(join(library, 'stories'));
}

export function requireStories(library: string, ids: string[]): void {
  const known = storyIdsIn(library);
  const stranger = ids.find((id) => !known.includes(id));
  if (stranger !== undefined) throw new Error(unknown('story', stranger, known));
}

export function foldersIn(folder: string): string[] {
  return visibleEntriesIn(folder)
    .filter((entry) => !entry.isFile())
    .map(({ name }) => name)
    .sort();
}

export function filesIn(folder: string): string[] {
  return visibleEntriesIn(folder)
    .filter((entry) => !entry.isDirectory())
    .map(({ name }) => name);
}

/** The names of the files that have the extension, without it. */
export function namesIn(folder: string, extension: string): string[] {
  return filesIn(folder)
    .filter((name) => name.endsWith(extension))
    .map((name) => basename(name, extension))
    .sort();
}

export function visibleEntriesIn(folder: string): Dirent[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { withFileTypes: true }).filter(({ name }) => !name.startsWith('.'));
}
