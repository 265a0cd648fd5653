import protobuf from 'protobufjs';

/** The fields of an ONNX file that fusing reads. All others pass through untouched. */
const MODEL = protobuf
  .parse(`
    syntax = "proto2";
    message Model { optional Graph graph = 7; }
    message Graph { repeated Node nodes = 1; }
    message Node {
      repeated string inputs = 1; repeated string outputs = 2; optional string op = 4; repeated Attribute attributes = 5;
    }
    message Attribute {
      optional string name = 1; optional float float = 2; optional Tensor tensor = 5; optional int32 type = 20;
    }
    message Tensor {
      repeated int32 dims = 1; optional int32 type = 2; repeated float floats = 4 [packed = true]; optional bytes raw = 9;
    }
  `)
  .root.lookupType('Model');

const FLOAT = 1;
const TENSOR = 4;

interface Tensor {
  dims: number[];
  type: number;
  floats: number[];
  raw: Uint8Array;
}

export interface GraphNode {
  op: string;
  inputs: string[];
  outputs: string[];
  attributes: { name: string; type: number; float?: number; tensor?: Tensor }[];
}

export function nodeOf(op: string, inputs: string[], output: string, floats: Record<string, number> = {}): GraphNode {
  const attributes = Object.entries(floats).map(([name, float]) => ({ name, type: FLOAT, float }));
  return { op, inputs, outputs: [output], attributes };
}

/** An ONNX model whose nodes can be rewritten. */
export class OnnxGraph {
  readonly nodes: GraphNode[];
  private readonly model: protobuf.Message;

  constructor(file: Uint8Array) {
    this.model = MODEL.decode(Object.assign(protobuf.Reader.create(file), { discardUnknown: false }));
    this.nodes = (this.model as unknown as { graph: { nodes: GraphNode[] } }).graph.nodes;
  }

  readersOf(node: GraphNode): GraphNode[] {
    return this.nodes.filter((other) => other.inputs.includes(node.outputs[0]!));
  }

  /** The value of a name, if a `Constant` node of floats gives it. */
  constant(name: string | undefined): { dims: number[]; values: Float32Array } | undefined {
    const tensor = this.nodes.find((node) => node.op === 'Constant' && node.outputs[0] === name)?.attributes[0]?.tensor;
    if (tensor?.type !== FLOAT) return undefined;
    const values = tensor.floats.length
      ? Float32Array.from(tensor.floats)
      : new Float32Array(new Uint8Array(tensor.raw).buffer);
    return { dims: tensor.dims, values };
  }

  /** Adds or replaces a constant, and gives its name back. */
  setConstant(name: string, dims: number[], values: Float32Array): string {
    const tensor = { dims, type: FLOAT, floats: [], raw: new Uint8Array(values.buffer) };
    this.remove(this.nodes.filter((node) => node.outputs[0] === name));
    this.nodes.unshift({ ...nodeOf('Constant', [], name), attributes: [{ name: 'value', type: TENSOR, tensor }] });
    return name;
  }

  /** The replacement takes the place of the first node removed, which keeps the graph in order. */
  remove(nodes: readonly GraphNode[], replacement: readonly GraphNode[] = []): void {
    for (const node of nodes) this.nodes.splice(this.nodes.indexOf(node), 1, ...(node === nodes[0] ? replacement : []));
  }

  encode(): Uint8Array {
    const read = new Set(this.nodes.flatMap((node) => node.inputs));
    this.remove(this.nodes.filter((node) => node.op === 'Constant' && !read.has(node.outputs[0]!)));
    return MODEL.encode(this.model).finish();
  }
}
