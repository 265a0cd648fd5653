import {
  attemptSchema,
  captureRequestSchema,
  captureSchema,
  draftSchema,
  MAX,
  paperRules,
  questionRules,
} from '@notebook/domain';
import { batchArray } from 'rxdb';
import type { z } from 'zod';
import type { CaptureRow } from './capture-row.ts';
import type { Entries } from './entries.ts';
import type { PaperRow } from './paper-row.ts';
import { type QuestionRow, withServerAttempts } from './question-row.ts';

const VERSION = 1;

interface Rows<Row> {
  summaries: ReadonlyMap<string, unknown>;
  load(upgrade?: (row: Row) => Row): Promise<void>;
  update(ids: string[], change: (row: Row) => Row): Promise<void>;
}

async function rewrite<Row>(table: Rows<Row>, change: (row: Row) => Row): Promise<void> {
  await table.load(change);
  for (const ids of batchArray([...table.summaries.keys()], MAX.batch)) await table.update(ids, change);
}

/** Parsing fills in the defaults of added fields, at any depth. What does not parse is kept as it is. */
function withDefaults<Value>(schema: z.ZodType<Value>, value: Value): Value {
  return schema.safeParse(value).data ?? value;
}

/**
 * Brings the rows of an earlier release to `VERSION`, in place. It is safe to repeat, so one that is cut short is run
 * again by the next start. RxDB's own migration never settles once a write fails, as on a full disk.
 */
export async function loadAndMigrate(
  entries: Entries,
  questions: Rows<QuestionRow>,
  papers: Rows<PaperRow>,
  captures: Rows<CaptureRow>,
): Promise<void> {
  if (((await entries.get<number>('version', 'rows')) ?? 0) >= VERSION) {
    await Promise.all([questions.load(), papers.load(), captures.load()]);
    return;
  }
  await rewrite(questions, (row) => {
    const attempts = withDefaults(attemptSchema.array(), row.attempts);
    // The first release folded another phone's overruling as one more redo.
    return withServerAttempts({ ...row, record: questionRules.fromWhole(row.record), attempts }, []);
  });
  await rewrite(papers, (row) => ({ ...row, record: paperRules.fromWhole(row.record) }));
  await rewrite(captures, (row) => ({
    ...row,
    queued: withDefaults(captureRequestSchema.nullable(), row.queued),
    server: withDefaults(captureSchema.nullable(), row.server),
    owed: null,
    localDrafts: withDefaults(draftSchema.array(), row.localDrafts),
  }));
  await entries.set('version', 'rows', VERSION);
}
