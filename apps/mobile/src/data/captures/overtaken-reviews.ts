import type { QuestionService } from '../services/index.ts';
import { draftsOf } from '../store/capture-drafts.ts';
import type { Store } from '../store/store.ts';
import {
  hasEdits,
  isEdited,
  REVIEW_PREFIX,
  type ReviewState,
  reviewKey,
  reviewOf,
  stampedEdit,
  withoutSaved,
} from './review.ts';
import { savedIn } from './settle.ts';

/**
 * Saves what was typed on a draft that can no longer be reviewed, because its capture is gone or another phone has saved
 * it. Each field counts as written when it was typed, so it beats no later edit.
 */
export async function saveOvertakenReviews(
  store: Store,
  questions: Pick<QuestionService, 'saveDraft' | 'savedId'>,
): Promise<void> {
  const isSaved = savedIn(store);
  for (const [id, state] of store.state.under<ReviewState>(REVIEW_PREFIX)) {
    const isGone = store.captures.summaries.get(id)?.deleted;
    if (!isGone && !hasEdits(state)) continue;
    const capture = (await store.captures.row(id))?.server;
    const drafts = capture ? draftsOf(capture, isSaved) : [];
    const overtaken = reviewOf(state, drafts).filter((each) => isEdited(each) && (isGone || isSaved(each.draft.id)));
    const named = state.source === undefined ? {} : { source: state.source };
    for (const { draft, ...work } of overtaken) {
      const wasDeleted = !questions.savedId(draft.id) && store.questions.summaries.has(draft.id);
      const { editedAt, ...edit } = stampedEdit({ ...work, edit: { ...named, ...work.edit } });
      if (!wasDeleted && !state.repeats?.[draft.id]) await questions.saveDraft(id, draft, edit, editedAt);
    }
    if (!isGone && overtaken.length === 0) continue;
    const key = reviewKey(id);
    // What was typed meanwhile must be saved too, before the review is forgotten.
    if (store.state.get(key) !== state) return saveOvertakenReviews(store, questions);
    const isOvertaken = (draftId: string): boolean => overtaken.some(({ draft }) => draft.id === draftId);
    await store.state.set(key, isGone ? undefined : withoutSaved(state, drafts, isOvertaken));
  }
}
