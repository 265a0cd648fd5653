import { LANGUAGES } from '@notebook/domain';
import sharp from 'sharp';
import { test as task } from 'vitest';
import { SCREEN, tour } from './tour.ts';
import { makeIntroVideo } from './video.ts';

const GAP_PX = 32;

async function saveSideBySide(screens: Buffer[], path: string): Promise<void> {
  const step = 2 * SCREEN.width + GAP_PX;
  const size = { width: screens.length * step + GAP_PX, height: 2 * (SCREEN.height + GAP_PX) };
  await sharp({ create: { ...size, channels: 3, background: '#DFDCD2' } })
    .composite(screens.map((input, at) => ({ input, left: GAP_PX + at * step, top: GAP_PX })))
    .webp({ quality: 70 })
    .toFile(path);
}

task.for(LANGUAGES)('the intro video and the README picture in %s', async (language) => {
  const shots = await tour(language);
  const { marked, restored, review, notebook, redo, homework, weakPoints, crop } = shots;
  const screens =
    language === 'en' ? [marked, restored, notebook, redo, homework] : [crop, review, notebook, homework, weakPoints];
  await saveSideBySide(screens, `docs/images/screens-${language}.webp`);
  await makeIntroVideo(shots, language, `apps/mobile/assets/intro-${language}.mp4`);
});
