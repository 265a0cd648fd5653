import { createCanvas } from '@napi-rs/canvas';
import { FRACTION, POWERS, SYMBOLS, type Track, WORD } from '../../packages/vision/src/read/writing/alphabet.ts';
import { systemFont } from '../synth/fonts.ts';
import { type Box, type Point, path } from '../synth/geometry.ts';
import type { Hand } from '../synth/hand.ts';
import type { Random } from '../synth/random.ts';
import { randomTypeface } from '../synth/typefaces.ts';
import type { Slate, Stamp } from './slate.ts';

/** A pen or a press. */
export interface Writer {
  /** The height of a digit. */
  heightPx: number;
  /** How far things stray from their place, as a share of that height. */
  slack: number;
  /** Puts a character with the middle of its left side at `at`, and returns its width and the gap after it. */
  put(character: string, at: Point, scale: number): [width: number, gap: number];
  rule(from: Point, to: Point): void;
}

/** What one line is made with. */
export interface Desk {
  random: Random;
  slate: Slate;
  hand: Hand;
  pen: Writer;
  press: Writer;
}

/** How far a character may run into its neighbour, as a share of its height, and still be read by a person. */
function deepestOverlap(character: string, neighbour: string, random: Random): number {
  if ('.…:/'.includes(character) || /^[1()[\]]{2}$|^[-=]{2}$/.test(character + neighbour))
    return -random.between(0.1, 0.2);
  if ('1()[]'.includes(character)) return random.between(-0.1, 0.05);
  return '1(['.includes(neighbour) ? 0.04 : character === '-' ? 0.06 : 0.13;
}

/** Writes a digit heavily over another, which may have been half rubbed out. */
function overwrite(slate: Slate, random: Random, digit: string, put: (text: string) => Box): Box {
  const { strength } = slate;
  slate.strength *= random.between(0.25, 0.8);
  put(String(random.integer(0, 9)));
  Object.assign(slate, { strength, boldness: random.between(1.2, 1.9) });
  return put(digit);
}

export function penWriter(slate: Slate, hand: Hand): Writer {
  const { random, style } = hand;
  const heightPx = style.sizePx * 0.76;
  const zeroScale = Math.max(random.pick([1, 0.9, 0.8, 0.7, 0.6, 0.5]), (5 * style.penWidthPx) / heightPx);
  const tailScale = random.pick([1, 1, 1.1, 1.25, 1.4]);
  const linksZeros = random.chance(0.3);
  const dotLift = random.pick([0, 0, 0.1, 0.35]);
  const remainderDot = random.pick('..、,');
  const hesitation = random.chance(0.04) ? 0.2 : 0;
  let lastZeroTop: Point | null = null;
  let [last, lastGap] = ['', Infinity];
  return {
    heightPx,
    slack: 0.09,
    rule: (from, to) => hand.sketch([from, to]),
    put(character, [left, middle], scale) {
      const height = heightPx * scale;
      const leastGap = -height * deepestOverlap(character, last, random) * Math.min(1, style.stretch);
      // A 5's cap, a 2's foot and a 4's bar reach into whatever follows.
      const reach =
        /[245]\d/.test(last + character) && random.chance(0.45) ? random.between(0, last === '5' ? 0.24 : 0.1) : 0;
      const x = left + Math.max(0, leastGap - lastGap) - reach * height * style.stretch;
      let [own, drop] = [1, 0];
      if (character === '0') [own, drop] = [zeroScale, random.jitter(0.25) * (1 - zeroScale)];
      else if ('79'.includes(character)) [own, drop] = [tailScale, (tailScale - 1) * random.between(0.3, 0.9)];
      else if (character === '2') [own, drop] = [random.between(0.75, 1.1), random.jitter(0.08)];
      else if ('134568'.includes(character)) [own, drop] = [random.between(1, tailScale), random.jitter(0.08)];
      else if (character === '×') [own, drop] = [random.between(0.85, 1.2 * tailScale), random.jitter(0.07)];
      else if ('+-÷=<>'.includes(character)) [own, drop] = [random.between(0.8, 1.3), random.jitter(0.07)];
      else if (character === '.') [own, drop] = [1, -dotLift];
      else if (character === '…') drop = -0.35;
      else if (character === '/') own = 1.35;
      // The digits of a fraction keep to their side of the bar.
      if (scale < 1) [own, drop] = [Math.sqrt(own), drop / (/\d/.test(character) ? 2 : 1)];
      const baseline = middle + (own / 2 + drop) * height;
      const written = character === '…' ? remainderDot : character === '.' ? random.pick('....、,') : character;
      const put = (text: string): Box => hand.write(text, [x, baseline], style.sizePx * scale * own);
      const isMended = /\d/.test(character) && random.chance(hesitation);
      // A point as faint as the end of a stroke would teach the reader to imagine points. Small loops need a fine line.
      slate.boldness = '.…:'.includes(character) ? random.between(0.85, 1.35) / (1 - 0.5 * style.taper) : scale ** 0.7;
      const { width } = isMended ? overwrite(slate, random, written, put) : put(written);
      slate.boldness = 1;
      const gap = style.sizePx * scale * own * (style.gapEms + 0.04);
      const top: Point = [x + (width - gap) * 0.6, baseline - own * height];
      const follows = lastZeroTop && Math.hypot(top[0] - lastZeroTop[0], top[1] - lastZeroTop[1]) < height * 0.9;
      if (character === '0' && linksZeros && follows && random.chance(0.5)) hand.draw([lastZeroTop!, top]);
      lastZeroTop = character === '0' ? top : null;
      lastGap = Math.max(character === '0' && linksZeros ? Math.min(gap, random.jitter(2) - 1) : gap, leastGap);
      last = character;
      return [width - gap + 2 * (x - left), lastGap - (x - left)];
    },
  };
}

const STAMP_SIDE_PX = 96;
const STAMP_ORIGIN: Point = [16, 64];
const context = createCanvas(STAMP_SIDE_PX, STAMP_SIDE_PX).getContext('2d');
const stamps = new Map<string, Stamp>();

function stampOf(character: string, font: string): Stamp {
  let stamp = stamps.get(font + character);
  if (!stamp) {
    context.clearRect(0, 0, STAMP_SIDE_PX, STAMP_SIDE_PX);
    context.font = font;
    context.fillText(character, ...STAMP_ORIGIN);
    const metrics = context.measureText(character);
    const [left, top] = [-Math.ceil(metrics.actualBoundingBoxLeft), -Math.ceil(metrics.actualBoundingBoxAscent)];
    const width = Math.max(1, Math.ceil(metrics.actualBoundingBoxRight) - left);
    const height = Math.max(1, Math.ceil(metrics.actualBoundingBoxDescent) - top);
    const { data } = context.getImageData(STAMP_ORIGIN[0] + left, STAMP_ORIGIN[1] + top, width, height);
    const ink = Uint8Array.from({ length: width * height }, (_, at) => data[at * 4 + 3]!);
    stamp = { ink, width, height, left, top, advance: metrics.width };
    stamps.set(font + character, stamp);
  }
  return stamp;
}

export function pressWriter(slate: Slate, random: Random): Writer {
  const face = randomTypeface(random, random.pick([30, 38, 46]), 'body');
  const latin = random.chance(0.08) ? systemFont('DejaVu Sans') : face.latin;
  const wideSigns = random.chance(0.4);
  const signGap = face.emPx * random.pick([0, 0, 0.1, 0.25, 0.4]);
  const tracking = face.emPx * random.pick([-0.03, 0, 0, 0, 0.04, 0.35]);
  const minus = wideSigns ? '－' : random.pick('−−–-');
  const ruleRadiusPx = random.between(0.5, 1.4);
  const heightPx = face.emPx * 0.7;
  return {
    heightPx,
    slack: 0.01,
    rule: (from, to) => {
      slate.segment(from, to, ruleRadiusPx, 1);
      slate.segment(to, to, ruleRadiusPx, 1);
    },
    put(character, [x, middle], scale) {
      const isSign = '+-×÷=≈<>'.includes(character);
      const family = character > '⿿' || character === '…' || (isSign && wideSigns) ? face.hanzi : latin;
      const cut = `${/[a-z]/.test(character) && !wideSigns ? 'italic ' : ''}${face.bold ? 'bold ' : ''}`;
      const wide = wideSigns && '+=<>'.includes(character) && String.fromCharCode(character.charCodeAt(0) + 0xfee0);
      const shown = character === '-' ? minus : wide || character;
      const stamp = stampOf(shown, `${cut}${Math.round(face.emPx * scale)}px "${family}"`);
      const margin = isSign ? signGap : 0;
      slate.stamp(stamp, [x + margin, middle + (heightPx * scale) / 2]);
      return [stamp.advance + 2 * margin, tracking];
    },
  };
}

function writeRun(
  slate: Slate,
  writer: Writer,
  text: string,
  [left, middle]: Point,
  scale: number,
  track: Track,
): number {
  let x = left;
  for (const character of text) {
    if (character === ' ') {
      x += writer.heightPx * 0.5;
      continue;
    }
    const [width, gap] = `${POWERS}⁻`.includes(character)
      ? writer.put(
          character.normalize('NFKC').replace('−', '-'),
          [x, middle - writer.heightPx * scale * 0.5],
          scale * 0.55,
        )
      : writer.put(character, [x, middle], scale);
    const symbols = [...character.replace('X', 'x').replace(/[①-⑨]/, (ringed) => `(${ringed.normalize('NFKC')})`)];
    for (const [at, symbol] of symbols.entries()) {
      const place = x + (width * (at + 0.5)) / symbols.length;
      slate.labels.push({ symbol: SYMBOLS.includes(symbol) ? symbol : WORD, track, x: place });
    }
    x += width + gap;
  }
  return x;
}

function writeFraction(slate: Slate, writer: Writer, parts: string[], [left, middle]: Point, random: Random): number {
  const scale = random.pick([0.7, 0.8, 0.9, 1]);
  const height = writer.heightPx * scale;
  const stray = (): number => random.jitter(writer.slack * height);
  const longest = Math.max(...parts.map((part) => part.length));
  const overhang = height * random.between(-0.08, 0.3);
  // Many pupils put the denominator on the line, and the rest over it.
  const bar = middle - Math.abs(stray()) * 7 + stray();
  const spread = height * random.between(0.56, 0.82) + (writer.slack < 0.05 ? height * 0.2 : 0);
  const [lift, climb] = [Math.abs(stray()) * 1.5, Math.abs(stray()) * random.pick([1, 2])];
  const ends = parts.map((part, index) => {
    const x = left + overhang + (longest - part.length) * height * 0.35 + stray() * 1.5 + (index ? 0 : climb);
    const at: Point = [
      x + (part === '1' ? writer.slack * height * 3 : 0),
      bar + (index ? spread : -spread - lift) + stray() / 2,
    ];
    return writeRun(slate, writer, part, at, scale, index ? 'denominator' : 'numerator');
  });
  const right = Math.max(...ends, left + height * 0.6) + overhang;
  const [from, to] = path(left + stray() * 1.5, bar + climb, right + stray() * 2, bar - climb);
  writer.rule(from!, to!);
  slate.labels.push({ symbol: FRACTION, track: 'line', x: (left + right) / 2 });
  return right + height * 0.1;
}

function writeRoot(slate: Slate, writer: Writer, radicand: string, [left, middle]: Point, random: Random): number {
  const height = writer.heightPx;
  const [width, top] = [height * random.between(0.35, 0.7), middle - height * random.between(0.65, 0.85)];
  slate.labels.push({ symbol: '√', track: 'line', x: left + width / 2 });
  const right = writeRun(slate, writer, radicand, [left + width + height * 0.1, middle], 0.9, 'line');
  const corners = path(
    left,
    middle + height * random.between(0, 0.35),
    left + width / 2,
    middle + height * 0.6,
    left + width,
    top,
    right,
    top,
  );
  for (let at = 1; at < corners.length; at++) writer.rule(corners[at - 1]!, corners[at]!);
  return right + height * 0.1;
}

/** Writes `text`, in which `{3|4}` is a stacked fraction and `√12` a root, and returns where it ends. */
export function write(slate: Slate, writer: Writer, text: string, [left, middle]: Point, random: Random): number {
  let x = left;
  for (const piece of text.split(/(\{.*?\}|√\d+)/)) {
    if (piece.startsWith('{')) x = writeFraction(slate, writer, piece.slice(1, -1).split('|'), [x, middle], random);
    else if (/^√\d/.test(piece)) x = writeRoot(slate, writer, piece.slice(1), [x, middle], random);
    else x = writeRun(slate, writer, piece, [x, middle], 1, 'line');
  }
  return x;
}
