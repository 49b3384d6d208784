import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiContext';
import { useIsSessionRestored, useIsSignedIn } from '@/api/session';
import type { RootScreenProps } from '@/navigation/routes';

import { buildResultsParams } from '../laterFlights';
import { LaterFlightsScreenView } from './LaterFlightsScreen.view';

/** Asks the server which search replaces a missed or cancelled flight, then becomes its results. */
export function LaterFlightsScreen({ route, navigation }: RootScreenProps<'LaterFlights'>) {
  const { flightKey } = route.params;
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const isSessionRestored = useIsSessionRestored();
  const {
    data: search,
    error,
    refetch,
  } = useQuery({
    queryKey: ['laterFlights', flightKey],
    queryFn: ({ signal }) => api.get('/connections/later-flights', { query: { flightKey }, signal }),
    enabled: isSignedIn,
    // The search depends on the current time and the latest delay.
    gcTime: 0,
  });

  useEffect(() => {
    if (search) {
      navigation.replace('Results', buildResultsParams(search));
    }
  }, [navigation, search]);

  return (
    <LaterFlightsScreenView
      error={error}
      isSignedOut={isSessionRestored && !isSignedIn}
      onRetry={refetch}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
