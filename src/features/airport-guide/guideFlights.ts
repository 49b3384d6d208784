import type { FlightStatus } from '@/api/schema';

export interface AirportGuideParams {
  iata: string;
  /** The guide leads to this flight's gate and follows its changes. */
  departureFlightKey?: string | null;
  /** For a connection: the route starts at this flight's arrival gate. */
  arrivalFlightKey?: string | null;
  /** The gates that the caller knows, which apply while a flight has no status. */
  departureGate?: string | null;
  arrivalGate?: string | null;
}

/** What the guide knows about the flights that it was opened for. */
export interface GuideFlights {
  departure?: {
    gate: string | null;
    previousGate?: string | null;
    boardingAt?: string | null;
    departureAt?: string;
  };
  /** Present for a connection. */
  arrival?: { gate: string | null };
}

export function buildGuideFlights(
  params: AirportGuideParams,
  departureStatus: FlightStatus | null,
  arrivalStatus: FlightStatus | null,
): GuideFlights {
  const { iata, departureFlightKey, arrivalFlightKey, departureGate = null, arrivalGate = null } = params;
  const flights: GuideFlights = {};
  if (departureFlightKey || departureGate) {
    flights.departure = {
      gate: departureStatus?.depGate ?? departureGate,
      previousGate: departureStatus?.previous.depGate,
      boardingAt: departureStatus?.boardingAt,
      departureAt: departureStatus?.departure.estimatedAt ?? departureStatus?.departure.scheduledAt,
    };
  }
  if (arrivalFlightKey || arrivalGate) {
    const landsElsewhere =
      arrivalStatus && (arrivalStatus.divertedTo ?? arrivalStatus.destination).code !== iata;
    flights.arrival = { gate: landsElsewhere ? null : (arrivalStatus?.arrGate ?? arrivalGate) };
  }
  return flights;
}
