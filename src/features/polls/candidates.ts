import { t } from 'i18next';

import type { MeetUpRequest, MeetUpResult, Offer, OfferSnapshot, PollOption } from '@/api/schema';
import type { ResultListParams } from '@/features/offers';
import type { SearchCriteria } from '@/features/search';

export const MAX_OPTION_COUNT = 10;

/** The search whose results can become options. `offer` is listed first, and selected. */
export type OfferPollSource = ResultListParams & { offer?: Offer };

export type PollSource = OfferPollSource | { meetUp: MeetUpRequest };

/** A result that can become an option. Its `id`, an item id or a destination code, survives a refresh. */
export type Candidate = Pick<PollOption, 'id' | 'item' | 'price' | 'currency'>;

export function buildOfferCandidate(snapshot: OfferSnapshot): Candidate {
  const { itemId, kind, price, currency } = snapshot.offer;
  return { id: itemId, item: { kind, snapshot }, price, currency };
}

export function buildMeetUpCandidates(
  { cabin = 'economy' }: MeetUpRequest,
  { fares, currency, checkedAt }: MeetUpResult,
): Candidate[] {
  return fares.map(fare => ({
    id: fare.destination.code,
    item: { kind: 'meetUp', fare, currency, cabin, checkedAt },
    price: fare.price,
    currency,
  }));
}

function getMainCity(criteria: SearchCriteria): string {
  switch (criteria.kind) {
    case 'flight':
      return criteria.legs[0].destination.city;
    case 'hotel':
      return criteria.destination.city;
    case 'car':
      return criteria.pickupLocation.city;
  }
}

export function buildDefaultTitle(source: PollSource): string {
  return 'meetUp' in source
    ? t('polls:create.defaultTitles.meetUp')
    : t(`polls:create.defaultTitles.${source.criteria.kind}`, { city: getMainCity(source.criteria) });
}
