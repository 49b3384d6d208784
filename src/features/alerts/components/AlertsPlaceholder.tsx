import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import { ErrorCard, RowCardsSkeleton, StateCard } from '@/components/common';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';

interface AlertsPlaceholderProps extends LoadState {
  skeletonRowCounts: number[];
  onSignIn: () => void;
}

/** Takes the place of the list or of one alert while there is no data. */
export function AlertsPlaceholder({
  isSignedIn,
  error,
  skeletonRowCounts,
  onRefresh,
  onSignIn,
}: AlertsPlaceholderProps) {
  const { t } = useTranslation('alerts');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Bell}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (isNotFoundError(error)) {
    return (
      <StateCard icon={BellOff} title={t('detail.deleted.title')} message={t('detail.deleted.message')} />
    );
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  return <RowCardsSkeleton rowCounts={skeletonRowCounts} />;
}
