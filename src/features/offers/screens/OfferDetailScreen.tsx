import { useIsOffline } from '@/api/connectivity';
import type { RootScreenProps } from '@/navigation/routes';

import { useSearchResults } from '../hooks/useSearchResults';
import { getResultKind } from '../resultKinds';
import { OfferDetailScreenView } from './OfferDetailScreen.view';

export function OfferDetailScreen({ route, navigation }: RootScreenProps<'OfferDetail'>) {
  const { criteria, itemId, offerId } = route.params;
  const { refresh, ...searchState } = useSearchResults(criteria);
  const isOffline = useIsOffline();
  return (
    <OfferDetailScreenView
      {...searchState}
      kind={getResultKind(criteria)}
      criteria={criteria}
      itemId={itemId}
      initialOfferId={offerId}
      isOffline={isOffline}
      onBook={() => navigation.navigate('SignIn')}
      onRefresh={refresh}
      onBack={navigation.goBack}
    />
  );
}
