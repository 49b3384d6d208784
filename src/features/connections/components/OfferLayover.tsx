import { useQuery } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Tickets from 'lucide-react-native/icons/tickets';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useApi } from '@/api/ApiContext';
import type { ConnectionEstimate, Flight } from '@/api/schema';
import { Badge, Column, Text, Touchable } from '@/components/ui';
import { countMinutesBetween } from '@/i18n/countdown';
import { formatDuration } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';
import { size, type Tone } from '@/theme';

import { formatSpareTime, getOutlook, OUTLOOK_TONES } from '../describeEstimate';
import { ConnectionSheet } from './ConnectionSheet';

const LONG_LAYOVER_MINUTES = 6 * 60;

interface OfferLayoverProps {
  inbound: Flight;
  outbound: Flight;
  city: string;
}

function useOfferEstimate(inbound: Flight, outbound: Flight): ConnectionEstimate | undefined {
  const api = useApi();
  const query = {
    origin: inbound.origin,
    arrivalAirport: inbound.destination,
    departureAirport: outbound.origin,
    destination: outbound.destination,
    arrivalAt: inbound.arrivalAt,
    isSelfTransfer: outbound.isSelfTransfer,
  };
  return useQuery({
    queryKey: ['connectionEstimate', query],
    queryFn: ({ signal }) => api.get('/connections/estimate', { query, signal }),
  }).data;
}

function getTone(estimate: ConnectionEstimate, layoverMinutes: number, changesAirport: boolean): Tone {
  const outlook = getOutlook(estimate, layoverMinutes);
  const isInconvenient = changesAirport || layoverMinutes >= LONG_LAYOVER_MINUTES;
  return outlook === 'comfortable' && isInconvenient ? 'warning' : OUTLOOK_TONES[outlook];
}

/** Until the estimate has loaded, or if it fails, shows only the length of the layover. */
export function OfferLayover({ inbound, outbound, city }: OfferLayoverProps) {
  const { t } = useTranslation('connections');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const estimate = useOfferEstimate(inbound, outbound);
  const layoverMinutes = countMinutesBetween(inbound.arrivalAt, outbound.departureAt);
  const changesAirport = inbound.destination !== outbound.origin;
  const label = joinDetails(
    t('layover', { duration: formatDuration(layoverMinutes) }),
    changesAirport && t('airportChange'),
    estimate && formatSpareTime(estimate, layoverMinutes),
  );
  return (
    <>
      {estimate ? (
        <Touchable
          label={joinDetails(label, outbound.isSelfTransfer && t('selfTransfer.label'))}
          onPress={() => setIsSheetOpen(true)}
          style={styles.button}
        >
          <Badge
            label={label}
            tone={getTone(estimate, layoverMinutes, changesAirport)}
            trailingIcon={ChevronRight}
          />
        </Touchable>
      ) : (
        <Badge label={label} />
      )}
      {outbound.isSelfTransfer && (
        <Column gap="xs">
          <Badge icon={Tickets} tone="warning" label={t('selfTransfer.label')} />
          <Text variant="caption" color="caption">
            {t('selfTransfer.summary')}
          </Text>
        </Column>
      )}
      {estimate && (
        <ConnectionSheet
          isOpen={isSheetOpen}
          city={city}
          layoverMinutes={layoverMinutes}
          estimate={estimate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than the badge.
  button: { minHeight: size.touchTarget, justifyContent: 'center', paddingVertical: 10, marginVertical: -10 },
});
