import { useController, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui';

import type { FormFieldProps } from './fieldProps';

interface InputProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'> {
  /** Rewrites the text after each edit. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  formatText,
  ...inputProps
}: FormFieldProps<Values> & InputProps) {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={text => field.onChange(formatText ? formatText(text) : text)}
      error={fieldState.error?.message}
      {...inputProps}
    />
  );
}
