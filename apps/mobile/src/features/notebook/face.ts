import type { Question } from '@notebook/domain';

/** How a question is put to the pupil. */
export type Face = 'image' | 'text';

const POINTS_AT_A_FIGURE =
  /[如下右左上看读附]图|图[中示像象形甲乙\d]|阴影|统计[图表]|[如下右上]表|表[中格]|\b(?:figure|fig|diagram|graph|chart|picture|map|table|shown|shaded)\b/i;

/** Whether the text is the whole question. */
export function textSuffices({ text }: Pick<Question, 'text'>): boolean {
  return text.trim() !== '' && !POINTS_AT_A_FIGURE.test(text);
}

/** Neither the server nor the user has erased anything, as in a guest's photo. */
export function hasHandwriting({ blankImageKey, strokes }: Pick<Question, 'blankImageKey' | 'strokes'>): boolean {
  return blankImageKey === null && !strokes.some(({ tool }) => tool === 'erase');
}

/** A figure is never dropped, and a photo with handwriting is used only when nothing else asks the question. */
export function faceOf(question: Pick<Question, 'text' | 'blankImageKey' | 'strokes'>, wanted: Face): Face {
  if (!textSuffices(question)) return 'image';
  return hasHandwriting(question) ? 'text' : wanted;
}
