import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useData } from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { PlatformSignIn } from '../../ports/index.ts';

interface SignInMethods {
  /** Assumed until the server says otherwise, so that the form needs no wait. */
  phone: boolean;
  platforms: PlatformSignIn[];
  unreachable: boolean;
}

const ASK_AGAIN_MS = 5000;

/** The ways to sign in that both the server and this phone offer. */
export function useSignInMethods(): SignInMethods {
  const { api } = useData();
  const { platformSignIns } = usePorts();
  const [onThisPhone, setOnThisPhone] = useState<boolean[]>([]);
  useEffect(() => {
    void Promise.all(platformSignIns.map((platform) => platform.isAvailable().catch(() => false))).then(setOnThisPhone);
  }, [platformSignIns]);

  const { data, isPaused, errorUpdatedAt, dataUpdatedAt } = useQuery({
    queryKey: ['sign-in-methods'],
    queryFn: () => api.signInMethods(),
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state }) => state.status === 'error' && ASK_AGAIN_MS,
  });
  return {
    phone: data?.methods.includes('phone') ?? true,
    platforms: platformSignIns.filter(({ provider }, index) => onThisPhone[index] && data?.methods.includes(provider)),
    unreachable: isPaused || errorUpdatedAt > dataUpdatedAt,
  };
}
