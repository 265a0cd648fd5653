import { MAX } from '../bounds.ts';
import { moveStrokes } from '../entities/brush.ts';
import { type Paper, type PaperPage, paperPageSchema, paperSchema, type RestoredPage } from '../entities/paper.ts';
import { defaultsOf, stamp } from '../entities/record.ts';
import { differingFields, mergeFields, type RecordRules, restampFields, withAddedFields } from './fields.ts';

const DEFAULTS = defaultsOf(paperSchema);
const PAGE_DEFAULTS = defaultsOf(paperPageSchema);

export function printsTheSame(a: Paper, b: Paper): boolean {
  const printed = ({ title, pages }: Paper): string =>
    JSON.stringify([
      title,
      pages.map((page) => [page.id, page.restoredPageKey, page.rotation, page.split, page.strokes]),
    ]);
  return printed(a) === printed(b);
}

/** A page that waited, with its restored images. Its strokes stay where they lie on the photo. */
export function restorePage(page: PaperPage, images: Omit<RestoredPage, 'textHeightPx'> | PaperPage): PaperPage {
  // The server turns a page upright by its text, so a turn that set the photo upright would now tip it over.
  const { rotation: _, ...editedAt } = page.editedAt;
  const strokes = moveStrokes(page.strokes, page, images);
  return { ...page, ...images, rotation: 0, split: page.split || images.gutter !== null, strokes, editedAt };
}

function mergePages(held: PaperPage, offered: PaperPage): PaperPage {
  if (!held.restoredPageKey === !offered.restoredPageKey) return mergeFields(held, offered);
  const [restored, waiting] = held.restoredPageKey ? [held, offered] : [offered, held];
  return mergeFields(restored, restorePage(waiting, restored));
}

export const paperRules: RecordRules<Paper> = {
  /** A page that either version has stays, unless either has removed it. The stamp of `pages` decides their order. */
  merge(held, offered) {
    const merged = offered.updatedAt > held.updatedAt ? mergeFields(offered, held) : mergeFields(held, offered);
    const removed = new Set([...held.removedPageIds, ...offered.removedPageIds]);
    const pages = new Map(held.pages.map((page) => [page.id, page]));
    for (const page of offered.pages) pages.set(page.id, mergePages(pages.get(page.id) ?? page, page));
    const order = new Set([...merged.pages.map(({ id }) => id), ...pages.keys()]);
    const paper: Paper = {
      ...merged,
      // What the first page suggested is no edit, and a version that has yet to take it in must not clear it.
      title: merged.editedAt.title ? merged.title : held.title || offered.title,
      subject: merged.editedAt.subject ? merged.subject : (held.subject === 'other' ? offered : held).subject,
      pages: [...order].filter((id) => !removed.has(id)).map((id) => pages.get(id)!),
      removedPageIds: [...removed].slice(-MAX.removedPages),
    };
    const printed = [offered, held].find((version) => version.pdfKey && printsTheSame(version, paper));
    return { ...paper, pdfKey: printed?.pdfKey ?? null };
  },

  emptied: (paper) => ({ ...paper, ...DEFAULTS, title: '', pages: [], removedPageIds: [], pdfKey: null }),

  fromWhole(record, held) {
    const heldPages = new Map(held?.pages.map((page) => [page.id, page]));
    const pages = record.pages.map((whole) => {
      const heldPage = heldPages.get(whole.id);
      const page = withAddedFields(PAGE_DEFAULTS, whole, heldPage?.pageKey === whole.pageKey ? heldPage : undefined);
      return stamp(page, differingFields(page, heldPage, ['rotation', 'split', 'strokes']), record.updatedAt);
    });
    const paper = { ...withAddedFields(DEFAULTS, record, held), pages };
    const outline = ({ title, subject, pages }: Paper) => ({ title, subject, pages: pages.map(({ id }) => id) });
    const before = outline(held ?? { ...paper, title: '', subject: 'other', pages: [] });
    return stamp(paper, differingFields(outline(paper), before, Object.keys(before)), paper.updatedAt);
  },

  restamp: (paper, change) => ({
    ...restampFields(paper, change),
    pages: paper.pages.map((page) => restampFields(page, change)),
  }),
};
