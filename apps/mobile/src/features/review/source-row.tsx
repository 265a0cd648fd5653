import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useCommonStrings } from '../../i18n/index.ts';
import { BottomSheet, Button, Card, ListRow, useAction } from '../../ui/index.ts';
import { SourceField } from '../question/label-fields.tsx';
import { useQuestionStrings } from '../question/strings.ts';

/** A capture's source. However its sheet is closed, what was typed is kept. */
export function SourceRow({
  source,
  onChange,
}: {
  source: string;
  onChange(source: string): Promise<void>;
}): ReactElement {
  const t = useQuestionStrings();
  const common = useCommonStrings();
  const [typed, setTyped] = useState<string | null>(null);
  const { run: close } = useAction(async () => {
    setTyped(null);
    if (typed !== null && typed.trim() !== source) await onChange(typed.trim());
  });
  return (
    <Card flush>
      <ListRow icon={FileText} label={t('source')} value={source || t('addSource')} onPress={() => setTyped(source)} />
      <BottomSheet
        open={typed !== null}
        title={t('sourceTitle')}
        onClose={close}
        footer={<Button label={common('done')} onPress={close} />}
      >
        <SourceField value={typed ?? ''} onChange={setTyped} />
      </BottomSheet>
    </Card>
  );
}
