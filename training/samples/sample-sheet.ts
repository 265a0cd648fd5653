import { Coverage } from '../synth/coverage.ts';
import { packagedFont } from '../synth/fonts.ts';
import type { Box, Point } from '../synth/geometry.ts';
import { isHanzi, type Script, schoolGlyph, tracedGlyph } from '../synth/glyphs.ts';
import { Hand } from '../synth/hand.ts';
import { cross, tick } from '../synth/marks.ts';
import { Press } from '../synth/press.ts';
import { Random } from '../synth/random.ts';

export interface SampleQuestion {
  /** As printed, without its number. */
  text: string;
  /** The pupil's final answer, as written. */
  answer: string;
  expected: string;
  correct: boolean;
  /** Holds the question, its answer and its mark. In pixels of the photo. */
  box: Box;
}

/** Needs no recorded strokes and no system font, only what `npm ci` installs. */
const packagedScript: Script = (character) => {
  if (isHanzi(character)) return tracedGlyph(character, packagedFont('long-cang', 'chinese-simplified'));
  return schoolGlyph(character, 0) ?? tracedGlyph(character, packagedFont('gaegu'));
};

const NEAT = { mess: 0.55, joining: 0, lean: 0.1, climb: 0.04, stretch: 1, gapEms: 0.12, taper: 0.3 };

/** A sample page while it is being filled, with the truth about what is on it. */
export class SampleSheet {
  readonly press: Press;
  readonly pencil: Coverage;
  readonly redPen: Coverage;
  readonly pupil: Hand;
  readonly teacher: Hand;
  readonly questions: SampleQuestion[] = [];
  title: string | null = null;

  constructor(
    readonly width: number,
    readonly height: number,
    readonly emPx: number,
    seed: number,
  ) {
    const random = new Random(seed);
    const face = { hanzi: packagedFont('noto-serif-sc', 'chinese-simplified'), latin: packagedFont('tinos'), emPx };
    this.press = new Press(width, height, face, emPx / 18);
    this.pencil = new Coverage(width, height);
    this.redPen = new Coverage(width, height);
    const style = { ...NEAT, sizePx: emPx * 1.25, penWidthPx: emPx * 0.08 };
    this.pupil = new Hand(random, this.pencil, packagedScript, style);
    this.teacher = new Hand(random, this.redPen, packagedScript, style);
  }

  printTitle(title: string, middle: Point): void {
    this.title = title;
    this.press.centred(title, middle, { hanzi: boldHanzi(), emPx: this.emPx * 1.45 });
  }

  printHeading(text: string, at: Point): void {
    this.press.text(text, at, { hanzi: boldHanzi() });
  }

  /** Notes a question's truth. With `markAt`, the teacher ticks or crosses it there. */
  record(question: Omit<SampleQuestion, 'correct'>, markAt?: Point): void {
    const correct = question.answer === question.expected;
    this.questions.push({ ...question, correct });
    if (markAt) (correct ? tick : cross)(this.teacher, markAt, this.emPx * 1.1);
  }
}

function boldHanzi(): string {
  return packagedFont('noto-serif-sc', 'chinese-simplified', '700-normal');
}
