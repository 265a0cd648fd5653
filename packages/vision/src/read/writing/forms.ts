import { STRUCK, WORD } from './symbol-strip.ts';

/** What a place on the page asks for. It follows from the print around the place, and never from the answer. */
export type Form =
  | 'digits'
  | 'number'
  | 'bracketed'
  | 'lead'
  | 'result'
  | 'comparison'
  | 'operator'
  | 'amid-words'
  | 'letter'
  | 'ringed'
  | 'short'
  | 'working';

const WHOLE = '(?:0|[1-9]\\d*)';
const PLAIN = `${WHOLE}(?:\\.\\d+)?`;
const NUMBER = new RegExp(`^-?(?:${PLAIN}%?|(?:[1-9]\\d* )?${PLAIN}/${PLAIN}|${WHOLE}……${WHOLE}|${PLAIN}:${PLAIN})$`);
const TERM = `\\(*-?(?:(?:[1-9]\\d* )?${PLAIN}(?:/${PLAIN}|……${WHOLE})?[xy%]?|[xy])\\)*`;
const WORKING = new RegExp(`^(?:[=≈]|\\(\\d+\\)|\\d+\\.)?${TERM}(?:(?:[-+×÷=≈<>:]|(?=\\())${TERM})*=?$`);
const UNIT = new RegExp(`\\(${WORD}+\\)?`, 'g');

/** What stands when the crossed-out part is left out: the correction after it or, failing that, before it. */
function standing(transcript: string): string {
  const lead = /^\(?[xy×]?[=≈]?/.exec(transcript)![0];
  const parts = transcript
    .slice(lead.length)
    .split(STRUCK)
    .filter((part) => /[^()]/.test(part));
  return parts.length > 1 || !transcript.includes(STRUCK) ? transcript : lead + (parts[0] ?? STRUCK);
}

function tidy(transcript: string): string {
  return standing(transcript)
    .replace(UNIT, '')
    .replace(/(\d?)\{([^|]*)\|([^}]*)\}/g, (_, whole, above, below) => `${whole && `${whole} `}${above}/${below}`)
    .replace(/[.…]*…[.…]*|\.{2,}/g, '……')
    .replace(/\.(?=\)?$)/, '');
}

const when = (pattern: RegExp, text: string): string | undefined => (pattern.test(text) ? text : undefined);
const unwrapped = (text: string): string => text.replace(/^\(|\)$/g, '');

const SPELLINGS: Record<Form, (text: string) => string | undefined> = {
  number: (text) => when(NUMBER, text.replace(/^(?:.*\d[-+×÷]\d+)?[=≈]/, '')),
  bracketed: (text) => when(NUMBER, unwrapped(text)),
  'amid-words': (text) => when(NUMBER, unwrapped(text)),
  digits: (text) => when(/^[1-9]\d*$/, text),
  /** What stands before a fraction, as an equals sign and the whole part, if there is one. */
  lead: (text) => when(/^=(?:[1-9]\d*)?$/, `=${text.replace(/^.*[=≈]/, '')}`),
  /** The last line of working. */
  result: (text) => when(NUMBER, /(?<![=≈])[=≈]([^=≈]*)$/.exec(text)?.[1] ?? ''),
  comparison: (text) => when(/^[<>=]$/, unwrapped(text).replace(/^7$/, '>')),
  operator: (text) => when(/^[-+×÷]$/, unwrapped(text).replace('x', '×')),
  letter: (text) => when(/^A?B?C?D?E?F?$/, text === '(' ? 'C' : unwrapped(text)),
  ringed: (text) => when(/^[1-5]$/, unwrapped(text)) && '①②③④⑤'[Number(unwrapped(text)) - 1],
  short: (text) =>
    when(/^(?:A?B?C?D?E?F?|[×<>√])$/, unwrapped(text).replace('x', '×')) ||
    when(NUMBER, unwrapped(text).replace(/^=/, '')) ||
    when(/^\d+(?:[-+×÷]\d+)+$/, unwrapped(text)),
  working: (text) =>
    when(
      WORKING,
      text
        .replace(new RegExp(`^${WORD}+:?`), '')
        .replace(/(?<=[\d)])x(?=[\d(])/g, '×')
        .replace(/(?<![\d)xy])×|×(?![\d(xy])/g, 'x'),
    ),
};

/** A transcript as marking takes it, or undefined if it is nothing of this form. */
export function spell(form: Form, transcript: string): string | undefined {
  return SPELLINGS[form](tidy(transcript));
}
