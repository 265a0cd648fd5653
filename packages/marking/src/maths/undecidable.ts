/** Bounds on the work that one text can ask for. Each lies well above school mathematics. */
export const LIMITS = {
  characters: 400,
  nesting: 20,
  digits: 60,
  terms: 40,
  exponent: 100,
  radicand: 1e9,
} as const;

/** Not an `Error`: giving up is routine, and recording a stack each time would cost more than the mathematics. */
class Undecidable {
  readonly reason: string;

  constructor(reason: string) {
    this.reason = reason;
  }
}

/** Abandons the enclosing `attempt`: the text is not mathematics, is ambiguous or is past a limit. */
export function giveUp(reason: string): never {
  throw new Undecidable(reason);
}

/** Null when the work gave up. Any other error is a fault and passes through. */
export function attempt<Result>(work: () => Result): Result | null {
  try {
    return work();
  } catch (error) {
    if (error instanceof Undecidable) return null;
    throw error;
  }
}
