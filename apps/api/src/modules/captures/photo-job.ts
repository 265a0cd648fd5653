import { type CaptureFailure, PhotoError, PROCESSING, type Stage } from '@notebook/domain';
import type { Core } from '../../core.ts';
import { AccountGoneError, type AccountWrite, writeAccount } from '../../db/account-write.ts';
import { DeadlineError, withDeadline } from '../../jobs/deadline.ts';
import type { JobOf } from '../../jobs/jobs.ts';
import type { PhotoMetrics } from '../../operation/metrics.ts';
import type { Tutor, VisionService } from '../../ports/vision-service.ts';
import { countingOvertime } from '../limits/photo-budget.ts';
import { readImage, storeFiles } from '../media/stored-files.ts';
import { type PhotoResult, readPhoto, resultOf } from './photo-result.ts';
import { beginTry, finishTry, giveUp, type PhotoTry, reportStage } from './photo-tries.ts';

export interface PhotoJobDeps extends Core {
  vision: VisionService;
  tutor?: Tutor;
  metrics: PhotoMetrics;
}

/** Null when the photo deserves another try. */
function failureOf(error: unknown, { number }: PhotoTry): CaptureFailure | null {
  if (error instanceof PhotoError) return error.failure;
  if (error instanceof DeadlineError) return 'timed-out';
  return number >= PROCESSING.tries ? 'processing-error' : null;
}

export async function processPhoto(deps: PhotoJobDeps, job: JobOf<'photo'>): Promise<void> {
  const { jobs, files, log, vision, tutor, metrics } = deps;
  const { userId, captureId } = job.data;
  const write = <Result>(change: (account: AccountWrite) => Promise<Result>): Promise<Result> =>
    writeAccount(deps, userId, change);

  const photoTry = await write((account) => beginTry(account, job));
  if (!photoTry) return;
  const { capture, photo, grade, timeLeftMs } = photoTry;
  const timer = metrics.startTry(capture.mode, job.startedOn.getTime() - job.startAfter.getTime());

  // Reports are written in order, and reading does not wait for them.
  let reports = Promise.resolve();
  const onStage = (stage: Stage): void => {
    timer.enter(stage);
    if (stage === 'flattening') return;
    reports = reports
      .then(() => write((account) => reportStage(account, photoTry, stage)))
      .catch((err: unknown) => log.warn({ err, captureId }, 'Could not report a stage'));
  };

  async function readAndStore(signal: AbortSignal): Promise<PhotoResult> {
    const { corners, rotation, boxes } = photo;
    const image = await readImage(files, userId, photo.imageKey);
    const page = { photo: image, crop: { corners, rotation, boxes }, language: capture.language, grade, onStage };
    const read = resultOf(captureId, photo, await readPhoto(vision, capture.mode, page, signal), capture.language);
    signal.throwIfAborted();
    timer.enter('storing');
    await storeFiles(deps, userId, read.files);
    return read;
  }

  try {
    const result = await countingOvertime(deps, userId, () => withDeadline(timeLeftMs, job.signal, readAndStore));
    await write((account) => finishTry(account, jobs, photoTry, result, { hasTutor: tutor !== undefined }));
    timer.end('done');
  } catch (err) {
    const failure = failureOf(err, photoTry);
    timer.end(failure ?? 'retried');
    if (!failure || err instanceof AccountGoneError) throw err;
    log.warn({ err, captureId, failure }, 'A capture failed');
    await write((account) => giveUp(account, photoTry, failure));
  } finally {
    await reports;
  }
}
