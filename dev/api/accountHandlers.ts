import type { Account, TravellerDetail, TravellerInput } from '@/api/schema';

import { ACCOUNT } from '../fixtures/account';
import { COUNTRIES, TRAVELLERS } from '../fixtures/travellers';
import { Refusal, type Handlers } from './handlers';

export const SIGN_IN_CODE = '482913';
export const NEW_SESSION_TOKEN = 'new-session-token';

export function createAccountHandlers(): Handlers {
  const account: Account = { ...ACCOUNT };
  return {
    'post /auth/apple': () => ({ token: NEW_SESSION_TOKEN, account }),
    'post /auth/email/code': () => {},
    'post /auth/email': ({ body }) => {
      if (body.code !== SIGN_IN_CODE) {
        const message = "That code isn't right. Check the latest e-mail.";
        throw new Refusal(422, { message, fieldErrors: { code: message } });
      }
      return { token: NEW_SESSION_TOKEN, account };
    },
    'delete /auth/session': () => {},
    'get /account': () => account,
    'patch /account': ({ body }) => Object.assign(account, body),
    'delete /account': () => {},
    'get /account/export': () => ({ exportedAt: new Date().toISOString(), data: { users: [account] } }),
    ...createTravellerHandlers(),
  };
}

function createTravellerHandlers(initialTravellers = TRAVELLERS): Handlers {
  const travellers = new Map(initialTravellers.map(traveller => [traveller.id, traveller]));
  let createdCount = 0;

  function getTraveller(id: string): TravellerDetail {
    const traveller = travellers.get(id);
    if (!traveller) {
      throw new Refusal(404, { message: 'This traveller is no longer saved.' });
    }
    return traveller;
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
    return getTraveller(id);
  }

  return {
    'get /countries': () => COUNTRIES,
    'get /travellers': () => [...travellers.values()],
    'post /travellers': ({ body }) => saveTraveller(`traveller-${++createdCount}`, body),
    'get /travellers/{travellerId}': ({ path }) => getTraveller(path.travellerId),
    'put /travellers/{travellerId}': ({ path, body }) => saveTraveller(path.travellerId, body),
    'delete /travellers/{travellerId}': ({ path }) => {
      travellers.delete(path.travellerId);
    },
  };
}
