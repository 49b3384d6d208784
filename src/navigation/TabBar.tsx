import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Luggage from 'lucide-react-native/icons/luggage';
import Radar from 'lucide-react-native/icons/radar';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text, Touchable } from '@/components/ui';
import { createStyles, size, spacing } from '@/theme';

import type { TabName } from './routes';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  Search,
  Trips: Luggage,
  Alerts: Bell,
  FlightStatus: Radar,
  Profile: UserRound,
};

const SELECT_SPRING = { damping: 12, stiffness: 260, mass: 0.6 };

export function TabBar({
  selectedTab,
  onSelect,
}: {
  selectedTab: TabName;
  onSelect: (tab: TabName) => void;
}) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {(Object.keys(TAB_ICONS) as TabName[]).map(tab => (
        <TabButton key={tab} tab={tab} isSelected={tab === selectedTab} onPress={() => onSelect(tab)} />
      ))}
    </View>
  );
}

function TabButton({ tab, isSelected, onPress }: { tab: TabName; isSelected: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1.08 : 1, SELECT_SPRING) }],
  }));
  const color = isSelected ? 'accent' : 'caption';
  return (
    <Touchable
      label={t(`tabs.${tab}`)}
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tabs.${tab}`)}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={iconStyle}>
        <Icon
          icon={TAB_ICONS[tab]}
          size={size.iconLarge}
          color={color}
          strokeWidth={isSelected ? 2.3 : 1.8}
        />
      </Animated.View>
      <Text
        variant="tab"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
      >
        {t(`tabs.${tab}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  // Equal widths, except that a long label takes what it needs on a narrow phone.
  tab: {
    flexGrow: 1,
    minWidth: '18%',
    height: size.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
