import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui';
import { useClockValue } from '@/hooks/useClockValue';
import { createStyles, radius, size, spacing, useTheme } from '@/theme';

import { computeProgressPercent, type LiveFlight } from '../liveFlight';

/** A plane on a line from departure to arrival. */
export function FlightProgress({ flight }: { flight: LiveFlight }) {
  const { t } = useTranslation('flightStatus');
  const { colors } = useTheme();
  const styles = useStyles();
  const percent = useClockValue(now => computeProgressPercent(flight, now));
  const planeColor = flight.isCancelled ? colors.caption : colors.accent;
  return (
    <Row
      gap="xs"
      accessible
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {percent > 0 && <View style={[styles.line, styles.flownLine, { flex: percent }]} />}
      <View style={styles.plane}>
        <Plane size={size.icon} color={planeColor} fill={planeColor} strokeWidth={1} />
      </View>
      {percent < 100 && <View style={[styles.line, { flex: 100 - percent }]} />}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  bar: { paddingVertical: spacing.xs },
  line: { height: 4, borderRadius: radius.pill, backgroundColor: colors.strongBorder },
  flownLine: { backgroundColor: colors.accentFill },
  plane: { transform: [{ rotate: '45deg' }] },
}));
