import type { ReactElement } from 'react';
import { useData } from '../../data/index.ts';
import { usePorts } from '../../ports/context.ts';
import type { PlatformSignIn } from '../../ports/index.ts';
import { Column, LoadingState, useAction, useScheme } from '../../ui/index.ts';
import { useCompleteSignIn } from './use-complete-sign-in.ts';
import type { AskConsent } from './use-consent.tsx';

interface PlatformButtonsProps {
  platforms: PlatformSignIn[];
  askConsent: AskConsent;
}

export function PlatformButtons({ platforms, askConsent }: PlatformButtonsProps): ReactElement {
  const { api } = useData();
  const { device } = usePorts();
  const dark = useScheme() === 'dark';
  const complete = useCompleteSignIn();
  const { run, busy } = useAction(async (platform: PlatformSignIn) => {
    const consent = await askConsent();
    if (!consent) return;
    const credential = await platform.signIn();
    if (!credential) return;
    await complete(await api.signInWithPlatform({ body: { credential, timeZone: device.timeZone(), consent } }));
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
