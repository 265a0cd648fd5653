import { compareText, type ErrorCode, MAX, type MediaKey, type Question } from '@notebook/domain';
import { batchArray } from 'rxdb';
import { finishedOf } from '../captures/results.ts';
import type { Context } from '../context.ts';
import type { Uploads } from '../media/uploads.ts';
import type { CachedAccount } from '../session/account.ts';
import { isRefusal } from '../session/api-client.ts';
import { withServerAttempts } from '../store/question-row.ts';
import { isOverLimit, type SyncedRecord, type SyncedRow, type SyncedSummary } from '../store/synced-row.ts';
import { byId, idsOf, type Table } from '../store/table.ts';
import { afterPush, type MergeRules, paperRows, questionRows } from './merge.ts';
import type { News } from './news.ts';
import { BATCH_TIMEOUT_MS, pullQuestions } from './pull.ts';

interface Reply<Doc> {
  conflicts: Doc[];
  refused: { id: string; code: ErrorCode }[];
  missingKeys: MediaKey[];
}

type Send<Doc> = (call: {
  body: { documents: { id: string }[]; stamped: true };
  timeoutMs: number;
}) => Promise<Reply<Doc>>;

/** Brush strokes can make one record weigh as much as a thousand others. */
const BATCH_CHARACTERS = 300_000;

async function sendBatch<Doc extends { id: string }>(send: Send<Doc>, documents: Doc[]): Promise<Reply<Doc>> {
  const tooMuch = documents.length > MAX.batch || JSON.stringify(documents).length > BATCH_CHARACTERS;
  if (documents.length > 1 && tooMuch) {
    const first = await sendBatch(send, documents.slice(0, documents.length >> 1));
    const second = await sendBatch(send, documents.slice(documents.length >> 1));
    return {
      conflicts: [...first.conflicts, ...second.conflicts],
      refused: [...first.refused, ...second.refused],
      missingKeys: [...first.missingKeys, ...second.missingKeys],
    };
  }
  return send({ body: { documents, stamped: true }, timeoutMs: BATCH_TIMEOUT_MS }).catch((error) => {
    if (!isRefusal(error, 'too-large')) throw error;
    return { conflicts: [], refused: documents.map(({ id }) => ({ id, code: error.code })), missingKeys: [] };
  });
}

/** Deletes go first, since they make room; then the oldest, so that a limit falls on the newest. */
function inSendingOrder(a: SyncedSummary, b: SyncedSummary): number {
  return Number(b.deleted) - Number(a.deleted) || compareText(a.createdAt, b.createdAt);
}

/** Sends what this phone has changed. A refusal concerns one record, which stays unsent, and never its batch. */
export class Pusher {
  private readonly context: Context;
  private readonly uploads: Uploads;
  private readonly account: CachedAccount;
  private readonly news: News;
  /** Turned down as invalid since the start. They are offered again when edited, and by the next start. */
  private readonly turnedDown = new Set<string>();

  constructor(context: Context, uploads: Uploads, account: CachedAccount, news: News) {
    this.context = context;
    this.uploads = uploads;
    this.account = account;
    this.news = news;
  }

  async pushQuestions(): Promise<void> {
    const { store, api } = this.context;
    await this.pushRecords(store.questions, questionRows, api.pushQuestions, this.due('questions'), this.pullIfSplit);
    const redone = store.questions.where(({ unsentAttempts, unsent }) => unsentAttempts > 0 && !unsent);
    for (const ids of batchArray(idsOf(redone), MAX.batch)) await this.pushAttempts(ids);
  }

  pushPapers(): Promise<void> {
    const { store, api } = this.context;
    // A deleted paper's files go at once, and questions boxed on its pages must reach the server before they do.
    const boxing = store.captures.where(
      ({ errand, refusal, borrowedKeys }) => errand && !refusal && borrowedKeys.length,
    );
    const due = this.due('papers').filter(({ deleted }) => !deleted || boxing.length === 0);
    return this.pushRecords(store.papers, paperRows, api.pushPapers, due);
  }

  async pushCaptures(): Promise<void> {
    const { store, api } = this.context;
    const owed = store.captures.where((capture) => capture.owed && !this.turnedDown.has(capture.id));
    for (const ids of batchArray(idsOf(owed), MAX.batch)) {
      const rows = await store.captures.rows(ids);
      const reply = await sendBatch(
        api.pushCaptures,
        rows.flatMap((row) => finishedOf(row, row.owed?.grade ?? null) ?? []),
      );
      await this.uploads.enqueue(reply.missingKeys);
      for (const { id } of reply.refused) this.turnedDown.add(id);
      await store.captures.update(ids, (row) => (this.turnedDown.has(row.id) ? row : { ...row, owed: null }));
    }
  }

  /**
   * A piece that the server's version lacks may have become a question, which needs its files and its reading. So that
   * is pulled before the phone lets go of them. Resolves to whether it pulled.
   */
  private readonly pullIfSplit = async (conflicts: Question[]): Promise<boolean> => {
    const { context, news } = this;
    const lacksPiece = ({ id, deleted, pieces }: Question): boolean =>
      !deleted && context.store.questions.summaries.get(id)!.pieceIds.some((own) => !idsOf(pieces).includes(own));
    if (!conflicts.some(lacksPiece)) return false;
    news.expect('questions');
    await news.take(['attempts', 'questions'], () => pullQuestions(context, news));
    return true;
  };

  private due(limit: 'questions' | 'papers'): SyncedSummary[] {
    const held = this.context.undoWindows.heldIds();
    const unsent: SyncedSummary[] = this.context.store[limit].where(
      ({ id, unsent }: SyncedSummary) => unsent && !held.has(id),
    );
    let room = unsent.length > 0 ? this.account.roomOnServer(limit) : 0;
    return unsent
      .sort(inSendingOrder)
      .filter(({ id, refusal }) => !refusal || (isOverLimit(refusal) ? room-- > 0 : !this.turnedDown.has(id)));
  }

  private async pushRecords<Row extends SyncedRow<SyncedRecord>, Summary extends SyncedSummary>(
    table: Table<Row, Summary>,
    rules: MergeRules<Row>,
    send: Send<Row['record']>,
    due: SyncedSummary[],
    pullFor?: (conflicts: Row['record'][]) => Promise<boolean>,
  ): Promise<void> {
    for (const ids of batchArray(idsOf(due), MAX.batch)) {
      const pushed = byId((await table.rows(ids)).map(({ record }) => record));
      let reply = await sendBatch(send, [...pushed.values()]);
      // No reply is taken in that is older than a pull.
      if (await pullFor?.(reply.conflicts)) reply = await sendBatch(send, [...pushed.values()]);
      // Before the records count as sent, so that no crash forgets their files.
      await this.uploads.enqueue(reply.missingKeys);
      const [held, refused] = [byId(reply.conflicts), byId(reply.refused)];
      for (const id of refused.keys()) this.turnedDown.add(id);
      await table.update(ids, (row) => {
        const refusal = refused.get(row.id)?.code;
        if (!refusal) return afterPush(rules, row, pushed.get(row.id)!, held.get(row.id));
        return row.record.updatedAt === pushed.get(row.id)!.updatedAt ? { ...row, refusal } : row;
      });
    }
  }

  private async pushAttempts(questionIds: string[]): Promise<void> {
    const { store, api } = this.context;
    const rows = await store.questions.rows(questionIds);
    const pushed = byId(rows.flatMap((row) => row.attempts.filter(({ id }) => row.unsentAttemptIds.includes(id))));
    const reply = await sendBatch(api.pushAttempts, [...pushed.values()]);
    for (const attempt of reply.conflicts) pushed.set(attempt.id, attempt);
    for (const { id } of reply.refused) pushed.delete(id);
    await store.questions.update(questionIds, (row) =>
      withServerAttempts(
        row,
        row.unsentAttemptIds.flatMap((id) => pushed.get(id) ?? []),
      ),
    );
  }
}
