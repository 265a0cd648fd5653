import { type ChildProcess, type ForkOptions, fork } from 'node:child_process';
import { on } from 'node:events';
import { type PageJob, PhotoError } from '@notebook/domain';
import pLimit from 'p-limit';
import type { VisionService } from '../ports/vision-service.ts';
import type { PageMethod, VisionReply, VisionRequest } from './vision-messages.ts';

/** Left to itself, glibc keeps what each thread has freed and what the largest page has needed: some 400 MB in all. */
const ALLOCATOR = {
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: '4000000',
  MALLOC_TRIM_THRESHOLD_: '32000000',
  // Memory that was handed back is then cheap to fetch again.
  GLIBC_TUNABLES: 'glibc.malloc.hugetlb=1',
};

export function visionForkOptions(execArgv: readonly string[]): ForkOptions {
  return {
    // Pixels count towards V8's heap limit. From a small one it collects in full, and compiles again, many times a page.
    execArgv: ['--initial-old-space-size=128', ...execArgv],
    env: { ...ALLOCATOR, ...process.env },
    serialization: 'advanced',
  };
}

async function resultFrom(child: ChildProcess, signal?: AbortSignal, onStage?: PageJob['onStage']): Promise<unknown> {
  for await (const [message] of on(child, 'message', { signal, close: ['disconnect'] })) {
    const reply: VisionReply = message;
    if ('result' in reply) return reply.result;
    if ('stage' in reply) onStage?.(reply.stage);
    if ('error' in reply) {
      const { failure, message, stack } = reply.error;
      throw failure ? new PhotoError(failure, message) : Object.assign(new Error(message), { stack });
    }
  }
  throw new Error('The vision process ended');
}

/**
 * Runs a VisionService in a process of its own, whose `entry` calls `serveVision`. Its pixel loops then cannot
 * starve the job's heartbeat, a call past its deadline can really be stopped, and a crash in a model costs one try.
 */
export async function forkVision(
  entry: URL,
  args: string[],
  execArgv: string[] = [],
): Promise<VisionService & { close(): void }> {
  const oneAtATime = pLimit(1);
  let child: ChildProcess;

  async function start(signal?: AbortSignal): Promise<void> {
    child = fork(entry, args, visionForkOptions(execArgv));
    // A call that is waiting hears of the error itself, and the next one finds the process gone.
    child.on('error', () => {});
    await resultFrom(child, signal);
  }

  function close(): void {
    child.kill('SIGKILL');
  }

  function call<Result>(request: VisionRequest, signal: AbortSignal, onStage?: PageJob['onStage']): Promise<Result> {
    return oneAtATime(async () => {
      signal.throwIfAborted();
      try {
        if (child.killed || !child.connected) await start(signal);
        child.send(request);
        return (await resultFrom(child, signal, onStage)) as Result;
      } finally {
        if (signal.aborted) close();
      }
    });
  }

  const pageCall =
    (method: PageMethod) =>
    <Result>({ onStage, ...job }: PageJob, signal: AbortSignal) =>
      call<Result>({ method, job }, signal, onStage);

  await start().catch((error: unknown) => {
    close();
    throw error;
  });
  return {
    readMistakes: pageCall('readMistakes'),
    gradeHomework: pageCall('gradeHomework'),
    restorePage: pageCall('restorePage'),
    readText: (photo, signal) => call({ method: 'readText', photo }, signal),
    close,
  };
}
