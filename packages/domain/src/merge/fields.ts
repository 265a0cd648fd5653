import type { EditableRecord, Stamped } from '../entities/record.ts';
import type { Instant } from '../primitives.ts';

/** How the versions of one kind of record meet, on the server and in an import. */
export interface RecordRules<Item extends EditableRecord> {
  /** Every field as it was last written. Where nothing decides, `held` stands. */
  merge(held: Item, offered: Item): Item;
  /** What stays of a deleted record: nothing that was read or typed. */
  emptied(record: Item): Item;
  /**
   * The first release wrote a record whole, so all that its user may have changed counts as written at `updatedAt`.
   * Against a `held` version, that is only what differs, and the fields that it lacks stay as they are held.
   */
  fromWhole(record: Item, held?: Item): Item;
  restamp(record: Item, change: (at: Instant) => Instant): Item;
}

/** `base`, with the fields that the user wrote later in `other`. */
export function mergeFields<Item extends Stamped>(base: Item, other: Item): Item {
  const later = Object.entries(other.editedAt).filter(([field, at]) => at > (base.editedAt[field] ?? ''));
  const written = new Set(later.map(([field]) => field));
  return {
    ...base,
    ...Object.fromEntries(Object.entries(other).filter(([field]) => written.has(field))),
    editedAt: { ...base.editedAt, ...Object.fromEntries(later) },
  };
}

export function restampFields<Item extends Stamped>(item: Item, change: (at: Instant) => Instant): Item {
  return {
    ...item,
    editedAt: Object.fromEntries(Object.entries(item.editedAt).map(([field, at]) => [field, change(at)])),
  };
}

export function differingFields<Item>(a: Item, b: Item | undefined, fields: readonly string[]): string[] {
  return fields.filter((field) => JSON.stringify(a[field as keyof Item]) !== JSON.stringify(b?.[field as keyof Item]));
}

/** A record of the first release, with the added fields that it lacks taken from `held`, or else from the defaults. */
export function withAddedFields<Item extends object>(
  defaults: Partial<Item>,
  item: Item,
  held: Item | undefined,
): Item {
  const whole = { ...defaults, ...item };
  const given = differingFields<Partial<Item>>(whole, defaults, Object.keys(defaults));
  const lacking = Object.entries(held ?? {}).filter(
    ([field]) => field in defaults && field !== 'editedAt' && !given.includes(field),
  );
  return { ...whole, ...Object.fromEntries(lacking) };
}
