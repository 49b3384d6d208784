import type { FieldValues, UseControllerProps } from 'react-hook-form';

/** Binds a field to a form. `control` can be omitted inside a FormProvider. */
export type FormFieldProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name' | 'rules'
> & { label: string };
