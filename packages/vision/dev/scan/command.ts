import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { languageSchema, MAX } from '@notebook/domain';
import { z } from 'zod';
import { renderPdf } from '../../src/documents/index.ts';
import { checkPhotoBytes } from '../../src/flatten/decode.ts';
import type { TutorClient } from '../../src/tutor/index.ts';
import type { Vision } from '../../src/vision.ts';
import { MODES, type ScanContext } from './modes.ts';

export interface ScanPorts {
  openVision(threads: number): Promise<Vision>;
  tutor: TutorClient | null;
  /** For the help text, and for progress and errors. */
  print(text: string): void;
  report(text: string): void;
}

const USAGE = 'Usage: npm run scan -- MODE --out DIR [--threads N] [--language zh|en] FILE...';
const HELP = `${USAGE}

Runs photos through the code that the worker runs, with no database. For NAME.jpg it writes:

  paper      NAME.blank.jpg, aligned with the photo, and NAME.json: title, subject, gutter
  mistake    NAME.blank.jpg and NAME.json for a photo of one question: text, subject, difficulty,
             errorType, myAnswer, correctAnswer, explanation
  questions  NAME.json for a whole page: each question's text, boxes, and whether it was marked wrong
  homework   NAME.blank.jpg, flattened, and NAME.json: items, score, total
  corners    NAME.json: the page's corners in pixels, clockwise, from the phone's page finder

The pages of NAME.pdf are scanned as NAME-1, NAME-2 and so on.

  --out DIR        where to write; made if it is missing
  --threads N      threads for each model (default 2)
  --language L     the language of explanations (default zh)

TUTOR_URL (and TUTOR_MODEL) adds a tutor's answers. OCR_MODEL_DIR names a folder of PP-OCR models.
Exit status: 0 if every file was scanned, 1 if any was not, 2 for a wrong command line.`;

const commandSchema = z.object({
  mode: z.enum(Object.keys(MODES) as (keyof typeof MODES)[], `MODE must be one of ${Object.keys(MODES).join(', ')}.`),
  out: z.string('--out DIR is required.').min(1),
  threads: z.coerce.number('--threads must be a whole number from 1 to 64.').int().min(1).max(64).default(2),
  language: z.enum(languageSchema.options, '--language must be zh or en.').default('zh'),
  files: z.array(z.string()).min(1, 'Name at least one photo.'),
});

function parseCommand(args: string[]): z.infer<typeof commandSchema> | 'help' {
  const text = { type: 'string' } as const;
  const options = { out: text, threads: text, language: text, help: { type: 'boolean', short: 'h' } } as const;
  const { values, positionals } = parseArgs({ args, options, allowPositionals: true });
  if (values.help) return 'help';
  const { data, error } = commandSchema.safeParse({ ...values, mode: positionals[0], files: positionals.slice(1) });
  if (error) throw new Error(error.issues[0]!.message);
  return data;
}

/** A photo, or each page of a PDF, with the name that its output takes. */
async function* photosIn(file: string): AsyncGenerator<{ name: string; photo: Uint8Array }> {
  const found = await stat(file).catch(() => null);
  if (!found?.isFile()) throw new Error('There is no such file.');
  const { name, ext } = parse(file);
  if (ext.toLowerCase() !== '.pdf') {
    checkPhotoBytes(found.size);
    return yield { name, photo: await readFile(file) };
  }
  if (found.size > MAX.pdfBytes) throw new Error(`The PDF is larger than ${MAX.pdfBytes / 2 ** 20} MB.`);
  let number = 0;
  for await (const { image } of renderPdf(await readFile(file))) yield { name: `${name}-${++number}`, photo: image };
}

/** Resolves to the exit status. */
export async function runScan(args: string[], { openVision, tutor, print, report }: ScanPorts): Promise<number> {
  let command: ReturnType<typeof parseCommand>;
  try {
    command = parseCommand(args);
  } catch (error) {
    report(`${(error as Error).message}\n${USAGE}`);
    return 2;
  }
  if (command === 'help') {
    print(HELP);
    return 0;
  }

  const { mode, out, threads, language, files } = command;
  let vision: Promise<Vision> | undefined;
  const context: ScanContext = { vision: () => (vision ??= openVision(threads)), tutor, language, warn: report };
  try {
    await mkdir(out, { recursive: true });
    if (mode !== 'corners') await context.vision();
  } catch (error) {
    report((error as Error).message);
    return 1;
  }

  const written = new Map<string, string>();
  let failures = 0;
  for (const [index, file] of files.entries()) {
    const started = performance.now();
    const progress = `[${index + 1}/${files.length}] ${file}`;
    try {
      for await (const { name, photo } of photosIn(file)) {
        if (written.has(name)) throw new Error(`Its output would overwrite that of ${written.get(name)}.`);
        const { json, blank } = await MODES[mode](photo, context);
        if (blank) await writeFile(join(out, `${name}.blank.jpg`), blank);
        await writeFile(join(out, `${name}.json`), `${JSON.stringify(json, null, 2)}\n`);
        written.set(name, file);
      }
      report(`${progress}: ${Math.round(performance.now() - started)} ms`);
    } catch (error) {
      failures++;
      report(`${progress} failed: ${(error as Error).message}`);
    }
  }
  if (failures > 0) report(`${failures} of ${files.length} files failed.`);
  return failures > 0 ? 1 : 0;
}
