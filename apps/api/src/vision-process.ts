import { createVision, locateOcrModels } from '@notebook/vision';
import { serveVision } from './adapters/serve-vision.ts';

const threads = Number(process.argv[2]);
serveVision(locateOcrModels(process.env).then((models) => createVision({ models, threads })));
