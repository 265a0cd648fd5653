import { derivedId, mediaKey } from '@notebook/domain';
import pLimit from 'p-limit';
import { BehaviorSubject } from 'rxjs';
import type { Context } from '../context.ts';
import type { Media } from '../media/media.ts';
import type { QuestionService, Sheet, SheetService } from '../services/index.ts';
import { newestFirst } from '../store/newest-first.ts';

export interface Sheets extends SheetService {
  /** Takes in sheets from an archive. Resolves to how many were new. */
  add(sheets: readonly Sheet[]): Promise<number>;
}

export async function openSheets(
  context: Context,
  media: Media,
  recordAttempt: QuestionService['recordAttempt'],
): Promise<Sheets> {
  const { store, clock, undoWindows } = context;
  const stored = await store.entries.all<Sheet>('sheet');
  const all = new BehaviorSubject<readonly Sheet[]>([...stored.values()].sort(newestFirst));
  const tickInTurn = pLimit(1);

  async function save(id: string, sheet: Sheet | undefined): Promise<void> {
    await store.entries.set('sheet', id, sheet);
    if (sheet) stored.set(id, sheet);
    else stored.delete(id);
    all.next([...stored.values()].sort(newestFirst));
  }

  return {
    all,

    async add(sheets) {
      const lacking = sheets.filter(({ id }) => !stored.has(id));
      for (const sheet of lacking) await save(sheet.id, sheet);
      return lacking.length;
    },

    create: ({ id, title, questionIds, options, pdfUri }) =>
      media.whileAdding(async () => {
        if (!stored.has(id)) {
          const pdfKey = mediaKey(id, 'sheet', 'pdf');
          await media.add(pdfUri, pdfKey);
          await save(id, { id, title, createdAt: clock.now(), questionIds, options, pdfKey, ticks: {} });
        }
        return stored.get(id)!;
      }),

    tick: (id, ticks) =>
      tickInTurn(async () => {
        const sheet = stored.get(id);
        if (!sheet) return;
        const onSheet = Object.entries(ticks).filter(([questionId]) => sheet.questionIds.includes(questionId));
        for (const [questionId, correct] of onSheet) {
          await recordAttempt({ id: derivedId(id, questionId), questionId, correct, typedAnswer: null });
        }
        if (stored.has(id)) await save(id, { ...sheet, ticks: { ...Object.fromEntries(onSheet), ...sheet.ticks } });
      }),

    async remove(id) {
      const sheet = stored.get(id);
      if (!sheet) return async () => false;
      const undo = undoWindows.open({
        ids: [id],
        revert: () => save(id, sheet).then(() => true),
        commit: async () => (stored.has(id) ? undefined : media.remove(sheet.pdfKey)),
      });
      await save(id, undefined);
      return undo;
    },
  };
}
