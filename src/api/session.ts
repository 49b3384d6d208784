/**
 * Who uses the app. A guest has no account and no token. After a 401 the account remains without a token, so
 * that its cached data stays readable.
 */
import { create } from 'zustand';

import type { SecureStorage } from '@/device/services';

export const SESSION_TOKEN_KEY = 'farewing.sessionToken';
export const SESSION_ACCOUNT_KEY = 'farewing.sessionAccount';

export interface SessionAccount {
  id: string;
  email: string | null;
  displayName: string;
}

interface SessionState {
  token: string | null;
  account: SessionAccount | null;
  /** False until the keychain has been read. */
  isRestored: boolean;
}

const useSessionStore = create<SessionState>(() => ({ token: null, account: null, isRestored: false }));

export function getSessionToken(): string | null {
  return useSessionStore.getState().token;
}

export function getAccountId(): string | null {
  return useSessionStore.getState().account?.id ?? null;
}

export function useSessionToken(): string | null {
  return useSessionStore(state => state.token);
}

export function useIsSignedIn(): boolean {
  return useSessionStore(state => state.token !== null);
}

export function useAccount(): SessionAccount | null {
  return useSessionStore(state => state.account);
}

export function useAccountId(): string | null {
  return useSessionStore(state => state.account?.id ?? null);
}

export function useIsSessionRestored(): boolean {
  return useSessionStore(state => state.isRestored);
}

export function serializeAccount({ id, email, displayName }: SessionAccount): string {
  return JSON.stringify({ version: 1, account: { id, email, displayName } });
}

export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  // The keychain rejects when its key was invalidated; the app then starts as a guest.
  const [token, storedAccount] = await Promise.all([
    secureStorage.getItem(SESSION_TOKEN_KEY),
    secureStorage.getItem(SESSION_ACCOUNT_KEY),
  ]).catch(() => [null, null]);
  const account = storedAccount ? JSON.parse(storedAccount).account : null;
  useSessionStore.setState({ token, account, isRestored: true });
}

export async function saveSession(
  secureStorage: SecureStorage,
  token: string,
  account: SessionAccount,
): Promise<void> {
  await secureStorage.setItem(SESSION_ACCOUNT_KEY, serializeAccount(account));
  await secureStorage.setItem(SESSION_TOKEN_KEY, token);
  useSessionStore.setState({ token, account });
}

/** Updates the current account's details. A response that arrives after its sign-out is ignored. */
export async function updateSessionAccount(
  secureStorage: SecureStorage,
  account: SessionAccount,
): Promise<void> {
  if (account.id === getAccountId()) {
    useSessionStore.setState({ account });
    await secureStorage.setItem(SESSION_ACCOUNT_KEY, serializeAccount(account));
  }
}

export async function clearSessionToken(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ token: null });
  await secureStorage.removeItem(SESSION_TOKEN_KEY);
}

export async function clearSession(secureStorage: SecureStorage): Promise<void> {
  useSessionStore.setState({ token: null, account: null });
  await secureStorage.removeItem(SESSION_TOKEN_KEY);
  await secureStorage.removeItem(SESSION_ACCOUNT_KEY);
}
