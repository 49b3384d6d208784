import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useSharedTrip } from '../api';
import { SharedTripScreenView } from './SharedTripScreen.view';

export function SharedTripScreen({ route, navigation }: RootScreenProps<'SharedTrip'>) {
  const [trip, loadState] = useLoadState(useSharedTrip(route.params.token));
  return <SharedTripScreenView {...loadState} trip={trip} onBack={navigation.goBack} />;
}
