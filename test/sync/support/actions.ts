import { randomUUID } from 'node:crypto';
import {
  ADDED_PHOTO_NAME,
  type CaptureMode,
  type Draft,
  mediaKey,
  type Question,
  type QuestionEdit,
  UNCLASSIFIED,
  WHOLE_BOX,
  WHOLE_FRAME,
} from '@notebook/domain';
import { filter, firstValueFrom, type Observable, timeout } from 'rxjs';
import sharp from 'sharp';
import { vi } from 'vitest';
import { aBox } from '../../../apps/api/test/support/records.ts';
import { type ReviewedDraft, reviewKey, reviewOf, withChange } from '../../../apps/mobile/src/data/captures/review.ts';
import type { CaptureView, NewCapture } from '../../../apps/mobile/src/data/services/index.ts';
import { type Adding, addPictures } from '../../../apps/mobile/src/features/review/add-pictures.ts';
import type { Phone } from './phone.ts';
import { sharpImages } from './stand-ins.ts';

const WAIT_MS = 45_000;
const SIZE = { width: 640, height: 800 };

export const JPEG = await sharp({ create: { ...SIZE, channels: 3, background: '#eee' } })
  .jpeg()
  .toBuffer();
const SMALL_JPEG = await sharp(JPEG).resize(32).toBuffer();

export function eventually<Value>(check: () => Value | Promise<Value>): Promise<Value> {
  return vi.waitFor(check, { timeout: WAIT_MS, interval: 20 });
}

export function first<Value>(
  source: Observable<Value | null>,
  wanted: (value: Value) => unknown = () => true,
): Promise<Value> {
  const isWanted = (value: Value | null): value is Value => value !== null && Boolean(wanted(value));
  return firstValueFrom(source.pipe(filter(isWanted), timeout(WAIT_MS)));
}

export function newCapture(
  phone: Phone,
  mode: CaptureMode,
  { photos = 1, boxes = 0, bytes = JPEG, rotation = 0 as 0 | 90 } = {},
) {
  const box = (index: number) => ({
    id: randomUUID(),
    box: { x: 0.1, y: 0.1 + index * 0.2, width: 0.8, height: 0.15 },
  });
  const photo = () => ({
    image: { uri: phone.disk.temporary(bytes), size: SIZE },
    crop: {
      corners: WHOLE_FRAME,
      rotation,
      boxes: Array.from({ length: boxes }, (_, index) => box(index)),
    },
  });
  return { id: randomUUID(), mode, language: 'zh', photos: Array.from({ length: photos }, photo) } satisfies NewCapture;
}

export function scan(...how: Parameters<typeof newCapture>): Promise<CaptureView> {
  return how[0].data.captures.submit(newCapture(...how));
}

export function reaches(phone: Phone, { id }: { id: string }, status: CaptureView['status']): Promise<CaptureView> {
  return first(phone.data.captures.observe(id), (view) => view.status === status);
}

export function draftsOf(phone: Phone, { id }: { id: string }): Promise<Draft[]> {
  return first(phone.data.captures.observeDrafts(id));
}

export async function reviewOn(phone: Phone, capture: { id: string }): Promise<ReviewedDraft[]> {
  const drafts = await draftsOf(phone, capture);
  return reviewOf(phone.data.localState.get(reviewKey(capture.id)) ?? {}, drafts);
}

export async function typeOnDraft(
  phone: Phone,
  capture: { id: string },
  at: number,
  edit: QuestionEdit,
): Promise<void> {
  const [key, drafts] = [reviewKey(capture.id), await draftsOf(phone, capture)];
  const { localState, clock } = phone.data;
  await localState.set(key, withChange(localState.get(key) ?? {}, drafts, drafts[at]!, { edit }, clock.now()));
}

/** Boxes a question's continuation, or its answer, on a picture. */
export async function boxRest(
  phone: Phone,
  question: Adding['question'],
  edit: Adding['edit'],
  originalKey: string,
  role: Adding['role'] = 'continuation',
) {
  const crop = { corners: WHOLE_FRAME, rotation: 0 as const, boxes: [aBox()] };
  const page = { id: randomUUID(), originalKey, blankKey: null, size: SIZE, textHeightPx: null, crop };
  const means = { ...phone.data, images: sharpImages(phone.disk), language: 'zh' as const };
  await addPictures({ question, edit, role }, [page], means);
}

/** Resolves to the key of the photo. */
export async function photographRest(
  phone: Phone,
  question: Adding['question'],
  edit: Adding['edit'],
  bytes = JPEG,
  role?: Adding['role'],
) {
  const key = mediaKey(randomUUID(), ADDED_PHOTO_NAME);
  await phone.data.media.keep(phone.disk.temporary(bytes), key);
  await boxRest(phone, question, edit, key, role);
  return key;
}

export async function exported(phone: Phone): Promise<Buffer> {
  return phone.disk.bytesAt((await phone.data.archive.export()).file.uri);
}

export function imported(phone: Phone, bytes: Uint8Array) {
  return phone.data.archive.import(phone.disk.temporary(bytes));
}

/** Saves a question without a scan. Its image is a real file only if asked for. */
export async function addQuestion(phone: Phone, text = '36+27=', { image = false } = {}): Promise<Question> {
  const id = randomUUID();
  const key = mediaKey(id, 'blank');
  if (image) await phone.data.media.keep(phone.disk.temporary(SMALL_JPEG), key);
  return phone.data.questions.saveDraft(randomUUID(), {
    id,
    pageId: randomUUID(),
    box: WHOLE_BOX,
    preselected: true,
    revision: 1,
    content: {
      ...UNCLASSIFIED,
      text,
      myAnswer: '',
      correctAnswer: '',
      explanation: '',
      answerSource: 'none',
      slip: null,
    },
    images: {
      originalImageKey: key,
      blankImageKey: key,
      thumbnailKey: key,
      imageSize: SIZE,
      textHeightPx: 28,
      place: null,
    },
  });
}

export function redo(
  phone: Phone,
  questionId: string,
  correct = true,
  id: string = randomUUID(),
): Promise<Question | null> {
  return phone.data.questions.recordAttempt({ id, questionId, correct, typedAnswer: null });
}

export async function questionOn(phone: Phone, id: string): Promise<Question | undefined> {
  return (await phone.data.questions.get([id]))[0];
}

/** All that a user can see of the notebook. */
export async function notebookOf({ data: { questions, papers } }: Phone) {
  const all = await Promise.all(questions.all.value.map(({ id }) => firstValueFrom(questions.observe(id))));
  return { questions: all.filter((each) => each !== null), papers: papers.all.value };
}

/** Each sends what it has, and then each hears the rest. */
export async function syncAll(...phones: Phone[]): Promise<void> {
  for (const phone of [...phones, ...phones.slice(0, -1)]) await phone.data.sync.now({ endUndo: true });
}
