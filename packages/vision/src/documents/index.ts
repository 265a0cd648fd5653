export { pagesOf } from './pages-of.ts';
export { renderPdf } from './render-pdf.ts';
