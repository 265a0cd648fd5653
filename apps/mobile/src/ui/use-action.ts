import { useRef, useState } from 'react';
import { useDescribeError } from '../i18n/index.ts';
import { useToast } from './toast-context.ts';

/** Runs a handler. While its promise is open, further taps are ignored; if it rejects, the user is told why. */
export function useAction<Args extends unknown[]>(
  handler: (...args: Args) => unknown,
): { run: (...args: Args) => void; busy: boolean } {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const toast = useToast();
  const describe = useDescribeError();

  function run(...args: Args): void {
    if (running.current) return;
    const outcome = handler(...args);
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    outcome
      .catch((error: unknown) => {
        console.warn(error);
        toast({ message: describe(error) });
      })
      .finally(() => {
        running.current = false;
        setBusy(false);
      });
  }

  return { run, busy };
}
