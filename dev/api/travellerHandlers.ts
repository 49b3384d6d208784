import type { TravellerDetail, TravellerInput, TravellerSummary } from '@/api/schema';

import { COUNTRIES, TRAVELLERS } from '../fixtures/travellers';
import { requireFound, type Handlers } from './handlers';

function omitPassportNumber(traveller: TravellerDetail): TravellerSummary {
  const summary: TravellerSummary & Partial<TravellerDetail> = { ...traveller };
  delete summary.passportNo;
  return summary;
}

export function createTravellerHandlers(): Handlers {
  const travellers = new Map(TRAVELLERS.map(traveller => [traveller.id, traveller]));
  let createdCount = 0;

  function requireTraveller(id: string): TravellerDetail {
    return requireFound(travellers.get(id), 'This traveller is no longer saved.');
  }

  function saveTraveller(id: string, input: TravellerInput): TravellerDetail {
    travellers.set(id, {
      id,
      passportNo: null,
      passportExpiry: null,
      ...input,
      nationalityName: COUNTRIES.find(({ code }) => code === input.nationality)?.name ?? '',
      passportLast4: input.passportNo?.slice(-4) ?? null,
    });
    return requireTraveller(id);
  }

  return {
    'get /countries': () => COUNTRIES,
    'get /travellers': () => Array.from(travellers.values(), omitPassportNumber),
    'post /travellers': ({ body }) => saveTraveller(`traveller-${++createdCount}`, body),
    'get /travellers/{travellerId}': ({ path }) => requireTraveller(path.travellerId),
    'put /travellers/{travellerId}': ({ path, body }) => saveTraveller(path.travellerId, body),
    'delete /travellers/{travellerId}': ({ path }) => {
      travellers.delete(path.travellerId);
    },
  };
}
