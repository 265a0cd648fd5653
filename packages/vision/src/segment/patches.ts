import type { Size } from '@notebook/domain';
import { blobOf } from '../image/blobs.ts';
import { forEachBlob } from '../image/plane.ts';
import type { Rect } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { Maps } from './types.ts';

/** A place where the network sees one of some kinds of thing. The rectangle is in the page's pixels. */
interface Patch<Kind> extends Rect {
  kind: Kind;
}

/** The kinds exclude each other, so a patch is found on their sum and takes the kind that most of it shows. */
export function findPatches<Kind extends keyof Maps>(maps: Maps, kinds: readonly Kind[], page: Size): Patch<Kind>[] {
  const grid = maps[kinds[0]!];
  const total = new Uint8ClampedArray(grid.data.length);
  for (const kind of kinds) {
    const { data } = maps[kind];
    for (let at = 0; at < total.length; at++) total[at]! += data[at]!;
  }
  const mask = new Uint8Array(total.buffer);
  for (let at = 0; at < mask.length; at++) mask[at]! >>= 7;

  const [across, down] = [page.width / grid.width, page.height / grid.height];
  const patches: Patch<Kind>[] = [];
  forEachBlob(mask, grid.width, (pixels) => {
    const cells = blobOf(pixels, grid);
    patches.push({
      left: cells.left * across,
      top: cells.top * down,
      right: cells.right * across,
      bottom: cells.bottom * down,
      kind: cheapest(kinds, (kind) => -pixels.reduce((votes, at) => votes + maps[kind].data[at]!, 0))!,
    });
  });
  return patches;
}
