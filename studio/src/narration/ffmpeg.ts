import { execFileSync } from 'node:child_process';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import type { Speech } from './engines/engine.ts';

const BIT_RATE = '24k';
/** Holds down the few highest peaks, with room for the encoder to overshoot and no delay. */
const LIMITER = 'alimiter=limit=0.75:level=false:latency=true';

export function requireFfmpeg(): void {
  try {
    execFileSync('ffmpeg', ['-version']);
  } catch (cause) {
    throw new Error('Narration needs ffmpeg 5.1 or newer on the PATH.', { cause });
  }
}

export async function writeM4a(file: string, { samples, sampleRate }: Speech): Promise<void> {
  const unfinished = `${file}.part`;
  const input = ['-f', 'f32le', '-ar', String(sampleRate), '-ac', '1', '-i', 'pipe:0'];
  const encoding = ['-af', LIMITER, '-c:a', 'aac', '-b:a', BIT_RATE];
  const output = ['-bitexact', '-movflags', '+faststart', '-f', 'ipod', '-y', unfinished];
  await mkdir(path.dirname(file), { recursive: true });
  execFileSync('ffmpeg', ['-v', 'error', ...input, ...encoding, ...output], {
    input: samples,
    stdio: 'pipe',
  });
  await rename(unfinished, file);
}
