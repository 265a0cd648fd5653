import {
  type Box,
  boxAround,
  canvasOf,
  type Draft,
  foundOn,
  foundOnContinuations,
  type Instant,
  lackedBy,
  mergeFields,
  mergePictures,
  moveStrokes,
  type Piece,
  type Question,
  type QuestionEdit,
  type Stamped,
  stamp,
  textWith,
  toInstant,
  withChangesCounted,
  withReadings,
} from '@notebook/domain';
import { isWholePage } from '../store/capture-drafts.ts';

/** What the user has done to one draft. Only changed fields are kept, so a later reading fills in the rest. */
export interface ReviewedDraft {
  /** As it was then: its place ties the work to the photo, and its images are those that the strokes lie on. */
  draft: Draft;
  chosen: boolean;
  edit: QuestionEdit;
  /** Earlier releases kept no times. */
  editedAt?: Stamped['editedAt'];
}

/** A capture's unsaved review, kept on the phone. */
export interface ReviewState {
  drafts?: Record<string, ReviewedDraft>;
  /** For each draft or homework item that was counted as wrong again, the question that it repeats. */
  repeats?: Record<string, string>;
  /** The source of all its questions, once the user has named one. */
  source?: string;
}

export const REVIEW_PREFIX = 'review/2/';

export function reviewKey(captureId: string): string {
  return REVIEW_PREFIX + captureId;
}

export function isEdited({ edit }: Pick<ReviewedDraft, 'edit'>): boolean {
  return Object.keys(edit).length > 0;
}

export function hasEdits(state: ReviewState | undefined): boolean {
  return Object.values(state?.drafts ?? {}).some(isEdited);
}

export function piecesIn({ drafts = {} }: ReviewState): Piece[] {
  return Object.values(drafts).flatMap(({ edit }) => edit.pieces ?? []);
}

/** The edit, with the blanks, words and answers of the pieces that were joined before they were read. */
export function withPiecesRead(
  { draft, edit }: Pick<ReviewedDraft, 'draft' | 'edit'>,
  drafts: readonly Draft[],
): QuestionEdit {
  const { text, pieces: joined } = edit;
  if (!joined) return edit;
  const pieces = withReadings(joined, drafts);
  const found = lackedBy(foundOn(draft), foundOnContinuations(pieces, drafts));
  return { ...found, ...edit, pieces, ...(text !== undefined && { text: textWith({ text, pieces: joined }, pieces) }) };
}

/** An edit with the time at which each field was written. One without a time is older than any other. */
export function stampedEdit({ edit, editedAt }: Pick<ReviewedDraft, 'edit' | 'editedAt'>): QuestionEdit & Stamped {
  const times = Object.keys(edit).map((field) => [field, editedAt?.[field] ?? toInstant(0)]);
  return { ...edit, editedAt: Object.fromEntries(times) };
}

/** Whether most of the smaller one lies within the other. */
function overlaps(a: Draft, b: Draft): boolean {
  if (a.pageId !== b.pageId || !a.images.place || !b.images.place) return false;
  const [p, q] = [boxAround(a.images.place), boxAround(b.images.place)];
  const width = Math.min(p.x + p.width, q.x + q.width) - Math.max(p.x, q.x);
  const height = Math.min(p.y + p.height, q.y + q.height) - Math.max(p.y, q.y);
  const area = (box: Box): number => box.width * box.height;
  return width > 0 && width * height > Math.min(area(p), area(q)) / 2;
}

function movedTo(draft: Draft, { draft: from, edit, ...rest }: ReviewedDraft): ReviewedDraft {
  const strokes = edit.strokes && moveStrokes(edit.strokes, canvasOf(from.images), canvasOf(draft.images));
  return { ...rest, draft, edit: strokes ? { ...edit, strokes } : edit };
}

/**
 * The capture's drafts with the user's work. Work on a draft that is gone, as after processing or boxing again, passes
 * to the one draft in its place. Where there are several, none or only the whole page, it stays a draft of its own.
 */
export function reviewOf({ drafts: worked = {} }: ReviewState, drafts: readonly Draft[]): ReviewedDraft[] {
  const byDraft = new Map(drafts.map((draft) => [draft.id, worked[draft.id]]));
  const apart: ReviewedDraft[] = [];
  for (const work of Object.values(worked).filter(({ draft }) => !byDraft.has(draft.id))) {
    const [heir, ...rivals] = drafts.filter((draft) => overlaps(draft, work.draft) && !isWholePage(draft));
    if (heir && rivals.length === 0 && !byDraft.get(heir.id)) byDraft.set(heir.id, work);
    else if (isEdited(work)) apart.push(work);
  }
  const own = drafts.map((draft) =>
    movedTo(draft, byDraft.get(draft.id) ?? { draft, chosen: draft.preselected, edit: {} }),
  );
  return [...apart, ...own];
}

/** Keeps those that the user has touched. */
export function withReviewed(state: ReviewState, reviewed: readonly ReviewedDraft[]): ReviewState {
  const touched = reviewed.filter((each) => isEdited(each) || each.chosen !== each.draft.preselected);
  return { ...state, drafts: Object.fromEntries(touched.map((each) => [each.draft.id, each])) };
}

/** `draft` is the one that the user saw, which a reading may have replaced since. */
export function withChange(
  state: ReviewState,
  drafts: readonly Draft[],
  draft: Draft,
  change: { chosen?: boolean; edit?: QuestionEdit },
  now: Instant,
): ReviewState {
  const isOwn = (each: ReviewedDraft): boolean => each.draft.id === draft.id;
  const current = reviewOf(state, drafts);
  const all = current.some(isOwn) ? current : Object.values(state.drafts ?? {});
  const before = movedTo(draft, all.find(isOwn) ?? { draft, chosen: draft.preselected, edit: {} });
  const { editedAt } = stamp(stampedEdit(before), Object.keys(change.edit ?? {}), now);
  const after = { draft, chosen: change.chosen ?? before.chosen, edit: { ...before.edit, ...change.edit }, editedAt };
  return withReviewed(state, all.some(isOwn) ? all.map((each) => (isOwn(each) ? after : each)) : [...all, after]);
}

function mergeWork(own: ReviewedDraft, other: ReviewedDraft): ReviewedDraft {
  const read = { text: '', pieces: own.draft.extras.pieces, answerPictures: [] };
  const versionOf = (work: ReviewedDraft): Pick<Question, keyof typeof read | 'editedAt'> =>
    withChangesCounted({ ...read, ...stampedEdit(work) }, read);
  const { editedAt, ...edit } = mergeFields(stampedEdit(own), stampedEdit(other));
  const { pieces, answerPictures } = mergePictures(versionOf(own), versionOf(other));
  if (edit.pieces) edit.pieces = pieces;
  if (edit.answerPictures) edit.answerPictures = answerPictures;
  if (edit.text !== undefined) edit.text = textWith(versionOf(edit.text === own.edit.text ? own : other), pieces);
  return { ...own, edit, editedAt };
}

/** Two reviews of one capture as one, with the pictures of both and every other field as it was last written. */
export function mergeReviews(held: ReviewState, brought: ReviewState): ReviewState {
  const merged = Object.entries(held.drafts ?? {}).map(([id, own]) => [
    id,
    mergeWork(own, movedTo(own.draft, brought.drafts?.[id] ?? own)),
  ]);
  return {
    ...held,
    source: held.source ?? brought.source,
    drafts: { ...brought.drafts, ...Object.fromEntries(merged) },
  };
}

/** Forgets what was typed on drafts that are now questions. Undefined once nothing is left to remember. */
export function withoutSaved(
  state: ReviewState,
  drafts: readonly Draft[],
  isSaved: (draftId: string) => boolean,
): ReviewState | undefined {
  const unsaved = reviewOf(state, drafts).filter(({ draft }) => !isSaved(draft.id) && !state.repeats?.[draft.id]);
  const left = withReviewed(state, unsaved);
  return Object.keys(left.drafts!).length > 0 || left.repeats || left.source !== undefined ? left : undefined;
}
