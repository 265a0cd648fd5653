import { boxAround, clamp, fromPhoto, type Point, type Quad, type Size, toPhoto } from '@notebook/domain';
import { type Blob, findBlobs } from '../image/blobs.ts';
import { channelOf, type Raster, resize, valueAt } from '../image/raster.ts';
import { centreX, centreY, type Rect } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import { findBend, rimOf, unbend } from './bend.ts';
import { withoutGrain } from './grain.ts';
import { DIMMEST_PAPER, findLighting, type Lighting } from './lighting.ts';
import { flatSize } from './perspective.ts';
import { resample, resampleCells, type View } from './resample.ts';
import { characterHeightPx, INK_BELOW, isLikeCharacter, isSideways, largePrintPx } from './text-height.ts';

/** Assumed until the text is measured, and for a page with none. */
const USUAL_TEXT_HEIGHT_PX = 28;
const SPECK_PIXELS = 6;
const LIGHT_SAMPLES_ACROSS = 420;
const SURVEY = { pixels: 1_000_000, leastSidePx: 700 };
/** Smaller text is enlarged, since straightening would blur it and its strokes would be too thin to work on. */
const LEAST_TEXT_HEIGHT_PX = 20;
/** Larger text is shrunk: this is body type at 270 dpi. Only a little, since handwriting can mislead the measure. */
const AMPLE_TEXT_HEIGHT_PX = 38;
const MOST_SHRINKING = 0.7;
const MOST_ENLARGEMENT = 2.5;
const MOST_ENLARGED_PIXELS = 4_000_000;

/** An upright, flat, evenly lit page. Every later step counts in its pixels. */
export interface FlatPage {
  /** RGB, with all of the ink still on it. */
  even: Raster;
  /** RGB and coarse: the photo's colour under the ink, with shadows, folds and desk. Null if nothing is to be cut. */
  ground: Raster | null;
  /** The usual height of a printed character. */
  textHeightPx: number;
  /** That of any rows of print that are far larger, or else 0. */
  largePrintPx: number;
  /** Its lines seem to run up or down, so it still needs a quarter turn. */
  isSideways: boolean;
  /** From shares of the photo to pixels of the page. */
  fromPhoto(point: Point): Point;
  toPhoto(point: Point): Point;
}

/** The marks in a view, without the edges that run out of it or the grain of a darker desk. */
function marksOnPaper(green: Raster, view: View, { paper }: Lighting): Blob[] {
  const isWithin = (it: Rect): boolean => it.left > 0 && it.top > 0 && it.right < view.width && it.bottom < view.height;
  const blobs = findBlobs(green, INK_BELOW, SPECK_PIXELS).filter(isWithin);
  const lightOn = (blob: Blob): number => {
    const { x, y } = view.toPhoto({ x: centreX(blob), y: centreY(blob) });
    return valueAt(paper, x * paper.width - 0.5, y * paper.height - 0.5, 1);
  };
  const usual = percentile(blobs.filter(isLikeCharacter).map(lightOn), 0.7);
  return blobs.filter((blob) => lightOn(blob) >= DIMMEST_PAPER * usual);
}

/** The part of a photo inside `quad`. */
export async function flattenPage(original: Raster, quad: Quad): Promise<FlatPage> {
  const photo = await withoutGrain(original);
  const sampling = Math.min(0.5, LIGHT_SAMPLES_ACROSS / Math.min(photo.width, photo.height));
  const samples = await resize(photo, photo.width * sampling, photo.height * sampling, 'linear');
  const [perspective, toSurvey, full] = [toPhoto(quad), fromPhoto(quad), flatSize(quad, photo)];

  // A first, small view shows the size of the text and the run of its lines.
  const zoomTo = (pixels: number): number => Math.min(MOST_ENLARGEMENT, Math.sqrt(pixels / (full.width * full.height)));
  const scale = Math.max(zoomTo(SURVEY.pixels), Math.min(1, SURVEY.leastSidePx / Math.min(full.width, full.height)));
  const small = { width: full.width * scale, height: full.height * scale };
  const survey: View = {
    width: Math.round(small.width),
    height: Math.round(small.height),
    toPhoto: ({ x, y }) => perspective({ x: x / small.width, y: y / small.height }),
  };
  const roughly = findLighting(photo, samples, USUAL_TEXT_HEIGHT_PX / Math.min(1, scale));
  const green = await channelOf(resample(photo, survey, roughly), 'green');
  const characters = marksOnPaper(green, survey, roughly).filter(isLikeCharacter);
  const characterPx = characterHeightPx(characters) ?? USUAL_TEXT_HEIGHT_PX * scale;
  const bend = findBend(green, characterPx);

  const asTakenPx = characterPx / scale;
  const wanted = clamp(asTakenPx, LEAST_TEXT_HEIGHT_PX, AMPLE_TEXT_HEIGHT_PX) / asTakenPx;
  const zoom = clamp(wanted, MOST_SHRINKING, Math.max(1, zoomTo(MOST_ENLARGED_PIXELS)));
  const step = scale / zoom;
  const frame = boxAround(rimOf(small).map((point) => unbend(bend, point)));
  const page: View = {
    width: Math.round(frame.width / step),
    height: Math.round(frame.height / step),
    toPhoto: ({ x, y }) => survey.toPhoto(bend({ x: frame.x + x * step, y: frame.y + y * step })),
  };
  const lighting = findLighting(photo, samples, asTakenPx);
  return {
    even: resample(photo, page, lighting),
    ground: resampleCells(lighting.ground, page, (zoom * photo.width) / lighting.ground.width),
    textHeightPx: characterPx / step,
    largePrintPx: largePrintPx(characters, characterPx) / step,
    isSideways: isSideways(characters, characterPx),
    toPhoto: page.toPhoto,
    fromPhoto(point) {
      const share = toSurvey(point);
      const { x, y } = unbend(bend, { x: share.x * small.width, y: share.y * small.height });
      return { x: (x - frame.x) / step, y: (y - frame.y) / step };
    },
  };
}

/** Bends an RGB layer of a page back, so that it lines up with a photo of this size. */
export function unflatten(layer: Raster, page: FlatPage, { width, height }: Size): Raster {
  const toLayer: View['toPhoto'] = (point) => {
    const { x, y } = page.fromPhoto({ x: point.x / width, y: point.y / height });
    return { x: x / layer.width, y: y / layer.height };
  };
  const paper: Raster = { data: Uint8Array.of(255, 255, 255), width: 1, height: 1, channels: 3 };
  return resample(layer, { width, height, toPhoto: toLayer }, { samples: layer, paper, gain: 255, black: 0 });
}

/** Whether either end of a stretch of the page lies beyond what was photographed. */
export function runsOut(page: FlatPage, rect: Rect): boolean {
  const ends = [rect.left, rect.right].map((x) => page.toPhoto({ x, y: centreY(rect) }));
  return rect.left < 0 || rect.right > page.even.width || ends.some(({ x, y }) => x !== clamp(x) || y !== clamp(y));
}
