import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { Subscription } from 'rxjs';
import { useData, useOnline, useSession, useStanding } from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import { linkStore, type StoreLink } from './store-link.ts';

const StoreContext = createContext<StoreLink | null>(null);

/** Delivers purchases on sign-in, on reconnection and on coming to the front, whichever screen is open. */
export function StoreProvider({ children }: { children: ReactNode }): ReactElement {
  const { purchases } = usePorts();
  const { api, account, session, notebookId } = useData();
  // A guest may see the prices but cannot buy, so the store never records the notebook's id.
  const userId = useStanding().account?.user.id ?? notebookId;
  const signedIn = useSession() === 'signed-in';
  const online = useOnline();
  const link = useMemo(
    () => linkStore(purchases, { api, account, session }, userId),
    [purchases, api, account, session, userId],
  );

  useEffect(() => {
    if (!signedIn || !online) return;
    const lifetime = new Subscription();
    const delivery = link.keepDelivering(lifetime);
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && delivery.run());
    return () => {
      foreground.remove();
      lifetime.unsubscribe();
    };
  }, [link, signedIn, online]);

  return <StoreContext value={link}>{children}</StoreContext>;
}

export function useStoreLink(): StoreLink {
  const link = use(StoreContext);
  if (!link) throw new Error('useStoreLink needs a StoreProvider above it');
  return link;
}
