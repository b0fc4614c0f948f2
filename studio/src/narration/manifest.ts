import { LANGUAGES, type WordTiming } from '@story/core';
import { clipFile, clipIdOf, readRecords, type Utterance } from './clipStore.ts';
import type { Voices } from './voices.ts';

export type { Utterance } from './clipStore.ts';
export type { Voices } from './voices.ts';

/** All that is said in a story, or in the shared pictures or phrases. */
export interface Script {
  /** The folder that holds `narration/`. */
  folder: string;
  utterances: Utterance[];
}

export interface Clip {
  /** An absolute path. */
  file: string;
  durationMs: number;
  words: WordTiming[];
}

export interface Narration {
  /** Undefined if the utterance was never rendered, or its text or voice has changed since. */
  clipOf(utterance: Utterance): Clip | undefined;
}

/** Reads what `narrate` wrote for a script's folder. It loads no speech engine. */
export async function readNarration(folder: string, voices: Voices): Promise<Narration> {
  const manifests = await Promise.all(LANGUAGES.map((language) => readRecords(folder, language)));
  const records = new Map(manifests.flatMap((manifest) => [...manifest]));

  function clipOf(utterance: Utterance): Clip | undefined {
    const record = records.get(clipIdOf(utterance, voices[utterance.language]));
    if (!record) return undefined;
    return {
      file: clipFile(folder, utterance.language, record.id),
      durationMs: record.durationMs,
      words: record.words.map(([from, to, startMs, endMs]) => ({ from, to, startMs, endMs })),
    };
  }

  return { clipOf };
}
