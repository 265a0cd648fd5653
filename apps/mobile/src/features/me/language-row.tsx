import { LANGUAGES } from '@notebook/domain';
import Check from 'lucide-react-native/icons/check';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { useData, usePreferences } from '../../data/index.ts';
import { BottomSheet, Icon, ListRow } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

export function LanguageRow(): ReactElement {
  const t = useStrings();
  const { preferences } = useData();
  const chosen = usePreferences().language;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Languages}
        label={t('language')}
        value={t(`language.${chosen ?? 'system'}`)}
        onPress={() => setOpen(true)}
      />
      <BottomSheet flush open={open} title={t('language')} onClose={() => setOpen(false)}>
        {[null, ...LANGUAGES].map((language) => (
          <ListRow
            key={language ?? 'system'}
            label={t(`language.${language ?? 'system'}`)}
            trailing={language === chosen ? <Icon glyph={Check} tone="accent" strong /> : null}
            onPress={() => {
              setOpen(false);
              return preferences.set({ language });
            }}
          />
        ))}
      </BottomSheet>
    </>
  );
}
