import Luggage from 'lucide-react-native/icons/luggage';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Location, MeetUpItem, OfferSnapshot } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Badge, Chip, Column, Row, Text } from '@/components/ui';
import { DealBadge, describeOffer, LegLines, OfferThumbnail } from '@/features/offers';
import { formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { radius, size } from '@/theme';

export function SnapshotSummary({ snapshot }: { snapshot: OfferSnapshot }) {
  const { t } = useTranslation('polls');
  const { payload } = snapshot.offer;
  const { title, details } = describeOffer(snapshot);
  return (
    <Column gap="sm">
      {payload.kind === 'flight' ? (
        <LegLines snapshot={snapshot} />
      ) : (
        <Row gap="md">
          <OfferThumbnail snapshot={snapshot} />
          <Column fill>
            <Text variant="title">{title}</Text>
            <Text variant="caption" color="caption">
              {details}
            </Text>
          </Column>
        </Row>
      )}
      <DealBadge offer={snapshot.offer} />
      {payload.kind === 'flight' && payload.bagFee === null && (
        <Badge icon={Luggage} tone="warning" label={t('bagFeeUnknown')} />
      )}
    </Column>
  );
}

interface MeetUpSummaryProps {
  item: MeetUpItem;
  onOriginPress?: (origin: Location) => void;
}

export function MeetUpSummary({ item: { fare, currency }, onOriginPress }: MeetUpSummaryProps) {
  const { t } = useTranslation('polls');
  return (
    <Column gap="md">
      <Row gap="md">
        <DestinationImage location={fare.destination} style={styles.image} />
        <Column fill>
          <Text variant="title">{fare.destination.city}</Text>
          <Text variant="caption" color="caption">
            {formatDateRange(fare.departureDate, fare.returnDate)}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        {fare.originFares.map(({ origin, price }, index) => {
          const label = t('meetUp.originFare', { city: origin.city, price: formatPrice(price, currency) });
          return onOriginPress ? (
            <Chip key={index} role="button" label={label} onPress={() => onOriginPress(origin)} />
          ) : (
            <Badge key={index} label={label} />
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ image: { width: size.row, height: size.row, borderRadius: radius.tile } });
