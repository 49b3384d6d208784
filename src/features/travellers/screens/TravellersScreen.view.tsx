import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import type { TravellerSummary } from '@/api/schema';
import { SavedItemsView, type SavedItemsScreenProps } from '@/components/common';
import { Divider, RowCard } from '@/components/ui';

import { PassportRow, TravellerRow } from '../components/TravellerRows';

interface TravellersScreenViewProps extends SavedItemsScreenProps {
  travellers?: TravellerSummary[];
  onEdit: (travellerId: string) => void;
}

export function TravellersScreenView({ travellers, onEdit, ...screenProps }: TravellersScreenViewProps) {
  const { t } = useTranslation('travellers');
  return (
    <SavedItemsView
      {...screenProps}
      title={t('title')}
      icon={UsersRound}
      addLabel={t('add')}
      emptyState={{ title: t('empty.title'), message: t('empty.message') }}
      itemCount={travellers?.length}
    >
      {travellers?.map(traveller => (
        <RowCard key={traveller.id}>
          <TravellerRow traveller={traveller} onPress={() => onEdit(traveller.id)} />
          <Divider />
          <PassportRow traveller={traveller} onPress={() => onEdit(traveller.id)} />
        </RowCard>
      ))}
    </SavedItemsView>
  );
}
