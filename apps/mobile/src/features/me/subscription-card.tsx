import { dayIn, FREE_LIMITS, isPremium, type Limit, NO_ENTITLEMENT } from '@notebook/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useData, useStanding, useToday } from '../../data/index.ts';
import { useFormatDay } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { usePorts } from '../../ports/context.ts';
import {
  Button,
  Card,
  Column,
  layout,
  ProgressBar,
  Row,
  space,
  Tag,
  Text,
  typeScale,
  useToast,
} from '../../ui/index.ts';
import { useStoreLink } from '../paywall/store-provider.tsx';
import { usePaywallStrings } from '../paywall/strings.ts';
import { useStrings } from './strings.ts';

const LIMITS = Object.keys(FREE_LIMITS) as Limit[];

export function SubscriptionCard(): ReactElement {
  const t = useStrings();
  const toast = useToast();
  const navigator = useNavigator();
  const { purchases } = usePorts();
  const store = useStoreLink();
  const { account, premium, used } = useStanding();

  async function manage(): Promise<void> {
    await store.connect().then(
      () => purchases.manage(),
      () => toast({ message: t('noStore') }),
    );
  }

  return (
    <Card>
      <PlanStatus />
      <Row wrap gap="lg" style={styles.meters}>
        {LIMITS.map((limit) => (
          <Meter key={limit} label={t(`used.${limit}`)} used={used[limit]} of={premium ? null : FREE_LIMITS[limit]} />
        ))}
      </Row>
      {!premium && <Button kind="secondary" label={t('upgrade')} onPress={() => navigator.navigate('Paywall')} />}
      {/* Also after it has ended: the store may be holding it for a failed payment. */}
      {account && account.entitlement.plan !== 'none' && (
        <Button kind={premium ? 'secondary' : 'quiet'} label={t('manage')} onPress={manage} />
      )}
    </Card>
  );
}

function PlanStatus(): ReactElement {
  const t = useStrings();
  const paywall = usePaywallStrings();
  const formatDay = useFormatDay();
  const today = useToday();
  const { clock } = useData();
  const { account, premium } = useStanding();
  const entitlement = account?.entitlement ?? NO_ENTITLEMENT;
  const { plan, expiresAt, willRenew } = entitlement;
  // Past its end, and held only because the API cannot be asked.
  const unconfirmed = premium && !isPremium(entitlement, clock.nowMs());
  const status = unconfirmed ? 'grace' : entitlement.status;

  function outlook(): string | null {
    if (!account || !expiresAt) return null;
    if (unconfirmed) return t('unconfirmed');
    const date = formatDay(dayIn(account.user.timeZone, Date.parse(expiresAt)), today);
    if (!premium) return t('ended', { date });
    if (status === 'grace') return t('paymentFailed', { date });
    return t(willRenew ? 'renews' : 'ends', { date });
  }

  const detail = outlook();
  return (
    <Column gap="xs">
      <Row wrap>
        <Text role="heading" strong style={layout.shrink}>
          {premium && plan !== 'none' ? t('premium', { plan: paywall(`plan.${plan}`) }) : t('free')}
        </Text>
        {premium && status !== 'expired' && (
          <Tag tone={status === 'grace' ? 'notice' : 'accent'} label={t(`status.${status}`)} />
        )}
      </Row>
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Column>
  );
}

function Meter({ label, used, of }: { label: string; used: number; of: number | null }): ReactElement {
  const t = useStrings();
  const within = Math.min(used, of ?? used);
  return (
    <Column gap="xs" style={styles.meter}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="small" tone="muted" tabular style={styles.figures}>
        <Text variant="title" tabular>
          {within}
        </Text>
        {of === null ? null : ` / ${of}`}
      </Text>
      {of !== null && <ProgressBar label={label} done={within} total={of} />}
      {used > within && (
        <Text variant="caption" tone="notice">
          {t('beyond', { count: used - within })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  meters: { alignItems: 'flex-start', paddingBottom: space.xs },
  meter: { flexGrow: 1, minWidth: '28%' },
  figures: { lineHeight: typeScale.title.lineHeight },
});
