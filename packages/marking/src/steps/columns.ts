export interface Column {
  top: number;
  bottom: number;
  /** 1 when the column to the right carried into this one or borrowed from it. */
  incoming: number;
  outgoing: number;
}

/** The digits of a whole number, units first. */
export const digitsOf = (whole: string): number[] => [...whole].reverse().map(Number);

/** Two decimals as whole numbers with the same number of places. */
export function aligned(a: string, b: string): { top: string; bottom: string; places: number } {
  const parts = [a, b].map((number) => number.split('.'));
  const places = Math.max(...parts.map(([, decimals = '']) => decimals.length));
  const [top, bottom] = parts.map(([whole, decimals = '']) => whole + decimals.padEnd(places, '0'));
  return { top: top!, bottom: bottom!, places };
}

/** Column addition or subtraction of two decimals, from the right. */
export function columnsOf(a: string, operator: '+' | '-', b: string): Column[] {
  const numbers = aligned(a, b);
  const [tops, bottoms] = [digitsOf(numbers.top), digitsOf(numbers.bottom)];
  const columns: Column[] = [];
  for (let place = 0; place < Math.max(tops.length, bottoms.length); place++) {
    const [top, bottom, incoming] = [tops[place] ?? 0, bottoms[place] ?? 0, columns.at(-1)?.outgoing ?? 0];
    const spills = operator === '+' ? top + bottom + incoming > 9 : top - incoming < bottom;
    columns.push({ top, bottom, incoming, outgoing: Number(spills) });
  }
  return columns;
}
