import { useMutation, useQuery } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { t } from 'i18next';

import { useApi } from '@/api/ApiContext';
import { ApiError } from '@/api/errors';
import type { SavedCard } from '@/api/schema';
import { useAccountId, useIsSignedIn } from '@/api/session';
import { useListUpdate } from '@/api/useListUpdate';

import type { CardEntry } from './cardEntry';

function useCardsKey() {
  return ['cards', useAccountId()];
}

export function useCards() {
  const api = useApi();
  return useQuery({
    queryKey: useCardsKey(),
    queryFn: ({ signal }) => api.get('/cards', { signal }),
    enabled: useIsSignedIn(),
  });
}

/** Replaces the axios error, which holds the request body and so the card number. */
function throwProcessorError(error: unknown): never {
  const isRefused = isAxiosError(error) && error.response?.status === 422;
  const message = t(isRefused ? 'checkout:cards.form.refused' : 'checkout:cards.form.unreachable');
  throw new ApiError('response', undefined, { message });
}

/** Not a mutation, because the mutation cache would keep the card number in memory. */
export function useSaveCard() {
  const api = useApi();
  const updateList = useListUpdate<SavedCard>(useCardsKey());
  return async (entry: CardEntry) => {
    const session = await api.post('/cards/sessions', {});
    await api.postExternal(session.url, entry).catch(throwProcessorError);
    const card = await api.post('/cards', { body: { sessionId: session.id } });
    updateList(cards => [card, ...cards.filter(({ id }) => id !== card.id)]);
  };
}

export function useDeleteCard() {
  const api = useApi();
  const updateList = useListUpdate<SavedCard>(useCardsKey());
  return useMutation({
    mutationFn: (cardId: string) => api.delete('/cards/{cardId}', { path: { cardId } }),
    onSuccess: (_, cardId) => updateList(cards => cards.filter(({ id }) => id !== cardId)),
  });
}
