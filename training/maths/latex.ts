import { COVERS } from '../../packages/vision/src/read/print/alphabet.ts';

export type Atom =
  | { kind: 'character'; text: string; isItalic: boolean }
  | { kind: 'gap' }
  | { kind: 'fraction'; above: Atom[]; below: Atom[] }
  | { kind: 'cover'; opening: string; body: Atom[] }
  | { kind: 'scripts'; raised: Atom[]; lowered: Atom[] }
  | { kind: 'system'; rows: Atom[][] }
  | { kind: 'rule' | 'dotted'; body: Atom[] };

// biome-ignore format: a table
const SIGNS: Readonly<Record<string, string>> = {
  times: '×', div: '÷', cdot: '·', pm: '±', approx: '≈', ne: '≠', neq: '≠', le: '≤', leq: '≤', leqslant: '≤', ge: '≥',
  geq: '≥', geqslant: '≥', circ: '°', angle: '∠', triangle: '△', Delta: 'Δ', perp: '⊥', parallel: '∥', odot: '⊙',
  square: '□', bigcirc: '○', in: '∈', cup: '∪', cap: '∩', subseteq: '⊆', infty: '∞', rightarrow: '→', uparrow: '↑',
  downarrow: '↓', rightleftharpoons: '⇌', mid: '|', textbar: '|', cdots: '⋯', ldots: '…', sim: '~', prime: '′',
  textquotesingle: "'", alpha: 'α', beta: 'β', gamma: 'γ', eta: 'η', theta: 'θ', lambda: 'λ', mu: 'μ', pi: 'π', rho: 'ρ',
  varphi: 'φ', phi: 'ϕ', omega: 'ω', Omega: 'Ω', sin: 'sin', cos: 'cos', tan: 'tan', log: 'log', ln: 'ln', lg: 'lg',
  '{': '{', '}': '}', '%': '%', left: '', right: '',
};
const OPENINGS = new Map(Object.entries(COVERS).map(([opening, name]) => [name, opening]));

/** Text with `$…$` formulas. Published questions are full of broken LaTeX, so what cannot be set is passed over. */
export function parse(source: string): Atom[] {
  const pieces =
    source
      .replace(/[^\S\n]+/g, ' ')
      .replace(/\^\{?(\\circ|\\prime)\}?/g, '$1 ')
      .match(/\\[a-zA-Z]+|\\.|./gsu) ?? [];
  let at = 0;
  let isMaths = false;

  function until(ends: readonly string[], isUpright: boolean): Atom[] {
    const atoms: Atom[] = [];
    while (at < pieces.length && !ends.includes(pieces[at]!)) {
      const side = ({ '^': 'raised', _: 'lowered' } as const)[pieces[at]!];
      if (!side || !isMaths) {
        atoms.push(...next(isUpright));
        continue;
      }
      at++;
      const last = atoms.at(-1);
      if (last?.kind === 'scripts') last[side] = next(isUpright);
      else atoms.push({ kind: 'scripts', raised: [], lowered: [], [side]: next(isUpright) });
    }
    at++;
    return atoms;
  }

  function next(isUpright: boolean): Atom[] {
    const piece = pieces[at++] ?? '';
    if (piece === '{') return until(['}'], isUpright);
    if (piece.startsWith('\\')) return command(piece.slice(1), isUpright);
    if (piece === '$') isMaths = !isMaths;
    if (piece === '\n') return [{ kind: 'gap' }];
    if ('$}_^&~'.includes(piece) || (isMaths && piece === ' ')) return [];
    return [{ kind: 'character', text: piece, isItalic: isMaths && !isUpright && /[a-zα-ω]/i.test(piece) }];
  }

  function command(name: string, isUpright: boolean): Atom[] {
    const opening = OPENINGS.get(name === 'vec' ? 'overrightarrow' : name);
    if (opening) {
      const raised = pieces[at] === '[' ? until([']'], isUpright).slice(1) : [];
      return [
        { kind: 'scripts', raised, lowered: [] },
        { kind: 'cover', opening, body: next(isUpright) },
      ];
    }
    if (/^d?frac$/.test(name)) return [{ kind: 'fraction', above: next(isUpright), below: next(isUpright) }];
    if (/^(mathrm|mathbf|text|rm)$/.test(name)) return next(true);
    if (/^q?quad$/.test(name)) return [{ kind: 'gap' }];
    if (name === 'uline' || name === 'dot')
      return [{ kind: name === 'dot' ? 'dotted' : 'rule', body: next(isUpright) }];
    if (name === 'begin') {
      while (pieces[at] === '{') next(true);
      const rows: Atom[][] = [];
      do rows.push(until(['\\\\', '\\end'], isUpright));
      while (pieces[at - 1] === '\\\\');
      next(true);
      return rows.length === 2 || rows.length === 3 ? [{ kind: 'system', rows }] : [];
    }
    return [...(SIGNS[name] ?? '')].map((text) => ({ kind: 'character', text, isItalic: /[α-ω]/.test(text) }));
  }

  return until([], false);
}

/** The characters that stand along a line, with a digit in the place of each fraction. */
export function charactersOf(atoms: readonly Atom[]): string {
  const spell = (atom: Atom): string => {
    if (atom.kind === 'character') return atom.text.trim();
    if (atom.kind === 'scripts') return charactersOf([...atom.lowered, ...atom.raised]);
    return 'body' in atom ? charactersOf(atom.body) : atom.kind === 'fraction' ? '0' : '';
  };
  return atoms.map(spell).join('');
}
