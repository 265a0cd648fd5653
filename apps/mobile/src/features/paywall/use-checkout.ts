import type { Plan } from '@notebook/domain';
import { useState } from 'react';
import { useLive } from '../../data/hooks/use-observed.ts';
import { useDescribeError } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';
import { isPassing } from './store-link.ts';
import { useStoreLink } from './store-provider.tsx';
import { usePaywallStrings } from './strings.ts';

interface CheckoutNotice {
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

export function useCheckout(): Checkout {
  const t = usePaywallStrings();
  const describe = useDescribeError();
  const { purchases } = usePorts();
  const link = useStoreLink();
  const undelivered = useLive(link.undelivered);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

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
      const outcome = await link.purchase(plan);
      if (outcome.status === 'refused') return { tone: 'wrong', message: outcome.message };
      const { status } = outcome;
      return status === 'purchased' || status === 'cancelled' ? null : { tone: 'notice', message: t(status) };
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
