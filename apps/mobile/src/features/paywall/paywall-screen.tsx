import type { Plan } from '@notebook/domain';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { type ReactElement, useState } from 'react';
import { useSession } from '../../data/index.ts';
import { useCommonStrings } from '../../i18n/index.ts';
import { type ScreenProps, useNavigator } from '../../navigation/routes.ts';
import type { Product } from '../../ports/index.ts';
import { Banner, Button, Column, EmptyState, LoadingState, Screen, Text } from '../../ui/index.ts';
import { PolicyLinks } from '../sign-in/policy-links.tsx';
import { Benefits, Reason } from './pitch.tsx';
import { PlanPicker } from './plan-picker.tsx';
import { usePaywallStrings } from './strings.ts';
import { useCheckout } from './use-checkout.ts';
import { useLeaveWhenGranted } from './use-leave-when-granted.ts';
import { useStorefront } from './use-storefront.ts';

/** The footer does not scroll, so its text grows less. */
const FOOTER_TEXT = { centred: true, maxFontSizeMultiplier: 1.4 } as const;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactElement {
  const t = usePaywallStrings();
  const common = useCommonStrings();
  const navigator = useNavigator();
  const signedIn = useSession() === 'signed-in';
  const storefront = useStorefront();
  const { notice, undelivered, subscribe, restore } = useCheckout();
  useLeaveWhenGranted(route.params?.next);
  const [plan, setPlan] = useState<Plan>('month');

  const products = storefront.status === 'open' ? storefront.products : [];
  const product = products.find((each) => each.plan === plan) ?? products[0];
  const signIn = (): void => navigator.navigate('SignIn');
  const restoring = { label: t('restore'), onPress: signedIn ? restore : signIn };
  const owned = storefront.status === 'open' && storefront.alreadyOwned && !undelivered;

  const footer = product && (
    <>
      {notice && (
        <Text {...FOOTER_TEXT} role="alert" aria-live="polite" variant="small" tone={notice.tone} strong>
          {notice.message}
        </Text>
      )}
      {!undelivered && <Cost product={product} />}
      {signedIn ? (
        <Button label={t('subscribe')} disabled={undelivered} onPress={() => subscribe(product.plan)} />
      ) : (
        <Button label={t('signIn')} onPress={signIn} />
      )}
    </>
  );
  return (
    <Screen kind="modal" title={t('title')} footer={footer}>
      <Reason reason={route.params?.reason} />
      {storefront.status === 'unavailable' ? (
        <EmptyState
          icon={Store}
          title={t('unavailable')}
          body={t('unavailableBody')}
          action={{ label: common('retry'), onPress: storefront.retry }}
        />
      ) : (
        <Benefits />
      )}
      {storefront.status === 'loading' && <LoadingState />}
      {owned && <Banner icon={Info} tone="accent" message={t('alreadyOwned')} action={restoring} />}
      {product && (
        <Column gap="sm">
          <PlanPicker products={products} value={product.plan} onChange={setPlan} />
          {!owned && <Button kind="quiet" {...restoring} />}
          <Text variant="caption" tone="muted">
            {t('renewalTerms')}
          </Text>
          <PolicyLinks />
        </Column>
      )}
    </Screen>
  );
}

function Cost({ product: { plan, price: amount, trialDays } }: { product: Product }): ReactElement {
  const t = usePaywallStrings();
  const price = t(`price.${plan}`, { price: amount });
  return (
    <Text {...FOOTER_TEXT} variant="caption" tone="muted">
      {trialDays ? t('trialSummary', { count: trialDays, price }) : t('summary', { price })}
    </Text>
  );
}
