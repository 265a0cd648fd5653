import { capturesAwaitedBy, DAY_MS, isRead, type Piece } from '@notebook/domain';
import type { Context } from '../context.ts';
import { folderOf } from '../media/media.ts';
import { draftsOf, type IsSaved } from '../store/capture-drafts.ts';
import { type CaptureSummary, captureRow } from '../store/capture-row.ts';
import { isUnerased, type QuestionEntry } from '../store/question-row.ts';
import type { Store } from '../store/store.ts';
import { type SyncedSummary, usableId, withRecord } from '../store/synced-row.ts';
import { idsOf } from '../store/table.ts';
import {
  hasEdits,
  piecesIn,
  REVIEW_PREFIX,
  type ReviewState,
  reviewKey,
  withPiecesRead,
  withReviewed,
} from './review.ts';
import { takeInDraft, takeInPages, takeInPieces } from './take-in.ts';
import { SCAN_PREFIX, scanKey, type UnfinishedScan } from './unfinished-scan.ts';
import { unsavedPieces } from './unsaved-work.ts';

export function savedIn({ questions }: Store): IsSaved {
  return (draftId) => questions.summaries.has(usableId(questions.summaries, draftId));
}

/** Also counts a draft that is a piece of a saved question, at the cost of a pass over the notebook. */
export function savedOrJoinedIn(store: Store): IsSaved {
  const joined = new Set(
    store.questions.where(({ pieceIds }) => pieceIds.length > 0).flatMap(({ pieceIds }) => pieceIds),
  );
  return (draftId) => joined.has(draftId) || savedIn(store)(draftId);
}

function awaitingPieces({ questions }: Store, captureId: string): QuestionEntry[] {
  return questions.where(({ awaitedCaptureIds }) => awaitedCaptureIds.includes(captureId));
}

/** The pieces of saved questions that a capture has yet to read. */
export async function piecesToRead(store: Store, captureId: string): Promise<Piece[]> {
  const rows = await store.questions.rows(idsOf(awaitingPieces(store, captureId)));
  return rows.flatMap(({ record }) => record.pieces).filter((piece) => piece.captureId === captureId && !isRead(piece));
}

function capturesWithNews({ questions, papers, captures }: Store): string[] {
  const ids = new Set<string>();
  for (const { captureId } of questions.where(({ draftRevision, deleted }) => draftRevision === 0 && !deleted)) {
    if (captures.summaries.get(captureId)?.status === 'done') ids.add(captureId);
  }
  for (const { awaitedCaptureIds } of questions.summaries.values()) {
    for (const id of awaitedCaptureIds) if (captures.summaries.get(id)?.status === 'done') ids.add(id);
  }
  for (const { id, revised, paperId, restoredPageIds } of captures.summaries.values()) {
    for (const draftId in revised) {
      const question = questions.summaries.get(usableId(questions.summaries, draftId));
      if (question && question.draftRevision < revised[draftId]!) ids.add(id);
    }
    const paper = paperId && restoredPageIds.length > 0 ? papers.summaries.get(paperId)?.paper : undefined;
    if (paper?.pages.some((page) => page.captureId === id && !page.restoredPageKey)) ids.add(id);
  }
  return [...ids];
}

async function takeInNews(store: Store): Promise<void> {
  for (const { server: capture } of await store.captures.rows(capturesWithNews(store))) {
    if (!capture) continue;
    const read = draftsOf(capture, savedOrJoinedIn(store));
    const drafts = new Map(read.map((draft) => [usableId(store.questions.summaries, draft.id), draft]));
    await store.questions.update(drafts.keys(), (row) => {
      const record = takeInDraft(row.record, drafts.get(row.id)!, capture);
      return record === row.record ? row : withRecord(row, record);
    });
    await store.questions.update(idsOf(awaitingPieces(store, capture.id)), (row) => {
      const record = takeInPieces(row.record, read);
      return record === row.record ? row : withRecord(row, record);
    });
    await store.papers.update(capture.paperId ? [capture.paperId] : [], (row) => {
      const record = takeInPages(row.record, capture);
      return record === row.record ? row : withRecord(row, record);
    });
  }
}

async function takeInReviewedPieces({ state, captures }: Store): Promise<void> {
  for (const [id, review] of state.under<ReviewState>(REVIEW_PREFIX)) {
    const awaited = capturesAwaitedBy(piecesIn(review));
    const readers = await captures.rows(awaited.filter((captureId) => captures.summaries.get(captureId)?.readsPieces));
    const read = readers.flatMap(({ server }) => server?.drafts ?? []);
    const latest = state.get<ReviewState>(reviewKey(id));
    if (read.length === 0 || !latest?.drafts) continue;
    const taken = Object.values(latest.drafts).map((each) => ({ ...each, edit: withPiecesRead(each, read) }));
    await state.set(reviewKey(id), withReviewed(latest, taken));
  }
}

/** The server keeps a deleted capture's files, and waives limits, only for the records that it has. */
export function hasUnsentRecords({ questions, papers }: Store, { id, paperId }: CaptureSummary): boolean {
  if (paperId && papers.summaries.get(paperId)?.unsent) return true;
  return questions
    .where(({ unsent, deleted }) => unsent && !deleted)
    .some(({ captureId, otherKeys }) => captureId === id || otherKeys.map(folderOf).includes(id));
}

/** The API asks no room of a capture whose question or paper it holds, though that may have taken the last place. */
export function holdsItsPlace({ questions, papers }: Store, { id, paperId, refusal }: CaptureSummary): boolean {
  const isSent = ({ unsent, deleted }: SyncedSummary): boolean => !unsent && !deleted;
  if (refusal === 'papers') return papers.where((paper) => paper.id === paperId).some(isSent);
  return refusal === 'questions' && questions.where(({ captureId }) => captureId === id).some(isSent);
}

/** One that failed to read pieces stays while it can say why they still have their handwriting. */
function isAwaitedByPiece(store: Store, { id, status, readsPieces }: CaptureSummary): boolean {
  const saved = awaitingPieces(store, id);
  const unsaved = readsPieces ? unsavedPieces(store).filter(({ captureId }) => captureId === id) : [];
  if (status !== 'failed') return unsaved.length > 0 || saved.length > 0;
  return unsaved.some(isUnerased) || (readsPieces && saved.some(({ hasUnerasedPiece }) => hasUnerasedPiece));
}

/** A saved question still gets its blank image and the tutor's answer after the user has cleared the capture away. */
function isStillNeeded(store: Store, capture: CaptureSummary): boolean {
  if (capture.onServer && hasUnsentRecords(store, capture)) return true;
  if (store.captures.where(({ borrowedKeys }) => borrowedKeys.map(folderOf).includes(capture.id)).length > 0)
    return true;
  if (isAwaitedByPiece(store, capture)) return true;
  const saved = store.questions.where(({ captureId, deleted }) => captureId === capture.id && !deleted);
  return capture.status !== 'failed' && saved.some(({ draftRevision }) => draftRevision === 0 || capture.tutorPending);
}

/** A paper holds its restored pages itself, so a finished capture would keep nothing but the ones that were removed. */
function keepsRemovedPage({ papers }: Store, { paperId, status, restoredPageIds }: CaptureSummary): boolean {
  const paper = paperId && status === 'done' ? papers.summaries.get(paperId)?.paper : undefined;
  if (!paper?.removedPageIds.some((id) => restoredPageIds.includes(id))) return false;
  return paper.pages.every(({ id, restoredPageKey }) => restoredPageKey || !restoredPageIds.includes(id));
}

/** After a server's restore, a phone that had yet to hear a paper's result submits it again, without its photos. */
function wasReadElsewhere({ papers }: Store, { id, paperId, status, onServer }: CaptureSummary): boolean {
  const paper = paperId && status === 'failed' && !onServer ? papers.summaries.get(paperId)?.paper : undefined;
  const pages = paper?.pages.filter(({ captureId }) => captureId === id) ?? [];
  return pages.length > 0 && pages.every(({ restoredPageKey }) => restoredPageKey);
}

/** Tells the captures that the user has deleted: themselves, with their paper or a page, or with their last question. */
function unwantedIn({ store, clock }: Context): (capture: CaptureSummary) => boolean {
  const { questions, papers, state } = store;
  const kept = new Set<string>();
  const deletions = new Map<string, number>();
  for (const { captureId, deleted } of questions.summaries.values()) {
    if (deleted) deletions.set(captureId, (deletions.get(captureId) ?? 0) + 1);
    else kept.add(captureId);
  }
  const isGone = (paperId: string | null): boolean =>
    paperId !== null && papers.summaries.get(paperId)?.deleted === true;
  return (capture) => {
    const { id, shown, paperId, boxedPaperId, deletionsToSpend, onServer, reviewed, updatedAt } = capture;
    if (!shown || isGone(paperId) || keepsRemovedPage(store, capture) || wasReadElsewhere(store, capture)) return true;
    // Another phone's is left for that phone to delete, which it never will if it has been wiped.
    if (capture.readsPieces) {
      const idleSince = updatedAt ?? (capture.status === 'failed' ? capture.createdAt : null);
      return idleSince !== null && Date.parse(idleSince) + DAY_MS < clock.heardMs;
    }
    if (kept.has(id)) return isGone(boxedPaperId);
    if (deletionsToSpend === null) return false;
    const deleted = deletions.get(id) ?? 0;
    // What a finished review left unsaved was joined, counted as wrong again or not wanted.
    if (reviewed && !hasEdits(state.get(reviewKey(id)))) return deleted > 0 || isGone(boxedPaperId);
    // For those that it has the server decides, since another phone may have saved more.
    return !onServer && deleted >= deletionsToSpend;
  };
}

async function buryUnwanted(context: Context): Promise<void> {
  const { store, link } = context;
  const isUnwanted = unwantedIn(context);
  const unwanted = store.captures.where(
    (capture) => !capture.deleted && isUnwanted(capture) && !isStillNeeded(store, capture),
  );
  const reviews = store.state.under(REVIEW_PREFIX);
  for (const { id, shown } of unwanted) if (!shown && reviews.has(id)) await store.state.set(reviewKey(id), undefined);
  // Even a capture that is still queued may have reached the API, its reply lost.
  await store.captures.update(idsOf(unwanted), ({ id }) =>
    captureRow(id, { errand: link.value === 'guest' ? null : 'delete' }),
  );
}

async function forgetFinishedScans({ state, captures, papers }: Store): Promise<void> {
  for (const [paperId, scan] of state.under<UnfinishedScan>(SCAN_PREFIX)) {
    // Photos for a paper that has been deleted since can still make a new one.
    const isHomeless = papers.summaries.get(paperId)?.deleted && !state.get(scanKey());
    if (isHomeless) await state.set(scanKey(), scan);
    if (isHomeless || captures.summaries.has(scan.id)) await state.set(scanKey(paperId), undefined);
  }
}

/**
 * Brings questions, papers and captures into agreement with each other. It works from what is stored, never from
 * events, so it needs no network and makes up for whatever a crash interrupted.
 */
export async function settle(context: Context): Promise<void> {
  await takeInNews(context.store);
  await takeInReviewedPieces(context.store);
  await buryUnwanted(context);
  await forgetFinishedScans(context.store);
}
