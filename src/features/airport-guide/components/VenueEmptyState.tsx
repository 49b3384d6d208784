import SearchX from 'lucide-react-native/icons/search-x';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StateCard } from '@/components/common';
import { spacing } from '@/theme';

export function VenueEmptyState({
  hasVenues,
  onClearFilters,
}: {
  hasVenues: boolean;
  onClearFilters: () => void;
}) {
  const { t } = useTranslation('airportGuide');
  return (
    <View style={styles.gutter}>
      {hasVenues ? (
        <StateCard
          icon={SearchX}
          title={t('venues.noMatchTitle')}
          message={t('venues.noMatchMessage')}
          action={{ label: t('venues.clearFilters'), onPress: onClearFilters }}
        />
      ) : (
        <StateCard icon={Store} title={t('venues.emptyTitle')} message={t('venues.emptyMessage')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ gutter: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
