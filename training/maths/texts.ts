import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MATHS_SYMBOLS, TONED_VOWELS, WRITTEN } from '../../packages/vision/src/read/print/alphabet.ts';
import { Corpus, type Questions } from '../synth/corpus.ts';
import { type Random, times } from '../synth/random.ts';

const SIGNS = MATHS_SYMBOLS.slice(MATHS_SYMBOLS.indexOf('0'));
const ELEMENTS = 'H H O O O C C N S Cl Na K Ca Mg Al Fe Cu Zn Ba Ag Mn P Si Br I F Li Hg'.split(' ');
const UNITS =
  'cm cm m dm mm km kg g t L mL h min s N Pa J W V A Ω °C m/s km/h mol/L cm^2 cm^3 m^2 m^3 dm^2 dm^3 km^2 kg/m^3 m/s^2 mol·L^{-1}'.split(
    ' ',
  );
/** Chinese characters that are taken for signs. */
const SIGN_LIKE = '一一一二十十口日上丄工丁厂么乙了人八入个千土士丰三小义丨';

/** Every formula of the published questions, with the few characters that stand on either side of it. */
export function loadFormulas(dataFolder: string): string[] {
  const folder = join(dataFolder, 'questions');
  return readdirSync(folder)
    .filter((name) => /^(gaokao|agieval|tal-scq5k-zh|hendrycks)/.test(name))
    .sort()
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').trim().split('\n'))
    .flatMap((line) => {
      const parts = (JSON.parse(line) as { text: string }).text.replace(/\\left ?\\?\{ ?(?=\\begin)/g, '').split('$');
      return parts.flatMap((part, at) =>
        at % 2 && (part.length > 4 || /[a-z]/i.test(part))
          ? `${/[^\\{}a-z]{0,2}$/.exec(parts[at - 1]!)}$${part}$${parts[at + 1]?.[0] ?? ''}`
          : [],
      );
    });
}

/** Short stretches of print, as `parse` takes them. They have to look like schoolwork, not to make sense. */
export class Texts {
  private readonly corpus: Corpus;

  constructor(
    private readonly random: Random,
    questions: Questions,
    private readonly formulas: readonly string[],
  ) {
    this.corpus = new Corpus(random, questions);
  }

  line(): string {
    const { random } = this;
    const kind = random.weighted<() => string>([
      [18, () => random.pick(this.formulas)],
      [14, () => `$${this.geometry()}$`],
      [14, () => `$${this.algebra()}$`],
      [20, () => this.sum()],
      [2.5, () => this.rowOfColumnSum()],
      [14, () => this.named()],
      [5, () => `$\\mathrm{${this.chemistry()}}$`],
      [7, () => this.quantity()],
      [5, () => this.english()],
      [6, () => this.pinyin()],
      [9, () => this.chinese()],
      [7, () => this.quoted()],
      [3, () => WRITTEN.repeat(random.integer(4, 12))],
      [2, () => this.several(5, () => random.pick(SIGNS))],
    ]);
    // The parts of a fraction are read on their own.
    if (random.chance(0.35))
      return `$${random.pick([this.whole(), this.whole(), this.letter(), this.expression(0), this.expression(1)])}$`;
    const joint = (): string =>
      random.pick([',', ',', '，', '、', ';', '；', ':', '.', '\\quad ', this.words(), this.words()]);
    return (random.chance(0.3) ? this.label() : '') + kind() + this.several(2, () => joint() + kind(), 0);
  }

  private several(most: number, make: () => string, least = 1): string {
    return times(this.random.integer(least, most), make).join('');
  }

  private words(): string {
    const { random, corpus } = this;
    return random.chance(0.2) ? random.pick(SIGN_LIKE) + corpus.prose(1) : corpus.hanzi(random.integer(1, 2));
  }

  private label(): string {
    const { random } = this;
    const number = random.integer(1, random.pick([9, 30]));
    const stop = random.pick(['.', '. ', '. ', '．', '、']);
    const bracketed = random.pick([`(${number})`, `（${number}）`]);
    return random.pick([
      number + stop,
      random.pick('ABCD') + stop,
      random.pick('ABCD') + stop,
      bracketed,
      this.circled(),
    ]);
  }

  private circled(): string {
    return this.random.pick('①②③④①②③④①②③④⑤⑥⑤⑥⑦⑧⑨⑩');
  }

  private whole(): string {
    return String(this.random.integer(1, this.random.pick([9, 9, 9, 20, 99, 200])));
  }

  private number(): string {
    const { random } = this;
    return random.chance(0.2) ? `${random.pick(['0', this.whole()])}.${this.whole()}` : this.corpus.number();
  }

  private blank(): string {
    return this.random.pick([
      '(\\quad)',
      '（\\quad）',
      '\\uline{\\quad}',
      '\\uline{\\quad\\quad}',
      '□',
      '○',
      `(${WRITTEN})`,
    ]);
  }

  private sum(): string {
    const { random } = this;
    const fraction = (): string => `\\frac{${random.chance(0.06) ? '(\\quad)' : this.whole()}}{${this.whole()}}`;
    const operand = (): string =>
      random.weighted<() => string>([
        [14, () => this.number()],
        [3.5, fraction],
        [0.6, () => this.whole() + fraction()],
        [1, () => `(-${random.pick([fraction(), this.number()])})`],
        [0.6, () => `${this.number()}%`],
        [0.6, () => `${this.number()}^${random.pick('2223345')}`],
        [0.3, () => `${this.whole()}.${this.several(2, () => `\\dot{${random.integer(0, 9)}}`)}`],
        [1.5, () => this.blank()],
        [0.4, () => random.pick('△☆★▲●■◇□○x')],
      ])();
    const chain = (): string => operand() + this.several(2, () => random.pick('++--××÷÷÷:') + operand());
    const [open, close] = random.pick(['()', '()', '（）', '[]']);
    const left = random.chance(0.25) ? `${operand()}${random.pick('+-×÷')}${open}${chain()}${close}` : chain();
    const right = random.pick(['', '', operand(), this.blank(), WRITTEN.repeat(random.integer(1, 4))]);
    const remainder = random.chance(0.05) ? `${operand()}……${operand()}` : right;
    return `$${left}${random.pick([...'=======≈≈○○<>', ''])}${remainder}$`;
  }

  private rowOfColumnSum(): string {
    const { random } = this;
    const sign = random.pick(['', '+', '+', '-', '×', '×']) + '\\quad '.repeat(random.integer(0, 2));
    return sign + [...this.number()].join(random.pick(['', ' ']));
  }

  /** A point, line or unknown in a sentence, where it is small, slanted and alone, as handwriting is. */
  private named(): string {
    const { random } = this;
    const name = (): string =>
      random.weighted([
        [5, random.pick('xxxyyyttllkmnabαβ')],
        [3, this.several(2, () => random.pick('AAABBCCDDEFGHOOPQMNS'))],
        [3, `${random.pick('lllxyaSABCF')}_${random.pick('11223')}`],
        [1, `l${random.pick(['', '_1', '_2'])}:y=${this.expression(0)}`],
        [1, `${random.pick('xkα')}∈${random.pick(['R', 'Z', 'N', `(${this.term(1)},${this.term(0)}]`])}`],
        [2, this.number()],
        [1.5, `${random.pick(['', '-', 'y=', 'k=-', 'AB='])}\\frac{${this.term(0)}}{${this.term(0)}}`],
      ]);
    return (
      this.several(2, () => `${this.words()}$${name()}$${random.pick(['', '', '', '', ...'，,、.:;'])}`) + this.words()
    );
  }

  private letter(): string {
    return this.random.pick('xxxxxxyyyaaaabbbcmmnnkkttzpqrfhdesuvwllπππ');
  }

  private term(depth: number): string {
    const { random } = this;
    const letter = (): string => this.letter();
    const power = (): string => random.pick([...'2222223334568n', '-1', '-2', '2023', 'n+1', 'm', 'x', this.whole()]);
    const inner = (): string => (random.chance(0.5) ? this.whole() : this.expression(depth - 1));
    return random.weighted<() => string>([
      [3, () => this.whole()],
      [4, () => random.pick(['', this.whole()]) + this.several(2, letter)],
      [2.5, () => random.pick(['', this.whole()]) + this.several(2, () => `${letter()}^{${power()}}`)],
      [0.8, () => `${letter()}_{${random.pick([...'11223n0', 'n+1'])}}${random.pick(['', '', '', '^2'])}`],
      [1.2, () => `${random.pick(['', '', this.whole()])}\\sqrt{${this.whole()}}`],
      [depth * 2, () => `\\frac{${inner()}}{${inner()}}${random.pick(['', '', letter()])}`],
      [depth * 0.8, () => `\\sqrt${random.chance(0.2) ? '[3]' : ''}{${inner()}}`],
      [depth * 1.5, () => `(${this.expression(depth - 1)})${random.chance(0.5) ? `^{${power()}}` : ''}`],
      [depth * 1.5, () => `|${this.expression(0)}|`],
    ])();
  }

  private expression(depth: number): string {
    const { random } = this;
    const rest = this.several(random.pick([1, 1, 2]), () => random.pick('++++----×÷·±') + this.term(depth), 0);
    return (random.chance(0.18) ? '-' : '') + this.term(depth) + rest;
  }

  private algebra(): string {
    const { random } = this;
    const relation = (depth: number): string =>
      this.expression(depth) + random.pick('======<>≤≥≠') + random.pick(['0', this.whole(), this.expression(0)]);
    const row = (): string => relation(random.pick([0, 0, 1])) + random.pick(['', '', ',', '\\quad①']);
    return random.weighted<() => string>([
      [4, () => relation(1)],
      [3, () => this.expression(random.integer(1, 2))],
      [1.5, () => `${random.pick(['', ...'ABCPM'])}(${this.expression(0)},${random.pick(['', '-'])}${this.term(1)})`],
      [1.2, () => `\\begin{cases} ${times(random.pick([2, 2, 2, 3]), row).join('\\\\ ')}\\end{cases}`],
    ])();
  }

  private geometry(): string {
    const { random } = this;
    const mark = random.pick([...Array<string>(12).fill(''), '′', '_1', '_2']);
    const points = (count: number): string =>
      times(count, () => random.pick('AAABBBCCCDDEEFFGHOOPQMN') + mark).join('');
    const angle = (): string => `∠${random.pick([points(3), points(3), points(1), random.pick('112234αβ')])}`;
    const degrees = (): string => `${random.pick([random.integer(1, 36) * 5, random.integer(1, 180), this.number()])}°`;
    return random.weighted<() => string>([
      [4, () => `${angle()}=${degrees()}`],
      [2, () => angle() + random.pick('==+-') + random.pick(['', '', '2', '\\frac12']) + angle()],
      [3, () => points(2) + random.pick('⊥∥') + points(2)],
      [0.7, () => random.pick(['a', 'l', 'l_1', 'm']) + random.pick('⊥∥') + random.pick(['b', 'l_2', 'n', 'α', 'x'])],
      [3, () => `${points(2)}${random.pick('====:+')}${random.pick([points(2), this.number(), this.term(1)])}`],
      [2, () => `${this.words()}${random.pick([...'ltxyab', 'l_1', 'l_2', '⊙O', '▱ABCD'])}${this.words()}`],
      [1, () => `△${points(3)}${random.pick('≌∽')}△${points(3)}`],
      [
        3,
        () => random.pick([`△${points(3)}`, `\\mathrm{Rt}△${points(3)}`, '⊙O', `▱${points(4)}`, points(4), points(1)]),
      ],
      [2, () => `S_{${random.pick([`△${points(3)}`, `△${points(3)}`, this.words(), '1'])}}=`],
      [1, () => degrees() + random.pick(['', '', `${this.whole()}′`])],
      [1, () => `\\${random.pick(['sin', 'cos', 'tan'])} ${random.pick([angle(), degrees(), '(ωx+φ)', ...'αβθA'])}`],
      [0.4, () => `\\overrightarrow{${points(2)}}`],
    ])();
  }

  private chemistry(): string {
    const { random } = this;
    const count = (): string => (random.chance(0.5) ? `_{${random.pick([...'2222333446', '12'])}}` : '');
    const group = (): string => this.several(2, () => random.pick(ELEMENTS) + count());
    const species = (): string =>
      random.pick([
        `${group()}^{${random.pick(['', '', '2', '2', '3'])}${random.pick('+-')}}`,
        random.pick(['', '', '2']) +
          group() +
          random.pick([group(), `(${group()})_${random.pick('23')}`, '↑', '↓', '']),
      ]);
    return species() + this.several(2, () => random.pick('、、、++=→⇌') + species(), 0);
  }

  private quantity(): string {
    const { random } = this;
    const power = random.chance(0.2) ? `×10^{${random.pick(['', '', '-'])}${random.integer(1, 12)}}` : '';
    return `${this.words()}$${this.number()}${power}\\mathrm{${random.pick(['', random.pick(UNITS), random.pick(UNITS)])}}$`;
  }

  private english(): string {
    const { random, corpus } = this;
    const blank = random.pick([`\\uline{\\quad ${random.integer(1, 70)}\\quad}`, this.blank(), '', '—', '——']);
    return `${corpus.english(random.integer(5, 18))} ${blank} ${corpus.english(random.integer(4, 14))}`;
  }

  private pinyin(): string {
    const { random, corpus } = this;
    const syllable = (): string =>
      random.weighted([
        [5, corpus.pinyin()],
        [2, random.pick('jqxhgdt') + random.pick('iu') + random.pick(TONED_VOWELS) + random.pick(['', 'n', 'o'])],
        [1, random.pick('ln') + random.pick('ǖǘǚǜǚǜüùǔ')],
      ]);
    const word = times(random.integer(1, 4), syllable).join(' ');
    return random.chance(0.3) ? `${this.words()}(${word})` : word;
  }

  /** Quotation marks are taken for degrees and powers, and the brackets of titles for round ones or for a 1. */
  private quoted(): string {
    const { random } = this;
    const named = random.pick([this.number(), this.whole(), this.words(), random.pick('√×><=+-÷○△□AT')]);
    return this.words() + random.pick([`“${named}”`, `“${named}”`, `《${this.words()}》`, `【${this.words()}】`]);
  }

  private chinese(): string {
    const { random, corpus } = this;
    return random.pick([
      corpus.chinese(random.integer(3, 8)),
      corpus.prose(random.integer(2, 6)),
      corpus.instruction(),
      corpus.points(),
      this.whole() + random.pick('～~—') + this.whole() + this.words(),
      this.words() + random.pick([WRITTEN.repeat(3), `\\uline{ ${WRITTEN.repeat(2)} }`]),
      this.words() + this.blank() + random.pick(['。', '.', '', '°', '%']),
      `\\uline{${corpus.hanzi(3)}}`,
      this.several(4, () => this.circled()),
    ]);
  }
}
