import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { Tensor } from 'onnxruntime-node';
import protobuf from 'protobufjs';
import { scratchFolder } from '../../../test/fixtureLibrary.ts';
import { openSpeechModel } from './onnx.ts';

const ONNX = `syntax = "proto3";
  message Model { int64 version = 1; Graph graph = 7; repeated Operators operators = 8; }
  message Operators { int64 version = 2; }
  message Graph { repeated Node nodes = 1; repeated Value inputs = 11; repeated Value outputs = 12; }
  message Node { repeated string inputs = 1; repeated string outputs = 2; string operator = 4; }
  message Value { string name = 1; Type type = 2; }
  message Type { Tensor tensor = 1; }
  message Tensor { int32 element = 1; }`;
const FLOATS = { tensor: { element: 1 } };

/** Like a real voice, it rounds its lengths up to frames and keeps those to itself. */
const TOY_GRAPH = {
  inputs: ['sound', 'lengths'].map((name) => ({ name, type: FLOATS })),
  nodes: [
    { operator: 'Ceil', inputs: ['lengths'], outputs: ['frames'] },
    { operator: 'Identity', inputs: ['sound'], outputs: ['audio'] },
  ],
  outputs: [{ name: 'audio', type: FLOATS }],
};

function openToyModel(framesOperator) {
  const file = path.join(scratchFolder(), 'toy.onnx');
  const model = { version: 8, operators: [{ version: 17 }], graph: TOY_GRAPH };
  writeFileSync(file, protobuf.parse(ONNX).root.lookupType('Model').encode(model).finish());
  const layout = { audioOutput: 'audio', framesOperator, samplesPerFrame: 10, sampleRate: 1000 };
  return openSpeechModel(file, layout);
}

function inputs(sampleCount, lengths) {
  return {
    sound: new Tensor('float32', new Float32Array(sampleCount)),
    lengths: new Tensor('float32', lengths),
  };
}

test('a model gives the durations that it speaks from', async () => {
  const model = await openToyModel('Ceil');
  const { durationsMs } = await model(inputs(50, [1.2, 2.5]));
  assert.deepEqual(durationsMs, [20, 30]);
});

test('durations that do not add up to the audio are refused', async () => {
  const model = await openToyModel('Ceil');
  await assert.rejects(model(inputs(40, [1.2, 2.5])), /do not add up/);
});

test('a model without the operator that gives durations is refused', async () => {
  await assert.rejects(openToyModel('Clip'), /no Clip node/);
});
