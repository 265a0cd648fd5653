const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;
const COMMENT = 0xfe;

/** The application segments that say how to read the colours. All others are metadata. */
const COLOUR_SEGMENTS: Record<number, string> = { 0: 'JFIF\0', 2: 'ICC_PROFILE\0', 14: 'Adobe' };

/** A progressive photo has about ten scans. Thousands would tie up whatever decodes it. */
const MAX_SEGMENTS = 1000;

function isMetadata(segment: Buffer): boolean {
  const marker = segment[1]!;
  if (marker >> 4 !== 0xe) return marker === COMMENT;
  const name = COLOUR_SEGMENTS[marker & 0xf];
  return !name || segment.toString('latin1', 4, 4 + name.length) !== name;
}

/** Passes over coded data, in which 0xFF is followed by a stuffed zero, a restart marker or more fill. */
function nextMarker(jpeg: Buffer, from: number): number {
  for (let at = jpeg.indexOf(0xff, from); at !== -1 && at + 1 < jpeg.length; at = jpeg.indexOf(0xff, at + 1)) {
    const code = jpeg[at + 1]!;
    if (code !== 0 && code !== 0xff && (code < 0xd0 || code > 0xd7)) return at;
  }
  return -1;
}

/**
 * The same picture without EXIF, XMP, comments or whatever trails it, such as a motion photo's video.
 * Nothing is decoded, so it loses no quality and takes about a millisecond. Null when the JPEG has no end.
 */
export function stripJpeg(jpeg: Buffer): Buffer | null {
  const kept = [jpeg.subarray(0, 2)];
  let at = nextMarker(jpeg, 2);
  for (let count = 0; at !== -1 && count < MAX_SEGMENTS; count++) {
    const marker = jpeg[at + 1];
    if (marker === END_OF_IMAGE) return Buffer.concat([...kept, jpeg.subarray(at, at + 2)]);
    if (at + 4 > jpeg.length) return null;
    const end = at + 2 + jpeg.readUInt16BE(at + 2);
    const next = nextMarker(jpeg, end);
    const segment = jpeg.subarray(at, marker === START_OF_SCAN ? next : end);
    if (!isMetadata(segment)) kept.push(segment);
    at = next;
  }
  return null;
}
