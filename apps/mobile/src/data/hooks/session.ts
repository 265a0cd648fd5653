import type { Day } from '@notebook/domain';
import type { Preferences, SessionState, Standing, SyncStatus } from '../services/index.ts';
import { useData } from './provider.tsx';
import { useLive } from './use-observed.ts';

export function useSession(): SessionState {
  return useLive(useData().session.state);
}

export function usePreferences(): Preferences {
  return useLive(useData().preferences.current);
}

/** The account, whether it is premium, and what is left of each free limit. */
export function useStanding(): Standing {
  return useLive(useData().account.standing);
}

export function useToday(): Day {
  return useLive(useData().clock.today);
}

export function useOnline(): boolean {
  return useLive(useData().sync.online);
}

export function useSyncStatus(): SyncStatus {
  return useLive(useData().sync.status);
}
