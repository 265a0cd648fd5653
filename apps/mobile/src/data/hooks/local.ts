import type { MediaKey } from '@notebook/domain';
import { useCallback, useMemo } from 'react';
import { EMPTY } from 'rxjs';
import type { MediaState, Sheet } from '../services/index.ts';
import { useData } from './provider.tsx';
import { useLive, useObserved } from './use-observed.ts';

/** A local address for an image view. A null key is `unavailable`. */
export function useMedia(key: MediaKey | null): MediaState {
  const { media } = useData();
  // A recycled row shows a known image in its first render.
  const uri = useMemo(() => key && media.known(key), [media, key]);
  const state = useObserved(useMemo(() => (key && !uri ? media.observe(key) : EMPTY), [media, key, uri]));
  if (uri) return { status: 'ready', uri };
  return state ?? { status: key ? 'loading' : 'unavailable', uri: null };
}

/** Like `useState`, but it outlasts a restart and has no loading state. Setting `undefined` removes it. */
export function useLocalState<Value>(key: string): [Value | undefined, (value: Value | undefined) => Promise<void>] {
  const { localState } = useData();
  useObserved(useMemo(() => localState.observe(key), [localState, key]));
  const set = useCallback((value: Value | undefined) => localState.set(key, value), [localState, key]);
  return [localState.get<Value>(key), set];
}

/** Newest first. */
export function useSheets<Options = unknown>(): readonly Sheet<Options>[] {
  return useLive(useData().sheets.all) as readonly Sheet<Options>[];
}

export function useSheet<Options = unknown>(id: string): Sheet<Options> | null {
  return useSheets<Options>().find((sheet) => sheet.id === id) ?? null;
}
