import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrency } from '@/api/currency';
import { Divider, Row, SwitchRow } from '@/components/ui';
import { formatDate } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { SearchOptions } from '../components/SearchOptions';
import { SearchSteps, StepField, type SearchStep } from '../components/SearchSteps';
import { formatBudget } from '../flexible/budget';
import { formatTripLength, getFlexibleDates } from '../flexible/flexibleSearch';
import { describeFlightLocation, formatPickedDates } from '../formPickers';
import { MultiCityLegs } from '../multi-city/MultiCityLegs';
import { formatPartySize } from './describeFlightSearch';
import {
  canIncludeNearbyAirports,
  type FlightField,
  type FlightFieldErrors,
  type FlightForm,
} from './flightForm';
import { FlightPickers, type FlightPickerName } from './FlightPickers';

interface FlightFieldsProps {
  form: FlightForm;
  errors: FlightFieldErrors;
  onChange: (form: FlightForm) => void;
}

export function FlightFields({ form, errors, onChange }: FlightFieldsProps) {
  const { t } = useTranslation(['search', 'fares']);
  const currency = useCurrency();
  const [openPicker, setOpenPicker] = useState<FlightPickerName | null>(null);

  function bindField(field: FlightField) {
    return { error: errors[field], onPress: () => setOpenPicker(field) };
  }

  const budgetStep: SearchStep = {
    label: t('fares:budget.title'),
    value: formatBudget(form.maxBudget, currency),
    icon: Wallet,
    onPress: () => setOpenPicker('budget'),
  };
  const partyStep: SearchStep = {
    ...bindField('party'),
    label: t('travellers'),
    value: joinDetails(formatPartySize(form.party), t(`cabins.${form.party.cabin}`)),
    icon: UserRound,
  };
  const steps: SearchStep[] = [
    {
      ...bindField('origin'),
      ...describeFlightLocation(form.origin),
      label: t('from'),
      placeholder: t('originPlaceholder'),
      icon: ArrowUpDown,
      iconAction: {
        label: t('swap'),
        onPress: () =>
          onChange({ ...form, origin: form.destination, destination: form.origin, isAnywhere: false }),
      },
    },
    {
      ...bindField('destination'),
      ...describeFlightLocation(form.destination),
      ...(form.isAnywhere && { value: t('fares:anywhere.name') }),
      label: t('to'),
      placeholder: t('destinationPlaceholder'),
      icon: MapPin,
    },
    {
      ...bindField('dates'),
      label: t('dates'),
      value: formatTravelDates(form),
      placeholder: t('datesPlaceholder'),
      icon: CalendarDays,
    },
    ...(form.isAnywhere ? [budgetStep] : []),
    partyStep,
  ];
  // Always in the location pickers, and also on the card while it is on.
  const nearbySwitch = canIncludeNearbyAirports(form) && (
    <SwitchRow
      title={t('nearby.switch')}
      value={form.includeNearbyAirports}
      onChange={includeNearbyAirports => onChange({ ...form, includeNearbyAirports })}
    />
  );

  return (
    <>
      <SearchOptions
        options={[
          { label: t(`tripType.${form.tripType}`), onPress: () => setOpenPicker('tripType') },
          {
            label: t('bags.count', { count: form.checkedBags }),
            onPress: () => setOpenPicker('checkedBags'),
          },
        ]}
      />
      {form.tripType === 'multiCity' ? (
        <>
          <MultiCityLegs
            legs={form.legs}
            errors={errors}
            locationFooter={nearbySwitch}
            onChange={legs => onChange({ ...form, legs })}
          />
          <Row>
            <StepField step={partyStep} />
          </Row>
        </>
      ) : (
        <SearchSteps steps={steps} />
      )}
      {form.includeNearbyAirports && nearbySwitch && (
        <>
          <Divider />
          {nearbySwitch}
        </>
      )}
      <FlightPickers
        form={form}
        locationFooter={nearbySwitch}
        openPicker={openPicker}
        onOpenPickerChange={setOpenPicker}
        onChange={onChange}
      />
    </>
  );
}

function formatTravelDates(form: FlightForm): string | undefined {
  const { tripType, dates } = form;
  const flexibleDates = getFlexibleDates(form);
  if (flexibleDates) {
    return joinDetails(
      formatDate(`${flexibleDates.month}-01`, 'monthAndYear'),
      formatTripLength(flexibleDates.nights),
    );
  }
  return dates && tripType === 'oneWay'
    ? formatDate(dates.startDate, 'withWeekday')
    : formatPickedDates(dates);
}
