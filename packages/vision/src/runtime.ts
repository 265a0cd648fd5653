import { Worker } from 'node:worker_threads';

// ONNX Runtime reports usage to its maker on Linux unless this is set before the library loads.
process.env.ORT_DISABLE_TELEMETRY = '1';

export interface Tensor<Data = Float32Array> {
  data: Data;
  dims: readonly number[];
}

/** Gives the model's outputs in order. Calls that are made together run side by side, and beside the caller's work. */
export type Model<Data = Float32Array> = (input: Input) => Promise<Tensor<Data>[]>;
/** For a model that takes floats, `levels` has the one for each byte, and the bytes are repeated to fill `dims`. */
export type Input = Tensor<Uint8Array> & { levels?: Float32Array };
export type Task = { model: number } & ({ file: Uint8Array; cores: number } | { input: Input });

const THREAD = new URL('./model-thread.js', import.meta.url);
/** A run blocks its thread, so models have threads of their own. Like sharp's, they serve the whole process. */
const workers: Worker[] = [];
/** A task's `claim` is 0 until a worker takes it, 1 while it runs, and then 2. */
const waiting = new Map<number, { claim: Int32Array; settle(reply: Tensor<never>[] | Error): void }>();
let lastId = 0;

const LONGEST_RUN_MS = 5_000;
// ONNX Runtime aborts the process if a thread is stopped during a run, so an exit calls off the rest and waits for those.
process.on('exit', () => {
  for (const { claim } of waiting.values()) Atomics.compareExchange(claim, 0, 0, 2);
  for (const { claim } of waiting.values()) Atomics.wait(claim, 0, 1, LONGEST_RUN_MS);
});

function onReply({ id, reply }: { id: number; reply: Tensor<never>[] | Error }): void {
  waiting.get(id)!.settle(reply);
  waiting.delete(id);
  if (waiting.size === 0) for (const worker of workers) worker.unref();
}

/** Each worker is offered the task, and the first to be free claims it, however busy this thread is by then. */
function offer(task: Task, to: readonly Worker[]): Promise<Tensor<never>[]> {
  const [id, claim] = [++lastId, new Int32Array(new SharedArrayBuffer(4))];
  for (const worker of to) worker.postMessage({ id, claim, task });
  to[0]!.ref();
  return new Promise((resolve, reject) => {
    waiting.set(id, { claim, settle: (reply) => (Array.isArray(reply) ? resolve(reply) : reject(reply)) });
  });
}

/** Many small runs are quickest on several `copies` of a model, and one large run on several `cores`. */
export async function openModel<T = Float32Array>(file: Uint8Array, { copies = 1, cores = 1 }): Promise<Model<T>> {
  while (workers.length < copies) workers.push(new Worker(THREAD, { execArgv: [] }).on('message', onReply));
  const [model, own] = [++lastId, workers.slice(0, copies)];
  await Promise.all(own.map((worker) => offer({ model, file, cores }, [worker])));
  return (input) => offer({ model, input }, own);
}
