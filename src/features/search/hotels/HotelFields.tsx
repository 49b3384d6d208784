import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSteps, type SearchStep } from '../components/SearchSteps';
import { describePickedLocation, formatPickedDates } from '../formPickers';
import { formatOccupancy } from './describeHotelSearch';
import type { HotelField, HotelFieldErrors, HotelForm } from './hotelForm';
import { HotelPickers } from './HotelPickers';

interface HotelFieldsProps {
  form: HotelForm;
  errors: HotelFieldErrors;
  onChange: (form: HotelForm) => void;
}

export function HotelFields({ form, errors, onChange }: HotelFieldsProps) {
  const { t } = useTranslation(['hotels', 'search']);
  const [openPicker, setOpenPicker] = useState<HotelField | null>(null);

  function bindField(field: HotelField) {
    return { error: errors[field], onPress: () => setOpenPicker(field) };
  }

  const steps: SearchStep[] = [
    {
      ...bindField('destination'),
      ...describePickedLocation(form.destination),
      label: t('form.destination'),
      placeholder: t('form.destinationPlaceholder'),
      icon: MapPin,
    },
    {
      ...bindField('dates'),
      label: t('search:dates'),
      value: formatPickedDates(form.dates),
      placeholder: t('search:datesPlaceholder'),
      icon: CalendarDays,
    },
    {
      ...bindField('occupancy'),
      label: t('form.occupancy'),
      value: formatOccupancy(form.occupancy),
      icon: UserRound,
    },
  ];

  return (
    <>
      <SearchSteps steps={steps} />
      <HotelPickers
        form={form}
        openPicker={openPicker}
        onOpenPickerChange={setOpenPicker}
        onChange={onChange}
      />
    </>
  );
}
