import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { AccountUpdate } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';

export function buildAccountKey(accountId: string | null) {
  return ['account', accountId];
}

/** Fetches the account, and reports the phone's time zone when it differs from the stored one. */
export function useAccountQuery() {
  const api = useApi();
  return useQuery({
    queryKey: buildAccountKey(useAccountId()),
    queryFn: async ({ signal }) => {
      const account = await api.get('/account', { signal });
      const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      if (account.timeZone === timeZone) {
        return account;
      }
      // A phone can report a zone that has no IANA name.
      return api.patch('/account', { body: { timeZone }, signal }).catch(() => account);
    },
    enabled: useIsSignedIn(),
  });
}

export function useUpdateAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: AccountUpdate) => api.patch('/account', { body }),
    onSuccess: async account => {
      const queryKey = buildAccountKey(account.id);
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, account);
    },
  });
}
