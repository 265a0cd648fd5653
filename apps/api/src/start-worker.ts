import type { Registry } from 'prom-client';
import { type AccountJobDeps, workOnAccounts } from './modules/account/account-jobs.ts';
import { processPhoto } from './modules/captures/photo-job.ts';
import { type DocumentJobDeps, renderDocument } from './modules/documents/render-job.ts';
import { readKeyPhoto } from './modules/grades/answer-keys.ts';
import { sweepMedia } from './modules/media/sweep.ts';
import { askTutor } from './modules/tutor/tutor-job.ts';
import { measurePhotos } from './operation/metrics.ts';
import type { Tutor, VisionService } from './ports/vision-service.ts';

export interface WorkerDeps extends AccountJobDeps, DocumentJobDeps {
  /** While it is still loading, only the jobs that need no model are taken. */
  vision: VisionService | Promise<VisionService>;
  tutor?: Tutor;
  registry: Registry;
}

/** Takes jobs until the core is closed, one photo at a time. */
export async function startWorker(deps: WorkerDeps): Promise<void> {
  const { jobs } = deps;
  const metrics = measurePhotos(deps.registry);
  await jobs.work('tutor', (job) => askTutor(deps, job));
  await jobs.work('document', (job) => renderDocument(deps, job));
  await jobs.work('sweep-media', () => sweepMedia(deps));
  await jobs.schedule('sweep-media', '17 * * * *');
  await workOnAccounts(deps);

  const vision = await deps.vision;
  await jobs.work('photo', (job) => processPhoto({ ...deps, vision, metrics }, job));
  await jobs.work('answer-key', (job) => readKeyPhoto({ ...deps, vision }, job));
}
