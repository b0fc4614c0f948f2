import loadEspeakModule, { type EspeakWorker } from '@echogarden/espeak-ng-emscripten';
import { once, sumBy } from 'es-toolkit';
import type { Word } from '../words.ts';
import { lookUp } from './lexicon.ts';

interface Pronunciation {
  word: Word;
  /** IPA with "_" between phonemes, which tells the diphthong "aɪ" from the two vowels "a_ɪ". */
  ipa: string;
}

export const loadEspeak = once(async (): Promise<EspeakWorker> => {
  const { eSpeakNGWorker } = await loadEspeakModule();
  return new eSpeakNGWorker();
});

export function selectVoice(espeak: EspeakWorker, name: string): void {
  if (espeak.set_voice(name) !== 0) throw new Error(`eSpeak has no voice "${name}".`);
}

/**
 * A zero-width space stops eSpeak from merging "in the" or "gar nicht" into one word.
 * Other scripts go without, because it would swallow the first letter of a word such as "ज़रा".
 */
export function keptApart({ spoken }: Word): string {
  return /^\p{Script=Latin}/u.test(spoken) ? `\u200b${spoken}` : spoken;
}

export async function pronounce(words: Word[], espeakVoice: string): Promise<Pronunciation[]> {
  const espeak = await loadEspeak();
  selectVoice(espeak, espeakVoice);
  return splitClauses(words)
    .flatMap((clause) => pronounceClause(espeak, clause))
    .map(({ word, ipa }) => ({ word, ipa: lookUp(word.spoken, espeakVoice) ?? ipa }));
}

function splitClauses(words: Word[]): Word[][] {
  const ends = words.flatMap(({ mark }, index) => (mark ? [index + 1] : []));
  return ends.map((end, index) => words.slice(ends[index - 1], end));
}

/**
 * Words are read together, or English "a" would be a letter's name and French would lose its
 * liaisons. Reading each alone shows how many spoken words it stands for: two for "25".
 */
function pronounceClause(espeak: EspeakWorker, clause: Word[]): Pronunciation[] {
  const together = spokenWords(espeak, clause.map(keptApart).join(' '));
  const alone = clause.map((word) => ({ word, parts: spokenWords(espeak, word.spoken) }));
  const linesUp = sumBy(alone, ({ parts }) => parts.length) === together.length;
  return alone.map(({ word, parts }) => ({
    word,
    ipa: (linesUp ? together.splice(0, parts.length) : parts).join(' '),
  }));
}

function spokenWords(espeak: EspeakWorker, text: string): string[] {
  const languageSwitch = /\([a-z-]+\)/g;
  return espeak
    .synthesize_ipa(text)
    .ipa.replace(languageSwitch, '')
    .split(/\s+/)
    .map((word) => word.split('_').filter(Boolean).join('_'))
    .filter(Boolean);
}
