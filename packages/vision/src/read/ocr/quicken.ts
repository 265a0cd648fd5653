import protobuf from 'protobufjs';

/** This takes under half the time of the 48 px that a recogniser's file declares. */
export const OCR_HEIGHT_PX = 32;

/** The few fields of `onnx.proto` that are changed. All others pass through unread. */
const MODEL = protobuf
  .parse(`
    message Model { optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional string domain = 1; optional int32 version = 2; }
    message Graph { repeated Node nodes = 1; repeated Weights weights = 5; repeated Value inputs = 11;
                    repeated Value outputs = 12; repeated bytes innerShapes = 13; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4;
                   repeated Attribute attributes = 5; optional string domain = 7; }
    message Attribute { optional string name = 1; optional int64 number = 3; repeated int64 numbers = 8;
                        optional int32 type = 20; }
    message Weights { repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional Tensor tensor = 1; }
    message Tensor { optional int32 type = 1; optional Shape shape = 2; }
    message Shape { repeated Side sides = 1; }
    message Side { optional int32 length = 1; }`)
  .root.lookupType('Model');
const TYPES = { float: 1, number: 2, int8: 3, numbers: 7, boolean: 9 };
/** Smaller layers gain less than it costs to quantise their input. */
const FEWEST_WEIGHTS = 96 * 128;
/** With all eight bits in the weights, sums overflow on processors that lack VNNI. */
const LARGEST_WEIGHT = 63;
const LEAST_PROBABILITY = 1e-4;
/** The versions of ONNX's operators that have `NonZero`, and give `ReduceMax` its axes as an attribute. */
const THINNING_OPSETS = { least: 9, most: 17 };

type Attribute = { name: string; number?: number; numbers: number[]; type: number };
type Node = { operator: string; inputs: string[]; outputs: string[]; attributes: Attribute[]; domain?: string };
type Weights = { name: string; dims: number[]; type: number; raw: Uint8Array };
type Value = { name: string; type: { tensor: { type: number; shape?: { sides: { length?: number }[] } } } };
type Graph = { nodes: Node[]; weights: Weights[]; inputs: Value[]; outputs: Value[]; innerShapes: [] };
type Model = { graph: Graph; opsets: { domain: string; version: number }[] };

function weightsOf(name: string, { length, buffer }: Float32Array): Weights {
  return { name, dims: [length], type: TYPES.float, raw: new Uint8Array(buffer) };
}

/** A matrix with a column of bytes for each output, and each column's scale. A kernel has a row for each instead. */
function inBytes({ name, dims, raw }: Weights): [Weights, Weights] {
  const [floats, isKernel] = [new Float32Array(new Uint8Array(raw).buffer), dims.length === 4];
  const columns = dims[isKernel ? 0 : 1]!;
  const [rows, scales, bytes] = [floats.length / columns, new Float32Array(columns), new Uint8Array(floats.length)];
  for (let column = 0; column < columns; column++) {
    const at = (row: number): number => floats[isKernel ? column * rows + row : row * columns + column]!;
    for (let row = 0; row < rows; row++) scales[column] = Math.max(scales[column]!, Math.abs(at(row)) / LARGEST_WEIGHT);
    for (let row = 0; row < rows; row++) bytes[row * columns + column] = Math.round(at(row) / scales[column]!);
  }
  return [
    { name: `${name}/bytes`, dims: [rows, columns], type: TYPES.int8, raw: bytes },
    weightsOf(`${name}/scales`, scales),
  ];
}

function nodeOf(operator: string, inputs: string[], output: string, settings: Record<string, number | number[]> = {}) {
  const attributes = Object.entries(settings).map(([name, value]) =>
    Array.isArray(value)
      ? { name, numbers: value, type: TYPES.numbers }
      : { name, number: value, numbers: [], type: TYPES.number },
  );
  return { operator, inputs, outputs: [output], attributes };
}

/** Takes over the bias that the next node alone adds to a product, which can add it for nothing. */
function takeBias({ operator, outputs: [output = ''] }: Node, columns: number, { nodes, weights }: Graph): string {
  const [next, ...others] = nodes.filter(({ inputs }) => inputs.includes(output));
  const shape = operator === 'Conv' ? `1,${columns},1,1` : `${columns}`;
  const bias = weights.find(({ name, dims }) => name === next?.inputs[1] && `${dims}` === shape);
  if (!bias?.raw.length || next?.operator !== 'Add' || others.length > 0) return '';
  Object.assign(next, { operator: 'Identity', inputs: [output] });
  weights.push({ ...bias, name: `${output}/bias`, dims: [columns] });
  return `${output}/bias`;
}

/** Most of a recogniser's time and memory go to large matrices and 1 by 1 kernels, which do as well in eight bits. */
function quantised(node: Node, graph: Graph): Node[] {
  const [[input = '', name, bias], output] = [node.inputs, node.outputs[0]!];
  const weights = graph.weights.find((each) => each.name === name && each.raw.length >= 4 * FEWEST_WEIGHTS);
  const isPlain = node.attributes.every(({ name, number, numbers }) =>
    [number, ...numbers].every((each) => Number(each) <= (name === 'pads' ? 0 : 1)),
  );
  const shape = `${node.operator} ${weights?.type === TYPES.float && weights.dims}`;
  if (!weights || !isPlain || !/^(MatMul \d+,\d+|Conv \d+,\d+,1,1)$/.test(shape)) return [node];
  const [bytes, scales] = inBytes(weights);
  graph.weights.push(bytes, scales);
  const [from, to] = node.operator === 'Conv' ? [`${output}/from`, `${output}/to`] : [input, output];
  const inputs = [from, bytes.name, scales.name, '', bias ?? takeBias(node, scales.dims[0]!, graph)];
  const product = { ...nodeOf('DynamicQuantizeMatMul', inputs, to), domain: 'com.microsoft' };
  if (to === output) return [product];
  const channelsLast = nodeOf('Transpose', [input], from, { perm: [0, 2, 3, 1] });
  return [channelsLast, product, nodeOf('Transpose', [to], output, { perm: [0, 3, 1, 2] })];
}

/**
 * Few of the thousands of classes occur in a strip. The model then gives only the first and those, and a flag for each.
 * One that has other operators, or does not declare how many classes it has, keeps its single output.
 */
function thin({ graph, opsets }: Model): void {
  const { name, type } = graph.outputs[0]!;
  const classes = type.tensor.shape?.sides[2]?.length;
  const version = opsets.find(({ domain }) => !domain)?.version ?? 0;
  if (!classes || version < THINNING_OPSETS.least || version > THINNING_OPSETS.most) return;
  const floors = new Float32Array(classes).fill(LEAST_PROBABILITY).fill(-1, 0, 1);
  graph.weights.push(weightsOf('floors', floors));
  graph.nodes.push(
    nodeOf('ReduceMax', [name], 'peaks', { axes: [0, 1], keepdims: 0 }),
    nodeOf('Greater', ['peaks', 'floors'], 'occurs'),
    nodeOf('NonZero', ['occurs'], 'classes'),
    nodeOf('Gather', [name, 'classes'], 'occurring', { axis: 2 }),
  );
  graph.outputs = [
    { name: 'occurring', type: { tensor: { type: TYPES.float } } },
    { name: 'occurs', type: { tensor: { type: TYPES.boolean } } },
  ];
}

/**
 * PP-OCR's recognisers are trained on strips of several heights, but their files declare 48 px. This lowers the input,
 * and lets the one pooling that averages the three rows of a 48 px strip make do with the two of a 32 px one.
 */
export function quickened(file: Uint8Array): Uint8Array {
  const model = MODEL.decode(Object.assign(protobuf.Reader.create(file), { discardUnknown: false }));
  const { graph, opsets } = model as unknown as Model;
  graph.innerShapes = [];
  // Where it knows the shapes, the runtime cancels the transpositions between two products.
  graph.inputs[0]!.type.tensor.shape = { sides: [{ length: 1 }, { length: 3 }, { length: OCR_HEIGHT_PX }, {}] };
  const pooling = graph.nodes.findLast(({ operator }) => operator === 'AveragePool');
  const kernel = pooling?.attributes.find(({ name }) => name === 'kernel_shape');
  if (kernel) kernel.numbers[0] = 2;
  graph.nodes = graph.nodes.flatMap((node) => quantised(node, graph));
  graph.weights = graph.weights.filter(({ name }) => graph.nodes.some(({ inputs }) => inputs.includes(name)));
  thin({ graph, opsets });
  return MODEL.encode(model).finish();
}
