import Unlink from 'lucide-react-native/icons/unlink';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import type { SharedTrip } from '@/api/schema';
import { ErrorCard, OfflineBanner, Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { Timeline } from '../timeline/Timeline';
import { TimelineSkeleton } from '../timeline/TimelineSkeleton';

interface SharedTripScreenViewProps extends LoadState {
  trip?: SharedTrip;
  onBack: () => void;
}

export function SharedTripScreenView(props: SharedTripScreenViewProps) {
  const { t } = useTranslation('trips');
  const { trip, isOffline, cachedAt, onBack } = props;
  return (
    <Screen background="card">
      <StackHeader
        title={trip?.title ?? t('shared.title')}
        subtitle={trip && joinDetails(formatDateRange(trip.startDate, trip.endDate), t('shared.subtitle'))}
        onBack={onBack}
      />
      {isOffline && <OfflineBanner cachedAt={cachedAt} />}
      <Body {...props} />
    </Screen>
  );
}

function Body({ trip, error, isRefreshing, onRefresh, onBack }: SharedTripScreenViewProps) {
  const { t } = useTranslation(['trips', 'common']);
  if (trip) {
    return <Timeline segments={trip.segments} isRefreshing={isRefreshing} onRefresh={onRefresh} />;
  }
  if (!error) {
    return <TimelineSkeleton />;
  }
  return (
    <ScreenBody>
      {isNotFoundError(error) ? (
        <StateCard
          icon={Unlink}
          title={t('shared.missing')}
          message={error.message}
          action={{ label: t('common:close'), onPress: onBack }}
        />
      ) : (
        <ErrorCard error={error} onRetry={onRefresh} />
      )}
    </ScreenBody>
  );
}
