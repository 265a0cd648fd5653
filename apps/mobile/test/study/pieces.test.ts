import {
  changePieces,
  checkedEdit,
  draftSchema,
  MAX,
  questionEditSchema,
  questionRules,
  stamp,
  WHOLE_BOX,
} from '@notebook/domain';
import { stemOf } from '@notebook/marking';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aKey, aPiece, aQuestion, minute } from '../../../api/test/support/records.ts';
import { takeInDraft, takeInPieces } from '../../src/data/captures/take-in.ts';
import { carriedOver } from '../../src/data/questions/repeats.ts';
import { MediaUnavailableError } from '../../src/data/services/errors.ts';
import { cleanEdit } from '../../src/data/support/clean-edit.ts';
import { repeatsMistake } from '../../src/features/question/answer.ts';
import { choicesOf, correctionOf } from '../../src/features/question/choices.ts';
import { faceOf, lacksFigure } from '../../src/features/question/face.ts';
import { asPiece, joinedWith } from '../../src/features/question/pieces.ts';
import { editOf, editToSave } from '../../src/features/review/joins.ts';
import { itemsOf } from '../../src/features/sheets/items.ts';
import { DEFAULT_OPTIONS } from '../../src/features/sheets/options.ts';

function aDraft(text: string) {
  const question = aQuestion({ text, blankImageKey: aKey(), thumbnailKey: aKey() });
  const { id } = question;
  return draftSchema.parse({
    id,
    pageId: id,
    box: WHOLE_BOX,
    preselected: true,
    revision: 1,
    content: question,
    images: question,
  });
}

test('splitting off what was joined gives the text back', () => {
  const words = fc.stringMatching(/^[a-c求]{1,6}$/);
  const property = fc.property(words, fc.uniqueArray(words, { maxLength: 4 }), (text, parts) => {
    const alone = { text, pieces: [] };
    const pieces = parts.map((part, at) => aPiece({ role: 'continuation', text: `(${at})${part}` }));
    const joined = { ...alone, ...changePieces(alone, pieces) };
    expect(joined.text.split('\n')).toHaveLength(parts.length + 1);
    expect({ ...joined, ...changePieces(joined, []) }).toEqual(alone);
  });
  fc.assert(property, { seed: 15, numRuns: 50 });
});

test('a draft that was joined before it was read brings its blank and its words afterwards', () => {
  const [head, rest] = [aDraft('(1) 求周长'), aDraft('解答题\n\n(2) 求面积')];
  const pieces = [aPiece({ id: rest.id, role: 'continuation', blankImageKey: null })];
  expect(editOf({ draft: head, edit: { pieces } }, [head, rest])).toMatchObject({
    text: '(1) 求周长\n(2) 求面积',
    pieces: [{ blankImageKey: rest.images.blankImageKey }],
  });
});

test('the answer and the correction at the end of a question come with its continuation', () => {
  const [head, rest] = [aDraft('(1) 求周长'), aDraft('(2) 求面积')];
  head.content.myAnswer = '';
  rest.extras = { ...rest.extras, correction: 'x=4' };
  const pieces = [aPiece({ id: rest.id, role: 'continuation' })];
  const saved = takeInPieces(aQuestion({ myAnswer: '', pieces }), [rest]);
  const tutored = takeInDraft(saved, { ...head, revision: 2 }, { photos: [] });
  for (const joined of [editOf({ draft: head, edit: { pieces } }, [head, rest]), saved, tutored])
    expect(joined).toMatchObject({ myAnswer: 'x=7', correction: 'x=4' });
});

test.each([
  ['认真判断。(正确的打“√”)\n\n电梯下降是平移。( )', '认真判断。 电梯下降是平移。( )'],
  ['阅读短文，从各题所给的选项中选出最佳选项\n\n__11__\nA. go\nB. goes', '__11__ A. go B. goes'],
])('a list shows %j as "%s"', (text, stem) => expect(stemOf(text)).toBe(stem));

test('joining two saved questions keeps what was typed on either', () => {
  const first = aQuestion({ text: '甲', correctAnswer: '12', note: '看清单位', tags: ['周长'] });
  const second = aQuestion({
    text: '乙',
    correctAnswer: '9',
    editedFields: ['correctAnswer'],
    note: '画图',
    tags: ['面积'],
    source: '期中',
  });
  expect(joinedWith(first, second, asPiece(second))).toMatchObject({
    text: '甲\n乙',
    correctAnswer: '12\n9',
    note: '看清单位\n画图',
    tags: ['周长', '面积'],
    source: '期中',
  });
});

const aPicture = () => ({ imageKey: aKey(), size: { width: 640, height: 80 }, textHeightPx: null });

test.each([
  ['pieces', () => ({ pieces: Array.from({ length: MAX.pieces / 2 }, () => aPiece()) })],
  ['tags', () => ({ tags: Array.from({ length: MAX.tags - 1 }, () => crypto.randomUUID()) })],
  ['answerPictures', () => ({ answerPictures: Array.from({ length: MAX.pieces - 1 }, aPicture) })],
  ['text', () => ({ note: crypto.randomUUID().padEnd(MAX.textLength - 1, '注') })],
  ['text', () => ({ text: crypto.randomUUID().padEnd(MAX.textLength - 1, '题') })],
])('a join that would overfill the %s is refused, and cuts nothing off', (part, nearlyFull) => {
  const [first, second, empty] = [aQuestion(nearlyFull()), aQuestion(nearlyFull()), aQuestion({ text: '' })];
  expect(() => checkedEdit(joinedWith(first, second, asPiece(second)))).toThrow(expect.objectContaining({ part }));
  expect(() => checkedEdit(joinedWith(first, empty, asPiece(empty)))).not.toThrow();
});

test.each([
  ['tags', [...'一二三四五六七八九十'], '圆'],
  ['pieces', Array.from({ length: MAX.pieces }, () => aPiece()), aPiece({ role: 'passage' })],
  ['answerPictures', Array.from({ length: MAX.pieces }, aPicture), aPicture()],
])('a repeat whose %s would not fit is refused too, and none is carried over twice', (part, full, more) => {
  const stored = aQuestion({ [part]: full });
  const carry = (list) => checkedEdit(carriedOver({ [part]: list }, stored), stored);
  expect(() => carry([more])).toThrow(expect.objectContaining({ part }));
  expect({ ...stored, ...carry(full) }).toEqual(stored);
});

test.each([
  ['note', '(1) 求周长'],
  ['correctAnswer', '(1) 求周长'],
  ['text', '画图'],
])("a piece's reading outlasts a later %s from a phone that had not heard of it", (field, head) => {
  const rest = aDraft('(2) 求面积');
  const pieces = [aPiece({ id: rest.id, role: 'continuation', blankImageKey: null })];
  const unread = aQuestion({ text: '(1) 求周长', pieces, editedAt: { pieces: minute(0) } });
  const read = takeInPieces(unread, [rest]);
  const typed = stamp({ ...unread, [field]: '画图', updatedAt: minute(5) }, [field], minute(5));
  const both = { [field]: '画图', text: `${head}\n(2) 求面积`, pieces: read.pieces };
  expect([questionRules.merge(read, typed), questionRules.merge(typed, read)]).toMatchObject([both, both]);
});

test('every paragraph that was typed on a question outlasts its joining, and its reading', () => {
  const [rest, text] = [aDraft('解答题\n\n(2) 求面积'), '半径是 3\n\n求面积'];
  const [head, typed] = [aQuestion({ text: '甲' }), aQuestion({ id: rest.id, text, editedFields: ['text'] })];
  const joined = { ...head, ...joinedWith(head, typed, asPiece(typed)) };
  expect(takeInPieces(joined, [rest])).toMatchObject({ text: `甲\n${text}`, pieces: [rest.images] });
  expect(asPiece(aQuestion(rest.content)).text).toBe('(2) 求面积');
});

test('what was entered on a draft is saved with the one that it was joined to', () => {
  const [first, second] = [aDraft('(1) 求周长'), aDraft('(2) 求面积')];
  const answerPictures = [aPicture()];
  const head = { draft: first, edit: { correctAnswer: '12', pieces: [aPiece({ id: second.id })] } };
  const rest = { draft: second, edit: { correctAnswer: '2', note: '画图', answerPictures } };
  expect(editToSave(head, [head, rest], [first, second], 'zh')).toMatchObject({
    correctAnswer: '12\n2',
    note: '画图',
    answerPictures,
  });
});

const strokes = [{ tool: 'erase', radius: 0.02, points: [{ x: 0.5, y: 0.5 }] }];

test('a sheet made offline never typesets a text whose answer was erased from the picture', async () => {
  const media = { uri: () => Promise.reject(new MediaUnavailableError('Offline')) };
  const question = aQuestion({ text: '7×8=(56)', blankImageKey: aKey(), strokes });
  await expect(
    itemsOf(question, { instruction: '', pieces: [] }, 1, { options: DEFAULT_OPTIONS, language: 'zh', media }),
  ).rejects.toThrow(MediaUnavailableError);
});

test('a joined question is put as pictures once an answer was erased from either part', () => {
  const rest = aPiece({ role: 'continuation', text: '(2) 7×8=(56)', blankImageKey: aKey() });
  const joined = aQuestion({
    text: `(1) 6×9=(54)\n${rest.text}`,
    blankImageKey: aKey(),
    editedFields: ['text'],
    pieces: [rest],
  });
  expect(faceOf(joined, 'text')).toBe('text');
  expect(faceOf({ ...joined, strokes }, 'text')).toBe('image');
  expect(faceOf({ ...joined, pieces: [{ ...rest, strokes }] }, 'text')).toBe('image');
});

test('a question that took a continuation before it was read still gets its own words', () => {
  const pieces = [aPiece({ role: 'continuation', text: '(2) 求面积' })];
  const at = '2027-01-01T00:00:00.000Z';
  const joined = aQuestion({ text: '(2) 求面积', pieces, draftRevision: 0, editedAt: { text: at, pieces: at } });
  const textOnceRead = (question) => takeInDraft(question, aDraft('(1) 求周长'), { photos: [] }).text;
  expect(textOnceRead(joined)).toBe('(1) 求周长\n(2) 求面积');
  expect(textOnceRead({ ...joined, text: '第5题\n(2) 求面积' })).toBe('第5题\n(2) 求面积');
});

test('a pasted tag with a NUL character in it can be saved', () => {
  expect(questionEditSchema.parse(cleanEdit({ tags: ['周\0长'], note: undefined }))).toStrictEqual({ tags: ['周长'] });
});

test('an edit of one field empties no other', () => {
  expect(questionEditSchema.parse({ note: '画图' })).toEqual({ note: '画图' });
});

test('a figure is missed only where the text needs one and no picture can hold it', () => {
  const line = { text: '如图，求∠A', imageSize: { width: 800, height: 60 } };
  expect(lacksFigure(aQuestion(line))).toBe(true);
  expect(lacksFigure(aQuestion({ text: line.text, holdsFigure: false }))).toBe(true);
  expect(lacksFigure(aQuestion({ text: line.text }))).toBe(false);
  expect(lacksFigure(aQuestion({ ...line, pieces: [aPiece()] }))).toBe(false);
  expect(lacksFigure(aQuestion({ ...line, text: '函数的图象经过点 (1, 2)' }))).toBe(false);
});

test.each([
  ['She ____ here.\nA. live\nB. lives\nC. living', '', 'ABC', false],
  ['（多选）正确的是（ ）\nA. 甲\nB. 乙\nC. 丙\nD. 丁', '', 'ABCD', true],
  ['下列图形中，是轴对称图形的是（ ）', 'C', 'ABCD', false],
  ['0 是最小的整数。（ ）', '√', '✓×', false],
  ['明辨是非。(正确的打“√”，错误的打“×”)\n\n月亮自己会发光。', '', '✓×', false],
  ['选择题\n\n下列各图中，作法正确的是', '√', 'ABCD', false],
  ['判断△ABC的形状，并说明理由。', '等腰', '', false],
])('%s answered with "%s" offers "%s"', (text, myAnswer, options, several) => {
  expect(choicesOf({ text, myAnswer })).toEqual({ options: [...options], several });
});

test.each([
  ['( )\nA. 甲 B. 乙 C. 丙', 'B', 'c', 'C'],
  ['( )\nA. 甲 B. 乙 C. 丙', 'B', '2', ''],
  ['0 是最小的整数。( )', '×', '√', '✓'],
  ['0 是最小的整数。( )', '×', '×', ''],
  ['1+1=', '3', '2', '2'],
])('under %j answered "%s", the marker\'s "%s" is offered as "%s"', (text, myAnswer, correction, offered) => {
  expect(correctionOf({ text, myAnswer, correction })).toBe(offered);
});

test('a redo repeats the mistake however it is typed, and never when nothing was written', () => {
  const repeats = (myAnswer: string, given: string) => repeatsMistake({ myAnswer, subject: 'math' }, given);
  expect([repeats('B', 'b'), repeats('x=7', 'x = 7'), repeats('3/7', '３/７')]).toEqual([true, true, true]);
  expect([repeats('B', 'C'), repeats('', ''), repeats('', '7'), repeats('7', '')]).not.toContain(true);
});
