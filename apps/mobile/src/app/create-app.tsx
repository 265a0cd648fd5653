import { type ComponentType, type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { type AppData, DataProvider, openAppData, usePreferences } from '../data/index.ts';
import { StoreProvider } from '../features/paywall/store-provider.tsx';
import { MissingConsent } from '../features/sign-in/missing-consent.tsx';
import { i18n, languageFor } from '../i18n/index.ts';
import { PortsContext, usePorts } from '../ports/context.ts';
import type { Ports } from '../ports/index.ts';
import { ConfirmHost, loadedOnce, palettes, SchemeContext, TapShieldHost, ToastHost } from '../ui/index.ts';
import { CrashGuard } from './crash-guard.tsx';
import { Screens } from './screens.tsx';

/** The root component, on the ports that an entry point built. */
export function createApp(ports: Ports): ComponentType {
  void i18n.changeLanguage(languageFor(ports.device.languages()));
  let opening = openAppData(ports);
  function reopenIfFailed(): void {
    opening = opening.catch(() => openAppData(ports));
  }
  const useOpened = loadedOnce(() => opening);
  function Opened(): ReactElement | null {
    const data = useOpened();
    return data ? <Notebook data={data} /> : null;
  }
  return function App() {
    return (
      <PortsContext value={ports}>
        <Canvas>
          <ToastHost>
            <CrashGuard onRetry={reopenIfFailed}>
              <Opened />
            </CrashGuard>
          </ToastHost>
        </Canvas>
      </PortsContext>
    );
  };
}

function Canvas({ children }: { children: ReactNode }): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: palettes[scheme].canvas }}>
      <SchemeContext value={scheme}>
        <TapShieldHost>{children}</TapShieldHost>
      </SchemeContext>
    </SafeAreaProvider>
  );
}

function Notebook({ data }: { data: AppData }): ReactElement {
  return (
    <DataProvider data={data}>
      <ChosenLanguage />
      <ConfirmHost>
        <StoreProvider>
          <Screens />
        </StoreProvider>
        <MissingConsent />
      </ConfirmHost>
    </DataProvider>
  );
}

function ChosenLanguage(): null {
  const { device } = usePorts();
  const language = usePreferences().language ?? languageFor(device.languages());
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
  return null;
}
