import { availableParallelism, totalmem } from 'node:os';
import { clamp } from 'es-toolkit';
import { Tinypool } from 'tinypool';
import { ENGINES } from './engines/engines.ts';
import { requireFfmpeg } from './ffmpeg.ts';
import type { Script } from './manifest.ts';
import { renderMissing, type OnClipDone, type Renderer } from './renderMissing.ts';
import type { Voice, Voices } from './voices.ts';

/** Each worker holds its own copy of a model. This leaves about as much again for other programs. */
const MEMORY_PER_WORKER = 3 * 2 ** 30;

/**
 * Renders the clips that the scripts lack and removes those that they no longer use.
 * Each clip is saved as it is finished, so an interrupted run resumes where it stopped.
 */
export async function narrate(
  scripts: Script[],
  voices: Voices,
  onProgress: OnClipDone,
): Promise<void> {
  const pool = startWorkers();
  const renderer: Renderer = { prepare, render: (order) => pool.run(order) };
  try {
    await renderMissing(scripts, voices, renderer, onProgress);
  } finally {
    await pool.destroy();
  }
}

async function prepare(voice: Voice): Promise<void> {
  requireFfmpeg();
  await ENGINES[voice.engine].prepare(voice);
}

function startWorkers(): Tinypool {
  const count = clamp(Math.floor(totalmem() / MEMORY_PER_WORKER), 1, availableParallelism());
  return new Tinypool({
    filename: new URL('./worker.ts', import.meta.url).href,
    runtime: 'child_process',
    // Otherwise a worker's errors arrive as plain objects.
    serialization: 'advanced',
    execArgv: ['--import', import.meta.resolve('tsx')],
    minThreads: count,
    maxThreads: count,
  });
}
