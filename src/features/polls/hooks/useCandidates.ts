import { useState } from 'react';

import type { MeetUpRequest, PollSelection } from '@/api/schema';
import { buildOfferSnapshot, useListedOffers } from '@/features/offers';
import { useMeetUpFares } from '@/features/search';

import {
  buildMeetUpCandidates,
  buildOfferCandidate,
  type Candidate,
  type OfferPollSource,
} from '../candidates';

const PAGE_SIZE = 12;
export const DEFAULT_DESTINATION_COUNT = 3;

export interface CandidateList {
  /** Undefined while loading. */
  candidates?: Candidate[];
  selectedIds: string[];
  /** The selected candidates, as a request names them. */
  selection: PollSelection;
  error: Error | null;
  onSelectionChange: (ids: string[]) => void;
  onShowMore?: () => void;
  onRefresh: () => void;
}

export function useOfferCandidates({ offer: sharedOffer, ...list }: OfferPollSource): CandidateList {
  const { results, offers, error, refresh } = useListedOffers(list, sharedOffer);
  const [selectedItemIds, setSelectedItemIds] = useState(sharedOffer ? [sharedOffer.itemId] : []);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const selectedOffers = offers.filter(offer => selectedItemIds.includes(offer.itemId));
  // A selected offer stays on screen when cheaper results arrive above it.
  const shownOffers = offers.filter((offer, index) => index < shownCount || selectedOffers.includes(offer));
  return {
    candidates:
      results && (results.isComplete || offers.length > 0)
        ? shownOffers.map(offer => buildOfferCandidate(buildOfferSnapshot(results, offer)))
        : undefined,
    selectedIds: selectedOffers.map(offer => offer.itemId),
    selection: { offerIds: selectedOffers.map(offer => offer.id) },
    error,
    onSelectionChange: setSelectedItemIds,
    onShowMore: shownOffers.length < offers.length ? () => setShownCount(shownCount + PAGE_SIZE) : undefined,
    onRefresh: refresh,
  };
}

export function useMeetUpCandidates(search: MeetUpRequest): CandidateList {
  const { data: result, error, refetch } = useMeetUpFares(search);
  const [selectedCodes, setSelectedCodes] = useState<string[]>();
  const candidates = result && buildMeetUpCandidates(search, result);
  const destinations = (candidates ?? [])
    .map(candidate => candidate.id)
    .filter((code, index) => selectedCodes?.includes(code) ?? index < DEFAULT_DESTINATION_COUNT);
  return {
    candidates,
    selectedIds: destinations,
    selection: { meetUp: { search, destinations } },
    error,
    onSelectionChange: setSelectedCodes,
    onRefresh: refetch,
  };
}
