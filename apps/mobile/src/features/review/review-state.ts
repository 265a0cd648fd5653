import { type Draft, MAX, type MediaKey, type QuestionEdit } from '@notebook/domain';

/** What the user has done to one draft. Only changed fields are kept, so a later reading fills in the rest. */
interface DraftChanges {
  pageId: string;
  chosen?: boolean;
  edit: QuestionEdit;
  /** The image that the strokes were drawn on. */
  imageKey: MediaKey;
}

/** A capture's unsaved review, kept on the phone. */
export interface ReviewState {
  drafts?: Record<string, DraftChanges>;
  /** For each draft or homework item that was counted as wrong again, the question that it repeats. */
  repeats?: Record<string, string>;
}

export interface ReviewedDraft {
  draft: Draft;
  chosen: boolean;
  edit: QuestionEdit;
}

export function reviewKey(captureId: string): string {
  return `review/1/${captureId}`;
}

/**
 * A photo that had to wait is one draft, and the server may then find several questions in it. What was typed
 * meanwhile passes to the likeliest of them.
 */
function changesOf(state: ReviewState, drafts: readonly Draft[], draft: Draft): DraftChanges | undefined {
  const own = state.drafts?.[draft.id];
  if (own) return own;
  const orphan = Object.entries(state.drafts ?? {}).find(
    ([id, { pageId }]) => pageId === draft.pageId && !drafts.some((other) => other.id === id),
  );
  if (!orphan) return undefined;
  const onPage = drafts.filter(({ pageId }) => pageId === draft.pageId);
  const heir = onPage.find(({ preselected }) => preselected) ?? onPage[0];
  return heir?.id === draft.id ? { chosen: true, ...orphan[1] } : undefined;
}

export function reviewOf(state: ReviewState, drafts: readonly Draft[], draft: Draft): ReviewedDraft {
  const changes = changesOf(state, drafts, draft);
  const { strokes, ...typed } = changes?.edit ?? {};
  // Strokes drawn on the photo would land elsewhere on the flattened page.
  const edit = strokes && changes?.imageKey === draft.images.originalImageKey ? { ...typed, strokes } : typed;
  return { draft, edit, chosen: changes?.chosen ?? draft.preselected };
}

export function withChange(
  state: ReviewState,
  drafts: readonly Draft[],
  draft: Draft,
  change: { chosen?: boolean; edit?: QuestionEdit },
): ReviewState {
  const before = reviewOf(state, drafts, draft);
  const changes = {
    pageId: draft.pageId,
    chosen: change.chosen ?? before.chosen,
    edit: { ...before.edit, ...change.edit },
    imageKey: draft.images.originalImageKey,
  };
  return { ...state, drafts: { ...state.drafts, [draft.id]: changes } };
}

/** Forgets what was typed on drafts that are now questions. Undefined once nothing is left to remember. */
export function withoutSaved(
  state: ReviewState,
  drafts: readonly Draft[],
  isSaved: (draftId: string) => boolean,
): ReviewState | undefined {
  const kept = drafts.flatMap((draft) => {
    const changes = changesOf(state, drafts, draft);
    return changes && !isSaved(draft.id) ? [[draft.id, changes] as const] : [];
  });
  return kept.length > 0 || state.repeats ? { ...state, drafts: Object.fromEntries(kept) } : undefined;
}

/** What a stored question takes from a draft that repeats it, so that nothing typed is lost. */
export function carriedOver({ correctAnswer, explanation, note }: QuestionEdit, storedNote: string): QuestionEdit {
  return {
    ...(correctAnswer && { correctAnswer }),
    ...(explanation && { explanation }),
    ...(note && !storedNote.includes(note) && { note: `${storedNote}\n${note}`.trim().slice(0, MAX.textLength) }),
  };
}
