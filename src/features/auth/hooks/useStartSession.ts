import { useQueryClient } from '@tanstack/react-query';

import { setCurrency } from '@/api/currency';
import type { AccountSession } from '@/api/schema';
import { getAccountId, saveSession } from '@/api/session';
import { useDevice } from '@/device/DeviceContext';

import { buildAccountKey } from './accountQueries';
import { useSignOut } from './useSignOut';

export function useStartSession(): (session: AccountSession) => Promise<void> {
  const queryClient = useQueryClient();
  const { secureStorage } = useDevice();
  const signOut = useSignOut();

  return async function startSession({ token, account }) {
    if (account.id !== getAccountId()) {
      await signOut();
    }
    queryClient.setQueryData(buildAccountKey(account.id), account);
    // Queries that need a session refetch when it enables them.
    await queryClient.invalidateQueries({ refetchType: 'none' });
    await saveSession(secureStorage, token, account);
    setCurrency(account.currency);
    queryClient.refetchQueries({ type: 'active', predicate: query => query.state.status === 'error' });
  };
}
