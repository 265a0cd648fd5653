import { PHOTO, type Rotation, type Size } from '@notebook/domain';
import { GRID_SIDE_PX } from '@notebook/domain/page-finder';
import type { Image } from 'react-native-nitro-image';
import type { Cut, Images, LocalImage } from '../../ports/index.ts';
import { uriOf } from '../files/addresses.ts';
import { planCut } from '../pixels/cut-plan.ts';
import { greyOf } from '../pixels/grey.ts';
import { HEADER_BYTES, isOpaque, undecodable } from '../pixels/photo-format.ts';

/** The native calls that the image work is made of. */
export interface ImageTools {
  readBytes(uri: string, length: number): Promise<Uint8Array>;
  /** From the header alone. A file that is no image rejects on Android and measures 0 on iOS. */
  uprightSize(uri: string): Promise<Size>;
  /**
   * Brings a large photo within `PHOTO`'s side without holding all its pixels. It copies GPS tags, blackens what
   * was transparent, and hands back the very same file when that is the smaller one.
   */
  shrink(uri: string): Promise<string>;
  load(uri: string): Promise<Image>;
  /** The EXIF orientation that is still to be applied to a loaded image once it has been drawn. */
  orientationLeft(uri: string): Promise<number>;
  white(size: Size): Promise<Image>;
}

/** What sets each EXIF orientation upright: a clockwise turn, then a mirror. */
const UPRIGHTING: Record<number, [Rotation, mirrored: boolean]> = {
  2: [0, true],
  3: [180, false],
  4: [180, true],
  5: [90, true],
  6: [90, false],
  7: [270, true],
  8: [270, false],
};

/** Notes an image for disposal. Android may hand one bitmap out twice, so none goes before the work is over. */
type Hold = (making: Promise<Image>) => Promise<Image>;

async function applyCut(upright: Image, cut: Cut, hold: Hold): Promise<Image> {
  const { source, shrunk } = planCut(upright, cut);
  let image = await hold(upright.cropAsync(source.x, source.y, source.x + source.width, source.y + source.height));
  // By halves: Android blends only four pixels, so one long step would drop thin strokes.
  while (image.width > shrunk.width || image.height > shrunk.height) {
    const width = Math.max(shrunk.width, Math.ceil(image.width / 2));
    const height = Math.max(shrunk.height, Math.ceil(image.height / 2));
    image = await hold(image.resizeAsync(width, height));
  }
  return cut.rotation ? hold(image.rotateAsync(cut.rotation)) : image;
}

/** Encoding from bare pixels is what leaves every tag behind. */
async function save(image: Image): Promise<LocalImage> {
  const path = await image.saveToTemporaryFileAsync('jpg', PHOTO.jpegQuality);
  return { uri: uriOf(path), size: { width: image.width, height: image.height } };
}

export function createPhoneImages(tools: ImageTools): Images {
  // An empty file has no header, which on Android is an error.
  const headerOf = (uri: string) => tools.readBytes(uri, HEADER_BYTES).catch(() => new Uint8Array());

  async function refuse(uri: string): Promise<never> {
    throw undecodable(await headerOf(uri));
  }

  async function measure(uri: string): Promise<Size> {
    const { width, height } = await tools.uprightSize(uri).catch(() => refuse(uri));
    return width > 0 && height > 0 ? { width, height } : refuse(uri);
  }

  async function openUpright(uri: string, hold: Hold): Promise<Image> {
    const stored = await hold(tools.load(uri).catch(() => refuse(uri)));
    const paper = await hold(tools.white(stored));
    let image = await hold(paper.renderIntoAsync(stored, 0, 0, stored.width, stored.height));
    const [rotation, mirrored] = UPRIGHTING[await tools.orientationLeft(uri)] ?? [0, false];
    if (rotation) image = await hold(image.rotateAsync(rotation));
    return mirrored ? hold(image.mirrorHorizontallyAsync()) : image;
  }

  async function withCut<T>(uri: string, cut: Cut, finish: (image: Image) => Promise<T>): Promise<T> {
    const held: Image[] = [];
    const hold: Hold = async (making) => {
      const image = await making;
      held.push(image);
      return image;
    };
    try {
      return await finish(await applyCut(await openUpright(uri, hold), cut, hold));
    } finally {
      for (const image of held) image.dispose();
    }
  }

  return {
    measure,
    async compress(uri) {
      const { width, height } = await measure(uri);
      const shrinkable = Math.max(width, height) > PHOTO.longestSidePx && isOpaque(await headerOf(uri));
      const source = shrinkable ? await tools.shrink(uri).catch(() => refuse(uri)) : uri;
      return withCut(source, { longestSidePx: PHOTO.longestSidePx }, save);
    },
    cut: (uri, cut) => withCut(uri, cut, save),
    greyGrid: (uri) =>
      withCut(uri, { longestSidePx: GRID_SIDE_PX }, async (image) => {
        const pixels = await image.toRawPixelDataAsync();
        if (pixels.pixelFormat === 'unknown') throw new Error('The image has an unknown pixel format');
        return greyOf(new Uint8Array(pixels.buffer), pixels, pixels.pixelFormat);
      }),
  };
}
