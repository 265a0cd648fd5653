import type { Point, Size } from '@notebook/domain';
import { findBlobs } from '../image/blobs.ts';
import { type Raster, whitePaper } from '../image/raster.ts';
import type { Rect } from '../image/rects.ts';
import { cheapest, percentile, sum } from '../lists.ts';
import type { Layers, Maps } from './types.ts';

/** The middle of one band of a line map, in the page's pixels. */
export interface Band {
  spine: Point[];
  /** The height of the writing that it runs through. */
  heightPx: number;
}

/** A band is followed while it is this likely, and kept if it is somewhere more likely than not. */
const FAINT = 70;
const PLAIN = 128;
/** The height of a line's characters, in thicknesses of the band that marks it. */
export const BANDS_PER_CHARACTER = 2;

type Crest = Point & { thickness: number; peak: number };

/** Where a spine lies at `x`. Past its ends it is level. */
export function spineAt(spine: readonly Point[], x: number): number {
  const after = spine.findIndex((point) => point.x >= x);
  if (after <= 0) return spine.at(after)!.y;
  const [from, to] = [spine[after - 1]!, spine[after]!];
  return from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x);
}

/** The bands that one column of the map crosses. Two that touch are parted at the dip between them. */
function crestsAt({ data, width, height }: Raster, x: number): Crest[] {
  const crests: Crest[] = [];
  let [mass, moment, peak] = [0, 0, 0];
  for (let y = 0; y <= height; y++) {
    const value = data[y * width + x] ?? 0;
    const isDip = value < 0.75 * peak && value < data[(y + 1) * width + x]!;
    if (value >= FAINT && !isDip) {
      mass += value;
      moment += value * (y + 0.5);
      peak = Math.max(peak, value);
    } else if (mass > 0) {
      crests.push({ x, y: moment / mass, thickness: mass / peak, peak });
      mass = moment = peak = 0;
    }
  }
  return crests;
}

/** Follows each band from left to right, over gaps narrower than half a character. */
export function findBands(map: Raster, { even: page, textHeightPx }: Layers): Band[] {
  const [across, down] = [page.width / map.width, page.height / map.height];
  const em = Math.max(2, Math.round(textHeightPx / down));
  const tracks: Crest[][] = [];
  let open: Crest[][] = [];
  for (let x = 0; x < map.width; x++) {
    open = open.filter((track) => x - track.at(-1)!.x <= 1 + 0.4 * em);
    for (const crest of crestsAt(map, x)) {
      const followed = cheapest(open, (track) => {
        const step = Math.abs(track.at(-1)!.y - crest.y);
        return track.at(-1)!.x < x && step < Math.max(0.4 * em, crest.thickness / 2) ? step : Infinity;
      });
      if (followed) followed.push(crest);
      else open.push(tracks[tracks.push([crest]) - 1]!);
    }
  }
  return tracks.flatMap((track) => {
    if (track.every(({ peak }) => peak < PLAIN)) return [];
    const [left, length] = [track[0]!.x, track.at(-1)!.x + 1 - track[0]!.x];
    const steps = Math.ceil(length / (2 * em));
    const spine = Array.from({ length: steps + 1 }, (_, step) => {
      const at = Math.round((step / steps) * (track.length - 1));
      const near = track.slice(Math.max(0, at - em), at + em + 1);
      return { x: (left + (length * step) / steps) * across, y: (sum(near, ({ y }) => y) / near.length) * down };
    });
    const heightsPx = track.map(({ thickness }) => thickness * down * BANDS_PER_CHARACTER);
    return { spine, heightPx: Math.max(0.6 * textHeightPx, percentile(heightsPx, 0.5)) };
  });
}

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
