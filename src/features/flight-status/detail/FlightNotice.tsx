import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common';
import { formatDate, formatTime } from '@/i18n/dates';

import type { LiveFlight } from '../liveFlight';

/** Explains the most important departure from the schedule, if there is one. */
export function FlightNotice({ flight }: { flight: LiveFlight }) {
  const { t } = useTranslation('flightStatus');
  const { status, rescheduledFrom } = flight;
  if (flight.isCancelled) {
    return (
      <Notice
        icon={CircleX}
        tone="danger"
        message={t(status ? 'notices.cancelled' : 'notices.bookingCancelled')}
      />
    );
  }
  if (!status) {
    return <Notice icon={Info} tone="neutral" message={t('notices.noStatus')} />;
  }
  if (status.divertedTo || status.state === 'diverted') {
    const destination = status.destination.city;
    const message = status.divertedTo
      ? t('notices.divertedTo', { city: status.divertedTo.city, code: status.divertedTo.code, destination })
      : t('notices.diverted', { destination });
    return <Notice icon={Route} tone="danger" message={message} />;
  }
  if (rescheduledFrom) {
    const values = { date: formatDate(rescheduledFrom), time: formatTime(rescheduledFrom) };
    return <Notice icon={CalendarClock} message={t('notices.rescheduled', values)} />;
  }
  return null;
}
