import { rotateSize, type Size } from '@notebook/domain';
import { GRID_SIDE_PX, type GreyGrid } from '@notebook/domain/page-finder';
import { planCut } from '../../../src/adapters/pixels/cut-plan.ts';
import { greyOf } from '../../../src/adapters/pixels/grey.ts';
import type { Cut, LocalImage } from '../../../src/ports/index.ts';

function draw(picture: CanvasImageSource, size: Size, cut: Cut): OffscreenCanvasRenderingContext2D {
  const { source, shrunk } = planCut(size, cut);
  const rotation = cut.rotation ?? 0;
  const { width, height } = rotateSize(shrunk, rotation);
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.translate(width / 2, height / 2);
  context.rotate((rotation * Math.PI) / 180);
  context.translate(-shrunk.width / 2, -shrunk.height / 2);
  context.drawImage(picture, source.x, source.y, source.width, source.height, 0, 0, shrunk.width, shrunk.height);
  return context;
}

export async function jpegOf(picture: CanvasImageSource, size: Size, cut: Cut, quality: number): Promise<LocalImage> {
  const { canvas } = draw(picture, size, cut);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return { uri: URL.createObjectURL(blob), size: { width: canvas.width, height: canvas.height } };
}

export function greyGridOf(picture: CanvasImageSource, size: Size): GreyGrid {
  const context = draw(picture, size, { longestSidePx: GRID_SIDE_PX });
  const pixels = context.getImageData(0, 0, context.canvas.width, context.canvas.height);
  return greyOf(pixels.data, pixels, 'RGBA');
}
