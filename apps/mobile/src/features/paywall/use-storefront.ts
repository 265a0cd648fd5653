import { useQuery } from '@tanstack/react-query';
import { useData } from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { Product } from '../../ports/index.ts';
import { useStoreLink } from './store-provider.tsx';

export type Storefront =
  | { status: 'loading' }
  | { status: 'unavailable'; retry(): Promise<unknown> }
  | { status: 'open'; products: Product[]; alreadyOwned: boolean };

export function useStorefront(): Storefront {
  const { api } = useData();
  const { purchases } = usePorts();
  const link = useStoreLink();
  const accepted = useQuery({ queryKey: ['stores'], queryFn: () => api.stores() });
  const shelf = useQuery({
    queryKey: ['products'],
    async queryFn() {
      await link.connect();
      return { products: await purchases.listProducts(), alreadyOwned: await purchases.hasActiveSubscription() };
    },
    networkMode: 'always',
    refetchOnWindowFocus: false,
    retry: false,
    // A remembered price or trial may no longer be the one that the store would charge.
    meta: { keep: false },
    gcTime: 0,
  });

  if (shelf.isPending) return { status: 'loading' };
  // An API that is merely down will take the receipt later; one that lacks this store never would.
  const refused = accepted.data && !accepted.data.stores.includes(purchases.store);
  if (refused || shelf.isError || shelf.data.products.length === 0) {
    return { status: 'unavailable', retry: () => (refused ? accepted : shelf).refetch() };
  }
  return { status: 'open', ...shelf.data };
}
