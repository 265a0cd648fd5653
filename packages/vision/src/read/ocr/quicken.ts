import protobuf from 'protobufjs';

/** The few fields of `onnx.proto` that are changed. All others pass through unread. */
const MODEL = protobuf
  .parse(`
    message Model { optional Graph graph = 7; }
    message Graph { repeated Node nodes = 1; repeated Weights weights = 5; repeated Value inputs = 11;
                    repeated bytes innerShapes = 13; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4;
                   repeated Attribute attributes = 5; optional string domain = 7; }
    message Attribute { optional string name = 1; optional int64 number = 3; repeated int64 numbers = 8;
                        optional int32 type = 20; }
    message Weights { repeated int32 dims = 1; optional int32 type = 2; optional string name = 8; optional bytes raw = 9; }
    message Value { optional Type type = 2; }
    message Type { optional Tensor tensor = 1; }
    message Tensor { optional bytes shape = 2; }`)
  .root.lookupType('Model');
const TYPES = { float: 1, int8: 3, numbers: 7 };
/** Smaller layers gain less than it costs to quantise their input. */
const FEWEST_WEIGHTS = 96 * 128;
/** With all eight bits in the weights, sums overflow on processors that lack VNNI. */
const LARGEST_WEIGHT = 63;

type Attribute = { name: string; number?: number; numbers: number[]; type: number };
type Node = { operator: string; inputs: string[]; outputs: string[]; attributes: Attribute[]; domain?: string };
type Weights = { name: string; dims: number[]; type: number; raw: Uint8Array };
type Graph = { nodes: Node[]; weights: Weights[]; inputs: { type: { tensor: { shape?: [] } } }[]; innerShapes: [] };

/** A matrix with a column of bytes for each output, and each column's scale. A kernel has a row for each instead. */
function inBytes({ name, dims, raw }: Weights): Weights[] {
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
    { name: `${name}/scales`, dims: [columns], type: TYPES.float, raw: new Uint8Array(scales.buffer) },
  ];
}

function transposition(input: string, numbers: number[], output: string): Node {
  const attributes = [{ name: 'perm', numbers, type: TYPES.numbers }];
  return { operator: 'Transpose', inputs: [input], outputs: [output], attributes };
}

/** Takes over the bias that the next node alone adds to a kernel's output, since the product adds it for nothing. */
function takeBias({ outputs: [output = ''] }: Node, columns: number, { nodes, weights }: Graph): string {
  const [next, ...others] = nodes.filter(({ inputs }) => inputs.includes(output));
  const bias = weights.find(({ name, dims }) => name === next?.inputs[1] && `${dims}` === `1,${columns},1,1`);
  if (!bias || next?.operator !== 'Add' || others.length > 0) return '';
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
  graph.weights.push(...inBytes(weights));
  const [from, to] = node.operator === 'Conv' ? [`${output}/from`, `${output}/to`] : [input, output];
  const inputs = [from, `${name}/bytes`, `${name}/scales`, '', bias ?? takeBias(node, weights.dims[0]!, graph)];
  const product = { operator: 'DynamicQuantizeMatMul', domain: 'com.microsoft', inputs, outputs: [to], attributes: [] };
  if (to === output) return [product];
  return [transposition(input, [0, 2, 3, 1], from), product, transposition(to, [0, 3, 1, 2], output)];
}

/**
 * PP-OCR's recognisers are trained on strips of several heights, but their files declare 48 px. This frees the input's
 * shape, and lets the one pooling that averages the three rows of a 48 px strip make do with the two of a 32 px one.
 */
export function quickened(file: Uint8Array): Uint8Array {
  const model = MODEL.decode(Object.assign(protobuf.Reader.create(file), { discardUnknown: false }));
  const { graph } = model as unknown as { graph: Graph };
  graph.innerShapes = [];
  delete graph.inputs[0]!.type.tensor.shape;
  const pooling = graph.nodes.findLast(({ operator }) => operator === 'AveragePool');
  const kernel = pooling?.attributes.find(({ name }) => name === 'kernel_shape');
  if (kernel) kernel.numbers[0] = 2;
  graph.nodes = graph.nodes.flatMap((node) => quantised(node, graph));
  graph.weights = graph.weights.filter(({ name }) => graph.nodes.some(({ inputs }) => inputs.includes(name)));
  return MODEL.encode(model).finish();
}
