import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Vote from 'lucide-react-native/icons/vote';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BudgetSearchResult, DestinationFare, Location } from '@/api/schema';
import { ErrorCard, OfflineBanner, Screen, StackHeader } from '@/components/common';
import { Popup } from '@/components/modals';
import { Button, Column, IconButton, Row, Text, TextButton } from '@/components/ui';
import {
  BudgetPopup,
  FareNotices,
  formatBudget,
  formatFareBasis,
  formatTripLength,
  MonthPicker,
  type BudgetSearchParams,
} from '@/features/search';
import type { LoadState } from '@/hooks/useLoadState';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { BudgetSlider } from '../components/BudgetSlider';
import { DestinationList } from '../components/DestinationList';
import { DestinationMap } from '../components/DestinationMap';
import { DestinationSkeleton } from '../components/DestinationRow';
import { MapSheetLayout } from '../components/MapSheetLayout';
import { MeetUpFarePopup } from '../components/MeetUpFarePopup';
import { NoDestinationsCard } from '../components/NoDestinationsCard';
import { NoMeetUpCard } from '../components/NoMeetUpCard';
import { OriginChips } from '../components/OriginChips';
import { isMeetUpFare, isMeetUpSearch, listOrigins } from '../meetUp';
import { styles } from './BudgetSearchScreen.styles';

interface BudgetSearchScreenViewProps extends LoadState {
  search: BudgetSearchParams;
  currency: string;
  /** From one origin it holds every destination, so that the budget can change without a request. */
  result?: BudgetSearchResult;
  selectedCode?: string;
  isCreatingPoll: boolean;
  onCreatePoll: () => void;
  onSearchChange: (changes: Partial<BudgetSearchParams>) => void;
  onSelect: (code: string) => void;
  onFarePress: (fare: DestinationFare, origin: Location) => void;
  onBack: () => void;
}

export function BudgetSearchScreenView(props: BudgetSearchScreenViewProps) {
  const { t } = useTranslation(['fares', 'search']);
  const { search, currency, result, error, selectedCode, onSearchChange, onRefresh } = props;
  const [openPicker, setOpenPicker] = useState<'dates' | 'budget' | 'traveller' | null>(null);
  const { origin, otherOrigins } = search;
  const origins = useMemo(() => listOrigins({ origin, otherOrigins }), [origin, otherOrigins]);
  const isMeetUp = isMeetUpSearch(search);
  // The list and the map may lag behind the slider.
  const maxBudget = useDeferredValue(search.maxBudget ?? Infinity);
  // The server applies the budget of a meet-up, because the budget can change the best dates.
  const fares = useMemo(
    () => result?.fares.filter(fare => isMeetUpFare(fare) || Number(fare.price) <= maxBudget) ?? [],
    [result, maxBudget],
  );
  const selectedFare = fares.find(fare => fare.destination.code === selectedCode);
  const budget = formatBudget(search.maxBudget, currency);

  function openFare(fare: DestinationFare) {
    if (isMeetUpFare(fare)) {
      props.onSelect(fare.destination.code);
      setOpenPicker('traveller');
    } else {
      props.onFarePress(fare, origin);
    }
  }

  function applyAndClose(changes: Partial<BudgetSearchParams>) {
    onSearchChange(changes);
    setOpenPicker(null);
  }

  function renderEmptyState() {
    if (!result) {
      return error ? <ErrorCard error={error} onRetry={onRefresh} /> : <DestinationSkeleton />;
    }
    // A site that did not answer may have a fare within the budget; the notice above offers a retry.
    if (result.unansweredProviders.length > 0) {
      return null;
    }
    return isMeetUp ? (
      <NoMeetUpCard
        hasBudget={search.maxBudget !== null}
        onClearBudget={() => onSearchChange({ maxBudget: null })}
        onChangeDates={() => setOpenPicker('dates')}
      />
    ) : (
      <NoDestinationsCard
        origin={origin}
        result={result}
        onBudgetChange={amount => onSearchChange({ maxBudget: amount })}
        onChangeDates={() => setOpenPicker('dates')}
      />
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
              label={isMeetUp && search.maxBudget !== null ? t('meetUp.budget', { budget }) : budget}
              trailingIcon={ChevronDown}
              isCompact
              onPress={() => setOpenPicker('budget')}
            />
          </Row>
          {!isMeetUp && result && result.fares.length > 0 && (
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
              <OriginChips
                origins={origins}
                onChange={([first, ...others]) => onSearchChange({ origin: first, otherOrigins: others })}
              />
              {isMeetUp && fares.length > 1 && (
                <Button
                  variant="secondary"
                  size="medium"
                  icon={Vote}
                  label={t('meetUp.poll')}
                  isLoading={props.isCreatingPoll}
                  disabled={props.isOffline}
                  onPress={props.onCreatePoll}
                />
              )}
              {result && (
                <FareNotices
                  search={search}
                  unansweredProviders={result.unansweredProviders}
                  onRetry={onRefresh}
                />
              )}
            </Column>
          }
          emptyState={<View style={styles.stateCard}>{renderEmptyState()}</View>}
          bottomPadding={bottomInset}
          isRefreshing={props.isRefreshing}
          onRefresh={onRefresh}
          onFarePress={openFare}
        />
      </>
    );
  }

  return (
    <Screen background="card">
      <StackHeader
        title={isMeetUp ? t('meetUp.title') : t('destinations.title', { city: origin.city })}
        subtitle={joinDetails(
          formatDate(`${search.month}-01`, 'month'),
          formatTripLength(search.nights),
          formatFareBasis(search.party, origins.length),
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
            origins={origins}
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
      {selectedFare && isMeetUpFare(selectedFare) && (
        <MeetUpFarePopup
          isOpen={openPicker === 'traveller'}
          fare={selectedFare}
          currency={currency}
          onOriginPress={pressedOrigin => props.onFarePress(selectedFare, pressedOrigin)}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Screen>
  );
}
