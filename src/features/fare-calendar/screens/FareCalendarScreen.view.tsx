import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import type { DatedFare, FareCalendar } from '@/api/schema';
import { Notice, OfflineBanner, PriceFooter, Screen, ScreenBody, StackHeader } from '@/components/common';
import { Chip, Row } from '@/components/ui';
import {
  FareNotices,
  formatFareBasis,
  formatTripLength,
  listBookableMonths,
  type FareCalendarParams,
} from '@/features/search';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDate, formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';

import { FareGrid } from '../components/FareGrid';
import { SavingCard, SavingSkeleton } from '../components/SavingCard';
import { findCheapestFare } from '../fareComparison';

interface FareCalendarScreenViewProps extends LoadState {
  search: FareCalendarParams;
  nightOptions: (number | null)[];
  calendar?: FareCalendar;
  /** The day that was opened last. Without one, the cheapest day is highlighted. */
  openedDate?: string;
  onMonthChange: (month: string) => void;
  onNightsChange: (nights: number | null) => void;
  onFarePress: (fare: DatedFare) => void;
  onBack: () => void;
}

export function FareCalendarScreenView(props: FareCalendarScreenViewProps) {
  const { t } = useTranslation(['fares', 'common']);
  const { search, calendar, error, onFarePress, onRefresh } = props;
  const cheapestFare = calendar && findCheapestFare(calendar.fares);
  const selectedFare = calendar?.fares.find(fare => fare.departureDate === props.openedDate) ?? cheapestFare;
  const isLoading = !calendar && !error;
  const route = t('common:route', { origin: search.origin.city, destination: search.destination.city });

  return (
    <Screen>
      <StackHeader
        title={t('calendar.title')}
        subtitle={joinDetails(route, formatFareBasis(search.party))}
        onBack={props.onBack}
      />
      {props.isOffline && <OfflineBanner cachedAt={calendar && Date.parse(calendar.checkedAt)} />}
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={onRefresh}>
        <Row wrap gap="sm">
          {props.nightOptions.map(nights => (
            <Chip
              key={String(nights)}
              role="radio"
              label={formatTripLength(nights)}
              isSelected={nights === search.nights}
              onPress={() => props.onNightsChange(nights)}
            />
          ))}
        </Row>
        {calendar && !cheapestFare && (
          <Notice
            icon={CalendarX}
            message={t('calendar.empty', { month: formatDate(`${search.month}-01`, 'month') })}
          />
        )}
        {calendar && cheapestFare && (
          <FareNotices
            search={search}
            unansweredProviders={calendar.unansweredProviders}
            onRetry={onRefresh}
          />
        )}
        {error && !calendar && (
          <Notice
            icon={CircleAlert}
            tone="danger"
            message={getErrorMessage(error)}
            action={{ label: t('common:retry'), onPress: onRefresh }}
          />
        )}
        <FareGrid
          month={search.month}
          months={listBookableMonths(search.nights)}
          calendar={calendar}
          isLoading={isLoading}
          selectedDate={selectedFare?.departureDate}
          onMonthChange={props.onMonthChange}
          onFarePress={onFarePress}
        />
        {isLoading && <SavingSkeleton />}
        {calendar && cheapestFare && (
          <SavingCard calendar={calendar} cheapestFare={cheapestFare} searchedDate={search.searchedDate} />
        )}
      </ScreenBody>
      {calendar && selectedFare && (
        <PriceFooter
          price={t('fromPrice', { price: formatPrice(selectedFare.price, calendar.currency) })}
          caption={formatDateRange(selectedFare.departureDate, selectedFare.returnDate)}
          action={{ label: t('calendar.seeFlights'), onPress: () => onFarePress(selectedFare) }}
        />
      )}
    </Screen>
  );
}
