import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useData } from '../../data/index.ts';
import { layout, Row, Text, Touchable, useAction } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** The operator's privacy policy and terms, which both stores require beside a subscription. */
export function PolicyLinks(): ReactElement | null {
  const t = useStrings();
  const { api } = useData();
  const { data } = useQuery({ queryKey: ['policies'], queryFn: () => api.policies() });
  const { run: open } = useAction((url: string) => Linking.openURL(url));
  if (!data?.privacyUrl && !data?.termsUrl) return null;
  return (
    <Row wrap gap="lg" style={layout.centre}>
      {(['terms', 'privacy'] as const).map((policy) => {
        const url = data[`${policy}Url`];
        return url ? (
          <Touchable key={policy} role="link" onPress={() => open(url)} style={layout.centre}>
            <Text variant="small" tone="accent">
              {t(policy)}
            </Text>
          </Touchable>
        ) : null;
      })}
    </Row>
  );
}
