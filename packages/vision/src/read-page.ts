import { type Quad, type Stage, turnPlace } from '@notebook/domain';
import { assemble } from './assemble/index.ts';
import type { Page } from './assemble/types.ts';
import { type FlatPage, flattenPage } from './flatten/index.ts';
import type { Raster } from './image/raster.ts';
import { readPrint } from './read/print/index.ts';
import type { Readers } from './read/types.ts';
import { findUprightTurn, readsUpright } from './read/upright.ts';
import { readWriting } from './read/writing/index.ts';
import { findRegions } from './segment/regions.ts';
import type { Separator } from './segment/separate.ts';
import type { Layers, Maps, Regions } from './segment/types.ts';

export type Models = Readers & { separate: Separator };

export interface Shot {
  photo: Raster;
  /** The page's corners on the photo. */
  quad: Quad;
  /** Leaves in what lies beyond the page's edges. */
  isUntrimmed?: boolean;
  /** Handwriting is then read only if the questions may have been copied by hand, since the blank must keep those. */
  isForBlank?: boolean;
  onStage?: ((stage: Stage) => void) | undefined;
}

export interface ReadPage {
  flat: FlatPage;
  layers: Layers;
  maps: Maps;
  regions: Regions;
  tree: Page;
}

/**
 * The one reading of a page that every mode uses. It takes the page to be upright, as most are, and looks for
 * another way up only if its lines run sideways or its print makes no sense.
 */
export async function readPage(shot: Shot, models: Models, signal: AbortSignal): Promise<ReadPage> {
  const [{ photo, quad, onStage }, readers] = [shot, { ...models, signal }];
  const printOn = async (flat: FlatPage) => {
    onStage?.('erasing');
    const { layers, maps } = await models.separate(shot.isUntrimmed ? { ...flat, ground: null } : flat, signal);
    onStage?.('reading');
    const regions = findRegions(layers, maps);
    return { flat, layers, maps, regions, lines: await readPrint(regions.printLines, layers, readers) };
  };

  const asTaken = await flattenPage(photo, quad);
  let print = asTaken.isSideways ? null : await printOn(asTaken);
  if (!print || !readsUpright(print.lines.flatMap(({ tokens }) => tokens))) {
    const turn = await findUprightTurn(asTaken, models.ocr);
    if (turn || !print) print = await printOn(turn ? await flattenPage(photo, turnPlace(quad, turn)) : asTaken);
  }
  const { lines, layers, regions } = print;
  const size = { width: layers.even.width, height: layers.even.height };
  const contents = { ...regions, size, textHeightPx: layers.textHeightPx, lines };
  if (shot.isForBlank) {
    const tree = assemble({ ...contents, writing: { pupil: [], marker: [] } });
    if (tree.isPrinted) return { ...print, tree };
  }
  return { ...print, tree: assemble({ ...contents, writing: await readWriting(print, readers) }) };
}
