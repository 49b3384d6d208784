import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { getFieldErrors } from '@/api/errors';
import { applyServerErrors } from '@/components/form';
import { InboxButton, NotificationPermissionBanner } from '@/features/notifications';
import { useLoadState } from '@/hooks/useLoadState';
import type { TabScreenProps } from '@/navigation/routes';

import { useFlightSearch, type FlightQuery } from '../hooks/useFlightSearch';
import { useLiveFlights } from '../hooks/useLiveFlights';
import { useTrackedFlights } from '../hooks/useTrackedFlights';
import type { LiveFlight } from '../liveFlight';
import { buildFlightQuery, buildSearchFormValues } from '../search/searchForm';
import { FlightStatusScreenView } from './FlightStatusScreen.view';

export function FlightStatusScreen({
  navigation,
  tripFlights,
}: TabScreenProps<'FlightStatus'> & { tripFlights: LiveFlight[] }) {
  const form = useForm({ defaultValues: buildSearchFormValues() });
  const [query, setQuery] = useState<FlightQuery | null>(null);
  const search = useFlightSearch(query);
  const [trackedMatches, loadState] = useLoadState(useTrackedFlights());
  const results = useLiveFlights(search.data);
  const trackedFlights = useLiveFlights(trackedMatches);
  const hasFieldErrors = Object.keys(getFieldErrors(search.error)).length > 0;

  useEffect(() => {
    if (hasFieldErrors) {
      applyServerErrors(form, search.error);
    }
  }, [form, hasFieldErrors, search.error]);

  const submitForm = form.handleSubmit(values => {
    Keyboard.dismiss();
    const nextQuery = buildFlightQuery(values);
    if (JSON.stringify(nextQuery) === JSON.stringify(query)) {
      search.refetch();
    } else {
      setQuery(nextQuery);
    }
  });

  return (
    <FlightStatusScreenView
      {...loadState}
      form={form}
      isSearching={search.isFetching}
      results={results}
      searchError={hasFieldErrors ? null : search.error}
      trackedFlights={trackedFlights}
      tripFlights={tripFlights}
      headerActions={<InboxButton />}
      notificationBanner={<NotificationPermissionBanner />}
      onSearch={submitForm}
      onClearSearch={() => setQuery(null)}
      onOpenFlight={flightKey => navigation.navigate('Flight', { flightKey })}
      onSignIn={() => navigation.navigate('SignIn')}
    />
  );
}
