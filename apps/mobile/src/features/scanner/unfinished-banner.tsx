import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { scanKey, type UnfinishedScan, useLocalState } from '../../data/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Banner } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** Leads back to photos that were taken and never confirmed: new ones, or those for one paper. */
export function UnfinishedBanner({ paperId }: { paperId?: string }): ReactElement | null {
  const t = useStrings();
  const navigator = useNavigator();
  const count = useLocalState<UnfinishedScan>(scanKey(paperId))[0]?.shots.length;
  if (!count) return null;
  const action = { label: t('resume'), onPress: () => navigator.navigate('Scanner', { paperId }) };
  return <Banner icon={Camera} tone="accent" message={t('unfinished', { count })} action={action} />;
}
