import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui';
import { LIVE_WINDOW_MS } from '@/features/flight-status';

import type { Flight } from '../segments';

/** True until a day after the departure of a flight that its airline has cancelled. */
export function needsReplacement(flight: Flight, now: number): boolean {
  return flight.status?.state === 'cancelled' && now < Date.parse(flight.startAt) + LIVE_WINDOW_MS;
}

export function LaterFlightsButton({
  flightKey,
  ...buttonProps
}: { flightKey: string } & Pick<ButtonProps, 'variant' | 'size'>) {
  const { t } = useTranslation('connections');
  const navigation = useNavigation();
  return (
    <Button
      {...buttonProps}
      label={t('later.action')}
      onPress={() => navigation.navigate('LaterFlights', { flightKey })}
    />
  );
}
