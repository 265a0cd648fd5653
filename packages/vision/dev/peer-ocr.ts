import { existsSync } from 'node:fs';
import { PaddleOcrService } from 'ppu-paddle-ocr';
import { fromHub, type OcrModels } from '../src/read/ocr/models.ts';

/** The peer finds lines with PP-OCR's detector, which the product does not use. */
const DETECTOR = {
  repository: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
  revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
  sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
};

/** ppu-paddle-ocr with its default settings, on our model files: what the benchmark compares with. */
export async function openPeerOcr(models: OcrModels, threads: number): Promise<(photo: Uint8Array) => Promise<string>> {
  const beside = models.recognitionPath.replace(/_rec(?=[_.])/, '_det');
  const service = new PaddleOcrService({
    model: {
      detection: existsSync(beside) ? beside : await fromHub(DETECTOR, 'inference.onnx', process.env),
      recognition: models.recognitionPath,
      charactersDictionary: models.dictionaryPath,
    },
    session: { intraOpNumThreads: threads, interOpNumThreads: 1 },
  });
  await service.initialize();
  return async (photo) => (await service.recognize(new Uint8Array(photo).buffer, { noCache: true })).text;
}
