import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useSharedTrip } from '../api';
import { useLiveTrip } from '../hooks/useLiveSegments';
import { SharedTripScreenView } from './SharedTripScreen.view';

export function SharedTripScreen({ route, navigation }: RootScreenProps<'SharedTrip'>) {
  const [trip, loadState] = useLoadState(useSharedTrip(route.params.token));
  const liveTrip = useLiveTrip(trip);
  return <SharedTripScreenView {...loadState} trip={liveTrip} onBack={navigation.goBack} />;
}
