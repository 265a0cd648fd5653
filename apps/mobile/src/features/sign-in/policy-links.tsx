import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useData } from '../../data/index.ts';
import { layout, Row, Text, Touchable, useAction } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** Where mainland China asks that an ICP number lead. */
const ICP_REGISTER = 'https://beian.miit.gov.cn/';

/** The operator's terms and privacy policy and, `withNotices`, their deletion page and ICP number. */
export function PolicyLinks({ withNotices = false }: { withNotices?: boolean }): ReactElement | null {
  const t = useStrings();
  const { api } = useData();
  const { data } = useQuery({ queryKey: ['policies'], queryFn: () => api.policies() });
  const { run: open } = useAction((url: string) => Linking.openURL(url));
  const links = [
    { label: t('terms'), url: data?.termsUrl },
    { label: t('privacy'), url: data?.privacyUrl },
    { label: t('deletion'), url: withNotices && data?.deletionUrl },
    { label: data?.icpNumber, url: withNotices && data?.icpNumber && ICP_REGISTER },
  ].flatMap(({ label, url }) => (url ? { label, url } : []));
  if (links.length === 0) return null;
  return (
    <Row wrap gap="lg" style={layout.centre}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" onPress={() => open(url)} style={layout.centre}>
          <Text variant="small" tone="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
