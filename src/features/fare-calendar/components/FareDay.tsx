import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SkeletonBlock, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing, type Tone } from '@/theme';

import type { FareLevel } from '../fareComparison';

export const LEVEL_TONES = { low: 'success', typical: 'neutral', high: 'warning' } satisfies Record<
  FareLevel,
  Tone
>;
export const CELL_MARGIN = 1.5;

interface FareDayProps {
  date: string;
  /** In full, for screen readers. */
  price: string;
  shortPrice: string;
  level: FareLevel;
  isSelected: boolean;
  onPress: () => void;
}

export function FareDay({ date, price, shortPrice, level, isSelected, onPress }: FareDayProps) {
  const { t } = useTranslation('fares');
  const styles = useStyles();
  return (
    <Touchable
      label={joinDetails(formatDate(date, 'full'), price, t(`calendar.levels.${level}`))}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.cell, styles[level], isSelected && styles.selected]}
    >
      <Text variant="value" color={isSelected ? 'onFill' : 'text'} isCompact>
        {Number(date.slice(8))}
      </Text>
      <Text
        variant="caption"
        weight={isSelected || level === 'low' ? 'bold' : 'regular'}
        color={isSelected ? 'onFill' : LEVEL_TONES[level]}
        isCompact
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {shortPrice}
      </Text>
    </Touchable>
  );
}

export function EmptyDay({ date, state }: { date: string; state: 'blank' | 'loading' | 'noFare' }) {
  const { t } = useTranslation('fares');
  const styles = useStyles();
  return (
    <View
      accessible
      aria-hidden={state !== 'noFare'}
      aria-label={joinDetails(formatDate(date, 'full'), t('calendar.noFare'))}
      style={[styles.cell, state !== 'blank' && styles.typical]}
    >
      <Text variant="value" weight={state === 'blank' ? 'regular' : 'semibold'} color="caption" isCompact>
        {Number(date.slice(8))}
      </Text>
      <View style={styles.placeholder}>
        {state === 'loading' && <SkeletonBlock width={spacing.xl} height={spacing.sm} />}
        {state === 'noFare' && (
          <Text variant="caption" color="caption" isCompact>
            {t('calendar.noFareMark')}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cell: {
    flexGrow: 1,
    minHeight: 58,
    margin: CELL_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  low: { backgroundColor: colors.successTint },
  typical: { backgroundColor: colors.inset },
  high: { backgroundColor: colors.warningTint },
  selected: { backgroundColor: colors.accentFill },
  placeholder: { minHeight: 17, justifyContent: 'center' },
}));
