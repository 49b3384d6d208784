import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetSearchResult, DestinationFare } from '@/api/schema';
import { ErrorCard, OfflineBanner, Screen, StackHeader } from '@/components/common';
import { Popup } from '@/components/modals';
import { Column, IconButton, Row, Text, TextButton } from '@/components/ui';
import {
  BudgetPopup,
  FareNotices,
  formatBudget,
  formatFareBasis,
  formatTripLength,
  MonthPicker,
  type BudgetSearchParams,
} from '@/features/search';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { BudgetSlider } from '../components/BudgetSlider';
import { DestinationList } from '../components/DestinationList';
import { DestinationMap } from '../components/DestinationMap';
import { DestinationSkeleton } from '../components/DestinationRow';
import { MapSheetLayout } from '../components/MapSheetLayout';
import { NoDestinationsCard } from '../components/NoDestinationsCard';
import { styles } from './BudgetSearchScreen.styles';

export interface BudgetSearchScreenViewProps {
  search: BudgetSearchParams;
  currency: string;
  /** Holds every destination, so that the budget can change without a request. */
  result?: BudgetSearchResult;
  error: Error | null;
  selectedCode?: string;
  isRefreshing: boolean;
  isOffline: boolean;
  onSearchChange: (changes: Partial<BudgetSearchParams>) => void;
  onSelect: (code: string) => void;
  onFarePress: (fare: DestinationFare) => void;
  onRetry: () => void;
  onBack: () => void;
}

export function BudgetSearchScreenView(props: BudgetSearchScreenViewProps) {
  const { t } = useTranslation(['fares', 'search']);
  const { search, currency, result, error, selectedCode, onSearchChange, onRetry } = props;
  const [openPicker, setOpenPicker] = useState<'dates' | 'budget' | null>(null);
  // The list and the map may lag behind the slider.
  const maxBudget = useDeferredValue(search.maxBudget ?? Infinity);
  const fares = useMemo(
    () => result?.fares.filter(fare => Number(fare.price) <= maxBudget) ?? [],
    [result, maxBudget],
  );

  function applyAndClose(changes: Partial<BudgetSearchParams>) {
    onSearchChange(changes);
    setOpenPicker(null);
  }

  function renderEmptyState() {
    if (!result) {
      return error ? <ErrorCard error={error} onRetry={onRetry} /> : <DestinationSkeleton />;
    }
    // A site that did not answer may have a fare within the budget; the notice above offers a retry.
    return (
      result.unansweredProviders.length === 0 && (
        <NoDestinationsCard
          origin={search.origin}
          result={result}
          onBudgetChange={amount => onSearchChange({ maxBudget: amount })}
          onChangeDates={() => setOpenPicker('dates')}
        />
      )
    );
  }

  function renderSheet(bottomInset: number) {
    return (
      <>
        <View style={styles.controls}>
          <Row wrap justify="space-between">
            <Text variant="heading" role="heading" aria-live="polite" isCompact>
              {fares.length > 0
                ? t('destinations.count', { count: fares.length })
                : t('destinations.heading')}
            </Text>
            <TextButton
              label={formatBudget(search.maxBudget, currency)}
              trailingIcon={ChevronDown}
              onPress={() => setOpenPicker('budget')}
            />
          </Row>
          {result && result.fares.length > 0 && (
            <BudgetSlider
              fares={result.fares}
              maxBudget={search.maxBudget}
              onChange={amount => onSearchChange({ maxBudget: amount })}
            />
          )}
        </View>
        <DestinationList
          fares={fares}
          currency={currency}
          selectedCode={selectedCode}
          header={
            <Column gap="sm" style={styles.notices}>
              {result && (
                <FareNotices
                  search={search}
                  unansweredProviders={result.unansweredProviders}
                  onRetry={onRetry}
                />
              )}
            </Column>
          }
          emptyState={<View style={styles.stateCard}>{renderEmptyState()}</View>}
          bottomPadding={bottomInset}
          isRefreshing={props.isRefreshing}
          onRefresh={onRetry}
          onFarePress={props.onFarePress}
        />
      </>
    );
  }

  return (
    <Screen background="card">
      <StackHeader
        title={t('destinations.title', { city: search.origin.city })}
        subtitle={joinDetails(
          formatDate(`${search.month}-01`, 'month'),
          formatTripLength(search.nights),
          formatFareBasis(search.party),
        )}
        actions={
          <IconButton
            icon={CalendarDays}
            label={t('destinations.changeDates')}
            onPress={() => setOpenPicker('dates')}
          />
        }
        onBack={props.onBack}
      />
      {props.isOffline && <OfflineBanner cachedAt={result && Date.parse(result.checkedAt)} />}
      <MapSheetLayout
        map={
          <DestinationMap
            origin={search.origin}
            fares={fares}
            currency={currency}
            selectedCode={selectedCode}
            style={styles.map}
            onSelect={props.onSelect}
          />
        }
        renderSheet={renderSheet}
      />
      <Popup
        isOpen={openPicker === 'dates'}
        title={t('search:datesPlaceholder')}
        onClose={() => setOpenPicker(null)}
      >
        <MonthPicker initialMonth={search.month} initialNights={search.nights} onConfirm={applyAndClose} />
      </Popup>
      <BudgetPopup
        isOpen={openPicker === 'budget'}
        title={t('budget.title')}
        value={search.maxBudget}
        onConfirm={amount => applyAndClose({ maxBudget: amount })}
        onClose={() => setOpenPicker(null)}
      />
    </Screen>
  );
}
