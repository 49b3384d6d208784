import Bell from 'lucide-react-native/icons/bell';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCard } from '@/components/common';
import { Skeleton } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';

interface AlertsPlaceholderProps extends LoadState, PropsWithChildren {
  onSignIn: () => void;
}

/** Replaces the list or one alert while there is no data. `children` is the skeleton of that content. */
export function AlertsPlaceholder({
  isSignedIn,
  error,
  onRefresh,
  onSignIn,
  children,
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
  if (error) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  return <Skeleton>{children}</Skeleton>;
}
