import type { BrushStroke, MediaKey, PaperPage, Question, QuestionImages, Size } from '@notebook/domain';

/** A stored image with its touch-ups. */
export interface PictureSource {
  key: MediaKey;
  /** What restore strokes reveal. */
  originalKey: MediaKey;
  size: Size;
  strokes: readonly BrushStroke[];
}

export function plainPicture(key: MediaKey, size: Size): PictureSource {
  return { key, originalKey: key, size, strokes: [] };
}

/** Until the server has removed the handwriting, this is the photo. */
export function blankOf(question: QuestionImages & { strokes?: readonly BrushStroke[] }): PictureSource {
  const { blankImageKey, originalImageKey, imageSize, strokes = [] } = question;
  return { key: blankImageKey ?? originalImageKey, originalKey: originalImageKey, size: imageSize, strokes };
}

export function thumbnailOf(
  question: Pick<Question, 'thumbnailKey' | 'originalImageKey' | 'imageSize' | 'strokes'>,
): PictureSource {
  const { thumbnailKey, originalImageKey, imageSize, strokes } = question;
  return { key: thumbnailKey ?? originalImageKey, originalKey: originalImageKey, size: imageSize, strokes };
}

export function restoredOf({ restoredPageKey, pageKey, size, strokes }: PaperPage): PictureSource {
  return { key: restoredPageKey ?? pageKey, originalKey: pageKey, size, strokes };
}

/** A stroke as an SVG path in the image's pixels. Its first point is repeated, so a tap leaves a dot. */
export function strokeShape(
  { points, radius }: Pick<BrushStroke, 'points' | 'radius'>,
  size: Size,
): { d: string; strokeWidth: number } {
  const pixels = points.map(({ x, y }) => `${(x * size.width).toFixed(1)} ${(y * size.height).toFixed(1)}`);
  return { d: `M${pixels[0]}L${pixels.join(' ')}`, strokeWidth: 2 * radius * size.width };
}

/** In the mask over the original, white reveals it and a later black covers it again. */
export const MASK_COLOR = { restore: 'white', erase: 'black' } as const;
