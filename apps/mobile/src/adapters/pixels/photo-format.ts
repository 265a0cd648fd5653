import { PhotoError } from '@notebook/domain';

export const HEADER_BYTES = 12;

/** Names what is wrong with a file that would not decode, from its first `HEADER_BYTES`. Its name may lie. */
export function undecodable(header: Uint8Array): PhotoError {
  const start = String.fromCharCode(...header);
  if (/^.{4}ftyp(hei[cmsx]|hev[cx]|m[is]f1)/s.test(start)) {
    return new PhotoError('heic-image', 'This is a HEIC image, which cannot be opened here. Save it as a JPEG.');
  }
  if (start.startsWith('\xff\xd8\xff') || start.startsWith('\x89PNG') || start.endsWith('WEBP')) {
    return new PhotoError('truncated-image', 'This image is damaged or incomplete');
  }
  return new PhotoError('not-an-image', 'This file is not an image');
}
