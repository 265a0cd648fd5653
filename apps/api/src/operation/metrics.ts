import type { CaptureMode, Stage } from '@notebook/domain';
import type { FastifyInstance } from 'fastify';
import { Counter, Gauge, Histogram, type Registry } from 'prom-client';
import type { Jobs } from '../jobs/jobs.ts';

export interface TryTimer {
  enter(stage: Stage | 'storing'): void;
  end(outcome: string): void;
}

export interface PhotoMetrics {
  startTry(mode: CaptureMode, queuedMs: number): TryTimer;
}

const SECONDS = [0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2, 4, 8, 15, 30, 60];

export function measurePhotos(registry: Registry): PhotoMetrics {
  const stageSeconds = new Histogram({
    name: 'notebook_stage_seconds',
    help: 'Time that a photo spends in each stage',
    labelNames: ['mode', 'stage'],
    buckets: SECONDS,
    registers: [registry],
  });
  const tries = new Counter({
    name: 'notebook_photo_tries_total',
    help: 'Tries at a photo, by how they ended',
    labelNames: ['mode', 'outcome'],
    registers: [registry],
  });
  return {
    startTry(mode, queuedMs) {
      stageSeconds.observe({ mode, stage: 'queued' }, queuedMs / 1000);
      let leaveStage = stageSeconds.startTimer({ mode, stage: 'loading' });
      return {
        enter(stage) {
          leaveStage();
          leaveStage = stageSeconds.startTimer({ mode, stage });
        },
        end(outcome) {
          leaveStage();
          tries.inc({ mode, outcome });
        },
      };
    },
  };
}

export function measureRequests(registry: Registry, app: FastifyInstance): void {
  const requestSeconds = new Histogram({
    name: 'notebook_request_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: SECONDS,
    registers: [registry],
  });
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    requestSeconds.observe({ method, route: routeOptions.url ?? 'none', status: statusCode }, elapsedTime / 1000);
  });
}

export function measureQueues(registry: Registry, jobs: Jobs): void {
  new Gauge({
    name: 'notebook_queue_jobs',
    help: 'Jobs that wait or run, over all processes',
    labelNames: ['queue', 'state'],
    registers: [registry],
    async collect() {
      this.reset();
      // The other metrics matter most while the database is away.
      for (const { queue, waiting, running } of await jobs.depths().catch(() => [])) {
        this.set({ queue, state: 'waiting' }, waiting);
        this.set({ queue, state: 'running' }, running);
      }
    },
  });
}

export function measureCodes(registry: Registry): (outcome: string) => void {
  const codes = new Counter({
    name: 'notebook_sign_in_codes_total',
    help: 'Codes that were asked for: sent, failed, or refused by the limit that is named',
    labelNames: ['outcome'],
    registers: [registry],
  });
  return (outcome) => codes.inc({ outcome });
}
