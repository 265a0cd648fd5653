import { systemFont } from '../fonts.ts';
import { path } from '../geometry.ts';
import { times } from '../random.ts';
import { type Block, printLine } from '../sheet.ts';
import { annotate } from './answers.ts';
import { brackets } from './inlines.ts';

/** Words with their pinyin in brackets, where it is printed about as often as it is asked for. */
export const readings: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, emPx, linePitchPx } = sheet;
  const face = random.chance(0.6) ? { latin: systemFont(random.pick(['TeX Gyre Adventor', 'Liberation Sans'])) } : {};
  const [rows, gap, asked] = [random.integer(1, 3), random.pick(['', ' ', ' ', '  ']), random.pick([0, 0.3, 0.9])];
  times(rows, (row) => {
    const baseline = y + (row + 0.5) * linePitchPx + emPx * 0.35;
    for (let left = x + emPx; left < x + width - emPx * 5; left += emPx * random.between(1.5, 2.5)) {
      printLine(sheet, baseline, () => {
        left += press.text(corpus.hanzi(random.integer(1, 3)), [left, baseline]).width;
        if (random.chance(asked)) {
          left += brackets(sheet, [left, baseline], corpus.pinyin());
          return;
        }
        left += press.text(`(${gap}`, [left, baseline]).width;
        const reading = press.text(corpus.pinyin(), [left, baseline], face);
        if (random.chance(0.2)) annotate(sheet, reading);
        left += reading.width + press.text(`${gap})`, [left + reading.width, baseline]).width;
      });
    }
  });
  return rows * linePitchPx;
};

/** Words to complete, where written letters stand between printed ones, on their baseline and at their size. */
export const spellings: Block = (sheet, { x, y, width }) => {
  const { press, random, corpus, pupil, emPx } = sheet;
  const [rows, pitchPx, gapPx] = [random.integer(1, 2), emPx * random.between(1.6, 2.6), emPx * random.between(0, 0.4)];
  times(rows, (row) => {
    const baseline = y + (row + 0.65) * pitchPx;
    for (let left = x + emPx; left < x + width - emPx * 6; left += emPx * random.between(2, 4)) {
      printLine(sheet, baseline, () => {
        for (const letter of corpus.word().slice(0, 6)) {
          if (random.chance(0.55)) {
            left += press.text(letter, [left, baseline]).width + gapPx;
            continue;
          }
          press.line(path(left, baseline + 4, left + emPx, baseline + 4));
          sheet.labels.space('rule', { x: left, y: baseline + 4 - emPx * 0.8, width: emPx, height: emPx * 0.8 }, emPx);
          const sizePx = emPx * random.between(1, 1.6);
          if (random.chance(sheet.answered))
            pupil.write(letter, [left + emPx * 0.2, baseline - random.between(0, 4)], sizePx);
          left += emPx + gapPx + 4;
        }
      });
    }
  });
  return rows * pitchPx;
};
