import { type MediaKey, mediaKeySchema, mediaKeysOf } from '@notebook/domain';
import { map, type Observable, timer } from 'rxjs';
import type { Context } from '../context.ts';
import type { SheetService } from '../services/index.ts';
import { paperKeys } from '../store/paper-row.ts';
import { questionKeys } from '../store/question-row.ts';
import type { Change } from '../store/table.ts';
import { Chore } from '../support/chore.ts';
import { usedIn } from './keys-in-use.ts';
import { folderOf, type Media } from './media.ts';

const EVERY_FOLDER = '';
const FULL_SWEEP_AFTER_MS = 30_000;

/**
 * Removes the local files that nothing uses: in a folder as soon as a record lets go of something there, and in all
 * of them once after each start, for what a crash left.
 */
export function startSweep({ store, undoWindows, lifetime }: Context, media: Media, sheets: SheetService): void {
  const folders = new Set<string>();

  async function removeUnused(keys: readonly MediaKey[]): Promise<boolean> {
    // An unsent question hides the server's version of it, which may use a file that only this phone has.
    const isBehind = store.questions.where(({ unsent, deleted }) => unsent && !deleted).length > 0;
    const owed = isBehind ? await store.entries.all('upload') : new Map();
    // Unfinished work lets go of its files before that is on disk.
    await store.entries.settled();
    if (undoWindows.heldIds().size > 0) return false;
    const isUsed = usedIn(store, sheets.all.value);
    for (const key of keys) {
      const used = isUsed(key) || media.lent.has(key) || owed.has(key);
      if (!used && !lifetime.closed && mediaKeySchema.safeParse(key).success) await media.remove(key);
    }
    return !keys.some((key) => owed.has(key));
  }

  const sweep = new Chore(lifetime, async () => {
    const taken = [...folders];
    if (taken.length === 0) return;
    folders.clear();
    const keys = (await Promise.all(taken.map((folder) => media.list(folder)))).flat();
    if (!(await media.whileAdding(() => removeUnused(keys)))) for (const folder of taken) folders.add(folder);
  });

  function watch<Summary>(changes: Observable<Change<Summary>[]>, keysOf: (summary: Summary) => MediaKey[]): void {
    changes.subscribe((written) => {
      for (const { before, after } of written) {
        const kept = keysOf(after);
        for (const key of before ? keysOf(before) : []) {
          if (kept.includes(key)) continue;
          media.lent.delete(key);
          folders.add(folderOf(key));
        }
      }
      if (folders.size > 0) void sweep.run();
    });
  }

  watch(store.questions.changes, questionKeys);
  watch(store.papers.changes, ({ paper }) => paperKeys(paper));
  watch(store.captures.changes, ({ id, deleted, borrowedKeys }) => (deleted ? [] : [`${id}/`, ...borrowedKeys]));
  watch(store.state.changes.pipe(map((change) => [change])), (value) => mediaKeysOf([value]));
  undoWindows.closed.subscribe(() => sweep.run());
  lifetime.add(
    timer(FULL_SWEEP_AFTER_MS).subscribe(() => {
      folders.add(EVERY_FOLDER);
      void sweep.run();
      store.entries.purgeRemoved().catch(console.error);
    }),
  );
}
