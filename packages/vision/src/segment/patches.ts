import type { Size } from '@notebook/domain';
import { findBlobs, whitePaper } from '../image/blobs.ts';
import type { Rect } from '../image/rects.ts';
import { cheapest } from '../lists.ts';
import type { Maps } from './types.ts';

/** A place where the network sees one of some kinds of thing. The rectangle is in the page's pixels. */
type Patch<Kind> = Rect & { kind: Kind };

/** The kinds exclude each other, so a patch is found on their sum and takes the kind that most of it shows. */
export function findPatches<Kind extends keyof Maps>(maps: Maps, kinds: readonly Kind[], page: Size): Patch<Kind>[] {
  const none = whitePaper(maps[kinds[0]!].width, maps[kinds[0]!].height);
  for (const { data } of kinds.map((kind) => maps[kind]))
    for (let at = 0; at < data.length; at++) none.data[at] = Math.max(0, none.data[at]! - data[at]!);
  const [across, down] = [page.width / none.width, page.height / none.height];
  return findBlobs(none, 128, 1).map(({ left, top, right, bottom, pixels }) => {
    const kind = cheapest(kinds, (each) => -pixels.reduce((votes, at) => votes + maps[each].data[at]!, 0))!;
    return { left: left * across, top: top * down, right: right * across, bottom: bottom * down, kind };
  });
}
