import { splitFormulas } from '@notebook/domain';
import { DomUtils, ElementType, parseDocument } from 'htmlparser2';

type HtmlNode = ReturnType<typeof parseDocument>['children'][number];
type HtmlElement = Extract<HtmlNode, { attribs: unknown }>;

const MARKS = ['strong', 'em', 'u', 's', 'mark'] as const;
export type Mark = (typeof MARKS)[number];

/** Its text may hold `$…$` formulas. */
export interface Span {
  text: string;
  marks: Mark[];
}

export interface Cell {
  blocks: Block[];
  header: boolean;
  /** Its first column, and how many it spans. */
  column: number;
  columns: number;
  /** It is the lower part of a cell that spans rows. */
  continued: boolean;
}

export type Block =
  | { kind: 'heading' | 'subheading' | 'paragraph' | 'caption'; spans: Span[] }
  | { kind: 'formula'; tex: string }
  /** `start` is null for bullets. */
  | { kind: 'list'; start: number | null; items: Block[][] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'table'; columns: number; rows: Cell[][] }
  | { kind: 'image'; uri: string; alt: string }
  | { kind: 'rule' };

const MAX_CELL_SPAN = 20;
const PLAIN_FIGURES = '0123456789+-−=()';
const SCRIPTS = { sub: { figures: '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎', tex: '_' }, sup: { figures: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾', tex: '^' } };

export function parseNote(html: string): Block[] {
  return blocksOf(parseDocument(html).children);
}

/** Phones cannot raise or lower nested text, so figures take their Unicode forms and the rest is typeset. */
function scripted(text: string, { figures, tex }: (typeof SCRIPTS)['sub']): string {
  const places = [...text].map((character) => PLAIN_FIGURES.indexOf(character));
  if (!places.includes(-1)) return places.map((place) => figures[place]).join('');
  return `\${}${tex}{\\text{${text.replace(/[\\{}$]/g, '')}}}$`;
}

function contentOf(node: HtmlNode, marks: Mark[]): (Span | Block)[] {
  if (node.type === ElementType.Text) {
    return splitFormulas(node.data.replace(/[ \t\r\n]+/g, ' ')).map(({ source, tex }) =>
      tex && source.startsWith('$$') ? { kind: 'formula', tex: tex.trim() } : { text: source, marks },
    );
  }
  if (node.type !== ElementType.Tag) return [];
  if (node.name === 'br') return [{ text: '\n', marks }];
  if (node.name === 'sub' || node.name === 'sup') {
    return [{ text: scripted(DomUtils.textContent(node).trim(), SCRIPTS[node.name]), marks }];
  }
  const inner = [...marks, ...MARKS.filter((mark) => mark === node.name)];
  return blockElement(node) ?? node.children.flatMap((child) => contentOf(child, inner));
}

/** Null for an element that flows with the text around it. */
function blockElement(element: HtmlElement): Block[] | null {
  const { name, attribs, children } = element;
  if (/^h\d$/.test(name)) return blocksOf(children, name <= 'h2' ? 'heading' : 'subheading');
  switch (name) {
    case 'p':
    case 'div':
    case 'figure':
    case 'li':
      return blocksOf(children);
    case 'caption':
    case 'figcaption':
      return blocksOf(children, 'caption');
    case 'blockquote':
      return [{ kind: 'quote', blocks: blocksOf(children) }];
    case 'ul':
    case 'ol':
      return [{ kind: 'list', start: name === 'ol' ? Number(attribs.start) || 1 : null, items: itemsOf(element) }];
    case 'table':
      return [...blocksOf(childrenNamed(element, 'caption')), tableOf(element)];
    case 'img':
      return [{ kind: 'image', uri: attribs.src ?? '', alt: attribs.alt ?? '' }];
    case 'hr':
      return [{ kind: 'rule' }];
    default:
      return null;
  }
}

/** Gathers each run of text into a block of the given kind. */
function blocksOf(nodes: HtmlNode[], kind: Extract<Block, { spans: Span[] }>['kind'] = 'paragraph'): Block[] {
  const blocks: Block[] = [];
  let run: Span[] = [];
  function endRun(): void {
    const spans = trimmed(run);
    if (spans.length > 0) blocks.push({ kind, spans });
    run = [];
  }
  for (const piece of nodes.flatMap((node) => contentOf(node, []))) {
    if ('kind' in piece) {
      endRun();
      blocks.push(piece);
    } else run.push(piece);
  }
  endRun();
  return blocks;
}

/** Drops the spaces that a browser would not show: doubled ones, and those that begin a line or end the run. */
function trimmed(run: Span[]): Span[] {
  const spans: Span[] = [];
  for (const span of run) {
    const text = /[ \n]$/.test(spans.at(-1)?.text ?? ' ') ? span.text.replace(/^ /, '') : span.text;
    if (text) spans.push({ ...span, text });
  }
  while (spans.at(-1)?.text.trim() === '') spans.pop();
  return spans;
}

function childrenNamed({ children }: HtmlElement, ...names: string[]): HtmlElement[] {
  return DomUtils.getElementsByTagName((name) => names.includes(name), children, false);
}

/** Editors often put a nested list beside its item rather than in it. */
function itemsOf(list: HtmlElement): Block[][] {
  const items: Block[][] = [];
  for (const child of list.children) {
    const blocks = blocksOf([child]);
    const last = 'name' in child && child.name === 'li' ? undefined : items.at(-1);
    if (last) last.push(...blocks);
    else if (blocks.length > 0) items.push(blocks);
  }
  return items;
}

const spanOf = (attribute = ''): number => Math.min(MAX_CELL_SPAN, Math.max(1, Number.parseInt(attribute, 10) || 1));

/** Every row comes out equally wide: a cell that spans rows is continued below, and gaps are filled. */
function tableOf(table: HtmlElement): Block {
  const rows = childrenNamed(table, 'thead', 'tbody', 'tfoot', 'tr').flatMap((child) =>
    child.name === 'tr' ? [child] : childrenNamed(child, 'tr'),
  );
  // A wide cell fills one place for each of its columns.
  const grid = rows.map((): Cell[] => []);
  for (const [y, row] of rows.entries()) {
    let x = 0;
    for (const { name, attribs, children } of childrenNamed(row, 'th', 'td')) {
      while (grid[y]![x]) x++;
      const columns = spanOf(attribs.colspan);
      for (const [below, places] of grid.slice(y, y + spanOf(attribs.rowspan)).entries()) {
        const cell = {
          blocks: below ? [] : blocksOf(children),
          header: name === 'th',
          column: x,
          columns,
          continued: below > 0,
        };
        for (let place = x; place < x + columns; place++) places[place] = cell;
      }
    }
  }
  const columns = grid.reduce((widest, places) => Math.max(widest, places.length), 0);
  const gap = (column: number): Cell => ({ blocks: [], header: false, column, columns: 1, continued: false });
  const cellsOf = (places: Cell[]): Cell[] => [
    ...new Set(Array.from({ length: columns }, (_, x) => places[x] ?? gap(x))),
  ];
  return { kind: 'table', columns, rows: grid.map(cellsOf) };
}
