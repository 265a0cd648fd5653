import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { type Random, times } from './random.ts';

const SIMPLE =
  '一二三十人入八几儿了个么也小少大天上下不之子女山水火心手日月父分公今什它的我你他们在多去来为可，，，。。、！？';

/** The stock phrases of school papers. */
const INSTRUCTIONS =
  `填一填。 选一选。 算一算。 连一连。 画一画。 比一比， 直接写出得数。 用竖式计算。 解决问题。 判断题。
  把正确答案的序号填在括号里。 对的打“√”，错的打“×”。 在○里填上“>”“<”或“=”。 一共有多少人？ 还剩多少个？
  看拼音，写词语。 用“√”选出正确的读音。 阅读短文，回答问题。 照样子，写句子。 如图， 下列说法正确的是 单项选择。
  多少元？ 多少千克？ 平方厘米 保留两位小数 (一) (二) (三) 姓名： 班级： 得分 第1页 共4页 答： 解：`.split(/\s+/);

const FULL_WIDTH: Readonly<Record<string, string>> = { '+': '＋', '-': '－', '=': '＝', '<': '＜', '>': '＞' };
const SPELLINGS: ((sign: string) => string)[] = [
  (sign) => sign,
  (sign) => sign.replace('-', '−'),
  (sign) => ` ${sign.replace('-', '−')} `,
  (sign) => ` ${sign.replace('-', '–')} `,
  (sign) => FULL_WIDTH[sign] ?? sign,
];

export interface Questions {
  chinese: string[];
  english: string[];
}

export function loadQuestions(dataFolder: string): Questions {
  const folder = join(dataFolder, 'questions');
  const texts = readdirSync(folder)
    .filter((name) => name.endsWith('.jsonl'))
    .sort()
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').trim().split('\n'))
    .map((line) =>
      (JSON.parse(line) as { text: string }).text
        .replaceAll('\\times', '×')
        .replaceAll('\\div', '÷')
        // Options and empty brackets would be drawn with no label.
        .replace(/\s\(?A[.．、:)].*|\\(begin|end)\{\w+\}/gs, '')
        .replace(/\\[a-zA-Z]+|[${}\\^_~]/g, '')
        .replace(/[(（]\s*[)）]|\s+/g, ' '),
    )
    .filter((text) => text.length > 25);
  return {
    chinese: texts.filter((text) => /[一-鿿]{8}/.test(text)),
    english: texts.filter((text) => /^[ -~]+$/.test(text) && /[a-z]{3,} [a-z]{3,}/.test(text)),
  };
}

/** Random wording for print and handwriting. It has to look like schoolwork, not to make sense. */
export class Corpus {
  private readonly spelling: (sign: string) => string;

  constructor(
    private readonly random: Random,
    private readonly questions: Questions,
  ) {
    this.spelling = random.pick(SPELLINGS);
  }

  /** Sets the signs of a sum as this page's printer does. */
  spell(text: string): string {
    return text.replace(/[-+×÷=<>≤≥]/g, this.spelling);
  }

  chinese(length: number): string {
    return this.excerpt(this.random.pick(this.questions.chinese), length);
  }

  /** Stories are full of simple characters, whose few strokes give a network little to go by. */
  prose(length: number): string {
    return this.hanzi(length).replace(/./g, (character) =>
      this.random.chance(0.5) ? this.random.pick(SIMPLE) : character,
    );
  }

  instruction(): string {
    return this.random.pick(INSTRUCTIONS);
  }

  caption(): string {
    const number = this.random.integer(1, 24);
    return this.random.pick([`第${number}题图`, `(第 ${number} 题)`, `图${number}`, `图${this.random.pick('甲乙①②')}`]);
  }

  points(): string {
    const { random } = this;
    const [open, close] = random.pick(['()', '()', '（）']);
    const count = random.integer(1, random.pick([9, 30])) + random.pick(['', ' ', ' ']);
    return `${open}${random.pick(['', '', '', '', '共', '每空', '每题2分，共'])}${count}分${close}`;
  }

  hanzi(length: number): string {
    return this.excerpt(this.random.pick(this.questions.chinese).replace(/[^一-鿿]/g, ''), length);
  }

  english(length: number): string {
    return this.excerpt(this.random.pick(this.questions.english), length);
  }

  word(): string {
    return this.random.pick(this.random.pick(this.questions.english).match(/[A-Za-z]{2,9}/g)!);
  }

  pinyin(): string {
    const { random } = this;
    const initial = random.pick([...'bpmfdtnlgkhjqxrzcsyw', 'zh', 'ch', 'sh']);
    return initial + random.pick('āáǎàōóǒòēéěèīíǐìūúǔù') + random.pick(['', '', 'n', 'ng', 'i', 'o']);
  }

  number(): string {
    const { random } = this;
    const whole = random.integer(0, random.pick([9, 20, 99, 99, 999, 9999]));
    return String(random.pick([whole, whole, whole, whole, whole * 10, whole * 100, whole / 10]));
  }

  sum(): string {
    const { random } = this;
    const sum = this.number() + random.pick('+-×÷') + this.number();
    if (random.chance(0.7)) return sum;
    return (random.chance(0.5) ? `(${sum})` : sum) + random.pick('+-×÷') + this.number();
  }

  term(): string {
    return (this.random.chance(0.5) ? this.random.integer(2, 12) : '') + this.random.pick('xxxxyyaabbcmnkvtπ');
  }

  polynomial(): string {
    const { random } = this;
    return this.term() + (random.chance(0.6) ? this.spell(random.pick('+-')) + random.pick('1123xyb') : '');
  }

  algebra(): string {
    const { random } = this;
    if (random.chance(0.55)) return this.geometry();
    const term = (): string => this.term();
    return random.pick([
      `${term()}${random.pick('+-')}${this.number()}${random.pick('===><≥≤')}${this.number()}`,
      `(${term()}+${term()})(${term()}-${random.integer(1, 9)})`,
      `${random.pick(['', '–'])}${term()}${random.pick('><＞＜')}${term()}`,
    ]);
  }

  geometry(): string {
    const { random } = this;
    const points = (count: number): string => times(count, () => random.pick('ABCDABCDEFOPMN')).join('');
    return random.pick([
      `${random.pick('∵∴ ')}∠${points(3)}=${random.integer(2, 36) * 5}°`,
      `${random.pick('∵∴ ')}∠${random.pick([points(1), points(3), '1'])}=∠${random.pick([points(3), '2'])}`,
      `${random.pick('∵∴ ')}${points(2)}${random.pick('==⊥∥')}${points(2)}`,
      `${points(1)}(${random.integer(-6, 9)},${random.integer(-6, 9)})`,
      `△${points(3)}≌△${points(3)}`,
    ]);
  }

  /** A few italic letters and signs, which stand alone on the page just as an answer does. */
  relation(): string {
    const { random } = this;
    const term = (): string => random.pick(['', '', '-', '-', '2', '3']) + random.pick('aabbcxxxyymnk10θφω');
    return this.spell(random.chance(0.15) ? term() : term() + random.pick('><><==≠≥≤≥≤+') + term());
  }

  /** What goes in a bracket or on a short line. */
  shortAnswer(): string {
    const { random } = this;
    return random.weighted<() => string>([
      [5, () => this.number()],
      [0.7, () => random.pick(['1', '11', '10', '1人', '100', '正', '7', '0', '三', '十'])],
      [4, () => random.pick('ABCDABCDABCDEFT') + random.pick(['', '', '', '', '.'])],
      [2, () => random.pick('√√√××><=○△1一二')],
      [3.5, () => this.hanzi(random.integer(1, 4))],
      [1.5, () => this.prose(random.integer(1, 3))],
      [1, () => this.word()],
      [0.6, () => random.pick(this.word())],
      [0.5, () => this.sum()],
      [1, () => times(random.integer(1, 2), () => random.pick('①②③④⑤')).join('')],
      [0.5, () => this.pinyin()],
      [1.5, () => String(random.integer(1, 9999) * 10 ** random.integer(1, 5))],
    ])();
  }

  /** One line of a pupil's working. */
  workingLine(): string {
    const { random } = this;
    return random.weighted<() => string>([
      [
        4,
        () =>
          `${this.sum()}=${this.number()}${random.chance(0.5) ? `(${random.pick([...'元米个人克天本', 'cm', 'm', 'cm2'])})` : ''}`,
      ],
      [2, () => `=${random.chance(0.5) ? this.sum() : this.number()}`],
      [3, () => `${random.pick('答答解')}:${this.chinese(random.integer(5, 14))}。`],
      [3, () => this.chinese(random.integer(4, 22))],
      [2, () => this.algebra()],
      [1.5, () => `(${random.integer(1, 4)})${random.pick(['', this.sum(), this.chinese(6)])}`],
      [0.5, () => `${this.number()}÷${random.integer(2, 40)}=${this.number()}……${random.integer(1, 20)}`],
      [1, () => this.english(random.integer(10, 36))],
    ])();
  }

  private excerpt(text: string, length: number): string {
    const start = this.random.integer(0, Math.max(0, text.length - length));
    return text.slice(start, start + length);
  }
}
