import { useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';

import { useApi } from '@/api/ApiContext';
import { clearSession, getAccountId, getSessionToken } from '@/api/session';
import { SignOutStepsContext } from '@/api/SignOutStepsContext';
import { useDevice } from '@/device/DeviceContext';

import { queueTokenRevocation, revokeQueuedToken } from '../tokenRevocation';

/** Returns a function that removes the account and its data from the phone, and ends its session. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const services = useDevice();
  const steps = useContext(SignOutStepsContext);
  const { secureStorage } = services;

  return async function signOut() {
    const accountId = getAccountId();
    const token = getSessionToken();
    if (!accountId) {
      return;
    }
    await clearSession(secureStorage);
    // Unlike clear(), a reset also takes the data off the screens that are mounted.
    queryClient.resetQueries();
    queryClient.getMutationCache().clear();

    const context = { accountId, api: api.bindToken(token), queryClient, services };
    await Promise.allSettled([
      token && queueTokenRevocation(secureStorage, token),
      ...steps.map(async runStep => runStep(context)),
    ]);
    await revokeQueuedToken(api, secureStorage);
  };
}
