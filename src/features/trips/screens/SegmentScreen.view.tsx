import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CarSegment, HotelSegment, TripBooking } from '@/api/schema';
import { OfflineBanner, Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDateRange } from '@/i18n/dates';

import { BookingDetails } from '../components/BookingDetails';
import { StaySkeleton } from '../components/StaySkeleton';
import { StaySummary } from '../components/StaySummary';
import { TripError, TripsSignedOut } from '../components/TripUnavailable';

interface SegmentScreenViewProps extends LoadState {
  segment?: HotelSegment | CarSegment;
  booking?: TripBooking;
  /** The trip has loaded, and no longer has the segment. */
  isMissing: boolean;
  footer?: ReactNode;
  onBack: () => void;
}

export function SegmentScreenView(props: SegmentScreenViewProps) {
  const { t } = useTranslation('trips');
  const { segment, isOffline, cachedAt, onBack } = props;
  return (
    <Screen>
      <StackHeader
        title={t(segment ? `kinds.${segment.kind}` : 'segment.title')}
        subtitle={segment && formatDateRange(segment.startAt, segment.endAt)}
        onBack={onBack}
      />
      {isOffline && <OfflineBanner cachedAt={cachedAt} />}
      <Body {...props} />
    </Screen>
  );
}

function Body({
  segment,
  booking,
  isMissing,
  footer,
  error,
  isSignedIn,
  isRefreshing,
  onRefresh,
  onBack,
}: SegmentScreenViewProps) {
  const { t } = useTranslation('trips');
  if (segment && booking) {
    return (
      <ScreenBody isRefreshing={isRefreshing} onRefresh={onRefresh}>
        <StaySummary stay={segment} />
        <BookingDetails booking={booking} segment={segment} />
        {footer}
      </ScreenBody>
    );
  }
  if (isMissing) {
    return (
      <ScreenBody>
        <StateCard
          icon={TicketX}
          title={t('segment.missing.title')}
          message={t('segment.missing.message')}
          action={{ label: t('segment.missing.action'), onPress: onBack }}
        />
      </ScreenBody>
    );
  }
  if (!isSignedIn) {
    return <TripsSignedOut />;
  }
  if (error) {
    return <TripError error={error} onRetry={onRefresh} onBack={onBack} />;
  }
  return (
    <ScreenBody>
      <StaySkeleton />
    </ScreenBody>
  );
}
