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
import { type CheckoutNotice, useCheckout } from './use-checkout.ts';
import { useLeaveWhenGranted } from './use-leave-when-granted.ts';
import { useStorefront } from './use-storefront.ts';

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
      <SmallPrint product={product} notice={notice} />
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

/** Beside the button: what a tap will cost, or what became of the last one. */
function SmallPrint({ product, notice }: { product: Product; notice: CheckoutNotice | null }): ReactElement {
  const t = usePaywallStrings();
  const price = t(`price.${product.plan}`, { price: product.price });
  const cost = product.trialDays ? t('trialSummary', { count: product.trialDays, price }) : t('summary', { price });
  return (
    <Text
      role="status"
      aria-live="polite"
      centred
      strong={notice !== null}
      variant={notice ? 'small' : 'caption'}
      tone={notice?.tone ?? 'muted'}
      maxFontSizeMultiplier={1.4}
    >
      {notice?.message ?? cost}
    </Text>
  );
}
