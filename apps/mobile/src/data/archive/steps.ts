import type { MediaKey } from '@notebook/domain';
import { batchArray } from 'rxdb';
import type { ArchiveProgress } from '../services/index.ts';

const FILES_AT_ONCE = 8;
const DRAW_EVERY_MS = 200;

/** A file costs several calls to the system, so a few are copied at once. One that may be large goes alone. */
export function inCopySteps(keys: readonly MediaKey[], isLarge: (key: MediaKey) => boolean): MediaKey[][] {
  const small = keys.filter((key) => !isLarge(key));
  return [...batchArray(small, FILES_AT_ONCE), ...batchArray(keys.filter(isLarge), 1)];
}

/** Counts more of a stage as done. */
export type Advance = (by: number) => Promise<void>;
export type BeginStage = (stage: ArchiveProgress['stage'], total: number) => Advance;

/** Reports as a stage begins and ends, and a few times a second between, when it also lets the screen draw. */
export function stagesFor(onProgress: (progress: ArchiveProgress) => void = () => {}): BeginStage {
  let drawnMs = performance.now();
  return (stage, total) => {
    let done = 0;
    onProgress({ stage, done, total });
    return async (by) => {
      done += by;
      const isDue = performance.now() - drawnMs >= DRAW_EVERY_MS;
      if (isDue || done === total) onProgress({ stage, done, total });
      if (!isDue) return;
      await new Promise((resolve) => setTimeout(resolve));
      drawnMs = performance.now();
    };
  };
}
