import {
  type Box,
  boxAround,
  type MarkedItem,
  type PageJob,
  type PageReading,
  PHOTO,
  PhotoError,
  type Pictures,
  type QuestionContent,
  rotateBox,
} from '@notebook/domain';
import sharp from 'sharp';
import type { VisionService } from '../src/ports/vision-service.ts';

export const SAMPLE_QUESTION: QuestionContent = {
  subject: 'math',
  difficulty: 2,
  errorType: 'calculation',
  text: '解方程 2x+3=11',
  myAnswer: 'x=7',
  correctAnswer: 'x=4',
  explanation: '移项得 2x=8',
  answerSource: 'calculation',
  slip: null,
};

const SAMPLE_SUMS = [
  ['36+27=', '63', '63'],
  ['45+38=', '73', '83'],
  ['72-19=', '53', '53'],
  ['8×7=', '56', '56'],
  ['63÷9=', '7', '7'],
  ['50-26=', '36', '24'],
  ['14×3=', '42', '42'],
  ['81÷9=', '9', '9'],
  ['25+25=', '50', '50'],
  ['6×9=', '54', '54'],
] as const;

export const SAMPLE_ITEMS: MarkedItem[] = SAMPLE_SUMS.map(([question, detected, expected], index) => ({
  label: String(index + 1),
  question,
  detected,
  expected,
  correct: detected === expected,
  unscored: null,
  explanation: question + expected,
  answerSource: 'calculation',
  slip: null,
  subject: 'math',
  difficulty: 1,
  errorType: detected === expected ? 'unknown' : 'calculation',
  box: { x: 0.1, y: 0.1 + index * 0.08, width: 0.6, height: 0.07 },
  answerBox: { x: 0.5, y: 0.1 + index * 0.08, width: 0.2, height: 0.07 },
}));

const PROPOSED_BOX: Box = { x: 0.05, y: 0.05, width: 0.9, height: 0.25 };

/** Cuts the part out and erases nothing. */
async function cut({ photo, crop }: PageJob, box: Box): Promise<Pictures> {
  try {
    const { width, height } = await sharp(photo).metadata();
    const left = Math.min(width - 1, Math.floor(box.x * width));
    const top = Math.min(height - 1, Math.floor(box.y * height));
    const { data, info } = await sharp(photo)
      .extract({
        left,
        top,
        width: Math.min(width - left, Math.ceil(box.width * width) || 1),
        height: Math.min(height - top, Math.ceil(box.height * height) || 1),
      })
      .rotate(crop.rotation)
      .jpeg()
      .toBuffer({ resolveWithObject: true });
    const side = PHOTO.thumbnailSidePx;
    const thumbnail = await sharp(data).resize(side, side, { fit: 'inside', withoutEnlargement: true }).toBuffer();
    return {
      original: data,
      blank: data,
      thumbnail,
      size: { width: info.width, height: info.height },
      textHeightPx: 28,
    };
  } catch {
    throw new PhotoError('truncated-image', 'The photo cannot be decoded');
  }
}

async function samplePage(job: PageJob): Promise<PageReading> {
  job.onStage?.('flattening');
  const pictures = await cut(job, boxAround(job.crop.corners));
  job.onStage?.('erasing');
  return { pictures, gutter: null, title: '数学单元测试', subject: 'math' };
}

/** Gives the same sample answer for every photo, with no model. */
export const sampleVision: VisionService = {
  restorePage: samplePage,
  gradeHomework: async (job) => ({ ...(await samplePage(job)), items: SAMPLE_ITEMS }),
  async readMistakes(job) {
    const page = await samplePage(job);
    const boxes = job.crop.boxes.length > 0 ? job.crop.boxes : [{ id: null, box: PROPOSED_BOX }];
    const questions = boxes.map(async ({ id, box }) => ({
      boxId: id,
      box: rotateBox(box, job.crop.rotation),
      preselected: true,
      content: SAMPLE_QUESTION,
      correction: '',
      pictures: await cut(job, box),
      pieces: [],
    }));
    return { ...page, questions: await Promise.all(questions) };
  },
  readText: async () => SAMPLE_ITEMS.map(({ label, expected }) => `${label}. ${expected}`).join('\n'),
};
