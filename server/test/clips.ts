import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** `chromium.*` came from Chromium's MediaRecorder and its fake microphone, the rest from ffmpeg. */
export function clipFile(name: string): Buffer {
  return readFileSync(join(import.meta.dirname, 'clips', name));
}

/** One second of AAC, padded to a size of its own with a box that players skip. */
export function clipOfSize(size: number): Buffer {
  const sound = clipFile('phone.m4a');
  const padding = Buffer.alloc(size - sound.length);
  padding.write('free', padding.writeUInt32BE(padding.length));
  return Buffer.concat([sound, padding]);
}
