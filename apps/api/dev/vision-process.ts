import { createVision } from '@notebook/vision';
import { BUNDLED_OCR_MODELS, locateDevOcrModels } from '@notebook/vision/dev';
import { serveVision } from '../src/adapters/serve-vision.ts';
import type { VisionService } from '../src/ports/vision-service.ts';

async function load(): Promise<VisionService> {
  const models =
    process.argv[2] === 'bundled' ? BUNDLED_OCR_MODELS : await locateDevOcrModels(process.env, console.warn);
  return createVision({ models, threads: 2 });
}

serveVision(load());
