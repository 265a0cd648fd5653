import type { RenderedPage } from '@notebook/domain';

/** Draws a PDF's pages in order. One that cannot be used rejects with a `DocumentError`. */
export type PdfRenderer = (pdf: Uint8Array, signal: AbortSignal) => AsyncIterable<RenderedPage>;
