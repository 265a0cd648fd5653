import protobuf from 'protobufjs';

/** The few fields of `onnx.proto` that are changed. All others pass through unread. */
const MODEL = protobuf
  .parse(`
    message Model { optional Graph graph = 7; }
    message Graph { repeated Node nodes = 1; repeated Value inputs = 11; repeated bytes innerShapes = 13; }
    message Node { optional string operator = 4; repeated Attribute attributes = 5; }
    message Attribute { optional string name = 1; repeated int64 numbers = 8; }
    message Value { optional Type type = 2; }
    message Type { optional Tensor tensor = 1; }
    message Tensor { optional bytes shape = 2; }`)
  .root.lookupType('Model');

interface Graph {
  nodes: { operator: string; attributes: { name: string; numbers: number[] }[] }[];
  inputs: { type: { tensor: { shape?: Uint8Array } } }[];
  innerShapes: Uint8Array[];
}

/**
 * PP-OCR's recognisers are trained on strips of several heights, but their files declare 48 px. This frees the input's
 * shape, and lets the one pooling that averages the three rows of a 48 px strip make do with the two of a 32 px one.
 */
export function forLowStrips(file: Uint8Array): Uint8Array {
  const model = MODEL.decode(Object.assign(protobuf.Reader.create(file), { discardUnknown: false }));
  const { graph } = model as unknown as { graph: Graph };
  graph.innerShapes = [];
  delete graph.inputs[0]!.type.tensor.shape;
  const pooling = graph.nodes.findLast(({ operator }) => operator === 'AveragePool');
  const kernel = pooling?.attributes.find(({ name }) => name === 'kernel_shape');
  if (kernel) kernel.numbers[0] = 2;
  return MODEL.encode(model).finish();
}
