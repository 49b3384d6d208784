import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Share from 'lucide-react-native/icons/share';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { createStyles, floatingShadow, radius, size, spacing } from '@/theme';

const MAP_HEIGHT_FRACTION = 0.38;

interface MapHeaderLayoutProps extends PropsWithChildren {
  /** Shown once the content covers the map. */
  title?: string;
  map?: ReactNode;
  /** Fills the top edge of the sheet. */
  banner?: ReactNode;
  isRefreshing: boolean;
  onRefresh: () => void;
  onShare?: () => void;
  onBack: () => void;
}

/** A map behind the status bar, and a sheet that scrolls over it. */
export function MapHeaderLayout({
  title,
  map,
  banner,
  isRefreshing,
  onRefresh,
  onShare,
  onBack,
  children,
}: MapHeaderLayoutProps) {
  const { t } = useTranslation(['flightStatus', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_FRACTION);
  const barHeight = insets.top + size.header;
  const [isMapCovered, setIsMapCovered] = useState(false);
  return (
    <Column fill>
      <Row
        gap="sm"
        justify="space-between"
        style={[styles.bar, { height: barHeight, paddingTop: insets.top }, isMapCovered && styles.opaqueBar]}
      >
        <Touchable label={t('common:back')} onPress={() => onBack()} style={styles.button}>
          <Icon icon={ChevronLeft} size={size.iconLarge} />
        </Touchable>
        {isMapCovered && (
          <Text variant="header" numberOfLines={1} isCompact>
            {title}
          </Text>
        )}
        {onShare && (
          <Touchable label={t('share')} onPress={() => onShare()} style={styles.button}>
            <Icon icon={Share} size={20} />
          </Touchable>
        )}
      </Row>
      <View style={[styles.map, { height: mapHeight + radius.card }]}>{map}</View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={event => setIsMapCovered(event.nativeEvent.contentOffset.y > mapHeight - barHeight)}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} progressViewOffset={insets.top} />
        }
        contentContainerStyle={[styles.scrollContent, { paddingTop: mapHeight }]}
      >
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          {banner}
          <Column gap="md" style={styles.content}>
            {children}
          </Column>
        </View>
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  bar: { position: 'absolute', zIndex: 1, top: 0, right: 0, left: 0, paddingHorizontal: spacing.lg },
  opaqueBar: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  map: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.mapWater },
  scrollContent: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  content: { padding: spacing.lg, paddingTop: 20 },
}));
