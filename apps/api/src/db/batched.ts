import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const BETWEEN_LOADS_MS = 5;

/**
 * Look-ups share one call of `load`, which begins after all of them were asked for. A quiet process makes it at once,
 * and a busy one every few milliseconds.
 */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const waiting: Key[] = [];
  let batch: Promise<Map<Key, Value>>;
  let nextLoadMs = 0;

  async function loadWaiting(): Promise<Map<Key, Value>> {
    const waitMs = nextLoadMs - performance.now();
    await (waitMs > 0 ? sleep(Math.ceil(waitMs)) : nextTurn());
    nextLoadMs = performance.now() + BETWEEN_LOADS_MS;
    return load(waiting.splice(0));
  }

  return async (key) => {
    if (waiting.push(key) === 1) batch = loadWaiting();
    return (await batch).get(key);
  };
}
