import { MAX, MIN_CONFIDENCE, type QuestionContent, type TutorJob } from '@notebook/domain';
import { mark, withSumsChecked } from '@notebook/marking';
import { decodePhoto } from '../flatten/decode.ts';
import { cut, toSharp } from '../image/raster.ts';
import { toRect, wholeRect } from '../image/rects.ts';
import { ask, type TutorOptions } from './chat.ts';
import { diagnosing, type Solution, solving } from './prompts.ts';
import { asStoredText } from './reply.ts';

export { TutorError, type TutorOptions } from './chat.ts';

export interface TutorClient {
  /** Rejects with a `TutorError`, or with the signal's reason. A question that it cannot answer stays unanswered. */
  explain(job: TutorJob, signal: AbortSignal): Promise<QuestionContent>;
}

/** A model's time grows with the pixels that it is shown. */
const IMAGE_SIDE_PX = 1024;

export const createTutor = (options: TutorOptions): TutorClient => ({
  async explain(job, signal) {
    const solution = await ask(options, solving(job, await questionJpeg(job)), signal);
    const { content, isRight } = withSolution(job, solution);
    if (isRight || !content.myAnswer || !content.correctAnswer || content.errorType !== 'unknown') return content;
    // The answer is worth keeping even if the cause of the mistake cannot be had.
    const diagnosis = await ask(options, diagnosing(content), signal).catch(() => null);
    if (!diagnosis || diagnosis.confidence < MIN_CONFIDENCE) return content;
    return { ...content, errorType: diagnosis.errorType };
  },
});

async function questionJpeg({ image, box }: TutorJob): Promise<Buffer> {
  const { pixels } = await decodePhoto(image);
  return toSharp(cut(pixels, wholeRect(toRect(box, pixels), pixels)))
    .resize(IMAGE_SIDE_PX, IMAGE_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 90 })
    .toBuffer();
}

function withSolution(job: TutorJob, solution: Solution): { content: QuestionContent; isRight: boolean } {
  const { content: read, language } = job;
  if (solution.confidence < MIN_CONFIDENCE) return { content: read, isRight: false };
  const { subject, difficulty } = solution;
  const typeset = asStoredText(solution.text).slice(0, MAX.textLength);
  const text = !read.text || lettersOf(typeset) === lettersOf(read.text) ? typeset || read.text : read.text;
  const explanation = asStoredText(solution.explanation).slice(0, MAX.textLength);
  const answer = asStoredText(solution.correctAnswer).slice(0, MAX.answerLength);
  const working = withSumsChecked({ explanation, answer }, text);
  const attempt = { question: text, answer: read.myAnswer, subject, language };
  const marking = mark({ ...attempt, expected: working?.answer, expectedSource: 'tutor' });
  const content = { ...read, text, subject, difficulty };
  if (marking.answerSource !== 'none') {
    content.correctAnswer = marking.expected;
    content.explanation = marking.answerSource === 'tutor' ? working!.explanation : marking.explanation;
    content.answerSource = marking.answerSource;
  }
  return { content, isRight: marking.correct === true };
}

/** A model may typeset a question but not reword it: it could change a number, or fill in the answer. */
function lettersOf(text: string): string {
  const withoutCommands = text.normalize('NFKC').replace(/\\(?!sin|cos|tan|log|ln)[a-z]+/gi, '');
  return (withoutCommands.match(/[a-z\d\p{Script=Han}]/giu) ?? []).join('');
}
