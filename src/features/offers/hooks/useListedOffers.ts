import { useMemo } from 'react';

import type { Offer } from '@/api/schema';

import { findClosestOffer } from '../offerSelection';
import { getResultKind } from '../resultKinds';
import { selectRows, useResultSelection, type ResultListParams } from './useResultSelection';
import { useSearchResults } from './useSearchResults';

/**
 * The offer of each row of the Results screen, with that screen's current sort and filters. `pinnedOffer`, or its
 * closest match after a refresh, comes first whatever the filters.
 */
export function useListedOffers(list: ResultListParams, pinnedOffer?: Offer) {
  const kind = getResultKind(list.criteria);
  const searchState = useSearchResults(list.criteria);
  const { results } = searchState;
  const [{ sortId, filters }] = useResultSelection(list);
  const offers = useMemo(() => {
    const rows = results ? kind.buildRows(results) : [];
    const pinnedRow = rows.find(row => row.id === pinnedOffer?.itemId);
    const otherOffers = selectRows(kind, rows, { sortId, filters })
      .filter(row => row.id !== pinnedRow?.id)
      .map(row => row.offers[0]);
    return pinnedRow
      ? [findClosestOffer(pinnedRow.offers, pinnedOffer, kind.getVariantId), ...otherOffers]
      : otherOffers;
  }, [kind, results, sortId, filters, pinnedOffer]);
  return { ...searchState, offers };
}
