import { heightOf, widthOf } from '../ocr/index.ts';
import { type Blob, forEachPixel, toneOf } from './blobs.ts';
import { indexByPlace } from './neighbours.ts';
import { grow } from './rects.ts';

const GRID = 4;

/** How a blob's darkness is spread over its bounds. */
function imprintOf(blob: Blob): Float32Array {
  const shares = new Float32Array(GRID * GRID);
  const [width, height] = [widthOf(blob), heightOf(blob)];
  let mass = 0;
  forEachPixel(blob, (x, y, at) => {
    const darkness = 255 - blob.source.data[at]!;
    const across = ((GRID - 1) * (x + 0.5 - blob.left)) / width;
    const down = ((GRID - 1) * (y + 0.5 - blob.top)) / height;
    const [cell, right, below] = [(down | 0) * GRID + (across | 0), across % 1, down % 1];
    shares[cell]! += darkness * (1 - right) * (1 - below);
    shares[cell + 1]! += darkness * right * (1 - below);
    shares[cell + GRID]! += darkness * (1 - right) * below;
    shares[cell + GRID + 1]! += darkness * right * below;
    mass += darkness;
  });
  return shares.map((share) => share / mass);
}

/**
 * The blobs that the ink network took for handwriting, but that are as regular as only print is: they are the
 * twin of a printed character, or stand in a printed word with exactly its height, level and weight of line.
 */
export function reclaimPrint(print: readonly Blob[], written: readonly Blob[], textHeightPx: number): Set<Blob> {
  const imprints = new Map<Blob, Float32Array>();
  const imprint = (blob: Blob): Float32Array => imprints.get(blob) ?? imprints.set(blob, imprintOf(blob)).get(blob)!;
  const isClose = (a: number, b: number, share: number): boolean => Math.abs(a - b) <= Math.max(1, share * a);
  const isSameInk = (a: Blob, b: Blob): boolean => isClose(toneOf(a), toneOf(b), 0.12);

  const isTwin = (a: Blob, b: Blob): boolean =>
    isClose(widthOf(a), widthOf(b), 0.06) &&
    isClose(heightOf(a), heightOf(b), 0.04) &&
    isClose(a.pixels.length, b.pixels.length, 0.15) &&
    isSameInk(a, b) &&
    imprint(a).reduce((total, share, cell) => total + Math.abs(share - imprint(b)[cell]!), 0) < 0.09;
  const isInStep = (a: Blob, b: Blob): boolean =>
    isClose(heightOf(a), heightOf(b), 0.05) &&
    Math.abs(a.bottom - b.bottom) <= Math.max(1, 0.07 * heightOf(a)) &&
    isClose(a.pixels.length / widthOf(a), b.pixels.length / widthOf(b), 0.35) &&
    isSameInk(a, b);

  const isCharacter = (blob: Blob): boolean => Math.max(widthOf(blob), heightOf(blob)) > 0.4 * textHeightPx;
  const bySize = indexByPlace(
    print.filter(isCharacter).map((blob) => ({ ...sizeAsPlace(blob), blob })),
    4,
  );
  const near = indexByPlace([...print, ...written], 2 * textHeightPx);
  const doubtful = new Set(written);
  const reclaimed = new Set<Blob>();
  const candidates = written.filter(isCharacter);
  for (const blob of [...candidates, ...candidates.toReversed()]) {
    if (reclaimed.has(blob)) continue;
    const beside = near(grow(blob, 0.5 * heightOf(blob), 0)).filter((other) => !doubtful.has(other));
    // One stroke is much like another, whoever drew it.
    const isStroke = widthOf(blob) < 0.25 * heightOf(blob) || heightOf(blob) < 0.25 * widthOf(blob);
    const twins = isStroke ? [] : bySize(grow(sizeAsPlace(blob), 0.06 * textHeightPx + 1));
    if (twins.some((twin) => isTwin(twin.blob, blob)) || (!isStroke && beside.some((other) => isInStep(other, blob)))) {
      reclaimed.add(blob);
      doubtful.delete(blob);
    }
  }
  return reclaimed;
}

function sizeAsPlace(blob: Blob): Pick<Blob, 'left' | 'top' | 'right' | 'bottom'> {
  return { left: widthOf(blob), top: heightOf(blob), right: widthOf(blob) + 1, bottom: heightOf(blob) + 1 };
}
