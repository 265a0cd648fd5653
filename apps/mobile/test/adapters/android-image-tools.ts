import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

/** The image libraries with the habits that their Android source shows, played by sharp. */
export function androidImageTools(folder) {
  const bytesAt = (uri) => readFile(fileURLToPath(uri));
  const alive = new Set();

  async function bitmap(pipeline) {
    const { data, info } = await pipeline
      .toColourspace('srgb')
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const raw = { width, height, channels: 4 };
    const open = () => {
      if (!alive.has(image)) throw new Error('The bitmap has been recycled');
      return sharp(data, { raw });
    };
    const image = {
      width,
      height,
      layer: { input: data, raw },
      dispose: () => alive.delete(image),
      rotateAsync: (degrees) => bitmap(open().rotate(degrees)),
      mirrorHorizontallyAsync: () => bitmap(open().flop()),
      resizeAsync: (toWidth, toHeight) => bitmap(open().resize(toWidth, toHeight, { fit: 'fill' })),
      cropAsync: (left, top, right, bottom) =>
        bitmap(open().extract({ left, top, width: right - left, height: bottom - top })),
      renderIntoAsync: (other) => bitmap(open().composite([other.layer])),
      toRawPixelDataAsync: async () => ({ buffer: new Uint8Array(data).buffer, width, height, pixelFormat: 'RGBA' }),
      async saveToTemporaryFileAsync(_format, quality) {
        const path = `${folder}/${randomUUID()}.jpg`;
        await open().flatten({ background: 'black' }).jpeg({ quality }).toFile(path);
        return path;
      },
    };
    alive.add(image);
    return image;
  }

  return {
    alive,
    readBytes: async (uri, length) => (await bytesAt(uri)).subarray(0, length),
    uprightSize: async (uri) => (await sharp(await bytesAt(uri)).metadata()).autoOrient,
    orientationLeft: async (uri) => (await sharp(await bytesAt(uri)).metadata()).orientation ?? 0,
    load: async (uri) => bitmap(sharp(await bytesAt(uri))),
    white: ({ width, height }) => bitmap(sharp({ create: { width, height, channels: 4, background: 'white' } })),
    async shrink(uri) {
      const input = await bytesAt(uri);
      const shrunk = sharp(input).autoOrient().resize(2000, 2000, { fit: 'inside' }).flatten({ background: 'black' });
      const output = await shrunk.keepExif().jpeg({ quality: 80 }).toBuffer();
      if (output.length > input.length) return uri;
      const path = `${folder}/${randomUUID()}.jpg`;
      await writeFile(path, output);
      return pathToFileURL(path).href;
    },
  };
}
