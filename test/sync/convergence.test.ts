import { randomUUID } from 'node:crypto';
import { DAY_MS, foldProgress, MAX_PULL } from '@notebook/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addQuestion, notebookOf, redo, syncAll } from './support/actions.ts';
import type { Fault, Phone } from './support/phone.ts';
import { createWorld } from './support/world.ts';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 8);
const SEED = Number(process.env.SYNC_SEED ?? 1);

const world = createWorld();

/** What the users were told had happened. */
interface Promised {
  created: Set<string>;
  deleted: Set<string>;
  attempts: Map<string, string>;
  notes: Map<string, string[]>;
}

type Action = (phone: Phone, promised: Promised, choice: number, questionId: string | undefined) => unknown;

const FAULTS: Fault[] = [undefined, 'lose-reply', 'lose-request'];
const SKEWS_MS = [-DAY_MS, -3_600_000, -2000, 0, 2000, 3_600_000, DAY_MS, 400 * DAY_MS];

const actions = {
  create: async (phone, { created }) => created.add((await addQuestion(phone)).id),

  async edit(phone, { notes }, choice, id) {
    if (!id) return;
    await phone.data.questions.edit(id, { note: `note ${choice}` });
    notes.set(id, [...(notes.get(id) ?? []), `note ${choice}`]);
  },

  async redo(phone, { attempts }, choice, id) {
    const attemptId = randomUUID();
    if (id && (await redo(phone, id, choice % 3 > 0, attemptId))) attempts.set(attemptId, id);
  },

  async delete(phone, { deleted }, choice, id) {
    if (!id) return;
    const undo = await phone.data.questions.remove([id]);
    if (choice % 5 < 2) await undo();
    else deleted.add(id);
  },

  sync: (phone) => phone.data.sync.now({ endUndo: true }),
  network: (phone, _, choice) => phone.setOnline(choice % 2 === 0),
  restart: (phone) => phone.restart(),

  skew(phone, _, choice) {
    phone.skewMs = SKEWS_MS[choice % SKEWS_MS.length]!;
  },

  /** The digits of `choice` in base 3 say what becomes of the next requests. */
  loseMessages(phone, _, choice) {
    const faults = [...choice.toString(3)].map((digit) => FAULTS[Number(digit)]);
    phone.fault = (request) => (request.startsWith('POST') || choice % 2 === 0 ? faults.pop() : undefined);
  },

  /** Kills the app in the middle of a sync. */
  async kill(phone, _, choice) {
    phone.writesLeft = choice % 4;
    await phone.data.sync.now({ endUndo: true });
    await phone.restart();
  },
} satisfies Record<string, Action>;

type Name = keyof typeof actions;
const names = [...Object.keys(actions), 'edit', 'edit', 'redo', 'redo', 'sync'] as Name[];
const step = fc.record(
  { on: fc.nat(2), name: fc.constantFrom(...names), choice: fc.nat(9999) },
  { noNullPrototype: true },
);

async function expectConverged(phones: Phone[], promised: Promised): Promise<void> {
  const [notebook, ...others] = await Promise.all(phones.map(notebookOf));
  for (const other of others) expect(other).toEqual(notebook);
  for (const { data } of phones) expect(data.sync.status.value.unsent).toBe(0);

  const alive = new Map(notebook!.questions.map((each) => [each.question.id, each]));
  const { documents } = await phones[0]!.data.api.pullQuestions({ query: { after: 0, limit: MAX_PULL } });
  const onServer = documents.filter(({ deleted }) => !deleted);
  expect(onServer.map(({ id }) => alive.get(id)?.question)).toEqual(onServer);
  expect(onServer).toHaveLength(alive.size);

  for (const id of promised.deleted) expect(alive.has(id), 'a deleted question returned').toBe(false);
  for (const id of promised.created)
    expect(alive.has(id) || promised.deleted.has(id), 'a question was lost').toBe(true);
  for (const { question, attempts } of alive.values()) {
    const made = [...promised.attempts].filter(([, questionId]) => questionId === question.id).map(([id]) => id);
    expect(attempts.map(({ id }) => id).sort()).toEqual(made.sort());
    expect(question).toMatchObject(foldProgress(question.createdOn, attempts));
    expect(promised.notes.get(question.id) ?? ['']).toContain(question.note);
  }
}

test('three phones converge, with no attempt lost and nothing deleted returning', {
  timeout: 120_000 + SCHEDULES * 20_000,
}, async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 60, size: 'max' }), async (steps) => {
    const userId = await world.user();
    const phones = await Promise.all([world.phone(userId), world.phone(userId), world.phone(userId, 'dexie')]);
    const promised: Promised = { created: new Set(), deleted: new Set(), attempts: new Map(), notes: new Map() };
    for (const phone of phones.slice(1)) await actions.create(phone, promised);
    await syncAll(...phones);

    for (const { on, name, choice } of steps) {
      const phone = phones[on]!;
      const all = phone.data.questions.all.value;
      await (actions[name] as Action)(phone, promised, choice, all[choice % all.length]?.id);
    }

    for (const phone of phones) {
      phone.fault = () => undefined;
      phone.setOnline(true);
    }
    await syncAll(...phones);
    await expectConverged(phones, promised);
  });
  await fc.assert(property.afterEach(world.stopPhones), { seed: SEED, numRuns: SCHEDULES, endOnFailure: true });
});
