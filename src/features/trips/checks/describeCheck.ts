import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BookUser from 'lucide-react-native/icons/book-user';
import BusFront from 'lucide-react-native/icons/bus-front';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CarFront from 'lucide-react-native/icons/car-front';
import Copy from 'lucide-react-native/icons/copy';

import type { CheckedTrip, EarlyCarPickupCheck } from '@/api/schema';
import { countDaysBetween, formatDate, formatTime } from '@/i18n/dates';

export type TripCheck = CheckedTrip['checks'][number];

interface CheckDescription {
  icon: LucideIcon;
  message: string;
  action: 'find' | 'add' | 'review' | 'update';
}

function formatEarlyPickup({ pickupAt, arrivalAt }: EarlyCarPickupCheck): string {
  const formatValue = (at: string) =>
    countDaysBetween(pickupAt, arrivalAt) === 0
      ? t('tripChecks:atTime', { time: formatTime(at) })
      : formatDate(at);
  return t('tripChecks:earlyCarPickup', { pickup: formatValue(pickupAt), arrival: formatValue(arrivalAt) });
}

/** Returns undefined for a kind that only a newer version of the app knows. */
export function describeCheck(check: TripCheck): CheckDescription | undefined {
  switch (check.kind) {
    case 'missingHotel':
      return {
        icon: BedDouble,
        message: t('tripChecks:missingHotel', {
          count: countDaysBetween(check.checkInDate, check.checkOutDate),
          date: formatDate(check.checkInDate),
        }),
        action: check.destination ? 'find' : 'add',
      };
    case 'unusedHotelNight':
      return {
        icon: BedDouble,
        message: t('tripChecks:unusedHotelNight', {
          name: check.name,
          date: formatDate(check.checkInDate),
          arrivalDate: formatDate(check.arrivalAt),
        }),
        action: 'review',
      };
    case 'earlyCarPickup':
      return { icon: CarFront, message: formatEarlyPickup(check), action: 'review' };
    case 'overlap':
      return {
        icon: Copy,
        message: t(check.name === check.otherName ? 'tripChecks:duplicate' : 'tripChecks:overlap', {
          name: check.name,
          otherName: check.otherName,
          date: formatDate(check.startDate),
        }),
        action: 'review',
      };
    case 'airportChange':
      return {
        icon: BusFront,
        message: t('tripChecks:airportChange', {
          arrivalAirport: check.arrivalAirport,
          departureAirport: check.departureAirport,
        }),
        action: 'review',
      };
    case 'passportExpiry':
      return {
        icon: BookUser,
        message: t(check.isValidForTrip ? 'tripChecks:passportExpiry' : 'tripChecks:passportInvalid', {
          name: check.firstName,
          date: formatDate(check.expiryDate, 'withYear'),
        }),
        action: 'update',
      };
    case 'cancellationDeadline':
      return {
        icon: CalendarClock,
        message: t('tripChecks:cancellationDeadline', {
          name: check.name,
          date: formatDate(check.expiresAt),
          time: formatTime(check.expiresAt),
        }),
        action: 'review',
      };
  }
}
