import { useIsOffline } from '@/api/connectivity';
import type { Offer } from '@/api/schema';
import { useIsSignedIn } from '@/api/session';
import type { RootScreenProps } from '@/navigation/routes';

import { usePriceAccuracy } from '../hooks/usePriceAccuracy';
import { useSearchResults } from '../hooks/useSearchResults';
import { getResultKind } from '../resultKinds';
import { OfferDetailScreenView } from './OfferDetailScreen.view';

export function OfferDetailScreen({ route, navigation }: RootScreenProps<'OfferDetail'>) {
  const { criteria, laterFlights, itemId, offerId } = route.params;
  const { refresh, ...searchState } = useSearchResults(criteria);
  const isOffline = useIsOffline();
  const isSignedIn = useIsSignedIn();
  const priceAccuracy = usePriceAccuracy().data;

  function openCheckout(offer: Offer) {
    navigation.navigate('Checkout', { source: { offerId: offer.id } });
    if (!isSignedIn) {
      navigation.navigate('SignIn');
    }
  }

  return (
    <OfferDetailScreenView
      {...searchState}
      kind={getResultKind(criteria)}
      criteria={criteria}
      itemId={itemId}
      initialOfferId={offerId}
      isOffline={isOffline}
      priceAccuracy={priceAccuracy}
      onBook={openCheckout}
      onShare={offer => navigation.navigate('CreatePoll', { source: { criteria, laterFlights, offer } })}
      onRefresh={refresh}
      onBack={navigation.goBack}
    />
  );
}
