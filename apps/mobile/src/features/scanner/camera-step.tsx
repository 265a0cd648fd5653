import { CAPTURE_MODES, MAX } from '@notebook/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStanding } from '../../data/index.ts';
import { useCommonStrings, useProblemStrings } from '../../i18n/index.ts';
import { StoredImage } from '../../pictures/index.ts';
import {
  Icon,
  layout,
  radius,
  Segmented,
  space,
  Text,
  Touchable,
  themedStyles,
  useDiscardGuard,
} from '../../ui/index.ts';
import { CameraScreen } from './camera-screen.tsx';
import { PdfTool } from './pdf-tool.tsx';
import { useStrings } from './strings.ts';
import type { Scan } from './use-scan.ts';

export function CameraStep({ scan, onPdf }: { scan: Scan; onPdf(uri: string): void }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const problem = useProblemStrings();
  const { premium, left } = useStanding();
  const { mode, setMode, shots, limit, room } = scan;
  useDiscardGuard(shots.length > 0, t('discard', { count: shots.length }), scan.discard);
  const warning = limit ? problem(`limit-${limit}`) : room <= 0 && t('full', { count: MAX.pages });
  return (
    <CameraScreen
      title={setMode ? common('scan') : t('addPages')}
      room={room}
      // A mistake is nearly always one photo, while homework and papers run to several.
      onPhotos={(uris, source) => scan.add(uris, source === 'album' || mode === 'mistake' ? 'crop' : 'camera')}
      badge={
        !premium && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.1}>
            {t('scansLeft', { count: left.scans })}
          </Text>
        )
      }
      leading={<PdfTool disabled={room <= 0} onPicked={onPdf} />}
      trailing={shots.length > 0 && <NextButton scan={scan} />}
    >
      <Text variant="small" tone={warning ? 'notice' : 'muted'} centred maxFontSizeMultiplier={1.2}>
        {warning || t(`purpose.${mode}`)}
      </Text>
      {setMode && (
        <Segmented
          label={t('mode')}
          options={CAPTURE_MODES}
          labelOf={(option) => common(`mode.${option}`)}
          value={mode}
          onChange={setMode}
        />
      )}
    </CameraScreen>
  );
}

function NextButton({ scan: { shots, adding, showCrop } }: { scan: Scan }): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('next', { count: shots.length })}
      disabled={adding}
      onPress={() => showCrop(0)}
      style={[layout.row, styles.next]}
    >
      <View aria-hidden>
        <StoredImage mediaKey={shots.at(-1)!.imageKey} label="" fit="cover" style={styles.thumbnail} />
      </View>
      <Text strong tabular tone="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {shots.length}
      </Text>
      <Icon glyph={ChevronRight} tone="onAccent" size={20} strong />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  next: { backgroundColor: colors.accent, borderRadius: radius.md, padding: space.xs },
  thumbnail: { borderRadius: radius.sm, height: 40, width: 40 },
  count: { paddingLeft: space.sm },
}));
