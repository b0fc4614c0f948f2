import { createHash, randomUUID } from 'node:crypto';
import { open, unlink, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { MAX_CLIP_BYTES, MEDIA_HASH_LENGTH } from '@story/core';
import { Refusal } from '../http/refusal.ts';
import { inspectAudio } from './inspectAudio.ts';

export interface Clip {
  handle: string;
  size: number;
  durationMs: number;
}

/** A file with no name, which is gone once it is closed, even if the process is killed. */
export async function openScratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), randomUUID());
  const file = await open(path, 'wx+', 0o600);
  await unlink(path);
  return file;
}

/** Streams an upload into the file, and refuses it unless it is audio within the limits. */
export async function receiveClip(upload: Readable, file: FileHandle): Promise<Clip> {
  const hash = createHash('sha256');
  let size = 0;
  // Destroying the upload would cut the connection before the phone has read the refusal.
  const chunks: AsyncIterable<Buffer> = upload.iterator({ destroyOnReturn: false });
  for await (const chunk of chunks) {
    size += chunk.length;
    checkClipSize(size);
    hash.update(chunk);
    await file.appendFile(chunk);
  }
  const { extension, durationMs } = await inspectAudio(file, size);
  return {
    handle: `${hash.digest('hex').slice(0, MEDIA_HASH_LENGTH)}.${extension}`,
    size,
    durationMs,
  };
}

export function checkClipSize(bytes: number): void {
  if (bytes > MAX_CLIP_BYTES) {
    throw new Refusal('too-large', `A clip is at most ${MAX_CLIP_BYTES / 1024 ** 2} MB.`);
  }
}
