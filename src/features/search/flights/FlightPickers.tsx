import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionPopup } from '@/components/modals';

import { LocationPopup } from '../components/LocationPopup';
import { BudgetPopup } from '../flexible/BudgetPopup';
import { TravelDatesPopup } from '../flexible/TravelDatesPopup';
import { bindPickers, type FormPickersProps } from '../formPickers';
import { CheckedBagsPopup } from './CheckedBagsPopup';
import { changeTripType, listMissingFlightFields, type FlightField, type FlightForm } from './flightForm';
import { PartyPopup } from './PartyPopup';

export type FlightPickerName = FlightField | 'tripType' | 'checkedBags' | 'budget';

interface FlightPickersProps extends FormPickersProps<FlightForm, FlightPickerName> {
  locationFooter?: ReactNode;
}

export function FlightPickers(props: FlightPickersProps) {
  const { form, locationFooter } = props;
  const { t } = useTranslation(['search', 'fares']);
  const { getPopupProps, applyAndClose, applyAndOpenNext } = bindPickers(props, listMissingFlightFields);

  function applyDates(changes: Partial<FlightForm>) {
    applyAndOpenNext(changes);
    if (form.isAnywhere && form.maxBudget === null) {
      props.onOpenPickerChange('budget');
    }
  }

  return (
    <>
      <OptionPopup
        {...getPopupProps('tripType', t('tripType.title'))}
        options={(['roundTrip', 'oneWay', 'multiCity'] as const).map(value => ({
          value,
          label: t(`tripType.${value}`),
        }))}
        value={form.tripType}
        onSelect={tripType => applyAndClose(changeTripType(form, tripType))}
      />
      <CheckedBagsPopup
        {...getPopupProps('checkedBags', t('bags.title'))}
        value={form.checkedBags}
        onSelect={checkedBags => applyAndClose({ checkedBags })}
      />
      <LocationPopup
        {...getPopupProps('origin', t('originPlaceholder'))}
        footer={locationFooter}
        onSelect={origin => applyAndOpenNext({ origin })}
      />
      <LocationPopup
        {...getPopupProps('destination', t('destinationPlaceholder'))}
        footer={locationFooter}
        onSelect={destination => applyAndOpenNext({ destination, isAnywhere: false })}
        onSelectAnywhere={() => applyAndOpenNext({ destination: null, isAnywhere: true })}
      />
      <TravelDatesPopup
        {...getPopupProps('dates', t('datesPlaceholder'))}
        value={form}
        isFlexibleOnly={form.isAnywhere}
        onConfirm={applyDates}
      />
      <BudgetPopup
        {...getPopupProps('budget', t('fares:budget.title'))}
        value={form.maxBudget}
        onConfirm={maxBudget => applyAndOpenNext({ maxBudget })}
      />
      <PartyPopup
        {...getPopupProps('party', t('travellers'))}
        value={form.party}
        onConfirm={party => applyAndOpenNext({ party })}
      />
    </>
  );
}
