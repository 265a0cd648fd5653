import { type CaptureView, useData } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { useConfirm } from '../../ui/index.ts';
import { useCaptureStrings } from './strings.ts';

/** Asks first, since this cannot be undone. It leaves the screen, unless that shows the capture's paper. */
export function useDeleteCapture({ id, paperId }: CaptureView): () => Promise<void> {
  const t = useCaptureStrings();
  const common = useCommonStrings();
  const confirm = useConfirm();
  const navigator = useNavigator();
  const { captures } = useData();
  return async () => {
    const body = t(paperId ? 'deletePagesBody' : 'deleteBody');
    if (!(await confirm({ title: t('deleteTitle'), body, confirmLabel: common('delete'), danger: true }))) return;
    await captures.remove(id);
    if (!paperId) navigator.goBack();
  };
}
