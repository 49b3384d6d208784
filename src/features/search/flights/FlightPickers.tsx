import { useTranslation } from 'react-i18next';

import { CalendarPopup, OptionPopup } from '@/components/modals';
import { addToDate, getToday } from '@/i18n/dates';

import { LocationPopup } from '../components/LocationPopup';
import { BOOKING_HORIZON_DAYS } from '../criteria';
import { bindPickers, type FormPickersProps } from '../formPickers';
import { listMissingFields, type FlightField, type FlightForm } from './flightForm';
import { PartyPopup } from './PartyPopup';

export type FlightPickerName = FlightField | 'tripType' | 'checkedBags';

export function FlightPickers(props: FormPickersProps<FlightForm, FlightPickerName>) {
  const { form } = props;
  const { t } = useTranslation('search');
  const { getPopupProps, applyAndClose, applyAndOpenNext } = bindPickers(props, listMissingFields);
  const today = getToday();
  return (
    <>
      <OptionPopup
        {...getPopupProps('tripType', t('tripType.title'))}
        options={(['roundTrip', 'oneWay'] as const).map(value => ({ value, label: t(`tripType.${value}`) }))}
        value={form.tripType}
        onSelect={tripType => applyAndClose({ tripType })}
      />
      <OptionPopup
        {...getPopupProps('checkedBags', t('bags.title'))}
        options={[0, 1, 2].map(count => ({
          value: count,
          label: t('bags.count', { count }),
          detail: count > 0 ? t('bags.detail') : undefined,
        }))}
        value={form.checkedBags}
        onSelect={checkedBags => applyAndClose({ checkedBags })}
      />
      <LocationPopup
        {...getPopupProps('origin', t('originPlaceholder'))}
        onSelect={origin => applyAndOpenNext({ origin })}
      />
      <LocationPopup
        {...getPopupProps('destination', t('destinationPlaceholder'))}
        onSelect={destination => applyAndOpenNext({ destination })}
      />
      <CalendarPopup
        {...getPopupProps('dates', t('datesPlaceholder'))}
        value={form.dates}
        minDate={today}
        maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
        startLabel={t('depart')}
        endLabel={form.tripType === 'roundTrip' ? t('return') : undefined}
        onConfirm={dates => applyAndOpenNext({ dates })}
      />
      <PartyPopup
        {...getPopupProps('party', t('travellers'))}
        value={form.party}
        onConfirm={party => applyAndOpenNext({ party })}
      />
    </>
  );
}
