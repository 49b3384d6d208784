import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AirlineTile } from '@/components/common';
import { Column, ListRow, TextButton } from '@/components/ui';
import { formatPrice } from '@/i18n/money';

import { FilterSection } from '../components/FilterSection';
import { findLowestPrices, toggleValue } from '../resultFilters';
import { filterFlightRows, type FlightFilterProps } from './flightFilters';
import type { FlightRow } from './flightRows';

const COLLAPSED_AIRLINE_COUNT = 5;

/** Returns the airlines that, added to `selectedCodes`, cover every flight of `row`. */
function listCompletingCodes(row: FlightRow, selectedCodes: string[]): string[] {
  const codes = row.airlines.map(airline => airline.code);
  return codes.filter(code => codes.every(other => other === code || selectedCodes.includes(other)));
}

export function AirlineFilter({
  results,
  rows,
  filters,
  onChange,
  isCollapsible,
}: FlightFilterProps & { isCollapsible: boolean }) {
  const { t } = useTranslation('flights');
  const [isExpanded, setIsExpanded] = useState(!isCollapsible);
  const { airlineCodes } = filters;
  const candidateRows = filterFlightRows(rows, { ...filters, airlineCodes: [] });
  const fromPrices = findLowestPrices(candidateRows, row => listCompletingCodes(row, airlineCodes));
  // Independent of the selected airlines, so that selecting one does not reorder the list.
  const orderPrices = findLowestPrices(candidateRows, row => listCompletingCodes(row, []));
  const getOrderPrice = (code: string) => orderPrices.get(code) ?? Number.MAX_VALUE;
  const airlines = [...new Set(rows.flatMap(row => row.airlines))].sort(
    (first, second) =>
      getOrderPrice(first.code) - getOrderPrice(second.code) || first.name.localeCompare(second.name),
  );
  const visibleAirlines = airlines.filter(
    ({ code }, index) => isExpanded || index < COLLAPSED_AIRLINE_COUNT || airlineCodes.includes(code),
  );

  return (
    <FilterSection title={t('filters.airlines')}>
      <Column>
        {visibleAirlines.map(airline => {
          const price = fromPrices.get(airline.code);
          return (
            <ListRow
              key={airline.code}
              leading={<AirlineTile airline={airline} />}
              title={airline.name}
              value={
                price === undefined ? t('filters.noMatch') : formatPrice(price, results.search.query.currency)
              }
              selection={{ kind: 'checkbox', isSelected: airlineCodes.includes(airline.code) }}
              onPress={() => onChange({ ...filters, airlineCodes: toggleValue(airlineCodes, airline.code) })}
            />
          );
        })}
        {visibleAirlines.length < airlines.length && (
          <TextButton
            label={t('filters.allAirlines', { count: airlines.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </FilterSection>
  );
}
