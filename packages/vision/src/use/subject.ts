import type { Subject } from '@notebook/domain';
import type { Page } from '../assemble/types.ts';
import { textOfRows } from '../assemble/words.ts';
import type { Classifier } from './classifier/index.ts';

const NAMES: readonly (readonly [Subject, RegExp])[] = [
  ['math', /数学|口算|math/i],
  ['chinese', /语文/],
  ['english', /英语|english/i],
  ['physics', /物理|physics/i],
  ['chemistry', /化学|chemistry/i],
  ['biology', /生物|biology/i],
  ['history', /历史|history/i],
  ['geography', /地理|geography/i],
  ['politics', /政治|道德与法治|品德|civics/i],
  ['other', /科学/],
];

/** Primary schools teach these as one subject, science, which the notebook files under `other`. */
const SCIENCES: readonly Subject[] = ['physics', 'chemistry', 'biology', 'geography'];
const LAST_PRIMARY_GRADE = 6;

/** Primary papers give three options and statements to tick or cross, where secondary ones give four options. */
function looksPrimary(head: string, text: string): boolean {
  if (/[七八九]年级|[初高][一二三中]/.test(head)) return false;
  if (/小学|[一二三四五六]年级/.test(head)) return true;
  const easyItems = text.match(/\bC[.、]|[。.]\s?\( \)/g) ?? [];
  return easyItems.length >= 3 && !/\bD[.、]/.test(text);
}

/** A page has one subject: the one that its title or running head names, or else the one that its words suggest. */
export function subjectOf({ heads, rows, sections }: Page, grade: number | null, classifier: Classifier): Subject {
  const head = heads.join('\n').replaceAll(' ', '');
  const copied = sections.flatMap(({ questions }) => questions.flatMap(({ text, isCopied }) => (isCopied ? text : [])));
  const text = [textOfRows(rows), ...copied].join('\n');
  const subject = NAMES.find(([, name]) => name.test(head))?.[0] ?? classifier(text).subject;
  const isPrimary = grade === null ? looksPrimary(head, text) : grade <= LAST_PRIMARY_GRADE;
  return isPrimary && SCIENCES.includes(subject) ? 'other' : subject;
}
