import Radar from 'lucide-react-native/icons/radar';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';

import { ErrorCard, OfflineBanner, Screen, ScreenBody, StateCard, TabHeader } from '@/components/common';
import { Column, Row, Text, TextButton } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';
import { size, spacing } from '@/theme';

import { FlightCard } from '../components/FlightCard';
import { FlightCardSkeleton } from '../components/FlightSkeletons';
import { useFlightClock } from '../hooks/useFlightClock';
import type { LabelledFlight } from '../hooks/useLiveFlights';
import { sortByRelevance, type LiveFlight } from '../liveFlight';
import { FlightSearchCard } from '../search/FlightSearchCard';
import type { SearchFormValues } from '../search/searchForm';

/** The header, the tab bar and one result. The rest of the window still shows the form after a search. */
const RESULT_AREA_HEIGHT = 550;

export interface FlightStatusScreenViewProps extends LoadState {
  form: UseFormReturn<SearchFormValues>;
  isSearching: boolean;
  results?: LiveFlight[];
  /** An error that belongs to no field. */
  searchError: Error | null;
  /** The load state describes this list. */
  trackedFlights?: LabelledFlight[];
  tripFlights: LiveFlight[];
  headerActions?: ReactNode;
  /** Shown if the user follows any flight. */
  notificationBanner?: ReactNode;
  onSearch: () => void;
  onClearSearch: () => void;
  onOpenFlight: (flightKey: string) => void;
  onSignIn: () => void;
}

export function FlightStatusScreenView(props: FlightStatusScreenViewProps) {
  const { t } = useTranslation(['flightStatus', 'common']);
  const { form, isSearching, results, searchError, trackedFlights, tripFlights, onSearch } = props;
  const now = useFlightClock();
  const scrollViewRef = useRef<ScrollView>(null);
  const visibleFormHeight = Math.max(useWindowDimensions().height - RESULT_AREA_HEIGHT, 0);
  const hasFollowedFlights = tripFlights.length > 0 || Boolean(trackedFlights?.length);

  function renderFlights(flights: LabelledFlight[]) {
    return flights.map(flight => (
      <FlightCard
        key={flight.flightKey}
        flight={flight}
        now={now}
        onPress={() => props.onOpenFlight(flight.flightKey)}
      />
    ));
  }

  function renderResults() {
    if (!results) {
      return searchError && <ErrorCard error={searchError} onRetry={onSearch} />;
    }
    if (results.length === 0) {
      return <StateCard icon={SearchX} title={t('search.empty.title')} message={t('search.empty.message')} />;
    }
    return (
      <>
        <SectionHeading title={t('search.results', { count: results.length })}>
          <TextButton label={t('common:clear')} onPress={props.onClearSearch} />
        </SectionHeading>
        {renderFlights(results)}
      </>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common:tabs.FlightStatus')} actions={props.headerActions} />
      {props.isOffline && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody
        ref={scrollViewRef}
        isRefreshing={props.isRefreshing}
        onRefresh={props.isSignedIn ? props.onRefresh : undefined}
      >
        <FlightSearchCard form={form} isSearching={isSearching} onSearch={onSearch} />
        {!isSearching && (results || searchError) && (
          <RevealedSection
            onReveal={y => scrollViewRef.current?.scrollTo({ y: Math.max(y - visibleFormHeight, 0) })}
          >
            {renderResults()}
          </RevealedSection>
        )}
        {hasFollowedFlights && props.notificationBanner}
        {(tripFlights.length === 0 || trackedFlights?.length !== 0) && (
          <>
            <SectionHeading title={t('tracked.title')} />
            {trackedFlights?.length ? (
              renderFlights(sortByRelevance(trackedFlights, now))
            ) : (
              <TrackedPlaceholder {...props} />
            )}
          </>
        )}
        {tripFlights.length > 0 && <SectionHeading title={t('tracked.inTrips')} />}
        {renderFlights(tripFlights)}
      </ScreenBody>
    </Screen>
  );
}

/** Calls `onReveal` with its offset in the scroll view, once, when it appears. */
function RevealedSection({ onReveal, children }: PropsWithChildren<{ onReveal: (offset: number) => void }>) {
  const isRevealedRef = useRef(false);

  function handleLayout(offset: number) {
    if (!isRevealedRef.current) {
      isRevealedRef.current = true;
      onReveal(offset);
    }
  }

  return (
    <Column gap="md" onLayout={event => handleLayout(event.nativeEvent.layout.y)}>
      {children}
    </Column>
  );
}

function SectionHeading({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row gap="sm" justify="space-between" style={styles.heading}>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

function TrackedPlaceholder({
  trackedFlights,
  isSignedIn,
  error,
  onRefresh,
  onSignIn,
}: FlightStatusScreenViewProps) {
  const { t } = useTranslation('flightStatus');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Radar}
        title={t('tracked.signedOut.title')}
        message={t('tracked.signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (trackedFlights) {
    return <StateCard icon={Radar} title={t('tracked.empty.title')} message={t('tracked.empty.message')} />;
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  return <FlightCardSkeleton />;
}

const styles = StyleSheet.create({ heading: { minHeight: size.touchTarget, marginBottom: -spacing.sm } });
