// Writes the app icon and the launch screen's picture and colours into both phone projects.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CANVAS_UNITS, PAPER, pen, SCHEMES, SHOWN_UNITS, type Shape } from './icon-art.mts';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/MistakeNotebook/Images.xcassets';
const LAUNCH_MARK_POINTS = 160;

async function write(file: string, content: string | Buffer): Promise<void> {
  const target = path.join(import.meta.dirname, '..', file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
}

function androidVector(shapes: Shape[]): string {
  const paths = shapes.map(
    (shape) =>
      `    <path android:fillColor="${shape.color}" android:fillType="evenOdd" android:pathData="${shape.path}" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${CANVAS_UNITS}dp" android:height="${CANVAS_UNITS}dp"
    android:viewportWidth="${CANVAS_UNITS}" android:viewportHeight="${CANVAS_UNITS}">
${paths.join('\n')}
</vector>
`;
}

function raster(shapes: Shape[], sidePx: number): ReturnType<typeof sharp> {
  const margin = (CANVAS_UNITS - SHOWN_UNITS) / 2;
  const view = `${margin} ${margin} ${SHOWN_UNITS} ${SHOWN_UNITS}`;
  const paths = shapes.map((shape) => `<path fill="${shape.color}" fill-rule="evenodd" d="${shape.path}"/>`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="${view}">${paths}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

function writeCatalogue(asset: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return write(`${IOS}/${asset}/Contents.json`, `${json}\n`);
}

await write(`${ANDROID}/drawable/icon_paper.xml`, androidVector(PAPER));
await write(`${ANDROID}/drawable/icon_pen.xml`, androidVector(pen(SCHEMES.light.accent)));
// The App Store refuses an icon with an alpha channel.
const icon = raster([...PAPER, ...pen(SCHEMES.light.accent)], 1024).removeAlpha();
await write(`${IOS}/AppIcon.appiconset/icon.png`, await icon.toBuffer());
await writeCatalogue('AppIcon.appiconset', {
  images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size: '1024x1024' }],
});

const images = [];
const colors = [];
for (const [scheme, { canvas, accent }] of Object.entries(SCHEMES)) {
  const night = scheme === 'dark' ? '-night' : '';
  await write(`${ANDROID}/drawable${night}/launch_mark.xml`, androidVector(pen(accent)));
  await write(
    `${ANDROID}/values${night}/colors.xml`,
    `<resources>\n    <color name="canvas">${canvas}</color>\n    <color name="accent">${accent}</color>\n</resources>\n`,
  );

  const appearances = scheme === 'dark' ? [{ appearance: 'luminosity', value: 'dark' }] : undefined;
  const [red, green, blue] = canvas.match(/\w\w/g)!.map((hex) => `0x${hex}`);
  const color = { 'color-space': 'srgb', components: { alpha: '1.000', red, green, blue } };
  colors.push({ appearances, color, idiom: 'universal' });
  for (const scale of [2, 3]) {
    const filename = `${scheme}@${scale}x.png`;
    await write(
      `${IOS}/LaunchMark.imageset/${filename}`,
      await raster(pen(accent), LAUNCH_MARK_POINTS * scale).toBuffer(),
    );
    images.push({ appearances, filename, idiom: 'universal', scale: `${scale}x` });
  }
}
await writeCatalogue('LaunchMark.imageset', { images });
await writeCatalogue('Canvas.colorset', { colors });
