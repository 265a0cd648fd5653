import type { MediaKey, Paper, PaperPage } from '@notebook/domain';
import type { Live, Undo } from './live.ts';

/** Strokes last only on a restored page: a pending one shows the photo, which has another shape. */
export type PageEdit = Partial<Pick<PaperPage, 'rotation' | 'split' | 'strokes'>>;

/** Papers are made and extended by `captures.submit`. Every change to the pages or title clears `pdfKey`. */
export interface PaperService {
  /** Newest first. */
  all: Live<readonly Paper[]>;
  edit(id: string, edit: Partial<Pick<Paper, 'title' | 'subject'>>): Promise<void>;
  editPage(id: string, pageId: string, edit: PageEdit): Promise<void>;
  movePage(id: string, pageId: string, toIndex: number): Promise<void>;
  removePage(id: string, pageId: string): Promise<Undo>;
  /** Keeps a PDF rendered from `paper`. It becomes `pdfKey` unless the paper has changed since. */
  storePdf(paper: Paper, uri: string): Promise<MediaKey>;
  /** Its captures, images and PDF go too, on phone and server. */
  remove(id: string): Promise<Undo>;
}
