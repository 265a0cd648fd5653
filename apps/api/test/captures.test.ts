import { randomUUID } from 'node:crypto';
import { DAY_MS, type PageJob, PhotoError, PROCESSING } from '@notebook/domain';
import { describe, expect, test } from 'vitest';
import { makePremium } from '../dev/accounts.ts';
import { SAMPLE_QUESTION, sampleVision } from '../dev/sample-vision.ts';
import { writeAccount } from '../src/db/account-write.ts';
import { beginTry } from '../src/modules/captures/photo-tries.ts';
import { findPhotoRow } from '../src/modules/captures/records.ts';
import { filePath } from '../src/ports/file-store.ts';
import { captureRequest } from './support/client.ts';
import { aBox, aKey, aPage, aPaper, aQuestion, PHOTO } from './support/records.ts';
import { createGate, EVERYTHING, PATIENTLY, useTestApi } from './support/test-api.ts';

const api = await useTestApi();
api.clock.set('2030-01-01T01:00:00.000Z');

/** Runs before every page is restored or read for mistakes. */
function beforeReading(step: (job: PageJob) => unknown) {
  api.vision.restorePage = (job, signal) =>
    Promise.resolve(job)
      .then(step)
      .then(() => sampleVision.restorePage(job, signal));
  api.vision.readMistakes = (job, signal) =>
    Promise.resolve(job)
      .then(step)
      .then(() => sampleVision.readMistakes(job, signal));
}

const isProcessing = ({ status }: { status: string }) => status === 'processing';

describe('processing', () => {
  test('three boxes on a photo give three drafts, each with its images', async () => {
    const user = await api.newUser();
    const boxes = [aBox(0.1), aBox(0.4), aBox(0.7)];
    const { status, drafts, photos, pages } = await user.scan([PHOTO], { boxes });
    expect(status).toBe('done');
    expect(pages).toMatchObject([{ id: photos[0]!.id }]);
    expect(drafts).toMatchObject(
      boxes.map(({ id }) => ({ id, pageId: photos[0]!.id, revision: 1, content: SAMPLE_QUESTION })),
    );
    for (const { images } of drafts) expect(await user.download(images.blankImageKey!)).not.toBeNull();
  });

  test('ten captures in a row all finish with nobody waiting for them', async () => {
    const user = await api.newUser({ premium: true });
    for (let count = 0; count < 10; count++) await user.submit([PHOTO]);
    const statuses = async () => (await user.call('pullCaptures', EVERYTHING)).documents.map(({ status }) => status);
    await expect.poll(statuses, PATIENTLY).toEqual(Array(10).fill('done'));
  });

  test('a phone sees the stage and the pages so far', async () => {
    const user = await api.newUser();
    const gate = createGate();
    let page = 0;
    beforeReading((job) => {
      job.onStage!('erasing');
      return ++page === 2 && gate.passed;
    });
    const capture = await user.submit([PHOTO, PHOTO], { mode: 'paper' });
    const midway = await user.until(capture, ({ pages, stage }) => pages.length === 1 && stage === 'erasing');
    expect(midway).toMatchObject({ status: 'processing', suggestion: { subject: 'math' } });
    gate.open();
    expect(await user.until(capture)).toMatchObject({
      status: 'done',
      stage: null,
      pages: capture.photos.map(({ id }) => ({ id })),
    });
  });

  test("one user's long paper does not hold up another's question", async () => {
    const [first, second] = [await api.newUser(), await api.newUser()];
    const gate = createGate();
    const boxesSeen: number[] = [];
    beforeReading((job) => boxesSeen.push(job.crop.boxes.length) && gate.passed);
    const paper = await first.submit(Array(6).fill(PHOTO), { mode: 'paper' });
    await first.until(paper, isProcessing);
    await second.submit([PHOTO], { boxes: [aBox()] });
    gate.open();
    await first.until(paper);
    expect(boxesSeen).toEqual([0, 1, 0, 0, 0, 0, 0]);
  });

  test('text and boxes from a model are made fit for a push', async () => {
    const user = await api.newUser();
    api.vision.readMistakes = async (job, signal) => {
      const reading = await sampleVision.readMistakes(job, signal);
      const odd = {
        box: { x: -0.001, y: 0, width: 1.001, height: 1 },
        content: { ...SAMPLE_QUESTION, text: '题\0'.repeat(20_000) },
      };
      return { ...reading, questions: [{ ...reading.questions[0]!, ...odd }] };
    };
    const { id, content, images } = (await user.scan([PHOTO])).drafts[0]!;
    const pushed = await user.call('pushQuestions', {
      body: { documents: [aQuestion({ id, ...content, ...images })] },
    });
    expect(pushed).toEqual({ conflicts: [], refused: [], missingKeys: [] });
  });
});

describe('failing', () => {
  const heic = Buffer.concat([Buffer.of(0, 0, 0, 24), Buffer.from('ftypheic\0\0\0\0mif1heic')]);

  test.each([
    ['heic-image', 'heic-image', heic],
    ['not-an-image', 'not-an-image', Buffer.from('homework.docx')],
    ['truncated-image', 'not-an-image', PHOTO.subarray(0, -200)],
  ])('%s is named, costs no scan, and Retry works with a good photo', async (failure, code, bytes) => {
    const user = await api.newUser();
    const [key, params] = [aKey(), { id: randomUUID() }];
    await expect(user.upload(key, bytes)).rejects.toMatchObject({ code });
    expect(await user.call('submitCapture', { params, body: captureRequest([key]) })).toMatchObject({
      status: 'failed',
      failure,
    });
    expect((await user.usage()).scansUsed).toBe(0);

    await user.upload(key, PHOTO);
    expect(await user.until(await user.call('retryCapture', { params }))).toMatchObject({
      status: 'done',
      failure: null,
    });
  });

  test('a photo under 600 px fails, but a long screenshot that the phone scaled down does not', async () => {
    const user = await api.newUser();
    const small = await user.scan([PHOTO, await aPage(599, 800).jpeg().toBuffer()]);
    expect(small).toMatchObject({ failure: 'image-too-small', errorMsg: 'Photo 2 is under 600 px on its short side' });
    expect((await user.scan([await aPage(432, 2000).jpeg().toBuffer()])).status).toBe('done');
  });

  test('a photo that was never uploaded is asked for, and nothing is kept', async () => {
    const user = await api.newUser();
    const submitted = user.call('submitCapture', { params: { id: randomUUID() }, body: captureRequest([aKey()]) });
    await expect(submitted).rejects.toMatchObject({ code: 'photo-missing' });
    expect((await user.call('pullCaptures', EVERYTHING)).documents).toEqual([]);
  });

  test('a photo that the store lost can be uploaded again', async () => {
    const user = await api.newUser();
    const [key, params] = [await user.upload(aKey(), PHOTO), { id: randomUUID() }];
    await api.core.files.remove([filePath(user.userId, key)]);
    await user.call('submitCapture', { params, body: captureRequest([key]) });
    expect((await user.until(params)).failure).toBe('photo-missing');
    await expect(user.call('retryCapture', { params })).rejects.toMatchObject({ code: 'photo-missing' });
    await user.upload(key, PHOTO);
    expect((await user.until(await user.call('retryCapture', { params }))).status).toBe('done');
  });

  test('after three tries the scan is given back, and a doubled Retry counts once', async () => {
    const user = await api.newUser();
    let tries = 0;
    beforeReading(() => ++tries <= 3 && Promise.reject(new Error('The model broke')));
    const params = await user.scan([PHOTO], { mode: 'paper' });
    expect([params.failure, tries]).toEqual(['processing-error', 3]);
    expect(await user.usage()).toMatchObject({ scansUsed: 0, restoresUsed: 0 });

    await Promise.all([user.call('retryCapture', { params }), user.call('retryCapture', { params })]);
    expect([(await user.until(params)).status, tries]).toEqual(['done', 4]);
    expect(await user.usage()).toMatchObject({ scansUsed: 1, restoresUsed: 1 });
  });

  test('60 s after a worker first took it, a photo gets no further try', async () => {
    const user = await api.newUser();
    let tries = 0;
    beforeReading(() => {
      api.clock.advance(PROCESSING.deadlineMs);
      throw new Error(`The model broke on try ${++tries}`);
    });
    expect([(await user.scan([PHOTO])).failure, tries]).toEqual(['timed-out', 1]);
  });

  test('a model that never answers is given up when the time is over', async () => {
    const user = await api.newUser();
    beforeReading(() => {
      api.clock.advance(PROCESSING.deadlineMs - 4000);
      beforeReading(() => createGate().passed);
      throw new Error('The model broke');
    });
    expect((await user.scan([PHOTO])).failure).toBe('timed-out');
  });

  test('Retry reads only the pages that are missing, and a page that always fails goes last', async () => {
    const user = await api.newUser();
    const bad = await aPage(700, 700).jpeg().toBuffer();
    let goodReads = 0;
    beforeReading(({ photo }) =>
      bad.equals(photo) ? Promise.reject(new PhotoError('truncated-image', '')) : goodReads++,
    );
    const params = await user.scan([PHOTO, bad, PHOTO], { mode: 'paper' });
    expect(params.pages).toHaveLength(1);
    const retried = await user.until(await user.call('retryCapture', { params }));
    expect([retried.status, retried.pages.length, goodReads]).toEqual(['failed', 2, 2]);
  });

  test.each(['deleted', 'taken over'])(
    'a try whose photo was %s meanwhile leaves no result and no file',
    async (fate) => {
      const user = await api.newUser();
      const { userId } = user;
      const [started, gate] = [createGate(), createGate()];
      beforeReading(() => {
        started.open();
        return gate.passed;
      });
      const params = await user.submit([PHOTO]);
      await started.passed;
      const data = { userId, captureId: params.id, position: 0 };
      const { jobId } = (await findPhotoRow(api.core.db, userId, data))!;
      if (fate === 'deleted') await user.call('deleteCapture', { params });
      else await writeAccount(api.core, userId, (account) => beginTry(account, { id: jobId!, data }));
      gate.open();

      await (await api.newUser()).scan([PHOTO]);
      expect(await user.call('capture', { params })).toMatchObject({ pages: [], drafts: [] });
      await expect.poll(user.storedKeys, PATIENTLY).toEqual(fate === 'deleted' ? [] : [params.photos[0]!.imageKey]);
    },
  );

  test('a photo with nothing readable costs no scan, and among others is left out by Retry', async () => {
    const user = await api.newUser();
    const blank = await aPage(900, 900).jpeg().toBuffer();
    beforeReading(({ photo }) => {
      if (photo.length > PHOTO.length) throw new PhotoError('nothing-readable', 'Blank');
    });
    expect(await user.scan([blank])).toMatchObject({ status: 'failed', failure: 'nothing-readable' });
    expect((await user.usage()).scansUsed).toBe(0);
    const params = await user.scan([PHOTO, blank]);
    const retried = await user.until(await user.call('retryCapture', { params }));
    expect(retried).toMatchObject({ status: 'done', photos: [params.photos[0]] });
    expect((await user.usage()).scansUsed).toBe(1);
  });
});

describe('free limits', () => {
  test('50 simultaneous scans admit exactly 5', async () => {
    const user = await api.newUser();
    const body = captureRequest([await user.upload(aKey(), PHOTO)]);
    const submit = () => user.call('submitCapture', { params: { id: randomUUID() }, body });
    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () =>
        submit()
          .then((capture) => user.until(capture))
          .then(
            ({ status }) => status,
            ({ code }) => code,
          ),
      ),
    );
    expect(outcomes.sort()).toEqual([...Array(5).fill('done'), ...Array(45).fill('limit-scans')]);
    expect((await user.usage()).scansUsed).toBe(5);

    await makePremium(api.core, user.userId);
    expect((await user.until(await submit())).status).toBe('done');
  });

  test('a capture costs one scan, whatever its pages and however often it is sent', async () => {
    const user = await api.newUser();
    const key = await user.upload(aKey(), PHOTO);
    const input = { params: { id: randomUUID() }, body: captureRequest([key, key], { mode: 'homework' }) };
    await Promise.all([1, 2, 3].map(() => user.call('submitCapture', input)));
    const done = await user.until(input.params);
    expect(await user.call('submitCapture', input)).toEqual(done);
    expect(await user.usage()).toMatchObject({ scansUsed: 1, gradesUsed: 1, restoresUsed: 0 });
  });

  test("the allowance returns at midnight in the account's time zone, and a failure repays the day it charged", async () => {
    api.clock.set('2030-02-01T15:50:00.000Z');
    const [shanghai, london] = [await api.newUser(), await api.newUser({ timeZone: 'Europe/London' })];
    await Promise.all([shanghai.scan([PHOTO]), london.scan([PHOTO])]);
    api.clock.set('2030-02-01T16:00:00.000Z');
    expect(await shanghai.usage()).toMatchObject({ day: '2030-02-02', scansUsed: 0 });
    expect(await london.usage()).toMatchObject({ day: '2030-02-01', scansUsed: 1 });

    beforeReading(() => {
      api.clock.advance(DAY_MS);
      throw new PhotoError('truncated-image', '');
    });
    await london.scan([PHOTO]);
    expect(await london.usage()).toMatchObject({ day: '2030-02-02', scansUsed: 0 });
  });

  test('a capture that fails after delivering a page keeps its scan, and its Retry takes no other', async () => {
    const user = await api.newUser();
    let reads = 0;
    beforeReading(() => ++reads === 2 && Promise.reject(new PhotoError('truncated-image', '')));
    const params = await user.scan([PHOTO, PHOTO], { mode: 'paper' });
    expect([params.status, (await user.usage()).scansUsed]).toEqual(['failed', 1]);
    const retried = await user.until(await user.call('retryCapture', { params }));
    expect([retried.status, (await user.usage()).scansUsed]).toEqual(['done', 1]);
  });

  const overBudget = { code: 'limit-scans', message: expect.stringContaining('photos') };

  test("boxing and photographed keys take no scan, but share the day's photos with captures", async () => {
    const user = await api.newUser({ photosLeft: 4 });
    const params = await user.scan([PHOTO], { mode: 'homework' });
    const box = (times: number) => {
      const body = captureRequest(Array(times).fill(params.pages[0]!.pageKey), { fromStoredPages: true });
      return user.call('submitCapture', { params: { id: randomUUID() }, body });
    };
    const applyKey = () => user.call('applyAnswerKey', { params, body: params.photos[0]! });
    await applyKey();

    const gate = createGate();
    beforeReading(() => gate.passed);
    await expect(box(3)).rejects.toMatchObject(overBudget);
    const boxed = await box(2);
    await expect(box(1).finally(gate.open)).rejects.toMatchObject(overBudget);
    expect([(await user.until(boxed)).status, (await user.usage()).scansUsed]).toEqual(['done', 1]);
    await expect(applyKey()).rejects.toMatchObject(overBudget);

    await makePremium(api.core, user.userId);
    expect((await user.until(await box(3))).status).toBe('done');
  });

  test('a time-out gives the scan back, but counts as the photos that it kept a worker from', async () => {
    const user = await api.newUser({ photosLeft: 25 });
    beforeReading(() => {
      api.clock.advance(PROCESSING.deadlineMs);
      throw new Error('The model broke');
    });
    const params = await user.scan([PHOTO]);
    expect([params.failure, (await user.usage()).scansUsed]).toEqual(['timed-out', 0]);
    await expect(user.call('retryCapture', { params })).rejects.toMatchObject(overBudget);

    beforeReading(() => {});
    api.clock.advance(DAY_MS);
    expect((await user.until(await user.call('retryCapture', { params }))).status).toBe('done');
  });

  test('a slow photo counts by its time even if it is deleted, and those queued behind it stop with the day', async () => {
    const user = await api.newUser({ photosLeft: 20 });
    const gate = createGate();
    let reads = 0;
    beforeReading(async () => {
      reads += 1;
      await gate.passed;
      api.clock.advance(PROCESSING.deadlineMs - 5000);
    });
    const params = await user.until(await user.submit([PHOTO]), isProcessing);
    const behind = await user.submit([PHOTO, PHOTO]);
    await user.call('deleteCapture', { params });
    gate.open();
    expect([(await user.until(behind)).failure, reads, (await user.usage()).scansUsed]).toEqual(['timed-out', 1, 1]);
    await expect(user.call('retryCapture', { params: behind })).rejects.toMatchObject(overBudget);
  });

  test('a slow answer key counts by its time too', async () => {
    const user = await api.newUser({ photosLeft: 20 });
    const params = await user.scan([PHOTO], { mode: 'homework' });
    api.vision.readText = async () => {
      api.clock.advance(PROCESSING.deadlineMs - 5000);
      return '1. A';
    };
    const applyKey = () => user.call('applyAnswerKey', { params, body: params.photos[0]! });
    await applyKey();
    const key = async () => (await user.call('gradeResult', { params })).answerKey;
    await expect.poll(key, PATIENTLY).toMatchObject({ status: 'applied' });
    await expect(applyKey()).rejects.toMatchObject(overBudget);
  });

  test('a full notebook takes no new mistakes, but its own questions and their pieces are still read', async () => {
    const user = await api.newUser();
    const box = aBox();
    const documents = [aQuestion({ id: box.id }), ...Array.from({ length: 99 }, () => aQuestion())];
    await user.call('pushQuestions', { body: { documents } });
    await expect(user.scan([PHOTO], { boxes: [aBox()] })).rejects.toMatchObject({ code: 'limit-questions' });
    const own = await user.scan([PHOTO], { boxes: [box] });
    expect(own.status).toBe('done');
    const id = randomUUID();
    const body = { ...own, fromStoredPages: true, photos: [{ ...own.photos[0]!, id, boxes: [aBox()] }] };
    expect((await user.until(await user.call('submitCapture', { params: { id }, body }))).status).toBe('done');
  });

  test('a fourth paper is refused even before the others are pushed, but pages can be added to one', async () => {
    const user = await api.newUser();
    await user.call('pushPapers', { body: { documents: [aPaper(), aPaper()] } });
    const paperId = randomUUID();
    await user.scan([PHOTO], { mode: 'paper', paperId });
    await expect(user.scan([PHOTO], { mode: 'paper', paperId: randomUUID() })).rejects.toMatchObject({
      code: 'limit-papers',
    });
    expect((await user.scan([PHOTO], { mode: 'paper', paperId })).status).toBe('done');
  });
});
