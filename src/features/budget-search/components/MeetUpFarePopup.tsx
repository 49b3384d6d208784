import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Location, MeetUpFare } from '@/api/schema';
import { DestinationImage } from '@/components/map';
import { Popup, PopupBody } from '@/components/modals';
import { Divider, Icon, IconTile, ListRow, Text } from '@/components/ui';
import { formatDateRange } from '@/i18n/dates';
import { formatPrice } from '@/i18n/money';
import { joinDetails } from '@/i18n/text';
import { radius, spacing } from '@/theme';

interface MeetUpFarePopupProps {
  isOpen: boolean;
  fare: MeetUpFare;
  currency: string;
  onOriginPress: (origin: Location) => void;
  onClose: () => void;
}

/** Each traveller's share of a meet-up's total, leading to their flights. */
export function MeetUpFarePopup({ isOpen, fare, currency, onOriginPress, onClose }: MeetUpFarePopupProps) {
  const { t } = useTranslation('fares');

  function openFlights(origin: Location) {
    onClose();
    onOriginPress(origin);
  }

  return (
    <Popup isOpen={isOpen} title={t('meetUp.meetIn', { city: fare.destination.city })} onClose={onClose}>
      <PopupBody>
        <DestinationImage location={fare.destination} style={styles.image} />
        {fare.originFares.map(({ origin, price }, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={PlaneTakeoff} />}
            title={t('meetUp.originFare', { city: origin.city, price: formatPrice(price, currency) })}
            subtitle={t('meetUp.seeFlights', { origin: origin.code, destination: fare.destination.code })}
            trailing={<Icon icon={ChevronRight} color="caption" />}
            onPress={() => openFlights(origin)}
          />
        ))}
        <Divider />
        <ListRow
          title={t('meetUp.total', { count: fare.originFares.length })}
          subtitle={joinDetails(
            formatDateRange(fare.departureDate, fare.returnDate),
            t('meetUp.withoutBags'),
          )}
          trailing={
            <Text variant="headline" isTabular isCompact>
              {formatPrice(fare.price, currency)}
            </Text>
          }
        />
      </PopupBody>
    </Popup>
  );
}

const styles = StyleSheet.create({
  image: { height: 132, marginBottom: spacing.sm, borderRadius: radius.inset },
});
