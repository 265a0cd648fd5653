import { whitePaper } from '../image/blobs.ts';
import { colourAt, forEachInkedRun } from '../image/packed.ts';
import { ramp } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { LocalColour } from './local-colour.ts';
import { HANDWRITING, HIGHLIGHTER, LIKELY, type Look, NEARLY_WHITE, PRINT } from './network.ts';
import type { Layers } from './types.ts';

const UNLIKELY = 40;
const SURE = 230;
/** Blur, sharpening and JPEG spread a pen stroke this far, at the network's scale. */
const HALO_PX = 2;
/** A mark no darker than this is show-through or grime, unless the network takes it for print. */
const FAINT = 50;
const PAPER_CELL_PX = 8;
const PRINT_CELL_PX = 16;
const USUAL_PRINT_DARKNESS = 170;

/** The network's answer with each pen stroke widened to take in its halo. */
function withHalo({ ink, inked }: Look): Raster {
  const { data, width } = ink;
  const widened = new Uint8Array(data);
  for (let i = 0; i < inked.length; i++) {
    const at = inked[i]!;
    const written = data[at * 3 + HANDWRITING]!;
    if (written <= UNLIKELY) continue;
    for (let middle = at - HALO_PX * width; middle <= at + HALO_PX * width; middle += width) {
      const end = Math.min(data.length, (middle + HALO_PX + 1) * 3);
      for (let near = Math.max(0, middle - HALO_PX) * 3 + HANDWRITING; near < end; near += 3) {
        if (widened[near]! < written) widened[near] = written;
      }
    }
  }
  return { ...ink, data: widened };
}

/** What lies under the pen: the tint of the paper, and the colour of the print. One pixel in six is enough. */
function surroundings({ data, width, height }: Raster, ink: Uint8Array): { paper: LocalColour; press: LocalColour } {
  const paper = new LocalColour(width, height, PAPER_CELL_PX);
  const press = new LocalColour(width, height, PRINT_CELL_PX);
  const [across, down] = [HALO_PX * 3, HALO_PX * width * 3];
  for (let y = HALO_PX; y < height - HALO_PX; y += 2) {
    for (let x = HALO_PX + (y % 3); x < width - HALO_PX; x += 3) {
      const at = (y * width + x) * 3;
      if (ink[at + HANDWRITING]! > UNLIKELY || ink[at + HIGHLIGHTER]! > LIKELY) continue;
      const here = at + PRINT;
      const nearby = ink[here]! + ink[here - across]! + ink[here + across]! + ink[here - down]! + ink[here + down]!;
      if (ink[here]! > SURE && data[at + 1]! < 190) press.add(x, y, data, at);
      else if (nearby < LIKELY) paper.add(x, y, data, at);
    }
  }
  paper.settle(3, 0);
  press.settle(3, USUAL_PRINT_DARKNESS);
  return { paper, press };
}

/** For each cell, how far its paper is a printed tint to keep rather than shadow and grime to whiten. */
function tintShares({ cells }: LocalColour): Float32Array {
  const shares = new Float32Array(cells.length / 4);
  for (let i = 0; i < cells.length; i += 4) {
    const darkest = Math.max(cells[i]!, cells[i + 1]!, cells[i + 2]!);
    const colourfulness = darkest - Math.min(cells[i]!, cells[i + 1]!, cells[i + 2]!);
    shares[i / 4] = ramp(darkest + colourfulness, 36, 60);
  }
  return shares;
}

/** Splits the full-size page. Kept print has the photo's own pixels, so it loses no detail to the network's scale. */
export function splitLayers(even: Raster, look: Look, textHeightPx: number): Layers {
  const { data: light, width, height } = even;
  const halo = withHalo(look);
  const { paper, press } = surroundings(look.page, halo.data);
  const tints = tintShares(paper);
  const scaleX = halo.width / width;
  const scaleY = halo.height / height;
  // libvips moves an enlargement by half a pixel.
  const [originX, originY] = [scaleX > 1 ? 0 : 0.5, scaleY > 1 ? 0 : 0.5];
  const blank = new Uint8Array(light.length).fill(255);
  const [print, pupil, marker] = [whitePaper(width, height), whitePaper(width, height), whitePaper(width, height)];

  /** The general case, where print, pen, highlighter and tint meet. */
  function blend(column: number, row: number, nearest: number, darkest: number): void {
    const pixel = row * width + column;
    const x = (column + 0.5) * scaleX;
    const y = (row + 0.5) * scaleY;
    const at = pixel * 3;
    const paperAt = paper.at(x, y);
    const tint = tints[paperAt >> 2]!;
    const answer = colourAt(halo, x - originX, y - originY);
    const printed = (answer >> (8 * PRINT)) & 255;
    const isPrint = ramp(printed, 100, 130);
    const erased = ramp(((answer >> (8 * HANDWRITING)) & 255) - printed, 0, 50) * (1 - isPrint);
    const crossed = ramp(look.ink.data[nearest * 3 + HANDWRITING]!, 110, 190) * isPrint;
    const highlighted = ramp((answer >> (8 * HIGHLIGHTER)) & 255, 90, 160);
    const visible = Math.max(tint, ramp(printed, 10, 70), ramp(255 - darkest, FAINT, FAINT + 35));
    const lightest = Math.max(light[at]!, light[at + 1]!, light[at + 2]!);

    // Under a pen stroke, print has the colour of the print nearby, and is no darker than what the photo shows.
    const pressAt = press.at(x, y);
    let strength = 1.15;
    for (let c = 0; crossed && c < 3; c++) {
      strength = Math.min(strength, (265 - light[at + c]!) / (press.cells[pressAt + c]! + 10));
    }
    for (let c = 0; c < 3; c++) {
      // A highlighter lets one channel through untouched.
      const seen = 255 - light[at + c]! - (lightest - light[at + c]!) * highlighted;
      const kept = seen * visible * (1 - crossed) + press.cells[pressAt + c]! * strength * crossed;
      blank[at + c] = 255.5 - Math.min(255, kept * (1 - erased) + paper.cells[paperAt + c]! * tint * erased);
    }
    print.data[pixel] = Math.min(blank[at]!, blank[at + 1]!, blank[at + 2]!);
    const written = (255 - darkest - (lightest - darkest) * highlighted) * Math.max(erased, crossed);
    (look.byMarker[nearest]! < LIKELY ? pupil : marker).data[pixel] = 255.5 - written;
  }

  const rough = halo.data;
  const columns = Int32Array.from({ length: width }, (_, x) => (x + 0.5) * scaleX);
  forEachInkedRun(even, (y, left, right) => {
    const row = ((y + 0.5) * scaleY) | 0;
    for (let x = left, pixel = y * width + x, at = pixel * 3; x < right; x++, pixel++, at += 3) {
      const darkest = Math.min(light[at]!, light[at + 1]!, light[at + 2]!);
      if (darkest > NEARLY_WHITE) continue;
      const nearest = row * halo.width + columns[x]!;
      const printed = rough[nearest * 3 + PRINT]!;
      const written = rough[nearest * 3 + HANDWRITING]!;
      const highlighted = rough[nearest * 3 + HIGHLIGHTER]!;
      if (printed - written - highlighted > SURE) {
        for (let i = at; i < at + 3; i++) blank[i] = light[i]!;
        print.data[pixel] = darkest;
        continue;
      }
      const isOnWhite = printed + highlighted < 5 && !tints[paper.at(columns[x]!, row) >> 2];
      if (isOnWhite && written > SURE) (look.byMarker[nearest]! < LIKELY ? pupil : marker).data[pixel] = darkest;
      else if (!isOnWhite || written > UNLIKELY || 255 - darkest > FAINT) {
        blend(x, y, nearest, darkest);
      }
    }
  });
  return { even, blank: { ...even, data: blank }, print, pupil, marker, textHeightPx };
}
