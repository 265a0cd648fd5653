import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import {
  changePieces,
  DAY_MS,
  type Draft,
  MAX,
  mediaKeysOf,
  pictureIdsIn,
  type Question,
  type QuestionEdit,
  WHOLE_FRAME,
} from '@notebook/domain';
import { firstValueFrom } from 'rxjs';
import {
  type ReviewedDraft,
  reviewKey,
  reviewOf,
  withChange,
  withoutSaved,
} from '../../../apps/mobile/src/data/captures/review.ts';
import { idsOf } from '../../../apps/mobile/src/data/store/table.ts';
import { asPiece, draftOfPiece, joinedWith } from '../../../apps/mobile/src/features/question/pieces.ts';
import { shownOf } from '../../../apps/mobile/src/features/review/joins.ts';
import { addQuestion, exported, first, imported, JPEG, photographRest, redo, scan } from './actions.ts';
import { backUp } from './backup.ts';
import type { Fault, Phone } from './phone.ts';
import type { createWorld } from './world.ts';

/** What the users have entered, and were told had happened. */
export class Ledger {
  readonly created = new Set<string>();
  readonly deleted = new Set<string>();
  /** Deleted on a phone that then signed out with unsent work, which it was warned of, or that saved its draft again. */
  readonly maybeDeleted = new Set<string>();
  readonly deletedOn = new Map<string, Phone>();
  /** The pictures of the questions that were deleted, and not by a join. */
  readonly deletedKeys = new Set<string>();
  /** The pieces and answer pictures that the user saw on those questions. */
  readonly deletedPictures: string[] = [];
  readonly attempts = new Map<string, string>();
  /** For each scan, what may stand for it: its paper, or it and the captures that boxed it again. */
  readonly scans: string[][] = [];
  /** The capture that each saved question came from. */
  readonly captureOf = new Map<string, string>();
  /** For each `record field`, all that was written there, what nobody has knowingly overwritten, and the last write's place among the marks. */
  readonly fields = new Map<string, { written: number[]; standing: number[]; last: number }>();
  /** What was put on a draft and not saved by its user. The app saves it once another phone overtakes that review. */
  readonly drafted = new Map<number, { field: string; draftId: string; scan: string[]; retyped?: boolean }>();
  /** Each time that a piece or an answer picture was added or removed, as `question picture`. */
  readonly addedPictures: string[] = [];
  readonly removedPictures: string[] = [];
  /** For each that was added to a draft, the draft's scan. */
  readonly draftedPictures = new Map<string, string[]>();
  /** Pictures that an export said it could not get. */
  readonly unarchived = new Set<string>();
  clocksWereWrong = false;
  wasRestored = false;
  count = 0;
  archive: { zip: Uint8Array; drafts: ReviewedDraft[] } | undefined;
  restore: (() => Promise<void>) | undefined;

  constructor(
    readonly world: ReturnType<typeof createWorld>,
    readonly userId: string,
  ) {}

  write(recordId: string, field: string, seen: unknown, value: unknown): void {
    const { written = [], standing = [] } = this.fields.get(`${recordId} ${field}`) ?? {};
    const kept = standing.filter((each) => each !== markOf(seen));
    this.fields.set(`${recordId} ${field}`, {
      written: [...written, markOf(value)],
      standing: [...kept, markOf(value)],
      last: this.count + 0.5,
    });
  }

  /** Notes the marked fields of an edit. `seen` is the question as its user saw it, if it was one already. */
  writeAll(questionId: string, seen: Partial<Question>, edit: QuestionEdit): void {
    const [had, has] = [pictureIdsIn(seen), pictureIdsIn({ ...seen, ...edit })];
    for (const id of has) if (!had.includes(id)) this.addedPictures.push(`${questionId} ${id}`);
    for (const id of had) if (!has.includes(id)) this.removedPictures.push(`${questionId} ${id}`);
    for (const field of MARKED_FIELDS.filter((each) => each in edit))
      this.write(questionId, field, seen[field], edit[field]);
  }

  retype(value: unknown): void {
    Object.assign(this.drafted.get(markOf(value)) ?? {}, { retyped: true });
  }

  /** Under wrong clocks, either of two may count as the later. */
  isAfter = (count: number, other: number): boolean => (this.clocksWereWrong ? count !== other : count > other);

  /** Each value is new. Strokes move with their picture, so they are known by their number of points. */
  valueFor(field: string) {
    const points = Array(++this.count).fill({ x: 0.5, y: 0.2 });
    return field === 'strokes' ? [{ tool: 'erase', radius: 0.01, points }] : `typed ${this.count}`;
  }
}

const MARKED_FIELDS = ['note', 'myAnswer', 'strokes'];

/** Which value this is, in the order that they were entered; 0 if no user entered it. Joined texts go by their first. */
export function markOf(value): number {
  if (!Array.isArray(value)) return Number(/typed (\d+)/.exec(value)?.[1] ?? 0);
  return value[0]?.points?.length ?? 0;
}
const pick = <Item>(items: readonly Item[], choice: number): Item | undefined => items[choice % items.length];
const aQuestion = (phone: Phone, choice: number) => pick(phone.data.questions.all.value, choice)?.id;
const roleFor = (choice: number) => ((choice >> 4) % 3 === 0 ? 'answer' : 'continuation');
const questionsOn = ({ data: { questions } }: Phone) => questions.get(idsOf(questions.all.value));

export async function reviewsOn({ data: { captures, localState } }: Phone) {
  const recent = await firstValueFrom(captures.observeRecent(99));
  return Promise.all(
    recent.map(async (capture) => {
      const drafts: Draft[] = (await firstValueFrom(captures.observeDrafts(capture.id))) ?? [];
      const state = localState.get(reviewKey(capture.id)) ?? {};
      return { capture, drafts, state, reviewed: reviewOf(state, drafts) };
    }),
  );
}

async function editedDrafts(phone: Phone): Promise<ReviewedDraft[]> {
  return (await reviewsOn(phone)).flatMap(({ state }) => Object.values(state.drafts ?? {}));
}

async function exportOn(phone: Phone, { unarchived }: Ledger): Promise<Buffer> {
  const zip = await exported(phone);
  for (const key of mediaKeysOf(phone.data.questions.all.value)) if (!zip.includes(`files/${key}`)) unarchived.add(key);
  return zip;
}

async function aDraft(phone: Phone, choice: number) {
  const all = (await reviewsOn(phone)).flatMap((review) => review.reviewed.map((each) => ({ ...review, ...each })));
  return pick(
    all.filter(({ draft }) => !phone.data.questions.savedId(draft.id)),
    choice,
  );
}

/** Edits in quick succession are stamped a little ahead. No user reaches another phone within that time. */
async function outwaitStamps(phones: Phone[], { scans, clocksWereWrong }: Ledger): Promise<void> {
  for (const { questions } of clocksWereWrong ? [] : phones.map(({ data }) => data)) {
    const scanned = questions.all.value.filter(({ captureId }) => scans.flat().includes(captureId));
    for (const { updatedAt } of await questions.get(scanned.map(({ id }) => id))) {
      while (Date.now() <= Date.parse(updatedAt)) await setTimeout(50);
    }
  }
}

async function editDraft({ data: { localState, clock } }: Phone, ledger: Ledger, found, change: QuestionEdit) {
  const { capture, drafts, draft, edit } = found;
  const key = reviewKey(capture.id);
  await localState.set(key, withChange(localState.get(key) ?? {}, drafts, draft, { edit: change }, clock.now()));
  const scan = ledger.scans.find((ids) => ids.includes(capture.id))!;
  for (const id of pictureIdsIn(change)) ledger.draftedPictures.set(id, scan);
  for (const field of MARKED_FIELDS.filter((each) => each in change)) {
    ledger.retype(edit[field]);
    ledger.drafted.set(markOf(change[field]), { field, draftId: draft.id, scan });
  }
}

async function editQuestion({ data: { questions } }: Phone, ledger: Ledger, question: Question, edit: QuestionEdit) {
  await questions.edit(question.id, edit, question);
  ledger.captureOf.set(question.id, question.captureId);
  ledger.writeAll(question.id, question, edit);
}

function noteSaved(phone: Phone, ledger: Ledger, { id }: Question, captureId: string, edit: QuestionEdit): void {
  // While its delete can be undone, saving brings the same question back.
  if (ledger.deletedOn.get(id) === phone) ledger.maybeDeleted.add(id);
  ledger.created.add(id);
  ledger.captureOf.set(id, captureId);
  ledger.writeAll(id, {}, edit);
}

function noteDeleted(phone: Phone, ledger: Ledger, { id, captureId }: Pick<Question, 'id' | 'captureId'>): void {
  ledger.captureOf.set(id, captureId);
  ledger.deleted.add(id);
  ledger.deletedOn.set(id, phone);
}

const FAULTS: Fault[] = [undefined, 'lose-reply', 'lose-request'];
const SKEWS_MS = [-DAY_MS, -3_600_000, -2000, 0, 2000, 3_600_000, DAY_MS, 400 * DAY_MS];

export const STEPS = {
  create: async (phone, { created }) => created.add((await addQuestion(phone, '36+27=', { image: true })).id),

  async edit(phone, ledger, choice) {
    const question = pick(await questionsOn(phone), choice);
    const field = pick(MARKED_FIELDS, choice >> 4)!;
    if (question) await editQuestion(phone, ledger, question, { [field]: ledger.valueFor(field) });
  },

  async addPicture(phone, ledger, choice) {
    const question = pick(await questionsOn(phone), choice);
    if (!question || pictureIdsIn(question).length >= MAX.pieces) return;
    await photographRest(phone, question, (edit) => editQuestion(phone, ledger, question, edit), JPEG, roleFor(choice));
  },

  async join(phone, ledger, choice) {
    const all = await questionsOn(phone);
    const question = pick(all, choice);
    const other = pick(
      all.filter((each) => each !== question),
      choice >> 4,
    );
    if (!question || !other || question.pieces.length + other.pieces.length >= MAX.pieces) return;
    await editQuestion(phone, ledger, question, joinedWith(question, other, asPiece(other)));
    await phone.data.questions.remove([other.id], other);
    noteDeleted(phone, ledger, other);
  },

  async split(phone, ledger, choice) {
    const { questions } = phone.data;
    const question = pick(
      (await questionsOn(phone)).filter(({ pieces }) => pieces.length > 0),
      choice,
    );
    if (!question) return;
    const piece = pick(question.pieces, choice >> 4)!;
    const draft = draftOfPiece({ ...piece, id: questions.savedId(piece.id) ? randomUUID() : piece.id }, question);
    const [captureId, edit] = [piece.captureId ?? question.captureId, { strokes: piece.strokes }];
    noteSaved(phone, ledger, await questions.saveDraft(captureId, draft, edit), captureId, edit);
    const rest = question.pieces.filter((each) => each !== piece);
    await editQuestion(phone, ledger, question, changePieces(question, rest));
  },

  async redo(phone, { attempts }, choice) {
    const [id, attemptId] = [aQuestion(phone, choice), randomUUID()];
    if (id && (await redo(phone, id, choice % 3 > 0, attemptId))) attempts.set(attemptId, id);
  },

  async delete(phone, ledger, choice) {
    const question = pick(await questionsOn(phone), choice);
    if (!question) return;
    const undo = await phone.data.questions.remove([question.id], question);
    if (choice % 5 < 2) return undo();
    noteDeleted(phone, ledger, question);
    for (const key of mediaKeysOf(question)) ledger.deletedKeys.add(key);
    ledger.deletedPictures.push(...pictureIdsIn(question));
  },

  async scan(phone, { scans }, choice) {
    const { id, paperId } = await scan(phone, choice % 4 === 0 ? 'paper' : 'mistake', { boxes: (choice % 4) % 3 });
    scans.push([paperId ?? id]);
  },

  async typeOnDraft(phone, ledger, choice, phones) {
    await outwaitStamps(phones, ledger);
    const found = await aDraft(phone, choice);
    if (!found) return;
    await editDraft(phone, ledger, found, { note: ledger.valueFor('note'), strokes: ledger.valueFor('strokes') });
  },

  async addPictureToDraft(phone, ledger, choice, phones) {
    await outwaitStamps(phones, ledger);
    const found = await aDraft(phone, choice);
    if (!found) return;
    const question = { ...shownOf(found, found.drafts, 'zh'), captureId: found.capture.id };
    await photographRest(phone, question, (edit) => editDraft(phone, ledger, found, edit), JPEG, roleFor(choice));
  },

  async saveDraft(phone, ledger, choice) {
    const found = await aDraft(phone, choice);
    if (!found) return;
    const { capture, state, drafts, draft, edit } = found;
    const saved = await phone.data.questions.saveDraft(capture.id, draft, edit);
    await phone.data.localState.set(
      reviewKey(capture.id),
      withoutSaved(state, drafts, (each) => each === draft.id),
    );
    if (choice & 16) await phone.data.captures.markReviewed(capture.id);
    noteSaved(phone, ledger, saved, capture.id, edit);
  },

  async boxAgain(phone, { scans }, choice) {
    const found = pick(
      (await reviewsOn(phone)).filter(({ capture, drafts }) => drafts[0] && capture.status === 'done'),
      choice,
    );
    if (!found) return;
    const { capture, drafts } = found;
    if (!(await phone.data.media.uri(capture.pages[0]!.pageKey).catch(() => null))) return;
    const boxes = [...drafts, { box: { x: 0.1, y: 0.8, width: 0.8, height: 0.1 } }]
      .slice(0, 3)
      .map(({ box }) => ({ id: randomUUID(), box }));
    const photos = capture.pages.map(({ pageKey, size }) => ({
      pageKey,
      size,
      crop: { corners: WHOLE_FRAME, rotation: 0, boxes },
    }));
    const { id } = await phone.data.captures.submit({
      id: randomUUID(),
      mode: 'mistake',
      language: 'zh',
      photos,
      replaces: capture.id,
    });
    scans.find((ids) => ids.includes(capture.id))!.push(id);
  },

  async editPaper({ data: { papers } }, ledger, choice) {
    const paper = pick(papers.all.value, choice);
    if (!paper) return;
    const [record, field] = choice & 16 ? [paper, 'title'] : [paper.pages[0]!, 'strokes'];
    const edit = { [field]: ledger.valueFor(field) };
    await (record === paper ? papers.edit(paper.id, edit) : papers.editPage(paper.id, record.id, edit));
    ledger.write(record.id, field, record[field], edit[field]);
  },

  async export(phone, ledger) {
    ledger.archive = { drafts: await editedDrafts(phone), zip: await exportOn(phone, ledger) };
  },

  async import(phone, ledger) {
    await phone.data.sync.now({ endUndo: true });
    if (!ledger.archive) return;
    for (const { draft, edit } of await editedDrafts(phone)) {
      const brought = ledger.archive.drafts.find((each) => each.draft.id === draft.id)?.edit;
      for (const [field, value] of Object.entries(brought ?? {})) {
        if (ledger.isAfter(markOf(value), markOf(edit[field]))) ledger.retype(edit[field]);
      }
    }
    await imported(phone, ledger.archive.zip);
  },

  /** Follows the warning's advice. The server is then the only holder of the rest, so no older backup is restored. */
  async signOut(phone, ledger, _, phones) {
    await phone.data.sync.now({ endUndo: true });
    const archive = (await phone.data.session.atStake()) > 0 && (await exportOn(phone, ledger));
    if (archive) for (const id of ledger.deleted) ledger.maybeDeleted.add(id);
    // RxDB opens three notebooks in one process, and signing out has two open for a moment.
    const neighbour = phones.find((other) => other !== phone)!;
    await neighbour.stop();
    await phone.data.session.signOut();
    await neighbour.start();
    await ledger.world.signIn(phone, ledger.userId);
    if (archive) await imported(phone, archive);
    ledger.restore = undefined;
  },

  async backUpOrRestore(_, ledger, __, phones) {
    const { restore, world, userId } = ledger;
    ledger.restore = restore ? undefined : await backUp(world.api, userId);
    if (!restore) return;
    await restore();
    ledger.wasRestored = true;
    // A phone that signed out before hearing of it would take the only copy along, through no fault of its own.
    for (const phone of phones) await connect(phone).data.sync.now();
  },

  sync: (phone) => phone.data.sync.now({ endUndo: true }),
  awaitReadings: (phone) => finishCaptures(connect(phone)),
  network: (phone, _, choice) => phone.setOnline(choice % 2 === 0),
  restart: (phone) => phone.restart(),

  skew(phone, ledger, choice) {
    phone.skewMs = pick(SKEWS_MS, choice)!;
    ledger.clocksWereWrong = true;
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
} satisfies Record<string, (phone: Phone, ledger: Ledger, choice: number, phones: Phone[]) => unknown>;

export function connect(phone: Phone): Phone {
  phone.fault = () => undefined;
  phone.setOnline(true);
  return phone;
}

export async function finishCaptures({ data: { sync, captures } }: Phone): Promise<void> {
  await sync.now({ endUndo: true });
  await first(captures.observeRecent(99), (all) => all.every(({ status }) => status === 'done' || status === 'failed'));
}
