import { type GraphNode, nodeOf, OnnxGraph } from './onnx-graph.ts';

/**
 * PP-OCRv4 and v5 were exported with eight element-wise steps after every convolution. ONNX Runtime does not merge
 * them, and they cost as much as the convolutions do. This gives the same function in fewer steps.
 */
export function fuseElementwiseSteps(file: Uint8Array): Uint8Array {
  const graph = new OnnxGraph(file);
  for (const node of graph.nodes.filter(({ op }) => op === 'Add')) fuseHardSwish(graph, node);
  for (const node of graph.nodes.filter(({ op }) => op === 'Mul')) fuseScaleAndShift(graph, node);
  return graph.encode();
}

/** `first` and the nodes after it, if they are of these kinds and nothing else reads what passes between them. */
function chain(graph: OnnxGraph, first: GraphNode, ops: readonly string[]): GraphNode[] {
  const nodes = [first];
  for (const op of ops) {
    const readers = graph.readersOf(nodes.at(-1)!);
    if (readers.length !== 1 || readers[0]!.op !== op) return [];
    nodes.push(readers[0]!);
  }
  return nodes;
}

/** For a node that combines a tensor with one constant number: the two of them. */
function operands(graph: OnnxGraph, node: GraphNode | undefined): { input: string; number: number } | undefined {
  for (const [index, name] of node?.inputs.entries() ?? []) {
    const values = graph.constant(name)?.values;
    if (values?.length === 1) return { input: node!.inputs[1 - index]!, number: values[0]! };
  }
  return undefined;
}

/** x · clip(x + 3, 0, 6) / 6 */
function fuseHardSwish(graph: OnnxGraph, add: GraphNode): void {
  const steps = chain(graph, add, ['Clip', 'Mul', 'Div']);
  const [, clip, multiply, divide] = steps;
  if (!clip || !multiply || !divide) return;
  const shifted = operands(graph, add);
  const bounds = [
    ...clip.attributes.map(({ float }) => float),
    ...clip.inputs.slice(1).map((name) => graph.constant(name)?.values[0]),
  ];
  if (shifted?.number !== 3 || `${bounds.sort()}` !== '0,6' || operands(graph, divide)?.number !== 6) return;
  if (!multiply.inputs.includes(shifted.input)) return;
  graph.remove(steps, [
    nodeOf('HardSigmoid', [shifted.input], clip.outputs[0]!, { alpha: 1 / 6, beta: 0.5 }),
    nodeOf('Mul', multiply.inputs, divide.outputs[0]!),
  ]);
}

/** a · x + b, for numbers a and b, next to a convolution. */
function fuseScaleAndShift(graph: OnnxGraph, multiply: GraphNode): void {
  const steps = chain(graph, multiply, ['Add']);
  const [scaled, shift] = [operands(graph, steps[0]), operands(graph, steps[1])?.number];
  if (!scaled || shift === undefined) return;
  const [{ input, number: scale }, output] = [scaled, steps[1]!.outputs[0]!];
  const before = convolutionAt(
    graph,
    graph.nodes.slice(0, graph.nodes.indexOf(multiply)).findLast(({ op }) => op === 'Conv'),
  );
  const after = convolutionAt(graph, chain(graph, steps[1]!, ['Conv'])[1]);

  if (before?.node.outputs[0] === input && graph.readersOf(before.node).length === 1) {
    before.update(scale, (bias) => bias * scale + shift);
    before.node.outputs[0] = output;
    graph.remove(steps);
  } else if (after?.isPointwise) {
    after.update(scale, (bias, kernel) => bias + shift * kernel.reduce((sum, weight) => sum + weight));
    after.node.inputs[0] = input;
    graph.remove(steps);
  } else if (before && graph.readersOf(before.node).some(({ op, outputs }) => op === 'Mul' && outputs[0] === input)) {
    // A padded convolution cannot take a shift in. As a batch norm it at least runs in the convolutions' own layout.
    const settings = [scale, shift, 0, 1].map((value, index) =>
      graph.setConstant(`${output}/${index}`, [before.channels], new Float32Array(before.channels).fill(value)),
    );
    graph.remove(steps, [nodeOf('BatchNormalization', [input, ...settings], output, { epsilon: 0 })]);
  }
}

interface Convolution {
  node: GraphNode;
  channels: number;
  isPointwise: boolean;
  /** Scales the weights, and gives each output channel a new bias. */
  update(scale: number, biasOf: (bias: number, kernel: Float32Array) => number): void;
}

function convolutionAt(graph: OnnxGraph, node: GraphNode | undefined): Convolution | undefined {
  const [weights, biases] = [graph.constant(node?.inputs[1]), graph.constant(node?.inputs[2])];
  if (!node || !weights || !biases) return undefined;
  const size = weights.values.length / biases.values.length;
  return {
    node,
    channels: biases.values.length,
    isPointwise: weights.dims[2] === 1 && weights.dims[3] === 1,
    update(scale, biasOf) {
      const shifted = biases.values.map((bias, at) =>
        biasOf(bias, weights.values.subarray(at * size, (at + 1) * size)),
      );
      for (let at = 0; at < weights.values.length; at++) weights.values[at]! *= scale;
      graph.setConstant(node.inputs[1]!, weights.dims, weights.values);
      graph.setConstant(node.inputs[2]!, biases.dims, shifted);
    },
  };
}
