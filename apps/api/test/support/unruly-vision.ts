import { PhotoError } from '@notebook/domain';
import { serveVision } from '../../src/adapters/serve-vision.ts';
import type { VisionService } from '../../src/ports/vision-service.ts';

/** Does what the photo says. */
async function readText(photo: Uint8Array): Promise<string> {
  const order = Buffer.from(photo).toString();
  if (order === 'crash') process.kill(process.pid, 'SIGKILL');
  if (order === 'hang') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 120_000);
  if (order === 'refuse') throw new PhotoError('truncated-image', 'Refused');
  return order;
}

serveVision(Promise.resolve({ readText } as Partial<VisionService> as VisionService));
