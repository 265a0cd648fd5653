import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

const light = {
  canvas: '#F7F6F2',
  surface: '#FFFFFF',
  sunken: '#EEECE5',
  line: '#DFDCD2',
  /** The edge of a control, which needs more contrast than a divider. */
  outline: '#868C98',
  text: '#1A1D24',
  muted: '#5B6270',
  accent: '#2450D0',
  accentSoft: '#E7ECFB',
  onAccent: '#FFFFFF',
  right: '#157040',
  rightSoft: '#E2F2E8',
  wrong: '#C0302A',
  wrongSoft: '#FCECEA',
  notice: '#7A5200',
  noticeSoft: '#FBF0D2',
  scrim: '#11131899',
};
export type Colors = typeof light;

const dark: Colors = {
  canvas: '#111318',
  surface: '#1C1F27',
  sunken: '#272B35',
  line: '#313643',
  outline: '#737B8C',
  text: '#ECEEF2',
  muted: '#A0A7B5',
  accent: '#8FABFF',
  accentSoft: '#222C4A',
  onAccent: '#0D1533',
  right: '#5CCB8C',
  rightSoft: '#173024',
  wrong: '#FF8A80',
  wrongSoft: '#3B1F1F',
  notice: '#F0C562',
  noticeSoft: '#342B14',
  scrim: '#000000AA',
};

/** Scans are never inverted, so whatever is drawn on one uses the light colours in both schemes. */
export const onPaper: Colors = light;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sm: 8, md: 12, lg: 20, round: 999 } as const;
export const TARGET_SIZE = 48;
export const MOTION_MS = 200;
export const FLOATING_SHADOW = '0 4px 16px rgba(17, 19, 24, 0.22)';

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 16 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '600' },
} as const;
export type TextVariant = keyof typeof typeScale;
export type Tone = 'text' | 'muted' | 'accent' | 'onAccent' | 'right' | 'wrong' | 'notice';

export type Scheme = 'light' | 'dark';
export const palettes: Record<Scheme, Colors> = { light, dark };

/** The app's root provides the phone's scheme. A screen may fix another below it, as the scanner does. */
export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

/** A tone's own tinted ground. */
export function groundOf(tone: Exclude<Tone, 'text' | 'onAccent'>, colors: Colors): string {
  return tone === 'muted' ? colors.sunken : colors[`${tone}Soft`];
}

/** Returns the hook that gives the current scheme's style sheet. Each is built when it is first needed. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create<Styles>(build(palettes[scheme]));
    return sheets[scheme];
  };
}
