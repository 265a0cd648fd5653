import { MAX, type Paper, SUBJECTS } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { useData } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { BottomSheet, Button, ChoiceChips, Field, useAction } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

interface DetailsSheetProps {
  paper: Paper;
  renaming: boolean;
  onClose(): void;
}

/** However it is closed, what was typed is kept. An untouched field is left for the first page to suggest. */
export function DetailsSheet({ paper, renaming, onClose }: DetailsSheetProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { papers } = useData();
  const [edit, setEdit] = useState<Partial<Pick<Paper, 'title' | 'subject'>>>({});
  const { title, subject } = { ...paper, ...edit };
  const { run: finish, busy } = useAction(async () => {
    await papers.edit(paper.id, 'title' in edit ? { ...edit, title: title.trim() } : edit);
    onClose();
  });
  return (
    <BottomSheet
      open
      title={t('details')}
      onClose={finish}
      footer={<Button label={common('done')} busy={busy} onPress={finish} />}
    >
      <Field
        label={t('titleField')}
        placeholder={t('untitled')}
        value={title}
        maxLength={MAX.titleLength}
        autoFocus={renaming}
        returnKeyType="done"
        onChangeText={(typed) => setEdit({ ...edit, title: typed })}
        onSubmitEditing={() => finish()}
      />
      <ChoiceChips
        label={common('subject')}
        options={SUBJECTS}
        labelOf={(each) => common(`subject.${each}`)}
        value={subject}
        onChange={(chosen) => setEdit({ ...edit, subject: chosen })}
      />
    </BottomSheet>
  );
}
