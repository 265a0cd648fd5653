import { MAX, type Paper, paperSchema } from '@notebook/domain';
import { anyOf } from '../../db/database.ts';
import { deleteCapturesOfPapers } from '../captures/lifecycle.ts';
import type { EditableCollection } from './push-editable.ts';
import { upsertRows } from './rows.ts';

/** A page that either version has stays, unless either has removed it. So the order of pushes cannot cost a page. */
function absorbPages(winner: Paper, loser: Paper): Paper {
  const removed = new Set([...winner.removedPageIds, ...loser.removedPageIds]);
  const present = new Set(winner.pages.map(({ id }) => id));
  const gained = loser.pages.filter(({ id }) => !present.has(id) && !removed.has(id));
  const kept = winner.pages.filter(({ id }) => !removed.has(id));
  const printsTheSame = gained.length === 0 && kept.length === winner.pages.length;
  if (printsTheSame && removed.size === winner.removedPageIds.length) return winner;
  return {
    ...winner,
    pages: [...kept, ...gained],
    removedPageIds: [...removed].slice(-MAX.removedPages),
    pdfKey: printsTheSame ? winner.pdfKey : null,
  };
}

export const papers: EditableCollection<Paper> = {
  kind: 'paper',
  keysOf: ({ pdfKey, pages }) => [
    pdfKey,
    ...pages.flatMap((page) => [page.pageKey, page.restoredPageKey, page.thumbnailKey]),
  ],
  completeness: ({ pages, pdfKey }) => pages.filter((page) => page.restoredPageKey).length + (pdfKey ? 0.5 : 0),
  fingerprint: (paper) => JSON.stringify(paperSchema.parse(paper)),
  tombstone: (paper) => ({ ...paper, title: '', pages: [], removedPageIds: [], pdfKey: null }),
  absorb: absorbPages,
  isTooLarge: ({ pages }) => pages.length > MAX.pages,

  async load({ db, userId }, ids) {
    const rows = await db
      .selectFrom('papers')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', anyOf(ids))
      .execute();
    // A loaded paper may be saved again, and `bytes` is a generated column.
    return rows.map(({ clampedFrom, bytes: _, ...document }) => ({ document, clampedFrom }));
  },

  async save(account, versions, jobs) {
    const rows = versions.map(({ document, clampedFrom }) => ({
      ...document,
      pages: JSON.stringify(document.pages),
      userId: account.userId,
      revision: account.nextRevision(),
      clampedFrom,
    }));
    await upsertRows(account, 'papers', rows);
    const deletedIds = rows.filter(({ deleted }) => deleted).map(({ id }) => id);
    if (deletedIds.length > 0) await deleteCapturesOfPapers(account, jobs, deletedIds);
  },
};
