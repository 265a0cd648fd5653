import { expect, test } from 'vitest';
import { typeset } from '../../src/typeset/engine.ts';
import { typesetHtml } from '../../src/typeset/html.ts';
import { lineNeededEm } from '../../src/typeset/measure.ts';
import { paragraphsOf } from '../../src/typeset/paragraphs.ts';

const piecesOf = (text: string) =>
  paragraphsOf(text)
    .flat()
    .filter(Boolean)
    .map((piece) => (typeof piece === 'string' ? piece : `<${piece.tex}>`));

test('a compact fraction fits an ordinary line, and a full one asks for more', () => {
  expect(lineNeededEm(paragraphsOf('$\\frac{2}{3}$', true)[0]![0]!)).toBeLessThan(1.6);
  expect(lineNeededEm(paragraphsOf('$\\frac{2}{3}$')[0]![0]!)).toBeGreaterThan(2);
});

test('a long formula can wrap between its terms, but not inside brackets or at a sign', () => {
  expect(piecesOf('$-2\\left(x+10\\right)-\\frac{x+1}{2}=3\\times-4+10^{n-1}$')).toEqual([
    '<-2\\left(x+10\\right)>',
    '<-\\frac{x+1}{2}>',
    '<=3\\times-4>',
    '<+10^{n-1}>',
  ]);
});

test('prices and broken formulas are shown as typed', () => {
  for (const text of ['It costs $5 and $7', 'so $\\frac{1$=2', '$\\href{http://example.test}{x}$']) {
    expect(piecesOf(text).join('')).toBe(text);
  }
});

test('markup stays text in a PDF, inside a formula too', async () => {
  const { html } = await typesetHtml('<img src=x> $\\text{<script>米</script>}$，\n$a<b$');
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toMatch(/<img|<script/);
  expect(html.match(/<svg|，|<br>/g)).toEqual(['<svg', '，', '<br>', '<svg']);
});

test('no formula changes how a later one is set', () => {
  const before = typeset('\\sin x');
  typeset('\\DeclareMathOperator{\\sin}{cos}1');
  expect(typeset('\\sin  x')).toEqual(before);
});
