import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '@/api/schema';
import { OfflineBanner, Screen, StackHeader } from '@/components/common';
import { IconButton } from '@/components/ui';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDateRange, formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { TripError, TripsSignedOut } from '../components/TripUnavailable';
import { useIsNarrow } from '../hooks/useIsNarrow';
import type { Segment } from '../segments';
import type { Layover } from '../timeline/layovers';
import { Timeline } from '../timeline/Timeline';
import { TimelineSkeleton } from '../timeline/TimelineSkeleton';

interface TripDetailScreenViewProps extends LoadState {
  trip?: TripDetail;
  header?: ReactNode;
  footer?: ReactNode;
  onOpenSegment: (segment: Segment) => void;
  onOpenLayoverGuide?: (layover: Layover) => void;
  onAddToCalendar: () => void;
  onShare: () => void;
  onBack: () => void;
}

export function TripDetailScreenView(props: TripDetailScreenViewProps) {
  const { t } = useTranslation('trips');
  const { trip, cachedAt, isOffline, onAddToCalendar, onShare, onBack } = props;
  const isNarrow = useIsNarrow();
  return (
    <Screen background="card">
      <StackHeader
        title={trip?.title ?? t('detail.title')}
        subtitle={
          trip &&
          joinDetails(
            formatDateRange(trip.startDate, trip.endDate),
            t(isNarrow ? 'detail.saved' : 'detail.savedOffline', { time: formatInstant(cachedAt) }),
          )
        }
        onBack={onBack}
        actions={
          trip && (
            <>
              <IconButton icon={CalendarPlus} label={t('calendar.add')} onPress={onAddToCalendar} />
              <IconButton icon={Share} label={t('share.title')} onPress={onShare} />
            </>
          )
        }
      />
      {isOffline && <OfflineBanner cachedAt={cachedAt} />}
      <Body {...props} />
    </Screen>
  );
}

function Body({
  trip,
  header,
  footer,
  error,
  isSignedIn,
  isRefreshing,
  onRefresh,
  onOpenSegment,
  onOpenLayoverGuide,
  onBack,
}: TripDetailScreenViewProps) {
  if (trip) {
    return (
      <Timeline
        key={trip.id}
        segments={trip.segments}
        header={header}
        footer={footer}
        isRefreshing={isRefreshing}
        onRefresh={onRefresh}
        onOpenSegment={onOpenSegment}
        onOpenLayoverGuide={onOpenLayoverGuide}
      />
    );
  }
  if (!isSignedIn) {
    return <TripsSignedOut />;
  }
  return error ? <TripError error={error} onRetry={onRefresh} onBack={onBack} /> : <TimelineSkeleton />;
}
