import { useMutation, useQuery, useQueryClient, type QueryKey } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import type { ApiClient } from '@/api/client';
import { buildPersistedKey } from '@/api/persistedQueries';
import type { MailImport } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { showErrorToast } from '@/components/common';

const PROGRESS_POLL_INTERVAL_MS = 3_000;

function useMailKey(...parts: string[]): QueryKey {
  return ['mail', useAccountId(), ...parts];
}

function useAttachmentsKey(...parts: string[]): QueryKey {
  return buildPersistedKey(useAccountId(), 'attachments', ...parts);
}

function isImporting(mailImport?: MailImport): boolean {
  return Boolean(mailImport?.pendingCount) || mailImport?.gmail?.state === 'importing';
}

export function useMailImport({ pollsProgress = false } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: useMailKey('import'),
    queryFn: ({ signal }) => api.get('/mail-import', { signal }),
    enabled: useIsSignedIn(),
    refetchInterval: query => pollsProgress && isImporting(query.state.data) && PROGRESS_POLL_INTERVAL_MS,
  });
}

export function useMailList() {
  const api = useApi();
  return useQuery({
    queryKey: useMailKey('list'),
    queryFn: ({ signal }) => api.get('/inbound-mails', { signal }),
    enabled: useIsSignedIn(),
  });
}

export function useMail(mailId: string) {
  const api = useApi();
  return useQuery({
    queryKey: useMailKey('detail', mailId),
    queryFn: ({ signal }) => api.get('/inbound-mails/{mailId}', { path: { mailId }, signal }),
    enabled: useIsSignedIn(),
  });
}

export function useBookingAttachments(bookingId: string) {
  const api = useApi();
  const accountId = useAccountId();
  return useQuery({
    queryKey: useAttachmentsKey(bookingId),
    queryFn: ({ signal }) => api.get('/bookings/{bookingId}/attachments', { path: { bookingId }, signal }),
    enabled: useIsSignedIn() && accountId !== null,
  });
}

export function useInvalidateMail(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKeys = [useMailKey(), useAttachmentsKey()];
  return async () => {
    await Promise.all(queryKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
  };
}

/** Stays pending until the mail queries show the change. */
export function useMailMutation<Input = void>(sendRequest: (api: ApiClient, input: Input) => Promise<void>) {
  const api = useApi();
  return useMutation({
    mutationFn: (input: Input) => sendRequest(api, input),
    onSuccess: useInvalidateMail(),
  });
}

/** Returns a function that links an unrecognized message to the booking that the user typed for it. */
export function useResolveMail(): (mailId: string, bookingId: string) => void {
  const api = useApi();
  const invalidateMail = useInvalidateMail();
  return (mailId, bookingId) =>
    api
      .put('/inbound-mails/{mailId}/booking', { path: { mailId }, body: { bookingId } })
      .then(invalidateMail, showErrorToast);
}
