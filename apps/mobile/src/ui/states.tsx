import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useCommonStrings, useDescribeError } from '../i18n/index.ts';
import { type Action, Button } from './button.tsx';
import { PageDoodle } from './doodles.tsx';
import type { Glyph } from './icon.tsx';
import { Column, layout } from './layout.tsx';
import { Text } from './text.tsx';
import { space, type Tone, useColors } from './theme.ts';

interface EmptyStateProps {
  icon: Glyph | null;
  tone?: Tone;
  title: string;
  body?: string;
  action?: Action;
  children?: ReactNode;
}

/** Fills the room where content would be, and says what to do next. */
export function EmptyState({ icon, tone, title, body, action, children }: EmptyStateProps): ReactElement {
  return (
    <Column style={[layout.centre, styles.state]}>
      {icon && <PageDoodle icon={icon} tone={tone} />}
      <Text strong centred style={styles.words}>
        {title}
      </Text>
      {body ? (
        <Text variant="small" tone="muted" centred style={styles.words}>
          {body}
        </Text>
      ) : null}
      {action && <Button kind="secondary" {...action} />}
      {children}
    </Column>
  );
}

export function FailedState({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactElement {
  const t = useCommonStrings();
  return (
    <EmptyState icon={CloudOff} title={useDescribeError()(error)} action={{ label: t('retry'), onPress: onRetry }} />
  );
}

export function LoadingState({ label }: { label?: string }): ReactElement {
  const t = useCommonStrings();
  return (
    <Column style={[layout.centre, styles.state]}>
      <ActivityIndicator accessible aria-label={label ?? t('loading')} color={useColors().accent} />
      {label ? (
        <Text variant="small" tone="muted" centred>
          {label}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, padding: space.xl },
  words: { maxWidth: '100%' },
});
