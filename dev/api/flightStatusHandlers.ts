import type { FlightStatus, TrackedFlight } from '@/api/schema';

import { AIRLINES } from '../fixtures/locations';
import { requireFound, type Handlers } from './handlers';

export function createFlightStatusHandlers(
  statuses: FlightStatus[] = [],
  initialTrackedFlights: TrackedFlight[] = [],
): Handlers {
  const matches = statuses.flatMap(status => status.flightKeys.map(flightKey => ({ flightKey, status })));
  let trackedFlights = initialTrackedFlights;

  return {
    'get /airlines': () => Object.values(AIRLINES),
    'get /flight-statuses': ({ query }) => {
      const requestedMatches = matches.filter(({ flightKey }) =>
        query.flightKeys.split(',').includes(flightKey),
      );
      return {
        statuses: Object.fromEntries(requestedMatches.map(({ flightKey, status }) => [flightKey, status])),
      };
    },
    'get /flight-statuses/search': ({ query: { date, flightNumber, airline, origin, destination } }) =>
      matches.filter(({ flightKey, status }) =>
        flightNumber
          ? flightKey.startsWith(`${flightNumber.replace(/\W/g, '').toUpperCase()}-${date}`)
          : new RegExp(`^${airline}\\d+-${date}-${origin}`).test(flightKey) &&
            status.destination.code === destination,
      ),
    'get /tracked-flights': () => trackedFlights,
    'post /tracked-flights': ({ body }) => {
      const match = requireFound(
        matches.find(({ flightKey }) => flightKey === body.flightKey),
        "We couldn't find that flight.",
      );
      const trackedFlight = { ...match, id: match.flightKey, label: body.label ?? '' };
      trackedFlights = [...trackedFlights.filter(({ id }) => id !== trackedFlight.id), trackedFlight];
      return trackedFlight;
    },
    'delete /tracked-flights/{trackedFlightId}': ({ path }) => {
      trackedFlights = trackedFlights.filter(({ id }) => id !== path.trackedFlightId);
    },
  };
}
