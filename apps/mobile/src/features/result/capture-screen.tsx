import ImageOff from 'lucide-react-native/icons/image-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { type CaptureView, useCapture, useDrafts } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import { TurnedImage } from '../../pictures/index.ts';
import {
  Button,
  EmptyState,
  IconButton,
  LoadingState,
  radius,
  Screen,
  space,
  Text,
  themedStyles,
} from '../../ui/index.ts';
import { CaptureStatus } from '../captures/capture-status.tsx';
import { progressOf } from '../captures/progress.ts';
import { useCaptureStrings } from '../captures/strings.ts';
import { useDeleteCapture } from '../captures/use-delete-capture.ts';
import { HomeworkResult } from '../homework/homework-result.tsx';
import { MistakeReview } from '../review/mistake-review.tsx';
import { useStartScan } from '../scanner/use-start-scan.ts';

/** A Mistake or Homework capture on its way, and then its result. A Paper capture shows as its paper. */
export function CaptureScreen({ route }: ScreenProps<'Capture'>): ReactElement {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const capture = useCapture(route.params.captureId);
  const drafts = useDrafts(route.params.captureId);
  if (!capture) {
    const back = { label: common('back'), onPress: navigator.goBack };
    return (
      <Screen>
        {capture === null ? <EmptyState icon={ImageOff} title={t('gone')} action={back} /> : <LoadingState />}
      </Screen>
    );
  }
  if (drafts) return <MistakeReview key={capture.id} capture={capture} drafts={drafts} />;
  if (capture.mode === 'homework' && capture.status === 'done') return <HomeworkResult capture={capture} />;
  return <Unfinished capture={capture} />;
}

function Unfinished({ capture }: { capture: CaptureView }): ReactElement {
  const t = useCaptureStrings();
  const startScan = useStartScan();
  const remove = useDeleteCapture(capture);
  const styles = useStyles();
  const { mode, failure, photos, page } = capture;
  const { imageKey, size, rotation } = photos[page - 1]!;
  return (
    <Screen
      title={t(`title.${mode}`)}
      actions={!failure && <IconButton icon={Trash} label={t('deleteCapture')} onPress={remove} />}
      footer={<Button kind="secondary" label={t('scanAnother')} onPress={() => startScan({ mode }, 'replace')} />}
    >
      <TurnedImage
        {...{ size, rotation }}
        mediaKey={imageKey}
        label={t('photo')}
        margin={space.lg}
        style={styles.desk}
      />
      <CaptureStatus capture={capture} />
      {progressOf(capture) && (
        <Text variant="small" tone="muted" centred>
          {t('background')}
        </Text>
      )}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  desk: { backgroundColor: colors.sunken, borderRadius: radius.md, flexGrow: 1, minHeight: 160, overflow: 'hidden' },
}));
