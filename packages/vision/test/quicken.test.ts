import protobuf from 'protobufjs';
import { expect, test } from 'vitest';
import { quickened } from '../src/read/ocr/quicken.ts';
import { openModel } from '../src/runtime.ts';

const MODEL = protobuf
  .parse(`
    message Model { optional int32 version = 1; optional Graph graph = 7; repeated Operators operators = 8; }
    message Operators { optional int32 version = 2; }
    message Graph { repeated Node nodes = 1; repeated Weights weights = 5; repeated Value inputs = 11; repeated Value outputs = 12; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string operator = 4; repeated Attribute attributes = 5; }
    message Attribute { optional string name = 1; optional int32 number = 3; repeated int32 numbers = 8; optional int32 type = 20; }
    message Weights { repeated int32 dims = 1; optional int32 type = 2; repeated float floats = 4; optional string name = 8; optional bytes raw = 9; }
    message Value { optional string name = 1; optional Type type = 2; }
    message Type { optional Tensor tensor = 1; }
    message Tensor { optional int32 type = 1; optional Shape shape = 2; }
    message Shape { repeated Side sides = 1; }
    message Side { optional int32 length = 1; }`)
  .root.lookupType('Model');

const noise = (length, seed) => new Float32Array(length).map((_, at) => (1e4 * Math.sin(at + 100 * seed)) % 1);
const node = (operator, inputs, output, settings = {}) => ({
  operator,
  inputs,
  outputs: [output],
  attributes: Object.entries(settings).map(([name, numbers]) =>
    Array.isArray(numbers) ? { name, numbers, type: 7 } : { name, number: numbers, type: 2 },
  ),
});

/** Takes a strip as a recogniser does. `layers` go from `x`, which has 128 channels of 2 by 64, to `y`. */
function modelOf(layers, shapes, { opset = 11, declaresClasses = true, listsBias = false } = {}) {
  const nodes = [
    node('Conv', ['strip', 'stem'], 'x', { strides: [16, 1] }),
    ...layers,
    node('Abs', ['y'], 'chances'),
    node('Reshape', ['chances', 'shape'], 'steps'),
  ];
  const weights = Object.entries({ ...shapes, stem: [128, 3, 2, 1] }).map(([name, dims], seed) => {
    const size = dims.reduce((product, side) => product * side);
    const values = noise(size, seed).map((value) => (size > 500 ? value / 10 : value));
    const held = listsBias && name === 'bias' ? { floats: [...values] } : { raw: new Uint8Array(values.buffer) };
    return { name, dims, type: 1, ...held };
  });
  const classes = shapes.matrix?.[1] ?? 64;
  const sides = BigInt64Array.of(1n, -1n, BigInt(classes));
  weights.push({ name: 'shape', dims: [3], type: 7, raw: new Uint8Array(sides.buffer) });
  const shape = { sides: [{}, {}, declaresClasses ? { length: classes } : {}] };
  const inputs = [{ name: 'strip', type: { tensor: { type: 1 } } }];
  const outputs = [{ name: 'steps', type: { tensor: { type: 1, shape } } }];
  return MODEL.encode({
    version: 7,
    operators: [{ version: opset }],
    graph: { nodes, weights, inputs, outputs },
  }).finish();
}

const kernel = [192, 128, 1, 1];
const bias = [1, 192, 1, 1];
const matrix = [64, 600];
const [product, biased] = [node('Conv', ['x', 'kernel'], 'product'), node('Add', ['product', 'bias'], 'y')];

test.each([
  ['a kernel with its own bias', true, [node('Conv', ['x', 'kernel', 'bias'], 'y')], { kernel, bias: [192] }],
  ['a kernel whose bias follows it', true, [product, biased], { kernel, bias }],
  [
    'a kernel whose output is used twice',
    true,
    [product, { ...biased, outputs: ['sum'] }, node('Add', ['sum', 'product'], 'y')],
    { kernel, bias },
  ],
  ['a matrix', true, [node('MatMul', ['x', 'matrix'], 'y')], { matrix }],
  ['a matrix with a bias', true, [node('MatMul', ['x', 'matrix'], 'product'), biased], { matrix, bias: [600] }],
  ['a bias that is listed as floats', true, [product, biased], { kernel, bias }, { listsBias: true }],
  ['a model with older operators', true, [product, biased], { kernel, bias }, { opset: 7 }],
  ['a model with newer operators', true, [product, biased], { kernel, bias }, { opset: 18 }],
  ['a model that does not declare its classes', true, [product, biased], { kernel, bias }, { declaresClasses: false }],
  ['a kernel that strides', false, [node('Conv', ['x', 'kernel'], 'y', { strides: [2, 1] })], { kernel }],
  ['a kernel that pads', false, [node('Conv', ['x', 'kernel'], 'y', { pads: [1, 0, 1, 0] })], { kernel }],
  ['a taller kernel', false, [node('Conv', ['x', 'kernel'], 'y')], { kernel: [192, 128, 2, 1] }],
])('%s gives the same answer once the recogniser is quickened', async (_, shrinks, ...model) => {
  const file = modelOf(...model);
  const quick = quickened(file);
  const data = Uint8Array.from(noise(3 * 32 * 64, 9), (value) => 255 * Math.abs(value));
  const input = { data, dims: [1, 3, 32, 64], levels: new Float32Array(256).map((_, byte) => byte / 127.5 - 1) };
  const [[before], [after]] = await Promise.all([file, quick].map(async (each) => (await openModel(each, {}))(input)));

  expect(quick.length < file.length / 3).toBe(shrinks);
  expect(after.data.length).toBe(before.data.length);
  expect(before.data.reduce((most, value, at) => Math.max(most, Math.abs(value - after.data[at])), 0)).toBeLessThan(
    0.05,
  );
});
