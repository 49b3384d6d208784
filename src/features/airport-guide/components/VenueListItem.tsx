import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AirportVenue } from '@/api/schema';
import { RemotePhoto } from '@/components/common';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, size, spacing, useTheme } from '@/theme';

import { VENUE_SYMBOLS } from '../icons';
import { describeOpenState } from '../venues/openingHours';
import { describeVenue, getVenueSide, type VenueRow } from '../venues/venueRows';
import { VenueStatus } from './VenueStatus';

export const THUMBNAIL_SIZE = 60;

function VenueThumbnail({ venue }: { venue: AirportVenue }) {
  const { colors } = useTheme();
  const styles = useStyles();
  if (venue.photoUrls.length > 0) {
    return <RemotePhoto url={venue.photoUrls[0]} style={styles.thumbnail} />;
  }
  const { icon, tone } = VENUE_SYMBOLS[venue.type];
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.thumbnail, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon icon={icon} size={size.iconLarge} color={tone} />
    </Column>
  );
}

interface VenueListItemProps {
  row: VenueRow;
  minuteOfWeek: number;
  onPress: (venue: AirportVenue) => void;
}

export function VenueListItem({ row, minuteOfWeek, onPress }: VenueListItemProps) {
  const { t } = useTranslation('airportGuide');
  const styles = useStyles();
  const { venue } = row;
  const details = describeVenue(row);
  const openState = venue.weeklyHours && describeOpenState(venue.weeklyHours, minuteOfWeek);
  return (
    <View style={styles.item}>
      <Touchable
        label={joinDetails(venue.name, details, openState, t(`venues.sides.${getVenueSide(venue)}`))}
        onPress={() => onPress(venue)}
        style={styles.row}
      >
        <VenueThumbnail venue={venue} />
        <Column fill gap="xxs">
          <Text variant="value">{venue.name}</Text>
          <Text variant="caption" color="caption">
            {details}
          </Text>
          <VenueStatus venue={venue} minuteOfWeek={minuteOfWeek} />
        </Column>
        <Icon icon={ChevronRight} color="caption" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  item: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radius.inset },
}));
