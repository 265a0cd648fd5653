// The other end of runtime.ts. A worker thread loads no TypeScript, so this file's types are in comments.
/** @import { Task, Tensor } from './runtime.ts' */
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import ort from 'onnxruntime-node';

const MANY_CLASSES = 4096;
const LEAST_PROBABILITY = 1e-4;

/** @type {Map<string, ort.InferenceSession>} */
const sessions = new Map();

/** @type {(output: Tensor) => Tensor} */
function thinned({ data, dims }) {
  const [, steps = 0, count = 0] = dims;
  if (dims.length !== 3 || count < MANY_CLASSES) return { data, dims };
  const seen = new Set([0]);
  for (let at = 0; at < data.length; at++) if (Number(data[at]) > LEAST_PROBABILITY) seen.add(at % count);
  const classes = [...seen].sort((a, b) => a - b);
  const rows = Array.from({ length: steps }, (_, step) => classes.map((index) => Number(data[step * count + index])));
  return { data: new Float32Array(rows.flat()), dims, classes };
}

/** @type {(task: Task) => Promise<Tensor[]>} */
async function perform(task) {
  if ('file' in task) {
    // Other threads have work for the cores, so a finished session's must sleep rather than spin.
    const options = { intraOpNumThreads: task.cores, extra: { session: { intra_op: { allow_spinning: '0' } } } };
    sessions.set(task.name, await ort.InferenceSession.create(task.file, options));
    return [];
  }
  const session = /** @type {ort.InferenceSession} */ (sessions.get(task.name));
  const { data, dims } = /** @type {Tensor} */ (task.input);
  const outputs = await session.run({ [`${session.inputNames[0]}`]: new ort.Tensor(data, dims) });
  return session.outputNames.map((name) => thinned(/** @type {Tensor} */ (outputs[name])));
}

const port = /** @type {NonNullable<typeof parentPort>} */ (parentPort);
for await (const [{ id, claim, task }] of on(port, 'message')) {
  if (Atomics.exchange(claim, 0, 1) === 0) port.postMessage({ id, reply: await perform(task).catch((error) => error) });
}
