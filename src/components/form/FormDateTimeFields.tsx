import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { DateTimePickerProps } from '@/device/dateTimePicker';
import { useDevice } from '@/device/DeviceContext';
import { clampDate, formatDate, formatTime, getToday } from '@/i18n/dates';

import type { FormFieldProps } from './fieldProps';
import { PickerField } from './PickerField';

type TimeFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  placeholder?: string;
  /** Where the picker starts while the field is empty. */
  suggestedValue?: string;
  isClearable?: boolean;
};

type DateFieldProps<Values extends FieldValues> = TimeFieldProps<Values> &
  Pick<DateTimePickerProps, 'minDate' | 'maxDate' | 'startsWithYear'>;

function formatValue(mode: DateTimePickerProps['mode'], value: string): string {
  return mode === 'date' ? formatDate(value, 'withYear') : formatTime(`${getToday()}T${value}`);
}

function DateTimeField<Values extends FieldValues>({
  control,
  name,
  rules,
  label,
  placeholder,
  suggestedValue,
  isClearable,
  ...pickerProps
}: DateFieldProps<Values> & Pick<DateTimePickerProps, 'mode'>) {
  const { DateTimePicker } = useDevice();
  const { field, fieldState } = useController({ control, name, rules });
  const [isOpen, setIsOpen] = useState(false);
  const { mode, minDate, maxDate } = pickerProps;
  const initialValue = field.value || suggestedValue || (mode === 'date' ? getToday() : '12:00');

  function selectValue(value: string) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerField
        label={label}
        value={field.value && formatValue(mode, field.value)}
        placeholder={placeholder}
        error={fieldState.error?.message}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.onChange('') : undefined}
      />
      <DateTimePicker
        {...pickerProps}
        isOpen={isOpen}
        title={label}
        initialValue={clampDate(initialValue, minDate, maxDate)}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The value is `YYYY-MM-DD`, or an empty string. */
export function FormDateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  return <DateTimeField mode="date" {...props} />;
}

/** The value is `HH:mm`, or an empty string. */
export function FormTimeField<Values extends FieldValues>(props: TimeFieldProps<Values>) {
  return <DateTimeField mode="time" {...props} />;
}
