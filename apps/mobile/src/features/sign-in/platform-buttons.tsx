import type { ReactElement } from 'react';
import { useData } from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { PlatformSignIn } from '../../ports/index.ts';
import { Column, LoadingState, useAction, useScheme } from '../../ui/index.ts';
import { useCompleteSignIn } from './use-complete-sign-in.ts';

export function PlatformButtons({ platforms }: { platforms: PlatformSignIn[] }): ReactElement {
  const { api } = useData();
  const { device } = usePorts();
  const dark = useScheme() === 'dark';
  const complete = useCompleteSignIn();
  const { run, busy } = useAction(async (platform: PlatformSignIn) => {
    const credential = await platform.signIn();
    if (credential) await complete(await api.signInWithPlatform({ body: { credential, timeZone: device.timeZone() } }));
  });
  if (busy) return <LoadingState />;
  return (
    <Column>
      {platforms.map((platform) => (
        <platform.Button key={platform.provider} dark={dark} onPress={() => run(platform)} />
      ))}
    </Column>
  );
}
