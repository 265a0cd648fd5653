import { createRequire } from 'node:module';
import { GlobalFonts } from '@napi-rs/canvas';

const require = createRequire(import.meta.url);
/** The canvas library does not search here by itself. */
const TEX_FONT_FOLDERS = [
  '/usr/share/texmf/fonts/opentype',
  '/usr/share/texlive/texmf-dist/fonts/opentype/public/fandol',
];
const registered = new Set<string>();

/** Registers one file of an installed @fontsource package, and returns the family name to draw it with. */
export function packagedFont(name: string, subset = 'latin', cut = '400-normal'): string {
  const family = `${name}-${subset}-${cut}`;
  if (!registered.has(family)) {
    GlobalFonts.registerFromPath(require.resolve(`@fontsource/${name}/files/${family}.woff2`), family);
    registered.add(family);
  }
  return family;
}

/** A missing font would silently be replaced by another, so it stops the run. */
export function systemFont(family: string): string {
  if (!registered.has(family)) {
    if (!GlobalFonts.has(family)) for (const folder of TEX_FONT_FOLDERS) GlobalFonts.loadFontsFromDir(folder);
    if (!GlobalFonts.has(family)) throw new Error(`The font "${family}" is not installed. See docs/ink-model.md.`);
    registered.add(family);
  }
  return family;
}
