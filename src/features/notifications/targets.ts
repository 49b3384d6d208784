import type { NotificationTarget } from '@/api/schema';
import { navigationRef } from '@/navigation/routes';

const OPENERS_BY_TARGET_TYPE: Record<NotificationTarget['type'], (id: string) => void> = {
  flight: flightKey => navigationRef.navigate('Flight', { flightKey }),
  laterFlights: flightKey => navigationRef.navigate('LaterFlights', { flightKey }),
  alert: alertId => navigationRef.navigate('AlertDetail', { alertId }),
  poll: token => navigationRef.navigate('Poll', { token }),
  trip: tripId => navigationRef.navigate('TripDetail', { tripId }),
  booking: bookingId => navigationRef.navigate('Booking', { bookingId }),
  mail: mailId => navigationRef.navigate('MailDetail', { mailId }),
  gmail: () => navigationRef.navigate('Gmail'),
};

/** Opens the inbox for a `type` that only a newer version of the app knows. */
export function openTarget(type: string, id: string): void {
  if (type in OPENERS_BY_TARGET_TYPE) {
    OPENERS_BY_TARGET_TYPE[type as NotificationTarget['type']](id);
  } else {
    navigationRef.navigate('Inbox');
  }
}
