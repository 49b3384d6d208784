import { useState } from 'react';

import type { DatedFare } from '@/api/schema';
import { useIsOffline } from '@/api/connectivity';
import { listBookableMonths, useOpenFare } from '@/features/search';
import type { RootScreenProps } from '@/navigation/routes';

import { useFareCalendar } from '../hooks/useFareCalendar';
import { FareCalendarScreenView } from './FareCalendarScreen.view';

const COMMON_NIGHTS = [3, 7, 14];

/** An uncommon trip length comes first, so that its chip is visible without scrolling. */
function listNightOptions(initialNights: number | null): (number | null)[] {
  const options = [null, ...COMMON_NIGHTS];
  return options.includes(initialNights) ? options : [initialNights, ...options];
}

export function FareCalendarScreen({ route, navigation }: RootScreenProps<'FareCalendar'>) {
  const search = route.params;
  const calendar = useFareCalendar(search);
  const openFare = useOpenFare(search);
  const isOffline = useIsOffline();
  const [nightOptions] = useState(() => listNightOptions(search.nights));
  const [openedDate, setOpenedDate] = useState<string>();

  function changeNights(nights: number | null) {
    // A longer trip may no longer fit in the last month.
    const month =
      listBookableMonths(nights)
        .filter(each => each <= search.month)
        .at(-1) ?? search.month;
    setOpenedDate(undefined);
    navigation.setParams({ nights, month });
  }

  function openDay(fare: DatedFare) {
    setOpenedDate(fare.departureDate);
    openFare(search.destination, fare);
  }

  return (
    <FareCalendarScreenView
      search={search}
      nightOptions={nightOptions}
      calendar={calendar.data}
      error={calendar.isFetching ? null : calendar.error}
      openedDate={openedDate}
      isRefreshing={calendar.isRefetching}
      isOffline={isOffline}
      onMonthChange={month => navigation.setParams({ month })}
      onNightsChange={changeNights}
      onFarePress={openDay}
      onRefresh={() => calendar.refetch()}
      onBack={navigation.goBack}
    />
  );
}
