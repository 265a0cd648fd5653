import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { type Difficulty, type Subject, subjectSchema } from '@notebook/domain';
import { asRecognised } from '../../packages/vision/src/use/classifier/features.ts';
import { type Random, times } from '../synth/random.ts';

export interface LabelledQuestion {
  text: string;
  subject: Subject;
  source: string;
  /** School system and stage. */
  school: string;
  /** On the source's own scale. */
  grade: number | null;
  difficulty: Difficulty | null;
}

export type Split = 'training' | 'calibration' | 'test';

/** Each source's grades, from 0, as our three difficulties. */
const DIFFICULTY_OF_GRADE: Record<string, readonly Difficulty[]> = {
  cmath: [1, 1, 1, 2, 2, 3, 3],
  'hendrycks-math': [1, 1, 1, 2, 3, 3],
  'tal-scq5k-zh': [1, 2, 3, 3, 3],
  'tal-scq5k-en': [1, 2, 3, 3, 3],
};

interface PublishedLine {
  text: string;
  subject: Subject;
  lang: string;
  stage: string | null;
  difficulty: number | null;
  source: string;
}

function linesIn(folder: string): { file: string; line: string }[] {
  return readdirSync(folder)
    .sort()
    .flatMap((file) =>
      readFileSync(join(folder, file), 'utf8')
        .trim()
        .split('\n')
        .map((line) => ({ file, line })),
    );
}

export function publishedQuestions(folder: string): LabelledQuestion[] {
  return linesIn(folder).map(({ line }) => {
    const { text, subject, lang, stage, difficulty: grade, source } = JSON.parse(line) as PublishedLine;
    const difficulty = grade === null ? null : (DIFFICULTY_OF_GRADE[source]?.[grade] ?? null);
    return { text, subject, source, school: `${lang} ${stage ?? 'any'}`, grade, difficulty };
  });
}

function made(source: string, subject: Subject, text: string, difficulty: Difficulty | null = null): LabelledQuestion {
  return { text, subject, source, school: source, grade: null, difficulty };
}

function subjectLines(folder: string): LabelledQuestion[] {
  return linesIn(join(import.meta.dirname, folder)).map(({ file, line }) =>
    made(folder, subjectSchema.parse(basename(file, '.txt')), line),
  );
}

/** Model-written and model-labelled: the kinds of question that the published sets lack, one a line. */
export function writtenQuestions(): LabelledQuestion[] {
  return subjectLines('written');
}

/** Model-written lists of a syllabus's terms, one topic a line: a few hundred questions miss most of them. */
export function syllabusTopics(): LabelledQuestion[] {
  return subjectLines('terms');
}

/** Each term with two others of its topic. */
export function syllabusTerms(random: Random): LabelledQuestion[] {
  return syllabusTopics().flatMap((topic) => {
    const terms = topic.text.split(' ');
    return terms.map((term) => ({ ...topic, text: [term, random.pick(terms), random.pick(terms)].join('，') }));
  });
}

/** Bare sums and equations. One step on whole numbers is easy; anything longer is middling. */
export function drills(random: Random, count: number): LabelledQuestion[] {
  const whole = (): number => random.integer(2, random.pick([9, 20, 99, 999]));
  const part = (): string => random.pick([`${whole()}.${random.integer(1, 99)}`, `${random.integer(1, 9)}/${whole()}`]);
  const sign = (): string => random.pick('+-×÷');
  const solve = (): string => random.pick(['解方程', '解下列方程：', '求未知数x', 'Solve', '']);
  const work = (): string => random.pick(['计算', '口算', '算一算', 'Calculate', '', '', '']);
  const forms: [Difficulty, () => string, () => string][] = [
    [1, work, () => `${whole()}${sign()}${whole()}=`],
    [1, work, () => `${whole()}${sign()}( )=${whole()}`],
    [2, work, () => `${part()}${sign()}${part()}=`],
    [2, work, () => `${whole()}${sign()}(${whole()}${sign()}${random.pick([whole, part])()})${sign()}${whole()}`],
    [2, solve, () => `${whole()}x${random.pick('+-')}${whole()}=${whole()}`],
    [2, solve, () => `${whole()}(x-${whole()})${random.pick('==<>')}${part()}x+${whole()}`],
  ];
  return times(count, () => {
    const [difficulty, instruction, item] = random.pick(forms);
    const text = `${instruction()} ${times(random.pick([1, 1, 1, 4, 12]), item).join(' ')}`;
    return made('drills', 'math', text, difficulty);
  });
}

/** Short grammar questions, as English lessons set them: a sentence of a reading passage with one word to choose. */
export function gapFills(passages: readonly LabelledQuestion[], random: Random): LabelledQuestion[] {
  return passages
    .filter(({ subject, school }) => subject === 'english' || school === 'en primary')
    .flatMap(({ text }) => text.match(/[A-Z][A-Za-z ,'’]{10,80}\d*[A-Za-z ,'’]{5,60}[.?!]/g) ?? [])
    .map((sentence, _, sentences) => {
      const words = sentence.split(' ');
      const options = times(random.integer(3, 4), () => random.pick(random.pick(sentences).split(' ')));
      options[random.integer(0, 2)] = words.splice(random.integer(0, words.length - 1), 1, '____')[0]!;
      const text = `${words.join(' ')} ${options.map((option, at) => `${'ABCD'[at]}. ${option}`).join(' ')}`;
      return made('gap-fills', 'english', text);
    });
}

/** Decided by a question's opening words, so that copies of it in two sources fall on the same side. */
export function splitOf({ text }: LabelledQuestion): Split {
  const opening = asRecognised(text)
    .replace(/\P{Letter}/gu, '')
    .slice(0, 40);
  const tenth = createHash('sha256').update(opening).digest().readUInt32LE() % 10;
  return (['test', 'calibration'] as const)[tenth] ?? 'training';
}
