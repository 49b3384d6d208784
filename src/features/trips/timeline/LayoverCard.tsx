import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConnectionSheet } from '@/features/connections';

import { useLayoverEstimate } from '../hooks/useTripConnections';
import { LayoverCardView, type LayoverCardViewProps } from './LayoverCard.view';

export function LayoverCard(props: Pick<LayoverCardViewProps, 'layover' | 'isItemized' | 'onOpenGuide'>) {
  const { inbound, outbound, minuteCount } = props.layover;
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const estimate = useLayoverEstimate(props.layover);

  function openLaterFlights() {
    setIsSheetOpen(false);
    navigation.navigate('LaterFlights', { flightKey: outbound.flightKey });
  }

  return (
    <>
      <LayoverCardView
        {...props}
        estimate={estimate}
        onOpenEstimate={() => setIsSheetOpen(true)}
        onSeeLaterFlights={openLaterFlights}
      />
      {estimate && (
        <ConnectionSheet
          isOpen={isSheetOpen}
          city={inbound.endLocation.city}
          layoverMinutes={minuteCount}
          estimate={estimate}
          onSeeLaterFlights={openLaterFlights}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
