import { bounds, outline, type Point } from '../synth/geometry.ts';
import { Random } from '../synth/random.ts';
import { PAGES } from './pages.ts';
import { fromAboveDesk, photograph, squareOn, withInk } from './photograph.ts';
import { type SampleQuestion, SampleSheet } from './sample-sheet.ts';

export type { SampleQuestion } from './sample-sheet.ts';
export type SampleName = keyof typeof PAGES;
export const SAMPLE_NAMES = Object.keys(PAGES) as SampleName[];

export interface SampleOptions {
  /** Lays the page on a desk, in perspective. Otherwise it fills the photo. */
  onDesk?: boolean;
  /** Changes the handwriting and the camera angle, never the words. */
  seed?: number;
}

export interface SamplePhoto {
  jpeg: Buffer;
  /** The same photo before anyone wrote on the page. */
  blankJpeg: Buffer;
  width: number;
  height: number;
  /** The page's corners in the photo, clockwise from the top left. */
  corners: Point[];
  title: string | null;
  questions: SampleQuestion[];
}

const PENCIL = [0.27, 0.27, 0.3] as const;
const RED_PEN = [0.86, 0.13, 0.16] as const;

const drawn = new Map<string, Promise<SamplePhoto>>();

/** A photo of a school page, with the truth about it. The same arguments give the same object, so leave it unchanged. */
export function renderSample(name: SampleName, { onDesk = false, seed = 1 }: SampleOptions = {}): Promise<SamplePhoto> {
  const key = `${name} ${onDesk} ${seed}`;
  if (!drawn.has(key)) drawn.set(key, draw(name, { onDesk, seed }));
  return drawn.get(key)!;
}

async function draw(name: SampleName, { onDesk, seed }: Required<SampleOptions>): Promise<SamplePhoto> {
  const { width, height, emPx, fill } = PAGES[name];
  const sheet = new SampleSheet(width, height, emPx, seed);
  fill(sheet);
  const blank = { data: sheet.press.pixels(), width, height };
  const marked = withInk(withInk(blank, sheet.pencil, PENCIL), sheet.redPen, RED_PEN);
  const view = onDesk ? fromAboveDesk(width, height, new Random(seed)) : squareOn(width, height);
  const [jpeg, blankJpeg] = await Promise.all([photograph(marked, view), photograph(blank, view)]);
  return {
    jpeg,
    blankJpeg,
    width: view.width,
    height: view.height,
    corners: outline({ x: 0, y: 0, width, height }).slice(0, 4).map(view.toPhoto),
    title: sheet.title,
    questions: sheet.questions.map((question) => ({
      ...question,
      box: bounds([outline(question.box).map(view.toPhoto)]),
    })),
  };
}
