import type { Size } from '@notebook/domain';
import { type ReactElement, useMemo } from 'react';
import { Text as NativeText, Platform, type TextStyle, useWindowDimensions, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { space, Text, typeScale, useColors } from '../ui/index.ts';
import type { MathTextProps } from './math-text.tsx';
import { lineNeededEm } from './measure.ts';
import { type Piece, paragraphsOf } from './paragraphs.ts';

/** A browser has to be told what a phone does by itself. */
const UNBROKEN = { whiteSpace: 'nowrap' } as TextStyle;
const SCREEN_MARGINS = 2 * space.xxl;
/** In the drawing's units. TeX's hairlines look faint beside the system font without it. */
const OUTLINE = { regular: 12, strong: 36 };

const ANDROID_14 = 34;

/**
 * Android scales the room for a view in a line as if it were a font size, which this undoes. Android 14 enlarges a long
 * length less than a short one, so there a width is never reduced: a gap is better than an overlap.
 */
function inlineSize({ width, height }: Size, fontScale: number): Size {
  if (Platform.OS !== 'android') return { width, height };
  const widthScale = Platform.Version < ANDROID_14 ? fontScale : Math.min(1, fontScale);
  return { width: width / widthScale, height: height / fontScale };
}

const wordsOf = (piece: Piece): string => (typeof piece === 'string' ? piece : piece.tex + piece.closing);

/** A phone never grows a line around a view, so each paragraph is given the line height of its tallest formula. */
export function TypesetText({ children, compact, ...text }: MathTextProps): ReactElement {
  const { variant = 'body', tone = 'text', strong, maxFontSizeMultiplier } = text;
  const color = useColors()[tone];
  const window = useWindowDimensions();
  const paragraphs = useMemo(() => paragraphsOf(children, compact), [children, compact]);
  const { fontSize, lineHeight } = typeScale[variant];
  const textEm = fontSize * Math.min(window.fontScale, maxFontSizeMultiplier ?? 2);

  function show(piece: Piece, order: number): ReactElement | string {
    if (typeof piece === 'string') return piece;
    const em = Math.min(textEm, (window.width - SCREEN_MARGINS) / piece.widthEm);
    const width = piece.widthEm * em;
    // Only a low box stands on the baseline, which every platform places alike. The drawing hangs from it.
    return (
      <NativeText key={order} style={UNBROKEN}>
        <View role="img" aria-label={piece.tex} style={inlineSize({ width, height: em / 2 }, window.fontScale)}>
          {/* This view holds the size, which an Svg on a phone would round down to whole points. */}
          <View style={{ position: 'absolute', bottom: -piece.depthEm * em, width, height: piece.heightEm * em }}>
            <SvgXml
              xml={piece.svg}
              color={color}
              strokeWidth={OUTLINE[strong ? 'strong' : 'regular']}
              width="100%"
              height="100%"
            />
          </View>
        </View>
        {piece.closing}
      </NativeText>
    );
  }

  // A phone's screen reader passes over the views within a text.
  const spoken = Platform.OS === 'web' ? undefined : paragraphs.flat().map(wordsOf).join(' ');
  return (
    <Text aria-label={spoken} {...text}>
      {paragraphs.map((pieces, order) => (
        <NativeText
          key={order}
          style={{ lineHeight: Math.max(lineHeight, Math.ceil(fontSize * Math.max(0, ...pieces.map(lineNeededEm)))) }}
        >
          {pieces.map(show)}
          {order < paragraphs.length - 1 && '\n'}
        </NativeText>
      ))}
    </Text>
  );
}
