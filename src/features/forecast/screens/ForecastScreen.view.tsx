import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PriceForecast } from '@/api/schema';
import { ErrorCard, OfflineBanner, Screen, ScreenBody, ScreenFooter, StackHeader } from '@/components/common';
import { Button, Row } from '@/components/ui';
import { describeSearch, type FlightCriteria } from '@/features/search';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDateRange } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { AdviceCard } from '../components/AdviceCard';
import { FareHistoryCard } from '../components/FareHistoryCard';
import { ForecastSkeleton } from '../components/ForecastSkeleton';
import { TrackRecordCard } from '../components/TrackRecordCard';

interface ForecastScreenViewProps extends LoadState {
  criteria: FlightCriteria;
  forecast?: PriceForecast;
  watchButton: ReactNode;
  onBack: () => void;
}

export function ForecastScreenView(props: ForecastScreenViewProps) {
  const { criteria, forecast, error, onRefresh, onBack } = props;
  const { t } = useTranslation(['forecast', 'search']);
  const { legs, party } = criteria;
  const subtitle = joinDetails(
    describeSearch(criteria).title,
    formatDateRange(legs[0].date, legs[1]?.date),
    party.cabin !== 'economy' && t(`search:cabins.${party.cabin}`),
  );
  return (
    <Screen>
      <StackHeader title={t('title')} subtitle={subtitle} onBack={onBack} />
      {props.isOffline && <OfflineBanner cachedAt={props.cachedAt} />}
      {forecast ? (
        <ScreenBody isRefreshing={props.isRefreshing} onRefresh={onRefresh}>
          <AdviceCard forecast={forecast} />
          {forecast.history.length > 0 && <FareHistoryCard forecast={forecast} />}
          <TrackRecordCard trackRecord={forecast.trackRecord} />
        </ScreenBody>
      ) : (
        <ScreenBody>
          {error ? <ErrorCard error={error} onRetry={onRefresh} /> : <ForecastSkeleton />}
        </ScreenBody>
      )}
      <ScreenFooter>
        <Row wrap gap="sm">
          {props.watchButton}
          <Button label={t('seeFlights')} onPress={onBack} style={styles.button} />
        </Row>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
