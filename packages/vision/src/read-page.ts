import { type Quad, type Rotation, type Stage, turnPlace, WHOLE_BOX } from '@notebook/domain';
import { assemble } from './assemble/index.ts';
import type { Page } from './assemble/types.ts';
import { flattenPage } from './flatten/index.ts';
import type { FlatPage } from './flatten/types.ts';
import type { Raster } from './image/raster.ts';
import { toRect } from './image/rects.ts';
import { type PrintReaders, readPrint } from './read/print/index.ts';
import { findUprightTurn, readsUpright } from './read/upright.ts';
import { readWriting, type Writing, type WritingReaders } from './read/writing/index.ts';
import { findRegions } from './segment/regions.ts';
import type { Separator } from './segment/separate.ts';
import type { Layers, Regions } from './segment/types.ts';

export interface Models extends PrintReaders, WritingReaders {
  separate: Separator;
}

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
  regions: Regions;
  tree: Page;
}

/**
 * The one reading of a page that every mode uses. It takes the page to be upright, as most are, and looks for
 * another way up only if its lines run sideways or its print makes no sense.
 */
export async function readPage(
  { photo, quad, isUntrimmed, isForBlank, onStage }: Shot,
  models: Models,
  signal: AbortSignal,
): Promise<ReadPage> {
  const asTaken = await flattenPage(photo, quad);
  const findTurn = (): Promise<Rotation> => findUprightTurn(asTaken, models.ocr, signal);
  const readTurned = async (turned: Rotation) => {
    const flat = turned ? await flattenPage(photo, turnPlace(quad, turned)) : asTaken;
    onStage?.('erasing');
    const { layers, maps } = await models.separate(isUntrimmed ? { ...flat, ground: null } : flat, signal);
    onStage?.('reading');
    const regions = findRegions(layers, maps);
    return { flat, layers, regions, lines: await readPrint(regions.printLines, layers, models, signal) };
  };

  let print = await readTurned(asTaken.isSideways ? await findTurn() : 0);
  if (!asTaken.isSideways && !readsUpright(print.lines.flatMap(({ tokens }) => tokens))) {
    const turn = await findTurn();
    if (turn) print = await readTurned(turn);
  }
  const { lines, ...page } = print;
  const { layers, regions } = page;
  const { even, textHeightPx } = layers;
  const { figures, tables, marks } = regions;
  const size = { width: even.width, height: even.height };
  const withWriting = (writing: Writing): ReadPage => ({
    ...page,
    tree: assemble({ size, textHeightPx, lines, writing, figures, tables, marks }),
  });
  if (isForBlank) {
    const unwritten = withWriting({ pupil: [], marker: [], bounds: toRect(WHOLE_BOX, size) });
    if (unwritten.tree.isPrinted) return unwritten;
  }
  return withWriting(await readWriting(regions, lines, layers, models, signal));
}
