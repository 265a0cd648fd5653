import { MAX } from '@notebook/domain';
import { type ReactElement, useState } from 'react';
import { useData, useStanding } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { Button, ChoiceChips, Column, Field, Screen, Text, useDiscardGuard } from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import { GRADES, useGradeName } from './use-grade-name.ts';

export function ProfileScreen(): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const gradeName = useGradeName();
  const { api, account } = useData();
  const saved = useStanding().account?.user ?? { displayName: '', grade: null };
  const [displayName, setDisplayName] = useState(saved.displayName);
  const [grade, setGrade] = useState(saved.grade);
  const release = useDiscardGuard(displayName !== saved.displayName || grade !== saved.grade);

  async function save(): Promise<void> {
    account.set(await api.updateProfile({ body: { displayName, grade } }));
    release();
    navigator.goBack();
  }

  return (
    <Screen title={t('profile')} footer={<Button label={common('save')} onPress={save} />}>
      <Field label={t('name')} value={displayName} maxLength={MAX.nameLength} onChangeText={setDisplayName} />
      <Column gap="xs">
        <ChoiceChips
          label={t('grade')}
          options={[...GRADES, null]}
          labelOf={gradeName}
          value={grade}
          onChange={setGrade}
        />
        <Text variant="small" tone="muted">
          {t('gradeHint')}
        </Text>
      </Column>
    </Screen>
  );
}
