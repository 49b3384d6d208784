import { useTranslation } from 'react-i18next';

import { OptionTile, Row, Slider } from '@/components/ui';
import { formatDuration } from '@/i18n/dates';
import { getRegionalSettings } from '@/i18n/regionalSettings';

import { FilterSection } from '../components/FilterSection';
import { toggleValue } from '../resultFilters';
import { indexBy } from '../resultRows';
import type { FlightFilterProps } from './flightFilters';
import { DEPARTURE_WINDOWS, type DepartureWindow } from './flightRows';

const DURATION_STEP_MINUTES = 15;

export function DepartureWindowFilters({ results, rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation('flights');
  const airportsByCode = indexBy(results.airports, airport => airport.code);
  const originCities = rows[0]?.legs.map(leg => airportsByCode[leg.flights[0].origin].city) ?? [];
  const windowsByLeg = originCities.map((_, legIndex) => filters.departureWindows[legIndex] ?? []);
  const hoursKey = getRegionalSettings().uses24HourClock ? 'hours24' : 'hours12';

  function toggleWindow(legIndex: number, departureWindow: DepartureWindow) {
    const departureWindows = windowsByLeg.map((windows, index) =>
      index === legIndex ? toggleValue(windows, departureWindow) : windows,
    );
    onChange({ ...filters, departureWindows });
  }

  return originCities.map((city, legIndex) => (
    <FilterSection key={legIndex} title={t('filters.leaves', { city })}>
      <Row gap="sm" align="stretch" wrap>
        {DEPARTURE_WINDOWS.map(departureWindow => (
          <OptionTile
            key={departureWindow}
            label={t(`windows.${departureWindow}.name`)}
            detail={t(`windows.${departureWindow}.${hoursKey}`)}
            isSelected={windowsByLeg[legIndex].includes(departureWindow)}
            onPress={() => toggleWindow(legIndex, departureWindow)}
          />
        ))}
      </Row>
    </FilterSection>
  ));
}

export function DurationFilter({ rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation(['flights', 'offers']);
  const steps = [...new Set(rows.map(row => Math.ceil(row.longestLegMinutes / DURATION_STEP_MINUTES)))];
  if (steps.length < 2) {
    return null;
  }
  const longestMinutes = Math.max(...steps) * DURATION_STEP_MINUTES;
  const selectedMinutes = filters.maxLegMinutes ?? longestMinutes;
  return (
    <FilterSection
      title={t('filters.duration')}
      value={t('offers:upTo', { value: formatDuration(selectedMinutes) })}
    >
      <Slider
        label={t('filters.duration')}
        value={selectedMinutes}
        min={Math.min(...steps) * DURATION_STEP_MINUTES}
        max={longestMinutes}
        step={DURATION_STEP_MINUTES}
        onChange={minutes =>
          onChange({ ...filters, maxLegMinutes: minutes < longestMinutes ? minutes : null })
        }
      />
    </FilterSection>
  );
}
