import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { joinDetails } from '@/i18n/text';
import { createStyles, size, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

// The fraction leaves part of the next tab visible, which shows that the bar scrolls.
const MAX_VISIBLE_TAB_COUNT = 5.4;

interface ScrollingTabsProps<Value extends string> {
  tabs: { value: Value; label: string; detail?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that share the screen's width, and scroll horizontally when they do not fit. */
export function ScrollingTabs<Value extends string>({ tabs, value, onChange }: ScrollingTabsProps<Value>) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const minWidth = width / Math.min(tabs.length, MAX_VISIBLE_TAB_COUNT);
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedTabCenter = (tabs.findIndex(tab => tab.value === value) + 0.5) * minWidth;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedTabCenter - width / 2, 0) });
  }, [selectedTabCenter, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
    >
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={tab.value}
            label={joinDetails(tab.label, tab.detail)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, { minWidth }, isSelected && styles.selectedTab]}
          >
            <Text weight={isSelected ? 'bold' : 'semibold'} color={color} isCompact>
              {tab.label}
            </Text>
            {tab.detail !== undefined && (
              <Text variant="caption" weight="medium" color={color} isCompact>
                {tab.detail}
              </Text>
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tab: {
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.accent },
}));
