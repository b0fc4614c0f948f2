import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { basename, dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import send from '@fastify/send';
import type { MediaPath } from '@story/core';

// One folder and one file name, so that no path can climb out of its folder.
const MEDIA_PATH_PATTERN = /^[\w-]+\/[\w-]+(\.\w+)+$/;
export const MEDIA_FOLDER_PATTERN = /^[\w-]+$/;

/** A reader sees the whole of a file or none of it. */
export interface MediaStorage {
  has(path: MediaPath): Promise<boolean>;
  /** In bytes. Rejects if there is no such file. */
  sizeOf(path: MediaPath): Promise<number>;
  put(path: MediaPath, bytes: Uint8Array): Promise<void>;
  /** For a file that exists nowhere else, so it outlasts a power cut. One writer a path at a time. */
  putStream(path: MediaPath, stream: Readable, size: number): Promise<void>;
  /** Removing what is not there succeeds. */
  remove(path: MediaPath): Promise<void>;
  removeFolder(folder: string): Promise<void>;
  /** Answers as an HTTP file server would (200, 206, 304, 404, 416). Rejects if storage fails. */
  serve(path: MediaPath, request: IncomingMessage): Promise<ServedFile>;
}

export interface ServedFile {
  statusCode: number;
  headers: Record<string, string | number | undefined>;
  stream?: Readable;
}

export function isMediaPath(path: string): boolean {
  return MEDIA_PATH_PATTERN.test(path);
}

export function checkedPath(path: MediaPath): MediaPath {
  if (!isMediaPath(path)) throw new Error(`"${path}" is not of the form folder/hash.extension.`);
  return path;
}

export function checkedFolder(folder: string): string {
  if (!MEDIA_FOLDER_PATTERN.test(folder)) throw new Error(`"${folder}" is not a folder's name.`);
  return folder;
}

export function folderMediaStorage(root: string): MediaStorage {
  const fileOf = (path: MediaPath): string => join(root, checkedPath(path));
  return {
    has: (path) => Promise.resolve(existsSync(fileOf(path))),
    sizeOf: async (path) => (await stat(fileOf(path))).size,

    async put(path, bytes) {
      const draft = `${draftOf(fileOf(path))}.${randomUUID()}`;
      await writeWhole(fileOf(path), draft, () => writeFile(draft, bytes));
    },

    async putStream(path, stream) {
      const draft = draftOf(fileOf(path));
      await writeWhole(fileOf(path), draft, () => writeFile(draft, stream, { flush: true }));
    },

    async remove(path) {
      await rm(fileOf(path), { force: true });
      // What a process left that was killed inside `putStream`.
      await rm(draftOf(fileOf(path)), { force: true });
    },

    async removeFolder(folder) {
      await rm(join(root, checkedFolder(folder)), { recursive: true, force: true });
    },

    async serve(path, request) {
      const file = await send(request, checkedPath(path), { root, cacheControl: false });
      if (file.type === 'error' && file.statusCode >= 500) throw file.metadata.error;
      return file;
    },
  };
}

function draftOf(file: string): string {
  return join(dirname(file), `.${basename(file)}`);
}

async function writeWhole(
  file: string,
  draft: string,
  writeDraft: () => Promise<void>,
): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeDraft();
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}
