import protobuf from 'protobufjs';
import { z } from 'zod';

/** The few fields of onnx.proto that we read or write, under their numbers there. */
const MODEL = protobuf
  .parse(
    `syntax = "proto3";
    message Model { Graph graph = 7; }
    message Graph { repeated Node nodes = 1; repeated Value outputs = 12; }
    message Node { repeated string outputs = 2; string operator = 4; }
    message Value { string name = 1; }`,
  )
  .root.lookupType('Model');

const nodeSchema = z.object({ operator: z.string(), outputs: z.array(z.string()) });
const modelSchema = z.object({ graph: z.object({ nodes: z.array(nodeSchema) }) });

/** Makes the result of the first node with that operator one of an ONNX model's outputs. */
export function withOutputOf(
  model: Uint8Array,
  operator: string,
): { model: Uint8Array; outputName: string } {
  const { nodes } = modelSchema.parse(MODEL.decode(model)).graph;
  const outputName = nodes.find((node) => node.operator === operator)?.outputs[0];
  if (!outputName) throw new Error(`The model has no ${operator} node to take durations from.`);
  // Protocol buffers merge when they are concatenated, so the model need not be encoded again.
  const addition = MODEL.encode({ graph: { outputs: [{ name: outputName }] } }).finish();
  return { model: Buffer.concat([model, addition]), outputName };
}
