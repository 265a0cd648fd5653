import { type Question, type QuestionImages, textMayTell } from '@notebook/domain';

/** How a question is put to the pupil. */
export type Face = 'image' | 'text';
/** A question, or one of its pieces. */
type Asked = Pick<Question, 'text' | 'blankImageKey' | 'strokes'> &
  Partial<Pick<Question, 'editedFields' | 'holdsFigure'>>;

const POINTS_AT_A_FIGURE =
  /[如下右左上看读附]图|图[中示像象形甲乙\d]|阴影|统计[图表]|[如下右上]表|表[中格]|\b(?:figure|fig|diagram|graph|chart|picture|map|table|shown|shaded)\b/i;
const NEEDS_A_FIGURE =
  /[如下右左上看读附]图|图[中甲乙]|[如下右]表|\b(?:figure|diagram|graph|chart|picture|table) (?:below|above)\b|\bas shown\b/i;
/** A picture lower than this many characters has no room for a figure. */
const LEAST_FIGURE_CHARACTERS = 4.5;

/** Whether the text is the whole question. */
export function textSuffices({ text, holdsFigure }: Pick<Asked, 'text' | 'holdsFigure'>): boolean {
  return text.trim() !== '' && !holdsFigure && !POINTS_AT_A_FIGURE.test(text);
}

/** The text sends the pupil to a figure or table, and none of the question's pictures can be holding one. */
export function lacksFigure(question: QuestionImages & Pick<Question, 'text' | 'pieces'>): boolean {
  const mayHoldOne = ({ holdsFigure, imageSize, textHeightPx }: QuestionImages): boolean =>
    holdsFigure ?? imageSize.height >= LEAST_FIGURE_CHARACTERS * (textHeightPx ?? 0);
  const { text, pieces } = question;
  return (
    NEEDS_A_FIGURE.test(text) &&
    !pieces.some(({ role }) => role === 'figure') &&
    ![question, ...pieces].some(mayHoldOne)
  );
}

/** Neither the server nor the user has erased anything, as in a guest's photo. */
export function hasHandwriting({ blankImageKey, strokes }: Pick<Question, 'blankImageKey' | 'strokes'>): boolean {
  return blankImageKey === null && !strokes.some(({ tool }) => tool === 'erase');
}

/** Print that looks like a filled blank: a class, a part's number, a point or function, a hint, a remark or a unit. */
const PRINTED_BRACKET =
  /[(（]\d{1,2}[)）]班|(?:^|[。；;：:？?])\s?[(（]\d{1,2}[)）](?=.)|[a-z]\([^()]{1,8}\)|_ ?\([a-z]+\)|[(（](?:单位|如图|填)[^()（）]{0,6}[)）]|\d[(（][\u4e00-\u9fff]{1,4}[)）]/i;
const FILLED_BRACKET = new RegExp(`(${PRINTED_BRACKET.source})|[(（][^()（）$+×÷]{1,8}[)）]`, 'gi');

/** For previews of a text that may tell: empties the places where an answer is written. */
export function withBlanksEmptied(text: string): string {
  return text
    .replace(FILLED_BRACKET, (_, printed?: string) => printed ?? '(  )')
    .replace(/_{2,}[^_$]{1,12}_{2,}/g, '______')
    .replace(/^([^a-z=＝$]*[=＝])[^$(_]*$/i, '$1');
}

/** A figure is never dropped, and a photo with handwriting is used only when nothing else asks the question. */
export function faceOf(question: Asked, wanted: Face): Face {
  if (!textSuffices(question) || textMayTell(question)) return 'image';
  return hasHandwriting(question) ? 'text' : wanted;
}
