import type { User } from '@notebook/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigator } from '../../navigation/routes.ts';
import {
  Button,
  Card,
  Column,
  Icon,
  layout,
  Row,
  radius,
  space,
  Text,
  Touchable,
  themedStyles,
} from '../../ui/index.ts';
import { useStrings } from './strings.ts';
import { useGradeName } from './use-grade-name.ts';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const t = useStrings();
  const navigator = useNavigator();
  const gradeName = useGradeName();
  const identity = user.signInMethod === 'phone' ? user.maskedPhone : t(`method.${user.signInMethod}`);
  return (
    <Touchable onPress={() => navigator.navigate('Profile')}>
      <Card style={layout.row}>
        <Avatar name={user.displayName} />
        <Column gap="xs" grow>
          <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {user.displayName || t('addName')}
          </Text>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={1.5}>
            {user.grade ? `${identity} · ${gradeName(user.grade)}` : identity}
          </Text>
        </Column>
        <Icon glyph={ChevronRight} tone="muted" size={18} />
      </Card>
    </Touchable>
  );
}

export function GuestCard(): ReactElement {
  const t = useStrings();
  const navigator = useNavigator();
  return (
    <Card>
      <Row gap="md">
        <Avatar name="" />
        <Text variant="title">{t('guest')}</Text>
      </Row>
      <Text variant="small" tone="muted">
        {t('guestBody')}
      </Text>
      <Button label={t('signIn')} onPress={() => navigator.navigate('SignIn')} />
    </Card>
  );
}

function Avatar({ name }: { name: string }): ReactElement {
  const [initial] = name;
  return (
    <View aria-hidden style={[layout.centre, useStyles().avatar]}>
      {initial ? (
        <Text variant="title" tone="accent" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon glyph={UserRound} tone="accent" size={24} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  avatar: { backgroundColor: colors.accentSoft, borderRadius: radius.round, height: space.huge, width: space.huge },
}));
