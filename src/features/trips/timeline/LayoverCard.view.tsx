import { t } from 'i18next';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ConnectionEstimate } from '@/api/schema';
import { Column, Icon, Row, Text, TextButton, Touchable } from '@/components/ui';
import { formatRequiredTime, formatStepSummary, getOutlook } from '@/features/connections';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius, size, spacing } from '@/theme';

import { RemainingTime } from './Countdown';
import type { Layover } from './layovers';

const VERTICAL_PADDING = 10;

export interface LayoverCardViewProps {
  layover: Layover;
  estimate?: ConnectionEstimate;
  /** Lists the steps of `estimate` in place of their total. */
  isItemized?: boolean;
  onOpenEstimate: () => void;
  onSeeLaterFlights: () => void;
  onOpenGuide?: (layover: Layover) => void;
}

function formatTitle({ inbound, isTight }: Layover, isUnlikely: boolean): string {
  if (isTight) {
    return t('trips:timeline.tightConnection');
  }
  return isUnlikely
    ? t('connections:atRisk')
    : t('trips:timeline.layover', { city: inbound.endLocation.city });
}

function formatDetails({ layover, estimate, isItemized }: LayoverCardViewProps): string {
  const { city, code } = layover.inbound.endLocation;
  const departureCode = layover.outbound.startLocation.code;
  return joinDetails(
    layover.minuteCount < 0 && t('trips:timeline.noTime'),
    estimate?.isSelfTransfer && t('connections:selfTransfer.label'),
    code === departureCode
      ? layover.isTight && !estimate && t('trips:timeline.changePlanes', { city })
      : t('trips:timeline.changeAirports', { from: code, to: departureCode }),
    estimate && (isItemized ? formatStepSummary(estimate) : formatRequiredTime(estimate)),
  );
}

export function LayoverCardView(props: LayoverCardViewProps) {
  const { layover, estimate, onOpenGuide } = props;
  const { inbound, outbound, minuteCount } = layover;
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const outlook = estimate && getOutlook(estimate, minuteCount);
  const isUnlikely = outlook === 'unlikely';
  const isAtRisk = layover.isTight || isUnlikely;
  const safeColor = outlook === 'short' ? 'warning' : 'secondary';
  const color = isAtRisk ? 'danger' : safeColor;
  const title = formatTitle(layover, isUnlikely);
  const duration = formatDuration(Math.max(minuteCount, 0));
  const details = formatDetails(props);

  const summary = (
    <Column accessible={!estimate} gap="xxs">
      <Row wrap gap="xs" justify="space-between">
        <Row gap="sm" style={styles.title}>
          <Icon icon={isAtRisk ? TriangleAlert : Clock} size={16} color={color} />
          <Text weight={isAtRisk ? 'bold' : 'semibold'} color={color}>
            {title}
          </Text>
        </Row>
        <Text weight="bold" color={color} isTabular>
          {duration}
        </Text>
      </Row>
      {details !== '' && (
        <Row gap="xs" justify="space-between">
          <Text variant="caption" color={color}>
            {details}
          </Text>
          {estimate && <Icon icon={ChevronRight} size={size.iconSmall} color={color} />}
        </Row>
      )}
    </Column>
  );
  return (
    <Column gap="xxs" style={[styles.card, styles[color]]}>
      {estimate ? (
        <Touchable
          label={joinDetails(title, duration, details)}
          onPress={props.onOpenEstimate}
          style={styles.summaryButton}
        >
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      <RemainingTime
        startAt={inbound.endAt}
        endAt={outbound.startAt}
        color={isAtRisk ? 'danger' : 'accent'}
      />
      {(isUnlikely || onOpenGuide) && (
        <Row wrap style={[styles.links, !hasLargeText && styles.compactLinks]}>
          {isUnlikely && (
            <TextButton
              label={t('connections:later.action')}
              color="danger"
              trailingIcon={ChevronRight}
              onPress={props.onSeeLaterFlights}
            />
          )}
          {onOpenGuide && (
            <TextButton
              label={t(isUnlikely ? 'connections:shortGuideLink' : 'airportGuide:entryTitle', {
                city: outbound.startLocation.city,
              })}
              trailingIcon={ChevronRight}
              onPress={() => onOpenGuide(layover)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: spacing.md,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: radius.inset,
    borderWidth: 1,
  },
  secondary: { borderColor: colors.border },
  warning: { borderColor: colors.warningTint, backgroundColor: colors.warningTint },
  danger: { borderColor: colors.dangerTint, backgroundColor: colors.dangerTint },
  title: { flexShrink: 1 },
  links: { columnGap: spacing.sm },
  // The touch targets are taller than their text.
  summaryButton: { marginTop: -VERTICAL_PADDING, paddingTop: VERTICAL_PADDING },
  compactLinks: { marginTop: -spacing.xs, marginBottom: -VERTICAL_PADDING },
}));
