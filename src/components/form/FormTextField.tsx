import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

import type { FormFieldProps } from './fieldProps';

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...inputProps
}: FormFieldProps<Values> & Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
