import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarPopup, Popup, PopupBody } from '@/components/modals';
import { Stepper } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';

import { LocationPopup } from '../components/LocationPopup';
import { BOOKING_HORIZON_DAYS } from '../criteria';
import { bindPickers, type FormPickersProps } from '../formPickers';
import {
  listMissingHotelFields,
  MAX_GUEST_COUNT,
  type HotelField,
  type HotelForm,
  type Occupancy,
} from './hotelForm';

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
      <Popup {...getPopupProps('occupancy', t('form.occupancy'))}>
        <OccupancyPicker
          value={props.form.occupancy}
          onConfirm={occupancy => applyAndOpenNext({ occupancy })}
        />
      </Popup>
    </>
  );
}

export function OccupancyPicker({
  value,
  onConfirm,
}: {
  value: Occupancy;
  onConfirm: (value: Occupancy) => void;
}) {
  const { t } = useTranslation(['hotels', 'common']);
  const [{ guests, rooms }, setOccupancy] = useState(value);
  return (
    <PopupBody action={{ label: t('common:done'), onPress: () => onConfirm({ guests, rooms }) }}>
      <Stepper
        label={t('form.guests')}
        detail={t('form.guestsDetail')}
        value={guests}
        min={1}
        max={MAX_GUEST_COUNT}
        onChange={count => setOccupancy({ guests: count, rooms: Math.min(rooms, count) })}
      />
      <Stepper
        label={t('form.rooms')}
        value={rooms}
        min={1}
        max={MAX_GUEST_COUNT}
        onChange={count => setOccupancy({ guests: Math.max(guests, count), rooms: count })}
      />
    </PopupBody>
  );
}
