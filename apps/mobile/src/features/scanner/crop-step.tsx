import { WHOLE_FRAME } from '@notebook/domain';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Maximize from 'lucide-react-native/icons/maximize';
import ScanText from 'lucide-react-native/icons/scan-text';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { distance } from '../../gestures/index.ts';
import { Button, IconButton, Pager, Screen, Tool, useUndoToast } from '../../ui/index.ts';
import { CropEditor } from '../crop/crop-editor.tsx';
import { useCropStrings } from '../crop/strings.ts';
import { cropIn } from './shots.ts';
import type { Scan } from './use-scan.ts';

export function CropStep({ scan, index }: { scan: Scan; index: number }): ReactElement {
  const t = useCropStrings();
  const navigation = useNavigation();
  const undoToast = useUndoToast();
  usePreventRemove(true, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? scan.showCrop(null) : navigation.dispatch(action),
  );
  const shot = scan.shots[index]!;
  const { image, crop, found } = shot;
  const uncropped = crop.corners.every((corner, at) => distance(corner, WHOLE_FRAME[at]!) === 0);
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={Trash}
          label={t('removePhoto')}
          onPress={() => undoToast(t('photoRemoved'), scan.remove(index))}
        />
      }
      footer={<Button label={t('confirm')} onPress={scan.confirm} />}
    >
      <CropEditor
        photoId={image.uri}
        photo={
          <Image
            accessible
            aria-label={t('photo', { number: index + 1 })}
            source={{ uri: image.uri }}
            fadeDuration={0}
            style={StyleSheet.absoluteFill}
          />
        }
        size={image.size}
        crop={cropIn(scan.mode, shot)}
        can={{ corners: true, boxes: scan.mode === 'mistake' }}
        onChange={(changed) => scan.recrop(index, changed)}
        pager={<Pager index={index} count={scan.shots.length} onChange={scan.showCrop} />}
        moreTools={
          <>
            {uncropped && found ? (
              <Tool
                icon={ScanText}
                label={t('findEdges')}
                onPress={() => scan.recrop(index, { ...crop, corners: found })}
              />
            ) : (
              <Tool
                icon={Maximize}
                label={t('wholePhoto')}
                disabled={uncropped}
                onPress={() => scan.recrop(index, { ...crop, corners: WHOLE_FRAME })}
              />
            )}
            <Tool
              icon={ImagePlus}
              label={t('addPhoto')}
              disabled={scan.room <= 0}
              onPress={() => scan.showCrop(null)}
            />
          </>
        }
      />
    </Screen>
  );
}
