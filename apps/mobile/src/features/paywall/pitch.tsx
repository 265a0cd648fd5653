import { FREE_LIMITS, FREE_PHOTOS_A_DAY, type Limit } from '@notebook/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Icon, layout, PenStroke, Row, radius, space, Text, themedStyles } from '../../ui/index.ts';
import { usePaywallStrings } from './strings.ts';

const BENEFITS = [
  { name: 'scans', icon: Camera },
  { name: 'storage', icon: Files },
  { name: 'notes', icon: BookOpen },
] as const;

export function Reason({ reason = 'none' }: { reason?: Limit | 'note' | 'none' }): ReactElement {
  const t = usePaywallStrings();
  return (
    <Column gap="xs">
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
        {t(`reason.${reason}`, FREE_LIMITS)}
      </Text>
      <PenStroke />
      <Text variant="small" tone="muted">
        {t(`otherwise.${reason}`, { ...FREE_LIMITS, photos: FREE_PHOTOS_A_DAY })}
      </Text>
    </Column>
  );
}

export function Benefits(): ReactElement {
  const t = usePaywallStrings();
  const styles = useStyles();
  return (
    <Column role="list" gap="sm">
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} role="listitem" gap="md">
          <View style={[layout.centre, styles.badge]}>
            <Icon glyph={icon} tone="accent" size={18} />
          </View>
          <Text style={layout.grow}>{t(`benefit.${name}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: { backgroundColor: colors.accentSoft, borderRadius: radius.round, height: space.xxl, width: space.xxl },
}));
