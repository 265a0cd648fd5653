import { type Box, centre, outline, type Point, path, resample, within } from '../geometry.ts';
import { times } from '../random.ts';
import type { Block, Figure } from '../sheet.ts';
import { brackets } from './inlines.ts';
import { LEFT_BRACE, UNDER_BRACE } from './maths.ts';
import { cartoon } from './pictures.ts';

/** A speech bubble, cloud or leaf: printed curves round printed words, easily mistaken for a pupil's ring. */
export const bubble: Figure = ({ press, random, corpus, emPx, accent }, box) => {
  const [puff, squareness] = [random.pick([0, 0, 0.1, 0.2]), random.pick([0.3, 0.8, 1, 1, 1.3])];
  const [lobes, tail, swell] = [random.integer(4, 9), random.pick([0, 0.45]), puff && random.pick([0, 0.12])];
  const rows = random.chance(puff ? 0.7 : 0.25) ? [0] : [-0.5, 0.5];
  const bulge = (value: number): number => Math.sign(value) * Math.abs(value) ** squareness;
  const edge = times(161, (i): Point => {
    const angle = (i * Math.PI) / 80;
    const bumps = puff * Math.abs(Math.sin(angle * lobes)) + swell * Math.sin(angle * 3);
    const reach = 1 + bumps + Math.max(0, tail - Math.abs(i - 20) * 0.15);
    return [
      bulge(Math.cos(angle)) * box.width * 0.44 * reach,
      bulge(Math.sin(angle)) * emPx * 0.8 * rows.length * reach,
    ];
  });
  press.context.save();
  press.context.translate(...centre(box));
  press.context.rotate(random.chance(0.4) ? random.jitter(0.2) : 0);
  press.line(edge, { colour: accent, widthPx: press.ruleWidthPx * random.between(1, 1.6) });
  for (const row of rows) {
    const text = row ? corpus.prose(Math.floor((box.width / emPx) * 0.8)) : corpus.sum().slice(0, 7);
    press.centred(text, [0, row * emPx], { emPx: emPx * 0.9 });
  }
  press.context.restore();
};

/** Several pictures that overlap, with a label across them or ground under them. */
export const scene: Figure = (sheet, box) => {
  const { press, random, corpus } = sheet;
  times(random.integer(2, 4), () => {
    const side = box.height * random.between(0.5, 1.1);
    const x = box.x + random.between(0, box.width - side);
    cartoon(sheet, { x, y: box.y + box.height - side, width: side, height: side });
  });
  if (random.chance(0.5)) {
    const label = corpus.number() + corpus.prose(1);
    press.fill(outline(press.centred(label, centre(box))), 'white');
    press.centred(label, centre(box));
  }
};

/** An illustrator's line drawing. Its grass, clouds and hills are pen strokes too, and only the picture round them saves them. */
export const vignette: Figure = (sheet, box) => {
  const { press, random, emPx } = sheet;
  const pen = { widthPx: random.between(1.2, 3.2) };
  const spot = (side: number): Box => ({
    x: box.x + random.between(0, box.width - side),
    y: box.y + random.between(0, box.height - side),
    width: side,
    height: side,
  });
  times((random.between(0.3, 0.8) * box.width * box.height) / emPx ** 2, () => {
    const [lobes, depth, turns] = [random.integer(2, 6), random.between(0, 0.3), random.pick([0.3, 0.5, 1])];
    const [flatness, start, sway] = [random.between(0.3, 1), random.pick([0, 0, 1, 2, 3]), random.wave(3)];
    const curl = times(60, (i): Point => {
      const angle = start + (i / 59) * turns * 2 * Math.PI;
      const reach = 0.45 - depth * Math.abs(Math.sin(angle * lobes)) + 0.05 * sway(angle);
      return [0.5 + reach * Math.cos(angle), 0.5 - flatness * reach * Math.sin(angle)];
    });
    const tuft = times(lobes + 2, (i): Point => [i / (lobes + 1), 1 - (i % 2) * random.between(0.2, 0.8)]);
    const isTuft = random.chance(0.25);
    press.line(within(spot(emPx * random.between(0.4, isTuft ? 1 : 2.5)), isTuft ? tuft : curl), pen);
  });
  times(random.integer(3, 6), (i) => cartoon(sheet, spot(box.height * random.between(0.2, i < 2 ? 0.85 : 0.35))));
  if (random.chance(0.6)) press.line(outline(box), pen);
};

/** A row of pictures to name, count or choose between. */
export const pictureRow: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx } = sheet;
  const side = emPx * random.between(2.8, 6);
  for (let left = x; left < x + width - side / 2; left += emPx * random.between(0, 1.5)) {
    const beside: Point = [left, y + side * 0.7];
    if (random.chance(0.4)) left += brackets(sheet, beside, random.pick('ABCD1234√×'));
    else if (random.chance(0.3)) left += press.text(corpus.word(), beside).width;
    const stretched = side * random.pick([1, 1, 1.2, 1.6]);
    cartoon(sheet, { x: left, y, width: stretched, height: side }, stretched / side);
    left += stretched;
  }
  return side;
};

/** A word bank in a wavy or zigzag border. */
export const ornateFrame: Figure = ({ press, random, corpus, emPx, accent }, box) => {
  const frame = { ...box, height: emPx * random.between(1.8, 2.6) };
  const [pace, swing] = [random.between(0.15, 0.8), random.between(1.5, 6)];
  const border = resample(outline(frame), 1).map(([x, y], i): Point => {
    const offset = Math.sin(i * pace) * swing;
    return y > frame.y && y < frame.y + frame.height - 0.01 ? [x + offset, y] : [x, y + offset];
  });
  press.line(border, { colour: accent, dash: random.pick([[], [8, 3], [3, 3], [2, 3]]) });
  press.centred(`A. ${corpus.word()}`, centre(frame));
};

/** A brace with a quantity under it, or beside two lines of text. */
export const brace: Figure = ({ press, random, corpus, emPx }, box) => {
  if (random.chance(0.5)) {
    press.line(within({ ...box, y: box.y + emPx, height: emPx * 0.7 }, UNDER_BRACE));
    press.line(within({ ...box, height: emPx * 0.5 }, path(0, 0, 0, 1, 0.4, 1, 0.4, 0, 0.4, 1, 1, 1, 1, 0)));
    press.centred(`?${corpus.prose(1)}`, [box.x + box.width / 2, box.y + emPx * 2.4]);
    return;
  }
  press.line(within({ ...box, width: emPx * 0.5, height: emPx * 2.7 }, LEFT_BRACE));
  for (const row of [1, 2.4]) press.text(corpus.hanzi(3), [box.x + emPx * 0.6, box.y + row * emPx]);
};
