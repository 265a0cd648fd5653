export { locateOcrModels, type OcrModelSettings, type OcrModels } from './read/ocr/models.ts';
export { createVision, type Vision } from './vision.ts';
