const HAN = String.raw`\p{Script=Han}`;
const FULL_WIDTH: Readonly<Record<string, string>> = { ',': '，', '?': '？', '!': '！', ':': '：', ';': '；' };
const pattern = (source: string): RegExp => new RegExp(source, 'gu');

/** Signs and characters that look alike, told apart by their neighbours. */
const LOOK_ALIKES: readonly (readonly [RegExp, string])[] = [
  [/[.·…]*…[.·…]*|[.·]{4,}|·{2,}/g, '……'],
  [pattern(`(?<=${HAN})[-～]{1,2}(?=${HAN})`), '一'],
  [pattern(`(?<=${HAN}{2})\\.(?=${HAN})`), '，'],
  [
    /(?<=^|[-— ])[1l](?='(m|d|ll|ve)| (am|have|had|was|can|will|do|don't|think|like|want)\b)|(?<=[a-z], )1(?= ?_)/g,
    'I',
  ],
  [/(?<=[a-z\d)])[一—](?=[a-z\d√])(?![a-z]{2})|(?<=[=<>≤≥≠])[一—](?=[a-z\d√])/g, '-'],
  [/(?<=[a-z\d)])十(?=[a-z\d(√])/g, '+'],
  [/(?<=(?<![a-z])[a-z]) ?[*#丰≠]{1,2} ?(?=[-\d]|一\d)/g, '≠'],
  [/(?<!-)[-一]{2}(?=[\d√]|[a-z](?![a-z]))/g, '-'],
  [/(?<![\d.])1(?=[stnf] [a-z]{2})/g, 'i'],
  [/(?<=月\d{1,2})□/g, '日'],
  [/(?<=[a-z]{3})v\b|(?<=[a-z]{2} m)v(?= [a-z]{2})/g, 'y'],
  [/(?<=\bI) (?=m\b)|(?<=[a-zI]) (?=(ll|ve)\b)/g, "'"],
  [/(?<![a-z])[l|]([a-km-z])[l|](?![a-z])/g, '|$1|'],
  [/×(?=[+²]|\$\^)/g, 'x'],
  [/(?<=^| )([A-D])[.,，．]+/g, '$1.'],
  [/(?<=\d)[口]|口(?=[\d×÷+=])/g, '□'],
];

/** Specks on a scan are read as punctuation. */
const SPECKS: readonly (readonly [RegExp, string])[] = [
  [/^[.,·'`: ]+(?=[^\d]|$)/g, ''],
  [/([。？！?：，])[ .,·'`:，：。…]+$/g, '$1'],
  [/ [.,·'`:，：]{1,2}(?= [^ ]|[A-D]\.)/g, ' '],
  [/^\((?=\d{1,2}[.、]\D)/g, ''],
  [/\($/g, '( )'],
  [/ {2,}/g, ' '],
];

const POWER = String.raw`\$\^\{[^{}]*\}\$`;
const FORMULA_WITH_POWER = pattern(String.raw`(?:[\w.+\-×÷·=<>≤≥≠()]|${POWER})+`);
const LABEL_FORMULA_END = /^((?:[A-D]\.|\d{1,2}\.(?!\d)|\(\d\)(?!\$)|[_)])*)(.*?)((?:\(|\.|_)*)$/;

/** Draws the maths on both sides of a power into its formula, so that it is all set in one typeface. */
function withWholeFormulas(line: string): string {
  return line
    .replace(/(?<=[cdkm]m|\d ?m(?=.{6}(?![-+=a-z]))|\/m)\$\^\{([23])\}\$/g, (_, power) => (power === '2' ? '²' : '³'))
    .replace(FORMULA_WITH_POWER, (stretch) => {
      const [, label, formula, end] = LABEL_FORMULA_END.exec(stretch)!;
      if (!formula!.includes('$')) return stretch;
      const parts = formula!.split(/(_+)/).map((part) => (part.includes('$') ? `$${part.replaceAll('$', '')}$` : part));
      return label + parts.join('') + end;
    });
}

/** A line of recognised print as a person would have typed it. */
export function tidyLine(line: string): string {
  const mended = [...LOOK_ALIKES, ...SPECKS].reduce((text, [wrong, right]) => text.replace(wrong, right), line);
  return withWholeFormulas(mended)
    .replace(pattern(`(?<=${HAN})[,?!:;]|[,?!;](?=${HAN})`), (mark) => FULL_WIDTH[mark]!)
    .replace(/(?<=[a-z]{2}|I)(?=____)|(?<=____)(?=[a-z]{2})/g, ' ')
    .replaceAll('$$', '$ $')
    .trim();
}

/** The recogniser takes an italic a for α, which school questions use only for angles, planes and particles. */
export function withoutFalseAlphas(text: string): string {
  return /[角°∠βθ]|sin|cos|tan|平面|粒子|射线|衰变/.test(text) ? text : text.replaceAll('α', 'a');
}
