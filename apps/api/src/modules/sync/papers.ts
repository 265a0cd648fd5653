import { type Paper, paperSchema } from '@notebook/domain';
import { anyOf } from '../../db/database.ts';
import { deleteCapturesOfPapers } from '../captures/lifecycle.ts';
import type { EditableCollection } from './push-editable.ts';
import { upsertRows } from './rows.ts';

export const papers: EditableCollection<Paper> = {
  kind: 'paper',
  keysOf: ({ pdfKey, pages }) => [
    pdfKey,
    ...pages.flatMap((page) => [page.pageKey, page.restoredPageKey, page.thumbnailKey]),
  ],
  completeness: ({ pages, pdfKey }) => pages.filter((page) => page.restoredPageKey).length + (pdfKey ? 0.5 : 0),
  fingerprint: (paper) => JSON.stringify(paperSchema.parse(paper)),
  tombstone: (paper) => ({ ...paper, title: '', pages: [], pdfKey: null }),

  async load({ db, userId }, ids) {
    const rows = await db
      .selectFrom('papers')
      .selectAll()
      .where('userId', '=', userId)
      .where('id', '=', anyOf(ids))
      .execute();
    return rows.map(({ clampedFrom, ...document }) => ({ document, clampedFrom }));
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
