import type { MediaKey } from '@notebook/domain';
import { Subject } from 'rxjs';
import type { Context } from '../context.ts';
import { isRefusal } from '../session/api-client.ts';
import { Chore } from '../support/chore.ts';
import { usedIn } from './keys-in-use.ts';
import { folderOf, type Media } from './media.ts';

export interface Uploads {
  waiting: ReadonlySet<MediaKey>;
  changed: Subject<void>;
  /** Resolves once the keys are on disk, and uploads them in the background. */
  enqueue(keys: readonly MediaKey[]): Promise<void>;
  /** Uploads those that wait, and then any others that the server lacks. */
  run(): Promise<void>;
}

/** Uploads a file if the phone has it. One that the API will never take is no error, since trying again cannot help. */
export async function offerFile(media: Media, key: MediaKey): Promise<void> {
  try {
    if (await media.locate(key)) await media.upload(key);
  } catch (error) {
    if (!isRefusal(error, 'too-large', 'not-an-image', 'heic-image')) throw error;
  }
}

export const PHOTO_PREFIX = 'photo-';

/** The files that sent records use and the server lacks. */
export async function openUploads({ api, store, link, lifetime }: Context, media: Media): Promise<Uploads> {
  const waiting = new Set((await store.entries.all('upload')).keys());
  const changed = new Subject<void>();
  /** Asked for since their upload began, which the server may have lost by now. */
  const askedAgain = new Set<MediaKey>();

  /** The capture queue uploads these itself, until their capture fails. */
  function isCapturePhoto(key: MediaKey): boolean {
    const capture = store.captures.summaries.get(folderOf(key));
    return key.includes(`/${PHOTO_PREFIX}`) && capture?.shown === true && capture.status !== 'failed';
  }

  const chore = new Chore(lifetime, async () => {
    if (waiting.size === 0) return;
    const isUsed = usedIn(store);
    const errors: unknown[] = [];
    for (const key of [...waiting]) {
      if (link.value !== 'connected' || lifetime.closed) return;
      try {
        askedAgain.delete(key);
        if (isUsed(key)) await offerFile(media, key);
        if (askedAgain.has(key)) continue;
        waiting.delete(key);
        await store.entries.set('upload', key, undefined);
        changed.next();
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  });

  async function enqueue(keys: readonly MediaKey[]): Promise<void> {
    const added = keys.filter((key) => !isCapturePhoto(key));
    if (added.length === 0) return;
    for (const key of added) askedAgain.add(key);
    await store.entries.setEach('upload', added, true);
    for (const key of added) waiting.add(key);
    changed.next();
    void chore.run();
  }

  /** The answer to a push tells only the phone that pushed, while another may hold the only copy. */
  const search = new Chore(lifetime, async () => {
    let present: Set<MediaKey> | undefined;
    for (let after = ''; link.value === 'connected';) {
      const { keys } = await api.missingFiles({ query: { after } });
      if (keys.length === 0) return;
      present ??= new Set(await media.list());
      await enqueue(keys.filter((key) => present!.has(key) && !waiting.has(key)));
      after = keys.at(-1)!;
    }
  });

  return {
    waiting,
    changed,
    enqueue,
    async run() {
      await chore.run();
      await search.run();
      await chore.ended();
    },
  };
}
