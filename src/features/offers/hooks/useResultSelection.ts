import { useMemo } from 'react';
import { create } from 'zustand';

import { useCurrency } from '@/api/currency';
import { getSearchKey, type SearchCriteria } from '@/features/search';

import type { ResultFilters } from '../resultFilters';
import type { ResultKind } from '../resultKind';
import { getResultKind } from '../resultKinds';
import { sortRows, type ResultRow, type ResultSort } from '../resultRows';

/** Identifies one list of results. Later flights keep their own sort and filters. */
export interface ResultListParams {
  criteria: SearchCriteria;
  laterFlights?: { departsAfter: string | null };
}

export interface ResultSelection<Filters> {
  sortId: ResultSort<ResultRow>['id'];
  filters: Filters;
}

export function selectRows<Row extends ResultRow, Filters extends ResultFilters>(
  kind: ResultKind<Row, Filters>,
  rows: Row[],
  { sortId, filters }: ResultSelection<Filters>,
): Row[] {
  const sort = kind.sorts.find(({ id }) => id === sortId) ?? kind.sorts[0];
  return sortRows(kind.filterRows(rows, filters), sort);
}

const useSelectionStore = create<Record<string, ResultSelection<ResultFilters> | undefined>>(() => ({}));

/** The sort and filters of one search. They last until the app closes, so a repeated search keeps them. */
export function useResultSelection({ criteria, laterFlights }: ResultListParams) {
  const { emptyFilters } = getResultKind(criteria);
  // A price filter is valid only in the currency in which it was set.
  const key = getSearchKey(criteria) + (laterFlights?.departsAfter ?? '') + useCurrency();
  const storedSelection = useSelectionStore(state => state[key]);
  const initialFilters = useMemo(() => ({ ...emptyFilters, ...laterFlights }), [emptyFilters, laterFlights]);
  const selection = storedSelection ?? { sortId: 'cheapest', filters: initialFilters };

  function setSelection(newSelection: ResultSelection<ResultFilters>) {
    useSelectionStore.setState({ [key]: newSelection });
  }

  return [selection, setSelection] as const;
}
