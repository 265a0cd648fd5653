import { PhotoError, PROCESSING } from '@notebook/domain';
import type { Logger } from 'pino';
import type { JobOf } from './jobs.ts';
import type { QueueName } from './queues.ts';

export class DeadlineError extends Error {}

/** Rejects when the time is up or the job is called off, whether or not the work heeds its signal. */
export async function withDeadline<Result>(
  timeLeftMs: number,
  jobSignal: AbortSignal,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  jobSignal.throwIfAborted();
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(new DeadlineError('The time for this job is up')), timeLeftMs);
  const callOff = (): void => deadline.abort(jobSignal.reason);
  jobSignal.addEventListener('abort', callOff);
  try {
    return await new Promise<Result>((resolve, reject) => {
      deadline.signal.addEventListener('abort', () => reject(deadline.signal.reason));
      work(deadline.signal).then(resolve, reject);
    });
  } finally {
    clearTimeout(timer);
    jobSignal.removeEventListener('abort', callOff);
  }
}

/** For work that a capture can do without. Throws while a try is left, and resolves to null once it is given up. */
export async function withinLimits<Result>(
  job: JobOf<QueueName>,
  log: Logger,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result | null> {
  if (job.retryCount >= PROCESSING.tries) return null;
  try {
    return await withDeadline(PROCESSING.deadlineMs, job.signal, work);
  } catch (err) {
    const isFinal = err instanceof DeadlineError || err instanceof PhotoError || job.retryCount + 1 >= PROCESSING.tries;
    if (!isFinal) throw err;
    log.warn({ err, queue: job.name, jobId: job.id }, 'A job was given up');
    return null;
  }
}
