import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useDevice } from '@/device/DeviceContext';

import { ApiContext } from './ApiContext';
import { createApiClient, type ApiConnection } from './client';
import { useConnectivityMonitor } from './connectivity';
import { createQueryClient, setMountedQueryClient } from './queryClient';
import { RealtimeProvider } from './RealtimeProvider';
import { clearSessionToken, restoreSession, useIsSessionRestored } from './session';

interface ApiProviderProps extends PropsWithChildren {
  connection: ApiConnection;
  onSignInRequired: () => void;
}

/** Renders `children` once the session is restored, so that no request is sent without its token. */
export function ApiProvider({ connection, onSignInRequired, children }: ApiProviderProps) {
  const { secureStorage } = useDevice();
  const isSessionRestored = useIsSessionRestored();
  const [queryClient] = useState(createQueryClient);
  const [api] = useState(() =>
    createApiClient(connection, () => {
      clearSessionToken(secureStorage);
      onSignInRequired();
    }),
  );
  useConnectivityMonitor(api);

  useEffect(() => {
    restoreSession(secureStorage);
  }, [secureStorage]);

  useEffect(() => {
    setMountedQueryClient(queryClient);
    return () => setMountedQueryClient(null);
  }, [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <RealtimeProvider connection={connection}>{isSessionRestored && children}</RealtimeProvider>
      </QueryClientProvider>
    </ApiContext>
  );
}
