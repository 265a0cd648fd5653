import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import type { AppData, Services } from '../services/index.ts';
import { useLive } from './use-observed.ts';

const ServicesContext = createContext<Services | null>(null);

/** Also provides React Query. When the phone is wiped its children mount anew, so no screen keeps the last account's state. */
export function DataProvider({ data, children }: { data: AppData; children: ReactNode }): ReactElement {
  const services = useLive(data.services);
  return (
    <ServicesContext key={services.notebookId} value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

/** The services, for actions. To show data, use the other hooks. */
export function useData(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useData needs a DataProvider above it');
  return services;
}
