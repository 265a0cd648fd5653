import { isOnlyHeading } from './text/heading.ts';
import { withoutNumbering } from './text/numbering.ts';
import { plainText } from './text/plain-text.ts';

/** Recognition gets about one character in this many wrong. */
const CHARACTERS_PER_MISREADING = 12;
/** Misreadings are scattered. Differences closer together than this are another word. */
const CHARACTERS_BETWEEN_MISREADINGS = 3;
/** Characters that normalising turns into digits or letters. */
const DISGUISED = /[²³¼-¾⁴-₉⅐-⅞０-９Ａ-ｚ\u3380-\u33df]|\d['’]\d/;

/** Everything of which one difference makes another question: numbers, signs, lone letters, units and opposites. */
const DECISIVE =
  /\d+(?:\.\d+)?|[+×÷/^√<>≤≥≠%|π]|[-:(](?= ?[-\d(√]|[a-z]\b)|\)(?= ?[-+×÷^/(])|(?<![a-z])(?:[a-z]|[kcdm][mgl]|not|true|false|more|less|most|least|largest|smallest|one|two|three|four|five|six|seven|eight|nine|ten|twice|half)(?![a-z])|[一二两三四五六七八九十百千万亿半倍不没无非多少大小加减乘除和差积商厘毫吨奇偶柱锥锐钝]|正确|错误|周长|[表侧底]?面积|[体容]积|[长正](?=方[形体])|[直半]径|[因约]数|[内外](?=[角切接])|[顺逆](?=[时水流])|最[高低长短快慢]|[串并]联|[凸凹]/g;

/** Words that leave the question itself to a picture, unless there are numbers or much else beside them. */
const POINTS_AT_A_PICTURE = /[看如下右左上据]图|图[中形]|钟面|下表|picture|figure|diagram|shown|graph/i;
const SHORTEST_WITH_PICTURE = 20;

const SKIPS = [
  [1, 1],
  [1, 0],
  [0, 1],
] as const;

interface Fingerprint {
  decisive: string;
  wording: string;
  /** Its Chinese characters and longer words. */
  words: string[];
}

function fingerprint(text: string): Fingerprint {
  const plain = withoutNumbering(plainText(text))
    .replace(/^(?:计算|口算|解方程|calculate|solve)[:. ]*/i, '')
    .replace(/(?<=\d)O|O(?=\d)/g, '0')
    .replace(/(?<![a-zA-Z])[lI](?=\d)/g, '1')
    .toLowerCase()
    .replace(/(?<=[a-z])[01](?=[a-z]{2})|(?<=[a-z]{2})[01](?=[a-z])/g, (digit) => (digit === '0' ? 'o' : 'l'))
    .replace(/(?<=\d) ?[x·] ?(?=\d)/g, '×')
    .replace(/ ?([-+×÷=/^()]) ?/g, '$1');
  return {
    words: plain.match(/[\u4e00-\u9fff]|[a-z]{4,}/g) ?? [],
    decisive: (plain.match(DECISIVE) ?? []).join(' '),
    wording: plain.replace(/=(?=[-\da-z(])/g, '等').replace(/[^\da-z\u00c0-\u1fff\u3040-\ud7ff]/g, ''),
  };
}

/** In one pass: whether at most `most` lone characters were changed, lost or added. */
function differsByMisreadings(a: string, b: string, most: number): boolean {
  const ahead = (text: string, from: number): string => text.slice(from, from + CHARACTERS_BETWEEN_MISREADINGS);
  let misreadings = 0;
  for (let [inA, inB] = [0, 0]; inA < a.length || inB < b.length;) {
    const isAlike = a[inA] === b[inB];
    const skip = isAlike ? SKIPS[0] : SKIPS.find(([x, y]) => ahead(a, inA + x) === ahead(b, inB + y));
    if (!skip || (!isAlike && ++misreadings > most)) return false;
    inA += skip[0];
    inB += skip[1];
  }
  return true;
}

/** A test for texts that are the same question as this one. Make it once to scan a whole notebook. */
export function sameQuestionAs(text: string): (other: string) => boolean {
  const own = fingerprint(text);
  const ownNumbers = own.decisive.match(/[\d.]+/g) ?? [];
  const isInPicture =
    POINTS_AT_A_PICTURE.test(text) && ownNumbers.length < 2 && own.words.length < SHORTEST_WITH_PICTURE;
  if (own.wording.length < 2 || isInPicture || isOnlyHeading(text)) return () => false;
  const allowanceOf = (wording: string): number =>
    Math.floor(wording.replace(/[\d×÷]/g, '').length / CHARACTERS_PER_MISREADING);
  const allowance = allowanceOf(own.wording);
  // 0 and 1 may have been read as letters.
  const digits = [...new Set(own.decisive.match(/[2-9]+/g))].filter((run) => text.includes(run));
  const words = [...new Set(own.words)].filter((word) => text.toLowerCase().includes(word));
  const mostMissing = 1 + Math.min(allowance, Math.ceil(words.length / 3));
  // Numbering, spacing and LaTeX make a text longer, but not without end.
  const longest = 60 + text.length + own.wording.length * 7;

  /** Normalising is the costly part, and nearly every text is ruled out without it. */
  function mayMatch(other: string): boolean {
    if (other.length > longest) return false;
    if (!digits.every((run) => other.includes(run))) return DISGUISED.test(other);
    const lowerCase = other.toLowerCase();
    let missing = 0;
    return words.every((word) => lowerCase.includes(word) || ++missing <= mostMissing) || DISGUISED.test(other);
  }

  return (other) => {
    if (!mayMatch(other)) return false;
    const { decisive, wording } = fingerprint(other);
    return (
      decisive === own.decisive && differsByMisreadings(own.wording, wording, Math.min(allowance, allowanceOf(wording)))
    );
  };
}

/** Looks past numbering, spacing and a few misread characters. One different number or sign is another question. */
export function isSameQuestion(a: string, b: string): boolean {
  return sameQuestionAs(a)(b);
}
