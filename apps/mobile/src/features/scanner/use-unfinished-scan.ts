import type { CaptureMode } from '@notebook/domain';
import { useEffect, useRef, useState } from 'react';
import { newId, scanKey, type UnfinishedScan, useData } from '../../data/index.ts';

interface KeptScan {
  scan: UnfinishedScan;
  change(changed: (before: UnfinishedScan) => Partial<UnfinishedScan>): void;
  /** The screen goes on showing it while it closes. */
  forget(): void;
}

/** Takes up the scan that was left unfinished, or starts one. What cannot be written to disk still holds in memory. */
export function useUnfinishedScan(mode: CaptureMode, paperId: string | undefined): KeptScan {
  const { localState } = useData();
  const key = scanKey(paperId);
  const [scan, setScan] = useState<UnfinishedScan>(
    () => localState.get(key) ?? { id: newId(), mode, shots: [], removed: null },
  );
  const latest = useRef(scan);
  const forgotten = useRef(false);
  const store = (kept?: UnfinishedScan): void => void localState.set(key, kept).catch(console.warn);
  useEffect(
    () => () => {
      if (latest.current.shots.length === 0) localState.set(key, undefined).catch(console.warn);
    },
    [localState, key],
  );
  return {
    scan,
    change(changed) {
      latest.current = { ...latest.current, ...changed(latest.current) };
      setScan(latest.current);
      if (!forgotten.current) store(latest.current);
    },
    forget() {
      forgotten.current = true;
      store();
    },
  };
}
