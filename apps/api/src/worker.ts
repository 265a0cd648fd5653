import assert from 'node:assert';
import { setTimeout as sleep } from 'node:timers/promises';
import { createTutor } from '@notebook/vision/tutor';
import type { Logger } from 'pino';
import { forkPdf } from './adapters/fork-pdf.ts';
import { forkVision } from './adapters/fork-vision.ts';
import { stopAtStart } from './operation/read-settings.ts';
import type { VisionService } from './ports/vision-service.ts';
import { runService } from './run-service.ts';
import { startWorker } from './start-worker.ts';

const LONGEST_WAIT_SECONDS = 300;

/** Never gives up, since a worker that ended would take the API with it. */
async function loadVision(threads: number, log: Logger): Promise<VisionService> {
  for (let waitSeconds = 1; ; waitSeconds = Math.min(2 * waitSeconds, LONGEST_WAIT_SECONDS)) {
    try {
      return await forkVision(new URL('./vision-process.js', import.meta.url), [String(threads)]);
    } catch (err) {
      log.error({ err, waitSeconds }, 'Cannot load the models, so photos wait');
      await sleep(waitSeconds * 1000);
    }
  }
}

await runService('worker', async ({ settings: { TUTOR_URL: url, TUTOR_MODEL: model, VISION_THREADS }, deps }) => {
  let takesPhotos = false;
  const vision = loadVision(VISION_THREADS, deps.log);
  const renderPdf = forkPdf(new URL('./pdf-process.js', import.meta.url));
  startWorker({ ...deps, vision, renderPdf, tutor: url ? createTutor({ url, model }) : undefined }).then(() => {
    takesPhotos = true;
    deps.log.info('Taking photos');
  }, stopAtStart);
  return { checks: { models: async () => assert(takesPhotos), queue: deps.jobs.depths } };
}).catch(stopAtStart);
