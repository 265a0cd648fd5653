import type { Rotation } from '@notebook/domain';
import sharp, { type Sharp } from 'sharp';

/** Interleaved 8-bit pixels, row by row. */
export interface Raster {
  data: Uint8Array;
  width: number;
  height: number;
  channels: 1 | 3;
}

export function toSharp({ data, width, height, channels }: Raster): Sharp {
  return sharp(data, { raw: { width, height, channels } });
}

export async function toRaster(image: Sharp, channels: 1 | 3): Promise<Raster> {
  const { data, info } = await image
    .toColourspace(channels === 1 ? 'b-w' : 'srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels };
}

export async function turn(image: Raster, rotation: Rotation): Promise<Raster> {
  return rotation ? toRaster(toSharp(image).rotate(rotation), image.channels) : image;
}

export async function channelOf(rgb: Raster, channel: 'red' | 'green'): Promise<Raster> {
  return { ...rgb, data: await toSharp(rgb).extractChannel(channel).raw().toBuffer(), channels: 1 };
}
