import { onlineManager } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import type { ApiConnection } from './client';
import { RealtimeClient } from './RealtimeClient';

const RealtimeContext = createContext<RealtimeClient | null>(null);

export function RealtimeProvider({ connection, children }: PropsWithChildren<{ connection: ApiConnection }>) {
  const [client] = useState(() => new RealtimeClient(connection));

  useEffect(() => {
    // The system drops the socket of a suspended app without a close event.
    const appStateSubscription = AppState.addEventListener(
      'change',
      state => state === 'active' && client.reopenSocket(),
    );
    const removeOnlineListener = onlineManager.subscribe(isOnline => isOnline && client.reopenSocket());
    return () => {
      appStateSubscription.remove();
      removeOnlineListener();
      client.closeSocket();
    };
  }, [client]);

  return <RealtimeContext value={client}>{children}</RealtimeContext>;
}

export function useRealtimeClient(): RealtimeClient {
  const client = useContext(RealtimeContext);
  if (!client) {
    throw new Error('useRealtimeClient requires a RealtimeProvider');
  }
  return client;
}
