import type { FlightStatus } from '@/api/schema';

import type { Handlers } from './handlers';

export function createFlightStatusHandlers(statuses: FlightStatus[] = []): Handlers {
  return {
    'get /flight-statuses': ({ query }) => {
      const requestedStatuses = statuses.filter(status =>
        query.flightKeys.split(',').includes(status.flightKey),
      );
      return { statuses: Object.fromEntries(requestedStatuses.map(status => [status.flightKey, status])) };
    },
  };
}
