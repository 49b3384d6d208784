import { AirportGuideRow, type AirportGuideParams } from '@/features/airport-guide';

import type { LiveFlight } from '../liveFlight';

interface FlightGuideRowProps {
  arrivingFlight?: LiveFlight;
  departingFlight?: LiveFlight;
  onOpen: (params: AirportGuideParams) => void;
}

/** Opens the guide of the airport where `departingFlight` leaves, or else where `arrivingFlight` lands. */
export function FlightGuideRow({ arrivingFlight, departingFlight, onOpen }: FlightGuideRowProps) {
  const { code, city } = departingFlight?.startLocation ?? arrivingFlight?.endLocation ?? {};
  if (!code || !city) {
    return null;
  }
  return (
    <AirportGuideRow
      airport={{ code, city }}
      gate={departingFlight?.status?.depGate}
      terminal={departingFlight ? departingFlight.departureTerminal : arrivingFlight?.arrivalTerminal}
      onPress={() =>
        onOpen({
          iata: code,
          departureFlightKey: departingFlight?.flightKey,
          arrivalFlightKey: arrivingFlight?.endLocation.code === code ? arrivingFlight.flightKey : null,
        })
      }
    />
  );
}
