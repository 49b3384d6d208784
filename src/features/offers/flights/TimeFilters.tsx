import { useTranslation } from 'react-i18next';

import { OptionTile, Row, Slider } from '@/components/ui';
import { formatDate, formatDuration } from '@/i18n/dates';
import { getRegionalSettings } from '@/i18n/regionalSettings';
import { joinDetails } from '@/i18n/text';

import { FilterSection } from '../components/FilterSection';
import { toggleValue } from '../resultFilters';
import { indexBy } from '../resultRows';
import type { FlightFilterProps } from './flightFilters';
import { DEPARTURE_WINDOWS, type DepartureWindow } from './flightRows';
import { getQueryLegs, isMultiCityRoute } from './routeShape';

const DURATION_STEP_MINUTES = 15;

export function DepartureWindowFilters({ results, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation('flights');
  const locationsByCode = indexBy(results.search.locations, location => location.code);
  const legs = getQueryLegs(results.search);
  const windowsByLeg = legs.map((_, legIndex) => filters.departureWindows[legIndex] ?? []);
  const hoursKey = getRegionalSettings().uses24HourClock ? 'hours24' : 'hours12';

  function toggleWindow(legIndex: number, departureWindow: DepartureWindow) {
    const departureWindows = windowsByLeg.map((windows, index) =>
      index === legIndex ? toggleValue(windows, departureWindow) : windows,
    );
    onChange({ ...filters, departureWindows });
  }

  return legs.map((leg, legIndex) => (
    <FilterSection
      key={legIndex}
      title={joinDetails(
        t('filters.leaves', { city: locationsByCode[leg.origin].city }),
        isMultiCityRoute(legs) && formatDate(leg.date),
      )}
    >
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

export function DurationFilter({ results, rows, filters, onChange }: FlightFilterProps) {
  const { t } = useTranslation(['flights', 'offers']);
  const steps = [...new Set(rows.map(row => Math.ceil(row.longestLegMinutes / DURATION_STEP_MINUTES)))];
  if (steps.length < 2) {
    return null;
  }
  const longestMinutes = Math.max(...steps) * DURATION_STEP_MINUTES;
  const selectedMinutes = filters.maxLegMinutes ?? longestMinutes;
  const title = t(
    isMultiCityRoute(getQueryLegs(results.search)) ? 'filters.multiCityDuration' : 'filters.duration',
  );
  return (
    <FilterSection title={title} value={t('offers:upTo', { value: formatDuration(selectedMinutes) })}>
      <Slider
        label={title}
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
