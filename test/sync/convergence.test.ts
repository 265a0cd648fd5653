import { capturesAwaitedBy, foldProgress, MAX_PULL, mediaKeysOf, nextId, pictureIdsIn } from '@notebook/domain';
import fc from 'fast-check';
import { firstValueFrom } from 'rxjs';
import { expect, onTestFailed, test, vi } from 'vitest';
import { notebookOf, syncAll } from './support/actions.ts';
import type { Phone } from './support/phone.ts';
import { connect, finishCaptures, Ledger, markOf, reviewsOn, STEPS } from './support/schedule.ts';
import { createWorld } from './support/world.ts';

const { SYNC_SCHEDULES = 6, SYNC_SEED = 1 } = process.env;
const SEEDS = Array.from({ length: Number(SYNC_SCHEDULES) }, (_, index) => Number(SYNC_SEED) + index);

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

async function expectConverged(phones: Phone[], { deletedKeys, deletedPictures }: Ledger) {
  const [notebook, ...others] = await Promise.all(phones.map(notebookOf));
  for (const other of others) expect(other).toEqual(notebook);
  for (const { data } of phones) expect(data.sync.status.value.unsent).toBe(0);
  const alive = new Map(notebook!.questions.map(({ question }) => [question.id, question]));
  const { documents } = await phones[0]!.data.api.pullQuestions({ query: { after: 0, limit: MAX_PULL } });
  expect(new Map(documents.filter(({ deleted }) => !deleted).map((each) => [each.id, each]))).toEqual(alive);
  const pieces = [...alive.values()].flatMap((question) => question.pieces);
  for (const piece of pieces.filter((each) => capturesAwaitedBy([each]).length > 0)) {
    // Deleting a picture calls off its reading. Where another phone's work keeps it, the app offers to read it again.
    const wasDeleted = deletedPictures.includes(piece.id) || deletedKeys.has(piece.originalImageKey);
    const isOffered = await firstValueFrom(phones[0]!.data.captures.observeStranded(piece.captureId!));
    expect(wasDeleted && isOffered, `piece ${piece.id} is unread`).toBe(true);
  }
}

async function expectNothingLost(phones: Phone[], ledger: Ledger): Promise<void> {
  const { questions, papers } = await notebookOf(phones[0]!);
  const all = [...questions.map(({ question }) => question), ...papers, ...papers.flatMap(({ pages }) => pages)];
  const records = new Map(all.map((record) => [record.id, record]));
  const { created, deleted, maybeDeleted, isAfter } = ledger;
  for (const id of deleted) expect(records.has(id) && !maybeDeleted.has(id), 'a deleted question returned').toBe(false);
  for (const id of created) expect(records.has(id) || deleted.has(id), 'a question was lost').toBe(true);
  for (const { question, attempts } of questions) {
    const made = [...ledger.attempts].filter(([, questionId]) => questionId === question.id).map(([id]) => id);
    expect(attempts.map(({ id }) => id)).toEqual(expect.arrayContaining(made));
    expect(question).toMatchObject(foldProgress(question.createdOn, attempts));
  }
  for (const [name, { written, standing, last }] of ledger.fields) {
    const [id, field] = name.split(' ');
    if (deleted.has(id)) continue;
    const typedLater = [...ledger.drafted]
      .filter(([mark, { scan }]) => scan.includes(records.get(id).captureId) && isAfter(mark, last))
      .map(([mark]) => mark);
    const allowed = [...(ledger.clocksWereWrong ? written : standing), ...typedLater];
    expect(allowed, field).toContain(markOf(records.get(id)[field]));
  }

  const reviews = (await Promise.all(phones.map(reviewsOn))).flat();
  const deletedFrom = (scan: string[]) => [...deleted].filter((id) => scan.includes(ledger.captureOf.get(id)!));
  const shown = [...reviews.map(({ capture }) => capture.id), ...records.keys()];
  for (const scan of ledger.scans)
    expect(scan.some((id) => shown.includes(id)) || deletedFrom(scan).length > 0, 'a scan was lost').toBe(true);
  const holders = [...all, ...reviews.flatMap(({ reviewed }) => reviewed.map(({ edit }) => edit))];
  for (const [mark, { field, draftId, scan, retyped }] of ledger.drafted) {
    if (retyped || holders.some((holder) => markOf(holder[field]) === mark)) continue;
    // A replaced draft passes its work to the one in its place, whose id the ledger never sees.
    const heirs =
      records.has(draftId) && !deleted.has(draftId)
        ? [draftId]
        : [...deletedFrom(scan), ...all.filter(({ captureId }) => scan.includes(captureId)).map(({ id }) => id)];
    const lastWrite = (id: string) =>
      Math.max(ledger.fields.get(`${id} ${field}`)?.last ?? 0, markOf(records.get(id)[field]));
    const isExcused = (id: string) => deleted.has(id) || (lastWrite(id) > 0 && isAfter(lastWrite(id), mark));
    expect(heirs.some(isExcused), `${field} ${mark} was lost`).toBe(true);
  }

  const { addedPictures, removedPictures } = ledger;
  for (const name of addedPictures) {
    const [id, pictureId] = name.split(' ');
    const wasRemoved = removedPictures.includes(name);
    // Of one that was added twice and removed, the ledger cannot tell which user had seen what.
    if (deleted.has(id) || (wasRemoved && addedPictures.filter((each) => each === name).length > 1)) continue;
    expect(pictureIdsIn(records.get(id)).includes(pictureId), `picture ${name}`).toBe(!wasRemoved);
  }
  const pictures = [
    ...holders.flatMap((each) => pictureIdsIn(each)),
    ...removedPictures.map((name) => name.split(' ')[1]),
  ];
  for (const name of addedPictures)
    expect([...pictures, ...ledger.deletedPictures], 'an added picture was lost').toContain(name.split(' ')[1]);
  for (const [id, scan] of ledger.draftedPictures)
    expect(pictures.includes(id) || deletedFrom(scan).length > 0, "a draft's picture was lost").toBe(true);

  const stored = await world.api.core.db
    .selectFrom('media')
    .select('key')
    .where('userId', '=', ledger.userId)
    .where('bytes', 'is not', null)
    .execute();
  // A deleted question comes back with only the pictures that its archive has.
  const broughtBack = [...deleted].map(nextId);
  const needed = all.flatMap((record) =>
    mediaKeysOf(record).filter((key) => !(broughtBack.includes(record.id) && ledger.unarchived.has(key))),
  );
  const lacking = needed.filter((key) => !stored.some((file) => file.key === key));
  // A restore takes with it the pictures that no phone had fetched yet. So does a delete, though another phone joined them.
  const mayBeGone = (key: string) => ledger.wasRestored || ledger.deletedKeys.has(key);
  const lost = lacking.filter((key) => !mayBeGone(key) || phones.some(({ keys }) => keys.includes(key)));
  expect(lost, `the server lacks ${lost}`).toEqual([]);
}

test.each(SEEDS)(
  'three phones converge, and lose nothing that no user removed or overwrote: schedule %i',
  async (seed) => {
    const [steps] = fc.sample(fc.array(step, { minLength: 1, maxLength: 50, size: 'max' }), {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    onTestFailed(() => console.info(steps.join('\n')));
    const userId = await world.user();
    const phones = await Promise.all([world.phone(userId), world.phone(userId), world.phone(userId, 'dexie')]);
    const ledger = new Ledger(world, userId);
    await STEPS.create(phones[1], ledger);
    for (const [on, name, choice] of steps) await STEPS[name](phones[on], ledger, choice, phones);

    for (const phone of phones.map(connect)) await finishCaptures(phone);
    // A capture that its user has replaced shows nowhere, and may still be read for a saved question.
    await vi.waitFor(() => syncAll(...phones).then(() => expectConverged(phones, ledger)), { timeout: 20_000 });
    await expectNothingLost(phones, ledger);
  },
);
