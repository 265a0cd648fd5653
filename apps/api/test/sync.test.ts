import { randomUUID } from 'node:crypto';
import {
  type BrushStroke,
  cornersOf,
  DAY_MS,
  dayIn,
  MAX,
  type PaperPage,
  type Question,
  questionRules,
  stamp,
  toInstant,
  turnPlace,
  WHOLE_FRAME,
} from '@notebook/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { makePremium } from '../dev/accounts.ts';
import { merge, type Version } from '../src/modules/sync/last-write-wins.ts';
import { aKey, anAttempt, aPaper, aQuestion, minute } from './support/records.ts';
import { EVERYTHING, PATIENTLY, useTestApi } from './support/test-api.ts';

const api = await useTestApi();

async function newPhone(options?: { premium: boolean }) {
  const user = await api.newUser(options);
  return {
    ...user,
    push: <Pushed extends { id: string }>(...documents: Pushed[]) =>
      user.call('pushQuestions', { body: { documents, stamped: true } }),
    pushWhole: (...documents: { id: string }[]) => user.call('pushQuestions', { body: { documents } }),
    redo: (...documents: { id: string }[]) => user.call('pushAttempts', { body: { documents } }),
    questions: async () => (await user.call('pullQuestions', EVERYTHING)).documents,
    attempts: async () => (await user.call('pullAttempts', EVERYTHING)).documents,
    revision: async (after = 0, waitSeconds = 0) =>
      (await user.call('awaitChange', { query: { after, waitSeconds } })).revision,
  };
}

function edit(question: Question, fields: Partial<Question>, updatedAt: string): Question {
  return stamp({ ...question, ...fields, updatedAt }, Object.keys(fields), updatedAt);
}

describe('pushing', () => {
  test('a record comes back as it was pushed, and a repeated push changes nothing', async () => {
    const phone = await newPhone();
    const strokes: BrushStroke[] = [{ tool: 'erase', radius: 0.01, points: [{ x: 0.1, y: 1 / 3 }] }];
    const question = aQuestion({
      note: `'); drop table questions; -- \\frac{1}{2} "𠮷" $1`,
      strokes,
      editedFields: ['text'],
    });
    await phone.push(question);
    const revision = await phone.revision();
    expect(await phone.push(question)).toMatchObject({ conflicts: [], refused: [] });
    expect([await phone.questions(), await phone.revision()]).toEqual([[question], revision]);
  });

  test('the last write wins field by field, and each phone is told the outcome', async () => {
    const phone = await newPhone();
    const question = aQuestion();
    await phone.push({ ...edit(question, { correctAnswer: '63', note: 'earlier' }, minute(1)), answerSource: 'user' });
    const { conflicts } = await phone.push(edit(question, { errorType: 'careless', note: 'later' }, minute(2)));
    expect(conflicts).toMatchObject([
      { correctAnswer: '63', answerSource: 'user', errorType: 'careless', note: 'later' },
    ]);
    expect(await phone.questions()).toEqual(conflicts);
  });

  test('the same edits and deletions end the same way in any order', () => {
    const base = aQuestion();
    const change = fc.record({
      fields: fc.dictionary(fc.constantFrom('note', 'text', 'myAnswer'), fc.constantFrom('a', 'b', '')),
      draftRevision: fc.nat(2),
      deleted: fc.nat(9).map((roll) => roll === 0),
    });
    function settle(versions: Question[]) {
      let stored: Version<Question> | undefined;
      for (const version of versions) stored = merge(questionRules, stored, version, Date.now());
      return stored!.document.deleted || stored!.document;
    }
    const orders = fc
      .array(change, { minLength: 1, maxLength: 6 })
      .map((all) => all.map(({ fields, ...rest }, at) => edit({ ...base, ...rest }, fields, minute(at))))
      .chain((edits) => fc.tuple(fc.constant(edits), fc.shuffledSubarray(edits, { minLength: edits.length })));
    const property = fc.property(orders, ([edits, shuffled]) => {
      expect(settle([...shuffled, ...edits.slice(1)])).toEqual(settle(edits));
      expect(settle(edits) === true).toBe(edits.some(({ deleted }) => deleted));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('strokes drawn on the photo move to the image that another phone took in', async () => {
    const phone = await newPhone();
    const size = { width: 400, height: 400 };
    const cut = aQuestion({ draftRevision: 0, imageSize: size, place: WHOLE_FRAME });
    const place = turnPlace(cornersOf({ x: 0, y: 0, width: 0.5, height: 0.5 }), 90);
    await phone.push({ ...cut, draftRevision: 1, place });
    await phone.push(
      edit(cut, { strokes: [{ tool: 'erase', radius: 0.01, points: [{ x: 0.125, y: 0 }] }] }, minute(1)),
    );
    expect(await phone.questions()).toMatchObject([
      { place, strokes: [{ radius: 0.02, points: [{ x: 1, y: 0.25 }] }] },
    ]);
  });

  test('a first-release phone, which stamps no field, keeps its edits and takes nothing from the others', async () => {
    const phone = await newPhone();
    const question = aQuestion({ place: WHOLE_FRAME });
    const { place: _place, editedAt: _editedAt, ...whole } = question;
    await phone.push(edit(question, { myAnswer: '53' }, minute(1)));
    for (const [at, note] of ['first', 'second'].entries()) {
      await phone.pushWhole({ ...whole, note, updatedAt: minute(2 + at) } as Question);
    }
    await phone.push(edit(question, { difficulty: 3 }, minute(9)));
    expect(await phone.questions()).toMatchObject([
      { myAnswer: '53', note: 'second', difficulty: 3, place: WHOLE_FRAME },
    ]);
  });

  test('a clock a day fast gains no lead, even when its push is repeated', async () => {
    const phone = await newPhone();
    const fast = edit(aQuestion(), { note: 'fast' }, toInstant(api.clock.now() + DAY_MS));
    const [clamped] = (await phone.push(fast)).conflicts;
    expect(Date.parse(clamped!.updatedAt)).toBeLessThanOrEqual(api.clock.now());

    api.clock.advance(60_000);
    const honest = edit(fast, { note: 'honest' }, toInstant(api.clock.now()));
    await phone.push(honest);
    expect((await phone.push(fast)).conflicts).toEqual([honest]);
  });

  test('a delete stays a delete, keeps no text and takes the attempts with it', async () => {
    const phone = await newPhone();
    const question = aQuestion({ note: 'private', updatedAt: minute(5) });
    await phone.push(question);
    await phone.redo(anAttempt(question.id));
    expect((await phone.push({ ...question, deleted: true, updatedAt: minute(1) })).conflicts).toEqual([]);

    const { conflicts } = await phone.push({ ...question, updatedAt: minute(9) });
    expect(conflicts).toMatchObject([{ deleted: true, text: '', note: '' }]);
    await phone.redo(anAttempt(question.id));
    expect([await phone.questions(), await phone.attempts()]).toEqual([conflicts, []]);
  });

  test('a bad document is refused, and an odd one stored, without harm to its batch', async () => {
    const phone = await newPhone();
    const bad = [
      aQuestion({ note: 'a\0b' }),
      aQuestion({ text: 'x'.repeat(MAX.textLength + 1) }),
      aQuestion({ originalImageKey: '../someone-else/photo.jpg' }),
    ];
    const odd = [
      aQuestion({ note: 'half a pair \ud83d' }),
      aQuestion({
        createdOn: '0000-01-01',
        createdAt: '0000-01-01T00:00:00.000Z',
        updatedAt: '0000-01-01T00:00:00.000Z',
      }),
      aQuestion({
        createdOn: '9999-12-31',
        updatedAt: '9999-12-31T23:59:59.999Z',
        streak: 2 ** 40,
        textHeightPx: 1e308,
      }),
    ];
    const { refused } = await phone.push(...bad, ...odd, odd[0]!);
    expect(refused).toEqual(bad.map(({ id }) => ({ id, code: 'invalid-request' })));
    await phone.redo(
      anAttempt(odd[1]!.id, { answeredOn: '0000-01-01' }),
      anAttempt(odd[2]!.id, { answeredOn: '9999-12-31' }),
    );
    expect((await phone.questions()).map(({ id }) => id)).toEqual(odd.map(({ id }) => id));
  });
});

describe('attempts', () => {
  test('progress is folded from attempts that come in any order, and no edit undoes it', async () => {
    const phone = await newPhone();
    const question = aQuestion();
    const [first, second, third] = [1, 2, 3].map((at) => anAttempt(question.id, { answeredAt: minute(at) }));
    await phone.redo(third!);
    await phone.push(question);
    expect(await phone.questions()).toMatchObject([{ mastery: 'learning', streak: 1, nextDue: '2025-03-02' }]);
    await phone.redo(second!, first!, third!, first!);
    expect((await phone.push({ ...question, note: 'edited elsewhere', updatedAt: minute(9) })).conflicts).toEqual([]);
    expect(await phone.questions()).toMatchObject([
      { note: 'edited elsewhere', mastery: 'mastered', streak: 3, nextDue: '2025-03-08' },
    ]);
  });

  test('an attempt that came before its question is pulled again with it, and not after an edit', async () => {
    const phone = await newPhone();
    const question = aQuestion();
    const attempt = anAttempt(question.id);
    await phone.redo(attempt);
    async function pulledAfter(pushed: Question) {
      const after = await phone.revision();
      await phone.push(pushed);
      return (await phone.call('pullAttempts', { query: { after, limit: 9 } })).documents;
    }
    expect(await pulledAfter(question)).toEqual([attempt]);
    expect(await pulledAfter({ ...question, note: 'edited', updatedAt: minute(9) })).toEqual([]);
  });

  test('an attempt cannot be changed', async () => {
    const phone = await newPhone();
    const attempt = anAttempt(aQuestion().id);
    expect((await phone.redo(attempt)).conflicts).toEqual([]);
    expect((await phone.redo(attempt)).conflicts).toEqual([]);
    const changed = { ...attempt, correct: false };
    expect((await phone.redo(changed)).conflicts).toEqual([attempt]);
  });

  test('attempts from a fast clock count today, in the order in which they were made', async () => {
    const phone = await newPhone();
    const question = aQuestion();
    await phone.push(question);
    const aheadMs = api.clock.now() + 2 * DAY_MS;
    const answeredOn = dayIn('Asia/Shanghai', aheadMs);
    const attempts = [false, false, false, true, true].map((correct, index) =>
      anAttempt(question.id, { correct, answeredOn, answeredAt: toInstant(aheadMs + index) }),
    );
    const { conflicts } = await phone.redo(...attempts);
    expect(conflicts.filter((attempt) => attempt.answeredOn < answeredOn)).toHaveLength(5);
    expect(await phone.questions()).toMatchObject([{ streak: 2 }]);
  });
});

describe('free limits', () => {
  const many = (count: number) => Array.from({ length: count }, () => aQuestion());

  test('simultaneous pushes store exactly 100 questions, and a deletion makes room', async () => {
    const phone = await newPhone();
    const replies = await Promise.all([1, 2, 3].map(() => phone.push(...many(40))));
    expect(replies.flatMap(({ refused }) => refused.map(({ code }) => code))).toEqual(
      Array(20).fill('limit-questions'),
    );
    const [first, ...others] = await phone.questions();
    expect(others).toHaveLength(99);
    expect((await phone.push(...many(2), { ...first!, deleted: true })).refused).toHaveLength(1);
  });

  test('papers made while premium stay, and can still be edited', async () => {
    const phone = await newPhone({ premium: true });
    const push = (...documents: { id: string }[]) => phone.call('pushPapers', { body: { documents, stamped: true } });
    const papers = [aPaper(), aPaper(), aPaper(), aPaper()];
    await push(...papers);
    await makePremium(api.core, phone.userId, 0);
    const [renamed, extra] = [
      stamp({ ...papers[0]!, title: '期末', updatedAt: minute(1) }, ['title'], minute(1)),
      aPaper(),
    ];
    expect((await push(renamed, extra)).refused).toEqual([{ id: extra.id, code: 'limit-papers' }]);
    expect((await phone.call('pullPapers', EVERYTHING)).documents).toEqual([...papers.slice(1), renamed]);
  });
});

describe("a paper's pages", () => {
  const newPage = (): PaperPage => ({
    id: randomUUID(),
    captureId: randomUUID(),
    pageKey: aKey(),
    restoredPageKey: null,
    thumbnailKey: aKey(),
    size: { width: 600, height: 800 },
    gutter: null,
    place: null,
    editedAt: {},
    rotation: 0,
    split: false,
    strokes: [],
  });

  test.each(['012', '021', '102', '120', '201', '210'])('go only when removed, pushed in order %s', async (order) => {
    const phone = await newPhone();
    const [kept, removed, added] = [newPage(), newPage(), newPage()];
    const paper = aPaper({ pages: [kept, removed] });
    const versions = [
      { ...paper, pages: [kept, removed, added], updatedAt: minute(1) },
      { ...paper, pages: [kept], removedPageIds: [removed.id], updatedAt: minute(2) },
      { ...paper, title: '期末', pdfKey: aKey('pdf'), updatedAt: minute(3) },
    ];
    for (const at of order.repeat(2)) await phone.call('pushPapers', { body: { documents: [versions[Number(at)]!] } });
    expect((await phone.call('pullPapers', EVERYTHING)).documents).toMatchObject([
      { title: '期末', pages: [kept, added], pdfKey: null },
    ]);
  });

  test('are never cut to fit: the push that would make too many is refused', async () => {
    const phone = await newPhone();
    const full = aPaper({ pages: Array.from({ length: MAX.pages }, newPage) });
    const documents = [full, { ...full, pages: [newPage()], updatedAt: minute(1) }];
    const { refused } = await phone.call('pushPapers', { body: { documents, stamped: true } });
    expect(refused).toEqual([{ id: full.id, code: 'too-large' }]);
    expect((await phone.call('pullPapers', EVERYTHING)).documents).toEqual([full]);
  });
});

describe('pulling', () => {
  test('a phone that pulls in pages while others write misses nothing', async () => {
    const phone = await newPhone();
    const written = Array.from({ length: 60 }, () => aQuestion());
    let isWriting = true;
    const writers = Promise.all(written.map((question) => phone.push(question))).finally(() => {
      isWriting = false;
    });
    const pulled: string[] = [];
    for (let after = 0, isLast = false; !isLast;) {
      const wasWriting = isWriting;
      const { documents, revision } = await phone.call('pullQuestions', { query: { after, limit: 7 } });
      pulled.push(...documents.map(({ id }) => id));
      after = revision;
      isLast = !wasWriting && documents.length < 7;
    }
    await writers;
    expect(pulled.sort()).toEqual(written.map(({ id }) => id).sort());
  });

  test('a phone is told which collections it needs to pull', async () => {
    const phone = await newPhone();
    const question = aQuestion();
    await phone.push(question);
    await phone.redo(anAttempt(question.id));
    const changedAfter = async (after: number) =>
      (await phone.call('awaitChange', { query: { after, waitSeconds: 0 } })).changed;
    expect(await Promise.all([0, 1, 2].map(changedAfter))).toEqual([['questions', 'attempts'], ['attempts'], []]);
  });

  test('a page too heavy to hold in memory still comes whole', async () => {
    const phone = await newPhone();
    const stroke: BrushStroke = { tool: 'erase', radius: 0.01, points: Array(500).fill({ x: 1 / 3, y: 1 / 7 }) };
    const heavy = Array.from({ length: 5 }, (_, index) =>
      aQuestion({ strokes: Array(index < 2 ? 90 : 1).fill(stroke) }),
    );
    await phone.push(...heavy);
    for (const limit of [4, 9]) {
      const { documents, revision } = await phone.call('pullQuestions', { query: { after: 0, limit } });
      expect(documents.map(({ id, strokes }) => [id, strokes.length])).toEqual(
        heavy.slice(0, limit).map(({ id, strokes }) => [id, strokes.length]),
      );
      expect([revision, Object.keys(documents[3]!).sort()]).toEqual([documents.length, Object.keys(heavy[3]!).sort()]);
    }
  });

  test("a waiting phone hears of its own account's write, also after the database connection was lost", async () => {
    const [phone, other] = [await newPhone(), await newPhone()];
    const listeners = sql`from pg_stat_activity where datname = current_database() and query ~ '^(listen account|select$)'`;
    for (const after of [0, 1]) {
      await expect
        .poll(async () => (await sql`select ${listeners}`.execute(api.core.db)).rows, PATIENTLY)
        .toHaveLength(1);
      const waiting = phone.revision(after, 25);
      const outwaited = other.revision(99, 20).then(() => 'never woken');
      await other.push(aQuestion());
      expect(await phone.revision(after, 0.05)).toBe(after);
      if (after === 1) await sql`select pg_terminate_backend(pid) ${listeners}`.execute(api.core.db);
      await phone.push(aQuestion());
      expect(await Promise.race([waiting, outwaited])).toBe(after + 1);
    }
  });
});

test("a redo counts after one that was stored while the server's clock was weeks ahead", async () => {
  const user = await api.newUser();
  const question = aQuestion();
  await user.call('pushQuestions', { body: { documents: [question] } });
  for (const [days, correct] of [
    [20, true],
    [-20, false],
  ] as const) {
    api.clock.advance(days * DAY_MS);
    const answeredAt = new Date(api.clock.now()).toISOString();
    await user.call('pushAttempts', { body: { documents: [anAttempt(question.id, { answeredAt, correct })] } });
  }
  expect((await user.call('pullQuestions', EVERYTHING)).documents).toMatchObject([{ streak: 0 }]);
});
