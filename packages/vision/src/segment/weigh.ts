import { Doubts, surprise, VISIBLE } from './doubts.ts';
import { voteByKin } from './kin.ts';
import { cellOf, type Look } from './network.ts';

/** What each map adds to the logarithm of the odds on handwriting. */
const MAP_WEIGHTS = { writtenLine: 2, figure: -1.5 };
/** Votes come from the network's own answers, so they count for less than independent evidence. */
const VOTE_WEIGHT = 0.8;
const HUE_STEPS = 7;
const DARKNESS_STEPS = 8;
/** In characters. */
const RUN = { width: 6, height: 1.2 };

/** Ink on a line of writing is likelier to be written, and ink in a figure to be printed. */
function heedMaps({ pixels, odds }: Doubts, look: Look): void {
  for (const name of ['writtenLine', 'figure'] as const) {
    const { data } = look.maps[name];
    const sways = Float32Array.from({ length: 256 }, (_, sure) => Math.exp((MAP_WEIGHTS[name] * sure) / 255));
    for (let i = 0; i < pixels.length; i++) odds[i]! *= sways[data[cellOf(look, pixels[i]!)]!]!;
  }
}

/** A page has few inks: if nearly all its blue or pale grey is handwriting, so is the rest. */
function voteByInk(doubts: Doubts, { page: { data, width } }: Look): void {
  const { darkness } = doubts;
  const step = (tinge: number): number => Math.max(0, Math.min(HUE_STEPS - 1, (HUE_STEPS * (0.5 + 1.5 * tinge)) | 0));
  const around = (at: number): number =>
    data[at]! + data[at - 3]! + data[at + 3]! + data[at - 3 * width]! + data[at + 3 * width]!;
  const inks = doubts.pixels.map((at) => {
    const red = around(at * 3);
    const green = around(at * 3 + 1);
    const blue = around(at * 3 + 2);
    const depth = 5 * (255 + VISIBLE) - Math.min(red, green, blue);
    const core = Math.max(
      darkness[at]!,
      darkness[at - 1]!,
      darkness[at + 1]!,
      darkness[at - width]!,
      darkness[at + width]!,
    );
    const hue = step((red - green) / depth) * HUE_STEPS + step((blue - green) / depth);
    return hue * DARKNESS_STEPS + ((core * DARKNESS_STEPS) >> 8);
  });
  doubts.vote(inks, HUE_STEPS ** 2 * DARKNESS_STEPS, (written, printed) => {
    const odds = surprise(written, printed, 60);
    // A black pen shares its colour with the print, so the colour of print says less.
    return odds ** (odds > 1 ? VOTE_WEIGHT : VOTE_WEIGHT / 3);
  });
}

/** A few characters side by side are usually of one kind. The second grid lies across the seams of the first. */
function voteByRow(doubts: Doubts, { page: { width, height } }: Look, characterPx: number): void {
  const [across, down] = [RUN.width * characterPx, RUN.height * characterPx];
  const columns = Math.ceil(width / across) + 1;
  for (const shift of [0, 0.5]) {
    const runs = doubts.pixels.map(
      (at) => ((at / width / down + shift) | 0) * columns + (((at % width) / across + shift) | 0),
    );
    doubts.vote(
      runs,
      columns * (Math.ceil(height / down) + 1),
      (written, printed) => ((written + 10) / (printed + 10)) ** (VOTE_WEIGHT / 2),
    );
  }
}

/** Lets what the network is sure of decide what it is not. It sees a few characters at a time; this sees the page. */
export function weigh(look: Look, characterPx: number): void {
  const doubts = new Doubts(look);
  for (const sway of [heedMaps, voteByInk, voteByKin, voteByRow]) sway(doubts, look, characterPx);
  doubts.settle();
}
