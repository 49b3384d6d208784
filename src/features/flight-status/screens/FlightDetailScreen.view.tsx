import PlaneIcon from 'lucide-react-native/icons/plane';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCard, OfflineBanner, Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import { Text } from '@/components/ui';
import type { AirportGuideParams } from '@/features/airport-guide';
import type { LoadState } from '@/hooks/useLoadState';

import { FlightDetailSkeleton } from '../components/FlightSkeletons';
import { formatFlightRoute } from '../describeFlight';
import { ArrivalTiles, DepartureTiles } from '../detail/AirportTiles';
import { FlightFacts } from '../detail/FlightFacts';
import { FlightGuideRow } from '../detail/FlightGuideRow';
import { FlightHeading } from '../detail/FlightHeading';
import { FlightMap } from '../detail/FlightMap';
import { FlightNotice } from '../detail/FlightNotice';
import { FlightTimes } from '../detail/FlightTimes';
import { MapHeaderLayout } from '../detail/MapHeaderLayout';
import { useFlightClock } from '../hooks/useFlightClock';
import { getFlightPhase, type LiveFlight } from '../liveFlight';

/** A change of planes before or after the flight on screen. */
interface Connection {
  otherFlight: LiveFlight;
  card: ReactNode;
}

interface FlightDetailScreenViewProps extends LoadState {
  flight?: LiveFlight;
  /** The first response is outstanding, so a missing status means nothing yet. */
  isStatusPending: boolean;
  previousConnection?: Connection;
  nextConnection?: Connection;
  /** Shown until the flight is over. */
  notificationBanner?: ReactNode;
  bookingDetails?: ReactNode;
  bookingActions?: ReactNode;
  /** Stays at the bottom of the screen. */
  footer?: ReactNode;
  onOpenGuide: (params: AirportGuideParams) => void;
  onShare: (flight: LiveFlight) => void;
  onBack: () => void;
}

export function FlightDetailScreenView(props: FlightDetailScreenViewProps) {
  const { t } = useTranslation(['flightStatus', 'common']);
  const { flight, isStatusPending, error, onRefresh, onBack } = props;
  if (flight) {
    return <FlightDetail {...props} flight={flight} />;
  }
  if (isStatusPending) {
    return (
      <Screen background="card">
        <MapHeaderLayout isRefreshing={false} onRefresh={onRefresh} onBack={onBack}>
          <FlightDetailSkeleton />
          <Text color="caption" align="center">
            {t('loading')}
          </Text>
        </MapHeaderLayout>
      </Screen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('flight')} onBack={onBack} />
      <ScreenBody>
        {error ? (
          <ErrorCard error={error} onRetry={onRefresh} />
        ) : (
          <StateCard
            icon={PlaneIcon}
            title={t('missing.title')}
            message={t('missing.message')}
            action={{ label: t('common:close'), onPress: onBack }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function FlightDetail(props: FlightDetailScreenViewProps & { flight: LiveFlight }) {
  const { t } = useTranslation('flightStatus');
  const { flight, previousConnection, nextConnection, onOpenGuide } = props;
  const now = useFlightClock();
  const phase = getFlightPhase(flight, now);
  return (
    <Screen background="card">
      <MapHeaderLayout
        title={formatFlightRoute(flight)}
        map={<FlightMap flight={flight} phase={phase} />}
        banner={props.isOffline && <OfflineBanner cachedAt={props.cachedAt} />}
        isRefreshing={props.isRefreshing}
        onRefresh={props.onRefresh}
        onShare={() => props.onShare(flight)}
        onBack={props.onBack}
      >
        <FlightHeading flight={flight} now={now} isStatusPending={props.isStatusPending} />
        {!props.isStatusPending && <FlightNotice flight={flight} />}
        <FlightTimes flight={flight} now={now} />
        {phase === 'upcoming' && (
          <>
            <DepartureTiles flight={flight} now={now} />
            {previousConnection?.card}
            <FlightGuideRow
              arrivingFlight={previousConnection?.otherFlight}
              departingFlight={flight}
              now={now}
              onOpen={onOpenGuide}
            />
            <Text variant="title" role="heading">
              {t('arrivalHeading', { city: flight.endLocation.city })}
            </Text>
          </>
        )}
        {phase !== 'cancelled' && <ArrivalTiles flight={flight} />}
        {nextConnection?.card}
        {(phase === 'enRoute' || phase === 'arrived') && (
          <FlightGuideRow
            arrivingFlight={flight}
            departingFlight={nextConnection?.otherFlight}
            now={now}
            onOpen={onOpenGuide}
          />
        )}
        {(phase === 'upcoming' || phase === 'enRoute') && props.notificationBanner}
        {props.bookingDetails}
        <FlightFacts flight={flight} now={now} />
        {props.bookingActions}
      </MapHeaderLayout>
      {props.footer}
    </Screen>
  );
}
