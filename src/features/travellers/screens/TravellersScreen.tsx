import { useIsOffline } from '@/api/connectivity';
import type { RootScreenProps } from '@/navigation/routes';

import { useTravellers } from '../api';
import { TravellersScreenView } from './TravellersScreen.view';

export function TravellersScreen({ navigation }: RootScreenProps<'Travellers'>) {
  const query = useTravellers();
  return (
    <TravellersScreenView
      travellers={query.data}
      error={query.error}
      isOffline={useIsOffline()}
      cachedAt={query.dataUpdatedAt}
      onRefresh={() => query.refetch()}
      onAdd={() => navigation.navigate('TravellerForm')}
      onEdit={travellerId => navigation.navigate('TravellerForm', { travellerId })}
      onBack={navigation.goBack}
    />
  );
}
