import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AirlineTile } from '@/components/common';
import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useSecurityWait } from '@/features/airport-guide';
import {
  describeCountdown,
  describeStatus,
  FlightProgress,
  formatGate,
  getFlightPhase,
  isDepartingSoon,
  useFlightClock,
} from '@/features/flight-status';
import { formatDate, formatDuration, formatTime } from '@/i18n/dates';
import { DETAIL_SEPARATOR, formatFlightNumber, joinDetails } from '@/i18n/text';
import { createStyles, radius, size, spacing } from '@/theme';

import { formatTerminal, type Flight } from '../segments';

export function NextFlightRow({ flight, onPress }: { flight: Flight; onPress: () => void }) {
  const { t } = useTranslation(['trips', 'flightStatus']);
  const styles = useStyles();
  const now = useFlightClock();
  const phase = getFlightPhase(flight, now);
  const wait = useSecurityWait(
    isDepartingSoon(flight, now) ? flight.startLocation.code : null,
    flight.departureTerminal,
  );
  const statusLabel = flight.status && describeStatus(flight, now);
  const gate = phase === 'upcoming' ? flight.status?.depGate : null;
  const title = joinDetails(
    t('list.flightTo', { flightNumber: formatFlightNumber(flight), city: flight.endLocation.city }),
    formatTime(flight.startAt),
  );
  const details =
    phase === 'enRoute'
      ? describeCountdown(flight, now)
      : joinDetails(
          !wait && formatDate(flight.startAt, 'withWeekday'),
          formatTerminal(flight.departureTerminal),
          wait && t('flightStatus:securityWait', { duration: formatDuration(wait.minutes) }),
        );
  return (
    <>
      <Touchable
        label={joinDetails(title, statusLabel?.label, details, formatGate(gate))}
        onPress={() => onPress()}
      >
        <Row gap="md" style={styles.row}>
          <AirlineTile airline={flight.airline} />
          <Column fill>
            <Text variant="value">{title}</Text>
            <Text variant="caption" color="caption">
              {statusLabel && (
                <Text variant="caption" weight="bold" color={statusLabel.tone}>
                  {statusLabel.label}
                </Text>
              )}
              {statusLabel && DETAIL_SEPARATOR}
              {details}
            </Text>
          </Column>
          {gate ? (
            <Column align="center" style={styles.gate}>
              <Text variant="tab" weight="semibold" color="accent" isCompact>
                {t('flightStatus:tiles.gate')}
              </Text>
              <Text variant="title" color="accent" isCompact>
                {gate}
              </Text>
            </Column>
          ) : (
            <Icon icon={ChevronRight} color="caption" />
          )}
        </Row>
      </Touchable>
      {phase === 'enRoute' && <FlightProgress flight={flight} />}
    </>
  );
}

const useStyles = createStyles(colors => ({
  row: { minHeight: size.row, paddingVertical: spacing.xs },
  gate: {
    minWidth: size.row,
    maxWidth: '35%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.accentTint,
  },
}));
