import { ENGINES } from './engines/engines.ts';
import { writeM4a } from './ffmpeg.ts';
import { master } from './mastering.ts';
import { lengthenPauses } from './pauses.ts';
import type { ClipOrder, RenderedClip } from './renderMissing.ts';
import { splitWords } from './words.ts';

/** What each process of the pool in narrate.ts runs. */
export default async function renderClip(order: ClipOrder): Promise<RenderedClip> {
  const { utterance, voice, file } = order;
  const words = splitWords(utterance.text, utterance.language);
  if (words.length === 0) throw new Error('It has no words to say.');
  const speech = await ENGINES[voice.engine].speak(words, voice, utterance.language);
  const clip = master(lengthenPauses(speech, words), utterance.kind);
  await writeM4a(file, clip);
  return { phonemes: clip.phonemes, durationMs: clip.durationMs, words: clip.words };
}
