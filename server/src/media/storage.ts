import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import send from '@fastify/send';
import type { MediaPath } from '@story/core';

// One folder and one file name, so that no path can climb out of its folder.
const MEDIA_PATH_PATTERN = /^[\w-]+\/[\w-]+(\.\w+)+$/;

export interface MediaStorage {
  has(path: MediaPath): Promise<boolean>;
  /** A reader sees the whole file or none of it. */
  put(path: MediaPath, bytes: Uint8Array): Promise<void>;
  /** Answers as an HTTP file server would (200, 206, 304, 404, 416). Rejects if storage fails. */
  serve(path: MediaPath, request: IncomingMessage): Promise<ServedFile>;
}

interface ServedFile {
  statusCode: number;
  headers: Record<string, string>;
  stream: Readable;
}

export function isMediaPath(path: string): boolean {
  return MEDIA_PATH_PATTERN.test(path);
}

export function folderMediaStorage(folder: string): MediaStorage {
  return {
    has: (path) => Promise.resolve(existsSync(join(folder, checked(path)))),

    async put(path, bytes) {
      const file = join(folder, checked(path));
      const draft = join(dirname(file), `.${randomUUID()}`);
      await mkdir(dirname(file), { recursive: true });
      try {
        await writeFile(draft, bytes);
        await rename(draft, file);
      } finally {
        await rm(draft, { force: true });
      }
    },

    async serve(path, request) {
      const file = await send(request, checked(path), { root: folder, cacheControl: false });
      if (file.type === 'error' && file.statusCode >= 500) throw file.metadata.error;
      return file;
    },
  };
}

function checked(path: MediaPath): MediaPath {
  if (!isMediaPath(path)) throw new Error(`"${path}" is not of the form folder/hash.extension.`);
  return path;
}
