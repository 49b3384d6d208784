import { useIsOffline } from '@/api/connectivity';
import type { RootScreenProps } from '@/navigation/routes';

import { flightResultKind } from '../flights/flightResultKind';
import { useSearchResults } from '../hooks/useSearchResults';
import { OfferDetailScreenView } from './OfferDetailScreen.view';

export function OfferDetailScreen({ route, navigation }: RootScreenProps<'OfferDetail'>) {
  const { criteria, itemId } = route.params;
  const { refresh, ...searchState } = useSearchResults(criteria);
  const isOffline = useIsOffline();
  return (
    <OfferDetailScreenView
      {...searchState}
      kind={flightResultKind}
      criteria={criteria}
      itemId={itemId}
      isOffline={isOffline}
      onBook={() => navigation.navigate('SignIn')}
      onRefresh={refresh}
      onBack={navigation.goBack}
    />
  );
}
