import { setImmediate as nextTurn } from 'node:timers/promises';

/** Look-ups made in one turn of the event loop share one call of `load`, so the busier the process, the fewer calls. */
export function batched<Key, Value>(
  load: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  const waiting: Key[] = [];
  let batch: Promise<Map<Key, Value>>;
  return async (key) => {
    if (waiting.push(key) === 1) batch = nextTurn().then(() => load(waiting.splice(0)));
    return (await batch).get(key);
  };
}
