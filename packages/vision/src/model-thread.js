// The other end of runtime.ts. A worker thread loads no TypeScript, so this file's types are in comments.
/** @import { Input, Task, Tensor } from './runtime.ts' */
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import ort from 'onnxruntime-node';

const MANY_CLASSES = 4096;
const LEAST_PROBABILITY = 1e-4;

/** @type {Map<number, ort.InferenceSession>} */
const sessions = new Map();

/** @type {(input: Input) => ort.Tensor} */
function tensorOf({ data, dims, levels }) {
  if (!levels) return new ort.Tensor(data, dims);
  const floats = new Float32Array(dims.reduce((size, side) => size * side));
  for (let at = 0; at < floats.length; at++) floats[at] = levels[data[at % data.length] ?? 0] ?? 0;
  return new ort.Tensor(floats, dims);
}

/** @type {(output: Tensor) => Tensor} */
function thinned({ data, dims }) {
  const [, steps = 0, count = 0] = dims;
  if (dims.length !== 3 || count < MANY_CLASSES) return { data, dims };
  const seen = new Set([0]);
  for (let first = 0; first < data.length; first += count) {
    for (let at = first, rest = 1; rest > LEAST_PROBABILITY && at < first + count; rest -= data[at++] ?? 0) {
      if ((data[at] ?? 0) > LEAST_PROBABILITY) seen.add(at - first);
    }
  }
  const classes = [...seen].sort((a, b) => a - b);
  const rows = Array.from({ length: steps }, (_, step) => classes.map((index) => data[step * count + index] ?? 0));
  return { data: new Float32Array(rows.flat()), dims, classes };
}

/** @type {(task: Task) => Promise<Tensor[]>} */
async function perform(task) {
  if ('file' in task) {
    // Idle threads sleep, since others have work for the cores. An arena would keep what the largest page needed.
    const extra = { session: { intra_op: { allow_spinning: '0' } } };
    const options = { intraOpNumThreads: task.cores, enableCpuMemArena: false, enableMemPattern: false, extra };
    sessions.set(task.model, await ort.InferenceSession.create(task.file, options));
    return [];
  }
  const session = /** @type {ort.InferenceSession} */ (sessions.get(task.model));
  const outputs = await session.run({ [`${session.inputNames[0]}`]: tensorOf(task.input) });
  return session.outputNames.map((name) => thinned(/** @type {Tensor} */ (outputs[name])));
}

const port = /** @type {NonNullable<typeof parentPort>} */ (parentPort);
for await (const [{ id, claim, task }] of on(port, 'message')) {
  if (Atomics.exchange(claim, 0, 1) === 0) port.postMessage({ id, reply: await perform(task).catch((error) => error) });
}
