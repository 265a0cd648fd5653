import { groupsIn } from '../image/blobs.ts';
import { ramp } from '../lists.ts';
import { type Doubts, PENS, RED } from './doubts.ts';
import { cellOf, LIKELY, type Look } from './network.ts';

/** What each map adds to the logarithm of the odds on handwriting. */
const MAP_WEIGHTS = { writtenLine: 2, space: 2 };
/** The bracket map takes in the brackets themselves, this many cells at each end. */
const BRACKET_CELLS = 2;
/** Votes come from the network's own answers, so they count for less than independent evidence. */
const VOTE_WEIGHT = 0.8;
const SHADES = 8;
/** Each shade starts with this many votes on either side, so that a rare one says little. */
const IMAGINED_VOTES = 60;
const STROKE = { leastDarkness: 80, fewestPixels: 10 };
/** Fewer pixels than `fluke` have these odds on a page that nobody wrote on, and one written letter has `real`. */
const CERTAIN = { odds: 100, fluke: 20, real: 50 };
const FALSE_ALARM_SWAY = 0.005;
/** In characters. */
const RUN = { width: 6, height: 1.2 };

/** The network is certain of some of any real writing. In a colour where it never is, its doubts are false alarms. */
function heedCertainty({ odds, pens }: Doubts): void {
  const counts = new Float32Array(PENS);
  for (let i = 0; i < odds.length; i++) if (odds[i]! > CERTAIN.odds) counts[pens[i]!]!++;
  const sways = counts.map((count) => Math.max(FALSE_ALARM_SWAY, ramp(count, CERTAIN.fluke, CERTAIN.real)));
  for (let i = 0; i < odds.length; i++) odds[i]! *= sways[pens[i]!]!;
}

/** Ink on a line of writing or well inside an answer space is likelier to be written. */
function heedMaps({ pixels, odds }: Doubts, look: Look): void {
  const { writtenLine, bracket, ring } = look.maps;
  for (let i = 0; i < pixels.length; i++) {
    const cell = cellOf(look, pixels[i]!);
    const inside = Math.min(bracket.data[cell - BRACKET_CELLS] ?? 0, bracket.data[cell + BRACKET_CELLS] ?? 0);
    const sway =
      MAP_WEIGHTS.writtenLine * writtenLine.data[cell]! + MAP_WEIGHTS.space * Math.max(inside, ring.data[cell]!);
    if (sway) odds[i]! *= Math.exp(sway / 255);
  }
}

/** If nearly all of a page's blue or pale grey is handwriting, so is the rest. */
function voteByShade(doubts: Doubts, { page: { width } }: Look): void {
  const { darkness, pixels, pens, pageOdds } = doubts;
  const shades = new Int32Array(pixels.length);
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    const core = Math.max(
      darkness[at]!,
      darkness[at - 1]!,
      darkness[at + 1]!,
      darkness[at - width]!,
      darkness[at + width]!,
    );
    shades[i] = pens[i]! * SHADES + ((core * SHADES) >> 8);
  }
  doubts.vote(shades, PENS * SHADES, (written, printed) => {
    const odds = (written / pageOdds + IMAGINED_VOTES) / (printed + IMAGINED_VOTES);
    // A black pen shares its shade with the print, so the shade of print says less.
    return odds ** (odds > 1 ? VOTE_WEIGHT : VOTE_WEIGHT / 3);
  });
}

/** A connected stroke is usually all of one kind, but not in a figure, which is drawn on. Red crosses everything. */
function voteByStroke(doubts: Doubts, look: Look): void {
  const { darkness, pixels, pens } = doubts;
  const { width } = look.page;
  const [solid, strokes] = [new Uint8Array(darkness.length), new Int32Array(darkness.length)];
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    if (darkness[at]! > STROKE.leastDarkness && pens[i] !== RED)
      solid[at] = +(look.maps.figure.data[cellOf(look, at)]! < LIKELY);
  }
  const groups = groupsIn(solid, width, STROKE.fewestPixels);
  for (const [index, stroke] of groups.entries()) for (const at of stroke) strokes[at] = index + 1;
  // A stroke's soft edge goes with it.
  const owners = new Int32Array(pixels.length);
  for (let i = 0; i < pixels.length; i++) {
    const at = pixels[i]!;
    owners[i] = (strokes[at] || strokes[at - 1] || strokes[at + 1] || strokes[at - width] || strokes[at + width]!) - 1;
  }
  // Bounded, so that a plain answer stays one where it touches a table, and above all print where it is written on.
  const swayOf = (written: number, printed: number) => Math.sqrt((written + printed / 100) / (printed + written / 10));
  doubts.vote(owners, groups.length, swayOf);
}

/** A few characters side by side are usually of one kind. The second grid lies across the seams of the first. */
function voteByRow(doubts: Doubts, { page: { width, height } }: Look, characterPx: number): void {
  const [across, down] = [RUN.width * characterPx, RUN.height * characterPx];
  const [columns, rows] = [Math.ceil(width / across) + 1, Math.ceil(height / down) + 1];
  const swayOf = (written: number, printed: number): number => ((written + 10) / (printed + 10)) ** (VOTE_WEIGHT / 2);
  const [{ pixels, pens }, runs] = [doubts, new Int32Array(doubts.pixels.length)];
  for (const shift of [0, 0.5]) {
    for (let i = 0; i < pixels.length; i++) {
      const y = pixels[i]! / width;
      const x = pixels[i]! - (y | 0) * width;
      runs[i] = (((y / down + shift) | 0) * columns + ((x / across + shift) | 0)) * PENS + pens[i]!;
    }
    doubts.vote(runs, columns * rows * PENS, swayOf);
  }
}

/** Lets what the network is sure of decide what it is not. It sees a few characters at a time; this sees the page. */
export function weigh(doubts: Doubts, look: Look, characterPx: number): void {
  for (const sway of [heedCertainty, heedMaps, voteByShade, voteByStroke, voteByRow]) sway(doubts, look, characterPx);
  doubts.settle();
}
