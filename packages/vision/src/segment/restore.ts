import sharp from 'sharp';
import { forEachInkedRun, type Raster, toRaster, valueAt, whitePaper } from '../image/raster.ts';
import { ramp } from '../lists.ts';
import { HANDWRITING, HIGHLIGHTER, LIKELY, type Look, NEARLY_WHITE, PRINT } from './network.ts';
import type { Layers } from './types.ts';

const UNLIKELY = 40;
const CERTAIN = 230;
/** Blur, sharpening and JPEG spread a pen stroke this far, at the network's scale. */
const HALO_PX = 2;
/** A mark no darker than this is show-through or grime, unless the network takes it for print. */
const FAINT = 50;
const TINT = { samplePx: 3, cellPx: 8, blurCells: 1.2 };
/** Print that a pen crosses comes out from under it within this distance. */
const CROSSING_PX = 8;
const USUAL_PRINT = Uint8Array.of(60, 60, 60);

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

/** Fills `samples` with the RGBA darkness of every few pixels. Ink stays transparent. */
function samplePaper(samples: Uint8Array, { data, width, height }: Raster, ink: Uint8Array): void {
  const [across, down] = [HALO_PX * 3, HALO_PX * width * 3];
  for (let y = 0, to = 0; y < height; y += TINT.samplePx) {
    for (let at = y * width * 3; at < (y + 1) * width * 3; at += TINT.samplePx * 3, to += 4) {
      if (at < down || at + down >= ink.length || ink[at + HANDWRITING]! > UNLIKELY) continue;
      const here = at + PRINT;
      const nearby = ink[here]! + ink[here - across]! + ink[here + across]! + ink[here - down]! + ink[here + down]!;
      if (nearby + ink[at + HIGHLIGHTER]! >= LIKELY) continue;
      for (let c = 0; c < 3; c++) samples[to + c] = 255 - data[at + c]!;
      samples[to + 3] = 255;
    }
  }
}

/** The RGB darkness of the paper, coarsely. Blurring fills it in where ink lay. */
function tintOf(page: Raster, ink: Uint8Array): Promise<Raster> {
  const gridOf = (px: number) => ({ width: Math.ceil(page.width / px), height: Math.ceil(page.height / px) });
  const raw = { ...gridOf(TINT.samplePx), channels: 4 as const };
  const samples = new Uint8Array(raw.width * raw.height * 4);
  samplePaper(samples, page, ink);
  const cells = sharp(samples, { raw }).resize({ ...gridOf(TINT.cellPx), fit: 'fill', kernel: 'linear' });
  return toRaster(cells.blur(TINT.blurCells).removeAlpha(), 3);
}

/** For each cell, how far its paper is a printed tint to keep rather than shadow and grime to whiten. */
function printedShares({ data }: Raster): Float32Array {
  return new Float32Array(data.length / 3).map((_, cell) => {
    const darkest = Math.max(data[3 * cell]!, data[3 * cell + 1]!, data[3 * cell + 2]!);
    const colourfulness = darkest - Math.min(data[3 * cell]!, data[3 * cell + 1]!, data[3 * cell + 2]!);
    return ramp(darkest + colourfulness, 36, 60);
  });
}

/** The colour of the darkest print near a pixel that no pen has touched. */
function printNear({ data, width }: Raster, ink: Uint8Array, pixel: number): Uint8Array {
  let darkest = -1;
  for (let down = -CROSSING_PX; down <= CROSSING_PX; down++) {
    const end = Math.min(ink.length, (pixel + down * width + CROSSING_PX) * 3);
    for (let at = Math.max(0, pixel + down * width - CROSSING_PX + (down & 1)) * 3; at < end; at += 6) {
      if (ink[at + PRINT]! < LIKELY || ink[at + HANDWRITING]! > UNLIKELY) continue;
      if (darkest < 0 || data[at + 1]! < data[darkest + 1]!) darkest = at;
    }
  }
  return darkest < 0 ? USUAL_PRINT : data.subarray(darkest, darkest + 3);
}

/** The layers as they are being drawn, with what they are drawn from. */
type Easel = Layers & { look: Look; halo: Raster; tint: Raster; tinted: Float32Array };

/** A pixel's place at the network's scale. libvips moves an enlargement by half a pixel. */
const scaled = (px: number, scale: number): number => (px + 0.5) * scale - (scale > 1 ? 0 : 0.5);

/** Draws the blank where print, pen, highlighter and tint meet, and gives the darkness of the pen. */
function blend(easel: Easel, column: number, row: number, nearest: number, cell: number, visible: number): number {
  const { even, blank, look, halo, tint, tinted } = easel;
  const { data: light, width, height } = even;
  const at = (row * width + column) * 3;
  const x = scaled(column, halo.width / width);
  const y = scaled(row, halo.height / height);
  const printed = valueAt(halo, x, y, PRINT);
  const isPrint = ramp(printed, 100, 130);
  const erased = ramp(valueAt(halo, x, y, HANDWRITING) - printed, 0, 50) * (1 - isPrint);
  const crossed = ramp(look.ink.data[nearest * 3 + HANDWRITING]!, 110, 190) * isPrint;
  const highlighted = ramp(valueAt(halo, x, y, HIGHLIGHTER), 90, 160);
  const lightest = Math.max(light[at]!, light[at + 1]!, light[at + 2]!);

  // Under a pen stroke, print has the colour of the print nearby, and is no darker than what the photo shows.
  const press = crossed ? printNear(look.page, halo.data, nearest) : USUAL_PRINT;
  let strength = 1.15;
  for (let c = 0; crossed && c < 3; c++) strength = Math.min(strength, (265 - light[at + c]!) / (265 - press[c]!));
  let darkest = 0;
  for (let c = 0; c < 3; c++) {
    // A highlighter lets one channel through untouched.
    const seen = 255 - light[at + c]! - (lightest - light[at + c]!) * highlighted;
    const kept = seen * visible * (1 - crossed) + (255 - press[c]!) * strength * crossed;
    blank.data[at + c] = 255.5 - Math.min(255, kept * (1 - erased) + tint.data[cell * 3 + c]! * tinted[cell]! * erased);
    darkest = Math.max(darkest, seen);
  }
  return darkest * Math.max(erased, crossed);
}

function splitRun(easel: Easel, y: number, left: number, right: number): void {
  const { even, print, pupil, marker, look, halo, tint, tinted } = easel;
  const { data: light, width, height } = even;
  const blank = easel.blank.data;
  const row = (((y + 0.5) * halo.height) / height) | 0;
  for (let x = left, pixel = y * width + x, at = pixel * 3; x < right; x++, pixel++, at += 3) {
    const darkest = Math.min(light[at]!, light[at + 1]!, light[at + 2]!);
    if (darkest > NEARLY_WHITE) continue;
    const column = (((x + 0.5) * halo.width) / width) | 0;
    const nearest = row * halo.width + column;
    const printed = halo.data[nearest * 3 + PRINT]!;
    const written = halo.data[nearest * 3 + HANDWRITING]!;
    const highlighted = halo.data[nearest * 3 + HIGHLIGHTER]!;
    if (printed - written - highlighted > CERTAIN) {
      for (let i = at; i < at + 3; i++) blank[i] = light[i]!;
      print.data[pixel] = darkest;
      continue;
    }
    const cell = ((row / TINT.cellPx) | 0) * tint.width + ((column / TINT.cellPx) | 0);
    const pen = look.byMarker[nearest]! < LIKELY ? pupil.data : marker.data;
    if (written > CERTAIN && printed + highlighted < 5 && !tinted[cell]) {
      pen[pixel] = darkest;
      continue;
    }
    const visible = Math.max(tinted[cell]!, ramp(printed, 10, 70), ramp(255 - darkest, FAINT, FAINT + 35));
    if (written + highlighted > UNLIKELY) pen[pixel] = 255.5 - blend(easel, x, y, nearest, cell, visible);
    else for (let i = at; i < at + 3; i++) blank[i] = 255.5 - (255 - light[i]!) * visible;
    print.data[pixel] = Math.min(blank[at]!, blank[at + 1]!, blank[at + 2]!);
  }
}

/** Splits the full-size page. Kept print has the photo's own pixels, so it loses no detail to the network's scale. */
export async function splitLayers(even: Raster, look: Look, textHeightPx: number): Promise<Layers> {
  const halo = withHalo(look);
  const tinting = tintOf(look.page, halo.data);
  const paper = (): Raster => whitePaper(even.width, even.height);
  const blank = { ...even, data: new Uint8Array(even.data.length).fill(255) };
  const layers = { even, blank, print: paper(), pupil: paper(), marker: paper(), textHeightPx };
  const tint = await tinting;
  const easel = { ...layers, look, halo, tint, tinted: printedShares(tint) };
  forEachInkedRun(even, (y, left, right) => splitRun(easel, y, left, right));
  return layers;
}
