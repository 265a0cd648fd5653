import fc from 'fast-check';
import { expect, test } from 'vitest';
import { columnWidths } from '../src/features/notes/column-widths.ts';
import { parseNote } from '../src/features/notes/parse-note.ts';

const textOf = (block) => block.spans.map(({ text }) => text).join('');
const outline = (html) => parseNote(html).map((block) => [block.kind, block.tex ?? textOf(block)]);

test('text flows as in a browser, and loose text becomes a paragraph', () => {
  expect(outline('\n <h1> 标题</h1>loose <em> words</em>\n<h3>Part</h3><p>a &lt; b<br>\n  c<br></p><p> </p>')).toEqual([
    ['heading', '标题'],
    ['paragraph', 'loose words'],
    ['subheading', 'Part'],
    ['paragraph', 'a < b\nc'],
  ]);
});

test('marks nest', () => {
  expect(parseNote('<strong>a<mark>b</mark></strong>')[0].spans).toEqual([
    { text: 'a', marks: ['strong'] },
    { text: 'b', marks: ['strong', 'mark'] },
  ]);
});

test('a display formula gets its own line, while an inline one and prices stay in theirs', () => {
  expect(outline('<p>So $x=1$:$$\n\\frac{a}{b}\n$$ costs $5 or $7</p>')).toEqual([
    ['paragraph', 'So $x=1$:'],
    ['formula', '\\frac{a}{b}'],
    ['paragraph', 'costs $5 or $7'],
  ]);
});

test('subscripts and powers keep their meaning', () => {
  expect(textOf(parseNote('SO<sub>4</sub><sup>2-</sup>, 2<sup>n</sup>')[0])).toBe(`SO₄²⁻, 2$\{}^{\\text{n}}$`);
});

test('a nested list belongs to its item, inside it or beside it', () => {
  const [inside] = parseNote('<ol start="3"><li>a<ul><li>b</li></ul></li>\n<li>c</li></ol>');
  expect(inside).toMatchObject({ start: 3, items: [[{ kind: 'paragraph' }, { kind: 'list', start: null }], [{}]] });
  expect(parseNote('<ol start="3"><li>a</li><ul><li>b</li></ul><li>c</li></ol>')).toEqual([inside]);
});

test('cells stay in their columns beside ones that span', () => {
  const [table] = parseNote(`<table><thead><tr><th colspan="2">A</th><th>B</th></tr></thead>
    <tbody><tr><td rowspan="2">c</td><td>d</td><td>e</td></tr><tr><td>f</td></tr></tbody></table>`);
  expect(table.rows.map((cells) => cells.map(({ blocks }) => blocks.map(textOf).join()))).toEqual([
    ['A', 'B'],
    ['c', 'd', 'e'],
    ['', 'f', ''],
  ]);
});

test('a table fills its room, and outgrows it rather than cut a formula', () => {
  const widthsOf = (cell) => columnWidths(parseNote(`<table><tr><td>a</td><td>${cell}</td></tr></table>`)[0], 288, 14);
  const [short, wordy] = widthsOf('many more words than its neighbour');
  expect(short + wordy).toBeCloseTo(288);
  expect(wordy).toBeGreaterThan(short);
  expect(widthsOf('$(a+b)^3=a^3+3a^2b+3ab^2+b^3$')[1]).toBeGreaterThan(250);
});

test('no nesting of text tags loses or reorders a word', () => {
  const tag = fc.constantFrom('p', 'div', 'h2', 'ul', 'ol', 'li', 'blockquote', 'figcaption', 'strong', 'em');
  const piece = fc.oneof(
    tag.map((name) => `<${name}>`),
    tag.map((name) => `</${name}>`),
    fc.nat(999).map((number) => `字${number}。`),
  );
  const property = fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
    const html = pieces.join('');
    expect(JSON.stringify(parseNote(html)).match(/字\d+/g)).toEqual(html.match(/字\d+/g));
  });
  fc.assert(property, { seed: 6, numRuns: 300 });
});
