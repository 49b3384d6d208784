import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { OptionPopup } from '@/components/modals';

import type { FormFieldProps } from './fieldProps';
import { PickerField } from './PickerField';

type FormPickerFieldProps<Values extends FieldValues> = FormFieldProps<Values> & {
  options: { value: string | number; label: string; detail?: string }[];
  placeholder?: string;
};

/** Chooses one of a few options. For another kind of picker, combine PickerField with `useController`. */
export function FormPickerField<Values extends FieldValues>({
  label,
  options,
  placeholder,
  ...controllerProps
}: FormPickerFieldProps<Values>) {
  const { field, fieldState } = useController(controllerProps);
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(value: string | number) {
    setIsOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerField
        label={label}
        value={options.find(option => option.value === field.value)?.label}
        placeholder={placeholder}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionPopup
        isOpen={isOpen}
        title={label}
        options={options}
        value={field.value}
        onSelect={selectValue}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
