import { type Box, type Rotation, rotateSize, WHOLE_BOX } from '@notebook/domain';
import type { MediaService } from '../data/index.ts';
import { MASK_COLOR, type PictureSource, strokeShape } from './source.ts';

interface Framing {
  /** Taken first, on the image as stored. */
  box?: Box;
  rotation?: Rotation;
  /** Painted white. */
  covered?: Box | null;
}

/** A picture as self-contained SVG for a PDF. It scales to whatever box CSS gives it. */
export async function pictureSvg(
  media: Pick<MediaService, 'dataUri'>,
  { key, originalKey, size, strokes }: PictureSource,
  { box = WHOLE_BOX, rotation = 0, covered }: Framing = {},
): Promise<string> {
  const image = async (imageKey: string, more = ''): Promise<string> =>
    `<image width="${size.width}" height="${size.height}" ${more} href="${await media.dataUri(imageKey)}"/>`;
  const path = (stroke: (typeof strokes)[number], color: string): string => {
    const { d, strokeWidth } = strokeShape(stroke, size);
    return `<path d="${d}" stroke="${color}" stroke-width="${strokeWidth}"/>`;
  };

  const layers = [
    await image(key),
    ...strokes.filter(({ tool }) => tool === 'erase').map((stroke) => path(stroke, 'white')),
  ];
  if (strokes.some(({ tool }) => tool === 'restore')) {
    const maskId = `mask-${key.replace(/\W/g, '')}`;
    const mask = strokes.map((stroke) => path(stroke, MASK_COLOR[stroke.tool])).join('');
    layers.push(`<mask id="${maskId}">${mask}</mask>`, await image(originalKey, `mask="url(#${maskId})"`));
  }
  if (covered) {
    const corner = `x="${covered.x * size.width}" y="${covered.y * size.height}"`;
    layers.push(
      `<rect ${corner} width="${covered.width * size.width}" height="${covered.height * size.height}" fill="white"/>`,
    );
  }

  const part = { width: box.width * size.width, height: box.height * size.height };
  const turned = rotateSize(part, rotation);
  const window = `${box.x * size.width} ${box.y * size.height} ${part.width} ${part.height}`;
  const turn = `translate(${turned.width / 2} ${turned.height / 2}) rotate(${rotation}) translate(${-part.width / 2} ${-part.height / 2})`;
  return (
    `<svg viewBox="0 0 ${turned.width} ${turned.height}" fill="none" stroke-linecap="round" stroke-linejoin="round">` +
    `<g transform="${turn}"><svg width="${part.width}" height="${part.height}" viewBox="${window}">${layers.join('')}</svg></g></svg>`
  );
}
