import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { EmptyState, FailedState, LoadingState } from '../../ui/index.ts';
import { useStrings } from './strings.ts';

/** What stands in for a query that has no answer yet. A paused one goes on by itself when the phone is online. */
export function NotLoaded({ query, offlineTitle }: { query: UseQueryResult; offlineTitle: string }): ReactElement {
  const t = useStrings();
  if (query.isPaused) return <EmptyState icon={WifiOff} title={offlineTitle} body={t('offlineBody')} />;
  return query.isError ? <FailedState error={query.error} onRetry={() => query.refetch()} /> : <LoadingState />;
}
