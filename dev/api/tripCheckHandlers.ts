import type { CheckedTrip } from '@/api/schema';

import { romeTrip } from '../fixtures/trips';
import type { Handlers } from './handlers';

/** `initialChecks` belong to the Rome trip. */
export function createTripCheckHandlers(initialChecks: CheckedTrip['checks'] = []): Handlers {
  let checks = initialChecks;
  return {
    'get /trip-checks': () => [{ tripId: romeTrip.id, checks }],
    'post /trips/{tripId}/dismissed-checks': ({ body }) => {
      checks = checks.filter(({ key }) => key !== body.key);
    },
  };
}
