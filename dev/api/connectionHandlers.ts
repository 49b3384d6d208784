import type { ConnectionEstimate } from '@/api/schema';

import { laterFlightSearch, lisbonEstimate, selfTransferEstimate } from '../fixtures/connections';
import { connectingFlight, outboundFlight } from '../fixtures/trips';
import type { Handlers } from './handlers';

export function createConnectionHandlers(tripEstimate: ConnectionEstimate = lisbonEstimate): Handlers {
  return {
    'get /connections': () => [
      { inboundSegmentId: outboundFlight.id, outboundSegmentId: connectingFlight.id, estimate: tripEstimate },
    ],
    'get /connections/estimate': ({ query }) =>
      query.isSelfTransfer ? selfTransferEstimate : lisbonEstimate,
    'get /connections/later-flights': () => laterFlightSearch,
  };
}
