import { PhotoError } from '@notebook/domain';

/** A file's format is read from this many of its first bytes, since its name may lie. */
export const HEADER_BYTES = 12;

function formatOf(header: Uint8Array): 'jpeg' | 'heic' | 'png' | 'webp' | null {
  const start = String.fromCharCode(...header);
  if (start.startsWith('\xff\xd8\xff')) return 'jpeg';
  if (start.startsWith('\x89PNG')) return 'png';
  if (start.slice(8) === 'WEBP') return 'webp';
  return /^ftyp(hei[cmsx]|hev[cx]|m[is]f1)$/.test(start.slice(4)) ? 'heic' : null;
}

/** True of the formats that cameras write. */
export function isOpaque(header: Uint8Array): boolean {
  const format = formatOf(header);
  return format === 'jpeg' || format === 'heic';
}

/** Names what is wrong with a file that would not decode. */
export function undecodable(header: Uint8Array): PhotoError {
  const format = formatOf(header);
  if (format === null) return new PhotoError('not-an-image', 'This file is not an image');
  if (format === 'heic')
    return new PhotoError('heic-image', 'This HEIC image cannot be opened here. Save it as a JPEG.');
  return new PhotoError('truncated-image', 'This image is damaged or incomplete');
}
