import { useIsOffline } from '@/api/connectivity';
import { useIsSignedIn } from '@/api/session';
import { useTravellers } from '@/features/travellers';
import type { RootScreenProps } from '@/navigation/routes';

import { useOpeningQuote } from '../api';
import { useCards } from '../cards/api';
import { useOpenCurrentResults } from '../hooks/useOpenCurrentResults';
import { CheckoutUnavailableView } from './CheckoutUnavailable.view';
import { HandOffCheckout } from './HandOffCheckout';
import { InAppCheckout } from './InAppCheckout';

export function CheckoutScreen({ route, navigation }: RootScreenProps<'Checkout'>) {
  const quoteQuery = useOpeningQuote(route.params.source, route.key);
  const travellersQuery = useTravellers();
  const cardsQuery = useCards();
  const isSignedIn = useIsSignedIn();
  const openCurrentResults = useOpenCurrentResults();
  const quote = quoteQuery.data;
  const frame = {
    isOffline: useIsOffline(),
    onOpenBooking: (bookingId: string) => navigation.push('Booking', { bookingId }),
    onSearchAgain: () => openCurrentResults(quote?.snapshot ?? route.params.fallbackSnapshot),
    onBack: navigation.goBack,
  };

  if (quote?.handOffUrl) {
    return <HandOffCheckout key={quote.id} openingQuote={quote} frame={frame} navigation={navigation} />;
  }
  if (quote && travellersQuery.data && cardsQuery.data) {
    return (
      <InAppCheckout
        key={quote.id}
        openingQuote={quote}
        travellers={travellersQuery.data}
        cards={cardsQuery.data}
        frame={frame}
        route={route}
        navigation={navigation}
      />
    );
  }
  const failedQueries = [quoteQuery, travellersQuery, cardsQuery].filter(query => query.error);
  return (
    <CheckoutUnavailableView
      {...frame}
      error={failedQueries.at(0)?.error ?? null}
      onRetry={() => failedQueries.forEach(query => query.refetch())}
      onSignIn={isSignedIn ? undefined : () => navigation.navigate('SignIn')}
    />
  );
}
