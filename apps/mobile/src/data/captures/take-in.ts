import type { Capture, Draft, Paper, PaperPage, Question } from '@notebook/domain';
import { judge, solve } from '@notebook/marking';
import { withoutStaleAnswer } from '../questions/corrected-text.ts';
import { byId } from '../store/table.ts';
import { automaticStamp } from '../sync/synced-row.ts';

/** A saved question with a later reading of it, in every field that the user has not edited. */
export function takeInDraft(question: Question, { revision, content, images }: Draft): Question {
  if (question.deleted || revision <= question.draftRevision) return question;
  const typed = Object.fromEntries(question.editedFields.map((field) => [field, question[field]]));
  // A typed text that calculation cannot answer may be only a name for the question, which the reading then answers.
  const isRetyped = 'text' in typed && solve(question.text, 'en') !== null;
  const read = { ...(isRetyped ? withoutStaleAnswer(content, question.text) : content) };
  if ('correctAnswer' in typed) {
    read.answerSource = question.answerSource;
    const { text, correctAnswer, subject } = content;
    const verdict = judge({ question: text, expected: correctAnswer, given: question.correctAnswer, subject });
    // Working that leads to another answer than the user's would only confuse.
    if (verdict === 'wrong') Object.assign(read, { explanation: question.explanation, slip: question.slip });
  }
  return {
    ...question,
    ...read,
    ...typed,
    ...images,
    // Strokes that covered handwriting on the photo would land on print in the flattened image.
    strokes: images.originalImageKey === question.originalImageKey ? question.strokes : [],
    draftRevision: revision,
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
    // The server turns a page upright by its text, so a turn that set the photo upright would now tip it over.
    return { ...page, ...images, rotation: 0, split: page.split || images.gutter !== null, strokes: [] };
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
