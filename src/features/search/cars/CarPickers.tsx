import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarPopup, OptionPopup, Popup, PopupBody } from '@/components/modals';
import { Slider, Stepper } from '@/components/ui';
import { addToDate, getToday } from '@/i18n/dates';

import { LocationPopup } from '../components/LocationPopup';
import { BOOKING_HORIZON_DAYS } from '../criteria';
import { bindPickers, type FormPickersProps } from '../formPickers';
import { DRIVER_AGE_LIMITS, listMissingCarFields, type CarField, type CarForm } from './carForm';
import { RentalTimesPicker } from './RentalTimesPicker';

export type CarPickerName = CarField | 'rentalType' | 'driverAge';

export function CarPickers(props: FormPickersProps<CarForm, CarPickerName>) {
  const { form } = props;
  const { t } = useTranslation(['cars', 'search']);
  const { getPopupProps, applyAndClose, applyAndOpenNext } = bindPickers(props, listMissingCarFields);
  const today = getToday();
  return (
    <>
      <OptionPopup
        {...getPopupProps('rentalType', t('dropOff'))}
        options={(['sameLocation', 'oneWay'] as const).map(value => ({
          value,
          label: t(`form.rentalTypes.${value}`),
        }))}
        value={form.rentalType}
        onSelect={rentalType => applyAndClose({ rentalType })}
      />
      <Popup {...getPopupProps('driverAge', t('form.driverAge'))}>
        <DriverAgePicker value={form.driverAge} onConfirm={driverAge => applyAndClose({ driverAge })} />
      </Popup>
      <LocationPopup
        {...getPopupProps('pickupLocation', t('form.pickupPlaceholder'))}
        kind="car"
        onSelect={pickupLocation => applyAndOpenNext({ pickupLocation })}
      />
      <LocationPopup
        {...getPopupProps('dropOffLocation', t('form.dropOffPlaceholder'))}
        kind="car"
        onSelect={dropOffLocation => applyAndOpenNext({ dropOffLocation })}
      />
      <CalendarPopup
        {...getPopupProps('dates', t('search:datesPlaceholder'))}
        value={form.dates}
        minDate={today}
        maxDate={addToDate(today, BOOKING_HORIZON_DAYS)}
        startLabel={t('pickup')}
        endLabel={t('dropOff')}
        onConfirm={dates => applyAndOpenNext({ dates })}
      />
      <Popup {...getPopupProps('times', t('form.times'))}>
        <RentalTimesPicker value={form.times} onConfirm={times => applyAndOpenNext({ times })} />
      </Popup>
    </>
  );
}

function DriverAgePicker({ value, onConfirm }: { value: number; onConfirm: (age: number) => void }) {
  const { t } = useTranslation(['cars', 'common']);
  const [age, setAge] = useState(value);
  return (
    <PopupBody action={{ label: t('common:done'), onPress: () => onConfirm(age) }}>
      <Stepper
        label={t('form.age')}
        detail={t('form.ageDetail')}
        value={age}
        onChange={setAge}
        {...DRIVER_AGE_LIMITS}
      />
      <Slider label={t('form.age')} value={age} onChange={setAge} {...DRIVER_AGE_LIMITS} />
    </PopupBody>
  );
}
