import { addRotation, type Crop, MAX, type Size } from '@notebook/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SquareX from 'lucide-react-native/icons/square-x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space, Text, Tool, Toolbar } from '../../ui/index.ts';
import { type CropAbilities, CropCanvas } from './crop-canvas.tsx';
import { useCropStrings } from './strings.ts';

interface CropEditorProps {
  /** Tells one photo from the next. */
  photoId: string;
  photo: ReactNode;
  size: Size;
  crop: Crop;
  can: CropAbilities;
  onChange(crop: Crop): void;
  pager: ReactNode;
  moreTools?: ReactNode;
}

function hintFor({ boxes }: Crop, can: CropAbilities): 'corners' | 'firstBox' | 'nextBox' | 'full' {
  if (!can.boxes) return 'corners';
  if (boxes.length >= MAX.boxesPerPhoto) return 'full';
  return boxes.length === 0 ? 'firstBox' : 'nextBox';
}

export function CropEditor({ photoId, photo, pager, moreTools, ...canvas }: CropEditorProps): ReactElement {
  const t = useCropStrings();
  const { crop, can, onChange } = canvas;
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const doomed = crop.boxes.find(({ id }) => id === selectedId) ?? crop.boxes.at(-1);
  return (
    <>
      <View style={[layout.centre, styles.hint]}>
        <Text variant="small" tone="muted" centred aria-live="polite" maxFontSizeMultiplier={1.2}>
          {t(`hint.${hintFor(crop, can)}`, { count: crop.boxes.length })}
        </Text>
      </View>
      <CropCanvas key={`${photoId} ${crop.rotation}`} {...canvas} selectedId={selectedId} onSelect={setSelectedId}>
        {photo}
      </CropCanvas>
      {pager}
      <Toolbar>
        <Tool
          icon={RotateCw}
          label={t('rotate')}
          onPress={() => onChange({ ...crop, rotation: addRotation(crop.rotation, 90) })}
        />
        {can.boxes && (
          <Tool
            icon={SquareX}
            label={t('deleteBox')}
            disabled={!doomed}
            onPress={() => onChange({ ...crop, boxes: crop.boxes.filter((box) => box !== doomed) })}
          />
        )}
        {moreTools}
      </Toolbar>
    </>
  );
}

// Room for two lines, so that the photo stays put when the hint changes.
const styles = StyleSheet.create({ hint: { minHeight: 40, paddingHorizontal: space.lg } });
