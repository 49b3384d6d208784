import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import CircleX from 'lucide-react-native/icons/circle-x';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plane from 'lucide-react-native/icons/plane';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Location } from '@/api/schema';
import { ErrorCard } from '@/components/common';
import { PopupBody } from '@/components/modals';
import {
  Column,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  TextField,
} from '@/components/ui';
import { joinDetails } from '@/i18n/text';
import { radius, size, spacing } from '@/theme';

const MAX_QUERY_LENGTH = 80;

interface LocationPickerViewProps {
  acceptsTowns?: boolean;
  text: string;
  matches?: Location[];
  error: Error | null;
  recentLocations: Location[];
  onTextChange: (text: string) => void;
  onRetry: () => void;
  onSelect: (location: Location) => void;
  onSelectAnywhere?: () => void;
}

export function LocationPickerView(props: LocationPickerViewProps) {
  const { t } = useTranslation(['search', 'common', 'fares']);
  const { text, onTextChange, onSelectAnywhere } = props;
  const matchesAnywhere = t('fares:anywhere.name').toLowerCase().startsWith(text.trim().toLowerCase());
  return (
    <>
      <View style={styles.field}>
        <TextField
          label={t(props.acceptsTowns ? 'locations.labelWithTowns' : 'locations.label')}
          icon={Search}
          value={text}
          onChangeText={onTextChange}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          trailing={
            text !== '' && (
              <IconButton
                icon={CircleX}
                label={t('common:clear')}
                color="caption"
                onPress={() => onTextChange('')}
              />
            )
          }
        />
      </View>
      <PopupBody>
        {onSelectAnywhere && matchesAnywhere && (
          <ListRow
            leading={<IconTile icon={Globe} />}
            title={t('fares:anywhere.name')}
            subtitle={t('fares:anywhere.detail')}
            onPress={onSelectAnywhere}
          />
        )}
        <Suggestions {...props} />
      </PopupBody>
    </>
  );
}

function Suggestions(props: LocationPickerViewProps) {
  const { acceptsTowns, text, matches, error, recentLocations, onRetry, onSelect } = props;
  const { t } = useTranslation('search');
  const query = text.trim();
  if (query === '' && recentLocations.length === 0) {
    return <Message icon={MapPin} text={t(acceptsTowns ? 'locations.hintWithTowns' : 'locations.hint')} />;
  }
  if (query === '') {
    return (
      <>
        <Text variant="caption" weight="semibold" color="caption" role="heading">
          {t('locations.recent')}
        </Text>
        <LocationRows locations={recentLocations} onSelect={onSelect} />
      </>
    );
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRetry} />;
  }
  if (!matches) {
    return <LocationSkeleton />;
  }
  if (matches.length === 0) {
    return <Message icon={SearchX} text={t('locations.noMatch', { query })} />;
  }
  return <LocationRows locations={matches} onSelect={onSelect} />;
}

interface LocationRowsProps {
  locations: Location[];
  onSelect: (location: Location) => void;
}

// Memoized because the picker renders on every keystroke, before the matches change.
const LocationRows = memo(({ locations, onSelect }: LocationRowsProps) => {
  const { t } = useTranslation('search');

  function formatSubtitle({ kind, name, region, country }: Location): string {
    if (kind === 'town') {
      return joinDetails(region, country);
    }
    return joinDetails(kind === 'airport' ? name : t('locations.allAirports'), region ?? country);
  }

  return locations.map(location => (
    <ListRow
      key={location.code}
      leading={<IconTile icon={location.kind === 'airport' ? Plane : Building2} />}
      title={location.city}
      subtitle={formatSubtitle(location)}
      value={location.kind === 'town' ? undefined : location.code}
      onPress={() => onSelect(location)}
    />
  ));
});

function LocationSkeleton() {
  return (
    <Skeleton>
      {(['60%', '45%', '70%'] as const).map(width => (
        <Row key={width} gap="md" style={styles.skeletonRow}>
          <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
          <SkeletonBlock width={width} height={spacing.lg} />
        </Row>
      ))}
    </Skeleton>
  );
}

function Message({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Column gap="md" align="center" style={styles.message}>
      <IconTile icon={icon} />
      <Text color="caption" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  message: { padding: spacing.xl },
  skeletonRow: { height: size.row },
});
