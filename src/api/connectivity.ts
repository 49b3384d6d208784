import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import type { ApiClient } from './client';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

const useConnectivityStore = create(() => ({ hasNetwork: true, isServerReachable: true }));

export function setServerReachable(isServerReachable: boolean): void {
  useConnectivityStore.setState({ isServerReachable });
}

/** True when the phone has no network, or the last request did not reach the server. */
export function useIsOffline(): boolean {
  return useConnectivityStore(state => !state.hasNetwork || !state.isServerReachable);
}

/** Tells React Query when the app regains the server or returns to the foreground, so that it refetches. */
export function useConnectivityMonitor(api: ApiClient): void {
  const isOffline = useIsOffline();
  const shouldCheckHealth = useConnectivityStore(state => state.hasNetwork && !state.isServerReachable);

  useEffect(() => {
    // The default reachability test polls a third-party host; the health check below replaces it.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(state =>
      useConnectivityStore.setState({ hasNetwork: state.isConnected !== false }),
    );
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);

  useEffect(() => {
    if (!shouldCheckHealth) {
      return;
    }
    // The client records the outcome of every request, so the result itself is not needed.
    const timer = setInterval(() => api.get('/health', {}).catch(() => undefined), HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, shouldCheckHealth]);
}
