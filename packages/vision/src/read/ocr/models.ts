import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { z } from 'zod';

export interface OcrModels {
  detectionPath: string;
  recognitionPath: string;
  /** One character a line, or the recogniser's `inference.yml`. */
  dictionaryPath: string;
}

/** The settings that say where the models are. `process.env` will do. */
export interface OcrModelSettings {
  OCR_MODEL_DIR?: string | undefined;
  OCR_CACHE_DIR?: string | undefined;
  HF_ENDPOINT?: string | undefined;
}

interface HubModel {
  repository: string;
  /** A commit, since a branch can move. */
  revision: string;
  sha256: string;
}

interface OcrRelease {
  detection: HubModel;
  recognition: HubModel;
}

const PP_OCR_V6_SMALL: OcrRelease = {
  detection: {
    repository: 'PaddlePaddle/PP-OCRv6_small_det_onnx',
    revision: '28fe5895c24fd108c19eb3e8479f4ab385fbfc62',
    sha256: 'd73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e',
  },
  recognition: {
    repository: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
    revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
    sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
  },
};

const FIRST_REPLY_MS = 30_000;
const DOWNLOAD_MS = 10 * 60_000;
const REMEDY = 'Set HF_ENDPOINT to a mirror, or OCR_MODEL_DIR to a folder with the models.';

/** The hub could not be reached, or would not hand a file over. */
export class HubUnavailableError extends Error {}

/** The operator's folder if one is named, else PP-OCRv6 small from the cache or from its makers' repositories. */
export async function locateOcrModels(
  settings: OcrModelSettings,
  { release = PP_OCR_V6_SMALL, firstReplyMs = FIRST_REPLY_MS } = {},
): Promise<OcrModels> {
  if (settings.OCR_MODEL_DIR) return modelsInFolder(settings.OCR_MODEL_DIR);
  const endpoint = (settings.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '');
  const cache = settings.OCR_CACHE_DIR || join(homedir(), '.cache', 'mistake-notebook');
  const get = ({ repository, revision }: HubModel, file: string, isIntact: Check): Promise<string> =>
    cached(
      `${endpoint}/${repository}/resolve/${revision}/${file}`,
      firstReplyMs,
      join(cache, repository, file),
      isIntact,
    );
  const { detection, recognition } = release;
  const [detectionPath, recognitionPath, dictionaryPath] = await Promise.all([
    get(detection, 'inference.onnx', hasHash(detection.sha256)),
    get(recognition, 'inference.onnx', hasHash(recognition.sha256)),
    get(recognition, 'inference.yml', (bytes) => charactersInConfig(`${bytes}`).then(Boolean, () => false)),
  ]);
  return { detectionPath, recognitionPath, dictionaryPath };
}

export async function readDictionary(path: string): Promise<string[]> {
  const text = await readFile(path, 'utf8');
  return path.endsWith('.txt') ? text.replace(/\r?\n$/, '').split(/\r?\n/) : charactersInConfig(text);
}

const configSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

async function charactersInConfig(text: string): Promise<string[]> {
  const { parse } = await import('yaml');
  return configSchema.parse(parse(text, { schema: 'failsafe' })).PostProcess.character_dict;
}

async function modelsInFolder(folder: string): Promise<OcrModels> {
  const files = await readdir(folder, { recursive: true }).catch((cause: unknown) => {
    throw new Error(`OCR_MODEL_DIR names ${folder}, which is not a readable folder.`, { cause });
  });
  const find = (what: string, ...patterns: RegExp[]): string => {
    const matches = patterns.map((pattern) => files.filter((file) => pattern.test(file))).find((some) => some.length);
    if (matches?.length === 1) return join(folder, matches[0]!);
    throw new Error(`OCR_MODEL_DIR (${folder}) must hold one ${what}; it holds ${matches?.join(', ') ?? 'none'}.`);
  };
  return {
    detectionPath: find('detection model (*det*.onnx)', /det.*\.onnx$/i),
    recognitionPath: find('recognition model (*rec*.onnx)', /rec.*\.onnx$/i),
    dictionaryPath: find('dictionary (*rec*.yml, *dict*.txt or *keys*.txt)', /rec.*\.ya?ml$/i, /(dict|keys).*\.txt$/i),
  };
}

type Check = (bytes: Buffer) => boolean | Promise<boolean>;

const hasHash =
  (sha256: string): Check =>
  (bytes) =>
    createHash('sha256').update(bytes).digest('hex') === sha256;

async function cached(url: string, firstReplyMs: number, path: string, isIntact: Check): Promise<string> {
  const kept = await readFile(path).catch(() => null);
  if (kept && (await isIntact(kept))) return path;
  const bytes = await download(url, firstReplyMs);
  if (!(await isIntact(bytes))) throw new Error(`${url} is not the file that this version expects. ${REMEDY}`);
  // Workers may start together, so a file appears under its name only once it is whole.
  const partial = `${path}.${randomUUID()}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, bytes);
  await rename(partial, path);
  return path;
}

async function download(url: string, firstReplyMs: number): Promise<Buffer> {
  const silence = new AbortController();
  const timer = setTimeout(() => silence.abort(new Error('no reply')), firstReplyMs);
  try {
    const response = await fetch(url, { signal: AbortSignal.any([silence.signal, AbortSignal.timeout(DOWNLOAD_MS)]) });
    clearTimeout(timer);
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return bytes;
  } catch (cause) {
    throw new HubUnavailableError(`Could not download ${url} (${(cause as Error).message}). ${REMEDY}`, { cause });
  } finally {
    clearTimeout(timer);
  }
}
