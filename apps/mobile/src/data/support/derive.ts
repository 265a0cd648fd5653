import { deepEqual } from 'rxdb';
import { BehaviorSubject, merge, type Observable, type Subscription } from 'rxjs';
import type { Live } from '../services/index.ts';

/** A small value, computed again whenever a source emits. It emits only when it has changed. */
export function derive<Value>(
  lifetime: Subscription,
  sources: Observable<unknown>[],
  compute: () => Value,
): Live<Value> {
  const live = new BehaviorSubject(compute());
  lifetime.add(
    merge(...sources).subscribe(() => {
      const next = compute();
      if (!deepEqual(next, live.value)) live.next(next);
    }),
  );
  return live;
}
