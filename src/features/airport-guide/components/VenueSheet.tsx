import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoGallery } from '@/components/common';
import { Sheet } from '@/components/modals';
import { Button, Column, Row, Text } from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { radius, spacing } from '@/theme';

import { listDailyHours } from '../venues/openingHours';
import { describeVenue, type VenueRow } from '../venues/venueRows';
import { VenueStatus } from './VenueStatus';

interface VenueSheetProps {
  isOpen: boolean;
  row: VenueRow;
  minuteOfWeek: number;
  floorName?: string;
  onShowOnMap?: () => void;
  onClose: () => void;
}

export function VenueSheet({ isOpen, row, minuteOfWeek, floorName, onShowOnMap, onClose }: VenueSheetProps) {
  const { t } = useTranslation('airportGuide');
  const { venue } = row;
  const subtitle = joinDetails(describeVenue(row), floorName && t('level', { name: floorName }));
  return (
    <Sheet isOpen={isOpen} title={venue.name} subtitle={subtitle} onClose={onClose}>
      <Column gap="lg" style={styles.content}>
        {venue.photoUrls.length > 0 && (
          <PhotoGallery key={venue.id} title={venue.name} urls={venue.photoUrls} style={styles.gallery} />
        )}
        <VenueStatus venue={venue} minuteOfWeek={minuteOfWeek} />
        <Column gap="xs">
          <Text variant="value" role="heading">
            {t('venues.hoursTitle')}
          </Text>
          {venue.weeklyHours ? (
            listDailyHours(venue.weeklyHours, minuteOfWeek).map(({ weekday, hours, isToday }) => {
              const textProps = {
                weight: isToday ? 'bold' : 'regular',
                color: isToday ? 'text' : 'secondary',
              } as const;
              return (
                <Row key={weekday} accessible gap="lg" align="flex-start" justify="space-between">
                  <Text {...textProps}>{weekday}</Text>
                  <Text align="right" isTabular {...textProps}>
                    {hours}
                  </Text>
                </Row>
              );
            })
          ) : (
            <Text color="caption">{t('venues.hoursUnknown')}</Text>
          )}
        </Column>
        {onShowOnMap && <Button label={t('venues.showOnMap')} icon={MapPin} onPress={onShowOnMap} />}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  gallery: { aspectRatio: 16 / 9, borderRadius: radius.inset },
});
