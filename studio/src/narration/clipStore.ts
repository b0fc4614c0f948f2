import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@story/core';
import writeFileAtomic from 'write-file-atomic';
import { z } from 'zod';
import { describeVoice, type Voice } from './voices.ts';

const CLIP_ID_LENGTH = 12;

export interface Utterance {
  language: Language;
  text: string;
  /** A story's line carries the pause after it. A phrase is a title, question, answer or cheer. */
  kind: 'line' | 'phrase';
}

const clipRecordSchema = z.object({
  id: z.hex().length(CLIP_ID_LENGTH),
  text: z.string(),
  voice: z.string(),
  phonemes: z.string(),
  durationMs: z.int(),
  /** Each is [from, to, startMs, endMs]. */
  words: z.array(z.tuple([z.int(), z.int(), z.int(), z.int()])),
});
export type ClipRecord = z.infer<typeof clipRecordSchema>;

export const REPAIR_ADVICE = 'Restore it, or delete it and narrate again.';

export class DamagedManifest extends Error {
  readonly file: string;

  constructor(file: string, cause: unknown) {
    super(`${file} is damaged. ${REPAIR_ADVICE}`, { cause });
    this.file = file;
  }
}

/** A clip is named after all that decides its sound, so a stale clip is never found. */
export function clipIdOf({ language, text, kind }: Utterance, voice: Voice): string {
  const recipe = JSON.stringify([language, kind, text, describeVoice(voice)]);
  return createHash('sha256').update(recipe).digest('hex').slice(0, CLIP_ID_LENGTH);
}

export function clipFile(folder: string, language: Language, id: string): string {
  return path.join(clipFolder(folder, language), `${id}.m4a`);
}

/** The manifest's records by id, less any whose audio file is gone. */
export async function readRecords(
  folder: string,
  language: Language,
): Promise<Map<string, ClipRecord>> {
  const file = manifestFile(folder, language);
  if (!existsSync(file)) return new Map();
  const records = parseManifest(file, await readFile(file, 'utf8'));
  const playable = records.filter(({ id }) => existsSync(clipFile(folder, language, id)));
  return new Map(playable.map((record) => [record.id, record]));
}

/** One clip a line, so that a corrected sentence is a one-line change. */
export async function writeRecords(
  folder: string,
  language: Language,
  records: ClipRecord[],
): Promise<void> {
  const lines = records.map((record) => JSON.stringify(record));
  await writeFileAtomic(manifestFile(folder, language), `[\n${lines.join(',\n')}\n]\n`);
}

/** Leaves exactly these clips in the language's manifest and folder. */
export async function keepOnly(
  folder: string,
  language: Language,
  records: ClipRecord[],
): Promise<void> {
  const clips = clipFolder(folder, language);
  if (records.length === 0) {
    await rm(manifestFile(folder, language), { force: true });
    await rm(clips, { recursive: true, force: true });
    return;
  }
  await writeRecords(folder, language, records);
  const used = new Set(records.map(({ id }) => clipFile(folder, language, id)));
  const files = (await readdir(clips)).map((name) => path.join(clips, name));
  await Promise.all(files.filter((file) => !used.has(file)).map((file) => rm(file)));
}

function parseManifest(file: string, json: string): ClipRecord[] {
  try {
    return z.array(clipRecordSchema).parse(JSON.parse(json));
  } catch (cause) {
    throw new DamagedManifest(file, cause);
  }
}

function clipFolder(folder: string, language: Language): string {
  return path.resolve(folder, 'narration', language);
}

function manifestFile(folder: string, language: Language): string {
  return `${clipFolder(folder, language)}.json`;
}
