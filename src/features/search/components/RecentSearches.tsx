import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, IconTile, ListRow, Row, Text, TextButton } from '@/components/ui';
import { spacing } from '@/theme';

import { describeSearch, getSearchKey, type SearchCriteria } from '../criteria';
import { SEARCH_KIND_ICONS } from '../searchKindIcons';

interface RecentSearchesProps {
  searches: SearchCriteria[];
  onSelect: (criteria: SearchCriteria) => void;
  onClear: () => void;
}

export function RecentSearches({ searches, onSelect, onClear }: RecentSearchesProps) {
  const { t } = useTranslation(['search', 'common']);
  if (searches.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row gap="sm" justify="space-between">
        <Text variant="title" role="heading">
          {t('recentSearches')}
        </Text>
        <TextButton label={t('common:clear')} onPress={onClear} />
      </Row>
      {searches.map(criteria => {
        const { title, subtitle } = describeSearch(criteria);
        return (
          <ListRow
            key={getSearchKey(criteria)}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={SEARCH_KIND_ICONS[criteria.kind]} tone="neutral" />}
            trailing={<Icon icon={ChevronRight} color="caption" />}
            onPress={() => onSelect(criteria)}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.sm } });
