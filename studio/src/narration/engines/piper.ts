import { readFile } from 'node:fs/promises';
import { memoize } from 'es-toolkit';
import { Tensor } from 'onnxruntime-node';
import { z } from 'zod';
import { idsOf, joinSymbols, timeWords, tokensOf } from '../tokens.ts';
import type { Voice } from '../voices.ts';
import type { Word } from '../words.ts';
import type { Engine, Speech } from './engine.ts';
import { modelFile } from './modelFiles.ts';
import { openSpeechModel, type SpeechModel } from './onnx.ts';
import { pronounce } from './phonemes.ts';
import { padForPiper, piperSymbols } from './piperTokens.ts';

const REPOSITORY = 'rhasspy/piper-voices';
const VOICE_NAME = /^(?<locale>(?<language>[a-z]+)_[A-Z]+)-(?<dataset>\w+)-(?<quality>\w+)$/;

const configSchema = z.object({
  audio: z.object({ sample_rate: z.int() }),
  espeak: z.object({ voice: z.string() }),
  inference: z.object({ noise_scale: z.number(), length_scale: z.number(), noise_w: z.number() }),
  phoneme_type: z.literal('espeak').optional(),
  phoneme_id_map: z.record(z.string(), z.array(z.int())),
  vowel_clusters: z.array(z.array(z.string())).nullish(),
  hop_length: z.int().default(256),
  num_speakers: z.int(),
  default_speaker_id: z.int().default(0),
});
type Config = z.infer<typeof configSchema>;

export const piper: Engine = { prepare, speak };

async function prepare({ name, speaker = 0 }: Voice): Promise<void> {
  const { num_speakers: speakerCount } = await loadConfig(name);
  if (speaker >= speakerCount) {
    throw new Error(`${name} has no speaker ${speaker}. Its last is ${speakerCount - 1}.`);
  }
  await modelFile(REPOSITORY, modelPath(name));
}

async function speak(words: Word[], voice: Voice): Promise<Speech> {
  const config = await loadConfig(voice.name);
  const clusters = config.vowel_clusters ?? [];
  const pronunciations = await pronounce(words, config.espeak.voice);
  const tokens = tokensOf(
    pronunciations.map(({ word, ipa }) => ({ word, symbols: piperSymbols(ipa, clusters) })),
  );
  const padded = padForPiper(tokens);
  const model = await loadModel(voice.name);
  const ids = idsOf(padded, config.phoneme_id_map);
  const { samples, durationsMs } = await model(inputsOf(ids, voice, config));
  return {
    samples,
    sampleRate: config.audio.sample_rate,
    phonemes: joinSymbols(tokens),
    words: timeWords(padded, durationsMs, 0),
  };
}

function inputsOf(ids: number[], voice: Voice, config: Config): Record<string, Tensor> {
  const { noise_scale: noise, length_scale: length, noise_w: lengthNoise } = config.inference;
  const speaker = voice.speaker ?? config.default_speaker_id;
  return {
    input: new Tensor('int64', ids, [1, ids.length]),
    input_lengths: new Tensor('int64', [ids.length]),
    scales: new Tensor('float32', [noise, length / voice.speed, lengthNoise]),
    ...(config.num_speakers > 1 && { sid: new Tensor('int64', [speaker]) }),
  };
}

function modelPath(name: string): string {
  if (!VOICE_NAME.test(name)) {
    throw new Error(`"${name}" is not the name of a Piper voice, such as de_DE-thorsten-medium.`);
  }
  return name.replace(VOICE_NAME, '$<language>/$<locale>/$<dataset>/$<quality>/$&.onnx');
}

const loadConfig = memoize(async (name: string): Promise<Config> => {
  const file = await modelFile(REPOSITORY, `${modelPath(name)}.json`);
  return configSchema.parse(JSON.parse(await readFile(file, 'utf8')));
});

const loadModel = memoize(async (name: string): Promise<SpeechModel> => {
  const config = await loadConfig(name);
  return openSpeechModel(await modelFile(REPOSITORY, modelPath(name)), {
    audioOutput: 'output',
    framesOperator: 'Ceil',
    samplesPerFrame: config.hop_length,
    sampleRate: config.audio.sample_rate,
  });
});
