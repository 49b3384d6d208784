import TicketX from 'lucide-react-native/icons/ticket-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Offer, PriceAccuracy } from '@/api/schema';
import {
  ErrorCard,
  OfflineBanner,
  PriceFooter,
  Screen,
  ScreenBody,
  StackHeader,
  StateCard,
} from '@/components/common';
import { Card, Column, Text } from '@/components/ui';
import type { SearchCriteria } from '@/features/search';
import { formatPrice } from '@/i18n/money';

import { OfferDetailSkeleton } from '../components/OfferDetailSkeleton';
import { ProviderOption } from '../components/ProviderOption';
import { RefreshNotice } from '../components/RefreshNotice';
import { ShareButton } from '../components/ShareButton';
import { findClosestOffer } from '../offerSelection';
import type { ResultFilters } from '../resultFilters';
import type { ResultKind } from '../resultKind';
import type { ResultRow } from '../resultRows';
import { getProviderName, type SearchResults } from '../searchResults';

interface OfferDetailScreenViewProps<Row extends ResultRow, Filters extends ResultFilters> {
  kind: ResultKind<Row, Filters>;
  criteria: SearchCriteria;
  itemId: string;
  /** Defaults to the item's cheapest offer. */
  initialOfferId?: string;
  results?: SearchResults;
  priceAccuracy?: PriceAccuracy[];
  error: Error | null;
  isStale: boolean;
  isRefreshing: boolean;
  isOffline: boolean;
  onBook: (offer: Offer) => void;
  onShare: (offer: Offer) => void;
  onRefresh: () => void;
  onBack: () => void;
}

export function OfferDetailScreenView<Row extends ResultRow, Filters extends ResultFilters>(
  props: OfferDetailScreenViewProps<Row, Filters>,
) {
  const { kind, results, itemId, onShare } = props;
  const row = useMemo(
    () =>
      results &&
      kind.buildRows({ ...results, offers: results.offers.filter(offer => offer.itemId === itemId) }).at(0),
    [kind, results, itemId],
  );
  const initialOffer = row?.offers.find(({ id }) => id === props.initialOfferId);
  const [chosenOffer, setChosenOffer] = useState(initialOffer);
  const selectedOffer = row && findClosestOffer(row.offers, chosenOffer ?? initialOffer, kind.getVariantId);
  return (
    <Screen>
      <StackHeader
        {...kind.describeDetail(props.criteria)}
        actions={selectedOffer && <ShareButton onPress={() => onShare(selectedOffer)} />}
        onBack={props.onBack}
      />
      {props.isOffline && <OfflineBanner cachedAt={results && Date.parse(results.search.createdAt)} />}
      {results && row && selectedOffer ? (
        <LoadedOffer
          {...props}
          results={results}
          row={row}
          selectedOffer={selectedOffer}
          onOfferChange={setChosenOffer}
        />
      ) : (
        <ScreenBody>
          <MissingOffer {...props} />
        </ScreenBody>
      )}
    </Screen>
  );
}

function MissingOffer<Row extends ResultRow, Filters extends ResultFilters>(
  props: OfferDetailScreenViewProps<Row, Filters>,
) {
  const { t } = useTranslation('offers');
  if (props.error) {
    return <ErrorCard error={props.error} onRetry={props.onRefresh} />;
  }
  if (!props.results?.isComplete) {
    return <OfferDetailSkeleton RowSkeleton={props.kind.RowSkeleton} />;
  }
  return (
    <StateCard
      icon={TicketX}
      title={t('detail.gone.title')}
      message={t('detail.gone.message')}
      action={{ label: t('detail.gone.action'), onPress: props.onBack }}
    />
  );
}

function LoadedOffer<Row extends ResultRow, Filters extends ResultFilters>(
  props: OfferDetailScreenViewProps<Row, Filters> & {
    results: SearchResults;
    row: Row;
    selectedOffer: Offer;
    onOfferChange: (offer: Offer) => void;
  },
) {
  const { kind, results, row, selectedOffer, error, onOfferChange, onRefresh } = props;
  const { t } = useTranslation('offers');
  const variantOffers = row.offers.filter(
    offer => kind.getVariantId?.(offer) === kind.getVariantId?.(selectedOffer),
  );
  const detailProps = {
    results,
    row,
    offer: selectedOffer,
    onOfferChange,
  };
  return (
    <>
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={onRefresh}>
        {(props.isStale || error !== null) && !props.isOffline && (
          <RefreshNotice results={results} error={error} onRefresh={onRefresh} />
        )}
        <kind.ItemDetails {...detailProps} />
        <Card>
          <Text variant="title" role="heading">
            {t('detail.bookWith')}
          </Text>
          <Column gap="sm" role="radiogroup" aria-label={t('detail.bookWith')}>
            {variantOffers.map(offer => (
              <ProviderOption
                key={offer.id}
                offer={offer}
                providerName={getProviderName(results, offer)}
                terms={kind.formatOfferTerms(offer)}
                accuracy={props.priceAccuracy?.find(
                  ({ providerCode }) => providerCode === offer.providerCode,
                )}
                isSelected={offer === selectedOffer}
                onPress={() => onOfferChange(offer)}
              />
            ))}
          </Column>
        </Card>
        <kind.OfferTerms {...detailProps} />
      </ScreenBody>
      <PriceFooter
        price={formatPrice(selectedOffer.price, selectedOffer.currency)}
        caption={kind.formatTotalCaption(selectedOffer, props.criteria)}
        action={{
          label: t('detail.book'),
          disabled: props.isOffline,
          onPress: () => props.onBook(selectedOffer),
        }}
      />
    </>
  );
}
