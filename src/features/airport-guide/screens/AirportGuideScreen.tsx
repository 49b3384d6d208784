import { useIsOffline } from '@/api/connectivity';
import { MINUTE_MS } from '@/api/queryClient';
import { useFlightStatus } from '@/api/useFlightStatus';
import { useNow } from '@/hooks/useNow';
import type { RootScreenProps } from '@/navigation/routes';

import { buildGuideFlights } from '../guideFlights';
import { useAirportGuide } from '../hooks/useAirportGuide';
import { usePosition } from '../hooks/usePosition';
import { useSecurityWaits } from '../hooks/useSecurityWaits';
import { AirportGuideScreenView } from './AirportGuideScreen.view';

export function AirportGuideScreen({ navigation, route }: RootScreenProps<'AirportGuide'>) {
  const { iata, departureFlightKey, arrivalFlightKey } = route.params;
  const guide = useAirportGuide(iata);
  const waits = useSecurityWaits(iata);
  const departureStatus = useFlightStatus(departureFlightKey);
  const arrivalStatus = useFlightStatus(arrivalFlightKey);
  const position = usePosition(Boolean(guide.data?.map));
  const isOffline = useIsOffline();
  const now = useNow(MINUTE_MS);
  return (
    <AirportGuideScreenView
      iata={iata}
      data={guide.data}
      error={guide.error}
      waits={waits.data}
      waitsError={waits.error}
      flights={buildGuideFlights(route.params, departureStatus, arrivalStatus)}
      positionUpdate={position.update}
      isOffline={isOffline}
      now={now}
      onOpenSettings={position.openSettings}
      onRetry={guide.refetch}
      onBack={navigation.goBack}
    />
  );
}
