import type { SavedCard } from '@/api/schema';

import { buildInAppBooking, buildQuote, CARDS } from '../fixtures/checkout';
import { findOfferSnapshot, flightSnapshot } from '../fixtures/offerSnapshots';
import type { Handlers } from './handlers';

export const CARD_ENTRY_URL = 'https://processor.example/card-entry/session-1';

export function createCheckoutHandlers(initialCards: SavedCard[] = CARDS): Handlers {
  let cards = initialCards;
  let snapshot = flightSnapshot;
  let quoteCount = 0;
  const processorHandlers = { [`post ${CARD_ENTRY_URL}`]: () => undefined };
  return {
    ...processorHandlers,
    'get /cards': () => cards,
    'post /cards/sessions': () => ({ id: 'session-1', url: CARD_ENTRY_URL }),
    'post /cards': () => {
      cards = [{ ...CARDS[0], id: 'card-new' }, ...cards];
      return cards[0];
    },
    'delete /cards/{cardId}': ({ path }) => {
      cards = cards.filter(({ id }) => id !== path.cardId);
    },
    'post /bookings/quote': ({ body }) => {
      snapshot = findOfferSnapshot(body.offerId ?? '') ?? snapshot;
      quoteCount += 1;
      return buildQuote({ id: `quote-${quoteCount}`, snapshot });
    },
    'post /bookings': () => buildInAppBooking({ status: 'pending' }),
    'get /bookings/pending': () => [],
    'get /bookings/{bookingId}': () => buildInAppBooking(),
    'get /providers/price-accuracy': () => [],
  };
}
