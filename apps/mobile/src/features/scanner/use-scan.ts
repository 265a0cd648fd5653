import { type CaptureMode, type Crop, type Limit, MAX } from '@notebook/domain';
import { useState } from 'react';
import { newId, type Undo, useData, usePaper, useStanding } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenParams, useNavigator } from '../../navigation/routes.ts';
import { usePorts } from '../../ports/context.ts';
import { blockingLimit, cropIn, prepareShots, type Refusal, type Shot } from './shots.ts';

export interface Refused {
  refusals: Refusal[];
  /** How many photos were offered together. */
  among: number;
}

/** A capture in the making, from its first shot to Confirm. */
export interface Scan {
  mode: CaptureMode;
  /** Null when pages are being added to a paper. */
  setMode: ((mode: CaptureMode) => void) | null;
  shots: Shot[];
  /** How many more photos it can take. */
  room: number;
  limit: Limit | null;
  /** Photos are still coming in, and confirming now would leave them out. */
  adding: boolean;
  /** The shot on the crop screen; null at the camera. */
  cropping: number | null;
  showCrop(index: number | null): void;
  refused: Refused | null;
  dismissRefused(): void;
  add(uris: readonly string[], next: 'crop' | 'camera'): Promise<void>;
  recrop(index: number, crop: Crop): void;
  remove(index: number): Undo;
  confirm(): Promise<void>;
}

export function useScan({ mode: firstMode = 'mistake', paperId }: ScreenParams['Scanner'] = {}): Scan {
  const { images } = usePorts();
  const { captures } = useData();
  const navigator = useNavigator();
  const language = useLanguage();
  const [id] = useState(newId);
  const [mode, setMode] = useState(paperId ? 'paper' : firstMode);
  const [shots, setShots] = useState<Shot[]>([]);
  const [cropping, showCrop] = useState<number | null>(null);
  const [adding, setAdding] = useState(false);
  const [refused, setRefused] = useState<Refused | null>(null);
  const storedPages = usePaper(paperId ?? '')?.pages.length ?? 0;
  const limit = blockingLimit(useStanding().left, mode, paperId);

  return {
    mode,
    setMode: paperId ? null : setMode,
    shots,
    room: MAX.pages - storedPages - shots.length,
    limit,
    adding,
    cropping: cropping === null || shots.length === 0 ? null : Math.min(cropping, shots.length - 1),
    showCrop,
    refused,
    dismissRefused: () => setRefused(null),

    async add(uris, next) {
      showCrop(null);
      setAdding(true);
      const refusals = await prepareShots(images, uris, (added) => setShots((before) => [...before, ...added]));
      setAdding(false);
      if (refusals.length > 0) setRefused({ refusals, among: uris.length });
      if (next === 'crop' && refusals.length < uris.length) showCrop(shots.length);
    },

    recrop: (index, crop) => setShots((before) => before.map((shot, at) => (at === index ? { ...shot, crop } : shot))),

    remove(index) {
      const removed = shots[index]!;
      setShots((before) => before.filter((shot) => shot !== removed));
      return async () => {
        setShots((before) => [...before.slice(0, index), removed, ...before.slice(index)]);
        return true;
      };
    },

    async confirm() {
      if (limit) return navigator.navigate('Paywall', { reason: limit });
      const photos = shots.map((shot) => ({ image: shot.image, crop: cropIn(mode, shot) }));
      const capture = await captures.submit({ id, mode, photos, paperId, language });
      if (paperId === capture.paperId) navigator.pop();
      else if (capture.paperId) navigator.replace('Paper', { paperId: capture.paperId });
      else navigator.replace('Capture', { captureId: id });
    },
  };
}
