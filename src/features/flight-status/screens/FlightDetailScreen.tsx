import { useMemo } from 'react';

import { useFlightStatusQuery } from '@/api/useFlightStatus';
import { showErrorToast } from '@/components/common';
import { useDevice } from '@/device/DeviceContext';
import { NotificationPermissionBanner } from '@/features/notifications';
import { useLoadState } from '@/hooks/useLoadState';
import { formatFlightNumber } from '@/i18n/text';
import type { RootScreenProps } from '@/navigation/routes';

import { summarizeFlight } from '../describeFlight';
import { FollowFooter } from '../detail/FollowFooter';
import { useTrackedFlights } from '../hooks/useTrackedFlights';
import { buildLiveFlight, hasFlightKey, isFlightOver, type LiveFlight } from '../liveFlight';
import { FlightDetailScreenView } from './FlightDetailScreen.view';

/** A flight that is in none of the user's trips. */
export function FlightDetailScreen({ route, navigation }: RootScreenProps<'Flight'>) {
  const { flightKey } = route.params;
  const { share } = useDevice();
  const statusQuery = useFlightStatusQuery(flightKey);
  const [status, loadState] = useLoadState(statusQuery);
  const flight = useMemo(
    () => (status ? buildLiveFlight({ flightKey, status }) : undefined),
    [flightKey, status],
  );
  const tracking = useTrackedFlights().data?.find(trackedFlight => hasFlightKey(trackedFlight, flightKey));

  function shareFlight(sharedFlight: LiveFlight) {
    share
      .shareLink({
        title: formatFlightNumber(sharedFlight),
        message: summarizeFlight(sharedFlight, Date.now()),
        url: `farewing://flights/${flightKey}`,
      })
      .catch(showErrorToast);
  }

  return (
    <FlightDetailScreenView
      {...loadState}
      key={flightKey}
      flight={flight}
      isStatusPending={statusQuery.isPending}
      notificationBanner={tracking && <NotificationPermissionBanner />}
      footer={
        flight &&
        (tracking || !isFlightOver(flight, Date.now())) && (
          <FollowFooter flight={flight} tracking={tracking} />
        )
      }
      onOpenGuide={params => navigation.navigate('AirportGuide', params)}
      onShare={shareFlight}
      onBack={navigation.goBack}
    />
  );
}
