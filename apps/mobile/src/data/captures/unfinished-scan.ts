import type { CaptureMode, Crop, MediaKey, Quad, Size } from '@notebook/domain';

export interface Shot {
  imageKey: MediaKey;
  size: Size;
  crop: Crop;
  /** Where the page finder saw the page. */
  found: Quad | null;
}

/** A capture before Confirm, kept on the phone with its photos. */
export interface UnfinishedScan {
  /** That of the capture which it becomes. */
  id: string;
  mode: CaptureMode;
  shots: Shot[];
  /** The last one removed, whose file Undo needs. */
  removed: Shot | null;
}

export const SCAN_PREFIX = 'scan/1/';

/** There is one for new captures, and one for each paper that is being added to. */
export function scanKey(paperId = 'new'): string {
  return SCAN_PREFIX + paperId;
}
