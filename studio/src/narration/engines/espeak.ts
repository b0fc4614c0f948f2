import type { EspeakEvent } from '@echogarden/espeak-ng-emscripten';
import { joinSymbols, timeWords, type Token } from '../tokens.ts';
import type { Voice } from '../voices.ts';
import type { Word } from '../words.ts';
import type { Engine, Speech } from './engine.ts';
import { keptApart, loadEspeak, selectVoice } from './phonemes.ts';

const WORDS_PER_MINUTE = 175;
const FULL_SCALE = 2 ** 15;

/** A robotic voice that needs no model and speaks every language. */
export const espeak: Engine = { prepare, speak };

async function prepare(voice: Voice): Promise<void> {
  selectVoice(await loadEspeak(), voice.name);
}

async function speak(words: Word[], voice: Voice): Promise<Speech> {
  const synthesizer = await loadEspeak();
  selectVoice(synthesizer, voice.name);
  synthesizer.set_rate(Math.round(WORDS_PER_MINUTE * voice.speed));

  const characters = words.flatMap((word) =>
    Array.from(`${keptApart(word)}${word.mark} `, (symbol) => ({ symbol, word })),
  );
  const samples: number[] = [];
  const events: EspeakEvent[] = [];
  synthesizer.synthesize(joinSymbols(characters), (chunk, chunkEvents) => {
    samples.push(...chunk);
    events.push(...chunkEvents);
  });

  const sounds = soundsOf(events, characters);
  const durationsMs = sounds.map(({ atMs }, index) => (sounds[index + 1]?.atMs ?? atMs) - atMs);
  return {
    samples: Float32Array.from(samples, (sample) => sample / FULL_SCALE),
    sampleRate: synthesizer.get_samplerate(),
    phonemes: words
      .map((word) => joinSymbols(sounds.filter((sound) => sound.word === word)))
      .join(' '),
    words: timeWords(sounds, durationsMs, sounds[0]?.atMs ?? 0),
  };
}

interface Sound extends Token {
  atMs: number;
}

/** eSpeak announces a word by its place in the text, and then each of its phonemes. */
function soundsOf(events: EspeakEvent[], characters: Token[]): Sound[] {
  const sounds: Sound[] = [];
  let word: Word | undefined;
  for (const { type, id, text_position: position, audio_position: atMs } of events) {
    if (type === 'word') word = characters[position - 1]?.word;
    if (type === 'phoneme') sounds.push({ symbol: String(id), word: id ? word : undefined, atMs });
  }
  return sounds;
}
