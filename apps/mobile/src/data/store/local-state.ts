import { filter, map, Subject, startWith } from 'rxjs';
import type { LocalStateService } from '../services/index.ts';
import type { Entries } from './entries.ts';

export async function openLocalState(entries: Entries): Promise<LocalStateService> {
  const values = await entries.all('state');
  const changedKeys = new Subject<string>();
  const get = <Value>(key: string): Value | undefined => values.get(key) as Value | undefined;
  return {
    get,
    observe: <Value>(key: string) =>
      changedKeys.pipe(
        filter((changed) => changed === key),
        startWith(key),
        map(() => get<Value>(key)),
      ),
    set(key, value) {
      if (value === undefined) values.delete(key);
      else values.set(key, value);
      changedKeys.next(key);
      return entries.set('state', key, value);
    },
  };
}
