import type { Box } from '../geometry.ts';
import { type GreyGrid, quantileOf, withoutMarks } from './grid.ts';

export type PhotoFlaw = 'too-dark' | 'blank' | 'blurred';

const TILES_ACROSS = 5;
const TILES_TRIED = 4;
/** Below this a camera gives mostly noise, so no detail is measured against less. */
const DARKEST_PAPER = 40;
/** Readable photos have 0.3 and more, and 0.1 at a seventh of the light. A blur of 6 px in 2000 leaves 0.03. */
const LEAST_DETAIL = 0.06;
const NOISE_QUARTILES = 6;
const FAINTEST_MARK = 4;

/** How sharply the sharpest edges bend, beyond the noise, as a share of the paper's brightness. */
function detailOf({ data, width }: GreyGrid): number {
  const bend = (at: number, step: number): number => Math.abs(data[at - step]! + data[at + step]! - 2 * data[at]!);
  const isAtSide = (at: number): boolean => (at + 1) % width < 2;
  const sharpest = (at: number): number => Math.min(255, Math.max(bend(at, width), isAtSide(at) ? 0 : bend(at, 1)));
  const bendAt = (share: number): number => quantileOf(data.length - 2 * width, share, (at) => sharpest(at + width));
  const paper = quantileOf(data.length, 0.9, (at) => data[at]!);
  return (bendAt(0.998) - NOISE_QUARTILES * bendAt(0.25)) / Math.max(paper, DARKEST_PAPER);
}

/** Why nothing could be read on a photo, if so. `zoom` shows a part closely; it is asked for those with most marks. */
export async function flawOf(grid: GreyGrid, zoom: (part: Box) => Promise<GreyGrid>): Promise<PhotoFlaw | null> {
  const { data, width, height } = grid;
  const marks = withoutMarks(grid).data.map((surface, at) => surface - data[at]!);
  const side = 1 / TILES_ACROSS;
  const tiles = Array.from({ length: TILES_ACROSS ** 2 }, (_, index) => ({
    part: { x: (index % TILES_ACROSS) * side, y: Math.floor(index / TILES_ACROSS) * side, width: side, height: side },
    ink: 0,
  }));
  marks.forEach((depth, at) => {
    const [column, row] = [(at % width) / width, at / width / height].map((share) => Math.floor(share * TILES_ACROSS));
    tiles[row! * TILES_ACROSS + column!]!.ink += depth ** 2;
  });
  for (const { part } of tiles.sort((a, b) => b.ink - a.ink).slice(0, TILES_TRIED)) {
    if (detailOf(await zoom(part)) >= LEAST_DETAIL) return null;
  }
  if (quantileOf(data.length, 0.95, (at) => data[at]!) < DARKEST_PAPER) return 'too-dark';
  return quantileOf(data.length, 0.995, (at) => marks[at]!) < FAINTEST_MARK ? 'blank' : 'blurred';
}
