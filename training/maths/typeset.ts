import type { SKRSContext2D } from '@napi-rs/canvas';
import {
  BRACE,
  COVER_CLOSING,
  COVERS,
  FRACTION,
  type MathsTrack,
  OTHER,
  RULE,
  symbolOf,
  WRITTEN,
} from '../../packages/vision/src/read/print/alphabet.ts';
import type { Random } from '../synth/random.ts';
import type { Face } from './faces.ts';
import type { Atom } from './latex.ts';

export interface Label {
  symbol: string;
  track: MathsTrack;
  x: number;
}

/** Measured in pixels from the left end of its baseline. What is drawn on no track gets no labels. */
export interface Setting {
  width: number;
  ascent: number;
  descent: number;
  draw(x: number, baseline: number, track: MathsTrack | null): void;
}

/** The height of a fraction's bar over the baseline, in ems. */
export const AXIS = 0.3;

const blank = (width: number): Setting => ({ width, ascent: 0, descent: 0, draw: () => {} });

/** Sets atoms in one face, and notes where each symbol went. */
export class Compositor {
  readonly labels: Label[] = [];

  constructor(
    private readonly context: SKRSContext2D,
    private readonly face: Face,
    private readonly random: Random,
  ) {}

  row(atoms: readonly Atom[], em: number, mostWidth = Infinity): Setting {
    const settings: Setting[] = [];
    const hasTallBrackets = atoms.some(({ kind }) => kind === 'fraction') && this.random.chance(0.5);
    let width = 0;
    for (const [at, atom] of atoms.entries()) {
      const isTall = hasTallBrackets && atom.kind === 'character' && '()[]|'.includes(atom.text);
      const plain = this.set(atom, em, atoms[at - 1], atoms[at + 1]);
      const setting = isTall ? this.enlarged(plain, em, 1.3, 2.4 * this.face.fractionSize) : plain;
      if (width + setting.width > mostWidth) break;
      settings.push(setting);
      width += setting.width;
    }
    return {
      width,
      ascent: Math.max(0, ...settings.map(({ ascent }) => ascent)),
      descent: Math.max(0, ...settings.map(({ descent }) => descent)),
      draw(left, baseline, track) {
        let x = left;
        for (const setting of settings) {
          setting.draw(x, baseline, track);
          x += setting.width;
        }
      },
    };
  }

  private set(atom: Atom, em: number, before?: Atom, after?: Atom): Setting {
    switch (atom.kind) {
      case 'gap':
        return blank(em * this.random.between(0.6, 1.2));
      case 'character': {
        const [last, next] = [before, after].map((each) => (each?.kind === 'character' ? symbolOf(each.text) : ''));
        if (atom.text === WRITTEN) return this.unprinted(WRITTEN, em * this.random.between(0.45, 0.95));
        if ('□○'.includes(atom.text)) {
          const size = this.random.between(0.8, 1.6);
          return this.enlarged(this.character(atom.text, false, em, last!), em, size, size);
        }
        if (atom.text === '|' && this.face.hasShortBars) return this.shortBar(em);
        if (atom.text !== ' ') return this.character(atom.text, atom.isItalic, em, last!);
        // A gap is worth reading only where it parts two words or numbers.
        const parts = /[\p{Ll}\p{Lu}\d.,;:?!]/u.test(last!) && /[\p{Ll}\p{Lu}\d]/u.test(next!);
        return parts ? this.unprinted(' ', this.face.wordGap * em) : blank(last === ' ' ? 0 : this.face.wordGap * em);
      }
      case 'scripts':
        return this.scripts(atom.raised, atom.lowered, em, after?.kind === 'cover');
      case 'fraction':
        return this.fraction(atom.above, atom.below, em, before?.kind === 'character' && before.text === '-');
      case 'cover':
        return this.cover(atom.opening, this.row(atom.body, em), em);
      case 'system':
        return this.system(atom.rows, em);
      case 'rule':
        return this.rule(this.row(atom.body.length ? atom.body : [{ kind: 'gap' }], em), em);
      case 'dotted':
        return this.dotted(this.row(atom.body, em), em);
    }
  }

  private note(symbol: string, track: MathsTrack | null, x: number): void {
    if (track) this.labels.push({ symbol, track, x });
  }

  private stroke(em: number, ...coordinates: number[]): void {
    const { context } = this;
    context.beginPath();
    for (let at = 0; at < coordinates.length; at += 2) context.lineTo(coordinates[at]!, coordinates[at + 1]!);
    context.lineWidth = this.face.ruleWidth * em;
    context.stroke();
  }

  private unprinted(symbol: string, width: number): Setting {
    return { ...blank(width), draw: (x, _, track) => this.note(symbol, track, x + width / 2) };
  }

  private shortBar(em: number): Setting {
    const width = em * this.random.between(0.3, 0.6);
    return {
      ...blank(width),
      ascent: 0.72 * em,
      draw: (x, baseline, track) => {
        this.stroke(em, x + width / 2, baseline - 0.72 * em, x + width / 2, baseline + 0.04 * em);
        this.note('|', track, x + width / 2);
      },
    };
  }

  /** About the middle of the line. */
  private enlarged(setting: Setting, em: number, across: number, down: number): Setting {
    return {
      ...setting,
      width: setting.width * across,
      draw: (x, baseline, track) => {
        this.context.save();
        this.context.transform(across, 0, 0, down, x * (1 - across), (baseline - AXIS * em) * (1 - down));
        setting.draw(x, baseline, track);
        this.context.restore();
        const label = track && this.labels.at(-1);
        if (label) label.x = x + (label.x - x) * across;
      },
    };
  }

  private character(text: string, isVariable: boolean, em: number, last: string): Setting {
    const { context, face } = this;
    const [form, symbol] = [face.forms[text] ?? text, symbolOf(text)];
    const isItalic = isVariable && face.variables === 'italic';
    const isLatin = /[ -~\p{Ll}\p{Lu}−–]/u.test(form);
    const family = isItalic ? face.italic : isLatin ? face.upright : /[×-⯿]/.test(form) ? face.signs : face.hanzi;
    const slope = isItalic && family !== 'Math-Italic' ? 'italic' : '';
    const font =
      `${slope} ${face.weight} ${Math.round(em)}px "${family}", "Liberation Serif", STIX, "Noto Serif CJK JP", "STIX Math"`.trim();
    context.font = font;
    const metrics = context.measureText(form);
    const signGap = /[-+×÷=≈≠<>≤≥±]/.test(symbol) && last ? face.signGap * em : 0;
    const lead = signGap + (/\w/.test(symbol + last) && (symbol + last).includes(OTHER) ? face.hanziGap * em : 0);
    const trail = face.tracking + (symbol === '.' && /\d/.test(last) ? face.pointGap : 0);
    const drop = (/[:;]/.test(symbol) ? face.colonDrop : 0) + this.random.jitter(0.025);
    return {
      width: lead + metrics.width + signGap + trail * em,
      ascent: Math.max(0.68 * em, metrics.actualBoundingBoxAscent),
      descent: metrics.actualBoundingBoxDescent,
      draw: (x, baseline, track) => {
        context.font = font;
        context.save();
        context.transform(
          1,
          0,
          isVariable && face.variables === 'slanted' ? -0.25 : 0,
          1,
          x + lead,
          baseline + drop * em,
        );
        context.fillText(form, 0, 0);
        context.restore();
        this.note(symbol, track, x + lead + (metrics.actualBoundingBoxRight - metrics.actualBoundingBoxLeft) / 2);
      },
    };
  }

  private scripts(raised: readonly Atom[], lowered: readonly Atom[], em: number, isOnRoot: boolean): Setting {
    const { scriptSize, rise, drop } = this.face;
    const [upper, lower] = [this.row(raised, scriptSize * em), this.row(lowered, scriptSize * em)];
    return {
      width: Math.max(upper.width, lower.width) * (isOnRoot ? 0.3 : 1.08),
      ascent: upper.ascent + rise * em,
      descent: lowered.length && lower.descent + drop * em,
      draw(x, baseline, track) {
        upper.draw(x + 0.03 * em, baseline - rise * em, track === 'line' ? 'raised' : track);
        lower.draw(x, baseline + drop * em, track === 'line' ? 'lowered' : track);
      },
    };
  }

  private fraction(above: readonly Atom[], below: readonly Atom[], em: number, isNegative: boolean): Setting {
    const { fractionSize, fractionGap } = this.face;
    const [upper, lower] = [this.row(above, fractionSize * em), this.row(below, fractionSize * em)];
    // A minus sign often all but runs into the bar.
    const margin = em * this.random.between(0, isNegative && this.random.chance(0.5) ? 0.04 : 0.2);
    const gap = fractionGap * fractionSize * em;
    const width = Math.max(upper.width, lower.width) + em * this.random.between(0.05, 0.6) + 2 * margin;
    return {
      width,
      ascent: AXIS * em + gap + upper.descent + upper.ascent,
      descent: gap + lower.ascent + lower.descent - AXIS * em,
      draw: (x, baseline, track) => {
        const bar = baseline - em * (AXIS + this.random.jitter(0.04));
        upper.draw(x + (width - upper.width) / 2, bar - gap - upper.descent, null);
        lower.draw(x + (width - lower.width) / 2, bar + gap + lower.ascent, null);
        this.stroke(em, x + margin, bar, x + width - margin, bar);
        this.note(FRACTION.opening, track, x + margin + 0.1 * em);
        this.note(FRACTION.closing, track, x + width - margin - 0.1 * em);
      },
    };
  }

  private cover(opening: string, body: Setting, em: number): Setting {
    const { random } = this;
    const hook = COVERS[opening] === 'sqrt' ? em * random.between(0.45, 1.05) : 0;
    const padding = hook && em * random.pick([0, random.between(0, 0.25)]);
    const ascent = body.ascent + em * random.between(0.07, 0.3);
    const width = hook + 2 * padding + body.width + em * random.between(0, 0.2);
    return {
      width: width + 0.08 * em,
      ascent,
      descent: body.descent,
      draw: (x, baseline, track) => {
        const [top, foot, end] = [baseline - ascent, baseline + body.descent + em * random.between(0, 0.12), x + width];
        const knee = foot + (top - foot) * random.between(0.3, 0.5);
        this.stroke(em, x + 0.9 * hook, top, end, top);
        if (hook) {
          this.stroke(
            em,
            x + 0.05 * hook,
            knee + 0.08 * em,
            x + 0.22 * hook,
            knee,
            x + 0.5 * hook,
            foot,
            x + 0.9 * hook,
            top,
          );
          this.stroke(em * random.between(1, 2), x + 0.22 * hook, knee, x + 0.48 * hook, foot);
        }
        if (COVERS[opening] === 'overrightarrow') {
          this.stroke(em, end - 0.2 * em, top - 0.1 * em, end, top, end - 0.2 * em, top + 0.1 * em);
        }
        this.note(opening, track, x + hook / 2);
        body.draw(x + hook + padding, baseline, track);
        this.note(COVER_CLOSING, track, end);
      },
    };
  }

  private system(rows: readonly Atom[][], em: number): Setting {
    const settings = rows.map((row) => this.row(row, em));
    const [brace, leading] = [em * this.random.between(0.35, 0.8), em * this.random.between(0.3, 0.9)];
    const half = (settings.reduce((total, row) => total + row.ascent + row.descent + leading, 0) - leading) / 2;
    return {
      width: brace + Math.max(...settings.map(({ width }) => width)) + 0.2 * em,
      ascent: half + AXIS * em,
      descent: half - AXIS * em,
      draw: (x, baseline, track) => {
        const [middle, stem] = [baseline - AXIS * em, x + 0.45 * brace];
        const weight = em * this.random.between(1, 2);
        for (const side of [-1, 1]) {
          const [curl, tip] = [side * 0.2 * em, middle + side * half];
          this.stroke(weight, x + 0.1 * brace, middle, stem, middle + curl, stem, tip - curl, x + 0.8 * brace, tip);
        }
        this.note(BRACE, track, stem);
        let top = middle - half;
        for (const row of settings) {
          const isOnLine = Math.abs(top + row.ascent - baseline) < 0.25 * em;
          row.draw(x + brace, top + row.ascent, isOnLine ? track : null);
          top += row.ascent + row.descent + leading;
        }
      },
    };
  }

  private rule(body: Setting, em: number): Setting {
    const depth = em * this.random.between(0.05, 0.22);
    return {
      ...body,
      draw: (x, baseline, track) => {
        this.stroke(em, x, baseline + depth, x + body.width, baseline + depth);
        this.note(RULE.opening, track, x + 0.1 * em);
        body.draw(x, baseline, track);
        this.note(RULE.closing, track, x + body.width - 0.1 * em);
      },
    };
  }

  /** A recurring digit. */
  private dotted(body: Setting, em: number): Setting {
    return {
      ...body,
      draw: (x, baseline, track) => {
        body.draw(x, baseline, track);
        this.context.fillRect(x + body.width / 2 - 0.06 * em, baseline - 0.92 * em, 0.12 * em, 0.12 * em);
        this.note('.', track && 'raised', x + body.width * 0.8);
      },
    };
  }
}
