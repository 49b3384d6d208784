import { guestFlightResults, memberFlightResults } from '../fixtures/flightResults';
import { LOCATIONS } from '../fixtures/locations';
import type { Handlers } from './handlers';

export function createSearchHandlers(): Handlers {
  return {
    'get /locations': ({ query: { query } }) =>
      Object.values(LOCATIONS).filter(({ code, city }) =>
        `${code} ${city}`.toLowerCase().includes(query.toLowerCase()),
      ),
    'get /currencies': () => [
      { code: 'EUR', name: 'Euro' },
      { code: 'JPY', name: 'Japanese Yen' },
      { code: 'USD', name: 'US Dollar' },
    ],
    'post /searches': () => guestFlightResults.search,
    'get /offers': ({ token }) => (token ? memberFlightResults : guestFlightResults),
  };
}
