import {
  type CaptureRequest,
  cornersOf,
  type Draft,
  fromPhoto,
  type MediaKey,
  type Place,
  type QuestionEdit,
} from '@notebook/domain';
import { draftsOf, unreadDrafts } from '../store/capture-drafts.ts';
import { requestOf } from '../store/capture-row.ts';
import type { Store } from '../store/store.ts';
import { isEdited, type ReviewedDraft, type ReviewState, reviewKey, reviewOf, withReviewed } from './review.ts';
import { savedIn } from './settle.ts';

/** Hands a review on to the capture that boxes its pages again, whose photos are those pages. */
export async function handOnReview(
  store: Store,
  fromId: string,
  toId: string,
  { photos }: CaptureRequest,
): Promise<void> {
  const capture = (await store.captures.row(fromId))?.server;
  if (!capture) return;
  const isSaved = savedIn(store);
  const state = store.state.get<ReviewState>(reviewKey(fromId)) ?? {};
  const hasBoxes = photos.some(({ boxes }) => boxes.length > 0);
  const handed = reviewOf(state, draftsOf(capture, isSaved)).flatMap(({ draft, ...work }): ReviewedDraft[] => {
    const page = capture.pages.find(({ id }) => id === draft.pageId);
    const photo = photos.find(({ imageKey }) => imageKey === page?.pageKey);
    const { place } = draft.images;
    const onPage = page?.place && place ? (place.map(fromPhoto(page.place)) as Place) : cornersOf(draft.box);
    const moved: Draft = { ...draft, pageId: photo?.id ?? draft.pageId, images: { ...draft.images, place: onPage } };
    const isDone = isSaved(draft.id) || state.repeats?.[draft.id];
    if (!isDone && isEdited(work)) return [{ ...work, draft: moved }];
    // A page without boxes gets its proposals again, none of which the user wanted.
    return photo?.boxes.length || !hasBoxes
      ? []
      : [{ draft: { ...moved, preselected: true }, chosen: false, edit: {} }];
  });
  await store.state.set(reviewKey(toId), withReviewed({ source: state.source }, handed));
}

const FIRST_PREFIX = 'review/1/';

/** It named only the image that a draft had. */
interface FirstReviewState extends Omit<ReviewState, 'drafts'> {
  drafts?: Record<string, { chosen?: boolean; edit: QuestionEdit; imageKey: MediaKey }>;
}

export async function upgradeReviews(store: Store): Promise<void> {
  for (const [id, { drafts = {}, ...rest }] of store.state.under<FirstReviewState>(FIRST_PREFIX)) {
    const row = await store.captures.row(id);
    const photos = (row && requestOf(row)?.photos) ?? [];
    const known = [...(row?.server?.drafts ?? []), ...photos.flatMap((photo) => unreadDrafts(id, photo))];
    const reviewed = Object.values(drafts).flatMap(({ chosen = true, edit, imageKey }) => {
      const draft = known.find(({ images }) => images.originalImageKey === imageKey);
      return draft ? [{ draft, chosen, edit }] : [];
    });
    await store.state.set(reviewKey(id), withReviewed(rest, reviewed));
    await store.state.set(FIRST_PREFIX + id, undefined);
  }
}
