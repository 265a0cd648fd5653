import type { Token } from '../../read/types.ts';
import * as forms from '../../read/writing/forms.ts';
import { seems, type WrittenLine } from '../../read/writing/index.ts';
import type { Answer } from '../types.ts';
import { answerOf, joinAnswers, LEGIBLE, wholeOf } from './answer.ts';
import { shapeOf } from './cells.ts';
import { type Exercise, HAS_OPTIONS, HAS_RINGED_OPTIONS } from './exercises.ts';

/** What the print around a space asks to have in it. */
function formOf({ kind, text, tokens }: Exercise, space: Token, line: WrittenLine): forms.Form {
  if (HAS_OPTIONS.test(text)) return forms.option(text);
  if (HAS_RINGED_OPTIONS.test(text)) return forms.ringedOption;
  const at = tokens.indexOf(space);
  const [before, after] = [shapeOf(tokens.slice(0, at)).trim(), shapeOf(tokens.slice(at + 1)).trim()];
  // After a full stop, a tick with a tail is no root.
  if (!after && before.endsWith('。') && seems(line, /^\(?[√×]\)?$/)) return forms.trueOrFalse;
  const isBetweenTerms = /[^-+×÷=≈<>(:….·,、]$/.test(before) && /^[\d(□|]|^-[^=<>]+$/.test(after);
  if (isBetweenTerms && (space.shape === 'ring' || (kind === 'sum' && !/□$/.test(before) && !/^□/.test(after))))
    return kind === 'sum' && /[=<>]/.test(before + after) ? forms.operator : forms.comparison;
  const isBesideClaim = /^[\d(][^=<>]*[=<>].*[\d)]$/.test(before && after ? '' : before + after);
  return kind === 'words' || /[a-z]/i.test(before) || isBesideClaim ? forms.short : forms.bracketedNumber;
}

const answerIn = (line: WrittenLine, form: forms.Form): Answer =>
  answerOf(line, form, form === forms.short && /\p{Script=Han}|[a-z]{2}/iu.test(line.words?.text ?? ''));

/** What is in an exercise's spaces, joined by commas. One that seems empty beside filled ones may have been missed. */
export function answerInSpaces(exercise: Exercise, filled: readonly WrittenLine[]): Answer {
  const { kind, text, tokens } = exercise;
  // A choice is answered in its brackets. Beside brackets or a rule, a box is something that a sentence talks about.
  const isMeant = ({ shape }: Token): boolean => shape === 'bracket' || (shape === 'rule' && !HAS_OPTIONS.test(text));
  const hasMeant = kind === 'words' && filled.some(({ space }) => isMeant(space!));
  const spaces = tokens.filter((token) => (hasMeant ? isMeant(token) : token.shape));
  const answers = spaces.flatMap((space) => {
    const line = filled.find((each) => each.space === space);
    return line ? answerIn(wholeOf(line, text), formOf(exercise, space, line)) : [];
  });
  const answer = joinAnswers(answers, ', ');
  // The other spaces of a choice are filled by the option, and not by the pupil.
  if (/^[A-G①-⑤]+$/.test(answer.text) || answers.length === spaces.length) return answer;
  return { ...answer, probability: Math.min(answer.probability, LEGIBLE), isAccountedFor: false };
}
