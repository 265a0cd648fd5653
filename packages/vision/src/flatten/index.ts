import { boxAround, fromPhoto, type Quad, toPhoto } from '@notebook/domain';
import type { Blob } from '../image/blobs.ts';
import { colourAt } from '../image/packed.ts';
import { resize } from '../image/plane.ts';
import type { Raster } from '../image/raster.ts';
import { centreX, centreY } from '../image/rects.ts';
import { percentile } from '../lists.ts';
import { type Bend, findBend, outlineOf, unbend } from './bend.ts';
import { withoutGrain } from './grain.ts';
import { DIMMEST_PAPER, findLighting, type Lighting, sampleLight } from './lighting.ts';
import { flatSize } from './perspective.ts';
import { resample, resampleCells, type View } from './resample.ts';
import { isSideways } from './sideways.ts';
import { characterHeightPx, findBlots, isLikeCharacter } from './text-height.ts';
import type { FlatPage } from './types.ts';

export { turnPlace as turnQuad } from '@notebook/domain';
export { turn } from '../image/raster.ts';
export { decodePhoto } from './decode.ts';
export { quadOfCrop } from './perspective.ts';

/** Assumed until the text is measured, and for a page with none. */
const USUAL_TEXT_HEIGHT_PX = 28;
const SURVEY = { pixels: 1_000_000, leastSidePx: 700 };
/** Smaller text is enlarged, since straightening would blur it and its strokes would be too thin to work on. */
const LEAST_TEXT_HEIGHT_PX = 20;
const MOST_ENLARGEMENT = 2.5;
const MOST_ENLARGED_PIXELS = 4_000_000;

/** The marks in a view, without the edges that run out of it or the grain of a darker desk. */
function marksOnPaper(photo: Raster, lighting: Lighting, view: View): Blob[] {
  const { paper } = lighting;
  const blobs = findBlots(resample(photo, lighting, view)).filter(
    ({ left, top, right, bottom }) => left > 0 && top > 0 && right < view.width && bottom < view.height,
  );
  const lights = blobs.map((blob) => {
    const { x, y } = view.toPhoto({ x: centreX(blob), y: centreY(blob) });
    return (colourAt(paper, x * paper.width - 0.5, y * paper.height - 0.5) >> 8) & 255;
  });
  const usual = percentile(
    lights.filter((_, i) => isLikeCharacter(blobs[i]!)),
    0.7,
  );
  return blobs.filter((_, i) => lights[i]! >= DIMMEST_PAPER * usual);
}

/** The part of a photo inside `quad`. `inPlace` leaves its tilt, curl and desk in, so that it lines up with the photo. */
export async function flattenPage(original: Raster, quad: Quad, { inPlace = false } = {}): Promise<FlatPage> {
  const photo = await withoutGrain(original);
  const samples = await sampleLight(photo);
  const [perspective, full] = [toPhoto(quad), flatSize(quad, photo)];

  // A first, small view shows the size of the text and the run of its lines.
  const zoomTo = (pixels: number): number => Math.min(MOST_ENLARGEMENT, Math.sqrt(pixels / (full.width * full.height)));
  const scale = Math.max(zoomTo(SURVEY.pixels), Math.min(1, SURVEY.leastSidePx / Math.min(full.width, full.height)));
  const small = { width: full.width * scale, height: full.height * scale };
  const survey: View = {
    width: Math.round(small.width),
    height: Math.round(small.height),
    toPhoto: ({ x, y }) => perspective({ x: x / small.width, y: y / small.height }),
  };
  const marks = marksOnPaper(photo, findLighting(photo, samples, USUAL_TEXT_HEIGHT_PX / Math.min(1, scale)), survey);
  const characterPx = characterHeightPx(marks) ?? USUAL_TEXT_HEIGHT_PX;
  const bend: Bend = (!inPlace && findBend(marks, survey, characterPx)) || ((point) => point);

  const wanted = (LEAST_TEXT_HEIGHT_PX * scale) / characterPx;
  const zoom = inPlace ? 1 : Math.max(1, Math.min(wanted, zoomTo(MOST_ENLARGED_PIXELS)));
  const step = scale / zoom;
  const frame = boxAround(outlineOf(small).map((point) => unbend(bend, point)));
  const page: View = {
    width: Math.round(frame.width / step),
    height: Math.round(frame.height / step),
    toPhoto: ({ x, y }) => survey.toPhoto(bend({ x: frame.x + x * step, y: frame.y + y * step })),
  };
  const lighting = findLighting(photo, samples, characterPx / scale);
  const sharpZoom = Math.min(zoom, Math.sqrt(MOST_ENLARGED_PIXELS / (photo.width * photo.height)));
  const source =
    sharpZoom > 1 ? await resize(photo, photo.width * sharpZoom, photo.height * sharpZoom, 'cubic') : photo;
  return {
    even: resample(source, lighting, page),
    ground: inPlace ? null : resampleCells(lighting.ground, page, (zoom * photo.width) / lighting.ground.width),
    textHeightPx: characterPx / step,
    isSideways: isSideways(marks.filter(isLikeCharacter), survey, characterPx),
    toPhoto: page.toPhoto,
    fromPhoto(point) {
      const share = fromPhoto(quad)(point);
      const { x, y } = unbend(bend, { x: share.x * small.width, y: share.y * small.height });
      return { x: (x - frame.x) / step, y: (y - frame.y) / step };
    },
  };
}
