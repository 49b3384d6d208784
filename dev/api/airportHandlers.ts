import { bostonGuide, bostonMap, buildSecurityWait } from '../fixtures/airportGuides';
import type { Handlers } from './handlers';

/** Only Boston has a map and venues. */
export function createAirportHandlers(): Handlers {
  return {
    'get /airports/{iata}': ({ path: { iata } }) =>
      iata === bostonGuide.iata
        ? bostonGuide
        : { iata, name: iata, city: iata, tz: 'UTC', mapVersion: null, isSample: false, venues: [] },
    'get /airports/{iata}/map': () => bostonMap,
    'get /airports/{iata}/security-waits': ({ path: { iata } }) => [
      buildSecurityWait({ iata, terminal: null }),
    ],
  };
}
