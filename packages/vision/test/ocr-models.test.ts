import { createHash } from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { BUNDLED_OCR_MODELS, locateDevOcrModels } from '../dev/index.ts';
import { locateOcrModels, readDictionary } from '../src/read/ocr/models.ts';
import { serve } from './support/local-server.ts';

const FILES = {
  '/maker/small_rec/resolve/4ec/inference.onnx': 'recogniser',
  '/maker/small_rec/resolve/4ec/inference.yml':
    "PostProcess:\n  name: CTCLabelDecode\n  character_dict:\n  - '0'\n  - n\n  - ''''\n  - 题\n",
};
const sha256 = (text) => createHash('sha256').update(text).digest('hex');
const release = { repository: 'maker/small_rec', revision: '4ec', sha256: sha256('recogniser') };

/** Like the real hub, it answers with a redirect to where the file is kept. */
async function startHub(files = FILES) {
  const downloads = [];
  const HF_ENDPOINT = await serve(({ url }, response) => {
    if (files[url]) return response.writeHead(302, { location: `/store${url}` }).end();
    const body = files[url.replace('/store', '')];
    downloads.push(url);
    response.writeHead(body ? 200 : 403).end(body);
  });
  const OCR_CACHE_DIR = await mkdtemp(join(tmpdir(), 'ocr-models-'));
  onTestFinished(() => rm(OCR_CACHE_DIR, { recursive: true, maxRetries: 3 }));
  return { settings: { HF_ENDPOINT, OCR_CACHE_DIR }, downloads };
}

test('downloads the models once, and again only a file that was damaged', async () => {
  const { settings, downloads } = await startHub();
  const models = await locateOcrModels(settings, release);
  expect(await readDictionary(models.dictionaryPath)).toEqual(['0', 'n', "'", '题']);
  expect(await locateOcrModels(settings, release)).toEqual(models);
  expect(downloads).toHaveLength(2);

  await writeFile(models.recognitionPath, 'recog');
  await locateOcrModels(settings, release);
  expect(await readFile(models.recognitionPath, 'utf8')).toBe('recogniser');
  expect(downloads).toHaveLength(3);
});

test('refuses a model whose hash differs', async () => {
  const { settings } = await startHub({ ...FILES, '/maker/small_rec/resolve/4ec/inference.onnx': 'another' });
  await expect(locateOcrModels(settings, release)).rejects.toThrow(/small_rec.*not the file.*HF_ENDPOINT/);
});

test("a copy of the cache serves as an operator's folder, with no download", async () => {
  const { settings, downloads } = await startHub();
  const named = { ...settings, OCR_MODEL_DIR: settings.OCR_CACHE_DIR };
  await expect(locateOcrModels(named)).rejects.toThrow(/OCR_MODEL_DIR.*recognition model/);
  const models = await locateOcrModels(settings, release);
  expect(await locateOcrModels(named)).toEqual(models);
  expect(downloads).toHaveLength(2);
});

test('a hub that refuses is reported with the remedy, and makes development use the bundled models', async () => {
  const { settings } = await startHub({});
  await expect(locateOcrModels(settings)).rejects.toThrow(/HTTP 403.*HF_ENDPOINT.*OCR_MODEL_DIR/);
  const said = [];
  expect(await locateDevOcrModels(settings, (message) => said.push(message))).toBe(BUNDLED_OCR_MODELS);
  expect(said).toEqual([expect.stringContaining('PP-OCRv4')]);
});
