import type { Box, Rotation, Size } from '@notebook/domain';
import type { GreyGrid } from '@notebook/domain/page-finder';

/** A temporary, upright JPEG without metadata. */
export interface LocalImage {
  uri: string;
  size: Size;
}

export interface Cut {
  /** Taken first, on the image as stored. */
  box?: Box;
  rotation?: Rotation;
  /** Shrinks, and never enlarges. */
  longestSidePx?: number;
}

export interface Album {
  /** Addresses of temporary copies; none if the user cancels. Older Android systems heed neither order nor limit. */
  pick(limit: number): Promise<string[]>;
}

/** A file that cannot be decoded rejects with a `PhotoError`. */
export interface Images {
  /** The size once upright. */
  measure(uri: string): Promise<Size>;
  /** Any photo as a JPEG within `PHOTO`'s side and quality, on white where it was transparent. */
  compress(uri: string): Promise<LocalImage>;
  cut(uri: string, cut: Cut): Promise<LocalImage>;
  greyGrid(uri: string): Promise<GreyGrid>;
}
