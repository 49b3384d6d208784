import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import type { Poll } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { useTopic } from '@/api/useTopic';

/** What a response about a poll depends on. A guest must never read a member's cached deals. */
function useViewer() {
  const accountId = useAccountId();
  return { accountId: useIsSignedIn() ? accountId : null, currency: useCurrency() };
}

function buildPollKey(token: string, viewer: ReturnType<typeof useViewer>) {
  return ['polls', 'detail', token, viewer];
}

export function usePoll(token: string) {
  const api = useApi();
  const viewer = useViewer();
  const query = useQuery({
    queryKey: buildPollKey(token, viewer),
    queryFn: ({ signal }) =>
      api.get('/polls/{token}', { path: { token }, query: { currency: viewer.currency }, signal }),
    staleTime: 0,
  });
  useTopic('poll', token, { onEvent: () => query.refetch(), onResync: query.refetch });
  return query;
}

/** Refetches each time its screen regains focus. */
export function usePollList() {
  const api = useApi();
  const { accountId } = useViewer();
  return useQuery({
    queryKey: ['polls', 'list', accountId],
    queryFn: ({ signal }) => api.get('/polls', { signal }),
    enabled: useIsFocused() && accountId !== null,
    staleTime: 0,
  });
}

/** For a request that returns the changed poll, which is then shown at once. */
export function usePollUpdate<Input = void>(
  sendRequest: (input: Input, query: { currency: string }) => Promise<Poll>,
) {
  const queryClient = useQueryClient();
  const viewer = useViewer();
  return useMutation({
    // Requests run in order, so that the last of several quick votes is the one that stays.
    scope: { id: 'polls' },
    mutationFn: (input: Input) => sendRequest(input, { currency: viewer.currency }),
    onSuccess: poll => queryClient.setQueryData(buildPollKey(poll.token, viewer), poll),
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ['polls'] });
    },
  });
}
