import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchOptions } from '../components/SearchOptions';
import { SearchSteps, type SearchStep } from '../components/SearchSteps';
import { describePickedLocation, formatPickedDates } from '../formPickers';
import type { CarField, CarFieldErrors, CarForm } from './carForm';
import { CarPickers, type CarPickerName } from './CarPickers';
import { formatTimeOfDay } from './timeOfDay';

interface CarFieldsProps {
  form: CarForm;
  errors: CarFieldErrors;
  onChange: (form: CarForm) => void;
}

export function CarFields({ form, errors, onChange }: CarFieldsProps) {
  const { t } = useTranslation(['cars', 'search']);
  const [openPicker, setOpenPicker] = useState<CarPickerName | null>(null);

  function bindField(field: CarField) {
    return { error: errors[field], onPress: () => setOpenPicker(field) };
  }

  const dropOffStep: SearchStep = {
    ...bindField('dropOffLocation'),
    ...describePickedLocation(form.dropOffLocation),
    label: t('dropOff'),
    placeholder: t('form.dropOffPlaceholder'),
    icon: Flag,
  };
  const steps: SearchStep[] = [
    {
      ...bindField('pickupLocation'),
      ...describePickedLocation(form.pickupLocation),
      label: t('pickup'),
      placeholder: t('form.pickupPlaceholder'),
      icon: MapPin,
    },
    ...(form.rentalType === 'oneWay' ? [dropOffStep] : []),
    {
      ...bindField('dates'),
      label: t('search:dates'),
      value: formatPickedDates(form.dates),
      placeholder: t('search:datesPlaceholder'),
      icon: CalendarDays,
    },
    {
      ...bindField('times'),
      label: t('form.times'),
      value: [form.times.pickupTime, form.times.dropOffTime].map(formatTimeOfDay).join(' – '),
      icon: Clock,
    },
  ];

  return (
    <>
      <SearchOptions
        options={[
          { label: t(`form.rentalTypes.${form.rentalType}`), onPress: () => setOpenPicker('rentalType') },
          {
            label: t('form.driverAgeValue', { age: form.driverAge }),
            onPress: () => setOpenPicker('driverAge'),
          },
        ]}
      />
      <SearchSteps steps={steps} />
      <CarPickers
        form={form}
        openPicker={openPicker}
        onOpenPickerChange={setOpenPicker}
        onChange={onChange}
      />
    </>
  );
}
