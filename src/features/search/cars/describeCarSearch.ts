import { t } from 'i18next';

import type { Location } from '@/api/schema';
import { formatDate, formatTime } from '@/i18n/dates';

import type { SearchDescription } from '../criteria';
import { isOneWayRental, type CarCriteria } from './carForm';

function getShortName(location: Location): string {
  return location.kind === 'airport' ? location.code : location.city;
}

function formatTitle(criteria: CarCriteria): string {
  const pickup = getShortName(criteria.pickupLocation);
  if (isOneWayRental(criteria)) {
    return t('cars:titleOneWay', { pickup, dropOff: getShortName(criteria.dropOffLocation) });
  }
  return t(criteria.pickupLocation.kind === 'airport' ? 'cars:titleAtAirport' : 'cars:title', { pickup });
}

export function describeCarSearch(criteria: CarCriteria): SearchDescription {
  return {
    title: formatTitle(criteria),
    subtitle: [criteria.pickupAt, criteria.dropOffAt]
      .map(dateTime => `${formatDate(dateTime)}, ${formatTime(dateTime)}`)
      .join(' – '),
    startDate: criteria.pickupAt.slice(0, 10),
  };
}
