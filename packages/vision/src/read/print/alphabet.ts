/** A Chinese character, or anything else that only the general recogniser can name. */
export const OTHER = '字';
/** A character written by hand. */
export const WRITTEN = '✎';

/** The maths reader marks where each construct opens and closes. */
export const FRACTION = { opening: '⟦', closing: '⟧' };
export const RULE = { opening: '⌊', closing: '⌋' };
/** The brace of a system of equations, which has no closing. */
export const BRACE = '⎨';
/** What is drawn over its content, by the mark that opens it. They all close alike. */
export const COVERS: Readonly<Record<string, string>> = { '⎷': 'sqrt', '⇀': 'overrightarrow', '‾': 'overline' };
export const COVER_CLOSING = '⎤';

const MARKS = [...Object.values(FRACTION), ...Object.values(RULE), BRACE, ...Object.keys(COVERS), COVER_CLOSING];
export const isMark = (symbol: string): boolean => MARKS.includes(symbol);
export const isCharacter = ({ text }: { text: string }): boolean => text.trim() !== '' && !isMark(text);

export const TONED_VOWELS = 'āáǎàōóǒòēéěèīíǐìūúǔùǖǘǚǜü';

/** The maths reader's classes, in the order that its weights were trained with. The first is CTC's gap. */
export const MATHS_SYMBOLS = [
  ...['', ' ', OTHER, WRITTEN, ...MARKS],
  ...'0123456789abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ',
  ...'+-×÷·±=≈≠<>≤≥/:%°∠△⊥∥≌∽⊙▱□○√∈∪∩⊆∞→↑↓⇌∵∴|()[]{}.,;?!\'"…~*。、☆★▲●■◇①②③④⑤⑥⑦⑧⑨⑩',
  ...'αβγηθλμπρφωΩ',
  ...TONED_VOWELS,
];

/** Powers and indices are read on tracks of their own, so that one may stand over the other. */
export const MATHS_TRACKS = ['line', 'raised', 'lowered'] as const;
export type MathsTrack = (typeof MATHS_TRACKS)[number];

/** Other ways in which a symbol is printed, besides its full-width form. */
// biome-ignore format: a table
const VARIANTS: Readonly<Record<string, string>> = {
  '-': '−–—ー', '≤': '⩽', '≥': '⩾', '△': 'Δ', '≌': '≅', '□': '☐', '○': '◯〇', '·': '⋅•', '…': '⋯', '|': '∣', "'": '′’‘', '"': '“”',
  '~': '∼', '√': '✓', ':': '∶', φ: 'ϕ', a: 'ɑ', g: 'ɡ',
};

/** Characters that little but their neighbours tells apart. The recogniser leans to digits, so none passes for a letter. */
const TWINS = ['0Oo○', '1lI|', 'xX×', 'aα', 'yγ', 'pPρ', 'wω', 'cC', 'sS', 'vV', 'kK'];
export const passesFor = (symbol: string, other: string): boolean =>
  /\D/.test(symbol) && other !== '' && TWINS.some((twins) => twins.includes(symbol) && twins.includes(other));

const SYMBOL_OF = new Map(
  MATHS_SYMBOLS.flatMap((symbol) => [...(symbol + (VARIANTS[symbol] ?? ''))].map((form) => [form, symbol] as const)),
);

/** The class that the maths reader gives a character. */
export function symbolOf(character: string): string {
  if (!SYMBOL_OF.has(character)) SYMBOL_OF.set(character, SYMBOL_OF.get(character.normalize('NFKC')) ?? OTHER);
  return SYMBOL_OF.get(character)!;
}

/** In the counts of pairs, a character of Unicode's private area stands for all Chinese ones. */
export const kindOf = (name: string): string => (/[\u4e00-\u9fff]/.test(name) ? '\ue000' : name);

/** What a character is counted as among its neighbours. All digits are one, so that no neighbour chooses among them. */
export const nameOf = (character: string): string =>
  symbolOf(character) === OTHER ? character : symbolOf(character).replace(/\d/, '0');
