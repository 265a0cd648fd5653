import { z } from 'zod';
import { type Instant, instantSchema, type MediaKey } from '../primitives.ts';

const MAX_FIELDS = 64;

/** When the user last wrote each field. No reading overwrites such a field, and of two phones' writes the later wins. */
export const editedAtSchema = z
  .record(z.string().regex(/^[a-z][A-Za-z]{0,39}$/), instantSchema)
  .refine((stamps) => Object.keys(stamps).length <= MAX_FIELDS)
  .default({});

export interface Stamped {
  editedAt: Record<string, Instant>;
}

export interface EditableRecord extends Stamped {
  id: string;
  createdAt: Instant;
  updatedAt: Instant;
  deleted: boolean;
}

export function stamp<Item extends Stamped>(item: Item, fields: readonly string[], at: Instant): Item {
  return { ...item, editedAt: { ...item.editedAt, ...Object.fromEntries(fields.map((field) => [field, at])) } };
}

/** The fields that came after the first release. Each has a default, which older records, archives and pushes take. */
export function defaultsOf<Shape extends z.ZodRawShape>({
  shape,
}: z.ZodObject<Shape>): Partial<z.infer<z.ZodObject<Shape>>> {
  const added = Object.entries(shape).filter(([, field]) => field instanceof z.ZodDefault);
  return z.object(Object.fromEntries(added)).parse({}) as Partial<z.infer<z.ZodObject<Shape>>>;
}

/** The files that a record uses: every field, at any depth, whose name ends in `Key`. */
export function mediaKeysOf(record: object): MediaKey[] {
  return Object.entries(record).flatMap(([field, value]: [string, unknown]) => {
    if (typeof value === 'string') return field.endsWith('Key') ? [value] : [];
    return value && typeof value === 'object' && field !== 'strokes' ? mediaKeysOf(value) : [];
  });
}
