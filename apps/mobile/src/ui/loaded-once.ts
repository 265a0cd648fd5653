import { useEffect, useState } from 'react';

/**
 * Returns a hook that starts `load` when it is first used, and gives its result from then on. A failure is thrown in
 * render, and the next use tries again. Suspense would do the same, but holds its fallback for 300 ms.
 */
export function loadedOnce<Value>(load: () => Promise<Value>): () => Value | undefined {
  let loading: Promise<void> | undefined;
  let loaded: { value: Value } | undefined;

  async function start(): Promise<void> {
    try {
      loaded = { value: await load() };
    } finally {
      loading = undefined;
    }
  }

  return function useLoaded() {
    const [outcome, setOutcome] = useState<{ value: Value } | { error: unknown } | undefined>(loaded);
    useEffect(() => {
      if (loaded) return setOutcome(loaded);
      loading ??= start();
      loading.then(
        () => setOutcome(loaded),
        (error: unknown) => setOutcome({ error }),
      );
    }, []);
    if (outcome && 'error' in outcome) throw outcome.error;
    return outcome?.value;
  };
}
