import { destinationFares, fareCalendar } from '../fixtures/fares';
import { meetUpResult } from '../fixtures/meetUp';
import type { Handlers } from './handlers';

export function createFareHandlers(): Handlers {
  return {
    'get /fares/calendar': () => fareCalendar,
    'get /fares/destinations': () => destinationFares,
    'get /fares/meet-up': () => meetUpResult,
  };
}
