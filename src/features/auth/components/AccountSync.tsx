import { useEffect } from 'react';

import { useApi } from '@/api/ApiContext';
import { useIsOffline } from '@/api/connectivity';
import { setCurrency } from '@/api/currency';
import { updateSessionAccount } from '@/api/session';
import { useDevice } from '@/device/DeviceContext';

import { useAccountQuery } from '../hooks/accountQueries';
import { revokeQueuedToken } from '../tokenRevocation';

/** Copies the server's account details to the phone, and completes a sign-out that happened offline. */
export function AccountSync() {
  const api = useApi();
  const { secureStorage } = useDevice();
  const isOffline = useIsOffline();
  const { data: account } = useAccountQuery();

  useEffect(() => {
    if (account) {
      updateSessionAccount(secureStorage, account);
      setCurrency(account.currency);
    }
  }, [account, secureStorage]);

  useEffect(() => {
    if (!isOffline) {
      revokeQueuedToken(api, secureStorage);
    }
  }, [api, isOffline, secureStorage]);

  return null;
}
