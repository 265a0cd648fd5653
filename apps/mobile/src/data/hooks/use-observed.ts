import { useMemo, useSyncExternalStore } from 'react';
import type { Observable } from 'rxjs';
import type { Live } from '../services/index.ts';

export function useLive<Value>(live: Live<Value>): Value {
  const subscribe = useMemo(
    () => (onChange: () => void) => {
      const subscription = live.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [live],
  );
  return useSyncExternalStore(subscribe, () => live.value);
}

/** Undefined until `source` first emits: a new source never shows the last one's value. Its error is thrown in render. */
export function useObserved<Value>(source: Observable<Value>): Value | undefined {
  const store = useMemo(() => {
    let latest: { value?: Value; error?: unknown } = {};
    return {
      read: () => latest,
      subscribe(onChange: () => void) {
        const show = (next: typeof latest): void => {
          latest = next;
          onChange();
        };
        const subscription = source.subscribe({ next: (value) => show({ value }), error: (error) => show({ error }) });
        return () => subscription.unsubscribe();
      },
    };
  }, [source]);
  const { value, error } = useSyncExternalStore(store.subscribe, store.read);
  if (error) throw error;
  return value;
}
