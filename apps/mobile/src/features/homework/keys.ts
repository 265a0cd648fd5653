import { type GradeItem, type GradeResult, type Language, MAX } from '@notebook/domain';
import { applyAnswerKey, keyChoices, parseAnswerKey } from '@notebook/marking';

function takesKey({ answerSource, markedByUser }: GradeItem): boolean {
  return answerSource === 'key' && !markedByUser;
}

/** An item that has the key's answer and still no verdict, as when its own was not read, is not counted. */
export function countMarkedByKey(items: readonly GradeItem[]): number {
  return items.filter((item) => takesKey(item) && item.correct !== null).length;
}

export interface KeyNews {
  kind: 'offer' | 'reading' | 'unreadable' | 'applied';
  count: number;
}

/** What there is to say about an answer key; null when none has marked anything and none would help. */
export function keyNews({ answerKey, items }: GradeResult): KeyNews | null {
  const count = countMarkedByKey(items);
  if (answerKey && (answerKey.status !== 'applied' || count > 0)) return { kind: answerKey.status, count };
  const open = items.filter(({ unscored, answerSource }) => unscored === 'needs-checking' && answerSource === 'none');
  return open.length > 0 ? { kind: 'offer', count: open.length } : null;
}

export interface KeyFit<Item> {
  kind: 'unreadable' | 'ambiguous' | 'count' | 'unmatched' | 'fits';
  /** The sections to choose from, where it fits several. */
  sections: string[];
  /** Headed by the chosen section. */
  text: string;
  answers: number;
  /** The items that take an answer from it, as they would then be. */
  answered: Item[];
  /** How many would lose an earlier key's answer. */
  dropped: number;
}

/** What a key would do to all of a homework's items. */
export function keyFit<Item extends GradeItem>(
  items: readonly Item[],
  typed: string,
  chosenSection: string,
  language: Language,
): KeyFit<Item> {
  const choices = keyChoices(items, typed);
  const chosen = choices.find(({ section }) => section === chosenSection);
  const text = (chosen?.text ?? typed).slice(0, MAX.textLength);
  const key = parseAnswerKey(text);
  const changed = applyAnswerKey(items, key, language).filter((item, at) => item !== items[at]);
  const answered = changed.filter(takesKey);
  const dropped = changed.filter((item) => !takesKey(item) && takesKey(items[item.index]!)).length;
  const fit = { sections: choices.map(({ section }) => section), text, answers: key.length, answered, dropped };
  if (key.length === 0) return { ...fit, kind: 'unreadable' };
  if (answered.length > 0) return { ...fit, kind: 'fits' };
  if (choices.length > 0 && !chosen) return { ...fit, kind: 'ambiguous' };
  return { ...fit, kind: key.length !== items.length && key.every(({ label }) => !label) ? 'count' : 'unmatched' };
}
