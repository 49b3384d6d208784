import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '@/api/schema';
import { showErrorToast, showToast } from '@/components/common';
import { useDevice } from '@/device/DeviceContext';

import { syncTripToCalendar } from '../calendarSync';

export function useAddToCalendar() {
  const { t } = useTranslation('trips');
  const { calendar } = useDevice();
  const [isAccessDenied, setIsAccessDenied] = useState(false);
  const { mutate: addTrip } = useMutation({
    // Mutations of one scope run in sequence, so a second tap finds the events of the first.
    scope: { id: 'calendar' },
    async mutationFn(trip: TripDetail) {
      const access = await calendar.requestAccess();
      if (access === 'granted') {
        showToast(t('calendar.added', { count: await syncTripToCalendar(calendar, trip) }));
      } else if (access === 'noCalendar') {
        showToast(t('calendar.noCalendar'), 'danger');
      } else {
        setIsAccessDenied(true);
      }
    },
    onError: showErrorToast,
  });
  return { addTrip, isAccessDenied, dismissDenial: () => setIsAccessDenied(false) };
}
