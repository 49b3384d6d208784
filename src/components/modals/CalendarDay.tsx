import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { createStyles, radius, size } from '@/theme';

const CIRCLE_SIZE = 32;

interface CalendarDayProps {
  date: string;
  startDate: string | null;
  endDate: string | null;
  disabled: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, startDate, endDate, disabled, onPress }: CalendarDayProps) {
  const styles = useStyles();
  const isEndpoint = date === startDate || date === endDate;
  const isInRange = startDate !== null && endDate !== null && startDate <= date && date <= endDate;
  const unselectedColor = isInRange ? 'accent' : 'text';
  return (
    <Touchable
      label={formatDate(date, 'full')}
      accessibilityState={{ selected: isEndpoint }}
      disabled={disabled}
      onPress={onPress}
      style={styles.day}
    >
      {isInRange && (
        <View
          style={[styles.strip, date === startDate && styles.stripStart, date === endDate && styles.stripEnd]}
        />
      )}
      <View style={[styles.circle, isEndpoint && styles.selectedCircle]}>
        <Text
          variant="value"
          weight={isEndpoint ? 'bold' : 'medium'}
          color={isEndpoint ? 'onFill' : unselectedColor}
          isTabular
          isCompact
        >
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  day: { height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  strip: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: CIRCLE_SIZE,
    backgroundColor: colors.accentRange,
  },
  stripStart: { left: '50%' },
  stripEnd: { right: '50%' },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE, alignItems: 'center', justifyContent: 'center' },
  selectedCircle: { borderRadius: radius.pill, backgroundColor: colors.accentFill },
}));
