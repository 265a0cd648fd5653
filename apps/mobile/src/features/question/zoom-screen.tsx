import { type Rotation, rotateSize } from '@notebook/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactElement, useState } from 'react';
import { Framed, Stage, useViewport, ZoomButton } from '../../gestures/index.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { Picture } from '../../pictures/index.ts';
import { IconButton, Screen, space } from '../../ui/index.ts';
import { useQuestionStrings } from './strings.ts';

/** Most questions are wide strips, so turning one sideways gives it the length of the screen. */
export function ZoomScreen({ route }: ScreenProps<'Zoom'>): ReactElement {
  const t = useQuestionStrings();
  const { source, label } = route.params;
  const [rotation, setRotation] = useState<Rotation>(0);
  const viewport = useViewport(rotateSize(source.size, rotation), space.sm);
  return (
    <Screen
      kind="modal"
      title={label}
      scroll={false}
      actions={
        <>
          <IconButton
            repeats
            icon={RotateCw}
            label={t('sideways')}
            on={rotation > 0}
            onPress={() => setRotation(rotation ? 0 : 90)}
          />
          <ZoomButton viewport={viewport} />
        </>
      }
    >
      <Stage
        viewport={viewport}
        beginDrag={(from) => ({
          move: viewport.beginPan(from),
          end: (at, tapped) => tapped && viewport.toggleZoom(at),
        })}
      >
        <Framed frame={viewport.frame} size={source.size} rotation={rotation}>
          <Picture source={source} label={label} />
        </Framed>
      </Stage>
    </Screen>
  );
}
