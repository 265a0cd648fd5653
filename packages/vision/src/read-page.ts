import type { Quad, Rotation, Stage } from '@notebook/domain';
import { assemble, type Contents } from './assemble/index.ts';
import type { Page } from './assemble/types.ts';
import { flattenPage, turnQuad } from './flatten/index.ts';
import type { FlatPage } from './flatten/types.ts';
import type { Raster } from './image/raster.ts';
import { type PrintReaders, readPrint } from './read/print/index.ts';
import { findUprightTurn, readsUpright } from './read/upright.ts';
import { readWriting, type WritingReaders } from './read/writing/index.ts';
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
  /** Leaves tilt and curl in, so that the page still lines up with the photo. */
  inPlace?: boolean;
  onStage?: ((stage: Stage) => void) | undefined;
}

export interface ReadPage {
  flat: FlatPage;
  /** How far the page had to be turned to stand upright. */
  turned: Rotation;
  layers: Layers;
  regions: Regions;
  contents: Contents;
  tree: Page;
}

/**
 * The one reading of a page that every mode uses. It takes the page to be upright, as most are, and looks for
 * another way up only if its lines run sideways or its print makes no sense.
 */
export async function readPage(
  { photo, quad, inPlace, onStage }: Shot,
  models: Models,
  signal: AbortSignal,
): Promise<ReadPage> {
  const asTaken = await flattenPage(photo, quad, { inPlace });
  const findTurn = (): Promise<Rotation> => findUprightTurn(asTaken.even, asTaken.textHeightPx, models.ocr, signal);
  const readTurned = async (turned: Rotation) => {
    const flat = turned ? await flattenPage(photo, turnQuad(quad, turned), { inPlace }) : asTaken;
    onStage?.('erasing');
    const { layers, maps } = await models.separate(flat, signal);
    onStage?.('reading');
    const regions = findRegions(layers, maps);
    return { flat, turned, layers, regions, lines: await readPrint(regions.printLines, layers, models, signal) };
  };

  let print = await readTurned(asTaken.isSideways ? await findTurn() : 0);
  if (!asTaken.isSideways && !readsUpright(print.lines.flatMap(({ tokens }) => tokens))) {
    const turn = await findTurn();
    if (turn) print = await readTurned(turn);
  }
  const { lines, ...page } = print;
  const { layers, regions } = page;
  const contents: Contents = {
    size: { width: layers.even.width, height: layers.even.height },
    textHeightPx: layers.textHeightPx,
    lines,
    writing: await readWriting(regions, lines, layers, models, signal),
    figures: regions.figures,
    tables: regions.tables,
    marks: regions.marks,
  };
  return { ...page, contents, tree: assemble(contents) };
}
