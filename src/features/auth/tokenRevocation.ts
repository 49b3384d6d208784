/** Sign-out works offline, so its token stays in the keychain until the server has ended the session. */
import type { ApiClient } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { SecureStorage } from '@/device/services';

const SIGNED_OUT_TOKEN_KEY = 'farewing.signedOutToken';

export function queueTokenRevocation(secureStorage: SecureStorage, token: string): Promise<void> {
  return secureStorage.setItem(SIGNED_OUT_TOKEN_KEY, token);
}

export async function revokeQueuedToken(api: ApiClient, secureStorage: SecureStorage): Promise<void> {
  const token = await secureStorage.getItem(SIGNED_OUT_TOKEN_KEY).catch(() => null);
  if (!token) {
    return;
  }
  const hasSessionEnded = await api
    .bindToken(token)
    .delete('/auth/session', {})
    .then(
      () => true,
      error => error instanceof ApiError && error.status === 401,
    );
  if (hasSessionEnded) {
    await secureStorage.removeItem(SIGNED_OUT_TOKEN_KEY);
  }
}
