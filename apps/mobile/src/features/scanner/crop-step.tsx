import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStepBack } from '../../navigation/use-step-back.ts';
import { StoredImage } from '../../pictures/index.ts';
import { IconButton, Screen, Tool, useUndoToast } from '../../ui/index.ts';
import { CropEditor, CropFooter } from '../crop/crop-editor.tsx';
import { useCropStrings } from '../crop/strings.ts';
import { cropIn } from './shots.ts';
import type { Scan } from './use-scan.ts';

export function CropStep({ scan, index }: { scan: Scan; index: number }): ReactElement {
  const t = useCropStrings();

  const undoToast = useUndoToast();
  useStepBack(() => scan.showCrop(null));
  const shot = scan.shots[index]!;
  const { imageKey, size, found } = shot;
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        <IconButton
          icon={Trash}
          label={t('removePhoto')}
          onPress={() => undoToast(t('photoRemoved'), ...scan.remove(index))}
        />
      }
      footer={
        <CropFooter
          index={index}
          count={scan.shots.length}
          onChange={scan.showCrop}
          action={{
            label: scan.room < 0 ? t('tooMany', { count: -scan.room }) : t('confirm'),
            disabled: scan.room < 0,
            onPress: scan.confirm,
          }}
        />
      }
    >
      <CropEditor
        photoId={imageKey}
        photo={
          <StoredImage mediaKey={imageKey} label={t('photo', { number: index + 1 })} style={StyleSheet.absoluteFill} />
        }
        size={size}
        crop={cropIn(scan.mode, shot)}
        found={found}
        tasks={scan.mode === 'mistake' ? ['boxes', 'corners'] : ['corners']}
        onChange={(changed) => scan.recrop(index, changed)}
        moreTools={
          <Tool icon={ImagePlus} label={t('addPhoto')} disabled={scan.room <= 0} onPress={() => scan.showCrop(null)} />
        }
      />
    </Screen>
  );
}
