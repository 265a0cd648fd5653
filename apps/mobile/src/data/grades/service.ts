import { type GradeResult, mediaKey, PROCESSING } from '@notebook/domain';
import pLimit from 'p-limit';
import { exhaustMap, filter, firstValueFrom, interval, throwError, timeout } from 'rxjs';
import { keptGrade } from '../captures/results.ts';
import type { Context } from '../context.ts';
import { newId } from '../ids.ts';
import type { Media } from '../media/media.ts';
import { type GradeService, type QuestionService, UnreachableError } from '../services/index.ts';
import type { KeptQueries } from '../session/query-client.ts';
import { cleanEdit } from '../support/clean-edit.ts';
import { CHANGES_PREFIX, forgetChange, unsentChanges, withChanges } from './changes.ts';
import { type Followed, followItems } from './follow-items.ts';

const KEY_POLL_MS = 700;
/** Leaves the photo time to wait for a worker. */
const KEY_WAIT_MS = 2 * PROCESSING.deadlineMs;

interface GradedParts {
  media: Media;
  queries: KeptQueries;
  questions: QuestionService;
}

export function createGrades(context: Context, { media, queries, questions }: GradedParts): GradeService {
  const { api, store, undoWindows } = context;
  const inTurn = pLimit(1);

  async function get(captureId: string): Promise<GradeResult | null> {
    const row = await store.captures.row(captureId);
    const kept = row && (await keptGrade(queries, row));
    return kept ? withChanges(kept, unsentChanges(store, captureId)) : null;
  }

  /** Null if the homework is gone. */
  function following(captureId: string, write: () => Promise<void>): Promise<Followed | null> {
    return inTurn(async () => {
      const before = await get(captureId);
      await write();
      const after = await get(captureId);
      return before && after && followItems(context, questions, before, after);
    });
  }

  return {
    get,

    async change(captureId, change) {
      const capture = (await store.captures.row(captureId))?.server;
      if (!capture) throw new Error(`Capture ${captureId} has no marks`);
      const unsent = { ...cleanEdit(change), id: newId(), language: capture.language };
      // Opened first, so that the change is never seen without its hold.
      const undo = undoWindows.open({
        ids: [unsent.id],
        async revert() {
          await followed?.bringBack?.();
          return (await following(captureId, () => forgetChange(store, captureId, unsent.id))) !== null;
        },
      });
      const followed = await following(captureId, () =>
        store.state.set(CHANGES_PREFIX + captureId, [...unsentChanges(store, captureId), unsent]),
      );
      return { withdrawn: followed?.withdrawn ?? 0, kept: followed?.kept ?? 0, undo };
    },

    async readKeyPhoto(id, uri) {
      const imageKey = mediaKey(id, `key-${newId()}`);
      await media.keep(uri, imageKey);
      await media.upload(imageKey);
      await api.applyAnswerKey({ params: { id }, body: { imageKey, preview: true } });
      return firstValueFrom(
        interval(KEY_POLL_MS).pipe(
          exhaustMap(async () => (await api.gradeResult({ params: { id } })).keyPhotoText),
          filter((text) => typeof text === 'string'),
          timeout({ first: KEY_WAIT_MS, with: () => throwError(() => new UnreachableError('No worker read the key')) }),
        ),
      );
    },
  };
}
