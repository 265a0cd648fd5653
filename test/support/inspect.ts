import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

const SETTLE_MS = 350;
const GAP_PX = 12;
const VARIANTS = [
  { width: 390, height: 844, colorScheme: 'light', textScale: 1 },
  { width: 320, height: 568, colorScheme: 'dark', textScale: 1 },
  { width: 320, height: 640, colorScheme: 'light', textScale: 2 },
] as const;
/** `region` is among the slowest rules, and its findings are never serious. */
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  reporter: 'no-passes',
  rules: { region: { enabled: false } },
};

/** A browser has no system text size, so this does to each text what a phone would, its own cap included. */
function scaleText(scale: number): void {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span, input, textarea')];
  for (const text of texts) {
    if (text.dataset.ownStyle !== undefined) text.style.cssText = text.dataset.ownStyle;
    if (scale === 1) delete text.dataset.ownStyle;
    else text.dataset.ownStyle = text.style.cssText;
  }
  if (scale === 1) return;
  const sizes = texts.map((text) => {
    let fiber = Object.entries(text).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const factor = Math.min(scale, fiber?.memoizedProps.maxFontSizeMultiplier ?? scale);
    const { fontSize, lineHeight } = getComputedStyle(text);
    return {
      fontSize: `${Number.parseFloat(fontSize) * factor}px`,
      lineHeight: `${Number.parseFloat(lineHeight) * factor}px`,
    };
  });
  for (const [index, text] of texts.entries()) Object.assign(text.style, sizes[index]);
}

async function saveVariants(page: Page, path: string): Promise<void> {
  const viewport = page.viewportSize()!;
  const shots = [];
  let left = 0;
  for (const { width, height, colorScheme, textScale } of VARIANTS) {
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_MS);
    await page.evaluate(scaleText, textScale);
    await page.waitForTimeout(SETTLE_MS);
    shots.push({ input: await page.screenshot(), left, top: 0 });
    left += width + GAP_PX;
  }
  await page.evaluate(scaleText, 1);
  await page.setViewportSize(viewport);
  await sharp({ create: { width: left, height: VARIANTS[0].height, channels: 3, background: '#888' } })
    .composite(shots)
    .toFile(path);
  await page.waitForTimeout(SETTLE_MS);
}

async function seriousFaults(page: Page): Promise<string[]> {
  if (await page.evaluate('typeof axe === "undefined"')) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`));
}

/** Fails on a serious accessibility fault. With `SCREENSHOTS` set, it first saves the screen's variants side by side. */
export async function inspect(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  const folder = process.env.SCREENSHOTS;
  if (folder) {
    mkdirSync(folder, { recursive: true });
    await saveVariants(page, join(folder, `${name}.png`));
  }
  if ((await seriousFaults(page)).length === 0) return;
  // react-native-web gives a new image its role a moment after its label.
  await page.waitForTimeout(SETTLE_MS);
  const faults = await seriousFaults(page);
  if (faults.length > 0) throw new Error(`axe found faults on "${name}":\n${faults.join('\n')}`);
}
