import { destinationFares, fareCalendar } from '../fixtures/fares';
import type { Handlers } from './handlers';

export function createFareHandlers(): Handlers {
  return {
    'get /fares/calendar': () => fareCalendar,
    'get /fares/destinations': () => destinationFares,
  };
}
