import type { FlightMatch } from '@/api/schema';
import { useFlightStatuses } from '@/api/useFlightStatus';

import { buildLiveFlight, type LiveFlight } from '../liveFlight';

export type LabelledFlight = LiveFlight & { label?: string };

/** Keeps search matches or tracked flights current. */
export function useLiveFlights(matches?: (FlightMatch & { label?: string })[]): LabelledFlight[] | undefined {
  const statuses = useFlightStatuses(matches?.map(match => match.flightKey) ?? []);
  return matches?.map(({ flightKey, status, label }) => ({
    ...buildLiveFlight({ flightKey, status: statuses[flightKey] ?? status }),
    label,
  }));
}
