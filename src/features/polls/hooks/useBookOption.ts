import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import type { OfferSnapshot } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import { showErrorToast, showToast } from '@/components/common';
import { buildSearchCriteria, isOfferGoneError } from '@/features/checkout';
import { SEARCH_RESULTS_KEY } from '@/features/offers';

/** Opens checkout with a new quote or, if the provider no longer sells the offer, repeats its search. */
export function useBookOption(token: string) {
  const { t } = useTranslation('polls');
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isSignedIn = useIsSignedIn();
  const quoting = useMutation({
    mutationFn: (optionId: string) =>
      api.post('/polls/{token}/options/{optionId}/quote', { path: { token, optionId } }),
  });

  function repeatSearch(snapshot: OfferSnapshot) {
    const criteria = buildSearchCriteria(snapshot);
    queryClient.invalidateQueries({ queryKey: [SEARCH_RESULTS_KEY] });
    showToast(t('book.gone'), 'danger');
    // Another provider may sell the same item. If none does, Offer Detail leads back to these results.
    navigation.navigate('Results', { criteria });
    navigation.navigate('OfferDetail', { criteria, itemId: snapshot.offer.itemId });
  }

  function bookOption(optionId: string, snapshot: OfferSnapshot) {
    if (!isSignedIn) {
      navigation.navigate('SignIn');
      return;
    }
    quoting.mutate(optionId, {
      onSuccess: quote => navigation.navigate('Checkout', { source: { quoteId: quote.id } }),
      onError: error => (isOfferGoneError(error) ? repeatSearch(snapshot) : showErrorToast(error)),
    });
  }

  return { bookOption, pendingOptionId: quoting.isPending ? quoting.variables : null };
}
