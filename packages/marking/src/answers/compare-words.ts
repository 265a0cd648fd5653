import { type Comparer, rightIf, type Setting, type Verdict } from './setting.ts';

export const wordsOf = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[,;、。!?"《》\s]+|[.:](?!\d)/g, ' ')
    .replace(/ +/g, ' ')
    .replace(/ (?![a-z\d])|(?<![a-z\d]) /g, '');

const TONES = ['\u0304', '\u0301', '\u030c', '\u0300'];
const TONE = /\u0304|\u0301|\u030c|\u0300|[1-4]/g;

/** Textbooks print ɑ and ɡ, and keyboards give v for ü and a digit for a tone. */
function pinyinIn(answer: string): { letters: string; tones: string } | null {
  const text = answer
    .normalize('NFD')
    .toLowerCase()
    .replace(/u\u0308/g, 'v')
    .replace(/ɑ/g, 'a')
    .replace(/ɡ/g, 'g');
  const letters = text.replace(TONE, '').replace(/[ ',、]/g, '');
  const tones = (text.match(TONE) ?? []).map((tone) => TONES.indexOf(tone) + 1 || tone).join('');
  return /^[a-z]+$/.test(letters) ? { letters, tones } : null;
}

export const comparePinyin: Comparer = (expected, given, { subject, question }) => {
  const isChinese = subject === 'chinese' || /[拼注读]音|音节/.test(question.heading + question.text);
  const [wanted, stated] = [pinyinIn(expected), pinyinIn(given)];
  if (!isChinese || !wanted?.tones || !stated) return null;
  // Tones are hard to type, so leaving them out is no mistake.
  if (wanted.letters === stated.letters && !stated.tones) return 'unsure';
  return rightIf(wanted.letters === stated.letters && wanted.tones === stated.tones);
};

/** British spellings, each with the American one. */
const SPELLINGS: [RegExp, string][] = [
  [/(col|fav|flav|hon|hum|lab|neighb|behavi|harb)our/g, '$1or'],
  [/(cent|met|lit|theat|fib)re(?=s?\b)/g, '$1er'],
  [/(real|organ|recogn|apolog|memor|critic)is(?=e|ing|ation)/g, '$1iz'],
  [/(travel|cancel|label|model)l/g, '$1'],
  [/\b(learn|burn|dream|spoil|lean|leap)t\b/g, '$1ed'],
  [/\b(spel|smel|spil)t\b/g, '$1led'],
  [/(?<=log)ue\b|(?<=gram)me\b|(?<=\bmath)s\b/g, ''],
  [/\bgrey\b/g, 'gray'],
  [/\bmum\b/g, 'mom'],
];
const inOneSpelling = (words: string): string =>
  SPELLINGS.reduce((text, [british, american]) => text.replace(british, american), words);

const ALWAYS_CAPITAL =
  /\b(?:I|(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|(?:Jan|Febr)uary|April|June|July|August|(?:Septem|Octo|Novem|Decem)ber|Chin(?:a|ese)|Engl(?:and|ish)|American?|Christmas)\b/g;

/** The words are the same. A keyboard may have added the first capital, so only a word that needs one must have it. */
function compareCapitals(expected: string, given: string, { subject }: Setting): Verdict {
  const lacksOne = expected.match(ALWAYS_CAPITAL)?.some((word) => given.split(/\b/).includes(word.toLowerCase()));
  if (subject === 'english') return rightIf(!lacksOne);
  const capitals = (text: string): string => text.slice(1).replace(/[^A-Z]/g, '');
  return !/[a-z]{4}/.test(expected) && capitals(expected) !== capitals(given) ? 'unsure' : 'right';
}

/** Only one English word against another can be called wrong. Other prose may say the same in other words. */
export function compareWords(expected: string, given: string, setting: Setting): Verdict {
  const { subject } = setting;
  const [wanted, stated] = [inOneSpelling(wordsOf(expected)), inOneSpelling(wordsOf(given))];
  const alternatives = /^[a-z' ]{2,}(\/[a-z' ]{2,})+$/.test(wanted) && subject === 'english' ? wanted.split('/') : [];
  if (stated && [wanted, ...alternatives].includes(stated)) return compareCapitals(expected, given, setting);
  const areWords = [wanted, stated].every((text) => /^[a-z]+(['-][a-z]+)?$/.test(text));
  return areWords && ['english', 'other', undefined].includes(subject) ? 'wrong' : 'unsure';
}
