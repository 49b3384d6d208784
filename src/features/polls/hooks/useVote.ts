import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import type { Poll } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { useActionAfterSignIn } from '@/navigation/useActionAfterSignIn';

import { usePollUpdate } from './pollQueries';

/** `toggleVote` casts, moves or withdraws the user's vote. A guest's choice is cast after sign-in. */
export function useVote(token: string, poll: Poll | undefined, onFirstVote: () => void) {
  const { t } = useTranslation('polls');
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const voteAfterSignIn = useActionAfterSignIn(castVote);
  const update = usePollUpdate(
    ({ optionId, isWithdrawal }: { optionId: string; isWithdrawal: boolean }, query) =>
      isWithdrawal
        ? api.delete('/polls/{token}/vote', { path: { token }, query })
        : api.put('/polls/{token}/vote', { path: { token }, query, body: { optionId } }),
  );

  function castVote(optionId: string) {
    const onSuccess = poll?.votedOptionId ? undefined : onFirstVote;
    update.mutate({ optionId, isWithdrawal: false }, { onSuccess, onError: showErrorToast });
  }

  function withdrawVote(optionId: string) {
    const onSuccess = () => showToast(t('voteRemoved'));
    update.mutate({ optionId, isWithdrawal: true }, { onSuccess, onError: showErrorToast });
  }

  function toggleVote(optionId: string) {
    if (!isSignedIn) {
      voteAfterSignIn(optionId);
    } else if (optionId === poll?.votedOptionId && !update.isPending) {
      withdrawVote(optionId);
    } else {
      castVote(optionId);
    }
  }

  return { toggleVote, pendingOptionId: update.isPending ? update.variables.optionId : null };
}
