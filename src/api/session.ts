import { create } from 'zustand';

import type { SecureStorage } from '@/device/services';

export const SESSION_TOKEN_KEY = 'farewing.sessionToken';

interface SessionState {
  token: string | null;
  /** False until the keychain has been read. */
  isRestored: boolean;
}

const useSessionStore = create<SessionState>(() => ({ token: null, isRestored: false }));

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function useIsSignedIn(): boolean {
  return useSessionStore(state => state.token !== null);
}

export function useIsSessionRestored(): boolean {
  return useSessionStore(state => state.isRestored);
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // The keychain rejects when its key was invalidated; the app then starts as a guest.
  const token = await secureStorage.getItem(SESSION_TOKEN_KEY).catch(() => null);
  useSessionStore.setState({ token, isRestored: true });
}

export async function clearSessionToken(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ token: null });
  await secureStorage.removeItem(SESSION_TOKEN_KEY);
}
