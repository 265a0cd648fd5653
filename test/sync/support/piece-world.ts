import { PhotoError } from '@notebook/domain';
import { expect } from 'vitest';
import { sampleVision } from '../../../apps/api/dev/sample-vision.ts';
import { createGate } from '../../../apps/api/test/support/test-api.ts';
import { JPEG, photographRest, typeOnDraft } from './actions.ts';
import { createWorld } from './world.ts';

/** Its readings find a passage and a correction, refuse a large photo, and wait at the gate of `holdReadings`. */
export function createPieceWorld() {
  let gate: ReturnType<typeof createGate> | undefined;

  const world = createWorld({
    vision: {
      ...sampleVision,
      async restorePage(job, signal) {
        await gate?.passed;
        return sampleVision.restorePage(job, signal);
      },
      async readMistakes(job, signal) {
        await gate?.passed;
        if (job.photo.length > 2 * JPEG.length) throw new PhotoError('nothing-readable', 'Blank');
        const { questions, ...page } = await sampleVision.readMistakes(job, signal);
        const passage = {
          role: 'passage',
          box: { x: 0, y: 0, width: 1, height: 0.1 },
          text: '短文',
          pictures: page.pictures,
        } as const;
        return {
          ...page,
          questions: questions.map((question) => ({ ...question, correction: 'x=4', pieces: [passage] })),
        };
      },
    },
  });

  function holdReadings() {
    gate = createGate();
    return gate;
  }
  return { world, holdReadings };
}

export async function photographRestOfDraft(phone, capture): Promise<void> {
  const typed = { captureId: capture.id, text: '第5题', pieces: [], answerPictures: [] };
  await typeOnDraft(phone, capture, 0, { text: typed.text });
  await photographRest(phone, typed, (edit) => typeOnDraft(phone, capture, 0, edit));
}

export const READ_REST = { text: '第5题\n解方程 2x+3=11', pieces: [{ blankImageKey: expect.any(String) }] };
