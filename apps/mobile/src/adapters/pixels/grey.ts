import type { Size } from '@notebook/domain';
import type { GreyGrid } from '@notebook/domain/page-finder';

/** `channels` names a pixel's bytes in order, such as `BGRA`. Rows may be padded. */
export function greyOf(pixels: ArrayLike<number>, { width, height }: Size, channels: string): GreyGrid {
  const [red, green, blue] = [channels.indexOf('R'), channels.indexOf('G'), channels.indexOf('B')];
  const rowBytes = Math.floor(pixels.length / height);
  const data = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = y * rowBytes + x * channels.length;
      data[y * width + x] = (77 * pixels[at + red]! + 150 * pixels[at + green]! + 29 * pixels[at + blue]!) >> 8;
    }
  }
  return { data, width, height };
}
