import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Offer } from '@/api/schema';
import { PhotoGallery } from '@/components/common';
import { Card, Column, Text } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { spacing } from '@/theme';

import { IconLabel } from '../components/IconLabel';
import { PricedOption } from '../components/PricedOption';
import type { OfferDetailProps } from '../resultKind';
import { HotelHeading } from './HotelHeading';
import { getHotelRate, type HotelRow } from './hotelRows';

export function HotelDetails(props: OfferDetailProps<HotelRow>) {
  const { t } = useTranslation('hotels');
  const { hotel } = props.row;
  return (
    <>
      <Card style={styles.card}>
        <PhotoGallery title={hotel.name} urls={hotel.photoUrls} style={styles.gallery} />
        <Column gap="sm" style={styles.content}>
          <HotelHeading row={props.row} variant="heading" />
          <IconLabel icon={MapPin} label={hotel.address} />
          {hotel.reviewCount > 0 && (
            <IconLabel icon={MessageSquareText} label={t('reviewCount', { count: hotel.reviewCount })} />
          )}
        </Column>
      </Card>
      <RoomOptions {...props} />
    </>
  );
}

/** `offers` is sorted by price. */
function listCheapestOfferPerRoom(offers: Offer[]): Offer[] {
  const roomIds = offers.map(offer => getHotelRate(offer).roomId);
  return offers.filter((_, index) => roomIds.indexOf(roomIds[index]) === index);
}

function RoomOptions({ row, offer: selectedOffer, onOfferChange }: OfferDetailProps<HotelRow>) {
  const { t } = useTranslation('hotels');
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('detail.rooms')}
      </Text>
      <Column gap="sm" role="radiogroup" aria-label={t('detail.rooms')}>
        {listCheapestOfferPerRoom(row.offers).map(cheapestOffer => {
          const { roomId, roomName, beds, maxGuests } = getHotelRate(cheapestOffer);
          const isSelected = roomId === getHotelRate(selectedOffer).roomId;
          const offer = isSelected ? selectedOffer : cheapestOffer;
          return (
            <PricedOption
              key={roomId}
              title={roomName}
              details={joinDetails(t('detail.sleeps', { count: maxGuests }), beds)}
              price={formatPrice(offer.price, offer.currency)}
              isSelected={isSelected}
              onPress={() => onOfferChange(offer)}
            />
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  gallery: { height: 200 },
  content: { padding: spacing.lg },
});
