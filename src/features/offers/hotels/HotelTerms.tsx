import Banknote from 'lucide-react-native/icons/banknote';
import Coffee from 'lucide-react-native/icons/coffee';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hotel } from '@/api/schema';
import { Card, Row, Text } from '@/components/ui';
import { formatDate, formatTime } from '@/i18n/dates';
import { formatExactPrice } from '@/i18n/money';
import { spacing } from '@/theme';

import { buildCancellationTerm } from '../cancellation';
import { IconLabel } from '../components/IconLabel';
import { TermsCard, type Term } from '../components/TermsCard';
import type { OfferDetailProps } from '../resultKind';
import { listAmenities } from './hotelAmenities';
import { getHotelRate, type HotelRow } from './hotelRows';

function formatDateAndTime(isoDateTime: string) {
  return { date: formatDate(isoDateTime, 'withWeekday'), time: formatTime(isoDateTime) };
}

export function HotelTerms({ row: { hotel }, offer }: OfferDetailProps<HotelRow>) {
  const { t } = useTranslation(['hotels', 'offers']);
  const rate = getHotelRate(offer);
  const propertyFeeTerm: Term = {
    icon: Banknote,
    label: t('detail.propertyFee'),
    value: t('offers:detail.partOfTotal', { price: formatExactPrice(rate.propertyFee, offer.currency) }),
  };
  return (
    <>
      <TermsCard
        title={t('detail.terms')}
        terms={[
          buildCancellationTerm(rate),
          {
            icon: Coffee,
            label: t('breakfast'),
            value: t(rate.hasBreakfast ? 'offers:detail.included' : 'offers:detail.notIncluded'),
            isFavorable: rate.hasBreakfast,
          },
          ...(Number(rate.propertyFee) > 0 ? [propertyFeeTerm] : []),
          {
            icon: LogIn,
            label: t('checkIn'),
            value: t('detail.checkInFrom', formatDateAndTime(hotel.checkInAt)),
          },
          {
            icon: LogOut,
            label: t('checkOut'),
            value: t('detail.checkOutBy', formatDateAndTime(hotel.checkOutAt)),
          },
        ]}
        footnote={t('offers:detail.localTimes')}
      />
      <AboutHotel hotel={hotel} />
    </>
  );
}

function AboutHotel({ hotel }: { hotel: Hotel }) {
  const { t } = useTranslation('hotels');
  if (!hotel.description && hotel.amenities.length === 0) {
    return null;
  }
  return (
    <Card>
      <Text variant="title" role="heading">
        {t('detail.about')}
      </Text>
      {hotel.description ? <Text color="secondary">{hotel.description}</Text> : null}
      <Row wrap style={styles.amenities}>
        {listAmenities(hotel).map(({ amenity, icon }) => (
          <View key={amenity} style={styles.amenity}>
            <IconLabel icon={icon} label={t(`amenities.${amenity}`)} />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  amenities: { rowGap: spacing.sm },
  amenity: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
});
