import { AirportGuideRow, type AirportGuideParams } from '@/features/airport-guide';

import { isDepartingSoon, type LiveFlight } from '../liveFlight';

interface FlightGuideRowProps {
  arrivingFlight?: LiveFlight;
  departingFlight?: LiveFlight;
  now: number;
  onOpen: (params: AirportGuideParams) => void;
}

/** Opens the guide of the airport where `departingFlight` leaves, or else where `arrivingFlight` lands. */
export function FlightGuideRow({ arrivingFlight, departingFlight, now, onOpen }: FlightGuideRowProps) {
  const { code, city } = departingFlight?.startLocation ?? arrivingFlight?.endLocation ?? {};
  if (!code || !city) {
    return null;
  }
  return (
    <AirportGuideRow
      airport={{ code, city }}
      gate={departingFlight?.status?.depGate}
      terminal={departingFlight ? departingFlight.departureTerminal : arrivingFlight?.arrivalTerminal}
      showsSecurityWait={departingFlight !== undefined && isDepartingSoon(departingFlight, now)}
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
