import type { FileHandle } from 'node:fs/promises';
import { MAX_CLIP_MS } from '@story/core';
import { CustomSource, Input, Logging, LogLevel, MP4, WEBM } from 'mediabunny';
import { MINUTE_MS, SECOND_MS } from '../clock.ts';
import { Refusal } from '../http/refusal.ts';

// A recorder that is told to stop at the limit takes a moment to do so.
const STOPPING_MS = 2 * SECOND_MS;

// The library would print its remarks on a damaged file between the log's JSON lines.
Logging.level = LogLevel.Silent;

interface Audio {
  extension: 'm4a' | 'webm';
  durationMs: number;
}

/** Goes by the bytes, whatever the upload was called. */
export async function inspectAudio(file: FileHandle, size: number): Promise<Audio> {
  const source = new CustomSource({
    getSize: () => size,
    read: async (start, end) =>
      (await file.read({ buffer: Buffer.alloc(end - start), position: start })).buffer,
  });
  const audio = await readAudio(new Input({ source, formats: [MP4, WEBM] })).catch(() => null);
  if (!audio) throw new Refusal('not-audio', 'A clip is AAC or Opus sound, in MP4 or WebM.');
  if (audio.durationMs > MAX_CLIP_MS + STOPPING_MS) {
    throw new Refusal('too-large', `A clip lasts at most ${MAX_CLIP_MS / MINUTE_MS} minutes.`);
  }
  return audio;
}

async function readAudio(input: Input): Promise<Audio | null> {
  const [track, ...otherTracks] = await input.getTracks();
  if (!track || otherTracks.length > 0) return null;
  const codec = await track.getCodec();
  if (codec !== 'aac' && codec !== 'opus') return null;
  const durationMs = Math.round((await track.computeDuration()) * SECOND_MS);
  const extension = (await input.getFormat()) === MP4 ? 'm4a' : 'webm';
  return durationMs > 0 ? { extension, durationMs } : null;
}
