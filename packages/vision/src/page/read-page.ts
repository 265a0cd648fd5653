import type { Quad, Rotation, Stage } from '@notebook/domain';
import type { InkLayers, InkSeparator } from '../ink/layers.ts';
import { type PageLayout, type Readers, readLayout } from '../layout/index.ts';
import type { Rect } from '../ocr/index.ts';
import type { Raster } from '../raster.ts';
import { cutLayers } from './cut.ts';
import { flatten } from './flatten.ts';
import { findGutter } from './gutter.ts';
import { flatSize, levelQuad, turnQuad } from './perspective.ts';
import { findSlope } from './skew.ts';
import { findUprightTurn, readsUpright } from './upright.ts';

export interface Page {
  /** The page's corners on the photo. */
  quad: Quad;
  layers: InkLayers;
  gutter: number | null;
}

export interface ReadPage extends Page {
  /** How far the page had to be turned to stand upright. */
  turned: Rotation;
  parts: { rect: Rect; layout: PageLayout }[];
}

export interface PagePlan {
  photo: Raster;
  quad: Quad;
  /** `keep` leaves a tilt in, so that the page still lines up with the photo. */
  tilt: 'level' | 'keep';
  /** The parts of the page whose print has to be read. */
  partsOf(page: Page): Rect[];
  onStage?: ((stage: Stage) => void) | undefined;
}

/**
 * Flattens a photo, splits its ink and reads the wanted parts. It takes the page to be upright, as nearly all are,
 * and looks for another way up only if what it read makes no sense.
 */
export async function readPage(
  plan: PagePlan,
  ink: InkSeparator,
  readers: Readers,
  signal: AbortSignal,
): Promise<ReadPage> {
  const readTurned = async (turned: Rotation): Promise<ReadPage> => {
    const tilted = turnQuad(plan.quad, turned);
    const slope = plan.tilt === 'level' ? findSlope(plan.photo, tilted) : 0;
    const quad = slope ? levelQuad(tilted, flatSize(tilted, plan.photo), slope) : tilted;
    const flat = flatten(plan.photo, quad);
    plan.onStage?.('erasing');
    const layers = await ink.separate(flat, signal);
    plan.onStage?.('reading');
    const page: ReadPage = { quad, layers, gutter: findGutter(layers), turned, parts: [] };
    for (const rect of plan.partsOf(page)) {
      page.parts.push({ rect, layout: await readLayout(cutLayers(layers, rect), readers, signal) });
    }
    return page;
  };

  const page = await readTurned(0);
  if (readsUpright(page.parts.flatMap(({ layout }) => layout.lines.flatMap((line) => line.tokens)))) return page;
  const turn = await findUprightTurn(page.layers.even, page.layers.textHeightPx, readers.ocr, signal);
  return turn ? readTurned(turn) : page;
}
