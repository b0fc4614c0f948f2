import path from 'node:path';
import { LANGUAGES, type Language, type WordTiming } from '@story/core';
import { uniq, uniqBy } from 'es-toolkit';
import {
  clipFile,
  clipIdOf,
  keepOnly,
  readRecords,
  writeRecords,
  type ClipRecord,
  type Utterance,
} from './clipStore.ts';
import type { Script } from './manifest.ts';
import { describeVoice, type Voice, type Voices } from './voices.ts';

export interface ClipOrder {
  id: string;
  utterance: Utterance;
  voice: Voice;
  file: string;
}

export interface RenderedClip {
  phonemes: string;
  durationMs: number;
  words: WordTiming[];
}

export interface Renderer {
  /** Fails if the voice cannot be used, before any time is spent on clips. */
  prepare(voice: Voice): Promise<void>;
  /** Writes the order's file. It is handed every order at once, and queues them itself. */
  render(order: ClipOrder): Promise<RenderedClip>;
}

export type OnClipDone = (done: number, total: number) => void;

/** One language of one script: the clips that it needs, and those that it has. */
interface Track {
  folder: string;
  language: Language;
  orders: ClipOrder[];
  records: Map<string, ClipRecord>;
}

export async function renderMissing(
  scripts: Script[],
  voices: Voices,
  renderer: Renderer,
  onProgress: OnClipDone,
): Promise<void> {
  const tracks = await readTracks(scripts, voices);
  const missing = tracks.flatMap((track) =>
    track.orders.filter(({ id }) => !track.records.has(id)).map((order) => ({ track, order })),
  );
  for (const voice of uniq(missing.map(({ order }) => order.voice))) await renderer.prepare(voice);

  let done = 0;
  const failures: string[] = [];
  onProgress(done, missing.length);
  await Promise.all(
    missing.map(async ({ track, order }) => {
      try {
        await save(track, order, await renderer.render(order));
      } catch (error) {
        // One text that cannot be said must not stop hours of other work.
        failures.push(describeFailure(track, order, error));
      }
      done += 1;
      onProgress(done, missing.length);
    }),
  );

  for (const track of tracks) await removeUnusedClips(track);
  if (failures.length > 0) throw new Error(['Could not narrate:', ...failures].join('\n'));
}

async function readTracks(scripts: Script[], voices: Voices): Promise<Track[]> {
  const tracks: Track[] = [];
  for (const script of scripts) {
    for (const language of LANGUAGES) {
      const orders = ordersOf(script, language, voices[language]);
      const records = await readRecords(script.folder, language);
      tracks.push({ folder: script.folder, language, orders, records });
    }
  }
  return tracks;
}

function ordersOf({ folder, utterances }: Script, language: Language, voice: Voice): ClipOrder[] {
  const orders = utterances
    .filter((utterance) => utterance.language === language)
    .map((utterance) => {
      const id = clipIdOf(utterance, voice);
      return { id, utterance, voice, file: clipFile(folder, language, id) };
    });
  return uniqBy(orders, ({ id }) => id);
}

async function save(track: Track, order: ClipOrder, clip: RenderedClip): Promise<void> {
  track.records.set(order.id, {
    id: order.id,
    text: order.utterance.text,
    voice: describeVoice(order.voice),
    phonemes: clip.phonemes,
    durationMs: clip.durationMs,
    words: clip.words.map(({ from, to, startMs, endMs }) => [from, to, startMs, endMs]),
  });
  await writeRecords(track.folder, track.language, [...track.records.values()]);
}

/** Old clips stay until all that replace them exist, so a failed change can be taken back. */
async function removeUnusedClips({ folder, language, orders, records }: Track): Promise<void> {
  const used = orders.flatMap(({ id }) => records.get(id) ?? []);
  if (used.length === orders.length) await keepOnly(folder, language, used);
}

function describeFailure({ folder, language }: Track, order: ClipOrder, error: unknown): string {
  const reason = error instanceof Error ? error.message : String(error);
  return `${path.basename(folder)} (${language}) "${order.utterance.text}": ${reason}`;
}
