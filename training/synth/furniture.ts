import { label } from './blocks/diagrams.ts';
import { arc, outline, type Point, path, within } from './geometry.ts';
import { times } from './random.ts';
import type { Sheet } from './sheet.ts';

function bindingLine({ press, random, corpus, emPx }: Sheet, marginPx: number): void {
  const dash = random.pick([[], [], [10, 6], [2, 5]]);
  for (const x of times(random.integer(1, 2), (i) => marginPx - emPx * 0.6 - i * random.between(5, 40))) {
    press.line(path(x, 0, x, press.height), { dash, widthPx: random.between(1, 4) });
  }
  const fields = times(5, () => corpus.hanzi(2)).join('________');
  press.turned([0, 0], -0.25, () => press.text(fields, [-press.height, marginPx - emPx * 2]));
}

/** A band of one small motif, repeated down the margin. */
function patternedBorder({ press, random, emPx, accent }: Sheet, marginPx: number): void {
  const side = random.between(12, 30);
  const corner = (): number => random.integer(0, 4) / 4;
  const motif = times(random.integer(1, 3), () =>
    random.chance(0.5) ? arc([corner(), corner()], random.between(0.15, 0.5)) : path(...times(6, corner)),
  );
  const mirrored = [...motif, ...motif.map((stroke) => stroke.map(([x, y]): Point => [1 - x, y]))];
  const [across, rule] = [
    random.integer(1, Math.floor((marginPx - emPx) / side)),
    { colour: accent, widthPx: random.between(1, 3) },
  ];
  times((across * press.height) / side, (i) => {
    const tile = {
      x: marginPx - emPx - ((i % across) + 1) * side,
      y: Math.floor(i / across) * side,
      width: side,
      height: side,
    };
    for (const stroke of mirrored) press.line(within(tile, stroke), rule);
  });
}

function stamp({ press, random, corpus, emPx, accent }: Sheet): void {
  const at: Point = [random.between(0, press.width), random.between(0, press.height)];
  const radiusPx = emPx * random.between(2, 5);
  const colour = accent === 'black' ? random.pick(['#777', '#8a7458', '#a89878', '#aaa']) : accent;
  press.context.globalCompositeOperation = 'multiply';
  press.line(arc(at, radiusPx), { widthPx: radiusPx * 0.1, colour });
  Object.assign(press.context, { font: `bold ${Math.round(radiusPx)}px "Noto Sans CJK JP"`, fillStyle: colour });
  press.context.fillText(corpus.hanzi(1), at[0] - radiusPx / 2, at[1] + radiusPx * 0.36);
}

/** Binding lines, borders, frames and stamps, which ignore the flow of the text. */
export function furnish(sheet: Sheet, marginPx: number): void {
  const { press, random, emPx, accent } = sheet;
  if (marginPx > emPx * 2) {
    random.weighted<() => unknown>([
      [3, () => bindingLine(sheet, marginPx)],
      [1.2, () => patternedBorder(sheet, marginPx)],
      [1, () => times(6, (i) => label(sheet, [marginPx - emPx * 3, (i + 0.5) * emPx * 5]))],
    ])();
  }
  if (random.chance(0.1)) {
    const frame = { x: marginPx - emPx * 0.4, y: -emPx, width: press.width - marginPx, height: press.height };
    press.line(outline(frame), { colour: accent });
  }
  if (random.chance(0.06)) stamp(sheet);
}
