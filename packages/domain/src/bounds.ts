/** Sizes past which any input is refused, for every account. Each lies well above what a pupil brings. */
export const MAX = {
  photoBytes: 10 * 2 ** 20,
  pdfBytes: 100 * 2 ** 20,
  photoPixels: 50_000_000,
  pages: 100,
  removedPages: 1000,
  boxesPerPhoto: 50,
  questionsPerCapture: 10_000,
  readings: 1000,
  pieces: 8,
  /** What phones that were apart may have added to one question between them. */
  mergedPieces: 32,
  changedPictures: 1000,
  tags: 10,
  textLength: 10_000,
  answerLength: 2_000,
  titleLength: 100,
  nameLength: 40,
  brushStrokes: 500,
  brushStrokePoints: 500,
  batch: 200,
  pushBytes: 8 * 2 ** 20,
} as const;

export const PHOTO = { longestSidePx: 2000, jpegQuality: 80, minShortSidePx: 600, thumbnailSidePx: 480 } as const;

/** For each photo, counted from when a worker first takes it. */
export const PROCESSING = { deadlineMs: 60_000, tries: 3 } as const;

export const SIGNED_URL_TTL_MS = 15 * 60_000;
