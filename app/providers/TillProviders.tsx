import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Till } from '@/app/services/createTill';
import { useStation } from '@/features/sign-in/hooks/useSession';
import { ServicesContext } from '@/shared/hooks/useServices';
import { formatSettings } from '@/shared/locales/format';
import { LookProviders } from './LookProviders';

/** By default queries pause while a browser is offline, which would stop reads of the till's own database. */
const newQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false }, mutations: { networkMode: 'always' } },
  });

function StationFormat(): null {
  const { currency, timeZone } = useStation() ?? {};
  useLayoutEffect(() => formatSettings.setState({ currency, timeZone }), [currency, timeZone]);
  return null;
}

export function TillProviders({ till, children }: { till: Till; children: ReactNode }): ReactNode {
  const [queries] = useState(newQueryClient);
  // What one sign-in could read must not show to the next.
  useEffect(() => {
    const stop = till.session.store.subscribe((now, before) => before.signedIn && !now.signedIn && queries.clear());
    return () => {
      stop();
      queries.clear();
    };
  }, [till, queries]);

  return (
    <ServicesContext value={till}>
      <QueryClientProvider client={queries}>
        <StationFormat />
        <LookProviders {...useStore(till.preferences.store)}>{children}</LookProviders>
      </QueryClientProvider>
    </ServicesContext>
  );
}
