/** With `rows`, the values are those of these rows only. */
interface Column {
  values: unknown[];
  rows?: number[];
}

/** Objects that have the same fields, stored field by field. Hermes reads these back far faster than the objects. */
export interface Columns {
  count: number;
  /** For each field, what the rows hold that its column leaves out. */
  usual: Record<string, unknown>;
  columns: Record<string, Column>;
}

const isEmptyList = (value: unknown): boolean => Array.isArray(value) && value.length === 0;

function columnOf(values: unknown[], usual: unknown): Column {
  const isUsuallyEmpty = isEmptyList(usual);
  const rows: number[] = [];
  for (let row = 0; row < values.length; row++) {
    const isUsual = values[row] === usual || (isUsuallyEmpty && isEmptyList(values[row]));
    if (!isUsual && rows.push(row) > values.length / 2) return { values };
  }
  return { values: rows.map((row) => values[row]), rows };
}

export function toColumns<Item extends object>(items: readonly Item[]): Columns {
  const usual = items.at(-1) ?? {};
  const columns = Object.entries(usual).map(([field, value]) => [
    field,
    columnOf(
      items.map((item) => item[field as keyof Item]),
      value,
    ),
  ]);
  return { count: items.length, usual, columns: Object.fromEntries(columns) };
}

/** The items share the usual one's lists. */
export function fromColumns<Item>({ count, usual, columns }: Columns): Item[] {
  const items = Array.from({ length: count }, () => ({ ...usual }));
  for (const [field, { values, rows }] of Object.entries(columns)) {
    for (let at = 0; at < values.length; at++) items[rows ? rows[at]! : at]![field] = values[at];
  }
  return items as Item[];
}
