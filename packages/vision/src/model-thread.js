// The other end of runtime.ts. A worker thread loads no TypeScript, so this file's types are in comments.
/** @import { Input, Task, Tensor } from './runtime.ts' */
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import ort from 'onnxruntime-node';

/** @type {Map<number, ort.InferenceSession>} */
const sessions = new Map();

/** @type {(input: Input) => ort.Tensor} */
function tensorOf({ data, dims, levels }) {
  if (!levels) return new ort.Tensor(data, dims);
  const floats = new Float32Array(dims.reduce((size, side) => size * side));
  for (let at = 0; at < data.length; at++) floats[at] = levels[data[at] ?? 0] ?? 0;
  for (let at = data.length; at < floats.length; at += data.length) floats.copyWithin(at, 0, data.length);
  return new ort.Tensor(floats, dims);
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
  return session.outputNames
    .map((name) => /** @type {Tensor} */ (outputs[name]))
    .map(({ data, dims }) => ({ data, dims }));
}

const port = /** @type {NonNullable<typeof parentPort>} */ (parentPort);
for await (const [{ id, claim, task }] of on(port, 'message')) {
  if (Atomics.compareExchange(claim, 0, 0, 1) !== 0) continue;
  port.postMessage({ id, reply: await perform(task).catch((error) => error) });
  Atomics.store(claim, 0, 2);
  Atomics.notify(claim, 0);
}
