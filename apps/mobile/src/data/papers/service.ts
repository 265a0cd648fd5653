import {
  type CaptureRequest,
  differingFields,
  MAX,
  mediaKey,
  type Paper,
  type PaperPage,
  paperRules,
  paperSchema,
  printsTheSame,
  stamp,
  WHOLE_FRAME,
} from '@notebook/domain';
import { deepEqual } from 'rxdb';
import { BehaviorSubject, map } from 'rxjs';
import type { Context } from '../context.ts';
import { newId } from '../ids.ts';
import type { Media } from '../media/media.ts';
import type { PaperService } from '../services/index.ts';
import { createDeletion } from '../store/deletion.ts';
import { listNewestFirst } from '../store/newest-first.ts';
import type { PaperRow } from '../store/paper-row.ts';
import { automaticStamp, editStamp, syncedRow, withRecord } from '../store/synced-row.ts';
import { byId, idsOf } from '../store/table.ts';
import { cleanEdit } from '../support/clean-edit.ts';

function without(pages: readonly PaperPage[], others: readonly { id: string }[]): PaperPage[] {
  const unwanted = byId(others);
  return pages.filter(({ id }) => !unwanted.has(id));
}

function withPageAt(pages: readonly PaperPage[], page: PaperPage, index: number): PaperPage[] {
  const placed = without(pages, [page]);
  placed.splice(Math.max(0, index), 0, page);
  return placed;
}

function emptied({ record }: PaperRow): PaperRow {
  return syncedRow(paperRules.emptied(record), true);
}

function edited(row: PaperRow, edit: Partial<Paper>, nowMs: number): PaperRow {
  const before = row.record;
  const after = paperSchema.parse({ ...before, ...edit });
  if (before.deleted || deepEqual(after, before)) return row;
  const present = byId(after.pages);
  const removed = [...before.removedPageIds, ...idsOf(before.pages)].filter((id) => !present.has(id));
  const updatedAt = editStamp(before.updatedAt, nowMs);
  const earlier = byId(before.pages);
  // Each page has stamps of its own, so that of `pages` is for their order alone.
  const outline = (paper: Paper) => ({ ...paper, pages: idsOf(paper.pages) });
  return withRecord(row, {
    ...stamp(after, differingFields(outline(after), outline(before), Object.keys(edit)), updatedAt),
    pages: after.pages.map((page) =>
      stamp(page, differingFields(page, earlier.get(page.id) ?? page, Object.keys(page)), updatedAt),
    ),
    removedPageIds: removed.slice(-MAX.removedPages),
    pdfKey: printsTheSame(before, after) ? after.pdfKey : null,
    updatedAt,
  });
}

/** Gives each of a capture's photos a page that waits for it, making the paper if need be. It is safe to repeat. */
export function filePages({ store, clock }: Context, captureId: string, request: CaptureRequest): Promise<void> {
  const { paperId, photos, createdAt } = request;
  const pending = photos.map(
    ({ id, imageKey, size, rotation }): PaperPage => ({
      id,
      captureId,
      pageKey: imageKey,
      restoredPageKey: null,
      thumbnailKey: imageKey,
      size,
      gutter: null,
      place: WHOLE_FRAME,
      rotation,
      split: false,
      strokes: [],
      editedAt: {},
    }),
  );
  return store.papers.upsert(paperId ? [paperId] : [], (stored, id) => {
    const empty = { title: '', subject: 'other', pdfKey: null, deleted: false } as const;
    const row =
      stored ??
      syncedRow(
        paperSchema.parse({ ...empty, id, pages: [], removedPageIds: [], createdAt, updatedAt: createdAt }),
        true,
      );
    const filed = byId(pending);
    const held = row.record.pages.map((page) => (filed.has(page.id) ? { ...page, captureId } : page));
    return edited(row, { pages: [...held, ...without(pending, held)] }, clock.nowMs());
  });
}

/** Takes out the pages that still wait for a capture. A paper that had no others is deleted. */
export function withdrawPendingPages({ store, clock }: Context, captureId: string, paperId: string): Promise<void> {
  return store.papers.update([paperId], (row) => {
    const pages = row.record.pages.filter((page) => page.captureId !== captureId || page.restoredPageKey);
    const left = edited(row, { pages }, clock.nowMs());
    return left !== row && pages.length === 0 ? emptied({ ...left, record: { ...left.record, deleted: true } }) : left;
  });
}

export function createPapers(context: Context, media: Media): PaperService {
  const { clock, store, undoWindows } = context;
  const table = store.papers;
  const all = new BehaviorSubject<readonly Paper[]>([]);
  listNewestFirst(table)
    .pipe(map((summaries) => summaries.map(({ paper }) => paper)))
    .subscribe(all);

  const remove = createDeletion(context, table, emptied);

  function editPages(id: string, change: (pages: PaperPage[]) => PaperPage[]): Promise<void> {
    return table.update([id], (row) => edited(row, { pages: change(row.record.pages) }, clock.nowMs()));
  }

  return {
    all,
    remove: (id) => remove([id]),
    edit: (id, edit) => table.update([id], (row) => edited(row, cleanEdit(edit), clock.nowMs())),

    editPage: (id, pageId, edit) =>
      editPages(id, (pages) => pages.map((page) => (page.id === pageId ? { ...page, ...cleanEdit(edit) } : page))),

    movePage: (id, pageId, toIndex) =>
      editPages(id, (pages) => {
        const page = byId(pages).get(pageId);
        return page ? withPageAt(pages, page, toIndex) : pages;
      }),

    async removePage(id, pageId) {
      const before = table.summaries.get(id)?.paper.pages ?? [];
      const page = byId(before).get(pageId);
      if (!page) return async () => false;
      const awaitsItsCapture = (each: PaperPage): boolean => each.captureId === page.captureId && !each.restoredPageKey;
      const wasLastWaiting = awaitsItsCapture(page) && before.filter(awaitsItsCapture).length === 1;
      const undo = undoWindows.open({
        ids: [id],
        // A capture that no page waits for would cost a scan for nothing, and no screen would offer to delete it.
        async commit() {
          if (!wasLastWaiting || table.summaries.get(id)?.paper.pages.some(awaitsItsCapture)) return;
          await store.captures.update([page.captureId], (row) => ({ ...row, hidden: true }));
        },
        async revert() {
          await editPages(id, (pages) => withPageAt(pages, page, before.indexOf(page)));
          return !table.summaries.get(id)?.deleted;
        },
      });
      await editPages(id, (pages) => without(pages, [page]));
      return undo;
    },

    storePdf: (paper, uri) =>
      media.whileAdding(async () => {
        const pdfKey = mediaKey(paper.id, `paper-${newId()}`, 'pdf');
        await media.keep(uri, pdfKey);
        // Exporting is no edit: it must not beat a change made on another phone.
        await table.update([paper.id], (row) =>
          row.record.deleted || !printsTheSame(row.record, paper)
            ? row
            : withRecord(row, { ...row.record, pdfKey, updatedAt: automaticStamp(row.record.updatedAt) }),
        );
        return pdfKey;
      }),
  };
}
