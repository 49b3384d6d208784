import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ConfirmDialog } from '@/components/modals';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useTrip } from '../api';
import { TripChecks } from '../checks/TripChecks';
import { ShareTripSheet } from '../components/ShareTripSheet';
import { TripActions } from '../components/TripActions';
import { useAddToCalendar } from '../hooks/useAddToCalendar';
import { useLiveTrip } from '../hooks/useLiveSegments';
import { SEGMENT_ROUTES, type Segment } from '../segments';
import type { Layover } from '../timeline/layovers';
import { TripDetailScreenView } from './TripDetailScreen.view';

export function TripDetailScreen({ route, navigation }: RootScreenProps<'TripDetail'>) {
  const { t } = useTranslation('trips');
  const { tripId } = route.params;
  const [trip, loadState] = useLoadState(useTrip(tripId));
  const liveTrip = useLiveTrip(trip);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const calendar = useAddToCalendar();
  const openSegment = useCallback(
    ({ id, kind }: Segment) => navigation.navigate(SEGMENT_ROUTES[kind], { tripId, segmentId: id }),
    [navigation, tripId],
  );
  const openLayoverGuide = useCallback(
    ({ inbound, outbound }: Layover) =>
      navigation.navigate('AirportGuide', {
        iata: outbound.startLocation.code ?? '',
        departureFlightKey: outbound.flightKey,
        arrivalFlightKey: inbound.endLocation.code === outbound.startLocation.code ? inbound.flightKey : null,
      }),
    [navigation],
  );

  function openSettings() {
    calendar.dismissDenial();
    Linking.openSettings();
  }

  return (
    <>
      <TripDetailScreenView
        {...loadState}
        trip={liveTrip}
        header={trip && <TripChecks trip={trip} />}
        footer={trip && <TripActions trip={trip} />}
        onOpenSegment={openSegment}
        onOpenLayoverGuide={openLayoverGuide}
        onAddToCalendar={() => trip && calendar.addTrip(trip)}
        onShare={() => setIsShareSheetOpen(true)}
        onBack={navigation.goBack}
      />
      {liveTrip && (
        <ShareTripSheet
          trip={liveTrip}
          isOpen={isShareSheetOpen}
          onClose={() => setIsShareSheetOpen(false)}
        />
      )}
      <ConfirmDialog
        isOpen={calendar.isAccessDenied}
        icon={CalendarX}
        title={t('calendar.denied.title')}
        message={t('calendar.denied.message')}
        cancelLabel={t('cancel')}
        confirm={{ label: t('calendar.denied.action'), onPress: openSettings }}
        onClose={calendar.dismissDenial}
      />
    </>
  );
}
