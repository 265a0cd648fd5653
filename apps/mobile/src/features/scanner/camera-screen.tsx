import Images from 'lucide-react-native/icons/images';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { usePorts } from '../../ports/context.ts';
import type { CameraHandle } from '../../ports/index.ts';
import {
  BottomBar,
  IconButton,
  layout,
  Row,
  radius,
  Screen,
  space,
  Tool,
  Touchable,
  themedStyles,
  useAction,
  useColors,
  useToast,
} from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import { useCameraAccess } from './use-camera-access.ts';
import { Viewfinder } from './viewfinder.tsx';

type PhotoSource = 'camera' | 'album';

interface CameraScreenProps {
  title: string;
  /** How many more photos may be taken. */
  room: number;
  onPhotos(uris: string[], source: PhotoSource): Promise<void>;
  /** In the header, before the torch. */
  badge?: ReactNode;
  /** Beside the album. */
  leading?: ReactNode;
  /** Beside the shutter, across from the album. */
  trailing?: ReactNode;
  /** Between the viewfinder and the shutter. */
  children?: ReactNode;
}

/** A viewfinder with its torch, shutter and album. The album works whatever becomes of the camera. */
export function CameraScreen({
  title,
  room,
  onPhotos,
  badge,
  leading,
  trailing,
  children,
}: CameraScreenProps): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const colors = useColors();
  const toast = useToast();
  const { album } = usePorts();
  const access = useCameraAccess();
  const camera = useRef<CameraHandle>(null);
  const [torch, setTorch] = useState(false);
  const live = access.state === 'granted';
  const { run: obtain, busy } = useAction(async (source: PhotoSource) => {
    const uris = source === 'album' ? await album.pick(room) : [await camera.current!.takePhoto()];
    if (uris.length > room) toast({ message: t('leftOut', { count: uris.length - room }) });
    if (uris.length > 0) await onPhotos(uris.slice(0, room), source);
  });
  return (
    <Screen
      kind="modal"
      title={title}
      scroll={false}
      actions={
        <Row gap="xs" style={!live && styles.lastInHeader}>
          {badge}
          {live && (
            <IconButton icon={torch ? Zap : ZapOff} label={t('torch')} on={torch} onPress={() => setTorch(!torch)} />
          )}
        </Row>
      }
    >
      <Viewfinder access={access} cameraRef={camera} torch={torch} />
      <BottomBar style={styles.controls}>
        {children}
        <Row>
          <Row grow gap="xs" style={layout.centre}>
            <Tool icon={Images} label={t('album')} disabled={room <= 0} onPress={() => obtain('album')} />
            {leading}
          </Row>
          <Touchable
            aria-label={t('shutter')}
            aria-busy={busy}
            disabled={!live || room <= 0}
            onPress={() => obtain('camera')}
            style={styles.shutter}
          >
            <View style={[layout.centre, styles.disc]}>
              {busy && <ActivityIndicator aria-hidden color={colors.canvas} />}
            </View>
          </Touchable>
          <Row grow style={layout.centre}>
            {trailing}
          </Row>
        </Row>
      </BottomBar>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  lastInHeader: { paddingRight: space.md },
  controls: { gap: space.md, paddingBottom: space.lg, paddingHorizontal: space.lg, paddingTop: space.md },
  shutter: {
    borderColor: colors.text,
    borderRadius: radius.round,
    borderWidth: 3,
    height: 72,
    padding: space.xs,
    width: 72,
  },
  disc: { backgroundColor: colors.text, borderRadius: radius.round, flex: 1 },
}));
