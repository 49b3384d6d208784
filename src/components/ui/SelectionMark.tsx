import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createStyles, radius, size, spacing } from '@/theme';

import { Icon } from './Icon';

/** The box or circle of a checkbox or radio row. The row is the control. */
export function SelectionMark({ kind, isSelected }: { kind: 'checkbox' | 'radio'; isSelected: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[kind], isSelected && styles.selected]}>
      {isSelected && kind === 'radio' && <View style={styles.dot} />}
      {isSelected && kind === 'checkbox' && (
        <Icon icon={Check} size={size.iconSmall} color="onFill" strokeWidth={3} />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  mark: {
    width: size.iconLarge,
    height: size.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.caption,
  },
  checkbox: { borderRadius: radius.badge },
  radio: { borderRadius: radius.pill },
  selected: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill, backgroundColor: colors.onFill },
}));
