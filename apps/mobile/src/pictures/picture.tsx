import type { MediaKey } from '@notebook/domain';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { type ReactElement, type ReactNode, useId } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, Mask, Path, Image as SvgImage } from 'react-native-svg';
import { useMedia } from '../data/index.ts';
import { defineStrings } from '../i18n/index.ts';
import { AspectBox, Icon, layout, onPaper, SchemeContext } from '../ui/index.ts';
import { MASK_COLOR, type PictureSource, strokeShape } from './source.ts';

const useStrings = defineStrings('pictures', {
  en: { unavailable: '{{label}}: loads when you are online' },
  zh: { unavailable: '{{label}}：联网后自动加载' },
});

interface StoredImageProps {
  mediaKey: MediaKey | null;
  label: string;
  fit?: 'contain' | 'cover';
  /** Must give it a size, which it keeps while it loads. */
  style: StyleProp<ViewStyle>;
}

export function StoredImage({ mediaKey, label, fit = 'contain', style }: StoredImageProps): ReactElement {
  const t = useStrings();
  const { status, uri } = useMedia(mediaKey);
  return (
    <View style={[styles.paper, style]}>
      {uri && (
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode={fit}
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'unavailable' && (
        <View
          accessible
          role="img"
          aria-label={t('unavailable', { label })}
          style={[StyleSheet.absoluteFill, layout.centre]}
        >
          <SchemeContext value="light">
            <Icon glyph={CloudDownload} tone="muted" />
          </SchemeContext>
        </View>
      )}
    </View>
  );
}

interface PictureProps {
  source: PictureSource;
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Laid over the image, which fills the same box exactly. */
  children?: ReactNode;
}

/** As wide as its parent, unless its style says otherwise. */
export function Picture({ source, label, style, children }: PictureProps): ReactElement {
  return (
    <AspectBox size={source.size} style={style}>
      <StoredImage mediaKey={source.key} label={label} style={StyleSheet.absoluteFill} />
      {source.strokes.length > 0 && <TouchUps source={source} />}
      {children}
    </AspectBox>
  );
}

const ROUND = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function TouchUps({ source: { originalKey, size, strokes } }: { source: PictureSource }): ReactElement {
  const maskId = useId().replace(/\W/g, '');
  const original = useMedia(strokes.some(({ tool }) => tool === 'restore') ? originalKey : null);
  const shapes = strokes.map((stroke, order) => ({ order, tool: stroke.tool, shape: strokeShape(stroke, size) }));
  return (
    <Svg viewBox={`0 0 ${size.width} ${size.height}`} width="100%" height="100%" style={styles.overlay}>
      <G {...ROUND} stroke={onPaper.surface}>
        {shapes.map(({ order, tool, shape }) => tool === 'erase' && <Path key={order} {...shape} />)}
      </G>
      {original.uri && (
        <>
          <Defs>
            <Mask id={maskId}>
              {shapes.map(({ order, tool, shape }) => (
                <Path key={order} {...ROUND} {...shape} stroke={MASK_COLOR[tool]} />
              ))}
            </Mask>
          </Defs>
          <SvgImage href={original.uri} {...size} mask={`url(#${maskId})`} />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: onPaper.surface, overflow: 'hidden' },
  overlay: { pointerEvents: 'none', position: 'absolute' },
});
