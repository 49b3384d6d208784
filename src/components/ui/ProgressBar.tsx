import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radius } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, style }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: { height: 3, borderRadius: radius.pill, backgroundColor: colors.strongBorder },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.accentFill },
}));
