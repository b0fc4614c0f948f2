import { statSync } from 'node:fs';
import { join } from 'node:path';
import { uniq } from 'es-toolkit';
import { hashOf } from '../hash.ts';
import { storyFolder, visibleEntriesIn } from '../library/folders.ts';
import { CODE_FOLDERS, REPOSITORY_LIBRARY } from '../paths.ts';

// Down to "narration/ta". `narrate` only adds and removes its hundreds of clips, which marks it.
const STORY_DEPTH = 2;

/** A story's stamp differs once any file that goes into it has been touched. */
export function stampsOf(library: string, ids: string[]): Map<string, string> {
  const sharedPaths = uniq([library, REPOSITORY_LIBRARY]).flatMap((folder) =>
    pathsIn(folder).filter((path) => path !== join(folder, 'stories')),
  );
  const shared = stampOf([...sharedPaths, ...CODE_FOLDERS].map((path) => statesOf(path, Infinity)));
  return new Map(
    ids.map((id) => [id, stampOf([shared, statesOf(storyFolder(library, id), STORY_DEPTH)])]),
  );
}

function stampOf(states: unknown[]): string {
  return hashOf(JSON.stringify(states));
}

function statesOf(path: string, depth: number): unknown[] {
  const stats = statSync(path, { throwIfNoEntry: false });
  const inside = stats?.isDirectory() && depth > 0 ? pathsIn(path) : [];
  // Unlike mtime, ctime moves on even when a file is replaced by an older copy.
  return [path, stats?.size, stats?.ctimeMs, inside.map((child) => statesOf(child, depth - 1))];
}

function pathsIn(folder: string): string[] {
  return visibleEntriesIn(folder).map(({ name }) => join(folder, name));
}
