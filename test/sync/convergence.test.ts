import { foldProgress, MAX_PULL, mediaKeysOf } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { notebookOf, syncAll } from './support/actions.ts';
import type { Phone } from './support/phone.ts';
import { connect, finishCaptures, Ledger, markOf, reviewsOn, STEPS } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 6);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const world = createWorld();

const names = [
  ...Object.keys(STEPS),
  'edit',
  'edit',
  'scan',
  'scan',
  'typeOnDraft',
  'typeOnDraft',
  'saveDraft',
  'backUpOrRestore',
];
const step = fc.tuple(fc.nat(2), fc.constantFrom(...names), fc.nat(9999));

async function expectConverged(phones: Phone[]) {
  const [notebook, ...others] = await Promise.all(phones.map(notebookOf));
  for (const other of others) expect(other).toEqual(notebook);
  for (const { data } of phones) expect(data.sync.status.value.unsent).toBe(0);
  const alive = new Map(notebook!.questions.map(({ question }) => [question.id, question]));
  const { documents } = await phones[0]!.data.api.pullQuestions({ query: { after: 0, limit: MAX_PULL } });
  expect(new Map(documents.filter(({ deleted }) => !deleted).map((each) => [each.id, each]))).toEqual(alive);
}

async function expectNothingLost(phones: Phone[], ledger: Ledger): Promise<void> {
  const { questions, papers } = await notebookOf(phones[0]!);
  const all = [...questions.map(({ question }) => question), ...papers, ...papers.flatMap(({ pages }) => pages)];
  const records = new Map(all.map((record) => [record.id, record]));
  const { created, deleted, maybeDeleted } = ledger;
  for (const id of deleted) expect(records.has(id) && !maybeDeleted.has(id), 'a deleted question returned').toBe(false);
  for (const id of created) expect(records.has(id) || deleted.has(id), 'a question was lost').toBe(true);
  for (const { question, attempts } of questions) {
    const made = [...ledger.attempts].filter(([, questionId]) => questionId === question.id).map(([id]) => id);
    expect(attempts.map(({ id }) => id)).toEqual(expect.arrayContaining(made));
    expect(question).toMatchObject(foldProgress(question.createdOn, attempts));
  }
  for (const [name, { written, standing }] of ledger.fields) {
    const [id, field] = name.split(' ');
    if (deleted.has(id)) continue;
    const mark = markOf(records.get(id)[field]);
    const isFromItsDraft = ledger.drafted.get(mark)?.includes(records.get(id).captureId);
    if (!isFromItsDraft) expect(ledger.clocksWereWrong ? written : standing, field).toContain(mark);
  }

  const reviews = (await Promise.all(phones.map(reviewsOn))).flat();
  const mayBeSpent = (scan: string[]) => [...deleted].some((id) => scan.includes(ledger.captureOf.get(id)!));
  const shown = [...reviews.map(({ capture }) => capture.id), ...records.keys()];
  const notes = reviews.flatMap(({ reviewed }) => reviewed.map(({ edit }) => edit.note));
  for (const scan of ledger.scans)
    expect(scan.some((id) => shown.includes(id)) || mayBeSpent(scan), 'a scan was lost').toBe(true);
  for (const [note, { draftId, scan }] of ledger.unsaved) {
    if (notes.includes(note) || all.some((record) => record.note === note)) continue;
    // A draft of a whole photo passes its note to the one question found there, whose id the ledger never sees.
    const heirs = records.has(draftId)
      ? [draftId]
      : [...created, ...deleted].filter((id) => scan.includes(ledger.captureOf.get(id)!));
    const rivals = [...ledger.unsaved].filter(
      ([other, each]) => other !== note && each.scan === scan && all.some((record) => record.note === other),
    );
    expect(
      rivals.length > 0 || heirs.some((id) => deleted.has(id) || ledger.fields.has(`${id} note`)),
      `${note} was lost`,
    ).toBe(true);
  }

  const stored = await world.api.core.db
    .selectFrom('media')
    .select('key')
    .where('userId', '=', ledger.userId)
    .execute();
  const lacking = mediaKeysOf(all).filter((key) => !stored.some((file) => file.key === key));
  // A restore takes with it the pictures that no phone had fetched yet.
  expect(lacking.filter((key) => !ledger.wasRestored || phones.some(({ keys }) => keys.includes(key)))).toEqual([]);
}

test('three phones converge, and nothing entered is lost unless its user removed or overwrote it', {
  timeout: 120_000 + SCHEDULES * 20_000,
}, async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 50, size: 'max' }), async (steps) => {
    const userId = await world.user();
    const phones = await Promise.all([world.phone(userId), world.phone(userId), world.phone(userId, 'dexie')]);
    const ledger = new Ledger(world, userId);
    await STEPS.create(phones[1], ledger);
    for (const [on, name, choice] of steps) await STEPS[name](phones[on], ledger, choice, phones);

    for (const phone of phones.map(connect)) await finishCaptures(phone);
    // A capture that its user has replaced shows nowhere, and may still be read for a saved question.
    await vi.waitFor(() => syncAll(...phones).then(() => expectConverged(phones)), { timeout: 20_000 });
    await expectNothingLost(phones, ledger);
  });
  await fc.assert(property.afterEach(world.stopPhones), {
    seed: SEED,
    numRuns: SCHEDULES,
    endOnFailure: true,
    unbiased: true,
  });
});
