import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountId } from '@/api/session';
import { removeExpiredStatuses } from '@/api/useFlightStatus';
import { useDevice } from '@/device/DeviceContext';
import {
  replaceScheduledNotifications,
  useIsCategoryEnabled,
  useNotificationPermission,
} from '@/features/notifications';

import { useTripList } from '../api';
import { useUpcomingSegments } from '../hooks/useLiveSegments';
import { buildFlightReminders } from '../reminders';

/** Trips and statuses are restored one by one. Waiting for the last one avoids a partial schedule. */
const SCHEDULE_DEBOUNCE_MS = 1_000;

/** Keeps the statuses of upcoming flights live and stored on every screen, and their reminders in step. */
export function FlightSync() {
  const services = useDevice();
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  const areTripsKnown = useTripList().data !== undefined;
  const segments = useUpcomingSegments();
  const isEnabled = useIsCategoryEnabled('flightReminders');
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (!areTripsKnown || permission !== 'granted') {
      return;
    }
    const timer = setTimeout(
      () =>
        replaceScheduledNotifications(services, isEnabled ? buildFlightReminders(segments, Date.now()) : []),
      SCHEDULE_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [services, areTripsKnown, segments, isEnabled, permission]);

  useEffect(() => {
    removeExpiredStatuses(queryClient, accountId).catch(error =>
      console.warn('Cannot remove expired flight statuses', error),
    );
  }, [queryClient, accountId]);

  return null;
}
