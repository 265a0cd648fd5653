import { heightOf, widthOf } from '../ocr/index.ts';
import { type Blob, massOf, piecesOf } from './blobs.ts';
import { percentile, without } from './lists.ts';
import { indexByPlace } from './neighbours.ts';
import { isInside, outlineIn } from './outlines.ts';
import type { PageInk } from './page-ink.ts';
import { centredIn, centreX, centreY, grow, overlapX, overlapY, unite } from './rects.ts';
import type { Glyph } from './types.ts';

/** Below this, the rays cannot tell a ring from a 6 or an 8. */
const SMALLEST_PX = 20;

/**
 * Finds the rings and boxes that are there to be filled in, in either layer, and gives what they hold to the pupil.
 * A frame differs from a 口, an O or a ① in being larger than the print beside it, or in holding handwriting.
 */
export function takeFrames(ink: PageInk): { frames: Glyph[]; ink: PageInk } {
  const { textHeightPx } = ink;
  const [wholeNear, printNear, pupilNear] = [ink.whole, ink.print, ink.pupil].map((blobs) =>
    indexByPlace(blobs, 2 * textHeightPx),
  );
  // A faint ring falls into arcs, which the sign inside it brings together.
  const aroundSigns = ink.pupil
    .filter((blob) => widthOf(blob) > 0.35 * textHeightPx && heightOf(blob) < 1.5 * textHeightPx)
    .map((blob) => unite(wholeNear!(grow(blob, 0.15 * textHeightPx))));

  const frames: Glyph[] = [];
  let { print, pupil } = ink;
  for (const place of new Set([...ink.whole, ...ink.print, ...aroundSigns])) {
    const [width, height] = [widthOf(place), heightOf(place)];
    const isSized =
      Math.min(width, height) > 0.68 * textHeightPx &&
      height < 4 * textHeightPx &&
      width < 4 * height &&
      width > 0.7 * height;
    const outline = isSized && centredIn(place, frames).length === 0 && outlineIn(place, ink.page);
    if (!outline) continue;

    const side = heightOf(outline);
    const inner = (blobs: Blob[]): Blob[] =>
      blobs
        .flatMap((blob) => piecesOf(blob, isInside(outline, -outline.depthPx), ink.page))
        .filter(({ pixels }) => pixels.length > 0.2 * side);
    const content = inner(wholeNear!(outline));
    const beside = printNear!(grow(outline, 3 * side, 0)).filter(
      (blob) =>
        heightOf(blob) > 0.3 * side &&
        (centreX(blob) < outline.left || centreX(blob) > outline.right) &&
        !(Math.min(widthOf(blob), heightOf(blob)) > 0.9 * side && outlineIn(blob, ink.page)),
    );
    const neighbourPx =
      percentile(
        beside.map(heightOf).filter((px) => px > 0.66 * textHeightPx),
        0.75,
      ) || textHeightPx;
    const close = beside.filter((blob) => overlapX(blob, outline) > -side);
    const [isLed, isFollowed] = [
      close.some((blob) => blob.left < outline.left),
      close.some((blob) => blob.right > outline.right),
    ];
    const isPrinted = massOf(centredIn(outline, printNear!(outline))) > 2.5 * side;
    const isWrittenIn = massOf(inner(pupilNear!(outline))) > Math.max(0.4 * side, 0.4 * massOf(content));
    const isInSum =
      content.length > 0 &&
      (isLed || outline.kind === 'box') &&
      close.length > 0 &&
      close.every((blob) => widthOf(blob) < 0.75 * side && heightOf(blob) < 1.08 * side);
    const isCapital = close.some(
      (blob) =>
        blob.left > outline.left &&
        blob.left - outline.right < 0.22 * side &&
        heightOf(blob) < 0.78 * side &&
        Math.abs(blob.bottom - outline.bottom) < 0.05 * side + 1,
    );
    const isLarge =
      !isCapital &&
      side > (isInSum ? 1.05 : 1.17) * neighbourPx &&
      (isLed || content.length === 0 || widthOf(outline) > 1.3 * side);
    const isTable =
      side > 2 * textHeightPx && content.some((blob) => widthOf(blob) > widthOf(outline) - 3 * outline.depthPx);
    const isPicture = isTable || massOf(content) > (side > 1.5 * textHeightPx ? 0.22 : 0.32) * widthOf(outline) * side;
    // A handwritten 0 is round too, but is empty, and has no print close on both sides.
    const isDrawn = isPrinted || (content.length > 0 && (outline.kind === 'box' ? isLarge : isLed && isFollowed));
    const mayBeDigit = side < SMALLEST_PX || (side < 1.35 * neighbourPx && widthOf(outline) < 0.92 * side);
    if (!isDrawn || isPicture || mayBeDigit || !(isWrittenIn || isLarge)) continue;

    const [isCovered, isOnRim] = [isInside(outline, 2), isInside(outline, 2 + 0.12 * side)];
    const cleared = (blobs: Blob[]): Blob[] => {
      const touching = blobs.filter((blob) => overlapX(blob, outline) > 0 && overlapY(blob, outline) > 0);
      const rest = touching.flatMap((blob) => piecesOf(blob, (x, y) => !isCovered(x, y)));
      return [
        ...without(blobs, touching),
        ...rest.filter(
          (piece) => piece.pixels.length > side / 2 && piecesOf(piece, (x, y) => !isOnRim(x, y)).length > 0,
        ),
      ];
    };
    print = cleared(print);
    // Where the network told the frame from the writing, the writing keeps the strokes that cross the frame.
    const isCleanSplit = isPrinted && massOf(inner(pupilNear!(outline))) > 0.85 * massOf(content);
    if (!isCleanSplit) pupil = [...cleared(pupil), ...content];
    frames.push({
      ...unite([outline]),
      kind: outline.kind,
      blobs: [],
      axis: centreY(outline),
      sizePx: Math.min(side, neighbourPx),
    });
  }
  return { frames, ink: { ...ink, print, pupil } };
}
