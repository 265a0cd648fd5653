export { locateOcrModels, type OcrModelSettings, type OcrModels } from './read/ocr/models.ts';
export { createTutor, type TutorClient, TutorError, type TutorOptions } from './tutor/index.ts';
export { createVision, type Vision } from './vision.ts';
