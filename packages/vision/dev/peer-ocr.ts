import { PaddleOcrService } from 'ppu-paddle-ocr';
import type { OcrModels } from '../src/read/ocr/models.ts';

/** ppu-paddle-ocr with its default settings, on our model files: what the benchmark compares with. */
export async function openPeerOcr(models: OcrModels, threads: number): Promise<(photo: Uint8Array) => Promise<string>> {
  const service = new PaddleOcrService({
    model: {
      detection: models.detectionPath,
      recognition: models.recognitionPath,
      charactersDictionary: models.dictionaryPath,
    },
    session: { intraOpNumThreads: threads, interOpNumThreads: 1 },
  });
  await service.initialize();
  return async (photo) => (await service.recognize(new Uint8Array(photo).buffer, { noCache: true })).text;
}
