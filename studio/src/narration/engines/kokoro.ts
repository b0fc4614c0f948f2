import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Language } from '@story/core';
import { memoize, once } from 'es-toolkit';
import { Tensor } from 'onnxruntime-node';
import { z } from 'zod';
import { idsOf, joinSymbols, timeWords, tokensOf, type Token } from '../tokens.ts';
import type { Voice } from '../voices.ts';
import type { Word } from '../words.ts';
import type { Engine, Speech } from './engine.ts';
import { kokoroSymbols } from './kokoroPhonemes.ts';
import { modelFile } from './modelFiles.ts';
import { openSpeechModel, type SpeechModel } from './onnx.ts';
import { pronounce } from './phonemes.ts';

const REPOSITORY = 'onnx-community/Kokoro-82M-v1.0-ONNX';
const MODEL = 'onnx/model.onnx';
const TOKENIZER = 'tokenizer.json';
const SAMPLE_RATE = 24_000;
const STYLE_SIZE = 256;
const MAX_TOKENS = 510;
const PADDING: Token = { symbol: '$' };

/** Kokoro makes each sound earlier than its durations say. Measured in docs/voices.md. */
const TIMING_OFFSET_MS = -75;

const tokenizerSchema = z.object({ model: z.object({ vocab: z.record(z.string(), z.int()) }) });

export const kokoro: Engine = { prepare, speak };

async function prepare(voice: Voice): Promise<void> {
  await voiceFile(voice.name);
  await modelFile(REPOSITORY, TOKENIZER);
  await modelFile(REPOSITORY, MODEL);
}

async function speak(words: Word[], voice: Voice, language: Language): Promise<Speech> {
  const tokens = await tokenize(words, language);
  const padded = [PADDING, ...tokens, PADDING];
  const ids = idsOf(padded, await loadVocabulary());
  // A voice has one style for each length of input.
  const styles = await loadStyles(voice.name);
  const style = styles.slice((tokens.length - 1) * STYLE_SIZE, tokens.length * STYLE_SIZE);

  const model = await loadModel();
  const { samples, durationsMs } = await model({
    input_ids: new Tensor('int64', ids, [1, ids.length]),
    style: new Tensor('float32', style, [1, STYLE_SIZE]),
    speed: new Tensor('float32', [voice.speed]),
  });
  return {
    samples,
    sampleRate: SAMPLE_RATE,
    phonemes: joinSymbols(tokens),
    words: timeWords(padded, durationsMs, TIMING_OFFSET_MS),
  };
}

async function tokenize(words: Word[], language: Language): Promise<Token[]> {
  const pronunciations = await pronounce(words, language === 'en' ? 'en-us' : language);
  const tokens = tokensOf(
    pronunciations.map(({ word, ipa }) => ({ word, symbols: kokoroSymbols(ipa, language) })),
  );
  if (tokens.length > MAX_TOKENS) throw new Error('It is too long for one clip. Split it in two.');
  return tokens;
}

/** The voices that the library uses are in the repository. Any other is downloaded. */
async function voiceFile(name: string): Promise<string> {
  const committed = path.join(import.meta.dirname, 'kokoro-voices', `${name}.bin`);
  return existsSync(committed) ? committed : modelFile(REPOSITORY, `voices/${name}.bin`);
}

const loadStyles = memoize(async (name: string): Promise<Float32Array> => {
  const bytes = new Uint8Array(await readFile(await voiceFile(name)));
  return new Float32Array(bytes.buffer);
});

const loadVocabulary = once(async (): Promise<Record<string, number>> => {
  const json = await readFile(await modelFile(REPOSITORY, TOKENIZER), 'utf8');
  return tokenizerSchema.parse(JSON.parse(json)).model.vocab;
});

const loadModel = once(async (): Promise<SpeechModel> =>
  openSpeechModel(await modelFile(REPOSITORY, MODEL), {
    audioOutput: 'waveform',
    framesOperator: 'Clip',
    samplesPerFrame: 600,
    sampleRate: SAMPLE_RATE,
  }),
);
