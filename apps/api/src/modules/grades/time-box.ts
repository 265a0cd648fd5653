import { runInNewContext } from 'node:vm';

/** Stops synchronous work that takes too long, which no signal can. Null if it was stopped. */
export function timeBoxed<Result>(timeoutMs: number, work: () => Result): Result | null {
  try {
    return runInNewContext('work()', { work }, { timeout: timeoutMs });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT') return null;
    throw error;
  }
}
