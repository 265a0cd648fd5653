// The other end of runtime.ts. A worker thread loads no TypeScript, so this file's types are in comments.
/** @import { Task, Tensor } from './runtime.ts' */
import { on } from 'node:events';
import { parentPort } from 'node:worker_threads';
import ort from 'onnxruntime-node';

const MANY_CLASSES = 4096;
const LEAST_PROBABILITY = 1e-4;
/** Inputs differ in shape, so no plan of memory fits twice. Idle threads sleep, since others have work for the cores. */
const OPTIONS = { enableMemPattern: false, extra: { session: { intra_op: { allow_spinning: '0' } } } };

/** @type {Map<number, ort.InferenceSession>} */
const sessions = new Map();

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
    sessions.set(
      task.model,
      await ort.InferenceSession.create(task.file, { ...OPTIONS, intraOpNumThreads: task.cores }),
    );
    return [];
  }
  const session = /** @type {ort.InferenceSession} */ (sessions.get(task.model));
  const { data, dims } = /** @type {Tensor} */ (task.input);
  const outputs = await session.run({ [`${session.inputNames[0]}`]: new ort.Tensor(data, dims) });
  return session.outputNames.map((name) => thinned(/** @type {Tensor} */ (outputs[name])));
}

const port = /** @type {NonNullable<typeof parentPort>} */ (parentPort);
for await (const [{ id, claim, task }] of on(port, 'message')) {
  if (Atomics.exchange(claim, 0, 1) === 0) port.postMessage({ id, reply: await perform(task).catch((error) => error) });
}
