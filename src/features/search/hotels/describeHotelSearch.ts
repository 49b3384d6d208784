import { t } from 'i18next';

import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import type { SearchDescription } from '../criteria';
import type { HotelCriteria, Occupancy } from './hotelForm';

export function formatOccupancy({ guests, rooms }: Occupancy): string {
  return joinDetails(t('hotels:guestCount', { count: guests }), t('hotels:roomCount', { count: rooms }));
}

export function describeHotelSearch(criteria: HotelCriteria): SearchDescription {
  const { destination, checkInDate, checkOutDate } = criteria;
  return {
    title:
      destination.kind === 'airport'
        ? t('hotels:titleAtAirport', { code: destination.code })
        : t('hotels:title', { city: destination.city }),
    subtitle: joinDetails(formatDateRange(checkInDate, checkOutDate), formatOccupancy(criteria)),
    startDate: checkInDate,
  };
}
