import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { ErrorNotice } from '@/components/common';

/** The error of the last submission, when it concerns no single field. */
export function FormError<Values extends FieldValues>({ control }: { control?: Control<Values> }) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <ErrorNotice message={message} /> : null;
}
