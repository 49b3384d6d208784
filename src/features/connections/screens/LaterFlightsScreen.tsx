import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '@/api/ApiContext';
import { useIsSignedIn } from '@/api/session';
import type { RootScreenProps } from '@/navigation/routes';

import { buildResultsParams } from '../laterFlights';
import { LaterFlightsScreenView } from './LaterFlightsScreen.view';

/** Asks the server which search replaces a missed or cancelled flight, then becomes its results. */
export function LaterFlightsScreen({ route, navigation }: RootScreenProps<'LaterFlights'>) {
  const { flightKey } = route.params;
  const api = useApi();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();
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
    // `replace` acts on the top screen of the stack, whichever screen calls it.
    if (isFocused && search) {
      navigation.replace('Results', buildResultsParams(search));
    }
  }, [navigation, isFocused, search]);

  return (
    <LaterFlightsScreenView
      error={error}
      isSignedOut={!isSignedIn}
      onRetry={refetch}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
