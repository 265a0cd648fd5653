export { locateOcrModels, type OcrModelSettings, type OcrModels } from './ocr/models.ts';
export { createTutor, type TutorClient, TutorError, type TutorOptions } from './tutor/index.ts';
export { createVision, type Vision, type VisionOptions } from './vision.ts';
