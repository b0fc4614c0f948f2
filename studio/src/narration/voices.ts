import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '@story/core';
import { parse } from 'yaml';
import { z } from 'zod';

const REPOSITORY_VOICES = path.resolve(import.meta.dirname, '../../../content/voices.yaml');

const voiceSchema = z.strictObject({
  engine: z.enum(['kokoro', 'piper', 'espeak']),
  name: z.string().regex(/^[\w+-]+$/),
  /** Which of a Piper voice's speakers, if it has several. */
  speaker: z.int().nonnegative().optional(),
  /** 1 is the voice's own pace. */
  speed: z.number().min(0.5).max(2).default(1),
});
export type Voice = z.infer<typeof voiceSchema>;

const voicesSchema = z.record(z.enum(LANGUAGES), voiceSchema);
export type Voices = z.infer<typeof voicesSchema>;

/** A library without a voices.yaml of its own speaks with the repository's voices. */
export async function readVoices(libraryFolder: string): Promise<Voices> {
  const ownFile = path.join(libraryFolder, 'voices.yaml');
  const file = existsSync(ownFile) ? ownFile : REPOSITORY_VOICES;
  const result = voicesSchema.safeParse(parse(await readFile(file, 'utf8')));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Everything about a voice that changes its sound: "kokoro af_heart x0.9". */
export function describeVoice({ engine, name, speaker, speed }: Voice): string {
  return `${engine} ${name}${speaker === undefined ? '' : `#${speaker}`} x${speed}`;
}
