import {
  type Capture,
  canvasOf,
  type Draft,
  foundOn,
  foundOnContinuations,
  lackedBy,
  moveStrokes,
  type Paper,
  type PaperPage,
  type Question,
  restorePage,
  textWith,
  withReadings,
} from '@notebook/domain';
import { agreeingWith, typedIn, withoutContradicted } from '../questions/corrections.ts';
import { automaticStamp } from '../store/synced-row.ts';
import { byId } from '../store/table.ts';

/** A saved question with a later reading of it, in every field that the user has not edited. */
export function takeInDraft(question: Question, draft: Draft, { photos }: Capture): Question {
  const { revision, extras } = draft;
  if (question.deleted || revision <= question.draftRevision) return question;
  const { pieces } = 'pieces' in question.editedAt ? question : extras;
  const text = textWith({ ...draft.content, ...extras }, pieces);
  const content = { ...withoutContradicted(draft.content, { text }), text };
  const isFromOwnPicture = photos.some(({ imageKey }) => imageKey === question.originalImageKey);
  const images = isFromOwnPicture ? { ...draft.images, place: question.place } : draft.images;
  return {
    ...question,
    ...images,
    ...extras,
    source: question.source || extras.source,
    ...agreeingWith(question, content),
    ...lackedBy(foundOn(draft), [question]),
    // Joined before it was read, it has only its continuations' words.
    ...(question.text && !textWith(question, []) && { text }),
    strokes: moveStrokes(question.strokes, canvasOf(question), canvasOf(images)),
    draftRevision: revision,
    updatedAt: automaticStamp(question.updatedAt),
  };
}

/** A question with the readings of the pieces that were joined to it before they had been read. */
export function takeInPieces(question: Question, drafts: readonly Draft[]): Question {
  const pieces = withReadings(question.pieces, drafts);
  if (pieces.every((piece, index) => piece === question.pieces[index])) return question;
  const text = textWith(question, pieces);
  const found = { ...lackedBy(question, foundOnContinuations(pieces, drafts)), ...typedIn(question) };
  return {
    ...withoutContradicted({ ...question, ...found }, { text }),
    text,
    pieces,
    updatedAt: automaticStamp(question.updatedAt),
  };
}

/** A paper with those of its pending pages that the capture has restored, and a title and subject if it has none. */
export function takeInPages(paper: Paper, capture: Capture): Paper {
  const restored = byId(capture.pages);
  const pages = paper.pages.map((page): PaperPage => {
    const result = page.restoredPageKey === null && restored.get(page.id);
    if (!result) return page;
    const { textHeightPx: _, ...images } = result;
    return restorePage(page, images);
  });
  if (pages.every((page, index) => page === paper.pages[index])) return paper;
  // The suggestion is read from the first photo, and so is taken in once, with that page.
  const firstId = capture.photos[0]!.id;
  const takesFirst = restored.has(firstId) && paper.pages.some((page) => page.id === firstId && !page.restoredPageKey);
  const suggestion = takesFirst ? capture.suggestion : null;
  return {
    ...paper,
    pages,
    title: paper.title || (suggestion?.title ?? ''),
    subject: paper.subject === 'other' ? (suggestion?.subject ?? 'other') : paper.subject,
    pdfKey: null,
    updatedAt: automaticStamp(paper.updatedAt),
  };
}
