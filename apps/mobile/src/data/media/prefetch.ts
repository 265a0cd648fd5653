import { compareText, type MediaKey } from '@notebook/domain';
import pLimit from 'p-limit';
import { batchArray } from 'rxdb';
import type { Context } from '../context.ts';
import { paperKeys } from '../store/paper-row.ts';
import { questionKeys } from '../store/question-row.ts';
import { Chore } from '../support/chore.ts';
import type { Media } from './media.ts';

const URLS_PER_REQUEST = 48;
const DOWNLOADS_AT_ONCE = 2;

/** A file can be missing for long: the phone that made it may have gone offline before uploading it. */
const LONGEST_RETRY_MS = 15 * 60_000;

/** Brings the images of `unsaved` work, questions and papers to the phone, those due soonest first, for use offline. */
export function createPrefetch(
  { api, store, link, lifetime }: Context,
  media: Media,
  unsaved: () => MediaKey[],
): Chore {
  const inTurn = pLimit(DOWNLOADS_AT_ONCE);
  let listed: Set<MediaKey> | undefined;

  return new Chore(
    lifetime,
    async () => {
      const connected = (): boolean => link.value === 'connected' && !lifetime.closed;
      if (!connected()) return;
      listed ??= new Set(await media.list());
      const present = listed;
      const isMissing = (key: MediaKey): boolean => !present.has(key);
      const questions = store.questions
        .where((question) => question.shown && questionKeys(question).some(isMissing))
        .sort((a, b) => compareText(a.nextDue, b.nextDue));
      // A PDF can be made again from the pages.
      const pages = store.papers
        .where(({ shown }) => shown)
        .flatMap(({ paper }) => paperKeys({ ...paper, pdfKey: null }));
      const missing = new Set([...unsaved(), ...questions.flatMap(questionKeys), ...pages].filter(isMissing));

      const errors: unknown[] = [];
      for (const keys of batchArray([...missing], URLS_PER_REQUEST)) {
        if (!connected()) return;
        const { urls } = await api.downloadUrls({ body: { keys } });
        await inTurn.map(keys, async (key, index) => {
          if (!connected()) return;
          await media.download(key, urls[index]).then(
            () => present.add(key),
            (error) => errors.push(error),
          );
        });
      }
      if (errors.length > 0) throw errors[0];
    },
    LONGEST_RETRY_MS,
  );
}
