import { type Blob, darknessOf, forEachPixel, piecesOf } from '../layout/blobs.ts';
import { cheapest, splitWhere, sum, without } from '../layout/lists.ts';
import { byLeft, centredIn, centreX, centreY, grow, overlapX, overlapY, unite } from '../layout/rects.ts';
import { isRule, withoutRule } from '../layout/rules.ts';
import { heightOf, type Rect, widthOf } from '../ocr/index.ts';
import type { Desk } from './desk.ts';
import type { Slot } from './slots.ts';

/** Parts a blob that runs through two lines where it is thinnest, near the middle between them. */
function parted(blob: Blob, slot: Slot, rival: Rect): Blob[] {
  const [upper, lower] = [Math.min(centreY(slot), centreY(rival)), Math.max(centreY(slot), centreY(rival))];
  if (blob.top > upper || blob.bottom < lower || heightOf(blob) < 1.3 * (lower - upper)) return [blob];
  const widths = new Map<number, number>();
  forEachPixel(blob, (_, y) => widths.set(y, (widths.get(y) ?? 0) + 1));
  const cut = cheapest(widths.keys(), (y) => widths.get(y)! + 0.4 * Math.abs(y - (upper + lower) / 2))!;
  return [...piecesOf(blob, (_, y) => y < cut), ...piecesOf(blob, (_, y) => y >= cut)];
}

/** A stroke that runs far above or below the line is cut off where this line's writing could end. */
function clipped(blob: Blob, slot: Slot): Blob[] {
  const reach = grow(slot, 0, (slot.takesFraction ? 2.2 : 1.6) * slot.textHeightPx);
  if (blob.top > reach.top && blob.bottom < reach.bottom) return [blob];
  const kept = grow(slot, 0, 0.75 * slot.textHeightPx);
  const [top, bottom] = [
    blob.top > reach.top ? blob.top : kept.top,
    blob.bottom < reach.bottom ? blob.bottom : kept.bottom,
  ];
  return piecesOf(blob, (_, y) => y >= top && y < bottom);
}

/** The ink about a slot that is nearer to it than to the slots above and below. */
function inkAbout(slot: Slot, { looseNear, slotsNear }: Desk): Blob[] {
  const { textHeightPx } = slot;
  const rivals = slotsNear(grow(slot, 0, 2.5 * textHeightPx)).filter(
    (other) => Math.abs(centreY(other) - centreY(slot)) > textHeightPx,
  );
  // A third bar on an equals sign is the top of a 7 or a 5.
  const bars =
    slot.lead?.text === '='
      ? slot.lead.blobs.toSorted((a, b) => Math.abs(centreY(a) - centreY(slot)) - Math.abs(centreY(b) - centreY(slot)))
      : [];
  let blobs = [...looseNear(grow(slot, textHeightPx, 1.5 * textHeightPx)), ...bars.slice(2)];
  // A ring drawn round a sum ends where an answer would start.
  if (slot.lead && bars.length === 0) blobs = blobs.filter((blob) => blob.left > slot.left - 1.5 * textHeightPx);
  for (const rival of rivals) {
    const isRivals = (blob: Blob): boolean =>
      Math.abs(centreY(blob) - centreY(rival)) < Math.abs(centreY(blob) - centreY(slot));
    blobs = blobs.flatMap((blob) =>
      overlapX(blob, rival) > 0 ? parted(blob, slot, rival).filter((piece) => !isRivals(piece)) : [blob],
    );
  }
  return blobs
    .flatMap((blob) => withoutRule(blob, (slot.takesFraction || slot.lead ? 4 : 2.2) * textHeightPx))
    .flatMap((blob) => clipped(blob, slot))
    .filter((blob) => slot.takesFraction || !isRule(blob, 1.3 * textHeightPx));
}

/** The strokes of the answer in a slot, without the notes, specks and show-through around it. */
export function inkIn(slot: Slot, desk: Desk): Blob[] {
  const { textHeightPx } = slot;
  const near = inkAbout(slot, desk);
  const strokes = near.filter((blob) => {
    if (Math.max(heightOf(blob), widthOf(blob)) < 0.3 * textHeightPx) return false;
    const isLevel =
      overlapY(blob, slot) >
      (slot.lead && slot.takesFraction ? 0.15 : 0.3) * Math.min(heightOf(blob), 1.3 * heightOf(slot));
    return (
      isLevel && overlapX(blob, slot) > (slot.bounds === 'open' ? 0.5 : 0.3) * Math.min(widthOf(blob), widthOf(slot))
    );
  });
  const heaviest = Math.max(...strokes.map(({ pixels }) => pixels.length));
  const darkest = Math.max(...strokes.map(darknessOf));
  let main = strokes
    .filter((blob) => darknessOf(blob) > 0.36 * darkest && blob.pixels.length > 0.012 * heaviest)
    .sort(byLeft);
  if (slot.bounds === 'open') {
    const isApart = (run: Blob[], next: Blob): boolean => {
      const gap = { ...unite([...run, next]), left: unite(run).right, right: next.left };
      // The dots before a remainder.
      const dots = centredIn(gap, near).filter((blob) => darknessOf(blob) > 0.5 * darkest).length;
      return widthOf(gap) > (dots > 1 ? 1.3 + 0.6 * dots : 1.3) * Math.max(textHeightPx, heightOf(unite(run)));
    };
    main = splitWhere(main, isApart)[0] ?? [];
    if (main[0] && main[0].left - slot.lead!.right > (slot.lead!.text === '=' ? 4 : 2) * textHeightPx) return [];
  }
  if (main.length === 0) return [];
  const thicknessPx =
    sum(main, ({ pixels }) => pixels.length) / sum(main, (blob) => 1.5 * (widthOf(blob) + heightOf(blob)));
  // Dots, the bar of a 5, and small zeros that climb off the line.
  const reach = grow(unite(main), 0.7 * textHeightPx, 0.2 * textHeightPx);
  const crumbs = centredIn(reach, without(near, main)).filter(
    (blob) =>
      overlapY(blob, reach) > 0.75 * heightOf(blob) &&
      centreX(blob) > slot.left &&
      centreX(blob) < slot.right &&
      darknessOf(blob) > 0.3 * darkest &&
      blob.pixels.length > 0.25 * thicknessPx ** 2,
  );
  return [...main, ...crumbs];
}
