import { create } from 'zustand';

import { useCurrency } from '@/api/currency';

import type { ResultFilters } from '../resultFilters';
import type { ResultKind } from '../resultKind';
import { sortRows, type ResultRow, type ResultSort } from '../resultRows';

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
export function useResultSelection<Filters extends ResultFilters>(
  searchKey: string,
  initialFilters: Filters,
) {
  // A price filter is valid only in the currency in which it was set.
  const key = searchKey + useCurrency();
  // searchKey includes the product kind, so the stored filters have this kind's type.
  const storedSelection = useSelectionStore(state => state[key]) as ResultSelection<Filters> | undefined;
  const selection: ResultSelection<Filters> = storedSelection ?? {
    sortId: 'cheapest',
    filters: initialFilters,
  };

  function setSelection(newSelection: ResultSelection<Filters>) {
    useSelectionStore.setState({ [key]: newSelection });
  }

  return [selection, setSelection] as const;
}
