import { filter, map, type Observable, Subject, startWith } from 'rxjs';
import type { LocalStateService } from '../services/index.ts';
import type { Entries } from './entries.ts';

export interface LocalState extends LocalStateService {
  changes: Observable<{ key: string; before: unknown; after: unknown }>;
  /** The values whose keys begin with `prefix`, by the rest of their keys. */
  under<Value>(prefix: string): Map<string, Value>;
}

export async function openLocalState(entries: Entries): Promise<LocalState> {
  const values = await entries.all('state');
  const changes = new Subject<{ key: string; before: unknown; after: unknown }>();
  const get = <Value>(key: string): Value | undefined => values.get(key) as Value | undefined;
  return {
    get,
    changes,
    under: <Value>(prefix: string) =>
      new Map(
        [...values].flatMap(([key, value]) =>
          key.startsWith(prefix) ? [[key.slice(prefix.length), value as Value]] : [],
        ),
      ),
    observe: <Value>(key: string) =>
      changes.pipe(
        filter((change) => change.key === key),
        startWith(null),
        map(() => get<Value>(key)),
      ),
    set(key, after) {
      const before = values.get(key);
      if (after === undefined) values.delete(key);
      else values.set(key, after);
      changes.next({ key, before, after });
      return entries.set('state', key, after);
    },
  };
}
