import { randomUUID } from 'node:crypto';
import { mediaKeysOf, WHOLE_FRAME } from '@notebook/domain';
import { expect, test } from 'vitest';
import { sweepMedia } from '../../apps/api/src/modules/media/sweep.ts';
import { gradeKey } from '../../apps/mobile/src/data/captures/results.ts';
import { joinSaved } from '../../apps/mobile/src/features/notebook/join-saved.ts';
import { asPiece } from '../../apps/mobile/src/features/question/pieces.ts';
import {
  addQuestion,
  draftsOf,
  eventually,
  first,
  reaches,
  reviewOn,
  scan,
  syncAll,
  typeOnDraft,
} from './support/actions.ts';
import { createWorld } from './support/world.ts';

const world = createWorld();

test("an account's deletion clears its other phone, and the one that lost the reply", async () => {
  const userId = await world.user();
  const phones = [await world.phone(userId), await world.phone(userId)];
  await addQuestion(phones[1]!, 'private', { image: true });
  await syncAll(...phones);
  phones[0]!.fault = (request) => (request.startsWith('DELETE') ? 'lose-reply' : undefined);

  await phones[0]!.data.session.deleteAccount();

  for (const phone of phones) {
    await first(phone.data.session.state, (state) => state === 'signed-out');
    await eventually(() => expect([phone.data.questions.all.value, phone.keys]).toEqual([[], []]));
    expect(phone.data.session.accountDeleted()).toBe(true);
  }
});

test.each(['an account', 'a guest'])('the capture of %s goes with its last question, files and all', async (who) => {
  const phone = await world.phone(who === 'a guest' ? undefined : await world.user());
  const { questions, captures, account } = phone.data;
  const capture = await scan(phone, 'mistake', { boxes: 2 });
  for (const draft of await draftsOf(phone, capture)) {
    expect(await first(captures.observeRecent(9))).toHaveLength(1);
    await questions.remove([(await questions.saveDraft(capture.id, draft)).id]);
    await syncAll(phone, phone);
  }
  await eventually(async () => expect([await first(captures.observeRecent(9)), phone.keys]).toEqual([[], []]));
  expect(account.standing.value.account?.storageBytes ?? 0).toBe(0);
  const files = world.api.core.db.selectFrom('media').select('key').where('key', 'like', `${capture.id}%`);
  await eventually(async () => expect(await files.execute()).toEqual([]));
});

test.each(['joined it', 'caught up', 'signed out'])(
  "a deleted question's picture waits for a phone that lacks the file, until that one has %s",
  async (then) => {
    const userId = await world.user();
    const [phone, other] = [await world.phone(userId), await world.phone(userId)];
    other.fault = (request) => (request.includes('/media/') ? 'lose-request' : undefined);
    const [head, rest] = [await addQuestion(phone), await addQuestion(phone, '(2)', { image: true })];
    await syncAll(phone, other);
    other.setOnline(false);
    if (then === 'joined it') await joinSaved(other.data.questions, head, rest, asPiece(rest));
    await phone.data.questions.remove([rest.id]);
    await syncAll(phone, phone);
    async function isStored(): Promise<boolean> {
      await sweepMedia(world.api.core);
      const files = world.api.core.db.selectFrom('media').select('key').where('key', '=', rest.originalImageKey);
      return (await files.execute()).length > 0;
    }
    expect([await isStored(), (await phone.data.api.account({})).storageBytes]).toEqual([true, 0]);

    if (then === 'signed out') other.fault = (request) => (request.includes('/auth/') ? undefined : 'lose-request');
    other.setOnline(true);
    await (then === 'signed out' ? other.data.session.signOut() : syncAll(other, other));

    await eventually(async () => expect(await isStored()).toBe(then === 'joined it'));
  },
);

test('a box that its review left out keeps a capture past its last question only if it was worked on', async () => {
  const userId = await world.user();
  const [phone, other] = [await world.phone(userId), await world.phone(userId)];
  const [worked, declined] = [await scan(phone, 'mistake', { boxes: 2 }), await scan(phone, 'mistake', { boxes: 2 })];
  const saved = [];
  for (const capture of [worked, declined]) {
    await reaches(phone, capture, 'done');
    saved.push(await phone.data.questions.saveDraft(capture.id, (await draftsOf(phone, capture))[0]!));
    await phone.data.captures.markReviewed(capture.id);
  }
  await typeOnDraft(phone, worked, 1, { note: 'typed' });
  const keys = mediaKeysOf([saved[1], await reaches(phone, declined, 'done')]);
  await syncAll(phone, other);

  await other.data.questions.remove(saved.map(({ id }) => id));
  await syncAll(other, phone);

  expect(await first(other.data.captures.observeRecent(9))).toMatchObject([{ id: worked.id, reviewed: false }]);
  expect(await reviewOn(phone, worked)).toMatchObject([{}, { edit: { note: 'typed' } }]);
  const files = world.api.core.db.selectFrom('media').select('key').where('key', 'in', keys);
  await eventually(async () => expect(await files.execute()).toEqual([]));
});

test('a finished review of boxes on a paper goes with that paper, though it added no question', async () => {
  const phone = await world.phone(await world.user());
  const { captures, papers } = phone.data;
  const { paperId, pages } = await reaches(phone, await scan(phone, 'paper'), 'done');
  await syncAll(phone);
  const photos = pages.map(({ pageKey, size }) => ({
    pageKey,
    size,
    crop: { corners: WHOLE_FRAME, rotation: 0 as const, boxes: [] },
  }));
  const boxed = await reaches(
    phone,
    await captures.submit({ id: randomUUID(), mode: 'mistake', language: 'zh', photos }),
    'done',
  );
  await captures.markReviewed(boxed.id);
  await papers.remove(paperId!);
  await syncAll(phone);
  expect(await first(captures.observeRecent(9))).toEqual([]);
});

test("a deleted homework's marks leave the phone", async () => {
  const phone = await world.phone(await world.user());
  const { id } = await reaches(phone, await scan(phone, 'homework'), 'done');
  const query = { queryKey: gradeKey(id), queryFn: () => phone.data.api.gradeResult({ params: { id } }), retry: false };
  await phone.data.queryClient.fetchQuery(query);
  phone.setOnline(false);
  await phone.data.captures.remove(id);
  await syncAll(phone);
  await phone.restart();
  await phone.data.queryClient.prefetchQuery(query);
  expect(phone.data.queryClient.getQueryData(query.queryKey)).toBeUndefined();
});
