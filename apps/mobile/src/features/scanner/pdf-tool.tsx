import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useSession } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { usePorts } from '../../ports/context.ts';
import { Tool, useToast } from '../../ui/index.ts';
import { usePdfStrings } from './pdf-strings.ts';

export function PdfTool({ disabled, onPicked }: { disabled: boolean; onPicked(uri: string): void }): ReactElement {
  const t = usePdfStrings();
  const common = useCommonStrings();
  const toast = useToast();
  const navigator = useNavigator();
  const session = useSession();
  const { documentPicker } = usePorts();
  async function pick(): Promise<void> {
    if (session !== 'signed-in') {
      const action = { label: common('signIn'), onPress: () => navigator.navigate('SignIn') };
      return toast({ message: t('needsAccount'), action });
    }
    const uri = await documentPicker.pick('pdf');
    if (uri) onPicked(uri);
  }
  return <Tool icon={FileText} label={t('tool')} disabled={disabled} onPress={pick} />;
}
