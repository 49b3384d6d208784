import MapIcon from 'lucide-react-native/icons/map';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { AirportGuide } from '@/api/schema';
import { Notice } from '@/components/common';
import { Column, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { useVenueList } from '../hooks/useVenueList';
import { DataCredit } from '../map/MapControls';
import { SecurityWaitList, type SecurityWaitListProps } from './SecurityWaitList';
import { VenueFilterBar } from './VenueFilterBar';
import { VenueSheet } from './VenueSheet';

/** The waits and venues of an airport that has no map. */
export function UnmappedGuide({ guide, ...waitProps }: SecurityWaitListProps & { guide: AirportGuide }) {
  const { t } = useTranslation('airportGuide');
  const rows = useMemo(() => guide.venues.map(venue => ({ venue })), [guide.venues]);
  const { filterProps, listProps, sheetProps } = useVenueList(rows, guide.tz, waitProps.now);
  const hasVenues = rows.length > 0;
  return (
    <>
      <FlatList
        ListHeaderComponent={
          <>
            <Column gap="lg" style={styles.section}>
              <Notice icon={MapIcon} tone="accent" message={t('map.missing')} />
              <Column gap="xs">
                <Text variant="title" role="heading">
                  {t('waits.title')}
                </Text>
                <SecurityWaitList {...waitProps} />
              </Column>
              <Text variant="title" role="heading">
                {t('venues.title')}
              </Text>
            </Column>
            {hasVenues && <VenueFilterBar {...filterProps} />}
          </>
        }
        ListFooterComponent={
          <View style={styles.section}>{hasVenues && <DataCredit isSample={guide.isSample} />}</View>
        }
        {...listProps}
      />
      {sheetProps && <VenueSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({ section: { paddingHorizontal: spacing.lg, paddingTop: spacing.md } });
