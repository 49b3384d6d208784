import { useNavigation } from '@react-navigation/native';

import { useApi } from '@/api/ApiContext';
import type { PollRequest } from '@/api/schema';

import { usePollUpdate } from './pollQueries';
import { useSharePoll } from './useSharePoll';

/** `createPoll` needs a session. It opens the new poll and the share sheet, or rejects with an ApiError. */
export function useCreatePoll() {
  const api = useApi();
  const navigation = useNavigation();
  const sharePoll = useSharePoll();
  const creation = usePollUpdate((body: PollRequest, query) => api.post('/polls', { body, query }));

  async function createPoll(
    request: PollRequest,
    openPoll = (token: string) => navigation.navigate('Poll', { token }),
  ): Promise<void> {
    const poll = await creation.mutateAsync(request);
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      openPoll(poll.token);
      sharePoll(poll);
    }
  }

  return { createPoll, isCreating: creation.isPending };
}
