import { FlashList } from '@shopify/flash-list';
import LogIn from 'lucide-react-native/icons/log-in';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripSummary } from '@/api/schema';
import {
  ErrorCard,
  Notice,
  OfflineBanner,
  Screen,
  ScreenBody,
  StateCard,
  TabHeader,
} from '@/components/common';
import { Button, Column, ScrollingTabs } from '@/components/ui';
import { MailNotices } from '@/features/mail-import';
import type { LoadState } from '@/hooks/useLoadState';
import { spacing } from '@/theme';

import { NextTripCard } from '../components/NextTripCard';
import { TripListSkeleton } from '../components/TripListSkeleton';
import { TripRow } from '../components/TripRow';
import { TripsSignedOut } from '../components/TripUnavailable';
import type { Segment } from '../segments';

const PERIODS = ['upcoming', 'past'] as const;

export type TripPeriod = (typeof PERIODS)[number];

interface TripsScreenViewProps extends LoadState {
  trips?: Record<TripPeriod, TripSummary[]>;
  period: TripPeriod;
  /** The upcoming trip that gets the large card. */
  nextTripId?: string;
  nextTripSegments?: Segment[];
  /** Shown below the large card. */
  notices?: ReactNode;
  onPeriodChange: (period: TripPeriod) => void;
  onOpenTrip: (tripId: string) => void;
  onOpenSegment: (tripId: string, segment: Segment) => void;
  onAddBooking: () => void;
  onSignIn: () => void;
}

export function TripsScreenView(props: TripsScreenViewProps) {
  const { t } = useTranslation(['trips', 'common']);
  const { trips, isSignedIn, error, isOffline, cachedAt, onAddBooking } = props;
  return (
    <Screen>
      <TabHeader
        title={t('common:tabs.Trips')}
        actions={
          isSignedIn && (
            <Button
              size="small"
              isCompact
              variant="secondary"
              icon={Plus}
              label={t('addBooking')}
              onPress={onAddBooking}
            />
          )
        }
      />
      {isOffline && <OfflineBanner cachedAt={cachedAt} />}
      {(trips || (isSignedIn && !error)) && <PeriodTabs {...props} />}
      {trips ? <TripList {...props} trips={trips} /> : <Placeholder {...props} />}
    </Screen>
  );
}

function PeriodTabs({ trips, period, onPeriodChange }: TripsScreenViewProps) {
  const { t } = useTranslation('trips');
  return (
    <ScrollingTabs
      tabs={PERIODS.map(value => ({
        value,
        label: t(`list.${value}`, { tripCount: trips?.[value].length || '' }).trim(),
      }))}
      value={period}
      onChange={onPeriodChange}
    />
  );
}

function Placeholder({ isSignedIn, error, onRefresh }: LoadState) {
  if (!isSignedIn) {
    return <TripsSignedOut />;
  }
  return (
    <ScreenBody>{error ? <ErrorCard error={error} onRetry={onRefresh} /> : <TripListSkeleton />}</ScreenBody>
  );
}

function TripList({
  trips,
  period,
  nextTripId,
  nextTripSegments,
  notices,
  isSignedIn,
  isRefreshing,
  onRefresh,
  onOpenTrip,
  onOpenSegment,
  onAddBooking,
  onSignIn,
}: TripsScreenViewProps & Required<Pick<TripsScreenViewProps, 'trips'>>) {
  const { t } = useTranslation(['trips', 'common']);
  const nextTrip = trips[period].find(trip => trip.id === nextTripId);
  const header = (
    <Column gap="md" style={styles.header}>
      {!isSignedIn && (
        <Notice
          icon={LogIn}
          message={t('list.sessionEnded')}
          action={{ label: t('common:signIn'), onPress: onSignIn }}
        />
      )}
      {nextTrip && (
        <NextTripCard
          trip={nextTrip}
          segments={nextTripSegments}
          onOpenTrip={() => onOpenTrip(nextTrip.id)}
          onOpenSegment={segment => onOpenSegment(nextTrip.id, segment)}
        />
      )}
      {period === 'upcoming' && <MailNotices />}
      {period === 'upcoming' && notices}
      {trips[period].length === 0 && (
        <StateCard
          icon={Luggage}
          title={t(`list.empty.${period}.title`)}
          message={t(`list.empty.${period}.message`)}
          action={{ label: t('list.empty.action'), onPress: isSignedIn ? onAddBooking : onSignIn }}
        />
      )}
    </Column>
  );
  return (
    <FlashList
      key={period}
      data={trips[period].filter(trip => trip !== nextTrip)}
      keyExtractor={trip => trip.id}
      renderItem={({ item: trip }) => (
        <TripRow trip={trip} isPast={period === 'past'} onPress={() => onOpenTrip(trip.id)} />
      )}
      ListHeaderComponent={period === 'upcoming' || trips.past.length === 0 ? header : null}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingTop: spacing.md },
  header: { marginBottom: spacing.md },
});
