import type { Plan } from '@notebook/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useLive } from '../../data/hooks/use-observed.ts';
import { useStanding } from '../../data/index.ts';
import { useDescribeError } from '../../i18n/index.ts';
import { useNavigator } from '../../navigation/routes.ts';
import { usePorts } from '../../ports/context.ts';
import { useToast } from '../../ui/index.ts';
import { isPassing } from './store-link.ts';
import { useStoreLink } from './store-provider.tsx';
import { usePaywallStrings } from './strings.ts';

export interface CheckoutNotice {
  tone: 'notice' | 'wrong';
  message: string;
}

interface Checkout {
  notice: CheckoutNotice | null;
  /** Paid for and on its way, so it must not be bought again. */
  undelivered: boolean;
  subscribe(plan: Plan): Promise<void>;
  restore(): Promise<void>;
}

/** Goes back to what the user was doing once the account gains Premium, however that came about. */
function useLeaveWhenGranted(): void {
  const t = usePaywallStrings();
  const toast = useToast();
  const navigator = useNavigator();
  const { premium, account } = useStanding();
  const premiumUntil = premium ? account?.entitlement.expiresAt : null;
  const [untilAtOpening] = useState(premiumUntil);
  const granted = useIsFocused() && premium && premiumUntil !== untilAtOpening;
  useEffect(() => {
    if (!granted) return;
    toast({ message: t('granted') });
    navigator.goBack();
  }, [granted, navigator, t, toast]);
}

export function useCheckout(): Checkout {
  const t = usePaywallStrings();
  const describe = useDescribeError();
  const { purchases } = usePorts();
  const link = useStoreLink();
  const undelivered = useLive(link.undelivered);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);
  useLeaveWhenGranted();

  async function attempt(step: () => Promise<CheckoutNotice | null>): Promise<void> {
    setNotice(null);
    try {
      // Tells the store who is buying, which changes when a guest signs in from here.
      await link.connect();
      setNotice(await step());
    } catch (error) {
      setNotice({ tone: 'wrong', message: describe(error) });
    }
  }

  async function buy(plan: Plan): Promise<CheckoutNotice | null> {
    try {
      const outcome = await purchases.purchase(plan);
      if (outcome.status === 'refused') return { tone: 'wrong', message: outcome.message };
      return outcome.status === 'pending' ? { tone: 'notice', message: t('pending') } : null;
    } catch (error) {
      if (isPassing(error)) return null;
      throw error;
    }
  }

  return {
    notice: undelivered ? { tone: 'notice', message: t('undelivered') } : notice,
    undelivered,
    subscribe: (plan) => attempt(() => buy(plan)),
    restore: () =>
      attempt(async () =>
        (await purchases.restore()) > 0 ? null : { tone: 'notice', message: t('nothingToRestore') },
      ),
  };
}
