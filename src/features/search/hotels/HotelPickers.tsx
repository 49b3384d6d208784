import { useTranslation } from 'react-i18next';

import { CalendarPopup } from '@/components/modals';
import { addToDate, getToday } from '@/i18n/dates';

import { LocationPopup } from '../components/LocationPopup';
import { BOOKING_HORIZON_DAYS } from '../criteria';
import { bindPickers, type FormPickersProps } from '../formPickers';
import { listMissingHotelFields, type HotelField, type HotelForm } from './hotelForm';
import { OccupancyPopup } from './OccupancyPopup';

export function HotelPickers(props: FormPickersProps<HotelForm, HotelField>) {
  const { t } = useTranslation(['hotels', 'search']);
  const { getPopupProps, applyAndOpenNext } = bindPickers(props, listMissingHotelFields);
  const today = getToday();
  return (
    <>
      <LocationPopup
        {...getPopupProps('destination', t('form.destinationPlaceholder'))}
        kind="hotel"
        onSelect={destination => applyAndOpenNext({ destination })}
      />
      <CalendarPopup
        {...getPopupProps('dates', t('search:datesPlaceholder'))}
        value={props.form.dates}
        minDate={today}
        maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
        minNightCount={1}
        startLabel={t('checkIn')}
        endLabel={t('checkOut')}
        onConfirm={dates => applyAndOpenNext({ dates })}
      />
      <OccupancyPopup
        {...getPopupProps('occupancy', t('form.occupancy'))}
        value={props.form.occupancy}
        onConfirm={occupancy => applyAndOpenNext({ occupancy })}
      />
    </>
  );
}
