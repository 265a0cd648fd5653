import type { Limit } from '@notebook/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { type CaptureView, hasEdits, reviewKey, useData, usePaper, type WaitReason } from '../../data/index.ts';
import { useCommonStrings, useProblemStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { type Action, Banner, Button, Column, ProgressBar, Row, Text, useConfirm } from '../../ui/index.ts';
import { ScanningTips } from '../scanner/tips.tsx';
import { useStartScan } from '../scanner/use-start-scan.ts';
import { progressOf } from './progress.ts';
import { useCaptureStrings } from './strings.ts';
import { useDeleteCapture } from './use-delete-capture.ts';

/** The stage that a capture is at, what it waits for, or why it failed. Nothing once it is done. */
export function CaptureStatus({ capture }: { capture: CaptureView }): ReactElement | null {
  const t = useCaptureStrings();
  const { waiting, failure, page, photos } = capture;
  if (failure) return <Failure capture={capture} />;
  if (waiting && waiting !== 'uploading') return <Waiting capture={capture} reason={waiting} />;
  const progress = progressOf(capture);
  if (!progress) return null;
  const step = t(`step.${progress.step}`);
  const label = photos.length > 1 ? t('onPage', { step, page, pages: photos.length }) : step;
  return (
    <Column gap="sm">
      <Text role="status" strong centred tabular maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      <ProgressBar label={label} done={progress.share} total={1} />
    </Column>
  );
}

type Hindrance = Exclude<WaitReason, 'uploading'>;

function Waiting({ capture, reason }: { capture: CaptureView; reason: Hindrance }): ReactElement {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const { captures } = useData();
  const signIn = { label: common('signIn'), onPress: () => navigator.navigate('SignIn') };
  const plans = (limit: Limit): Action => ({
    label: common('seePlans'),
    onPress: () => navigator.navigate('Paywall', { reason: limit }),
  });
  const actions: Record<Hindrance, Action | undefined> = {
    guest: signIn,
    expired: signIn,
    offline: undefined,
    retrying: { label: t('tryNow'), onPress: () => captures.retry(capture.id) },
    'limit-scans': plans('scans'),
    'limit-questions': plans('questions'),
    'limit-papers': plans('papers'),
  };
  const message = t(reason === 'guest' && capture.mode === 'homework' ? 'wait.guestHomework' : `wait.${reason}`);
  return <Banner icon={Clock} message={message} action={actions[reason]} />;
}

function Failure({ capture }: { capture: CaptureView }): ReactElement {
  const common = useCommonStrings();
  const problem = useProblemStrings();
  const { captures } = useData();
  const remove = useDeleteCapture(capture);
  // A paper of several photos has `SkipPage`.
  const isUnreadable = capture.failure === 'nothing-readable' && !(capture.paperId && capture.photos.length > 1);
  return (
    <Column gap="sm">
      <Banner icon={CircleAlert} tone="wrong" message={problem(capture.failure!)} />
      {capture.paperId && <SkipPage capture={capture} paperId={capture.paperId} />}
      {(isUnreadable || capture.failure === 'image-too-small') && <ScanningTips />}
      <Row wrap>
        <Button grow kind="danger" label={common('delete')} onPress={remove} />
        {isUnreadable ? (
          <PastUnreadable capture={capture} />
        ) : (
          <Button grow kind="secondary" label={common('retry')} onPress={() => captures.retry(capture.id)} />
        )}
      </Row>
    </Column>
  );
}

/** Trying again cannot help: an only photo is taken anew, and one among several is left out. */
function PastUnreadable({
  capture: { id, mode, paperId, photos, failedPhotoId },
}: {
  capture: CaptureView;
}): ReactElement {
  const t = useCaptureStrings();
  const startScan = useStartScan();
  const { captures, papers, localState } = useData();
  async function retake(): Promise<void> {
    const paper = papers.all.value.find((each) => each.id === paperId);
    if (paper?.pages.some(({ captureId }) => captureId !== id)) startScan({ paperId: paper.id });
    else startScan({ mode }, 'replace');
    if (!hasEdits(localState.get(reviewKey(id)))) await captures.remove(id);
  }
  const number = photos.findIndex((photo) => photo.id === failedPhotoId) + 1;
  const skip = { label: t('skipPhoto', { number }), onPress: () => captures.retry(id) };
  return <Button grow kind="secondary" {...(photos.length > 1 ? skip : { label: t('retake'), onPress: retake })} />;
}

/** Offered where the failed photo holds up other pages of its paper. */
function SkipPage({ capture, paperId }: { capture: CaptureView; paperId: string }): ReactElement | null {
  const t = useCaptureStrings();
  const confirm = useConfirm();
  const { captures, papers } = useData();
  const pages = usePaper(paperId)?.pages ?? [];
  const failed = pages.find(({ id }) => id === capture.failedPhotoId);
  const holdsUpOthers = pages.some((page) => page !== failed && page.captureId === capture.id && !page.restoredPageKey);
  if (!failed || !holdsUpOthers) return null;
  const number = pages.indexOf(failed) + 1;
  const skip = async (): Promise<void> => {
    const question = { title: t('skipTitle', { number }), body: t('skipBody'), confirmLabel: t('skipConfirm') };
    if (!(await confirm({ ...question, danger: true }))) return;
    await papers.removePage(paperId, failed.id);
    await captures.retry(capture.id);
  };
  return <Button kind="secondary" label={t('skipPage', { number })} onPress={skip} />;
}
