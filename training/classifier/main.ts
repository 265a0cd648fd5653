import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DIFFICULTIES, SUBJECTS } from '@notebook/domain';
import { featuresOf } from '../../packages/vision/src/use/classifier/features.ts';
import type { LinearModel } from '../../packages/vision/src/use/classifier/index.ts';
import { DIFFICULTY_MODEL_URL, packModel, SUBJECT_MODEL_URL } from '../../packages/vision/src/use/classifier/index.ts';
import { Random } from '../synth/random.ts';
import { calibrate, fit, type Group, type Recipe } from './fit.ts';
import type { LabelledQuestion, Split } from './questions.ts';
import { drills, gapFills, publishedQuestions, splitOf, syllabusTerms, writtenQuestions } from './questions.ts';
import { difficultyFigures, subjectFigures } from './report.ts';

interface Task {
  file: URL;
  recipe: Recipe;
  /** -1 where the question has no such label. */
  labelOf: (question: LabelledQuestion) => number;
  /** Kinds are drawn nearly evenly, or 15,000 maths questions would drown the rest. */
  kindOf: (question: LabelledQuestion) => string;
  rowOf: (question: LabelledQuestion) => string;
  figures: (model: LinearModel, questions: LabelledQuestion[]) => Record<string, number>;
}

const TASKS: Task[] = [
  {
    file: SUBJECT_MODEL_URL,
    recipe: { classes: SUBJECTS.length, steps: 400_000, learningRate: 4, leastKept: 0.2 },
    labelOf: ({ subject }) => SUBJECTS.indexOf(subject),
    kindOf: ({ subject, school }) => `${subject} ${school}`,
    rowOf: ({ school }) => school,
    figures: subjectFigures,
  },
  {
    file: DIFFICULTY_MODEL_URL,
    recipe: { classes: DIFFICULTIES.length, steps: 100_000, learningRate: 1, leastKept: 0.3 },
    labelOf: ({ difficulty }) => (difficulty ?? 0) - 1,
    kindOf: ({ source }) => source,
    rowOf: ({ source }) => source,
    figures: difficultyFigures,
  },
];

/** Most users are at a Chinese primary or middle school, where a question in English is nearly always English. */
const SCHOOL_WEIGHTS: Record<string, number> = { 'en primary': 0.3, 'en high': 0.3, 'en any': 0.3, 'zh any': 0.6 };

function groupBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.get(key)?.push(item)) groups.set(key, [item]);
  }
  return groups;
}

const { values } = parseArgs({ options: { questions: { type: 'string' }, seed: { type: 'string', default: '1' } } });
if (!values.questions) {
  console.error('Usage: npx tsx training/classifier/main.ts --questions FOLDER_OF_JSONL [--seed N]');
  process.exit(2);
}
const random = new Random(Number(values.seed));
const published = publishedQuestions(values.questions);
const splits = groupBy(published, splitOf);
const training = splits.get('training')!;
training.push(...gapFills(training, random), ...writtenQuestions(), ...syllabusTerms(random), ...drills(random, 600));

for (const { file, recipe, labelOf, kindOf, rowOf, figures } of TASKS) {
  const labelled = (...names: Split[]): LabelledQuestion[] =>
    names.flatMap((name) => splits.get(name)!).filter((question) => labelOf(question) >= 0);
  const groupsOf = (...names: Split[]): Group[] =>
    [...groupBy(labelled(...names), kindOf).values()].map((questions) => [
      questions.length ** 0.3 * (SCHOOL_WEIGHTS[questions[0]!.school] ?? 1),
      questions.map((question) => ({ features: featuresOf(question.text), label: labelOf(question) })),
    ]);
  const model = calibrate(fit(groupsOf('training'), recipe, random), groupsOf('calibration'));
  // The model that ships learns from every question, and keeps the scale of the one that is measured.
  const { weights } = fit(groupsOf('training', 'calibration', 'test'), recipe, random);
  writeFileSync(file, packModel({ weights, scale: model.scale }));
  console.log(`${file.pathname}: the same recipe, on questions left out of training and calibration`);
  const rows = [...groupBy(labelled('test'), rowOf)].sort().concat([['all', labelled('test')]]);
  console.table(Object.fromEntries(rows.map(([row, questions]) => [row, figures(model, questions)])));
}
