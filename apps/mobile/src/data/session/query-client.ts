import { ApiError, derivedId, ERROR_STATUS } from '@notebook/domain';
import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Context } from '../context.ts';
import { isRefusal } from './api-client.ts';

const RETRIES = 2;

export interface KeptQueries {
  client: QueryClient;
  /** Puts a query's last answer from the phone into the cache, unless it has one. */
  restore(queryKey: QueryKey): Promise<void>;
  /** Takes their answers off the phone. */
  forget(queryKeys: readonly QueryKey[]): Promise<void>;
}

/**
 * Each answer is kept as its own entry, and read back only when its query first runs: a year of grade results costs
 * the start nothing. A query whose data is not the API's JSON opts out with `meta: { keep: false }`.
 */
export function createKeptQueries({ notebookId, store: { entries }, lifetime }: Context): KeptQueries {
  const nameOf = (queryKey: QueryKey): string => derivedId(notebookId, hashKey(queryKey));

  async function restore(queryKey: QueryKey): Promise<void> {
    const kept = await entries.get<{ data: unknown }>('query', nameOf(queryKey));
    if (kept && client.getQueryData(queryKey) === undefined) client.setQueryData(queryKey, kept.data, { updatedAt: 0 });
  }

  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'offlineFirst',
        retry: (failures, error) =>
          failures < RETRIES && !(error instanceof ApiError && ERROR_STATUS[error.code] < 500),
        async persister(fetchAnswer, context, query) {
          if (query.state.data === undefined) await restore(query.queryKey);
          return fetchAnswer(context);
        },
      },
      // Offline, an action fails at once and says so, instead of waiting unseen.
      mutations: { networkMode: 'always' },
    },
  });

  lifetime.add(
    client.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.query.meta?.keep === false) return;
      const { action, query } = event;
      const answered = action.type === 'success' && action.dataUpdatedAt !== 0;
      const withdrawn = action.type === 'error' && isRefusal(action.error, 'not-found', 'premium-only');
      if (!answered && !withdrawn) return;
      entries
        .set('query', nameOf(query.queryKey), answered ? { data: query.state.data } : undefined)
        .catch(console.error);
    }),
  );
  lifetime.add(() => client.clear());
  return { client, restore, forget: (queryKeys) => entries.setEach('query', queryKeys.map(nameOf), undefined) };
}
