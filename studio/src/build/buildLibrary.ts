import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaPath, Story } from '@story/core';
import { uniq } from 'es-toolkit';
import writeFileAtomic from 'write-file-atomic';
import { hashOf } from '../hash.ts';
import { requireLibrary } from '../library/folders.ts';
import { readLibraryWithoutDrafts } from '../library/readLibrary.ts';
import { requireVoices } from '../library/voices.ts';
import { CODE_FOLDERS, LAST_BUILD, REPOSITORY_LIBRARY } from '../paths.ts';
import type { OnProgress } from '../progress.ts';
import { buildStories } from './buildStories.ts';
import { createMediaSet } from './mediaSet.ts';

export interface LibraryBuild {
  /** Differs once any file that went into the build has been touched. */
  stamp: string;
  stories: Story[];
  media: { path: MediaPath; file: string }[];
}

/** Checking and hashing a whole library takes seconds, so an untouched one gets its last build. */
export async function buildLibrary(library: string, onProgress: OnProgress): Promise<LibraryBuild> {
  requireLibrary(library);
  const stamp = await stampOf(library);
  const last = await readLastBuild();
  if (last?.stamp === stamp && last.media.every(({ file }) => existsSync(file))) return last;

  const source = await readLibraryWithoutDrafts(library);
  const mediaSet = createMediaSet(source.clips);
  const stories = await buildStories(source, mediaSet, onProgress);
  const media = Array.from(mediaSet.files, ([path, file]) => ({ path, file }));
  const build = { stamp, stories, media };
  await saveLastBuild(build);
  return build;
}

async function stampOf(library: string): Promise<string> {
  const files = uniq([library, REPOSITORY_LIBRARY, ...CODE_FOLDERS]).flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) => join(folder, name)),
  );
  const states = files.map((file) => {
    // Unlike mtime, ctime moves on even when a file is replaced by an older copy.
    const stats = statSync(file, { throwIfNoEntry: false });
    return [file, stats?.size, stats?.ctimeMs];
  });
  return hashOf(JSON.stringify([states, requireVoices(library)]));
}

async function readLastBuild(): Promise<LibraryBuild | null> {
  if (!existsSync(LAST_BUILD)) return null;
  return JSON.parse(await readFile(LAST_BUILD, 'utf8')) as LibraryBuild;
}

async function saveLastBuild(build: LibraryBuild): Promise<void> {
  await mkdir(dirname(LAST_BUILD), { recursive: true });
  await writeFileAtomic(LAST_BUILD, JSON.stringify(build));
}
