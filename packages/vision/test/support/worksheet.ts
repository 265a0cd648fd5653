import { photograph, squareOn, withInk } from '../../../../training/samples/photograph.ts';
import { SampleSheet } from '../../../../training/samples/sample-sheet.ts';
import { arc, outline, path } from '../../../../training/synth/geometry.ts';
import { cross, scribble, tick } from '../../../../training/synth/marks.ts';

export const EM_PX = 36;
const PENCIL = [0.2, 0.2, 0.25];
const RED_PEN = [0.86, 0.13, 0.16];

/**
 * A page set from rows of markup, two lines of print high each. `[…]` is the pupil's, `~…~` inside it crossed out,
 * `«…»` the teacher's, `{3|4}` a stacked fraction, and `○[<]` or `□[7]` a filled frame. A tab goes to the next column.
 */
export class Worksheet extends SampleSheet {
  constructor(rows, { columnEms = 11, rowEms = 2.2, widthEms = 24 } = {}) {
    super(widthEms * EM_PX, Math.round((rows.length * rowEms + 2) * EM_PX), EM_PX, 1);
    for (const [row, markup] of rows.entries()) {
      for (const [column, text] of markup.split('\t').entries()) {
        this.set(text, (1.5 + column * columnEms) * EM_PX, (2.2 + row * rowEms) * EM_PX);
      }
    }
  }

  set(markup, left, baseline) {
    let x = left;
    for (const piece of markup.split(/([○□]?\[.*?\]|«.*?»|\{.*?\}|_{2,}|[○□])/).filter(Boolean)) {
      if (/^[○□]/.test(piece)) x = this.frame(piece, x, baseline);
      else if (piece.startsWith('[')) x = this.handwrite(piece.slice(1, -1), x + 8, baseline) + 6;
      else if (piece === '«✗»') cross(this.teacher, [x + EM_PX, baseline - 12], 1.2 * EM_PX);
      else if (piece === '«✓»') tick(this.teacher, [x - 10, baseline], 1.4 * EM_PX);
      else if (piece.startsWith('«')) x += this.teacher.write(piece.slice(1, -1), [x + 8, baseline]).width + 8;
      else if (piece.startsWith('{')) x = this.printFraction(piece, x, baseline);
      else if (piece.startsWith('_')) {
        this.press.line(path(x + 2, baseline + 6, x + 3 * EM_PX, baseline + 6));
        x += 3 * EM_PX + 4;
      } else x += this.press.text(piece.replaceAll('-', '–'), [x, baseline]).width;
    }
  }

  printFraction(markup, left, baseline) {
    const parts = markup.slice(1, -1).split('|');
    const width = Math.max(...parts.map((part) => this.press.measure(part))) + 6;
    const bar = baseline - 0.32 * EM_PX;
    this.press.line(path(left + 6, bar, left + 6 + width, bar));
    for (const [index, part] of parts.entries()) {
      this.press.centred(part, [left + 6 + width / 2, bar + (index ? 0.55 : -0.6) * EM_PX]);
    }
    return left + width + 12;
  }

  handwrite(markup, left, baseline) {
    let x = left;
    for (const piece of markup.split(/(\{.*?\}|~.*?~)/).filter(Boolean)) {
      if (piece.startsWith('{')) {
        const bar = baseline - 0.4 * EM_PX;
        const parts = piece.slice(1, -1).split('|');
        const widths = parts.map(
          (part, index) => this.pupil.write(part, [x + 10, bar + (index ? EM_PX : -8)], EM_PX).width,
        );
        this.pupil.draw(path(x + 3, bar, x + Math.max(...widths) + 12, bar));
        x += Math.max(...widths) + 20;
      } else {
        const box = this.pupil.write(piece.replaceAll('~', ''), [x, baseline + 2]);
        if (piece.startsWith('~')) scribble(this.pupil, box);
        x += box.width + (piece.startsWith('~') ? 14 : 0);
      }
    }
    return x;
  }

  frame(markup, left, baseline) {
    const [x, y, half] = [left + 0.9 * EM_PX, baseline - 0.34 * EM_PX, 0.7 * EM_PX];
    const box = { x: x - half, y: y - half, width: 2 * half, height: 2 * half };
    this.press.line(markup[0] === '○' ? arc([x, y], half) : outline(box));
    this.pupil.write(markup.slice(2, -1), [x - 0.3 * EM_PX, y + 0.42 * EM_PX]);
    return left + 1.8 * EM_PX;
  }

  inked(data) {
    const paper = { data, width: this.width, height: this.height };
    return withInk(withInk(paper, this.pencil, PENCIL), this.redPen, RED_PEN);
  }

  photo() {
    return photograph(this.inked(this.press.pixels()), squareOn(this.width, this.height));
  }
}
