import type { Blob } from '../layout/blobs.ts';
import { cheapest, sum } from '../layout/lists.ts';
import { grow } from '../layout/rects.ts';
import type { Readers } from '../layout/types.ts';
import { type Candidate, heightOf, type Rect, widthOf } from '../ocr/index.ts';
import { transcripts } from './decode.ts';
import { type Form, spell } from './forms.ts';
import { type Patch, patchOf } from './patch.ts';
import { secondOpinion } from './second-opinion.ts';
import { STRUCK, WORD } from './symbol-strip.ts';

/** A reading less likely than this is "not recognised", whether or not it is the right answer. */
export const TRUSTED = 0.6;
export const UNREAD: Candidate = { text: '', probability: 0 };

export const HAS_FRACTION = /\{/;
export const HAS_NO_WORDS = new RegExp(`^(?:${WORD}:)?(?:[^${WORD}]|\\(${WORD}+)*$`);

const DROPS_INK = new RegExp(`[()${STRUCK}]`);

/** Above this, asking the slower recogniser changes nothing. */
const BEYOND_DOUBT = 0.98;
/** Above this, asking it a second time changes nothing. */
const SETTLED = 0.8;
/** The recogniser errs in other ways than the symbol reader, whose looks err together. */
const RECOGNISER_WEIGHT = 1.7;
/** No one look can rule a reading out altogether. */
const FLOOR = 0.002;
/** A reading of the wrong form counts this much against those of the right one. */
const MISFIT_WEIGHT = 0.05;

export interface Writing {
  blobs: Blob[];
  form: Form;
  /** The height of the print beside it. */
  textHeightPx: number;
  /** The same place on the page itself, print and all, in case a stroke was given to the wrong layer. */
  inPlace?: Patch & { form: Form };
  /** Gives up unless the transcript of the first look matches this. */
  onlyIf?: RegExp;
}

interface Look {
  readings: Map<string, number>;
  weight: number;
}

function lookOf(form: Form, candidates: readonly Candidate[], weight: number): Look {
  const readings = new Map<string, number>();
  for (const { text, probability } of candidates) {
    const spelt = spell(form, text);
    // A digit that is taken for a bracket or a blot would vanish, so such a reading has to be clear to count.
    if (spelt)
      readings.set(
        spelt,
        (readings.get(spelt) ?? 0) + probability ** (form !== 'working' && DROPS_INK.test(text) ? 2.5 : 1),
      );
  }
  return { readings, weight };
}

/** How likely a look finds it that the writing has the wanted form at all. */
const fitOf = (look: Look): number => sum([...look.readings.values()], (probability) => probability);

/** The weighted geometric mean of the looks, so that a reading must be plausible to all of them. */
function pool(looks: readonly Look[]): Candidate {
  const mean = (probabilityIn: (look: Look) => number): number =>
    Math.exp(
      sum(looks, (look) => look.weight * Math.log(FLOOR + Math.max(0, probabilityIn(look)))) /
        sum(looks, (look) => look.weight),
    );
  const texts = new Set(looks.flatMap((look) => [...look.readings.keys()]));
  const scored = [...texts].map((text) => ({
    text,
    probability: mean((look) => look.readings.get(text) ?? 0) - FLOOR,
  }));
  const misfit = MISFIT_WEIGHT * mean((look) => 1 - fitOf(look));
  const best = cheapest(scored, (each) => -each.probability) ?? UNREAD;
  return { text: best.text, probability: best.probability / (misfit + sum(scored, (each) => each.probability)) };
}

/** Reads a number, sign, letter or line of working. Nothing here knows what the answer should be. */
export async function readWriting(
  { blobs, form, textHeightPx, inPlace, onlyIf }: Writing,
  { symbols, ocr }: Readers,
): Promise<Candidate> {
  const alone = patchOf(blobs);
  const framed = (rect: Rect, room: number): Rect => {
    const heightPx = Math.max(heightOf(rect), 0.75 * textHeightPx);
    return grow(rect, 0.18 * heightPx, (heightPx * room - heightOf(rect)) / 2);
  };
  const see = async ({ image, rect }: Patch, room: number, stretch: number): Promise<Candidate[]> =>
    transcripts((await symbols.read(image, framed(rect, room), stretch)).tracks);

  // Where the recogniser sees nothing of the right form, it has no opinion.
  const ask = async (place: Patch & { form: Form }, room: number): Promise<Look> => {
    const look = lookOf(place.form, await secondOpinion(ocr, place.image, framed(place.rect, room)), RECOGNISER_WEIGHT);
    return { ...look, weight: look.weight * fitOf(look) };
  };

  const first = await see(alone, 1.15, 1.1);
  if (onlyIf && !onlyIf.test(first[0]?.text ?? '')) return UNREAD;
  const isStacked = HAS_FRACTION.test(first[0]?.text ?? '');
  const looks = [lookOf(form, first, 1)];
  if (!inPlace || pool(looks).probability < BEYOND_DOUBT)
    looks.push(lookOf(form, await (isStacked ? see(alone, 1.04, 1.3) : see(alone, 1.5, 1)), 1));
  const isBelow = (probability: number): boolean => !isStacked && pool(looks).probability < probability;
  if (inPlace) {
    looks.push(lookOf(inPlace.form, await (isStacked ? see(inPlace, 1.06, 1.25) : see(inPlace, 1.25, 1.05)), 1.2));
    if (isBelow(BEYOND_DOUBT)) looks.push(await ask(inPlace, 1.2));
    if (inPlace.form !== form && looks.slice(2).every((look) => fitOf(look) < 0.05)) return UNREAD;
  }
  if (isBelow(inPlace ? SETTLED : BEYOND_DOUBT))
    looks.push(await ask(inPlace ?? { ...alone, form }, inPlace ? 1.5 : 1.3));
  return pool(looks);
}

/** Reads a line of words. It is as sure as its least sure letter; of a sum, only the figures are kept and count. */
export async function readWords(blobs: readonly Blob[], { ocr }: Readers): Promise<Candidate> {
  const { image, rect } = patchOf(blobs);
  const [line] = await ocr.recognise(image, [grow(rect, 0.15 * heightOf(rect), 0.08 * heightOf(rect))]);
  const figures = /^[\d(][-+×x÷().\d]+=\d+(?:\.\d+)?(?=[(（]\D*$)/i.exec(line!.text)?.[0];
  const letters = line!.characters.slice(0, figures?.length).filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  // The recogniser passes over what it cannot read, and is then sure of the little that is left.
  if (letters.length < Math.max(1, (0.5 * widthOf(rect)) / heightOf(rect)) && line!.text !== '一') return UNREAD;
  return {
    text: figures?.replace(/(?<=\d)x(?=\d)/gi, '×') ?? line!.text.trim(),
    probability: Math.min(...letters.map((letter) => letter.probability)),
  };
}
