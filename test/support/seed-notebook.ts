import { randomUUID } from 'node:crypto';
import {
  type Attempt,
  addDays,
  compareText,
  DAY_MS,
  dayIn,
  daysBetween,
  firstProgress,
  foldProgress,
  mediaKey,
  PHOTO,
  type Question,
  toInstant,
} from '@notebook/domain';
import { mark } from '@notebook/marking';
import type { Locator, Page } from 'playwright-core';
import sharp from 'sharp';
import type { Client } from '../../apps/api/test/support/client.ts';
import { typesetHtml } from '../../apps/mobile/src/typeset/html.ts';
import { SAMPLE_MISTAKES, type SampleMistake } from './sample-mistakes.ts';

/** Photos are taken from different distances. */
const FONT_SIZES_PX = [28, 40, 34];
const HOUR_MS = DAY_MS / 24;
const STYLE = `
body { margin: 0; color: #111; font-family: 'Times New Roman', 'Noto Serif CJK SC', serif; line-height: 1.7; }
section { position: relative; width: fit-content; min-width: 9em; max-width: 30em; padding: 0.5em 0.6em 1.2em; white-space: pre-wrap; }
figure { margin: 0; width: 14em; }
figure text { font-size: 26px; }
mark { display: none; position: absolute; right: 0.6em; bottom: 0; background: none; color: #27408b; rotate: -3deg; font: 1.15em 'LXGW WenKai', cursive; }
mark::after { content: ' ✗'; color: #d0302a; }
.written mark { display: block; }`;

/** Prints all the questions on one page, with and without the pupil's answers, and cuts them out. */
async function draw(page: Page, mistakes: readonly SampleMistake[]) {
  const sections = mistakes.map(async ({ text, figure, myAnswer }, at) => {
    const drawing = figure
      ? `<figure><svg viewBox="0 0 420 260" fill="none" stroke="#111" stroke-width="2">${figure}</svg></figure>`
      : '';
    const [print, writing] = await Promise.all([typesetHtml(text), typesetHtml(myAnswer)]);
    return `<section style="font-size:${FONT_SIZES_PX[at % 3]}px">${print.html.replace(/^\d+\. /, '<data>$&</data>')}${drawing}<mark>${writing.html}</mark></section>`;
  });
  const press = await page.context().browser()!.newPage();
  await press.setContent(`<style>${STYLE}</style>${(await Promise.all(sections)).join('')}`);
  const boxes = await press.$$eval('section', (all) =>
    all.map((each) => ({ left: 0, top: each.offsetTop, width: each.offsetWidth, height: each.offsetHeight - 1 })),
  );
  const numberBoxes = await press.$$eval('section', (all) =>
    all.map((each) => {
      const number = each.querySelector('data');
      const [width, height] = [each.offsetWidth, each.offsetHeight];
      return (
        number && {
          x: number.offsetLeft / width,
          y: number.offsetTop / height,
          width: number.offsetWidth / width,
          height: number.offsetHeight / height,
        }
      );
    }),
  );
  const shoot = async () =>
    sharp(await press.screenshot({ fullPage: true, type: 'jpeg' }))
      .raw()
      .toBuffer({ resolveWithObject: true });
  const blank = await shoot();
  await press.evaluate('document.body.className = "written"');
  const original = await shoot();
  await press.close();
  return boxes.map((box, at) => {
    const cut = ({ data, info }: typeof blank) => sharp(data, { raw: info }).extract(box);
    const side = PHOTO.thumbnailSidePx;
    return {
      files: {
        original: cut(original),
        blank: cut(blank),
        thumbnail: cut(blank).resize(side, side, { fit: 'inside' }),
      },
      imageSize: { width: box.width, height: box.height },
      numberBox: numberBoxes[at],
      textHeightPx: 0.9 * FONT_SIZES_PX[at % 3]!,
    };
  });
}

function contentOf({ text, myAnswer, correctAnswer }: SampleMistake, language: 'zh' | 'en') {
  if (correctAnswer !== undefined) {
    return { correctAnswer, explanation: '', answerSource: 'user', slip: null, errorType: 'concept' } as const;
  }
  const { expected, explanation, answerSource, slip, errorType } = mark({ question: text, answer: myAnswer, language });
  return { correctAnswer: expected, explanation, answerSource, slip, errorType: errorType.value };
}

function attemptsAt({ id, createdOn }: Question, redos: string, today: string): Attempt[] {
  const attempts: Attempt[] = [];
  for (const redo of redos) {
    const answeredOn = [foldProgress(createdOn, attempts).nextDue, today].sort(compareText)[0]!;
    const answeredAt = toInstant(Date.now() - HOUR_MS - daysBetween(answeredOn, today) * DAY_MS + attempts.length);
    attempts.push({
      id: randomUUID(),
      questionId: id,
      answeredAt,
      answeredOn,
      correct: redo === 'R',
      typedAnswer: null,
    });
  }
  return attempts;
}

/** Fills an account as another of its phones would, with no scan. The questions come back in the order given. */
export async function seedNotebook(
  page: Page,
  client: Client,
  mistakes: readonly SampleMistake[] = Object.values(SAMPLE_MISTAKES),
): Promise<Question[]> {
  const language = (await page.evaluate('navigator.language')) === 'zh-CN' ? 'zh' : 'en';
  const pictures = await draw(page, mistakes);
  const nowMs = Date.now();
  const today = dayIn((await client.call('account', {})).user.timeZone, nowMs);
  const questions = await Promise.all(
    mistakes.map(async (mistake, at): Promise<Question> => {
      const { figure: _figure, redos: _redos, savedDaysAgo = 0, ...fields } = mistake;
      const { files, ...measures } = pictures[at]!;
      const id = randomUUID();
      const upload = async (name: keyof typeof files) =>
        client.upload(mediaKey(id, name), await files[name].jpeg().toBuffer());
      const createdOn = addDays(today, -savedDaysAgo);
      const createdAt = toInstant(nowMs - savedDaysAgo * DAY_MS - 2 * HOUR_MS - at);
      return {
        id,
        captureId: randomUUID(),
        subject: 'math',
        difficulty: 2,
        ...contentOf(mistake, language),
        originalImageKey: await upload('original'),
        blankImageKey: await upload('blank'),
        thumbnailKey: await upload('thumbnail'),
        ...measures,
        ...firstProgress(createdOn),
        strokes: [],
        note: '',
        autoClassified: true,
        editedFields: [],
        draftRevision: 1,
        createdOn,
        createdAt,
        updatedAt: createdAt,
        deleted: false,
        ...fields,
      };
    }),
  );
  const attempts = questions.flatMap((question, at) => attemptsAt(question, mistakes[at]!.redos ?? '', today));
  const pushes = [
    await client.call('pushQuestions', { body: { documents: questions } }),
    await client.call('pushAttempts', { body: { documents: attempts } }),
  ];
  const refused = pushes.flatMap((push) => push.refused);
  if (refused.length > 0) throw new Error(`The API refused ${JSON.stringify(refused)}`);
  const stored = (await serverNotebook(client)).questions;
  return questions.map(({ id }) => stored.find((question) => question.id === id)!);
}

/** The rows of the question list that the user sees. Rows are recycled, so they come in no fixed order. */
export function questionRows(page: Page, hasText?: string | RegExp): Locator {
  return page.locator('[data-testid="question-row"]:not([aria-hidden="true"] *)', { hasText });
}

/** The account's questions and attempts as the server holds them. */
export async function serverNotebook(client: Client): Promise<{ questions: Question[]; attempts: Attempt[] }> {
  const query = { after: 0, limit: 1000 };
  return {
    questions: (await client.call('pullQuestions', { query })).documents,
    attempts: (await client.call('pullAttempts', { query })).documents,
  };
}
