import type { Point } from '@notebook/domain';
import { type Blob, forEachPixel } from '../image/blobs.ts';
import { centreX, centreY, heightOf, unite, widthOf } from '../image/rects.ts';
import { cheapest, sum } from '../lists.ts';
import { MARK_KINDS, type Maps, type Mark } from './types.ts';

/** How likely the network finds each kind of mark along a stroke. */
function votesOn(stroke: Blob, maps: Maps): { kind: Mark['kind']; share: number }[] {
  return MARK_KINDS.map((kind) => {
    const { data, width, height } = maps[kind];
    const [across, down] = [width / stroke.source.width, height / stroke.source.height];
    let total = 0;
    forEachPixel(stroke, (x, y) => {
      total += data[((y * down) | 0) * width + ((x * across) | 0)]!;
    });
    return { kind, share: total / 255 / stroke.pixels.length };
  });
}

function anchorOf(stroke: Blob, kind: Mark['kind'], textHeightPx: number): Point {
  if (kind !== 'tick') return { x: centreX(stroke), y: centreY(stroke) };
  const corner = stroke.pixels.reduce((lowest, at) => Math.max(lowest, at));
  return { x: corner % stroke.source.width, y: Math.max(centreY(stroke), stroke.bottom - textHeightPx / 2) };
}

/** Sorts the marker's strokes into ticks, crosses and loops, and the rest, which may be writing. */
export function findMarks(strokes: readonly Blob[], maps: Maps, textHeightPx: number): { marks: Mark[]; rest: Blob[] } {
  const marks: Mark[] = [];
  const rest = strokes.filter((stroke) => {
    const votes = votesOn(stroke, maps);
    if (sum(votes, ({ share }) => share) < 0.4) return true;
    const { kind } = cheapest(votes, ({ share }) => -share)!;
    if (Math.max(widthOf(stroke), heightOf(stroke)) > 0.7 * textHeightPx)
      marks.push({ ...unite([stroke]), kind, anchor: anchorOf(stroke, kind, textHeightPx) });
    return false;
  });
  return { marks, rest };
}
