import { useState } from 'react';

import type { DatedFare } from '@/api/schema';
import { listBookableMonths, useOpenFare } from '@/features/search';
import { useLoadState } from '@/hooks/useLoadState';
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
  const [calendar, loadState] = useLoadState(useFareCalendar(search));
  const openFare = useOpenFare(search);
  const [nightOptions] = useState(() => listNightOptions(search.nights));
  const [openedDate, setOpenedDate] = useState<string>();

  function changeNights(nights: number | null) {
    // A longer trip may no longer fit in the last month.
    const month =
      listBookableMonths(nights)
        .filter(bookableMonth => bookableMonth <= search.month)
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
      {...loadState}
      search={search}
      nightOptions={nightOptions}
      calendar={calendar}
      openedDate={openedDate}
      onMonthChange={month => navigation.setParams({ month })}
      onNightsChange={changeNights}
      onFarePress={openDay}
      onBack={navigation.goBack}
    />
  );
}
