import { guestCarResults, memberCarResults } from '../fixtures/carResults';
import { guestFlightResults, memberFlightResults } from '../fixtures/flightResults';
import { guestHotelResults, memberHotelResults } from '../fixtures/hotelResults';
import { LOCATIONS } from '../fixtures/locations';
import { TOWNS } from '../fixtures/towns';
import { refuseWith, type Handlers } from './handlers';

const GUEST_RESULTS = { flight: guestFlightResults, hotel: guestHotelResults, car: guestCarResults };
const MEMBER_RESULTS = { flight: memberFlightResults, hotel: memberHotelResults, car: memberCarResults };

const FLIGHT_LOCATIONS = Object.values(LOCATIONS);
const TOWNS_AND_AIRPORTS = [
  ...Object.values(TOWNS),
  ...FLIGHT_LOCATIONS.filter(({ kind }) => kind === 'airport'),
];

const refuseAsExpired = refuseWith(404, {
  code: 'search_expired',
  message: 'These results have expired. Search again for current prices.',
});

export function createSearchHandlers(): Handlers {
  return {
    'get /locations': ({ query: { query, kind = 'flight' } }) =>
      (kind === 'flight' ? FLIGHT_LOCATIONS : TOWNS_AND_AIRPORTS).filter(({ code, city }) =>
        `${code} ${city}`.toLowerCase().includes(query.toLowerCase()),
      ),
    'get /currencies': () => [
      { code: 'EUR', name: 'Euro' },
      { code: 'JPY', name: 'Japanese Yen' },
      { code: 'USD', name: 'US Dollar' },
    ],
    'post /searches': ({ body }) => GUEST_RESULTS[body.kind].search,
    'get /offers': ({ query, token }) =>
      Object.values(token ? MEMBER_RESULTS : GUEST_RESULTS).find(
        ({ search }) => search.id === query.queryId,
      ) ?? refuseAsExpired(),
  };
}
