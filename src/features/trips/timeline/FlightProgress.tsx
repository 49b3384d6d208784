import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { createStyles, radius, size, spacing, useTheme } from '@/theme';

/** A plane that moves along a line between `startAt` and `endAt`, and nothing at other times. */
export function FlightProgress({ startAt, endAt }: { startAt: string; endAt: string }) {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = useClockValue(now => {
    const fraction = (now - Date.parse(startAt)) / (Date.parse(endAt) - Date.parse(startAt));
    return fraction >= 0 && fraction < 1 ? Math.round(fraction * 100) : undefined;
  });
  if (percent === undefined) {
    return null;
  }
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('timeline.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[styles.line, styles.flownLine, { flex: percent }]} />
      <View style={styles.plane}>
        <Plane size={size.icon} color={colors.accent} fill={colors.accent} strokeWidth={1} />
      </View>
      <View style={[styles.line, { flex: 100 - percent }]} />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  bar: { paddingVertical: spacing.xs },
  line: { height: 4, borderRadius: radius.pill, backgroundColor: colors.strongBorder },
  flownLine: { backgroundColor: colors.accentFill },
  plane: { transform: [{ rotate: '45deg' }] },
}));
