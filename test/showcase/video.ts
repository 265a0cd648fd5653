import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Language } from '@notebook/domain';
import { launchChromium } from '../../dev/chromium.ts';
import type { Shot } from './tour.ts';

/** `enter` is the ffmpeg transition that brings the scene in. */
const SCENES: ({ shot: Shot; enter: string } & Record<Language, string>)[] = [
  { shot: 'crop', enter: 'fade', en: 'Photograph a mistake', zh: '拍下错题' },
  { shot: 'review', enter: 'fade', en: 'Get it back blank', zh: '笔迹自动擦除' },
  { shot: 'notebook', enter: 'slideleft', en: 'Sorted for you', zh: '自动归类，排好复习' },
  { shot: 'redo', enter: 'slideleft', en: 'Redo it until it sticks', zh: '重做到会为止' },
  { shot: 'homework', enter: 'slideleft', en: 'Grade homework', zh: '一拍批改作业' },
  { shot: 'marked', enter: 'slideleft', en: 'Turn a marked paper…', zh: '写过的试卷' },
  { shot: 'restored', enter: 'wipedown', en: '…into a blank PDF', zh: '还原空白，打印再做' },
];
const SCENE_SECONDS = 2.8;
const TRANSITION_SECONDS = 0.5;

function sceneHtml(caption: string, screen: Buffer): string {
  return `<body style="margin:0;background:#EEECE5;color:#1A1D24;text-align:center;font:600 26px/36px 'Noto Sans CJK SC',sans-serif">
    <div style="padding:18px 0 14px">${caption}</div>
    <img style="height:544px;border:5px solid;border-radius:22px" src="data:image/png;base64,${screen.toString('base64')}">`;
}

/** A silent 720×1280 H.264 film of about 20 s. Needs ffmpeg. */
export async function makeIntroVideo(shots: Record<Shot, Buffer>, language: Language, path: string): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'intro-'));
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: 360, height: 640 },
      deviceScaleFactor: 2,
      locale: language,
    });
    const inputs: string[] = [];
    for (const scene of SCENES) {
      const still = join(folder, `${scene.shot}.png`);
      await page.setContent(sceneHtml(scene[language], shots[scene.shot]));
      await page.screenshot({ path: still });
      inputs.push('-i', still);
    }
    const hold = `format=yuv420p,tpad=stop_mode=clone:stop_duration=${SCENE_SECONDS + TRANSITION_SECONDS}`;
    const filters = SCENES.map(({ enter }, at) => {
      const transition = `xfade=${enter}:duration=${TRANSITION_SECONDS}:offset=${at * SCENE_SECONDS}`;
      return at === 0
        ? `[0]${hold}[film0]`
        : `[${at}]${hold}[scene${at}];[film${at - 1}][scene${at}]${transition}[film${at}]`;
    });
    const film = ['-filter_complex', filters.join(';'), '-map', `[film${SCENES.length - 1}]`];
    const encoding = ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '24', '-movflags', '+faststart'];
    await promisify(execFile)('ffmpeg', ['-y', ...inputs, ...film, ...encoding, path]);
  } finally {
    await browser.close();
    await rm(folder, { recursive: true });
  }
}
