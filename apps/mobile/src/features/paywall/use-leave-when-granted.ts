import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useData, useStanding } from '../../data/index.ts';
import { type BlockedScreen, useNavigator } from '../../navigation/routes.ts';
import { useToast } from '../../ui/index.ts';
import { usePaywallStrings } from './strings.ts';

/** Goes on with what the user was doing once the account gains Premium, however that came about. */
export function useLeaveWhenGranted(next: BlockedScreen | undefined): void {
  const t = usePaywallStrings();
  const toast = useToast();
  const navigator = useNavigator();
  const { premium, account } = useStanding();
  const { refresh } = useData().account;
  useEffect(() => void refresh(), [refresh]);
  const premiumUntil = premium ? account?.entitlement.expiresAt : null;
  const [untilAtOpening] = useState(premiumUntil);
  const granted = useIsFocused() && premium && premiumUntil !== untilAtOpening;
  useEffect(() => {
    if (!granted) return;
    toast({ message: t('granted') });
    navigator.dispatch(next ? StackActions.replace(next.name, next.params) : StackActions.pop());
  }, [granted, navigator, next, t, toast]);
}
