/** For native calls that can go silent, which would otherwise hold up their queue for ever. */
export function withDeadline<T>(work: Promise<T>, timeoutMs: number, abort?: () => void): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`No answer within ${Math.round(timeoutMs / 1000)} s`));
      abort?.();
    }, timeoutMs);
    work.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
