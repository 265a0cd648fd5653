import { type PageJob, type QuestionReading, UNCLASSIFIED } from '@notebook/domain';
import type { Classifier } from '../classifier/index.ts';
import { type AnswerLookup, gradePage, readAnswers } from '../homework/index.ts';
import type { PageLayout, Readers } from '../layout/index.ts';
import { centredIn, toBox, toRect } from '../layout/rects.ts';
import { cutLayers } from '../page/cut.ts';
import { encodePictures } from '../page/pictures.ts';
import type { ReadPage } from '../page/read-page.ts';
import { transcribe } from '../transcript/index.ts';
import { contentOf } from './content.ts';
import { placesOn, type QuestionPlace } from './places.ts';

/** A page is nearly always of one subject, so a question goes against its page only when it is this sure. */
const SURE_ON_ITS_OWN = 0.97;

async function wordsAt(
  { layout, within, print }: QuestionPlace,
  answerTo: AnswerLookup,
  readers: Readers,
  signal: AbortSignal,
): Promise<{ text: string; answer: string }> {
  const text = await transcribe(print, readers);
  if (text) return { text, answer: answerTo(print.lines.flatMap((line) => line.tokens)) };
  // In an exercise book the question is handwritten too, and grading can tell it from its answer.
  const items = (await gradePage(layout, readers, { language: 'en', classify: () => UNCLASSIFIED }, signal)).filter(
    ({ box }) => centredIn(toRect(within, layout.size), [toRect(box, layout.size)]).length > 0,
  );
  return {
    text: items.map(({ question }) => question).join('\n'),
    answer: items
      .map(({ detected }) => detected)
      .join('\n')
      .trim(),
  };
}

export async function readQuestions(
  page: ReadPage,
  { crop, language }: PageJob,
  readers: Readers,
  classifier: Classifier,
  signal: AbortSignal,
): Promise<QuestionReading[]> {
  const read = [];
  const answers = new Map<PageLayout, AnswerLookup>();
  for (const place of placesOn(page, crop.boxes)) {
    signal.throwIfAborted();
    if (!answers.has(place.layout)) answers.set(place.layout, await readAnswers(place.layout, readers, signal));
    read.push({ ...place, ...(await wordsAt(place, answers.get(place.layout)!, readers, signal)) });
  }

  const ofPage = classifier(read.map(({ text }) => text).join('\n')).subject;
  const onThisPage: Classifier = (text) => {
    const own = classifier(text);
    return own.subject.confidence < Math.min(SURE_ON_ITS_OWN, ofPage.confidence) ? { ...own, subject: ofPage } : own;
  };
  const questions: QuestionReading[] = [];
  for (const { rect, boxId, preselected, text, answer } of read) {
    signal.throwIfAborted();
    const pictures = await encodePictures(cutLayers(page.layers, rect));
    questions.push({
      boxId,
      preselected,
      box: toBox(rect, page.layers.even),
      content: contentOf(text, answer, language, onThisPage),
      correction: '',
      pictures,
      pieces: [],
    });
  }
  return questions;
}
