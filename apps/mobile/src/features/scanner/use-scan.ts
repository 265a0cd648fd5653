import { type CaptureMode, type Crop, derivedId, type Limit, MAX, mediaKey, WHOLE_FRAME } from '@notebook/domain';
import { useEffect, useRef, useState } from 'react';
import { newId, type Shot, type Undo, useData, usePaper, useStanding } from '../../data/index.ts';
import { useLanguage } from '../../i18n/index.ts';
import { type ScreenParams, useNavigator } from '../../navigation/routes.ts';
import { usePorts } from '../../ports/context.ts';
import { blockingLimit, cropIn, type Photo, prepareShots, type Refusal } from './shots.ts';
import { useUnfinishedScan } from './use-unfinished-scan.ts';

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
  /** Drops the flawed photos among them. */
  dismissRefused(): void;
  keepFlawed(): void;
  add(uris: readonly string[], next: 'crop' | 'camera'): Promise<void>;
  recrop(index: number, crop: Crop): void;
  /** With a signal of when it is too late to undo. */
  remove(index: number): [Undo, AbortSignal];
  discard(): void;
  confirm(): Promise<void>;
}

export function useScan({ mode: firstMode = 'mistake', paperId }: ScreenParams['Scanner'] = {}): Scan {
  const { images } = usePorts();
  const { captures, media } = useData();
  const navigator = useNavigator();
  const language = useLanguage();
  const { scan, change, forget } = useUnfinishedScan(paperId ? 'paper' : firstMode, paperId);
  const { id, mode, shots } = scan;
  const setShots = (changed: (before: Shot[]) => Shot[]): void =>
    change((before) => ({ shots: changed(before.shots) }));
  const [cropping, showCrop] = useState(shots.length > 0 ? 0 : null);
  const undoable = useRef<AbortController>(null);
  useEffect(() => () => undoable.current?.abort(), []);
  const [adding, setAdding] = useState(false);
  const [refused, setRefused] = useState<Refused | null>(null);
  const storedPages = usePaper(paperId ?? '')?.pages.length ?? 0;
  const limit = blockingLimit(useStanding().left, mode, paperId);

  async function keep({ uri, size, found }: Photo): Promise<Shot> {
    const imageKey = mediaKey(derivedId(id, 'shots'), newId());
    await media.keep(uri, imageKey);
    const shot: Shot = { imageKey, size, found, crop: { corners: found ?? WHOLE_FRAME, rotation: 0, boxes: [] } };
    setShots((before) => [...before, shot]);
    return shot;
  }

  return {
    mode,
    setMode: paperId ? null : (chosen) => change(() => ({ mode: chosen })),
    shots,
    room: MAX.pages - storedPages - shots.length,
    limit,
    adding,
    cropping: cropping === null || shots.length === 0 ? null : Math.min(cropping, shots.length - 1),
    showCrop,
    refused,
    discard: forget,

    dismissRefused() {
      setShots((before) => before.filter((shot) => !refused?.refusals.some((refusal) => refusal.shot === shot)));
      if (refused?.refusals.some(({ shot }) => shot)) showCrop(null);
      setRefused(null);
    },

    keepFlawed: () => setRefused(null),

    async add(uris, next) {
      showCrop(null);
      setAdding(true);
      const refusals = await prepareShots(images, uris, keep).finally(() => setAdding(false));
      if (refusals.length > 0) setRefused({ refusals, among: uris.length });
      if (next === 'crop' && refusals.filter(({ shot }) => !shot).length < uris.length) showCrop(shots.length);
    },

    recrop: (index, crop) => setShots((before) => before.map((shot, at) => (at === index ? { ...shot, crop } : shot))),

    remove(index) {
      const removed = shots[index]!;
      change((before) => ({ shots: before.shots.filter((shot) => shot !== removed), removed }));
      undoable.current = new AbortController();
      const undo: Undo = async () => {
        setShots((before) => [...before.slice(0, index), removed, ...before.slice(index)]);
        return true;
      };
      return [undo, undoable.current.signal];
    },

    async confirm() {
      if (limit) return navigator.navigate('Paywall', { reason: limit });
      undoable.current?.abort();
      const photos = await Promise.all(
        shots.map(async (shot) => ({
          image: { uri: await media.uri(shot.imageKey), size: shot.size },
          crop: cropIn(mode, shot),
        })),
      );
      const capture = await captures.submit({ id, mode, photos, paperId, language });
      forget();
      if (paperId === capture.paperId) navigator.pop();
      else if (capture.paperId) navigator.replace('Paper', { paperId: capture.paperId });
      else navigator.replace('Capture', { captureId: id });
    },
  };
}
