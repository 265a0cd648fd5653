import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CaptureView } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { StoredImage } from '../../pictures/index.ts';
import { Icon, layout, Row, radius, space, Text, Touchable, themedStyles } from '../../ui/index.ts';
import { progressOf } from './progress.ts';
import { useCaptureStrings } from './strings.ts';

const THUMBNAIL_SIZE = 40;
export const TILE_HEIGHT = THUMBNAIL_SIZE + 2 * (space.sm + StyleSheet.hairlineWidth);

const LOOKS = {
  pending: { icon: Clock, tone: 'notice' },
  processing: { icon: Loader, tone: 'accent' },
  failed: { icon: CircleAlert, tone: 'wrong' },
  toReview: { icon: Check, tone: 'accent' },
  done: { icon: Check, tone: 'muted' },
} as const;

function stateOf(capture: CaptureView): keyof typeof LOOKS {
  if (progressOf(capture)) return 'processing';
  return capture.status === 'done' && !capture.reviewed && !capture.paperId ? 'toReview' : capture.status;
}

export function CaptureTile({ capture, detail }: { capture: CaptureView; detail?: string }): ReactElement {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const styles = useStyles();
  const navigator = useNavigator();
  const { id, mode, paperId, thumbnailKey } = capture;
  const state = stateOf(capture);
  const { icon, tone } = LOOKS[state];
  return (
    <Touchable
      aria-label={[common(`mode.${mode}`), t(state), detail].filter(Boolean).join(', ')}
      onPress={() =>
        paperId ? navigator.navigate('Paper', { paperId }) : navigator.navigate('Capture', { captureId: id })
      }
      style={[layout.row, styles.tile]}
    >
      <StoredImage
        mediaKey={thumbnailKey}
        label={t('photo')}
        fit="cover"
        style={[styles.thumbnail, detail ? styles.large : null]}
      />
      <View style={detail ? layout.grow : null}>
        <Text variant="small" strong>
          {common(`mode.${mode}`)}
        </Text>
        <Row gap="xs">
          <Icon glyph={icon} tone={tone} size={12} strong />
          <Text variant="caption" tone={tone} style={layout.shrink}>
            {t(state)}
          </Text>
        </Row>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
    gap: space.md,
    padding: space.sm,
    paddingRight: space.lg,
  },
  thumbnail: {
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderWidth: StyleSheet.hairlineWidth,
    height: THUMBNAIL_SIZE,
    width: THUMBNAIL_SIZE,
  },
  large: { height: 64, width: 64 },
}));
