import { createHash, randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';

export interface OcrModels {
  recognitionPath: string;
  /** One character a line, or the recogniser's `inference.yml`. */
  dictionaryPath: string;
}

/** The settings that say where the models are. `process.env` will do. */
export type OcrModelSettings = Partial<Record<'OCR_MODEL_DIR' | 'OCR_CACHE_DIR' | 'HF_ENDPOINT', string>>;

/** A model on the hub. Its revision is a commit, since a branch can move. */
export const PP_OCR_V6_SMALL = {
  repository: 'PaddlePaddle/PP-OCRv6_small_rec_onnx',
  revision: 'b8f84f0b80c529de40b4fbb3544b84fa7233a513',
  sha256: '5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634',
};
type Source = typeof PP_OCR_V6_SMALL & { firstReplyMs?: number };

const FIRST_REPLY_MS = 30_000;
const DOWNLOAD_MS = 10 * 60_000;
const REMEDY = 'Set HF_ENDPOINT to a mirror, or OCR_MODEL_DIR to a folder with the models.';

/** The hub could not be reached, or would not hand a file over. */
export class HubUnavailableError extends Error {}

/** The operator's folder if one is named, else PP-OCRv6 small from the cache or from its makers' repository. */
export async function locateOcrModels(settings: OcrModelSettings, model: Source = PP_OCR_V6_SMALL): Promise<OcrModels> {
  if (settings.OCR_MODEL_DIR) return modelsInFolder(settings.OCR_MODEL_DIR);
  const recognitionPath = await fromHub(model, 'inference.onnx', settings);
  return { recognitionPath, dictionaryPath: await fromHub(model, 'inference.yml', settings) };
}

const configSchema = z.object({ PostProcess: z.object({ character_dict: z.array(z.string()) }) });

/** `bytes` are those of a file that is not yet at its path. */
export async function readDictionary(path: string, bytes?: Buffer): Promise<string[]> {
  const text = `${bytes ?? (await readFile(path))}`;
  if (path.endsWith('.txt')) return text.replace(/\r?\n$/, '').split(/\r?\n/);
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
    recognitionPath: find('recognition model (*rec*.onnx)', /rec.*\.onnx$/i),
    dictionaryPath: find('dictionary (*rec*.yml, *dict*.txt or *keys*.txt)', /rec.*\.ya?ml$/i, /(dict|keys).*\.txt$/i),
  };
}

/** The path of a model's file in the cache, which is filled from the hub if the file is missing or damaged. */
export async function fromHub(model: Source, file: string, settings: OcrModelSettings): Promise<string> {
  const { repository, revision, sha256, firstReplyMs = FIRST_REPLY_MS } = model;
  const endpoint = (settings.HF_ENDPOINT || 'https://huggingface.co').replace(/\/+$/, '');
  const url = `${endpoint}/${repository}/resolve/${revision}/${file}`;
  const path = join(settings.OCR_CACHE_DIR || join(homedir(), '.cache', 'mistake-notebook'), repository, file);
  const isIntact = async (bytes: Buffer): Promise<boolean> =>
    file === 'inference.yml'
      ? readDictionary(path, bytes).then(Boolean, () => false)
      : createHash('sha256').update(bytes).digest('hex') === sha256;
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
  const timer = setTimeout(() => silence.abort(new Error('no reply')), firstReplyMs).unref();
  try {
    const response = await fetch(url, { signal: AbortSignal.any([silence.signal, AbortSignal.timeout(DOWNLOAD_MS)]) });
    clearTimeout(timer);
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    return Buffer.from(await response.arrayBuffer());
  } catch (cause) {
    throw new HubUnavailableError(`Could not download ${url} (${(cause as Error).message}). ${REMEDY}`, { cause });
  }
}
