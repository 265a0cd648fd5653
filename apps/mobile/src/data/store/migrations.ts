import { captureRequestSchema, captureSchema, draftSchema, paperRules, questionRules } from '@notebook/domain';
import type { MigrationStrategies } from 'rxdb';
import type { z } from 'zod';

/** Parsing fills in the defaults of added fields, at any depth. What does not parse is kept as it is. */
function withDefaults(schema: z.ZodType, value: unknown): unknown {
  return schema.safeParse(value).data ?? value;
}

/** For each collection, how a row of the version before becomes one of the version named. */
export const migrations = {
  questions: { 1: (row) => ({ ...row, record: questionRules.fromWhole(row.record) }) },
  papers: { 1: (row) => ({ ...row, record: paperRules.fromWhole(row.record) }) },
  captures: {
    1: (row) => ({
      ...row,
      queued: withDefaults(captureRequestSchema, row.queued),
      server: withDefaults(captureSchema, row.server),
      localDrafts: withDefaults(draftSchema.array(), row.localDrafts),
    }),
  },
} satisfies Record<string, MigrationStrategies>;
