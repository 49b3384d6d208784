import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text, TextButton } from '@/components/ui';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

import { RemainingTime } from './Countdown';
import type { Layover } from './layovers';

interface LayoverCardProps {
  layover: Layover;
  onOpenGuide?: (layover: Layover) => void;
}

export function LayoverCard({ layover, onOpenGuide }: LayoverCardProps) {
  const { t } = useTranslation(['trips', 'airportGuide']);
  const { inbound, outbound, minuteCount, isTight } = layover;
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
    <Column style={[styles.card, isTight && styles.tightCard]}>
      <Column accessible gap="xxs">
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
        <RemainingTime
          startAt={inbound.endAt}
          endAt={outbound.startAt}
          color={isTight ? 'danger' : 'accent'}
        />
      </Column>
      {onOpenGuide && (
        <Row style={styles.guideLink}>
          <TextButton
            label={t('airportGuide:entryTitle', { city })}
            trailingIcon={ChevronRight}
            onPress={() => onOpenGuide(layover)}
          />
        </Row>
      )}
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
  // The button's touch target is taller than its text.
  guideLink: { marginTop: -spacing.sm, marginBottom: -10 },
  title: { flexShrink: 1 },
}));
