import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text } from '@/components/ui';
import { useSecurityWait } from '@/features/airport-guide';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { createStyles, radius } from '@/theme';

import { isDepartingSoon, type LiveFlight } from '../liveFlight';

interface TileProps {
  label: string;
  value?: string | null;
  /** Marks `value` as changed. */
  previousValue?: string | null;
}

function Tile({ label, value, previousValue }: TileProps) {
  const { t } = useTranslation(['flightStatus', 'common']);
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const changeText = value && previousValue ? t('tiles.previous', { value: previousValue }) : undefined;
  return (
    <Column
      accessible
      role="group"
      aria-label={joinDetails(
        t('common:labelledValue', { label, value: value ?? t('tiles.unknown') }),
        changeText,
      )}
      gap="xxs"
      style={[styles.tile, hasLargeText && styles.wideTile]}
    >
      <Text variant="caption" color="caption">
        {joinDetails(label, changeText)}
      </Text>
      <Row wrap gap="xs">
        <Text variant="headline" color={value ? 'text' : 'caption'}>
          {value ?? '–'}
        </Text>
        {changeText !== undefined && (
          <Column>
            <Badge tone="warning" label={t('tiles.changed')} />
          </Column>
        )}
      </Row>
    </Column>
  );
}

function SecurityTile({ airportCode, terminal }: { airportCode: string; terminal: string | null }) {
  const { t } = useTranslation('flightStatus');
  const wait = useSecurityWait(airportCode, terminal);
  return <Tile label={t('tiles.security')} value={wait && formatDuration(wait.minutes)} />;
}

export function DepartureTiles({ flight, now }: { flight: LiveFlight; now: number }) {
  const { t } = useTranslation('flightStatus');
  const { status, departureTerminal, startLocation } = flight;
  return (
    <Row wrap gap="sm" align="stretch">
      <Tile
        label={t('tiles.terminal')}
        value={departureTerminal}
        previousValue={status?.previous.depTerminal}
      />
      <Tile label={t('tiles.gate')} value={status?.depGate} previousValue={status?.previous.depGate} />
      {isDepartingSoon(flight, now) && startLocation.code !== null && (
        <SecurityTile airportCode={startLocation.code} terminal={departureTerminal} />
      )}
    </Row>
  );
}

export function ArrivalTiles({ flight }: { flight: LiveFlight }) {
  const { t } = useTranslation('flightStatus');
  const { status } = flight;
  return (
    <Row wrap gap="sm" align="stretch">
      <Tile
        label={t('tiles.terminal')}
        value={flight.arrivalTerminal}
        previousValue={status?.previous.arrTerminal}
      />
      <Tile label={t('tiles.gate')} value={status?.arrGate} previousValue={status?.previous.arrGate} />
      <Tile
        label={t('tiles.belt')}
        value={status?.baggageBelt}
        previousValue={status?.previous.baggageBelt}
      />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    maxWidth: '100%',
    padding: 10,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.inset,
    backgroundColor: colors.inset,
  },
  wideTile: { minWidth: '45%' },
}));
