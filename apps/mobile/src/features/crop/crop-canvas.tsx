import { type Crop, MAX, type Point, rotateSize, type Size } from '@notebook/domain';
import { type ReactElement, type ReactNode, useState } from 'react';
import { newId } from '../../data/index.ts';
import { type Drag, type Frame, Framed, Stage, shareAt, useViewport } from '../../gestures/index.ts';
import { space, useIsShortPhone } from '../../ui/index.ts';
import {
  asShown,
  asStored,
  boxHandles,
  type CropTask,
  dragged,
  type Grip,
  gripAt,
  isUncropped,
  pageHandles,
} from './crop-edits.ts';
import { CropOverlay } from './crop-overlay.tsx';
import { Magnifier } from './magnifier.tsx';

interface CropCanvasProps {
  size: Size;
  crop: Crop;
  task: CropTask;
  selectedId: string | null;
  onSelect(boxId: string | null): void;
  onChange(crop: Crop): void;
  /** The photo, filling its parent. */
  children: ReactNode;
}

export function CropCanvas({
  size,
  crop,
  task,
  selectedId,
  onSelect,
  onChange,
  children,
}: CropCanvasProps): ReactElement {
  const viewport = useViewport(rotateSize(size, crop.rotation), useIsShortPhone() ? space.md : space.xl);
  const { frame, stage } = viewport;
  const [held, setHeld] = useState<{ grip: Grip; crop: Crop } | null>(null);
  const boxing = task === 'boxes';
  const shown = held?.crop ?? asShown(crop);
  const handles = boxing ? boxHandles(shown, selectedId) : pageHandles(shown);

  function beginDrag(start: Point): Drag {
    const canDraw = boxing && crop.boxes.length < MAX.boxesPerPhoto;
    const grip: Grip | null =
      gripAt(start, frame, boxing ? shown.boxes : [], handles) ?? (canDraw ? { kind: 'new-box', id: newId() } : null);
    if (!grip) return { move: viewport.beginPan(start) };
    let latest = shown;
    setHeld({ grip, crop: latest });
    return {
      move(at) {
        latest = dragged(shown, grip, shareAt(frame, start), shareAt(frame, at), frame) ?? latest;
        setHeld({ grip, crop: latest });
      },
      end(_, tapped) {
        setHeld(null);
        if (grip.kind === 'box') onSelect(tapped && grip.id === selectedId ? null : grip.id);
        if (grip.kind === 'new-box') onSelect(null);
        if (latest !== shown) onChange(asStored(latest));
      },
      cancel: () => setHeld(null),
    };
  }

  const renderPhoto = (into: Frame): ReactElement => (
    <Framed frame={into} size={size} rotation={crop.rotation}>
      {children}
    </Framed>
  );
  return (
    <Stage viewport={viewport} beginDrag={beginDrag}>
      {renderPhoto(frame)}
      <CropOverlay {...{ stage, frame, handles, selectedId }} crop={shown} outlined={!boxing || !isUncropped(crop)} />
      {held?.grip.kind === 'page-corner' && (
        <Magnifier {...{ stage, frame, renderPhoto }} corners={shown.corners} held={held.grip.corner} />
      )}
    </Stage>
  );
}
