import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components/ui';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { RemainingTime } from './Countdown';
import type { Layover } from './layovers';

export function LayoverCard({ layover: { inbound, outbound, minuteCount, isTight } }: { layover: Layover }) {
  const { t } = useTranslation('trips');
  const styles = useStyles();
  const { city, code } = inbound.endLocation;
  const color = isTight ? 'danger' : 'secondary';
  const details = joinDetails(
    minuteCount < 0 && t('timeline.noTime'),
    code === outbound.startLocation.code
      ? isTight && t('timeline.changePlanes', { city })
      : t('timeline.changeAirports', { from: code, to: outbound.startLocation.code }),
  );
  return (
    <Column accessible gap="xxs" style={[styles.card, isTight && styles.tightCard]}>
      <Row wrap gap="xs" justify="space-between">
        <Row gap="sm" style={styles.title}>
          <Icon icon={isTight ? TriangleAlert : Clock} size={16} color={color} />
          <Text weight={isTight ? 'bold' : 'semibold'} color={color}>
            {isTight ? t('timeline.tightConnection') : t('timeline.layover', { city })}
          </Text>
        </Row>
        <Text weight="bold" color={color} isTabular>
          {formatDuration(Math.max(minuteCount, 0))}
        </Text>
      </Row>
      {details !== '' && (
        <Text variant="caption" color={color}>
          {details}
        </Text>
      )}
      <RemainingTime startAt={inbound.endAt} endAt={outbound.startAt} color={isTight ? 'danger' : 'accent'} />
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.inset,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tightCard: { borderColor: colors.dangerTint, backgroundColor: colors.dangerTint },
  title: { flexShrink: 1 },
}));
