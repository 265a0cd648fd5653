import { PhotoError, type Stage } from '@notebook/domain';
import type { VisionService } from '../ports/vision-service.ts';
import type { VisionReply, VisionRequest } from './vision-messages.ts';

function send(reply: VisionReply): void {
  process.send!(reply);
}

function answer(work: Promise<unknown>): Promise<void> {
  return work.then(
    (result) => send({ result }),
    (error: Error) => {
      const failure = error instanceof PhotoError ? error.failure : undefined;
      send({ error: { message: error.message, stack: error.stack, failure } });
    },
  );
}

/** The child's end of `forkVision`. It lives exactly as long as its worker, which also decides when to stop. */
export function serveVision(loading: Promise<VisionService>): void {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
  process.on('disconnect', () => process.exit());
  process.on('error', () => process.exit());

  const onStage = (stage: Stage): void => send({ stage });
  async function run(request: VisionRequest): Promise<unknown> {
    const vision = await loading;
    // A call is cancelled by ending this process.
    const { signal } = new AbortController();
    if (request.method === 'readText') return vision.readText(request.photo, signal);
    return vision[request.method]({ ...request.job, onStage }, signal);
  }
  process.on('message', (request: VisionRequest) => answer(run(request)));
  answer(loading.then(() => null));
}
