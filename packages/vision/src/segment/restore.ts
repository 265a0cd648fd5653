import type { Raster } from '../image/raster.ts';
import { LocalColour } from './local-colour.ts';
import { HANDWRITING, HIGHLIGHTER, LIKELY, PRINT, type Reading } from './network.ts';
import { ramp, resize } from '../image/plane.ts';

const UNLIKELY = 40;
/** Blur, sharpening and JPEG spread a pen stroke this far, at the network's scale. */
const HALO_PX = 2;
const PAPER_CELL_PX = 8;
const PRINT_CELL_PX = 16;
const USUAL_PRINT_DARKNESS = 170;
const NEARLY_WHITE = 243;

/** The network's answer with each pen stroke widened to take in its halo. */
function withHalo({ data, width, height }: Raster): Raster {
  const widened = new Uint8Array(data);
  for (let y = 0, at = HANDWRITING; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const written = data[at]!;
      if (written <= UNLIKELY) continue;
      for (let row = Math.max(0, y - HALO_PX); row <= Math.min(height - 1, y + HALO_PX); row++) {
        const last = (row * width + Math.min(width - 1, x + HALO_PX)) * 3 + HANDWRITING;
        for (let near = (row * width + Math.max(0, x - HALO_PX)) * 3 + HANDWRITING; near <= last; near += 3) {
          if (widened[near]! < written) widened[near] = written;
        }
      }
    }
  }
  return { data: widened, width, height, channels: 3 };
}

/** What lies under the pen: the tint of the paper, and the colour of the print. One pixel in six is enough. */
function surroundings({ data, width, height }: Raster, ink: Uint8Array): { paper: LocalColour; print: LocalColour } {
  const paper = new LocalColour(width, height, PAPER_CELL_PX);
  const print = new LocalColour(width, height, PRINT_CELL_PX);
  const [across, down] = [HALO_PX * 3, HALO_PX * width * 3];
  for (let y = HALO_PX; y < height - HALO_PX; y += 2) {
    for (let x = HALO_PX + (y % 3); x < width - HALO_PX; x += 3) {
      const at = (y * width + x) * 3;
      if (ink[at + HANDWRITING]! > UNLIKELY || ink[at + HIGHLIGHTER]! > LIKELY) continue;
      const here = at + PRINT;
      const nearby = ink[here]! + ink[here - across]! + ink[here + across]! + ink[here - down]! + ink[here + down]!;
      if (ink[here]! > 230 && data[at + 1]! < 190) print.add(x, y, data, at);
      else if (nearby < LIKELY) paper.add(x, y, data, at);
    }
  }
  paper.settle(3, 0);
  print.settle(3, USUAL_PRINT_DARKNESS);
  return { paper, print };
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
export async function splitLayers(even: Raster, reading: Reading): Promise<{ blank: Raster; handwriting: Raster }> {
  const { data: light, width, height } = even;
  const halo = withHalo(reading.ink);
  const resized = resize(halo, width, height, 'linear');
  const { paper, print } = surroundings(reading.page, halo.data);
  const tints = tintShares(paper);
  const ink = (await resized).data;
  const [scaleX, scaleY] = [reading.page.width / width, reading.page.height / height];
  const blank = new Uint8Array(light.length).fill(255);
  const handwriting = new Uint8Array(light.length).fill(255);

  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at += 3) {
      const darkest = Math.min(light[at]!, light[at + 1]!, light[at + 2]!);
      if (darkest > NEARLY_WHITE) continue;
      const printed = ink[at + PRINT]!;
      const paperAt = paper.at(x * scaleX, y * scaleY);
      const tint = tints[paperAt / 4]!;
      const isPrint = ramp(printed, 100, 130);
      const erased = ramp(ink[at + HANDWRITING]! - printed, 0, 50) * (1 - isPrint);
      const unwidenedAt = (Math.floor((y + 0.5) * scaleY) * halo.width + Math.floor((x + 0.5) * scaleX)) * 3;
      const crossed = ramp(reading.ink.data[unwidenedAt + HANDWRITING]!, 110, 190) * isPrint;
      const highlighted = ramp(ink[at + HIGHLIGHTER]!, 90, 160);
      const visible = Math.max(tint, ramp(printed, 10, 70), ramp(255 - darkest, 50, 85));
      const lightest = Math.max(light[at]!, light[at + 1]!, light[at + 2]!);

      // Under a pen stroke, print has the colour of the print nearby, and is no darker than what the photo shows.
      const printAt = print.at(x * scaleX, y * scaleY);
      let strength = 1.15;
      for (let c = 0; crossed && c < 3; c++) {
        strength = Math.min(strength, (265 - light[at + c]!) / (print.cells[printAt + c]! + 10));
      }
      for (let c = 0; c < 3; c++) {
        // A highlighter lets one channel through untouched.
        const seen = 255 - light[at + c]! - (lightest - light[at + c]!) * highlighted;
        const kept = seen * visible * (1 - crossed) + print.cells[printAt + c]! * strength * crossed;
        blank[at + c] = 255.5 - Math.min(255, kept * (1 - erased) + paper.cells[paperAt + c]! * tint * erased);
        handwriting[at + c] = 255.5 - seen * Math.max(erased, crossed);
      }
    }
  }
  return { blank: { ...even, data: blank }, handwriting: { ...even, data: handwriting } };
}
