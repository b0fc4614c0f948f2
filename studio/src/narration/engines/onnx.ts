import { readFile } from 'node:fs/promises';
import { sum } from 'es-toolkit';
import { InferenceSession } from 'onnxruntime-node';
import { withOutputOf } from './onnxGraph.ts';

interface ModelLayout {
  audioOutput: string;
  /** The operator whose first use in the graph gives each token's length in frames. */
  framesOperator: string;
  samplesPerFrame: number;
  sampleRate: number;
}

export type SpeechModel = (
  inputs: InferenceSession.FeedsType,
) => Promise<{ samples: Float32Array; durationsMs: number[] }>;

/** Opens a model so that it gives the duration of each token along with the audio. */
export async function openSpeechModel(file: string, layout: ModelLayout): Promise<SpeechModel> {
  const { audioOutput, framesOperator, samplesPerFrame, sampleRate } = layout;
  const { model, outputName } = withOutputOf(await readFile(file), framesOperator);
  // A process for each core is faster than several threads in one process.
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const frameMs = (1000 * samplesPerFrame) / sampleRate;

  return async (inputs) => {
    const outputs = await session.run(inputs);
    const samples = floatsOf(outputs, audioOutput);
    const frames = [...floatsOf(outputs, outputName)];
    if (sum(frames) * samplesPerFrame !== samples.length) {
      throw new Error(`The durations from ${file} do not add up to its audio.`);
    }
    return { samples, durationsMs: frames.map((count) => count * frameMs) };
  };
}

function floatsOf(outputs: InferenceSession.ReturnType, name: string): Float32Array {
  const data = outputs[name]?.data;
  if (!(data instanceof Float32Array)) throw new Error(`The model gave no numbers for "${name}".`);
  return data;
}
