import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import type { TravellerSummary } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Button, Card, Divider, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { radius, size, spacing } from '@/theme';

import { PassportRow, TravellerRow } from '../components/TravellerRows';
import { styles } from './TravellersScreen.styles';

interface TravellersScreenViewProps {
  travellers?: TravellerSummary[];
  error: Error | null;
  isOffline: boolean;
  cachedAt: number;
  onRefresh: () => void;
  onAdd: () => void;
  onEdit: (travellerId: string) => void;
  onBack: () => void;
}

export function TravellersScreenView(props: TravellersScreenViewProps) {
  const { t } = useTranslation('travellers');
  return (
    <Screen>
      <StackHeader title={t('title')} onBack={props.onBack} />
      {props.isOffline && props.travellers && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody onRefresh={props.onRefresh}>
        <TravellerCards {...props} />
      </ScreenBody>
      {Boolean(props.travellers?.length) && (
        <ScreenFooter>
          <Button label={t('add')} icon={Plus} onPress={props.onAdd} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

function TravellerCards({ travellers, error, onRefresh, onAdd, onEdit }: TravellersScreenViewProps) {
  const { t } = useTranslation('travellers');
  if (!travellers) {
    return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <TravellerSkeleton />;
  }
  if (travellers.length === 0) {
    return (
      <StateCard
        icon={UsersRound}
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('add'), onPress: onAdd }}
      />
    );
  }
  return travellers.map(traveller => (
    <Card key={traveller.id} style={styles.card}>
      <TravellerRow traveller={traveller} onPress={() => onEdit(traveller.id)} />
      <Divider />
      <PassportRow traveller={traveller} onPress={() => onEdit(traveller.id)} />
    </Card>
  ));
}

function TravellerSkeleton() {
  return (
    <Skeleton>
      <Card>
        {(['45%', '65%'] as const).map(width => (
          <Row key={width} gap="md">
            <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
            <SkeletonBlock width={width} height={spacing.lg} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
