import { withoutNumbering } from './text/numbering.ts';
import { plainText } from './text/plain-text.ts';

/** Recognition gets about one character in this many wrong. */
const CHARACTERS_PER_MISREADING = 12;
const MOST_MISREADINGS = 24;

/** Everything of which one difference makes another question: numbers, signs, lone letters, units and opposites. */
const DECISIVE =
  /\d+(?:\.\d+)?|[+×÷/^√<>≤≥≠%|π]|[-:(](?= ?[-\d(√]|[a-z]\b)|\)(?= ?[-+×÷^/(])|(?<![a-z])(?:[a-z]|[kcdm][mgl]|not|true|false|more|less|most|least|largest|smallest|one|two|three|four|five|six|seven|eight|nine|ten|twice|half)(?![a-z])|[一二两三四五六七八九十百千万亿半倍不没无非多少大小加减乘除和差积商厘毫吨奇偶]|正确|错误|周长|面积|体积/g;

interface Fingerprint {
  decisive: string;
  wording: string;
}

function fingerprint(text: string): Fingerprint {
  const plain = withoutNumbering(plainText(text))
    .replace(/^(?:计算|口算|解方程|calculate|solve)[:. ]*/i, '')
    .replace(/(?<=\d)O|O(?=\d)/g, '0')
    .replace(/(?<![a-zA-Z])[lI](?=\d)/g, '1')
    .toLowerCase()
    .replace(/(?<=\d) ?[x·] ?(?=\d)/g, '×')
    .replace(/ ?([-+×÷=/^()]) ?/g, '$1');
  return {
    decisive: (plain.match(DECISIVE) ?? []).join(' '),
    wording: plain.replace(/=(?=[-\da-z(])/g, '等').replace(/[^\da-z\u00c0-\u1fff\u3040-\ud7ff]/g, ''),
  };
}

/** Levenshtein distance within a band, so the cost grows with the length times `most`. */
function isWithinEdits(a: string, b: string, most: number): boolean {
  if (Math.abs(a.length - b.length) > most) return false;
  const row = Array.from({ length: b.length + 1 }, (_, column) => column);
  for (let line = 1; line <= a.length; line++) {
    const from = Math.max(1, line - most);
    let diagonal = row[from - 1]!;
    let best = line;
    row[from - 1] = line;
    for (let column = from; column <= Math.min(b.length, line + most); column++) {
      const above = row[column]!;
      row[column] = Math.min(above + 1, row[column - 1]! + 1, diagonal + Number(a[line - 1] !== b[column - 1]));
      best = Math.min(best, row[column]!);
      diagonal = above;
    }
    if (best > most) return false;
  }
  return row[b.length]! <= most;
}

/** A test for texts that are the same question as this one. Make it once to scan a whole notebook. */
export function sameQuestionAs(text: string): (other: string) => boolean {
  const own = fingerprint(text);
  if (own.wording.length < 2) return () => false;
  // 0 and 1 may have been read as letters. A text that lacks any other of these digits is passed over unread.
  const digits = [...new Set(own.decisive.match(/[2-9]+/g))];
  return (other) => {
    if (!digits.every((run) => other.includes(run)) && !/[²³¼-¾⁴-₉⅐-⅞０-９\u3380-\u33df]/.test(other)) return false;
    const { decisive, wording } = fingerprint(other);
    if (decisive !== own.decisive) return false;
    const [ownProse, prose] = [own.wording, wording].map((each) => each.replace(/[\d×÷]/g, '').length);
    const allowed = Math.floor(Math.min(ownProse!, prose!) / CHARACTERS_PER_MISREADING);
    return isWithinEdits(own.wording, wording, Math.min(MOST_MISREADINGS, allowed));
  };
}

/** Looks past numbering, spacing and a few misread characters. One different number or sign is another question. */
export function isSameQuestion(a: string, b: string): boolean {
  return sameQuestionAs(a)(b);
}
