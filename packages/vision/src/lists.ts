export function sum<T>(things: readonly T[], measure: (thing: T) => number): number {
  return things.reduce((total, thing) => total + measure(thing), 0);
}

/** The thing with the lowest finite cost, if any has one. */
export function cheapest<T>(things: Iterable<T>, cost: (thing: T) => number): T | undefined {
  let best: T | undefined;
  let least = Infinity;
  for (const thing of things) {
    const own = cost(thing);
    if (own < least) [best, least] = [thing, own];
  }
  return best;
}

/** 0 for no values. */
export const percentile = (values: readonly number[], share: number): number =>
  Float64Array.from(values).sort()[Math.round(share * (values.length - 1))] ?? 0;

/** The smallest value with at least `share` of the histogram at or below it. */
export function quantile(histogram: Float64Array, share: number): number {
  let [rest, value] = [share * histogram.reduce((total, count) => total + count), 0];
  while (rest > histogram[value]!) rest -= histogram[value++]!;
  return value;
}

/** 0 up to `low`, 1 from `high`, and a straight line between. */
export const ramp = (value: number, low: number, high: number): number =>
  Math.max(0, Math.min(1, (value - low) / (high - low)));

/** The whole numbers from one position up to another. */
export const range = (from: number, to: number): number[] =>
  Array.from({ length: Math.round(to) - Math.round(from) }, (_, at) => Math.round(from) + at);

/** At most so many of the things, evenly spaced. */
export function sampleOf<T>(things: readonly T[], most: number): T[] {
  const length = Math.min(things.length, most);
  return Array.from({ length }, (_, at) => things[Math.floor((at * things.length) / length)]!);
}

/** Cuts a list wherever `isCut` holds for the run so far and the next thing. */
export function splitWhere<T>(things: readonly T[], isCut: (run: T[], next: T, index: number) => boolean): T[][] {
  const runs: T[][] = [];
  for (const [index, thing] of things.entries()) {
    const run = runs.at(-1);
    if (run && !isCut(run, thing, index)) run.push(thing);
    else runs.push([thing]);
  }
  return runs;
}

export function without<T>(things: readonly T[], unwanted: Iterable<T>): T[] {
  const dropped = new Set(unwanted);
  return things.filter((thing) => !dropped.has(thing));
}
