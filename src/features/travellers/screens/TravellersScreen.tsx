import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useTravellers } from '../api';
import { TravellersScreenView } from './TravellersScreen.view';

export function TravellersScreen({ navigation }: RootScreenProps<'Travellers'>) {
  const [travellers, loadState] = useLoadState(useTravellers());
  return (
    <TravellersScreenView
      {...loadState}
      travellers={travellers}
      onAdd={() => navigation.navigate('TravellerForm')}
      onEdit={travellerId => navigation.navigate('TravellerForm', { travellerId })}
      onSignIn={() => navigation.navigate('SignIn')}
      onBack={navigation.goBack}
    />
  );
}
