import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'accent' : 'secondary';
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text weight={isSelected ? 'bold' : 'semibold'} color={color} isCompact numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs - 1,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  segment: {
    flex: 1,
    minHeight: size.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.inset - spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.raised },
}));
