import { createTutor } from '@notebook/vision/tutor';
import { forkVision } from './adapters/fork-vision.ts';
import { stopAtStart } from './operation/read-settings.ts';
import { failingAs, runService } from './run-service.ts';
import { startWorker } from './start-worker.ts';

await runService('worker', async ({ settings: { TUTOR_URL: url, TUTOR_MODEL: model, VISION_THREADS }, deps }) => {
  const entry = new URL('./vision-process.js', import.meta.url);
  const vision = await forkVision(entry, [String(VISION_THREADS)]).catch(failingAs('Cannot load the models'));
  await startWorker({ ...deps, vision, tutor: url ? createTutor({ url, model }) : undefined });
  return null;
}).catch(stopAtStart);
