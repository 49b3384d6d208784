import { useTranslation } from 'react-i18next';

import { OptionPopup } from '@/components/modals';
import {
  bindPickers,
  CheckedBagsPopup,
  LocationPopup,
  OccupancyPopup,
  PartyPopup,
  TravelDatesPopup,
  type FormPickersProps,
} from '@/features/search';

import { getTravelDates, listMissingFields, type AlertField, type AlertForm, type Region } from './alertForm';

const REGIONS: Region[] = [
  'TOP_CITIES',
  'EUROPE',
  'ASIA',
  'NORTH_AMERICA',
  'CARIBBEAN',
  'SOUTH_AMERICA',
  'MIDDLE_EAST',
  'AFRICA',
  'OCEANIA',
];

export type AlertPickerName = AlertField | 'tripType' | 'checkedBags';

export function AlertPickers(props: FormPickersProps<AlertForm, AlertPickerName>) {
  const { form } = props;
  const { t } = useTranslation(['search', 'hotels', 'alerts']);
  const { getPopupProps, applyAndClose, applyAndOpenNext } = bindPickers(props, listMissingFields);
  return (
    <>
      <OptionPopup
        {...getPopupProps('tripType', t('tripType.title'))}
        options={(['roundTrip', 'oneWay'] as const).map(value => ({ value, label: t(`tripType.${value}`) }))}
        value={form.tripType}
        onSelect={tripType => applyAndClose({ tripType })}
      />
      <CheckedBagsPopup
        {...getPopupProps('checkedBags', t('bags.title'))}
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
      <OptionPopup<Region | ''>
        {...getPopupProps('region', t('alerts:form.regionPlaceholder'))}
        options={REGIONS.map(value => ({
          value,
          label: t(`alerts:regions.${value}`),
          detail: value === 'TOP_CITIES' ? t('alerts:form.topCitiesDetail') : undefined,
        }))}
        value={form.region ?? ''}
        onSelect={region => applyAndOpenNext({ region: region || null })}
      />
      <LocationPopup
        {...getPopupProps('hotelLocation', t('hotels:form.destinationPlaceholder'))}
        kind="hotel"
        onSelect={hotelLocation => applyAndOpenNext({ hotelLocation })}
      />
      <TravelDatesPopup
        {...getPopupProps('dates', t('datesPlaceholder'))}
        value={getTravelDates(form)}
        isStay={form.type === 'hotel'}
        onConfirm={applyAndOpenNext}
      />
      <PartyPopup
        {...getPopupProps('party', t('travellers'))}
        value={form.party}
        onConfirm={party => applyAndClose({ party })}
      />
      <OccupancyPopup
        {...getPopupProps('occupancy', t('hotels:form.occupancy'))}
        value={form.occupancy}
        onConfirm={occupancy => applyAndClose({ occupancy })}
      />
    </>
  );
}
