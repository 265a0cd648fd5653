import { type CaptureRequest, type Draft, MAX, readsPieces, stamp, WHOLE_FRAME } from '@notebook/domain';
import { deepEqual } from 'rxdb';
import { distinctUntilChanged, map, merge, type Observable, startWith, switchMap } from 'rxjs';
import type { Context } from '../context.ts';
import { newId } from '../ids.ts';
import type { Media } from '../media/media.ts';
import { filePages, withdrawPendingPages } from '../papers/service.ts';
import type { CaptureService, CaptureView, NewCapture, WaitReason } from '../services/index.ts';
import { draftsOf, unreadDrafts } from '../store/capture-drafts.ts';
import { type CaptureRow, type CaptureSummary, captureRow, requestOf, statusOf } from '../store/capture-row.ts';
import { listNewestFirst } from '../store/newest-first.ts';
import { editStamp, withRecord } from '../store/synced-row.ts';
import { idsOf } from '../store/table.ts';
import { handOnReview, upgradeReviews } from './kept-reviews.ts';
import type { CaptureQueue } from './queue.ts';
import { ownPhotoOf, requestFor, requestForBoxes, requestForPages } from './requests.ts';
import { savedIn, savedOrJoinedIn } from './settle.ts';

export async function openCaptures(context: Context, media: Media, queue: CaptureQueue): Promise<CaptureService> {
  const { store, clock, link, ports, undoWindows } = context;
  const table = store.captures;
  const newestFirst = listNewestFirst(table);

  /** One pass over the questions serves every capture in a list. */
  let savedFrom: Set<string> | undefined;
  store.questions.changes.subscribe(() => {
    savedFrom = undefined;
  });

  function hasSavedQuestion(id: string): boolean {
    savedFrom ??= new Set(store.questions.where(({ deleted }) => !deleted).map(({ captureId }) => captureId));
    return savedFrom.has(id);
  }

  function waitReason({ id, refusal }: CaptureRow): WaitReason {
    if (link.value !== 'connected') return link.value;
    if (refusal) return `limit-${refusal}`;
    return queue.progressOf(id)?.retrying ? 'retrying' : 'uploading';
  }

  function viewOf(row: CaptureRow | undefined): CaptureView | null {
    const request = row && requestOf(row);
    if (!request || (row.hidden && !readsPieces({ ...request, id: row.id }))) return null;
    const { id, server } = row;
    const { mode, createdAt, photos } = request;
    const status = statusOf(row);
    const pages = server?.pages ?? [];
    const finished = status === 'pending' ? (queue.progressOf(id)?.uploaded.size ?? 0) : pages.length;
    return {
      id,
      mode,
      createdAt,
      paperId: mode === 'paper' ? request.paperId : null,
      boxedPaperId: mode === 'mistake' ? request.paperId : null,
      photos,
      status,
      waiting: status === 'pending' ? waitReason(row) : null,
      stage: status === 'processing' ? server!.stage : null,
      page: Math.min(finished + 1, photos.length),
      failure: status === 'failed' ? (row.failure ?? server?.failure ?? 'processing-error') : null,
      failedPhotoId: status === 'failed' ? (server?.failedPhotoId ?? null) : null,
      pages,
      thumbnailKey: pages[0]?.thumbnailKey ?? photos[0]!.imageKey,
      draftCount: server ? draftsOf(server, savedIn(store)).length : 0,
      tutorPending: server?.tutorPending ?? false,
      reviewed: row.reviewed || hasSavedQuestion(id),
    };
  }

  /** Repeats the rows whenever something else that their views show changes. */
  function withViewChanges<Rows>(rows: Observable<Rows>): Observable<Rows> {
    return rows.pipe(
      switchMap((latest) => merge(link, queue.progressed, store.questions.changes).pipe(map(() => latest))),
    );
  }

  async function localDrafts({ id, photos }: CaptureView): Promise<Draft[]> {
    await Promise.all(photos.map(({ imageKey }) => media.uri(imageKey)));
    return media.whileAdding(async () => {
      const row = (await table.row(id))!;
      if (row.localDrafts.length > 0) return row.localDrafts;
      const drafts: Draft[] = [];
      for (const photo of photos) {
        for (const draft of unreadDrafts(id, photo)) {
          const cut = await ports.images.cut(await media.uri(photo.imageKey), {
            box: draft.box,
            rotation: photo.rotation,
          });
          await media.add(cut.uri, draft.images.originalImageKey);
          drafts.push({ ...draft, images: { ...draft.images, imageSize: cut.size } });
        }
      }
      await table.update([id], (now) => (requestOf(now) ? { ...now, localDrafts: drafts } : now));
      return drafts;
    });
  }

  async function draftsToShow(row: CaptureRow | undefined): Promise<Draft[] | null> {
    const view = viewOf(row);
    if (!row || view?.mode !== 'mistake') return null;
    if (view.status === 'done') return draftsOf(row.server!, savedOrJoinedIn(store));
    if (row.localDrafts.length > 0) return row.localDrafts;
    if (view.status === 'processing' || view.waiting === 'uploading' || view.failure === 'nothing-readable')
      return null;
    // A photo that the phone cannot cut, being damaged or on another phone, has no local drafts.
    return localDrafts(view).catch(() => null);
  }

  async function file(row: CaptureRow): Promise<void> {
    if (row.filed) return;
    await filePages(context, row.id, row.queued!);
    await table.update([row.id], (now) => ({ ...now, filed: true }));
  }

  async function enqueue(capture: NewCapture): Promise<void> {
    const queued = requestFor(store, capture, clock.now());
    const paper = capture.paperId ? store.papers.summaries.get(capture.paperId) : undefined;
    // The paper was deleted on another phone while the camera was open.
    if (paper && !paper.shown) return enqueue({ ...capture, paperId: undefined });
    if ((paper?.paper.pages.length ?? 0) + queued.photos.length > MAX.pages) {
      throw new RangeError(`A paper holds at most ${MAX.pages} pages`);
    }
    for (const [index, photo] of capture.photos.entries()) {
      if ('image' in photo) await media.add(photo.image.uri, queued.photos[index]!.imageKey);
      // The capture that holds the page is about to go.
      else if (capture.replaces) await media.uri(photo.pageKey);
    }
    if (capture.replaces) await handOnReview(store, capture.replaces, capture.id, queued);
    await add(capture.id, queued);
  }

  async function add(id: string, queued: CaptureRequest): Promise<void> {
    const row = captureRow(id, { queued, errand: 'submit', filed: queued.mode !== 'paper' });
    await table.upsert([id], () => row);
    await file(row);
  }

  const hide = (id: string): Promise<void> => table.update([id], (row) => ({ ...row, hidden: true }));

  function isListed(capture: CaptureSummary): boolean {
    return capture.paperId ? store.papers.summaries.get(capture.paperId)?.shown === true : !capture.readsPieces;
  }

  function isStranded(id: string): boolean {
    const capture = table.summaries.get(id);
    return !capture || capture.deleted || capture.status === 'done';
  }

  await upgradeReviews(store).catch(console.error);
  for (const row of await table.rows(idsOf(table.where(({ filed }) => !filed)))) await file(row).catch(console.error);

  return {
    submit: (capture) =>
      media.whileAdding(async () => {
        if (!table.summaries.has(capture.id)) await enqueue(capture);
        await file((await table.row(capture.id))!);
        if (capture.replaces) await hide(capture.replaces);
        const view = viewOf(await table.row(capture.id));
        if (!view) throw new Error(`Capture ${capture.id} has been deleted`);
        return view;
      }),

    observe: (id) => withViewChanges(table.observe(id)).pipe(map(viewOf), distinctUntilChanged(deepEqual)),

    hasRecent: () => newestFirst.value.some(isListed),

    observeRecent(limit) {
      const rows = merge(table.changes, store.papers.changes).pipe(
        startWith(null),
        map(() => newestFirst.value.filter(isListed)),
        switchMap((recent) => table.rows(idsOf(recent.slice(0, limit)))),
      );
      return withViewChanges(rows).pipe(
        map((recent) => recent.flatMap((row) => viewOf(row) ?? [])),
        distinctUntilChanged(deepEqual),
      );
    },

    observeDrafts: (id) =>
      withViewChanges(table.observe(id)).pipe(switchMap(draftsToShow), distinctUntilChanged(deepEqual)),

    observeStranded: (id) =>
      table.changes.pipe(
        startWith(null),
        map(() => isStranded(id)),
        distinctUntilChanged(),
      ),

    processQuestion: (questionId, language) =>
      media.whileAdding(async () => {
        const question = store.questions.summaries.get(questionId);
        if (!question?.shown || question.draftRevision > 0 || !isStranded(question.captureId)) return;
        const captureId = newId();
        await store.questions.update([questionId], (row) => {
          const updatedAt = editStamp(row.record.updatedAt, clock.nowMs());
          return withRecord(row, stamp({ ...row.record, captureId, updatedAt }, ['captureId'], updatedAt));
        });
        await add(captureId, requestForBoxes(ownPhotoOf(question), language, clock.now()));
      }),

    readPieces: (photo, language) =>
      media.whileAdding(() => add(photo.id, requestForBoxes(photo, language, clock.now()))),

    processPiece: (piece, change, language) =>
      media.whileAdding(async () => {
        const id = newId();
        await change({ ...piece, captureId: id, place: WHOLE_FRAME });
        await add(id, requestForBoxes({ ...ownPhotoOf(piece), id }, language, clock.now()));
      }),

    processPages: (paperId, language) =>
      media.whileAdding(async () => {
        const all = store.papers.summaries.get(paperId)?.paper.pages ?? [];
        const pages = all.filter(({ restoredPageKey, captureId }) => !restoredPageKey && isStranded(captureId));
        if (pages.length > 0) await add(newId(), requestForPages({ id: paperId, pages }, language, clock.now()));
      }),

    markReviewed: (id) => table.update([id], (row) => ({ ...row, reviewed: true })),

    async retry(id) {
      // A paper is not sent while a removal can be undone, and the server must hear of that removal first.
      const paperId = table.summaries.get(id)?.paperId;
      if (paperId && undoWindows.heldIds().has(paperId)) await undoWindows.commitAll();
      await table.update([id], (row) =>
        statusOf(row) === 'failed' && !row.hidden
          ? { ...row, failure: null, errand: row.server ? 'retry' : 'submit' }
          : { ...row, refusal: null },
      );
      void queue.run(id);
    },

    async remove(id) {
      const paperId = table.summaries.get(id)?.paperId;
      if (paperId) await withdrawPendingPages(context, id, paperId);
      await hide(id);
    },
  };
}
